import type { ApiErrorCode } from '@corporate-card/core/client/api-error';
import { FILE_ERROR_CODES } from '@corporate-card/core/error-codes';
import type { UploadItem } from './upload-store';

const RETRY_DELAYS_MS = [2_000, 8_000, 30_000];
const UNREACHABLE_RETRY_DELAY_MS = 30_000;

const CONNECTION_ERROR_CODES: ApiErrorCode[] = ['network_error', 'service_unavailable'];
const TRANSACTION_ERROR_CODES: ApiErrorCode[] = [
  'transaction_exported',
  'receipt_limit_reached',
  'not_found',
];

type FailureAction =
  | { type: 'retry'; delayMs: number; retryCount: number }
  | { type: 'fail' }
  /** The transaction accepts no such item: a receipt goes to the inbox, a comment back to the drafts. */
  | { type: 'reject' };

export function isConnectionErrorCode(errorCode: ApiErrorCode): boolean {
  return CONNECTION_ERROR_CODES.includes(errorCode);
}

/** Uploading the same file again would fail in the same way. */
export function isFileErrorCode(errorCode: ApiErrorCode): boolean {
  return FILE_ERROR_CODES.some((code) => code === errorCode);
}

export function getFailureAction(
  { transactionId, retryCount }: UploadItem,
  errorCode: ApiErrorCode,
  isOnline: boolean,
): FailureAction {
  if (transactionId !== null && TRANSACTION_ERROR_CODES.includes(errorCode)) return { type: 'reject' };
  if (isFileErrorCode(errorCode)) return { type: 'fail' };
  if (isConnectionErrorCode(errorCode) && !isOnline) {
    return { type: 'retry', delayMs: UNREACHABLE_RETRY_DELAY_MS, retryCount };
  }
  const delayMs = RETRY_DELAYS_MS[retryCount];
  return delayMs === undefined ? { type: 'fail' } : { type: 'retry', delayMs, retryCount: retryCount + 1 };
}
