import { cardAuditEventSchema, type CardAuditEvent } from '@corporate-card/core/schemas/audit-events';
import type { Page, PageQuery } from '@corporate-card/core/schemas/primitives';
import { z } from 'zod';
import type { ServerContext } from '../../context.ts';
import { createPage, decodeCursor } from '../../http/pagination.ts';
import type { Actor } from '../access/actor.ts';
import { getCardRow } from './card-queries.ts';

/** Newest first. */
export async function listCardHistory(
  { database }: ServerContext,
  actor: Actor,
  cardId: string,
  { cursor, pageSize }: PageQuery,
): Promise<Page<CardAuditEvent>> {
  await getCardRow(database, actor, cardId);
  let query = database
    .selectFrom('auditEvents')
    .leftJoin('users', 'users.id', 'auditEvents.actorId')
    .selectAll('auditEvents')
    .select('users.fullName as actorName')
    .where('cardId', '=', cardId);
  if (cursor) query = query.where('sequenceNumber', '<', decodeCursor(cursor, z.int()));

  const rows = await query
    .orderBy('sequenceNumber', 'desc')
    .limit(pageSize + 1)
    .execute();
  const { items, nextCursor } = createPage(rows, pageSize, (row) => row.sequenceNumber);
  return {
    items: items.map((row) => cardAuditEventSchema.parse({ ...row, at: row.at.toISOString() })),
    nextCursor,
  };
}
