import type { Transaction } from '@corporate-card/core/schemas/transactions';
import type { Database } from '../../database/connection.ts';
import { selectTransactions, toTransaction } from '../transactions/transaction-queries.ts';

export async function getTransactionsById(
  database: Database,
  ids: string[],
): Promise<Map<string, Transaction>> {
  if (ids.length === 0) return new Map();
  const rows = await selectTransactions(database).where('transactions.id', 'in', ids).execute();
  return new Map(rows.map((row) => [row.id, toTransaction(row)]));
}
