import type { ServerContext } from '../../context.ts';
import type { Database } from '../../database/connection.ts';
import { DomainError } from '../../errors.ts';
import { changeTransactionReceipts, publishInboxChange } from './receipt-changes.ts';
import { assertBelowReceiptLimit } from './receipt-count.ts';
import type { ReceiptRow } from './receipt-queries.ts';

interface Attachment {
  receiptId: string;
  transactionId: string;
  /** Runs in the same database transaction, after the change. A thrown error rolls the change back. */
  beforeCommit?: (database: Database) => Promise<void>;
}

async function moveReceipt(
  database: Database,
  receiptId: string,
  sourceTransactionId: string | null,
  targetTransactionId: string | null,
): Promise<ReceiptRow> {
  const source = sourceTransactionId ? `on transaction ${sourceTransactionId}` : 'in the inbox';
  return database
    .updateTable('receipts')
    .set({ transactionId: targetTransactionId })
    .where('id', '=', receiptId)
    .where('transactionId', 'is not distinct from', sourceTransactionId)
    .where('deletedAt', 'is', null)
    .returningAll()
    .executeTakeFirstOrThrow(() => new DomainError('conflict', `Receipt ${receiptId} is not ${source}`));
}

/** Moves a receipt from the inbox to a transaction. The caller checks access to both. */
export async function attachReceipt(
  context: ServerContext,
  { receiptId, transactionId, beforeCommit }: Attachment,
): Promise<ReceiptRow> {
  const receipt = await changeTransactionReceipts(context, transactionId, async (database) => {
    await assertBelowReceiptLimit(database, transactionId);
    const movedReceipt = await moveReceipt(database, receiptId, null, transactionId);
    await beforeCommit?.(database);
    return movedReceipt;
  });
  publishInboxChange(context, receipt);
  return receipt;
}

/** Moves a receipt from a transaction to its owner's inbox. The caller checks access. */
export async function detachReceipt(
  context: ServerContext,
  { receiptId, transactionId, beforeCommit }: Attachment,
): Promise<ReceiptRow> {
  const receipt = await changeTransactionReceipts(context, transactionId, async (database) => {
    const movedReceipt = await moveReceipt(database, receiptId, transactionId, null);
    await beforeCommit?.(database);
    return movedReceipt;
  });
  publishInboxChange(context, receipt);
  return receipt;
}
