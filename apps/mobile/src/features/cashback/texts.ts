import { defineTexts } from '@corporate-card/core/texts/define-texts';

export const cashbackTexts = defineTexts({
  en: {
    monthSoFar: '{{month}} so far',
    rate: '{{percent}}% back',
    creditNotice: { company: 'Credited on {{date}}', own: 'Credited to your company on {{date}}' },
    lifetime: { company: 'Earned in total', own: 'Total from your cards' },
    byMonth: 'By month',
    statuses: {
      accruing: 'Accruing',
      scheduled: 'Scheduled for {{date}}',
      credited: 'Credited {{date}}',
      debited: 'Debited {{date}}',
    },
    empty: { title: 'No cashback yet', message: 'Each settled payment earns cashback.' },
  },
  de: {
    monthSoFar: '{{month}} bisher',
    rate: '{{percent}} % zurück',
    creditNotice: { company: 'Gutschrift am {{date}}', own: 'Geht am {{date}} an dein Unternehmen' },
    lifetime: { company: 'Insgesamt', own: 'Deine Karten gesamt' },
    byMonth: 'Nach Monat',
    statuses: {
      accruing: 'Wird gesammelt',
      scheduled: 'Folgt am {{date}}',
      credited: 'Gutschrift am {{date}}',
      debited: 'Belastung am {{date}}',
    },
    empty: { title: 'Noch kein Cashback', message: 'Jede Zahlung bringt Cashback, sobald sie gebucht ist.' },
  },
});
