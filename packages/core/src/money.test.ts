import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { calculateCashback, formatMoney } from './money.ts';

test.each([
  { amountMinor: 15_00, basisPoints: 90, expected: 14 },
  { amountMinor: -15_00, basisPoints: 90, expected: -14 },
  { amountMinor: 49, basisPoints: 100, expected: 0 },
  { amountMinor: 487_30, basisPoints: 100, expected: 4_87 },
])(
  'cashback of $amountMinor at $basisPoints basis points is $expected',
  ({ amountMinor, basisPoints, expected }) => {
    expect(calculateCashback(amountMinor, basisPoints)).toBe(expected);
  },
);

test('cashback of a refund cancels that of an equal purchase', () => {
  const property = fc.property(
    fc.integer({ min: 0, max: 10 ** 12 }),
    fc.integer({ min: 0, max: 10_000 }),
    (amountMinor, rate) => {
      expect(calculateCashback(amountMinor, rate) + calculateCashback(-amountMinor, rate)).toBe(0);
    },
  );

  fc.assert(property, { seed: 1 });
});

test.each([
  { amountMinor: 1284_60, currency: 'EUR', locale: 'en', expected: '€1,284.60' },
  { amountMinor: 1284_60, currency: 'EUR', locale: 'de', expected: '1.284,60\u00a0€' },
  { amountMinor: -30, currency: 'USD', locale: 'en', expected: '−$0.30' },
  { amountMinor: 1500, currency: 'JPY', locale: 'en', expected: '¥1,500' },
  { amountMinor: 1500, currency: 'JOD', locale: 'en', expected: 'JOD\u00a01.500' },
  { amountMinor: 1500, currency: 'HUF', locale: 'en', expected: 'HUF\u00a015.00' },
])(
  'formats $amountMinor $currency in $locale as $expected',
  ({ amountMinor, currency, locale, expected }) => {
    expect(formatMoney(amountMinor, currency, locale)).toBe(expected);
  },
);

test('omitZeroFraction keeps a fraction that is not zero', () => {
  const texts = [3000_00, 3000_50].map((amountMinor) =>
    formatMoney(amountMinor, 'EUR', 'en', { omitZeroFraction: true }),
  );

  expect(texts).toEqual(['€3,000', '€3,000.50']);
});
