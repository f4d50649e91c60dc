import { defineTexts } from '@corporate-card/core/texts/define-texts';

export const formTexts = defineTexts({
  en: {
    required: 'Fill in this field.',
    tooLong: 'Use at most {{max}} characters.',
    discard: {
      title: 'Discard your changes?',
      message: 'What you entered hasn’t been saved.',
      confirm: 'Discard',
      cancel: 'Keep editing',
    },
    limitErrors: {
      empty: 'Enter an amount.',
      not_a_number: 'Enter the amount in digits, like 1,500.',
      ambiguous_separator: 'The point could mean thousands or cents. Write thousands like 1,500 or 1500.',
      wrong_currency: 'Enter the amount in {{currency}}.',
      not_whole: 'Enter a whole amount, without cents.',
      too_low: 'Enter at least {{min}}.',
      too_high: 'Enter at most {{max}}.',
    },
    address: {
      line1: 'Street and number',
      line2: 'Company or c/o (optional)',
      postalCode: 'Postcode',
      city: 'City',
      state: 'State',
      unknownState: 'Enter a US state, like NY or New York.',
      country: 'Country',
    },
  },
  de: {
    required: 'Fülle dieses Feld aus.',
    tooLong: 'Verwende höchstens {{max}} Zeichen.',
    discard: {
      title: 'Änderungen verwerfen?',
      message: 'Deine Eingaben sind noch nicht gespeichert.',
      confirm: 'Verwerfen',
      cancel: 'Weiter bearbeiten',
    },
    limitErrors: {
      empty: 'Gib einen Betrag ein.',
      not_a_number: 'Gib den Betrag in Ziffern ein, etwa 1.500.',
      ambiguous_separator:
        'Das Komma kann Tausender oder Cent meinen. Schreibe Tausender als 1.500 oder 1500.',
      wrong_currency: 'Gib den Betrag in {{currency}} ein.',
      not_whole: 'Gib einen ganzen Betrag ohne Cent ein.',
      too_low: 'Gib mindestens {{min}} ein.',
      too_high: 'Gib höchstens {{max}} ein.',
    },
    address: {
      line1: 'Straße und Hausnummer',
      line2: 'Firma oder c/o (optional)',
      postalCode: 'PLZ',
      city: 'Ort',
      state: 'Bundesstaat',
      unknownState: 'Gib einen US-Bundesstaat ein, etwa NY oder New York.',
      country: 'Land',
    },
  },
});
