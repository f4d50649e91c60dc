import { hasErrorCode } from '@corporate-card/core/client/api-error';
import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

export const PROFILE_QUERY_KEY = ['profile'];

/** Another admin can change the user's role at any time. The new profile decides which page is shown. */
function refetchProfileIfForbidden(error: Error): void {
  if (hasErrorCode(error, 'forbidden')) void queryClient.invalidateQueries({ queryKey: PROFILE_QUERY_KEY });
}

export const queryClient = new QueryClient({
  queryCache: new QueryCache({ onError: refetchProfileIfForbidden }),
  mutationCache: new MutationCache({ onError: refetchProfileIfForbidden }),
  defaultOptions: {
    // The API client retries. Offline, a request must fail with a message instead of pausing.
    queries: { retry: false, networkMode: 'always', refetchOnReconnect: true },
    mutations: { networkMode: 'always' },
  },
});

/** One outage fails all queries of a page, so a retry repeats all of them. */
export function retryFailedQueries(): Promise<void> {
  return queryClient.refetchQueries({ type: 'active', predicate: ({ state }) => state.status === 'error' });
}
