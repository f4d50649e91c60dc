import { DomainError } from '../../errors.ts';
import { IssuerRejectedError } from '../../integrations/card-issuer.ts';

const ISSUER_TIMEOUT_MS = 4_000;

/** Bounds the wait for the issuer and maps its errors. A call that timed out may still take effect. */
export async function callIssuer<Result>(call: Promise<Result>): Promise<Result> {
  const timeout = Promise.withResolvers<never>();
  const timer = setTimeout(
    () => timeout.reject(new Error(`Timeout after ${ISSUER_TIMEOUT_MS} ms`)),
    ISSUER_TIMEOUT_MS,
  );
  try {
    return await Promise.race([call, timeout.promise]);
  } catch (cause) {
    if (cause instanceof IssuerRejectedError) {
      throw new DomainError('issuer_rejected', `The card issuer rejected the request: ${cause.message}`, {
        cause,
      });
    }
    throw new DomainError('issuer_unavailable', 'The card issuer is unavailable', { cause });
  } finally {
    clearTimeout(timer);
  }
}
