import type { Page } from '@corporate-card/core/schemas/primitives';
import type { Transaction } from '@corporate-card/core/schemas/transactions';
import type { InfiniteData } from '@tanstack/react-query';

export type FeedPages = InfiniteData<Page<Transaction>, string | undefined>;

/** The server's order: `occurredAt` descending, then `id` descending. */
function isListedBefore(first: Transaction, second: Transaction): boolean {
  return first.occurredAt === second.occurredAt ? first.id > second.id : first.occurredAt > second.occurredAt;
}

export function findTransaction(feed: FeedPages, transactionId: string): Transaction | undefined {
  return feed.pages.flatMap((page) => page.items).find(({ id }) => id === transactionId);
}

/** Returns `feed` itself when it does not contain the transaction. */
export function removeTransaction(feed: FeedPages, transactionId: string): FeedPages {
  if (!findTransaction(feed, transactionId)) return feed;
  const pages = feed.pages.map((page) => ({
    ...page,
    items: page.items.filter(({ id }) => id !== transactionId),
  }));
  return { ...feed, pages };
}

/** Inserts or replaces the transaction. One that belongs to a page that is not loaded yet is left out. */
export function upsertTransaction(feed: FeedPages, transaction: Transaction): FeedPages {
  const isAtOrAfter = (item: Transaction) => item.id === transaction.id || isListedBefore(transaction, item);
  const pageIndex = feed.pages.findIndex((page) => page.nextCursor === null || page.items.some(isAtOrAfter));
  if (pageIndex === -1) return feed;

  const pages = removeTransaction(feed, transaction.id).pages.map((page, index) => {
    if (index !== pageIndex) return page;
    const items = [...page.items, transaction].sort((first, second) =>
      isListedBefore(first, second) ? -1 : 1,
    );
    return { ...page, items };
  });
  return { ...feed, pages };
}
