import { expect, test } from 'vitest';
import { decryptTokens, encryptTokens } from './token-encryption.ts';

const TOKENS = { accessToken: 'access', refreshToken: 'refresh', expiresInSeconds: 1800 };
const encryptedTokens = encryptTokens('secret', 'company-1', TOKENS);

test('decrypts the tokens with the same secret and company', () => {
  expect(decryptTokens('secret', 'company-1', encryptedTokens)).toEqual(TOKENS);
});

test('does not decrypt with another secret', () => {
  expect(decryptTokens('other secret', 'company-1', encryptedTokens)).toBeNull();
});

test('does not decrypt for another company', () => {
  expect(decryptTokens('secret', 'company-2', encryptedTokens)).toBeNull();
});
