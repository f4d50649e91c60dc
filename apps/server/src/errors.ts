import type { ErrorCode } from '@corporate-card/core/error-codes';

/** An expected failure. The HTTP error handler sends its code and message to the client. */
export class DomainError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'DomainError';
    this.code = code;
  }
}

/** Also used for a resource of another user or company, so that its existence is not disclosed. */
export function createNotFoundError(resourceName: string, id: string): DomainError {
  return new DomainError('not_found', `${resourceName} ${id} does not exist`);
}

/** A failure that stops a process from starting. Entry points print its message as one line. */
export class StartupError extends Error {}
