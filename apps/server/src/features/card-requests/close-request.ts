import type {
  CardRequest,
  LimitDuration,
  RejectCardRequestInput,
} from '@corporate-card/core/schemas/card-requests';
import type { ServerContext } from '../../context.ts';
import type { Database } from '../../database/connection.ts';
import { DomainError } from '../../errors.ts';
import type { Actor } from '../access/actor.ts';
import { recordAuditEvent } from '../audit/record-audit-event.ts';
import { notifyHolderOfDecision, publishRequestChange } from './request-notifications.ts';
import { getRequest, loadRequest } from './request-queries.ts';

type Decision = { decisionNote?: string | null } & (
  | { status: 'rejected' }
  | { status: 'approved'; approvedLimitMinor: number; approvedDuration: LimitDuration; cardId: string }
);

/**
 * Locks the request until the transaction ends. Throws `request_closed` if it has been decided or withdrawn,
 * or if an approval is waiting for the issuer.
 */
export async function lockOpenRequest(transaction: Database, id: string, now: Date): Promise<void> {
  const { status, leaseExpiresAt } = await transaction
    .selectFrom('cardRequests')
    .select(['status', 'leaseExpiresAt'])
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
  if (status !== 'open') throw new DomainError('request_closed', `Request ${id} is ${status}`);
  if (leaseExpiresAt && leaseExpiresAt > now)
    throw new DomainError('request_closed', `Request ${id} is being approved`);
}

/** Closes the request, audits the decision and notifies the holder. The caller publishes the change. */
export async function writeDecision(
  transaction: Database,
  actor: Actor,
  id: string,
  decision: Decision,
  at: Date,
): Promise<void> {
  const { numUpdatedRows } = await transaction
    .updateTable('cardRequests')
    .set({ ...decision, deciderId: actor.userId, closedAt: at })
    .where((where) => where.and({ id, status: 'open' }))
    .executeTakeFirst();
  if (numUpdatedRows === 0n) throw new DomainError('request_closed', `Request ${id} is closed`);

  await recordAuditEvent(transaction, {
    companyId: actor.companyId,
    actorId: actor.userId,
    action: `request.${decision.status}`,
    oldValues: { requestId: id, status: 'open' },
    newValues: { requestId: id, ...decision },
    at,
  });
  await notifyHolderOfDecision(transaction, await loadRequest(transaction, id));
}

export async function rejectRequest(
  context: ServerContext,
  actor: Actor,
  id: string,
  { note }: RejectCardRequestInput,
): Promise<CardRequest> {
  const { database, clock } = context;
  const { holderId } = await getRequest(database, actor, id);
  await database.transaction().execute(async (transaction) => {
    await lockOpenRequest(transaction, id, clock.now());
    await writeDecision(transaction, actor, id, { status: 'rejected', decisionNote: note }, clock.now());
  });
  publishRequestChange(context, actor.companyId, holderId);
  return loadRequest(database, id);
}

/** The caller publishes the change. */
export async function withdrawOpenRequests(
  transaction: Database,
  filter: { id: string } | { holderId: string } | { cardId: string },
  closedAt: Date,
): Promise<void> {
  await transaction
    .updateTable('cardRequests')
    .set({ status: 'withdrawn', closedAt })
    .where((where) => where.and({ ...filter, status: 'open' }))
    .execute();
}

export async function withdrawRequest(
  context: ServerContext,
  actor: Actor,
  id: string,
): Promise<CardRequest> {
  const { database, clock } = context;
  const { holderId } = await getRequest(database, actor, id);
  if (holderId !== actor.userId)
    throw new DomainError('forbidden', `Only the holder can withdraw request ${id}`);

  await database.transaction().execute(async (transaction) => {
    await lockOpenRequest(transaction, id, clock.now());
    await withdrawOpenRequests(transaction, { id }, clock.now());
  });
  publishRequestChange(context, actor.companyId, holderId);
  return loadRequest(database, id);
}
