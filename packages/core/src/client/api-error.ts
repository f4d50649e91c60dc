import { ERROR_STATUSES, type ErrorCode } from '../error-codes.ts';

/** `network_error` means that no response arrived: no connection, or a timeout. */
export type ApiErrorCode = ErrorCode | 'network_error';

const GATEWAY_ERROR_STATUSES = [502, 503, 504];

export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ApiErrorCode;
  readonly status: number | null;

  constructor(code: ApiErrorCode, message: string, status: number | null = null) {
    super(message);
    this.code = code;
    this.status = status;
  }
}

function isErrorBody(body: unknown): body is { code: ErrorCode; message: string } {
  if (typeof body !== 'object' || body === null || !('code' in body)) return false;
  return typeof body.code === 'string' && Object.hasOwn(ERROR_STATUSES, body.code);
}

/** `body` lacks a known code when a proxy responded, or when the server is newer than this client. */
export function createResponseError(status: number, body: unknown): ApiError {
  if (isErrorBody(body)) return new ApiError(body.code, body.message, status);
  const code = GATEWAY_ERROR_STATUSES.includes(status) ? 'service_unavailable' : 'internal_error';
  return new ApiError(code, `Response with status ${status} has no known error code`, status);
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

export function isServerUnreachable(error: unknown): boolean {
  return hasErrorCode(error, 'network_error', 'service_unavailable');
}
