import { getCardRequest, listCardRequests } from '@corporate-card/core/client/card-requests';
import type { CardRequest } from '@corporate-card/core/schemas/card-requests';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { CURSOR_PAGING, findListedItem } from '../../cache/paging';
import { useApi, useSession } from '../../session/SessionContext';

export const REQUESTS_QUERY_KEY = ['requests'];
const LIST_QUERY_KEY = [...REQUESTS_QUERY_KEY, 'company'];

export function useCompanyRequests(state: 'open' | 'closed') {
  const api = useApi();
  return useInfiniteQuery({
    ...CURSOR_PAGING,
    queryKey: [...LIST_QUERY_KEY, state],
    queryFn: ({ pageParam }) => listCardRequests(api, { scope: 'company', state, cursor: pageParam }),
  });
}

/** Starts from the request's row in a loaded list. */
export function useCardRequest(requestId: string) {
  const { api, queryClient } = useSession();
  return useQuery({
    queryKey: [...REQUESTS_QUERY_KEY, 'detail', requestId],
    queryFn: () => getCardRequest(api, requestId),
    initialData: () => findListedItem<CardRequest>(queryClient, LIST_QUERY_KEY, requestId),
    initialDataUpdatedAt: 0,
    meta: { persist: false },
  });
}
