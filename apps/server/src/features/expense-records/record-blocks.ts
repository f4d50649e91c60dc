import { formatMoney } from '@corporate-card/core/money';
import { defineTexts } from '@corporate-card/core/texts/define-texts';
import type { PdfBlock } from '../../pdf/render-pdf.ts';
import type { RecordFacts } from './store-record.ts';

const TEXTS = defineTexts({
  en: {
    paid: 'Paid by company card',
    pending: 'Authorized on the company card, not yet settled',
    card: 'Card',
    originalAmount: 'Original amount',
    reference: 'Payment reference',
    confirmation: 'I confirm that these details are correct and that the expense was for business.',
    confirmedBy: 'Confirmed electronically by',
    confirmedOn: 'on',
    signature: 'Signature',
    approval: 'Checked by',
  },
  de: {
    paid: 'Mit Firmenkarte bezahlt',
    pending: 'Auf der Firmenkarte vorgemerkt, noch nicht gebucht',
    card: 'Karte',
    originalAmount: 'Originalbetrag',
    reference: 'Zahlungsreferenz',
    confirmation:
      'Ich bestätige, dass diese Angaben richtig sind und die Ausgabe betrieblich veranlasst war.',
    confirmedBy: 'Elektronisch bestätigt von',
    confirmedOn: 'am',
    signature: 'Unterschrift',
    approval: 'Geprüft von',
  },
});

export function createAmountBlock({ transaction, locale, paymentDate }: RecordFacts): PdfBlock {
  return {
    type: 'highlight',
    label: TEXTS[locale][transaction.status === 'pending' ? 'pending' : 'paid'],
    value: formatMoney(transaction.amountMinor, transaction.currency, locale),
    note: paymentDate,
  };
}

export function listPaymentFields({ transaction, locale }: RecordFacts): [string, string][] {
  const { originalAmountMinor, originalCurrency, cardLast4, holderName, issuerRef } = transaction;
  const texts = TEXTS[locale];
  const fields: [string, string][] = [
    [texts.card, `•••• ${cardLast4}, ${holderName}`],
    [texts.reference, issuerRef],
  ];
  if (originalAmountMinor !== null && originalCurrency !== null) {
    fields.unshift([texts.originalAmount, formatMoney(originalAmountMinor, originalCurrency, locale)]);
  }
  return fields;
}

export function listConfirmationBlocks({ transaction, locale, issueDate }: RecordFacts): PdfBlock[] {
  const texts = TEXTS[locale];
  const confirmedBy = `${texts.confirmedBy} ${transaction.holderName} ${texts.confirmedOn} ${issueDate}.`;
  return [
    { type: 'paragraph', text: `${texts.confirmation}\n${confirmedBy}` },
    { type: 'signatures', labels: [texts.signature, texts.approval] },
  ];
}
