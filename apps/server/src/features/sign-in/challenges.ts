import { randomInt, randomUUID, timingSafeEqual } from 'node:crypto';
import { SIGN_IN_CODE_LENGTH } from '@corporate-card/core/limits';
import type { VerifiedSession, VerifyInput } from '@corporate-card/core/schemas/sign-in';
import type { JWT } from '@fastify/jwt';
import type { ServerContext } from '../../context.ts';
import { MINUTE_MS } from '../../durations.ts';
import { DomainError } from '../../errors.ts';
import { consumeRateLimit, refundRateLimit } from '../rate-limits/rate-limit.ts';
import { createSession } from '../sessions/create-session.ts';
import { createKeyedHash } from '../sessions/secret-tokens.ts';
import { UNUSED_CODE_LIMIT, WRONG_CODE_LIMIT } from './sign-in-limits.ts';

export const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPT_COUNT = 5;

// An unkeyed hash of six digits could be reversed from a copy of the database.
function hashCode(context: ServerContext, challengeId: string, code: string): Buffer {
  return createKeyedHash(context.settings, 'sign-in-code', [challengeId, code]);
}

function createCodeExpiredError(): DomainError {
  return new DomainError('code_expired', 'code: Expired, used or out of attempts; request a new code');
}

export async function createChallenge(
  context: ServerContext,
  userId: string,
): Promise<{ challengeId: string; code: string }> {
  const challengeId = randomUUID();
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const expiresAt = new Date(context.clock.now().getTime() + CODE_LIFETIME_MINUTES * MINUTE_MS);
  await context.database
    .insertInto('signInChallenges')
    .values({ id: challengeId, userId, codeHash: hashCode(context, challengeId, code), expiresAt })
    .execute();
  return { challengeId, code };
}

/** Counts the attempt in one statement before the code is compared, so concurrent attempts count too. */
async function consumeAttempt({ database, clock }: ServerContext, challengeId: string) {
  return database
    .updateTable('signInChallenges')
    .set((row) => ({ attemptCount: row('attemptCount', '+', 1) }))
    .where('id', '=', challengeId)
    .where('attemptCount', '<', MAX_ATTEMPT_COUNT)
    .where('expiresAt', '>', clock.now())
    .returning(['userId', 'codeHash'])
    .executeTakeFirstOrThrow(createCodeExpiredError);
}

export async function verifySignInCode(
  context: ServerContext,
  jwt: JWT,
  { challengeId, code, deviceName, platform }: VerifyInput,
): Promise<VerifiedSession> {
  const { userId, codeHash } = await consumeAttempt(context, challengeId);
  await consumeRateLimit(context, WRONG_CODE_LIMIT, userId);
  if (!timingSafeEqual(codeHash, hashCode(context, challengeId, code))) {
    throw new DomainError('invalid_code', 'code: Does not match the code that was sent');
  }
  await refundRateLimit(context, WRONG_CODE_LIMIT, userId);
  await refundRateLimit(context, UNUSED_CODE_LIMIT, userId);

  return context.database.transaction().execute(async (transaction) => {
    await transaction
      .deleteFrom('signInChallenges')
      .where('id', '=', challengeId)
      .returning('id')
      .executeTakeFirstOrThrow(createCodeExpiredError);
    return createSession(transaction, jwt, { userId, deviceName, platform, createdAt: context.clock.now() });
  });
}

export async function deleteExpiredChallenges({ database, clock }: ServerContext): Promise<void> {
  await database.deleteFrom('signInChallenges').where('expiresAt', '<=', clock.now()).execute();
}
