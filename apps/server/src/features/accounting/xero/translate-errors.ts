import { DomainError } from '../../../errors.ts';
import { XeroAuthorizationError, XeroUnavailableError } from '../../../integrations/xero/errors.ts';

/** Rethrows the Xero client's errors as DomainErrors. */
export async function translateXeroErrors<Result>(
  authorizationErrorCode: 'xero_authorization_invalid' | 'xero_not_connected',
  callXero: () => Result | Promise<Result>,
): Promise<Result> {
  try {
    return await callXero();
  } catch (cause) {
    if (cause instanceof XeroAuthorizationError) {
      throw new DomainError(authorizationErrorCode, cause.message, { cause });
    }
    if (cause instanceof XeroUnavailableError) {
      throw new DomainError('xero_unavailable', cause.message, { cause });
    }
    throw cause;
  }
}
