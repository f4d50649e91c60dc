import { ApiError } from '@corporate-card/core/client/api-error';
import { useErrorText } from '../../i18n/use-error-text';
import { isFileErrorCode } from '../upload-queue/retry-policy';
import type { QueuedReceipt } from '../upload-queue/upload-store';

/** Returns why the server rejected the queued file, or null if it has not. */
export function useFileErrorText({ errorCode }: QueuedReceipt): string | null {
  const getErrorText = useErrorText();
  return errorCode && isFileErrorCode(errorCode) ? getErrorText(new ApiError(errorCode, errorCode)) : null;
}
