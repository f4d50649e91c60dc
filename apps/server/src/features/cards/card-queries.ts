import { addMonths, getFirstDateOfMonth } from '@corporate-card/core/periods';
import type { Card, ListCardsQuery } from '@corporate-card/core/schemas/cards';
import type { Page } from '@corporate-card/core/schemas/primitives';
import { sql, type InferResult } from 'kysely';
import type { ServerContext } from '../../context.ts';
import type { Database } from '../../database/connection.ts';
import { createNotFoundError } from '../../errors.ts';
import { createPage, decodeTimeCursor } from '../../http/pagination.ts';
import { canAccess, type Actor } from '../access/actor.ts';
import { resolveHolderFilter } from '../access/holder-filter.ts';
import { getEffectiveLimit, getTemporaryLimit } from './card-limit.ts';

/** Selects the stored card and the issuer account, which is all that a card action needs. */
export function selectCardRows(database: Database) {
  return database
    .selectFrom('cards')
    .innerJoin('companies', 'companies.id', 'cards.companyId')
    .selectAll('cards')
    .select('companies.issuerAccountId');
}

export type CardRow = InferResult<ReturnType<typeof selectCardRows>>[number];

export async function getCardRow(database: Database, actor: Actor, id: string): Promise<CardRow> {
  const row = await selectCardRows(database).where('cards.id', '=', id).executeTakeFirst();
  if (!row || !canAccess(actor, row)) throw createNotFoundError('Card', id);
  return row;
}

/** Selects the columns that toCard needs. */
export function selectCards({ database, clock }: ServerContext) {
  const month = sql<string>`to_char(${clock.now()}::timestamptz at time zone companies.time_zone, 'YYYY-MM')`;
  return selectCardRows(database)
    .innerJoin('users', 'users.id', 'cards.holderId')
    .leftJoin('cards as replacements', 'replacements.replacesCardId', 'cards.id')
    .leftJoin('cardSpend', (join) =>
      join.onRef('cardSpend.rootCardId', '=', 'cards.rootCardId').on('cardSpend.month', '=', month),
    )
    .select([
      'users.fullName as holderName',
      'companies.currency',
      'replacements.id as replacementCardId',
      'cardSpend.spentMinor',
      'cardSpend.heldMinor',
      month.as('month'),
    ]);
}

export function toCard(row: InferResult<ReturnType<typeof selectCards>>[number]): Card {
  const {
    month,
    spentMinor,
    heldMinor,
    rootCardId,
    statusVersion,
    issuerAccountId,
    temporaryLimitMonth,
    ...fields
  } = row;
  return {
    ...fields,
    temporaryLimitMinor: getTemporaryLimit(row, month),
    effectiveLimitMinor: getEffectiveLimit(row, month),
    spentThisPeriodMinor: spentMinor ?? 0,
    heldThisPeriodMinor: heldMinor ?? 0,
    periodStart: getFirstDateOfMonth(month),
    renewsOn: getFirstDateOfMonth(addMonths(month, 1)),
    createdAt: row.createdAt.toISOString(),
  };
}

export async function getCard(context: ServerContext, actor: Actor, id: string): Promise<Card> {
  const row = await selectCards(context).where('cards.id', '=', id).executeTakeFirst();
  if (!row || !canAccess(actor, row)) throw createNotFoundError('Card', id);
  return toCard(row);
}

/** Oldest first. */
export async function listCards(
  context: ServerContext,
  actor: Actor,
  filter: ListCardsQuery,
): Promise<Page<Card>> {
  const holderId = await resolveHolderFilter(context, actor, filter);
  let query = selectCards(context).where('cards.companyId', '=', actor.companyId);
  if (holderId) query = query.where('cards.holderId', '=', holderId);
  if (filter.cursor) {
    const [createdAt, id] = decodeTimeCursor(filter.cursor);
    query = query.where(sql`(cards.created_at, cards.id)`, '>', sql`(${createdAt}, ${id})`);
  }
  const rows = await query
    .orderBy('cards.createdAt')
    .orderBy('cards.id')
    .limit(filter.pageSize + 1)
    .execute();
  return createPage(rows.map(toCard), filter.pageSize, ({ createdAt, id }) => [createdAt, id]);
}
