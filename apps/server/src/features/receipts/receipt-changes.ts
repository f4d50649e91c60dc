import type { ServerContext } from '../../context.ts';
import type { Database } from '../../database/connection.ts';
import { publishTransactionChange } from '../transactions/publish-transaction-change.ts';
import { recordReceiptChange } from './receipt-count.ts';
import type { ReceiptRow } from './receipt-queries.ts';
import { assertNotExported, lockTransaction } from './transaction-edits.ts';

export function publishInboxChange(
  { liveEvents }: ServerContext,
  { companyId, ownerId }: Pick<ReceiptRow, 'companyId' | 'ownerId'>,
): void {
  liveEvents.publishChange({
    type: 'invalidation',
    topic: 'inbox',
    companyId,
    userId: ownerId,
    audience: 'user',
  });
}

/** Runs applyChange under the transaction's row lock, then updates its receipt count and publishes it. */
export async function changeTransactionReceipts<Result>(
  context: ServerContext,
  transactionId: string,
  applyChange: (database: Database) => Promise<Result>,
): Promise<Result> {
  const { transaction, result } = await context.database.transaction().execute(async (database) => {
    const transaction = await lockTransaction(database, transactionId);
    assertNotExported(transaction);
    const result = await applyChange(database);
    await recordReceiptChange(database, transactionId, context.clock.now());
    return { transaction, result };
  });
  publishTransactionChange(context, transaction);
  return result;
}
