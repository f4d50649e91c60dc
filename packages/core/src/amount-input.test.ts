import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatAmountInput, formatLimitInput, parseAmountInput, parseLimitInput } from './amount-input.ts';

test.each([
  { text: '1.500', locale: 'de' },
  { text: '1,500', locale: 'en' },
  { text: '1500', locale: 'de' },
  { text: '  1 500 ', locale: 'de' },
  { text: '1\u202f500\u00a0€', locale: 'de' },
  { text: '1’500', locale: 'de' },
  { text: '1.500,00 EUR', locale: 'de' },
  { text: '1.500,– Euro', locale: 'de' },
  { text: '1500.00', locale: 'de' },
  { text: '1,500.00', locale: 'de' },
  { text: '€1,500', locale: 'en' },
  { text: '\u200e１５００', locale: 'en' },
])('reads "$text" in $locale as 150000 minor units', ({ text, locale }) => {
  expect(parseLimitInput(text, locale, 'EUR')).toEqual({ amountMinor: 1500_00, error: null });
});

test.each([
  { text: '', locale: 'en', error: 'empty' },
  { text: '€ ', locale: 'en', error: 'empty' },
  { text: '12,50', locale: 'de', error: 'not_whole' },
  { text: '12.5', locale: 'en', error: 'not_whole' },
  { text: '1,500', locale: 'de', error: 'ambiguous_separator' },
  { text: '1.000', locale: 'en', error: 'ambiguous_separator' },
  { text: '$500', locale: 'en', error: 'wrong_currency' },
  { text: '500 CHF', locale: 'de', error: 'wrong_currency' },
  { text: '1e3', locale: 'en', error: 'not_a_number' },
  { text: '5k', locale: 'en', error: 'not_a_number' },
  { text: '15 00', locale: 'en', error: 'not_a_number' },
  { text: '1.500.00', locale: 'de', error: 'not_a_number' },
  { text: '0', locale: 'en', error: 'too_low' },
  { text: '−500', locale: 'en', error: 'too_low' },
  { text: '100,001', locale: 'en', error: 'too_high' },
  { text: '99999999999999999999999', locale: 'de', error: 'too_high' },
])('rejects "$text" in $locale as $error', ({ text, locale, error }) => {
  expect(parseLimitInput(text, locale, 'EUR')).toEqual({ amountMinor: null, error });
});

test.each([
  { text: '£250', currency: 'GBP' },
  { text: 'US$ 250', currency: 'USD' },
])('accepts the sign of the company currency $currency', ({ text, currency }) => {
  expect(parseLimitInput(text, 'en', currency).amountMinor).toBe(250_00);
});

test('parses every formatted limit back to the same amount', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 100_000 }), fc.constantFrom('en', 'de'), (units, locale) => {
      const text = formatLimitInput(units * 100, locale);

      expect(parseLimitInput(text, locale, 'EUR').amountMinor).toBe(units * 100);
    }),
    { seed: 1 },
  );
});

test.each([
  { text: '23,8', locale: 'de', amountMinor: 23_80 },
  { text: '23.80', locale: 'de', amountMinor: 23_80 },
  { text: '€1,023.05', locale: 'en', amountMinor: 1023_05 },
  { text: '−0,50', locale: 'de', amountMinor: -50 },
])('parseAmountInput reads "$text" in $locale as $amountMinor', ({ text, locale, amountMinor }) => {
  expect(parseAmountInput(text, locale, 'EUR')).toEqual({ amountMinor, error: null });
});

test('formatAmountInput writes two decimals and no group separator', () => {
  expect(formatAmountInput(1023_50, 'de')).toBe('1023,50');
});
