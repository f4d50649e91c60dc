import { MAX_RECEIPT_COUNT } from '@corporate-card/core/limits';
import { sql } from 'kysely';
import type { ServerContext } from '../../context.ts';
import type { Database } from '../../database/connection.ts';
import { createNotFoundError, DomainError } from '../../errors.ts';

// Above this count, refetching the visible lists costs less than one event for each transaction.
const MAX_PUBLISHED_TRANSACTION_COUNT = 50;

export interface TransactionReference {
  id: string;
  companyId: string;
  holderId: string;
}

type EditableTransaction = TransactionReference & { comment: string | null; exportedAt: Date | null };

/** Every edit and the export take this row lock, so an edit is either in the export or rejected. */
export async function lockTransaction(database: Database, id: string): Promise<EditableTransaction> {
  return database
    .selectFrom('transactions')
    .select(['id', 'companyId', 'holderId', 'comment', 'exportedAt'])
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => createNotFoundError('Transaction', id));
}

export function assertNotExported({
  id,
  exportedAt,
}: {
  id: string;
  exportedAt: Date | string | null;
}): void {
  if (exportedAt)
    throw new DomainError('transaction_exported', `Transaction ${id} is exported to accounting`);
}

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

/**
 * Locks the comments and the receipts. Read them for the export only after this call.
 * Omits a transaction that was exported before. Call publishTransactionChanges after the commit.
 */
export async function markTransactionsExported(
  database: Database,
  transactionIds: string[],
  exportedAt: Date,
): Promise<TransactionReference[]> {
  return database
    .updateTable('transactions')
    .set({ exportedAt })
    .where('id', '=', sql<string>`any(${transactionIds})`)
    .where('exportedAt', 'is', null)
    .returning(['id', 'companyId', 'holderId'])
    .execute();
}

/** Allows edits again after the export target rejected the transactions. */
export async function unmarkTransactionsExported(
  database: Database,
  transactionIds: string[],
): Promise<TransactionReference[]> {
  return database
    .updateTable('transactions')
    .set({ exportedAt: null })
    .where('id', '=', sql<string>`any(${transactionIds})`)
    .returning(['id', 'companyId', 'holderId'])
    .execute();
}

export function publishTransactionChange(
  { liveEvents }: ServerContext,
  { id, companyId, holderId }: TransactionReference,
): void {
  liveEvents.publishChange({ type: 'transaction', id, companyId, holderId });
}

/** The transactions belong to one company. */
export function publishTransactionChanges(
  context: ServerContext,
  transactions: TransactionReference[],
): void {
  const [first] = transactions;
  if (first && transactions.length > MAX_PUBLISHED_TRANSACTION_COUNT) {
    const { companyId } = first;
    context.liveEvents.publishChange({
      type: 'invalidation',
      topic: 'transactions',
      companyId,
      audience: 'company',
    });
    return;
  }
  for (const transaction of transactions) publishTransactionChange(context, transaction);
}
