import { createExtractedReceipt } from '@corporate-card/test/support/extracted-receipt';
import { describe, expect, test } from 'vitest';
import { matchReceipt } from './match-receipt.ts';

function createPayment(fields = {}) {
  return {
    id: 'payment',
    merchantName: 'TRATTORIA LUNA',
    amountMinor: 46_00,
    currency: 'EUR',
    originalAmountMinor: null,
    originalCurrency: null,
    localDate: '2026-03-12',
    localTime: '18:00',
    receiptCount: 0,
    ...fields,
  };
}

const INVOICE = { source: 'e_invoice', documentType: 'invoice', time: null };
const IN_DOLLARS = { amountMinor: 42_17, originalAmountMinor: 46_00, originalCurrency: 'USD' };

describe('attaches', () => {
  test.each([
    ['an equal total, date and merchant', {}, {}],
    [
      'a misread brand if the rest of the name is there',
      { searchText: 'xv feinkost import' },
      { merchantName: 'KV FEINKOST IMPORT' },
    ],
    ['a merchant behind a payment facilitator', {}, { merchantName: 'SumUp *Trattoria Lu' }],
    ['an unknown merchant name at the same minute', {}, { merchantName: 'ROSSI', localTime: '12:41' }],
    [
      'an unknown merchant name with an uneven amount',
      { totalMinor: 46_17 },
      { merchantName: 'ROSSI', amountMinor: 46_17 },
    ],
    ['the original amount of a foreign payment', { currency: 'USD' }, IN_DOLLARS],
    ['the original amount if the receipt names no currency', { currency: null }, IN_DOLLARS],
    ['a dollar sign to Canadian dollars', { currency: 'USD' }, { ...IN_DOLLARS, originalCurrency: 'CAD' }],
    [
      'an evening abroad that is the next day at home',
      { currency: 'USD', time: '20:00' },
      { ...IN_DOLLARS, localDate: '2026-03-13', localTime: '02:01' },
    ],
    ['a payment just after midnight', { time: '23:58' }, { localDate: '2026-03-13', localTime: '00:02' }],
    ['an invoice charged three days later', INVOICE, { localDate: '2026-03-15' }],
    ['an invoice issued three days after its charge', INVOICE, { localDate: '2026-03-09' }],
    ['a credit note to a refund', { ...INVOICE, totalMinor: -46_00 }, { amountMinor: -46_00 }],
    [
      'the card payment that the receipt prints beside its total',
      { alternativeTotalsMinor: [50_00] },
      { amountMinor: 50_00 },
    ],
  ])('%s', (_, receiptFields, paymentFields) => {
    const payment = createPayment(paymentFields);

    expect(matchReceipt(createExtractedReceipt(receiptFields), [payment]).certainMatch).toBe(payment);
  });

  test("today's payment when the same purchase was made a week earlier", () => {
    const payments = [createPayment({ localDate: '2026-03-05' }), createPayment()];

    expect(matchReceipt(createExtractedReceipt(), payments).certainMatch).toBe(payments[1]);
  });

  test('the named merchant when another charged the same amount that day', () => {
    const payments = [createPayment({ merchantName: 'BUCHLADEN' }), createPayment()];

    expect(matchReceipt(createExtractedReceipt(), payments).certainMatch).toBe(payments[1]);
  });
});

