import type { RefreshInput, Tokens } from '@corporate-card/core/schemas/sign-in';
import type { JWT } from '@fastify/jwt';
import type { ServerContext } from '../../context.ts';
import type { Database } from '../../database/connection.ts';
import { DomainError } from '../../errors.ts';
import { signAccessToken } from '../access/access-token.ts';
import { findActors } from '../access/actor.ts';
import { getAccessTokenExpiry } from './create-session.ts';
import { findSessionId } from './find-session-id.ts';
import { revokeSession } from './revoke-sessions.ts';
import { createKeyedHash, hashSecretToken } from './secret-tokens.ts';

interface Rotation {
  sessionId: string;
  tokenHash: Buffer;
  nextTokenHash: Buffer;
  now: Date;
}

/** Returns whether the next token is now the session's current one: false means that the token was reused. */
async function rotateRefreshToken(
  transaction: Database,
  { sessionId, tokenHash, nextTokenHash, now }: Rotation,
): Promise<boolean> {
  // The row lock serializes the refreshes of one session.
  await transaction.updateTable('sessions').set({ refreshedAt: now }).where('id', '=', sessionId).execute();

  const { numUpdatedRows } = await transaction
    .updateTable('refreshTokens')
    .set({ isRotated: true })
    .where('tokenHash', '=', tokenHash)
    .where('isRotated', '=', false)
    .executeTakeFirstOrThrow();
  if (numUpdatedRows > 0) {
    await transaction.insertInto('refreshTokens').values({ sessionId, tokenHash: nextTokenHash }).execute();
    return true;
  }

  const nextToken = await transaction
    .selectFrom('refreshTokens')
    .select('isRotated')
    .where('tokenHash', '=', nextTokenHash)
    .executeTakeFirst();
  return nextToken?.isRotated === false;
}

export async function refreshSession(
  context: ServerContext,
  jwt: JWT,
  { refreshToken, requestId }: RefreshInput,
): Promise<Tokens> {
  const { database, settings } = context;
  const sessionId = await findSessionId(database, refreshToken);
  const [actor] = sessionId ? await findActors(context, [sessionId]) : [];
  if (!actor) throw new DomainError('invalid_refresh_token', 'refreshToken: The session has ended');

  // Deriving the next token lets a retry with the same requestId receive it again, although only hashes are stored.
  const nextToken = createKeyedHash(settings, 'refresh-token', [refreshToken, requestId]).toString(
    'base64url',
  );
  const now = context.clock.now();
  const rotation = {
    sessionId: actor.sessionId,
    tokenHash: hashSecretToken(refreshToken),
    nextTokenHash: hashSecretToken(nextToken),
    now,
  };
  const isAccepted = await database
    .transaction()
    .execute((transaction) => rotateRefreshToken(transaction, rotation));
  if (!isAccepted) {
    await revokeSession(context, actor.sessionId);
    throw new DomainError('invalid_refresh_token', 'refreshToken: Already used; the session is revoked');
  }

  return { accessToken: signAccessToken(jwt, actor, getAccessTokenExpiry(now)), refreshToken: nextToken };
}
