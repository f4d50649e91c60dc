import type { ServerContext } from '../../context.ts';
import type { Database } from '../../database/connection.ts';
import { publishProfileChange } from '../profile/publish-profile-change.ts';
import { findSessionId } from './find-session-id.ts';

// A device secret or push token is used only with an active session, so revoking a session revokes both.

interface UserSessionsRevocation {
  userId: string;
  revokedAt: Date;
  exceptSessionId?: string;
}

/** Also invalidates unused sign-in codes. Call publishProfileChange after the commit. */
export async function revokeUserSessions(
  transaction: Database,
  { userId, revokedAt, exceptSessionId }: UserSessionsRevocation,
): Promise<void> {
  // This waits for a concurrent verification of a code, so the update below includes its session.
  await transaction.deleteFrom('signInChallenges').where('userId', '=', userId).execute();
  await transaction
    .updateTable('sessions')
    .set({ revokedAt })
    .where('userId', '=', userId)
    .where('revokedAt', 'is', null)
    .where('id', 'is distinct from', exceptSessionId ?? null)
    .execute();
}

export async function revokeSession(context: ServerContext, sessionId: string): Promise<void> {
  const user = await context.database
    .updateTable('sessions')
    .from('users')
    .set({ revokedAt: context.clock.now() })
    .whereRef('users.id', '=', 'sessions.userId')
    .where('sessions.id', '=', sessionId)
    .where('revokedAt', 'is', null)
    .returning(['userId', 'companyId'])
    .executeTakeFirst();
  if (user) publishProfileChange(context, user);
}

/** Accepts a rotated token too, and ignores an unknown one, so that signing out always succeeds. */
export async function signOut(context: ServerContext, refreshToken: string): Promise<void> {
  const sessionId = await findSessionId(context.database, refreshToken);
  if (sessionId) await revokeSession(context, sessionId);
}

export async function deleteEndedSessions({ database, clock }: ServerContext): Promise<void> {
  await database
    .deleteFrom('sessions')
    .where((row) => row.or([row('expiresAt', '<=', clock.now()), row('revokedAt', 'is not', null)]))
    .execute();
}
