import type { Device } from '@corporate-card/core/schemas/devices';
import type { ServerContext } from '../../context.ts';
import { createNotFoundError } from '../../errors.ts';
import type { Actor } from '../access/actor.ts';
import { revokeSession } from '../sessions/revoke-sessions.ts';

/** The current device first, then the most recently active. */
export async function listDevices({ database, clock }: ServerContext, actor: Actor): Promise<Device[]> {
  const sessions = await database
    .selectFrom('sessions')
    .select(['id', 'deviceName', 'platform', 'createdAt'])
    .select(({ fn }) => fn.coalesce('refreshedAt', 'createdAt').as('lastActiveAt'))
    .where('userId', '=', actor.userId)
    .where('revokedAt', 'is', null)
    .where('expiresAt', '>', clock.now())
    .orderBy((row) => row('id', '=', actor.sessionId), 'desc')
    .orderBy('lastActiveAt', 'desc')
    .execute();
  return sessions.map((session) => ({
    ...session,
    isCurrent: session.id === actor.sessionId,
    createdAt: session.createdAt.toISOString(),
    lastActiveAt: session.lastActiveAt.toISOString(),
  }));
}

export async function signOutDevice(context: ServerContext, actor: Actor, sessionId: string): Promise<void> {
  await context.database
    .selectFrom('sessions')
    .select('id')
    .where('id', '=', sessionId)
    .where('userId', '=', actor.userId)
    .executeTakeFirstOrThrow(() => createNotFoundError('Device', sessionId));
  await revokeSession(context, sessionId);
}
