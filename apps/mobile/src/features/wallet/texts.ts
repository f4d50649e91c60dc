import { defineTexts } from '@corporate-card/core/texts/define-texts';

export const walletTexts = defineTexts({
  en: {
    action: 'Add to wallet',
    actionAdded: 'In wallet',
    names: { apple_pay: 'Apple Wallet', google_pay: 'Google Wallet' },
    add: 'Add to {{wallet}}',
    message: 'Pay contactless with your phone.',
    added: 'Added to {{wallet}}',
    alreadyAdded: 'This card is already in {{wallet}}.',
    failed: 'The card wasn’t added. Try again.',
    addPhoneNumber: 'Add mobile number',
    reasons: {
      card_not_active: 'Only an active card can be added to the wallet.',
      issuer_unsupported: 'The card issuer doesn’t offer wallets for this card.',
      region_unsupported: 'Wallets aren’t offered in your company’s country.',
      contact_missing: 'The wallet needs your mobile number to confirm that it’s you.',
      nfc_unavailable: 'Paying with your phone needs NFC. Turn it on in your phone’s settings.',
      app_not_approved: 'This version of the app can’t add cards. Add the card in your wallet app instead.',
    },
  },
  de: {
    action: 'Ins Wallet',
    actionAdded: 'Im Wallet',
    names: { apple_pay: 'Apple Wallet', google_pay: 'Google Wallet' },
    add: 'Zu {{wallet}} hinzufügen',
    message: 'Zahle kontaktlos mit deinem Handy.',
    added: 'Zu {{wallet}} hinzugefügt',
    alreadyAdded: 'Diese Karte ist schon in {{wallet}}.',
    failed: 'Die Karte wurde nicht hinzugefügt. Versuche es erneut.',
    addPhoneNumber: 'Handynummer hinzufügen',
    reasons: {
      card_not_active: 'Nur eine aktive Karte lässt sich zum Wallet hinzufügen.',
      issuer_unsupported: 'Der Kartenherausgeber bietet für diese Karte kein Wallet an.',
      region_unsupported: 'Im Land deines Unternehmens werden keine Wallets angeboten.',
      contact_missing: 'Das Wallet braucht deine Handynummer, um zu prüfen, dass du es bist.',
      nfc_unavailable:
        'Zum Bezahlen mit dem Handy brauchst du NFC. Schalte es in den Handy-Einstellungen ein.',
      app_not_approved:
        'Diese App-Version kann keine Karten hinzufügen. Füge die Karte in deiner Wallet-App hinzu.',
    },
  },
});
