import type { ListTransactionsQuery, Transaction } from '@corporate-card/core/schemas/transactions';
import { normalizeSearchText } from '@corporate-card/core/search-text';

export type FeedFilter = Omit<ListTransactionsQuery, 'cursor' | 'pageSize'>;

function matchesSearch(merchantName: string, search: string): boolean {
  const searchText = normalizeSearchText(search);
  if (searchText === '') return merchantName.includes(search);
  const merchantText = normalizeSearchText(merchantName);
  return searchText.split(' ').every((term) => merchantText.includes(term));
}

/** Applies the filter of GET /transactions to a live event or a cached row. */
export function matchesFilter(transaction: Transaction, filter: FeedFilter, userId: string): boolean {
  const { scope, cardId, holderId, status, missingReceipt, search } = filter;
  if (scope === 'own' && transaction.holderId !== userId) return false;
  if (cardId && transaction.cardId !== cardId) return false;
  if (holderId && transaction.holderId !== holderId) return false;
  if (status && transaction.status !== status) return false;
  if (missingReceipt && !transaction.isReceiptMissing) return false;
  return !search || matchesSearch(transaction.merchantName, search);
}
