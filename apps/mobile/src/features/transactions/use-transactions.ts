import {
  getTransaction,
  getTransactionSummary,
  listTransactions,
} from '@corporate-card/core/client/transactions';
import type { TransactionDetail } from '@corporate-card/core/schemas/transactions';
import { infiniteQueryOptions, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { CURSOR_PAGING } from '../../cache/paging';
import type { Session } from '../../session/session';
import { useApi, useSession } from '../../session/SessionContext';
import { matchesFilter, type FeedFilter } from './feed-filter';
import type { FeedPages } from './feed-pages';
import {
  FEED_PAGE_SIZE,
  findCachedTransaction,
  getFeedKey,
  getTransactionDetailKey,
  LATEST_KEY,
  refetchFeed,
  SUMMARY_KEY,
} from './transaction-cache';

function createFeedOptions({ api }: Session, filter: FeedFilter, queryKey: readonly unknown[]) {
  return infiniteQueryOptions({
    queryKey,
    queryFn: ({ pageParam }) =>
      listTransactions(api, { ...filter, cursor: pageParam, pageSize: FEED_PAGE_SIZE }),
    ...CURSOR_PAGING,
    // Structural sharing compares by index, so an inserted row would give each following row a new identity.
    structuralSharing: false,
    meta: { persist: !filter.search },
  });
}

export function useLatestTransactions() {
  const options = createFeedOptions(useSession(), { scope: 'own' }, LATEST_KEY);
  const query = useInfiniteQuery({ ...options, meta: { isPinned: true } });
  return { transactions: query.data?.pages[0]?.items, query };
}

/**
 * Until the server has responded, and offline, `transactions` holds the cached rows that match `filter`.
 * It is undefined when there are none.
 */
export function useTransactionFeed(filter: FeedFilter) {
  const session = useSession();
  const { queryClient, userId } = session;
  const query = useInfiniteQuery(createFeedOptions(session, filter, getFeedKey(filter)));

  function getCachedMatches() {
    const feed =
      queryClient.getQueryData<FeedPages>(getFeedKey({ scope: filter.scope })) ??
      (filter.scope === 'own' ? queryClient.getQueryData<FeedPages>(LATEST_KEY) : undefined);
    const matches = feed?.pages
      .flatMap((page) => page.items)
      .filter((item) => matchesFilter(item, filter, userId));
    return matches?.length ? matches : undefined;
  }

  return {
    query,
    transactions: query.data ? query.data.pages.flatMap((page) => page.items) : getCachedMatches(),
    isComplete: query.data !== undefined && !query.hasNextPage,
    refreshFeed: () => refetchFeed(queryClient, getFeedKey(filter), 1),
  };
}

/** Starts from the cached row, whose `receipts` is empty until the response arrives: compare `receiptCount`. */
export function useTransactionDetail(transactionId: string) {
  const { api, queryClient } = useSession();
  return useQuery({
    queryKey: getTransactionDetailKey(transactionId),
    queryFn: () => getTransaction(api, transactionId),
    initialData: (): TransactionDetail | undefined => {
      const transaction = findCachedTransaction(queryClient, transactionId);
      return transaction && { ...transaction, receipts: [] };
    },
    initialDataUpdatedAt: 0,
  });
}

export function useTransactionSummary() {
  const api = useApi();
  return useQuery({
    queryKey: SUMMARY_KEY,
    queryFn: () => getTransactionSummary(api),
    meta: { isPinned: true },
  });
}
