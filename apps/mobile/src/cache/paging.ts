import type { Page } from '@corporate-card/core/schemas/primitives';
import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query';

/** The options of an infinite query over an API list. `pageParam` is the cursor. */
export const CURSOR_PAGING = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (page: Pick<Page<unknown>, 'nextCursor'>) => page.nextCursor,
};

/** Searches the loaded pages of all infinite queries whose key starts with `queryKey`. */
export function findListedItem<Item extends { id: string }>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  id: Item['id'],
): Item | undefined {
  return queryClient
    .getQueriesData<InfiniteData<Page<Item>>>({ queryKey })
    .flatMap(([, data]) => data?.pages.flatMap((page) => page.items) ?? [])
    .find((item) => item.id === id);
}

export function truncatePages<Data, Cursor>(
  { pages, pageParams }: InfiniteData<Data, Cursor>,
  pageCount: number,
): InfiniteData<Data, Cursor> {
  return { pages: pages.slice(0, pageCount), pageParams: pageParams.slice(0, pageCount) };
}
