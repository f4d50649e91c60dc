import type { ServerContext } from '../../context.ts';
import type { Database } from '../../database/connection.ts';
import { DomainError } from '../../errors.ts';
import type { TransactionChange } from '../ledger/topics.ts';
import { detachReceipt } from '../receipts/attach-receipt.ts';
import { attachIfCertain } from './attach-automatically.ts';
import { findReceiptWithExtraction } from './extraction-queries.ts';

/** Without its row, the match is made again if a late capture settles the hold. */
async function deleteMatch(database: Database, receiptId: string, transactionId: string): Promise<void> {
  await database
    .deleteFrom('automaticMatches')
    .where('receiptId', '=', receiptId)
    .where('transactionId', '=', transactionId)
    .execute();
}

/** A released hold is never exported, and merchants often charge the same purchase again as a new payment. */
export async function returnReceiptToInbox(
  context: ServerContext,
  { transactionId }: TransactionChange,
): Promise<void> {
  const matches = await context.database
    .selectFrom('automaticMatches')
    .innerJoin('transactions', 'transactions.id', 'automaticMatches.transactionId')
    .select('receiptId')
    .whereRef('ownerId', '=', 'transactions.holderId')
    .where('transactionId', '=', transactionId)
    .where('undoneAt', 'is', null)
    .where('settledAt', 'is', null)
    .execute();

  for (const { receiptId } of matches) {
    try {
      await detachReceipt(context, {
        receiptId,
        transactionId,
        beforeCommit: (database) => deleteMatch(database, receiptId, transactionId),
      });
    } catch (error) {
      // The user has moved or deleted the receipt.
      if (error instanceof DomainError) continue;
      throw error;
    }
    const receipt = await findReceiptWithExtraction(context.database, receiptId);
    if (receipt) await attachIfCertain(context, receipt);
  }
}
