import { createExtractedReceipt } from '@corporate-card/test/support/extracted-receipt';
import { expect, test } from 'vitest';
import { isSameReceipt } from './same-receipt.ts';

test('accepts a second reading with a misread word', () => {
  const first = createExtractedReceipt({ searchText: 'trattoria luna hafenweg hamburg summe' });
  const second = createExtractedReceipt({ searchText: 'trattorla luna hafenweg hamburg summe' });

  expect(isSameReceipt(first, second)).toBe(true);
});

test.each([
  ['time', { time: '16:05' }],
  ['date', { date: '2026-03-13' }],
  ['merchant', { searchText: 'buchladen marktplatz bremen summe' }],
  ['document number', { documentId: 'RE-2' }],
])('rejects an equal total with another %s', (_, fields) => {
  const first = createExtractedReceipt({ documentId: 'RE-1' });

  expect(isSameReceipt(first, createExtractedReceipt(fields))).toBe(false);
});
