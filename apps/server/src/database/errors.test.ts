import { expect, test } from 'vitest';
import { isDatabaseUnavailableError } from './errors.ts';

test.each([
  'connect ECONNREFUSED 127.0.0.1:5432',
  'read ECONNRESET',
  'write EPIPE',
  'Connection terminated unexpectedly',
])('"%s" means that the database is unavailable', (message) => {
  expect(isDatabaseUnavailableError(new Error(message))).toBe(true);
});

test('a programming error does not mean that the database is unavailable', () => {
  expect(isDatabaseUnavailableError(new TypeError('card is not iterable'))).toBe(false);
});
