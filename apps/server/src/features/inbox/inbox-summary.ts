import type { AutomaticMatch, InboxSummary } from '@corporate-card/core/schemas/inbox';
import type { ServerContext } from '../../context.ts';
import { DAY_MS } from '../../durations.ts';
import type { Actor } from '../access/actor.ts';
import { selectReceipts, toReceipt } from '../receipts/receipt-queries.ts';
import { countInboxReceipts } from './extraction-queries.ts';
import { getTransactionsById } from './transactions-by-id.ts';

const RECENT_MATCH_AGE_MS = 7 * DAY_MS;
const MAX_RECENT_MATCH_COUNT = 20;

async function listRecentMatches(
  { database, clock }: ServerContext,
  actor: Actor,
): Promise<AutomaticMatch[]> {
  const rows = await selectReceipts(database)
    .innerJoin('automaticMatches as matches', (join) =>
      join
        .onRef('matches.receiptId', '=', 'receipts.id')
        .onRef('matches.transactionId', '=', 'receipts.transactionId'),
    )
    .select(['matches.matchedAt', 'matches.transactionId as matchedTransactionId'])
    .where('matches.ownerId', '=', actor.userId)
    .where('matches.matchedAt', '>', new Date(clock.now().getTime() - RECENT_MATCH_AGE_MS))
    .where('matches.undoneAt', 'is', null)
    .orderBy('matches.matchedAt', 'desc')
    .limit(MAX_RECENT_MATCH_COUNT)
    .execute();
  const transactions = await getTransactionsById(
    database,
    rows.map((row) => row.matchedTransactionId),
  );
  return rows.flatMap((row) => {
    const transaction = transactions.get(row.matchedTransactionId);
    if (!transaction || transaction.exportedAt) return [];
    return { receipt: toReceipt(row), transaction, matchedAt: row.matchedAt.toISOString() };
  });
}

export async function getInboxSummary(context: ServerContext, actor: Actor): Promise<InboxSummary> {
  const [itemCount, recentMatches] = await Promise.all([
    countInboxReceipts(context.database, actor.userId),
    listRecentMatches(context, actor),
  ]);
  return { itemCount, recentMatches };
}
