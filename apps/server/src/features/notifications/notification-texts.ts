import type { Locale } from '@corporate-card/core/locales';
import type { DeclineReason } from '@corporate-card/core/schemas/transactions';

interface NotificationTexts {
  formatPaymentTitle: (amount: string, merchantName: string) => string;
  formatPaymentBody: (last4: string) => string;
  formatRefundTitle: (amount: string, merchantName: string) => string;
  formatRefundBody: (last4: string) => string;
  formatDeclineTitle: (amount: string, merchantName: string) => string;
  declineReasons: Record<DeclineReason, string>;
  formatMissingReceiptsTitle: (count: number) => string;
  formatMissingReceiptsBody: (count: number) => string;
}

export const NOTIFICATION_TEXTS: Record<Locale, NotificationTexts> = {
  en: {
    formatPaymentTitle: (amount, merchantName) => `${amount} at ${merchantName}`,
    formatPaymentBody: (last4) => `Paid with your card •••• ${last4}.`,
    formatRefundTitle: (amount, merchantName) => `${amount} back from ${merchantName}`,
    formatRefundBody: (last4) => `Refunded to your card •••• ${last4}.`,
    formatDeclineTitle: (amount, merchantName) => `Declined: ${amount} at ${merchantName}`,
    declineReasons: {
      locked: 'Your card is locked or not active.',
      limit: 'This is over your monthly limit. You can request a higher one.',
      transaction_limit: 'This is over your card’s maximum per payment.',
      category: 'Your card isn’t allowed for this category.',
      credit: 'Your company doesn’t have enough credit left. Ask your admin.',
      issuer: 'The card issuer declined it. Check your card details and try again.',
    },
    formatMissingReceiptsTitle: (count) => (count === 1 ? '1 receipt missing' : `${count} receipts missing`),
    formatMissingReceiptsBody: (count) =>
      count === 1 ? 'Add it now — a photo is enough.' : 'Add them now — a photo of each is enough.',
  },
  de: {
    formatPaymentTitle: (amount, merchantName) => `${amount} bei ${merchantName}`,
    formatPaymentBody: (last4) => `Bezahlt mit deiner Karte •••• ${last4}.`,
    formatRefundTitle: (amount, merchantName) => `${amount} zurück von ${merchantName}`,
    formatRefundBody: (last4) => `Auf deine Karte •••• ${last4} erstattet.`,
    formatDeclineTitle: (amount, merchantName) => `Abgelehnt: ${amount} bei ${merchantName}`,
    declineReasons: {
      locked: 'Deine Karte ist gesperrt oder nicht aktiv.',
      limit: 'Dein Monatslimit reicht nicht aus. Du kannst ein höheres anfragen.',
      transaction_limit: 'Der Betrag liegt über dem Höchstbetrag pro Zahlung.',
      category: 'Deine Karte ist für diese Kategorie nicht freigegeben.',
      credit: 'Der Kreditrahmen deines Unternehmens reicht nicht aus. Frag deinen Admin.',
      issuer: 'Der Kartenherausgeber hat abgelehnt. Prüfe die Kartendaten und versuch es noch einmal.',
    },
    formatMissingReceiptsTitle: (count) => (count === 1 ? '1 Beleg fehlt' : `${count} Belege fehlen`),
    formatMissingReceiptsBody: (count) =>
      count === 1 ? 'Füge ihn jetzt hinzu – ein Foto genügt.' : 'Füge sie jetzt hinzu – je ein Foto genügt.',
  },
};
