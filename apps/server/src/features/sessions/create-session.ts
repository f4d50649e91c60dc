import type { VerifiedSession, VerifyInput } from '@corporate-card/core/schemas/sign-in';
import type { JWT } from '@fastify/jwt';
import type { Database } from '../../database/connection.ts';
import { DAY_MS, MINUTE_MS } from '../../durations.ts';
import { DomainError } from '../../errors.ts';
import { signAccessToken } from '../access/access-token.ts';
import { createSecretToken, hashSecretToken } from './secret-tokens.ts';

export const SESSION_LIFETIME_MS = 30 * DAY_MS;
const ACCESS_TOKEN_LIFETIME_MS = 15 * MINUTE_MS;

interface NewSession extends Pick<VerifyInput, 'deviceName' | 'platform'> {
  userId: string;
  createdAt: Date;
}

export function getAccessTokenExpiry(now: Date): Date {
  return new Date(now.getTime() + ACCESS_TOKEN_LIFETIME_MS);
}

/** Call it inside a transaction, after the user has proved their identity. */
export async function createSession(
  transaction: Database,
  jwt: JWT,
  session: NewSession,
): Promise<VerifiedSession> {
  const { userId, createdAt } = session;
  const { role, status } = await transaction
    .selectFrom('users')
    .select(['role', 'status'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  if (status !== 'active') throw new DomainError('account_disabled', 'The account is disabled');

  const refreshToken = createSecretToken();
  const enrollmentToken = createSecretToken();
  const { id: sessionId } = await transaction
    .insertInto('sessions')
    .values({
      ...session,
      expiresAt: new Date(createdAt.getTime() + SESSION_LIFETIME_MS),
      enrollmentTokenHash: hashSecretToken(enrollmentToken),
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  await transaction
    .insertInto('refreshTokens')
    .values({ sessionId, tokenHash: hashSecretToken(refreshToken) })
    .execute();

  const accessToken = signAccessToken(jwt, { userId, role, sessionId }, getAccessTokenExpiry(createdAt));
  return { accessToken, refreshToken, enrollmentToken };
}
