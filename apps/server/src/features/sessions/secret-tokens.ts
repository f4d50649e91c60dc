import { createHash, createHmac, randomBytes } from 'node:crypto';
import type { ServerSettings } from '../../context.ts';

export function createSecretToken(): string {
  return randomBytes(32).toString('base64url');
}

/** For 256-bit tokens only: a plain hash does not protect a value that can be guessed. */
export function hashSecretToken(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}

/** `purpose` separates the uses of the server secret. The JSON array can never equal a JWT's signed part. */
export function createKeyedHash(settings: ServerSettings, purpose: string, values: string[]): Buffer {
  return createHmac('sha256', settings.jwtSecret)
    .update(JSON.stringify([purpose, ...values]))
    .digest();
}
