import type { Database } from '../../database/connection.ts';
import { hashSecretToken } from './secret-tokens.ts';

/** Also finds the session of a rotated token, and a session that has ended. */
export async function findSessionId(database: Database, refreshToken: string): Promise<string | undefined> {
  const token = await database
    .selectFrom('refreshTokens')
    .select('sessionId')
    .where('tokenHash', '=', hashSecretToken(refreshToken))
    .executeTakeFirst();
  return token?.sessionId;
}