describe('only suggests', () => {
  test.each([
    ['the same purchase a week earlier', {}, { localDate: '2026-03-05' }],
    ['the same purchase a day earlier', {}, { localDate: '2026-03-11', localTime: '12:40' }],
    ["an invoice's amount a week earlier", INVOICE, { localDate: '2026-03-05' }],
    [
      'the same purchase abroad a day earlier, which has the same date at home',
      { currency: 'USD', time: '20:00' },
      { ...IN_DOLLARS, localTime: '02:01' },
    ],
    ['a charge with a tip', {}, { amountMinor: 50_00 }],
    ['a round amount at another merchant', {}, { merchantName: 'BUCHLADEN' }],
    [
      'a multiple of ten cents at another merchant',
      { totalMinor: 46_20 },
      { merchantName: 'BUCHLADEN', amountMinor: 46_20 },
    ],
    ['another merchant in the same town', {}, { merchantName: 'BUCHLADEN HAMBURG' }],
    [
      "a merchant that an invoice's text does not name",
      { ...INVOICE, totalMinor: 46_17 },
      { merchantName: 'BUCHLADEN', amountMinor: 46_17 },
    ],
    ['the same number in another currency', { currency: 'CHF' }, {}],
    ['a purchase for a credit note', { ...INVOICE, totalMinor: -46_00 }, {}],
    ['a payment that has a receipt', {}, { receiptCount: 1 }],
    ['a payment for a receipt without a date', { date: null }, {}],
    ['a payment for a receipt without a total', { totalMinor: null }, {}],
  ])('%s', (_, receiptFields, paymentFields) => {
    const candidate = createPayment(paymentFields);

    expect(matchReceipt(createExtractedReceipt(receiptFields), [candidate])).toMatchObject({
      certainMatch: null,
      suggestions: [{ candidate }],
    });
  });

  test('two equal payments, the one nearer in time first', () => {
    const payments = [createPayment({ localTime: '08:00' }), createPayment({ localTime: '12:42' })];

    expect(matchReceipt(createExtractedReceipt(), payments)).toMatchObject({
      certainMatch: null,
      suggestions: [{ candidate: payments[1] }, { candidate: payments[0] }],
    });
  });

  test('a repeated purchase if one misread digit of an unconfirmed date would change the match', () => {
    const payments = [createPayment(), createPayment({ localDate: '2026-03-13' })];

    expect(
      matchReceipt(createExtractedReceipt({ isDateConfirmed: false }), payments).certainMatch,
    ).toBeNull();
  });

  test("an invoice's amount two days earlier if today's charge can include a tip", () => {
    const payments = [createPayment({ localDate: '2026-03-10' }), createPayment({ amountMinor: 50_00 })];

    expect(matchReceipt(createExtractedReceipt(INVOICE), payments).certainMatch).toBeNull();
  });

  test('the exact amount if a charge that can include a tip is nearer in time', () => {
    const payments = [createPayment(), createPayment({ amountMinor: 50_00, localTime: '12:42' })];

    expect(matchReceipt(createExtractedReceipt(), payments).certainMatch).toBeNull();
  });

  test("an invoice's amount two days earlier if that purchase recurs every two days", () => {
    const payments = [createPayment({ localDate: '2026-03-08' }), createPayment({ localDate: '2026-03-10' })];

    expect(matchReceipt(createExtractedReceipt(INVOICE), payments).certainMatch).toBeNull();
  });

  test("today's charge with a tip before the exact amount of a week earlier", () => {
    const payments = [createPayment({ localDate: '2026-03-05' }), createPayment({ amountMinor: 50_00 })];

    expect(matchReceipt(createExtractedReceipt(), payments).suggestions[0].candidate).toBe(payments[1]);
  });
});

test('does not suggest a payment that has nothing in common with the receipt', () => {
  const payment = createPayment({ merchantName: 'BUCHLADEN', amountMinor: 12_99, localDate: '2026-03-10' });

  expect(matchReceipt(createExtractedReceipt(), [payment]).suggestions).toEqual([]);
});

test('does not suggest a payment for its date alone beside one of the same amount', () => {
  const otherPayment = createPayment({ id: 'other', merchantName: 'BUCHLADEN', amountMinor: 12_99 });

  const { suggestions } = matchReceipt(createExtractedReceipt(), [otherPayment, createPayment()]);

  expect(suggestions.map(({ candidate }) => candidate.id)).toEqual(['payment']);
});

test("does not attach to a taxi that is named after the receipt's town", () => {
  const payment = createPayment({ merchantName: 'TAXI HAMBURG' });

  expect(matchReceipt(createExtractedReceipt(), [payment]).certainMatch).toBeNull();
});
