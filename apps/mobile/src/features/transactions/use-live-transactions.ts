import { useLiveEvent } from '../../live-events/use-live-event';
import { useSession } from '../../session/SessionContext';
import { recordArrival } from './live-arrivals';
import { applyTransaction, findCachedTransaction, refetchLongFeeds } from './transaction-cache';

const MAX_REFETCHED_PAGE_COUNT = 5;

export function useLiveTransactions(): void {
  const session = useSession();
  useLiveEvent('transaction', ({ transaction }) => {
    if (!findCachedTransaction(session.queryClient, transaction.id)) recordArrival(transaction);
    applyTransaction(session, transaction);
  });
  useLiveEvent('ready', () => refetchLongFeeds(session.queryClient, MAX_REFETCHED_PAGE_COUNT));
}
