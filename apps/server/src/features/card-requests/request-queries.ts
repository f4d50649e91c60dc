import type { CardRequest, ListCardRequestsQuery } from '@corporate-card/core/schemas/card-requests';
import type { Page } from '@corporate-card/core/schemas/primitives';
import type { InferResult } from 'kysely';
import type { Database } from '../../database/connection.ts';
import { createNotFoundError } from '../../errors.ts';
import { createPage, decodeTimeCursor } from '../../http/pagination.ts';
import { assertAdmin, canAccess, type Actor } from '../access/actor.ts';

function selectRequests(database: Database) {
  return database
    .selectFrom('cardRequests as requests')
    .innerJoin('companies', 'companies.id', 'requests.companyId')
    .innerJoin('users as holders', 'holders.id', 'requests.holderId')
    .leftJoin('users as deciders', 'deciders.id', 'requests.deciderId')
    .leftJoin('cards', 'cards.id', 'requests.cardId')
    .selectAll('requests')
    .select([
      'companies.currency',
      'holders.fullName as holderName',
      'deciders.fullName as deciderName',
      'cards.last4 as cardLast4',
    ]);
}

type RequestRow = InferResult<ReturnType<typeof selectRequests>>[number];

function toCardRequest({
  companyId,
  deciderId,
  reservedCardId,
  leaseExpiresAt,
  ...row
}: RequestRow): CardRequest {
  return {
    ...row,
    closedAt: row.closedAt?.toISOString() ?? null,
    createdAt: row.createdAt.toISOString(),
  };
}

/** Returns null if the request does not exist or the actor may not see it. */
export async function findRequest(database: Database, actor: Actor, id: string): Promise<CardRequest | null> {
  const row = await selectRequests(database).where('requests.id', '=', id).executeTakeFirst();
  return row && canAccess(actor, row) ? toCardRequest(row) : null;
}

export async function getRequest(database: Database, actor: Actor, id: string): Promise<CardRequest> {
  const request = await findRequest(database, actor, id);
  if (!request) throw createNotFoundError('Request', id);
  return request;
}

/** Checks no access: the caller has already done so. */
export async function loadRequest(database: Database, id: string): Promise<CardRequest> {
  return toCardRequest(
    await selectRequests(database).where('requests.id', '=', id).executeTakeFirstOrThrow(),
  );
}

export async function listRequests(
  database: Database,
  actor: Actor,
  { scope, state, cardId, cursor, pageSize }: ListCardRequestsQuery,
): Promise<Page<CardRequest>> {
  if (scope === 'company') assertAdmin(actor, 'scope=company');

  let query = selectRequests(database)
    .where('requests.companyId', '=', actor.companyId)
    .orderBy('requests.createdAt', 'desc')
    .orderBy('requests.id', 'desc')
    .limit(pageSize + 1);

  if (scope === 'own') query = query.where('requests.holderId', '=', actor.userId);
  if (state) query = query.where('requests.status', state === 'open' ? '=' : '<>', 'open');
  if (cardId) query = query.where('requests.cardId', '=', cardId);
  if (cursor) {
    const [createdAt, id] = decodeTimeCursor(cursor);
    query = query.where((where) =>
      where(where.refTuple('requests.createdAt', 'requests.id'), '<', where.tuple(new Date(createdAt), id)),
    );
  }

  const rows = await query.execute();
  return createPage(rows.map(toCardRequest), pageSize, (request) => [request.createdAt, request.id]);
}

export async function countOpenRequests(database: Database, companyId: string): Promise<number> {
  const { openCount } = await database
    .selectFrom('cardRequests')
    .select((select) => select.fn.countAll<number>().as('openCount'))
    .where('companyId', '=', companyId)
    .where('status', '=', 'open')
    .executeTakeFirstOrThrow();
  return openCount;
}
