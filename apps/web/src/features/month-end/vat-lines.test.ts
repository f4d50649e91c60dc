import { expect, test } from 'vitest';
import { formatRateInput, parseRateInput, suggestVatLine } from './vat-lines.ts';

const GERMAN_EUROS = { locale: 'de', currency: 'EUR' };

test.each([
  [19_00, '19'],
  [20_00, '20'],
  [5_50, '5,5'],
  [8_25, '8,25'],
  [0, '0'],
])('formats %i basis points as %s', (rateBasisPoints, expectedText) => {
  expect(formatRateInput(rateBasisPoints, 'de')).toBe(expectedText);
});

test.each(['5,5', '5.5', ' 5,50 % '])('parses the rate "%s"', (text) => {
  expect(parseRateInput(text, GERMAN_EUROS)).toBe(5_50);
});

test('suggests the next rate and the rest of the amount', () => {
  expect(suggestVatLine([{ rate: '19', gross: '12,30' }], 1_050_00, GERMAN_EUROS)).toEqual({
    rate: '7',
    gross: '1037,70',
  });
});
