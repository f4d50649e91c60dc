/** A timeout, a network error or an unexpected response. Xero may have processed the request. */
export class XeroUnavailableError extends Error {}

export class XeroRateLimitError extends XeroUnavailableError {
  readonly retryAfterSeconds: number;

  constructor(retryAfterSeconds: number) {
    super(`Xero's rate limit is exceeded for ${retryAfterSeconds} seconds`);
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

/** The code, the token or the connection is no longer valid. An admin must authorize again. */
export class XeroAuthorizationError extends Error {}

/** Xero rejected the content of a request. The message is Xero's own. */
export class XeroValidationError extends Error {}
