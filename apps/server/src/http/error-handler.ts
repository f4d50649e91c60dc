import { ERROR_STATUSES, type ErrorCode } from '@corporate-card/core/error-codes';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isDatabaseUnavailableError } from '../database/errors.ts';
import { DomainError } from '../errors.ts';

const MAX_REPORTED_ISSUE_COUNT = 5;

const CODES_BY_CLIENT_STATUS: Record<number, ErrorCode> = {
  404: 'not_found',
  413: 'payload_too_large',
  415: 'unsupported_media_type',
  429: 'rate_limited',
};

function describeValidationError({ validation = [], validationContext }: FastifyError): string {
  return validation
    .slice(0, MAX_REPORTED_ISSUE_COUNT)
    .map((issue) => {
      const fieldPath = issue.instancePath.slice(1).replaceAll('/', '.');
      return `${fieldPath || String(validationContext)}: ${String(issue.message)}`;
    })
    .join('; ');
}

function toDomainError(error: FastifyError): DomainError {
  if (error instanceof DomainError) return error;
  if (error.validation) return new DomainError('validation_failed', describeValidationError(error));
  // Only errors of Fastify and its plugins describe our request; an SDK's statusCode describes its own.
  if (error.name === 'FastifyError' && error.statusCode && error.statusCode < 500) {
    return new DomainError(CODES_BY_CLIENT_STATUS[error.statusCode] ?? 'validation_failed', error.message);
  }
  if (isDatabaseUnavailableError(error)) {
    return new DomainError('service_unavailable', 'The database is unavailable; retry the request');
  }
  return new DomainError('internal_error', 'Internal server error');
}

export function handleError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { code, message } = toDomainError(error);
  const status = ERROR_STATUSES[code];
  if (status >= 500) request.log[error instanceof DomainError ? 'warn' : 'error'](error);
  void reply.status(status).type('application/json').send({ code, message });
}

export function handleUnknownRoute(request: FastifyRequest): never {
  throw new DomainError('not_found', `Route ${request.method} ${request.url} does not exist`);
}
