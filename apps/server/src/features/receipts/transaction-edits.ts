import { sql } from 'kysely';
import type { Database } from '../../database/connection.ts';
import { createNotFoundError, DomainError } from '../../errors.ts';
import type { TransactionReference } from '../transactions/publish-transaction-change.ts';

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
