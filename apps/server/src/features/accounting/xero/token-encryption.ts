import { createCipheriv, createDecipheriv, hkdfSync, randomBytes } from 'node:crypto';
import type { XeroTokens } from '../../../integrations/xero/identity-api.ts';

const FORMAT_VERSION = 'v1';
const ALGORITHM = 'aes-256-gcm';
const KEY_BYTES = 32;
const NONCE_BYTES = 12;
const CIPHER_OPTIONS = { authTagLength: 16 };

function deriveKey(secret: string): Buffer {
  return Buffer.from(hkdfSync('sha256', secret, '', 'xero-tokens', KEY_BYTES));
}

/** companyId is authenticated too, so the result cannot be moved to another company's row. */
export function encryptTokens(secret: string, companyId: string, tokens: XeroTokens): string {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv(ALGORITHM, deriveKey(secret), nonce, CIPHER_OPTIONS).setAAD(
    Buffer.from(companyId),
  );
  const ciphertext = Buffer.concat([cipher.update(JSON.stringify(tokens)), cipher.final()]);
  const parts = [nonce, cipher.getAuthTag(), ciphertext].map((part) => part.toString('base64url'));
  return [FORMAT_VERSION, ...parts].join('.');
}

/** Returns null if the tokens were encrypted with another secret or for another company. */
export function decryptTokens(secret: string, companyId: string, encryptedTokens: string): XeroTokens | null {
  const [version, ...parts] = encryptedTokens.split('.');
  const [nonce, authTag, ciphertext] = parts.map((part) => Buffer.from(part, 'base64url'));
  if (version !== FORMAT_VERSION || !nonce || !authTag || !ciphertext) return null;

  const decipher = createDecipheriv(ALGORITHM, deriveKey(secret), nonce, CIPHER_OPTIONS);
  decipher.setAAD(Buffer.from(companyId)).setAuthTag(authTag);
  try {
    return JSON.parse(
      Buffer.concat([decipher.update(ciphertext), decipher.final()]).toString(),
    ) as XeroTokens;
  } catch {
    return null;
  }
}
