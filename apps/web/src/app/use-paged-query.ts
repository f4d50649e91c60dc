import type { Page } from '@corporate-card/core/schemas/primitives';
import { useInfiniteQuery, type QueryKey } from '@tanstack/react-query';

function listItems<Item>(data: { pages: Page<Item>[] } | undefined): Item[] {
  return data?.pages.flatMap((page) => page.items) ?? [];
}

/** Loads a list page by page. `data` holds the items of all loaded pages. */
export function usePagedQuery<Item>(
  queryKey: QueryKey,
  getPage: (cursor: string | undefined) => Promise<Page<Item>>,
  { getRefetchInterval }: { getRefetchInterval?: (items: Item[]) => number | false } = {},
) {
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => getPage(pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: (data) => listItems(data),
    refetchInterval: ({ state }) => getRefetchInterval?.(listItems(state.data)) ?? false,
  });
}
