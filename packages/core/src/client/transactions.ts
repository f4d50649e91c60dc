import type { Page } from '../schemas/primitives.ts';
import type {
  ListTransactionsQuery,
  Transaction,
  TransactionDetail,
  TransactionSummary,
} from '../schemas/transactions.ts';
import type { ApiClient } from './api-client.ts';

export async function listTransactions(
  api: ApiClient,
  query: Partial<ListTransactionsQuery>,
): Promise<Page<Transaction>> {
  const response = await api.get<Page<Transaction>>('/transactions', { params: query });
  return response.data;
}

export async function getTransaction(api: ApiClient, transactionId: string): Promise<TransactionDetail> {
  const response = await api.get<TransactionDetail>(`/transactions/${transactionId}`);
  return response.data;
}

export async function getTransactionSummary(api: ApiClient): Promise<TransactionSummary> {
  const response = await api.get<TransactionSummary>('/transactions/summary');
  return response.data;
}
