import { defineTexts } from '@corporate-card/core/texts/define-texts';

export const pushTexts = defineTexts({
  en: {
    title: 'Notifications',
    addReceipt: 'Add receipt',
    kinds: {
      payments: 'Payments',
      declines: 'Declined payments',
      receipts: 'Receipts',
      requests: 'Requests',
      cards: 'Cards',
    },
    descriptions: {
      payments: 'Each time you pay with a card',
      declines: 'With the reason, as it happens',
      receipts: 'Missing receipts and your inbox',
      requests: 'Limit and card requests',
      cards: 'When a card is issued or changes',
    },
    permission: {
      title: 'Notifications are off on this phone',
      message: 'Turn them on to see each payment as it happens.',
      allow: 'Allow notifications',
      openSettings: 'Open system settings',
    },
    scope: 'These choices apply to all your devices.',
  },
  de: {
    title: 'Mitteilungen',
    addReceipt: 'Beleg hinzufügen',
    kinds: {
      payments: 'Zahlungen',
      declines: 'Abgelehnte Zahlungen',
      receipts: 'Belege',
      requests: 'Anfragen',
      cards: 'Karten',
    },
    descriptions: {
      payments: 'Bei jeder Kartenzahlung',
      declines: 'Sofort und mit Begründung',
      receipts: 'Fehlende und neue Belege',
      requests: 'Limit- und Kartenanfragen',
      cards: 'Neue und geänderte Karten',
    },
    permission: {
      title: 'Mitteilungen sind auf diesem Handy aus',
      message: 'Schalte sie ein, um jede Zahlung sofort zu sehen.',
      allow: 'Mitteilungen erlauben',
      openSettings: 'Einstellungen öffnen',
    },
    scope: 'Gilt für alle deine Geräte.',
  },
});
