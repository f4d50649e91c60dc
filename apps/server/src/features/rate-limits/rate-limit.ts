import type { ServerContext } from '../../context.ts';
import type { Database } from '../../database/connection.ts';
import { DomainError } from '../../errors.ts';
import { decrementCounter, incrementCounter } from './counters.ts';

/** A limit for each subject, such as a user id or an email address. */
export interface RateLimit {
  name: string;
  maxCount: number;
  windowMs: number;
}

export function createRateLimitError(retryAfterMs: number): DomainError {
  return new DomainError('rate_limited', `Rate limit exceeded; retry in ${Math.ceil(retryAfterMs / 1000)} s`);
}

function getCounterKey(limit: RateLimit, subject: string): string {
  return `${limit.name}:${subject}`;
}

/** Counts one request and throws `rate_limited` if it exceeds the limit. Call it outside a transaction. */
export async function consumeRateLimit(
  context: ServerContext,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  const counter = await incrementCounter(context, getCounterKey(limit, subject), limit.windowMs);
  if (counter.requestCount > limit.maxCount) {
    throw createRateLimitError(counter.expiresAt.getTime() - context.clock.now().getTime());
  }
}

/** To limit only failures, consume before the attempt and refund after a success: that holds under concurrency. */
export async function refundRateLimit(
  context: ServerContext,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  await decrementCounter(context, getCounterKey(limit, subject));
}

export async function resetRateLimits(
  database: Database,
  limits: RateLimit[],
  subject: string,
): Promise<void> {
  const keys = limits.map((limit) => getCounterKey(limit, subject));
  await database.deleteFrom('rateLimitCounters').where('key', 'in', keys).execute();
}
