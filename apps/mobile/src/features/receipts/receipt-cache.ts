import { countReceipts } from '@corporate-card/core/expense-records';
import type { Receipt } from '@corporate-card/core/schemas/receipts';
import type { TransactionDetail } from '@corporate-card/core/schemas/transactions';
import type { QueryClient } from '@tanstack/react-query';
import { refetchQueries } from '../../cache/query-client';
import { INBOX_KEY } from '../inbox/use-inbox';
import { getTransactionDetailKey, SUMMARY_KEY } from '../transactions/transaction-cache';

/** Shows the change at once, then refetches what the server derives from it. */
function updateCachedReceipts(
  queryClient: QueryClient,
  transactionId: string | null,
  update: (receipts: Receipt[]) => Receipt[],
): void {
  if (transactionId === null) {
    void refetchQueries(queryClient, INBOX_KEY);
    void refetchQueries(queryClient, SUMMARY_KEY);
    return;
  }
  const queryKey = getTransactionDetailKey(transactionId);
  queryClient.setQueryData<TransactionDetail>(queryKey, (detail) => {
    if (!detail) return undefined;
    const receipts = update(detail.receipts);
    return { ...detail, receipts, receiptCount: countReceipts(receipts) };
  });
  void refetchQueries(queryClient, queryKey);
  void refetchQueries(queryClient, SUMMARY_KEY);
}

export function addReceiptToCache(queryClient: QueryClient, receipt: Receipt): void {
  updateCachedReceipts(queryClient, receipt.transactionId, (receipts) =>
    receipts.some(({ id }) => id === receipt.id) ? receipts : [...receipts, receipt],
  );
}

export function removeReceiptFromCache(queryClient: QueryClient, receipt: Receipt): void {
  updateCachedReceipts(queryClient, receipt.transactionId, (receipts) =>
    receipts.filter(({ id }) => id !== receipt.id),
  );
}
