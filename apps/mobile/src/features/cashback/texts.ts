import { defineTexts } from '@corporate-card/core/texts/define-texts';

export const cashbackTexts = defineTexts({
  en: {
    monthSoFar: '{{month}} so far',
    rate: '{{percent}}% back',
    creditNotice: { company: 'Credited on {{date}}', own: 'Credited to your company on {{date}}' },
    lifetime: { company: 'Earned in total', own: 'Earned by your cards' },
    byMonth: 'By month',
    statuses: { accruing: 'Accruing', credited: 'Credited {{date}}', debited: 'Debited {{date}}' },
    empty: { title: 'No cashback yet', message: 'Each payment earns cashback once it has settled.' },
  },
  de: {
    monthSoFar: '{{month}} bisher',
    rate: '{{percent}} % zurück',
    creditNotice: { company: 'Gutschrift am {{date}}', own: 'Gutschrift an deine Firma am {{date}}' },
    lifetime: { company: 'Insgesamt verdient', own: 'Mit deinen Karten verdient' },
    byMonth: 'Nach Monat',
    statuses: {
      accruing: 'Wird gesammelt',
      credited: 'Gutschrift am {{date}}',
      debited: 'Belastung am {{date}}',
    },
    empty: { title: 'Noch kein Cashback', message: 'Jede Zahlung bringt Cashback, sobald sie gebucht ist.' },
  },
});
