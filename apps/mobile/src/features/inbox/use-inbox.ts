import { getInboxItem, getInboxSummary, listInboxItems } from '@corporate-card/core/client/inbox';
import type { InboxItem } from '@corporate-card/core/schemas/inbox';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { CURSOR_PAGING, findListedItem } from '../../cache/paging';
import { useApi, useSession } from '../../session/SessionContext';

export const INBOX_KEY = ['inbox'] as const;
const ITEMS_KEY = [...INBOX_KEY, 'items'] as const;

type ListedInboxItem = InboxItem & { id: string };

export function useInboxItems() {
  const api = useApi();
  return useInfiniteQuery({
    ...CURSOR_PAGING,
    queryKey: ITEMS_KEY,
    async queryFn({ pageParam }) {
      const page = await listInboxItems(api, { cursor: pageParam });
      return {
        ...page,
        items: page.items.map((item): ListedInboxItem => ({ ...item, id: item.receipt.id })),
      };
    },
    // A new payment changes the suggestions without an inbox event.
    staleTime: 0,
  });
}

export function useInboxItem(receiptId: string) {
  const { api, queryClient } = useSession();
  return useQuery({
    queryKey: [...INBOX_KEY, 'item', receiptId],
    queryFn: () => getInboxItem(api, receiptId),
    initialData: (): InboxItem | undefined =>
      findListedItem<ListedInboxItem>(queryClient, ITEMS_KEY, receiptId),
    staleTime: 0,
    meta: { persist: false },
  });
}

export function useInboxSummary() {
  const api = useApi();
  return useQuery({ queryKey: [...INBOX_KEY, 'summary'], queryFn: () => getInboxSummary(api) });
}
