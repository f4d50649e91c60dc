import { countReceipts } from '@corporate-card/core/expense-records';
import type { Transaction, TransactionDetail } from '@corporate-card/core/schemas/transactions';
import type { Query, QueryClient } from '@tanstack/react-query';
import { truncatePages } from '../../cache/paging';
import { refetchQueries } from '../../cache/query-client';
import type { Session } from '../../session/session';
import { matchesFilter, type FeedFilter } from './feed-filter';
import { findTransaction, removeTransaction, upsertTransaction, type FeedPages } from './feed-pages';

export const FEED_PAGE_SIZE = 50;
// Live events grow a page. A refetch restores its size.
const MAX_GROWN_PAGE_SIZE = 3 * FEED_PAGE_SIZE;

const FEEDS_KEY = ['transactions', 'feed'] as const;
export const SUMMARY_KEY = ['transactions', 'summary'] as const;
/** The first page of the user's own feed, kept apart so that refreshing Home takes one request for it. */
export const LATEST_KEY = [...FEEDS_KEY, { scope: 'own' }, 'latest'] as const;

export function getFeedKey(filter: FeedFilter) {
  return [...FEEDS_KEY, filter, 'all'] as const;
}

export function getTransactionDetailKey(transactionId: string) {
  return ['transactions', 'detail', transactionId] as const;
}

function findFeedQueries(queryClient: QueryClient): Query[] {
  return queryClient.getQueryCache().findAll({ queryKey: FEEDS_KEY });
}

export function findCachedTransaction(
  queryClient: QueryClient,
  transactionId: string,
): Transaction | undefined {
  const feeds = findFeedQueries(queryClient)
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .map((query) => query.state.data as FeedPages | undefined);
  return feeds.map((feed) => feed && findTransaction(feed, transactionId)).find(Boolean);
}

/** Changes a query's data without marking it fresh, and again after a fetch in flight has overwritten it. */
function patchQuery<Data>(queryClient: QueryClient, query: Query, update: (data: Data) => Data): void {
  function applyUpdate() {
    const { data, dataUpdatedAt, isInvalidated } = query.state;
    const updatedData = data === undefined ? undefined : update(data as Data);
    if (updatedData === data) return;
    queryClient.setQueryData(query.queryKey, updatedData, { updatedAt: dataUpdatedAt });
    if (isInvalidated) query.invalidate();
  }
  applyUpdate();
  if (query.state.fetchStatus === 'fetching') query.promise?.then(applyUpdate, () => undefined);
}

function applyToFeed({ queryClient, userId }: Session, query: Query, transaction: Transaction): void {
  const feed = query.state.data as FeedPages | undefined;
  if (feed?.pages.some((page) => page.items.length >= MAX_GROWN_PAGE_SIZE)) {
    void queryClient.invalidateQueries({ queryKey: query.queryKey, exact: true }, { cancelRefetch: false });
    if (!query.isActive()) return;
  }
  const isMatch = matchesFilter(transaction, query.queryKey[FEEDS_KEY.length] as FeedFilter, userId);
  patchQuery<FeedPages>(queryClient, query, (data) =>
    isMatch ? upsertTransaction(data, transaction) : removeTransaction(data, transaction.id),
  );
}

function applyToDetail(queryClient: QueryClient, transaction: Transaction): void {
  const queryKey = getTransactionDetailKey(transaction.id);
  const query = queryClient.getQueryCache().find({ queryKey: [...queryKey] as readonly unknown[] });
  if (!query) return;
  patchQuery<TransactionDetail>(queryClient, query, (detail) => ({ ...detail, ...transaction }));
  const receipts = queryClient.getQueryData<TransactionDetail>(queryKey)?.receipts;
  if (!receipts || countReceipts(receipts) !== transaction.receiptCount)
    void refetchQueries(queryClient, queryKey);
}

/** Writes a changed transaction into each cached feed and its detail. Other rows keep their identity. */
export function applyTransaction(session: Session, transaction: Transaction): void {
  const { queryClient, userId } = session;
  for (const query of findFeedQueries(queryClient)) applyToFeed(session, query, transaction);
  applyToDetail(queryClient, transaction);

  const affectsMissingCount = transaction.holderId === userId && transaction.settledAt !== null;
  if (affectsMissingCount) void refetchQueries(queryClient, SUMMARY_KEY);
}

/** A refetch requests each loaded page in turn, so a long feed is cut to `pageCount` pages first. */
export async function refetchFeed(
  queryClient: QueryClient,
  queryKey: readonly unknown[],
  pageCount: number,
): Promise<void> {
  await queryClient.cancelQueries({ queryKey, exact: true });
  queryClient.setQueryData<FeedPages>(queryKey, (feed) => feed && truncatePages(feed, pageCount));
  await queryClient.invalidateQueries({ queryKey, exact: true });
}

export function refetchLongFeeds(queryClient: QueryClient, maxPageCount: number): void {
  for (const { queryKey, state } of findFeedQueries(queryClient)) {
    const pageCount = (state.data as FeedPages | undefined)?.pages.length ?? 0;
    if (pageCount > maxPageCount) void refetchFeed(queryClient, queryKey, maxPageCount);
  }
}
