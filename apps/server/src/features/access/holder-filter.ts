import type { ServerContext } from '../../context.ts';
import { createNotFoundError } from '../../errors.ts';
import { assertAdmin, canAccess, type Actor } from './actor.ts';

/** Returns the holder to whom a list is restricted, or null for the whole company. */
export async function resolveHolderFilter(
  { database }: ServerContext,
  actor: Actor,
  { scope, holderId }: { scope: 'own' | 'company'; holderId?: string | undefined },
): Promise<string | null> {
  if (scope === 'company') assertAdmin(actor, 'scope=company');
  if (!holderId) return scope === 'own' ? actor.userId : null;

  const holder = await database
    .selectFrom('users')
    .select(['id as holderId', 'companyId'])
    .where('id', '=', holderId)
    .executeTakeFirst();
  if (!holder || !canAccess(actor, holder)) throw createNotFoundError('Employee', holderId);
  return holderId;
}
