import { defineTexts } from '@corporate-card/core/texts/define-texts';

export const cardsTexts = defineTexts({
  en: {
    type: 'Card type',
    ofLimit: 'of {{limit}}',
    suspended: 'Suspended',
    lock: {
      lock: 'Lock',
      unlock: 'Unlock',
      locked: 'Card locked',
      explanation: 'While the card is locked, payments are declined and it can’t be added to a wallet.',
      unlocked: 'Card unlocked',
      unconfirmed: 'The issuer hasn’t confirmed the lock yet.',
      byAdmin: 'Locked by an admin',
    },
    unconfirmed: {
      title: 'Not confirmed yet',
      message: 'New payments are already declined. We keep trying until the card issuer confirms the change.',
    },
    issuerUnavailable: {
      title: 'The card issuer isn’t responding',
      message: 'This is the last known status. Card actions work again once it responds.',
    },
    terminated: {
      stolen: 'Reported stolen',
      lost: 'Reported lost',
      admin: 'Terminated by an admin',
      message: 'This card no longer works and can’t be reactivated.',
    },
    report: {
      action: 'Report stolen or lost',
      title: 'Report card {{number}}',
      message: 'The card stops working at once and for good. If it may turn up, keep it locked instead.',
      undelivered: {
        title: 'Report this card',
        message: 'It can then never be activated, and you can order a replacement.',
      },
      reason: 'Reason',
      stolen: { label: 'Stolen', description: 'Someone else has it' },
      lost: { label: 'Lost', description: 'I can’t find it' },
      confirm: 'Terminate card',
      done: 'Card terminated',
    },
    replacement: {
      title: 'Order a replacement',
      open: 'View the new card',
      message: 'The new card gets a new number. It keeps the limit, the rules and this month’s spend.',
      address: 'Shipping address',
      physical: { submit: 'Send to this address', done: 'Replacement ordered' },
      virtual: { submit: 'Create new card', done: 'The new card is ready' },
    },
    rules: {
      title: 'Spending rules',
      onlyCategory: '{{category}} only',
      categoryCount: '{{count}} categories',
      maximumSummary: 'Max. {{amount}}',
      monthlyLimit: 'Monthly limit',
      temporaryLimit: 'Limit until {{date}}',
      maximum: 'Per payment',
      noMaximum: 'No maximum',
      categories: 'Allowed categories',
      allCategories: 'All categories',
      explanation: 'A payment outside these rules is declined. Your admin can change them.',
    },
  },
  de: {
    type: 'Kartentyp',
    ofLimit: 'von {{limit}}',
    suspended: 'Ausgesetzt',
    lock: {
      lock: 'Sperren',
      unlock: 'Entsperren',
      locked: 'Karte gesperrt',
      explanation: 'Zahlungen werden abgelehnt. Auch das Hinzufügen zum Wallet ist gesperrt.',
      unlocked: 'Karte entsperrt',
      unconfirmed: 'Die Sperre ist noch nicht bestätigt.',
      byAdmin: 'Von einem Admin gesperrt',
    },
    unconfirmed: {
      title: 'Noch nicht bestätigt',
      message:
        'Neue Zahlungen werden bereits abgelehnt. Wir versuchen es weiter, bis der Kartenherausgeber die Änderung bestätigt.',
    },
    issuerUnavailable: {
      title: 'Der Kartenherausgeber antwortet nicht',
      message:
        'Du siehst den letzten bekannten Status. Sobald er antwortet, sind alle Aktionen wieder möglich.',
    },
    terminated: {
      stolen: 'Als gestohlen gemeldet',
      lost: 'Als verloren gemeldet',
      admin: 'Von einem Admin gekündigt',
      message: 'Diese Karte funktioniert nicht mehr und lässt sich nicht reaktivieren.',
    },
    report: {
      action: 'Diebstahl oder Verlust melden',
      title: 'Karte {{number}} melden',
      message:
        'Die Karte wird sofort und dauerhaft ungültig. Falls sie wieder auftauchen könnte, sperre sie lieber.',
      undelivered: {
        title: 'Diese Karte melden',
        message: 'Sie lässt sich dann nie mehr aktivieren, und du kannst Ersatz bestellen.',
      },
      reason: 'Grund',
      stolen: { label: 'Gestohlen', description: 'Jemand anderes hat sie' },
      lost: { label: 'Verloren', description: 'Ich finde sie nicht' },
      confirm: 'Karte kündigen',
      done: 'Karte gekündigt',
    },
    replacement: {
      title: 'Ersatzkarte bestellen',
      open: 'Neue Karte ansehen',
      message:
        'Die neue Karte bekommt eine neue Nummer. Limit, Regeln und die Ausgaben dieses Monats bleiben.',
      address: 'Lieferadresse',
      physical: { submit: 'An diese Adresse senden', done: 'Ersatzkarte bestellt' },
      virtual: { submit: 'Neue Karte erstellen', done: 'Die neue Karte ist bereit' },
    },
    rules: {
      title: 'Ausgaberegeln',
      onlyCategory: 'Nur {{category}}',
      categoryCount: '{{count}} Kategorien',
      maximumSummary: 'Max. {{amount}}',
      monthlyLimit: 'Monatslimit',
      temporaryLimit: 'Limit bis {{date}}',
      maximum: 'Pro Zahlung',
      noMaximum: 'Kein Höchstbetrag',
      categories: 'Erlaubte Kategorien',
      allCategories: 'Alle Kategorien',
      explanation: 'Zahlungen außerhalb dieser Regeln werden abgelehnt. Dein Admin kann sie ändern.',
    },
  },
});
