import type { Page } from '@corporate-card/core/schemas/primitives';
import type {
  ListTransactionsQuery,
  Transaction,
  TransactionSummary,
} from '@corporate-card/core/schemas/transactions';
import { sql } from 'kysely';
import type { ServerContext } from '../../context.ts';
import { createPage, decodeTimeCursor } from '../../http/pagination.ts';
import type { Actor } from '../access/actor.ts';
import { resolveHolderFilter } from '../access/holder-filter.ts';
import { getCardRow } from '../cards/card-queries.ts';
import { countInboxReceipts } from '../inbox/extraction-queries.ts';
import { createSearchCondition } from './merchant-search.ts';
import { selectTransactions, toTransaction } from './transaction-queries.ts';

export async function listTransactions(
  context: ServerContext,
  actor: Actor,
  filter: ListTransactionsQuery,
): Promise<Page<Transaction>> {
  const { cardId, status, missingReceipt, search = '', cursor, pageSize } = filter;
  const holderId = await resolveHolderFilter(context, actor, filter);
  let query = selectTransactions(context.database).where('transactions.companyId', '=', actor.companyId);

  if (holderId) query = query.where('transactions.holderId', '=', holderId);
  if (cardId) {
    // The holder's index serves a card's feed.
    const card = await getCardRow(context.database, actor, cardId);
    query = query
      .where('transactions.holderId', '=', card.holderId)
      .where('transactions.cardId', '=', cardId);
  }
  if (status) query = query.where('transactions.status', '=', status);
  if (missingReceipt) query = query.where('transactions.isReceiptMissing', '=', true);
  if (search.trim())
    query = query.where(await createSearchCondition(context.database, actor.companyId, search));

  if (cursor) {
    const [occurredAt, id] = decodeTimeCursor(cursor);
    query = query.where(sql`(transactions.occurred_at, transactions.id)`, '<', sql`(${occurredAt}, ${id})`);
  }

  const rows = await query
    .orderBy('transactions.occurredAt', 'desc')
    .orderBy('transactions.id', 'desc')
    .limit(pageSize + 1)
    .execute();
  return createPage(rows.map(toTransaction), pageSize, ({ occurredAt, id }) => [occurredAt, id]);
}

export async function getTransactionSummary(
  { database }: ServerContext,
  actor: Actor,
): Promise<TransactionSummary> {
  const row = await database
    .selectFrom('missingReceiptCounts')
    .select('missingCount')
    .where('holderId', '=', actor.userId)
    .executeTakeFirst();
  return {
    missingReceiptCount: row?.missingCount ?? 0,
    inboxItemCount: await countInboxReceipts(database, actor.userId),
  };
}
