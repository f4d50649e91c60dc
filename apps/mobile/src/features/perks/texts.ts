import { defineTexts } from '@corporate-card/core/texts/define-texts';

export const perksTexts = defineTexts({
  en: {
    title: 'Perks',
    empty: { title: 'No perks right now', message: 'New partner offers show up here.' },
    ended: 'This offer has ended',
    validUntil: 'Valid until {{date}}',
    code: 'Promo code',
    copyCode: 'Copy promo code {{code}}',
    codeCopied: 'Code copied',
    redeem: 'Go to offer',
  },
  de: {
    title: 'Vorteile',
    empty: { title: 'Zurzeit keine Vorteile', message: 'Neue Angebote erscheinen hier.' },
    ended: 'Dieses Angebot ist beendet',
    validUntil: 'Gültig bis {{date}}',
    code: 'Gutscheincode',
    copyCode: 'Gutscheincode {{code}} kopieren',
    codeCopied: 'Code kopiert',
    redeem: 'Zum Angebot',
  },
});
