import { expect, test } from 'vitest';
import { APP_URL, MISSING_RECEIPTS_URL, parseDeepLink } from './deep-links.ts';

const ID = '0198c5de-7a41-7c3e-9b52-6f1d2e8a4b70';

test.each([
  [`corporatecard://transactions/${ID}`, { type: 'transaction', transactionId: ID }],
  [`corporatecard://cards/${ID}`, { type: 'card', cardId: ID }],
  [`corporatecard://requests/${ID}`, { type: 'request', requestId: ID }],
  [MISSING_RECEIPTS_URL, { type: 'missing_receipts' }],
  ['corporatecard://inbox', { type: 'inbox' }],
])('parses %s', (url, expectedTarget) => {
  expect(parseDeepLink(url)).toEqual(expectedTarget);
});

test.each([
  `CorporateCard://cards/${ID.toUpperCase()}`,
  `corporatecard://cards/${ID}/`,
  `corporatecard://cards/${ID}?utm_source=mail#top`,
])('ignores the case, trailing slash, query and fragment of %s', (url) => {
  expect(parseDeepLink(url)).toEqual({ type: 'card', cardId: ID });
});

test.each([
  APP_URL,
  'corporatecard://settings',
  'corporatecard://cards',
  'corporatecard://cards/../me',
  `corporatecard://cards/${ID}/lock`,
  `https://cards.example/cards/${ID}`,
])('returns null for %s', (url) => {
  expect(parseDeepLink(url)).toBeNull();
});
