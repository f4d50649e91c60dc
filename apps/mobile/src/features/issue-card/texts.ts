import { defineTexts } from '@corporate-card/core/texts/define-texts';

export const issueCardTexts = defineTexts({
  en: {
    title: 'Issue card',
    holder: 'Holder',
    chooseHolder: 'Choose',
    chooseHolderTitle: 'Choose a holder',
    holderMissing: 'Choose who gets the card.',
    nameOnCard: 'Name on card',
    nameTooLong: 'Only {{max}} characters fit on a card. “{{name}}” has\u00A0{{count}}.',
    nameInvalid: 'A card can show Latin letters, spaces and . , - ’ only.',
    printedAs: 'Printed as “{{name}}”',
    label: 'Label',
    labelPlaceholder: 'Optional',
    limit: 'Monthly limit',
    address: 'Shipping address',
    hints: {
      virtual: 'Ready right away. The limit renews on the 1st.',
      physical: 'Sent by post. The holder activates it in the app.',
    },
    submit: { virtual: 'Issue virtual card', physical: 'Order physical card' },
    done: { virtual: 'Card issued to {{name}}', physical: 'Card ordered for {{name}}' },
    alreadyIssued:
      'Your earlier attempt went through, with the details you had entered then. Check that card before you issue another.',
  },
  de: {
    title: 'Neue Karte',
    holder: 'Für',
    chooseHolder: 'Auswählen',
    chooseHolderTitle: 'Person wählen',
    holderMissing: 'Wähle aus, wer die Karte bekommt.',
    nameOnCard: 'Name auf Karte',
    nameTooLong: 'Auf eine Karte passen nur {{max}} Zeichen. „{{name}}“ hat\u00A0{{count}}.',
    nameInvalid: 'Auf einer Karte sind nur lateinische Buchstaben, Leerzeichen und . , - ’ möglich.',
    printedAs: 'Gedruckt als „{{name}}“',
    label: 'Bezeichnung',
    labelPlaceholder: 'Optional',
    limit: 'Monatslimit',
    address: 'Lieferadresse',
    hints: {
      virtual: 'Sofort einsatzbereit. Das Limit gilt je Kalendermonat.',
      physical: 'Kommt per Post und wird in der App aktiviert.',
    },
    submit: { virtual: 'Virtuelle Karte ausstellen', physical: 'Physische Karte bestellen' },
    done: { virtual: 'Karte für {{name}} ausgestellt', physical: 'Karte für {{name}} bestellt' },
    alreadyIssued:
      'Dein früherer Versuch hat geklappt, mit den damaligen Angaben. Prüfe diese Karte, bevor du eine weitere ausstellst.',
  },
});
