import { isRestaurantPayment, isValidTip } from '@corporate-card/core/expense-records';
import { formatMoney } from '@corporate-card/core/money';
import type { BusinessMealRecordInput } from '@corporate-card/core/schemas/expense-records';
import type { Receipt } from '@corporate-card/core/schemas/receipts';
import type { Transaction } from '@corporate-card/core/schemas/transactions';
import { defineTexts } from '@corporate-card/core/texts/define-texts';
import type { ServerContext } from '../../context.ts';
import { DomainError } from '../../errors.ts';
import type { PdfBlock } from '../../pdf/render-pdf.ts';
import type { Actor } from '../access/actor.ts';
import { createAmountBlock, listConfirmationBlocks, listPaymentFields } from './record-blocks.ts';
import { storeRecord, type RecordFacts } from './store-record.ts';

const TEXTS = defineTexts({
  en: {
    title: 'Business meal (Bewirtungsbeleg)',
    date: 'Date of the meal',
    place: 'Place',
    occasion: 'Occasion',
    host: 'Host',
    attendees: 'Other attendees',
    bill: 'Bill without tip',
    tip: 'Tip',
    tipMethods: { card: 'paid by card', cash: 'paid in cash' },
    total: 'Total cost',
    note: 'Details under section 4 (5) sentence 1 no. 2 of the German Income Tax Act (EStG). Valid together with the restaurant’s bill.',
  },
  de: {
    title: 'Bewirtungsbeleg',
    date: 'Tag der Bewirtung',
    place: 'Ort der Bewirtung',
    occasion: 'Anlass der Bewirtung',
    host: 'Bewirtende Person',
    attendees: 'Weitere Teilnehmende',
    bill: 'Rechnung ohne Trinkgeld',
    tip: 'Trinkgeld',
    tipMethods: { card: 'mit Karte bezahlt', cash: 'bar bezahlt' },
    total: 'Höhe der Aufwendungen',
    note: 'Angaben nach § 4 Abs. 5 Satz 1 Nr. 2 EStG. Gilt zusammen mit der Rechnung der Gaststätte.',
  },
});

function assertBusinessMeal({ tipMinor }: BusinessMealRecordInput, transaction: Transaction): void {
  if (!isRestaurantPayment(transaction)) {
    throw new DomainError('conflict', `Transaction ${transaction.id} is not a restaurant payment`);
  }
  if (!isValidTip(tipMinor, transaction)) {
    const message = `tipMinor must be less than ${transaction.amountMinor}, received ${tipMinor}`;
    throw new DomainError('validation_failed', message);
  }
}

function listCostFields(
  { tipMinor, tipMethod }: BusinessMealRecordInput,
  { transaction, locale }: RecordFacts,
): [string, string][] {
  const texts = TEXTS[locale];
  const formatAmount = (amountMinor: number) => formatMoney(amountMinor, transaction.currency, locale);
  const tipText = formatAmount(tipMinor) + (tipMinor > 0 ? `, ${texts.tipMethods[tipMethod]}` : '');
  const isTipCharged = tipMethod === 'card' && tipMinor > 0;
  // Some restaurants add the tip only at settlement, so a pending amount may or may not contain it.
  if (isTipCharged && transaction.status === 'pending') return [[texts.tip, tipText]];

  const billMinor = transaction.amountMinor - (isTipCharged ? tipMinor : 0);
  return [
    [texts.bill, formatAmount(billMinor)],
    [texts.tip, tipText],
    [texts.total, formatAmount(billMinor + tipMinor)],
  ];
}

function createContent(input: BusinessMealRecordInput, facts: RecordFacts) {
  const texts = TEXTS[facts.locale];
  const blocks: PdfBlock[] = [
    createAmountBlock(facts),
    {
      type: 'fields',
      fields: [
        [texts.date, facts.paymentDate],
        [texts.place, `${facts.transaction.merchantName}, ${input.restaurantAddress}`],
        [texts.occasion, input.occasion],
        [texts.host, facts.transaction.holderName],
        [texts.attendees, input.attendees.join('\n')],
        ...listCostFields(input, facts),
        ...listPaymentFields(facts),
      ],
    },
    ...listConfirmationBlocks(facts),
    { type: 'note', text: texts.note },
  ];
  return { title: texts.title, blocks };
}

export function createBusinessMealRecord(
  context: ServerContext,
  actor: Actor,
  id: string,
  input: BusinessMealRecordInput,
): Promise<Receipt> {
  return storeRecord(context, actor, {
    id,
    kind: 'business_meal_record',
    input,
    assertApplicable: (transaction) => assertBusinessMeal(input, transaction),
    createContent: (facts) => createContent(input, facts),
  });
}
