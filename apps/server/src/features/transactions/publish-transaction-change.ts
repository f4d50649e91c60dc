import type { ServerContext } from '../../context.ts';

// Above this count, refetching the visible lists costs less than one event for each transaction.
const MAX_PUBLISHED_TRANSACTION_COUNT = 50;

export interface TransactionReference {
  id: string;
  companyId: string;
  holderId: string;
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
