import { MAX_RECEIPT_COUNT } from '@corporate-card/core/limits';
import type { Database } from '../../database/connection.ts';
import { DomainError } from '../../errors.ts';

function selectAttachedReceipts(database: Database, transactionId: string) {
  return database
    .selectFrom('receipts')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('transactionId', '=', transactionId)
    .where('deletedAt', 'is', null);
}

export async function assertBelowReceiptLimit(database: Database, transactionId: string): Promise<void> {
  const { count } = await selectAttachedReceipts(database, transactionId).executeTakeFirstOrThrow();
  if (count >= MAX_RECEIPT_COUNT) {
    throw new DomainError(
      'receipt_limit_reached',
      `Transaction ${transactionId} already has ${count} receipts`,
    );
  }
}

/** Call it under lockTransaction's lock, after a receipt was attached, detached or deleted. */
export async function recordReceiptChange(
  database: Database,
  transactionId: string,
  now: Date,
): Promise<void> {
  // A business meal record accompanies a receipt and does not replace it.
  const receiptCount = selectAttachedReceipts(database, transactionId).where(
    'kind',
    '!=',
    'business_meal_record',
  );
  await database
    .updateTable('transactions')
    .set({ receiptCount, lastEditedAt: now })
    .where('id', '=', transactionId)
    .execute();
}
