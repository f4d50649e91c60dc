import { QueryClient, type QueryKey } from '@tanstack/react-query';

const STALE_TIME_MS = 60_000;
const GARBAGE_COLLECTION_TIME_MS = 24 * 60 * 60 * 1000;

/**
 * `hasRefetchedAll` tells whether the refetch that follows the first connection attempt has started.
 * Until then, screens show restored data without a request of their own, which would be repeated.
 */
export function createQueryClient(hasRefetchedAll: () => boolean = () => true): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        // The API client has already retried.
        retry: false,
        staleTime: STALE_TIME_MS,
        gcTime: GARBAGE_COLLECTION_TIME_MS,
        refetchOnMount: hasRefetchedAll,
        refetchOnWindowFocus: false,
      },
      // A mutation fails at once without a connection. Its variables can hold a password or a PIN.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/**
 * Refetches the active queries whose key starts with `queryKey`, and marks the inactive ones as stale.
 * `invalidateQueries` joins a query's first request instead of restarting it, and that response can
 * predate this call, so those run once more.
 */
export async function refetchQueries(queryClient: QueryClient, queryKey?: QueryKey): Promise<void> {
  const loadingQueries = queryClient
    .getQueryCache()
    .findAll({ queryKey, fetchStatus: 'fetching', predicate: (query) => query.state.data === undefined });
  await queryClient.invalidateQueries({ queryKey });
  await queryClient.invalidateQueries({ predicate: (query) => loadingQueries.includes(query) });
}
