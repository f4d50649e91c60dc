import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { DehydratedState, InfiniteData, Query } from '@tanstack/react-query';
import type { PersistedClient, PersistQueryClientOptions } from '@tanstack/react-query-persist-client';
import type { KeyValueStorage } from '../services/storage';
import { truncatePages } from './paging';

const MAX_QUERY_COUNT = 40;
const MAX_PAGE_COUNT = 2;

type DehydratedQuery = DehydratedState['queries'][number];

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pages' in data && 'pageParams' in data;
}

/** A query whose last refetch failed is stored with its data and without the error. */
function createStoredQuery(query: DehydratedQuery): DehydratedQuery {
  const loadedData = query.state.data;
  const data = isInfiniteData(loadedData) ? truncatePages(loadedData, MAX_PAGE_COUNT) : loadedData;
  return {
    ...query,
    state: { ...query.state, data, status: 'success', error: null, fetchFailureReason: null },
  };
}

/** Queries with `meta.isPinned` first, so that browsing never evicts Home's data. Then the newest. */
function compareRetention(first: DehydratedQuery, second: DehydratedQuery): number {
  const pinOrder = Number(second.meta?.isPinned === true) - Number(first.meta?.isPinned === true);
  return pinOrder || second.state.dataUpdatedAt - first.state.dataUpdatedAt;
}

function serializeClient(client: PersistedClient): string {
  const queries = [...client.clientState.queries]
    .sort(compareRetention)
    .slice(0, MAX_QUERY_COUNT)
    .map(createStoredQuery);
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

function shouldPersistQuery(query: Query): boolean {
  return query.state.data !== undefined && query.meta?.persist !== false;
}

/** A new `appVersion` discards the stored queries, because their shape may have changed. */
export function createPersistOptions(
  storage: KeyValueStorage,
  appVersion: string,
): Omit<PersistQueryClientOptions, 'queryClient'> {
  return {
    persister: createAsyncStoragePersister({ storage, key: 'queries', serialize: serializeClient }),
    buster: appVersion,
    maxAge: Infinity,
    dehydrateOptions: { shouldDehydrateQuery: shouldPersistQuery },
  };
}
