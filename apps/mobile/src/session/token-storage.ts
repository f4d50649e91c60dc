import type { Tokens } from '@corporate-card/core/schemas/sign-in';
import type { SecureStorageService } from '../services/storage';

const TOKENS_KEY = 'tokens.v1';

export function readTokens(secureStorage: SecureStorageService): Tokens | null {
  const storedTokens = secureStorage.getItem(TOKENS_KEY);
  return storedTokens === null ? null : (JSON.parse(storedTokens) as Tokens);
}

export function writeTokens(
  secureStorage: SecureStorageService,
  { accessToken, refreshToken }: Tokens,
): void {
  secureStorage.setItem(TOKENS_KEY, JSON.stringify({ accessToken, refreshToken }));
}

export function removeTokens(secureStorage: SecureStorageService): void {
  secureStorage.removeItem(TOKENS_KEY);
}
