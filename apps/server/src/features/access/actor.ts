import type { CompanyCurrency } from '@corporate-card/core/currencies';
import type { Role } from '@corporate-card/core/schemas/accounts';
import { sql } from 'kysely';
import type { ServerContext } from '../../context.ts';
import { DomainError } from '../../errors.ts';

/** The signed-in user, as the database describes them at the time of the request. */
export interface Actor {
  sessionId: string;
  userId: string;
  role: Role;
  companyId: string;
  currency: CompanyCurrency;
  timeZone: string;
}

/** Omits sessions that are expired or revoked, and sessions of users who are not active. */
export async function findActors({ database, clock }: ServerContext, sessionIds: string[]): Promise<Actor[]> {
  return database
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .innerJoin('companies', 'companies.id', 'users.companyId')
    .select(['sessions.id as sessionId', 'userId', 'role', 'companyId', 'currency', 'timeZone'])
    .where('sessions.id', '=', sql<string>`any(${sessionIds})`)
    .where('sessions.revokedAt', 'is', null)
    .where('sessions.expiresAt', '>', clock.now())
    .where('users.status', '=', 'active')
    .execute();
}

export function assertAdmin(actor: Actor, subject: string): void {
  if (actor.role !== 'admin') throw new DomainError('forbidden', `${subject} requires the admin role`);
}

/** Cardholders access their own cards and transactions; admins access those of their company. */
export function canAccess(actor: Actor, resource: { companyId: string; holderId: string }): boolean {
  return (
    resource.companyId === actor.companyId && (actor.role === 'admin' || resource.holderId === actor.userId)
  );
}
