import { ERROR_STATUSES } from '@corporate-card/core/error-codes';
import { normalizeIP } from '@fastify/rate-limit';
import type { FastifyRequest } from 'fastify';
import { DomainError } from '../../errors.ts';
import { createRateLimitError, type RateLimit } from './rate-limit.ts';

/** Counts only client errors of `operation`, because a whole office can share one address. */
export async function limitFailuresByAddress<Result>(
  request: FastifyRequest,
  limit: RateLimit,
  operation: () => Promise<Result>,
): Promise<Result> {
  const checkLimit = request.server.createRateLimit({
    max: limit.maxCount,
    timeWindow: limit.windowMs,
    keyGenerator: ({ ip }) => `${limit.name}:${normalizeIP(ip)}`,
  });

  async function assertWithinLimit(options: { increment: boolean }): Promise<void> {
    const status = await checkLimit(request, options);
    if (!status.isAllowed && status.isExceeded) throw createRateLimitError(status.ttl);
  }

  await assertWithinLimit({ increment: false });
  try {
    return await operation();
  } catch (error) {
    // Concurrent requests all pass the first check. This one hides the cause of the failures past the limit.
    if (error instanceof DomainError && ERROR_STATUSES[error.code] < 500) {
      await assertWithinLimit({ increment: true });
    }
    throw error;
  }
}
