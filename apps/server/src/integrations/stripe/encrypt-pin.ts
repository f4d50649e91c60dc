import { CompactEncrypt, importJWK } from 'jose';
import { z } from 'zod';

const KEY_WRAPPING_ALGORITHM = 'RSA-OAEP';
const TIMEOUT_MS = 10_000;

const publicKeySchema = z.object({
  key_id: z.string(),
  jwk: z.object({ kty: z.literal('RSA'), n: z.string(), e: z.string() }),
});

/** Returns a JWE. The key is fetched each time, because Stripe rotates it without notice. */
export async function encryptPin(pinKeyUrl: string, pin: string): Promise<string> {
  const response = await fetch(pinKeyUrl, { signal: AbortSignal.timeout(TIMEOUT_MS) });
  const { key_id: keyId, jwk } = publicKeySchema.parse(await response.json());
  return new CompactEncrypt(Buffer.from(pin))
    .setProtectedHeader({ alg: KEY_WRAPPING_ALGORITHM, enc: 'A128CBC-HS256', kid: keyId })
    .encrypt(await importJWK(jwk, KEY_WRAPPING_ALGORITHM));
}
