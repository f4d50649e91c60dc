import type { ListTransactionsQuery, Transaction } from '@corporate-card/core/schemas/transactions';
import { normalizeSearchText } from '@corporate-card/core/search-text';

export type FeedFilter = Omit<ListTransactionsQuery, 'cursor' | 'pageSize'>;

/** Applies the filter of GET /transactions to a live event or a cached row. */
export function matchesFilter(transaction: Transaction, filter: FeedFilter, userId: string): boolean {
  const { scope, cardId, holderId, status, missingReceipt, search } = filter;
  if (scope === 'own' && transaction.holderId !== userId) return false;
  if (cardId && transaction.cardId !== cardId) return false;
  if (holderId && transaction.holderId !== holderId) return false;
  if (status && transaction.status !== status) return false;
  if (missingReceipt && !transaction.isReceiptMissing) return false;
  return !search || normalizeSearchText(transaction.merchantName).includes(normalizeSearchText(search));
}
