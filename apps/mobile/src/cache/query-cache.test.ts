import { QueryObserver } from '@tanstack/react-query';
import { persistQueryClientRestore, persistQueryClientSave } from '@tanstack/react-query-persist-client';
import { createMemoryStore } from '../../test/fake-storage';
import { createQueryClient, refetchQueries } from './query-client';
import { createPersistOptions } from './query-persistence';

async function saveAndRestore(queryClient, { restoringVersion = '1.0.0' } = {}) {
  const storage = createMemoryStore();
  await persistQueryClientSave({ queryClient, ...createPersistOptions(storage, '1.0.0') });
  const restoredClient = createQueryClient();
  await persistQueryClientRestore({
    queryClient: restoredClient,
    ...createPersistOptions(storage, restoringVersion),
  });
  return restoredClient;
}

function createRange(length) {
  return Array.from({ length }, (_, index) => index);
}

test('stores only the first two pages of a list', async () => {
  const queryClient = createQueryClient();
  queryClient.setQueryData(['feed'], { pages: createRange(300), pageParams: createRange(300) });

  const restoredClient = await saveAndRestore(queryClient);

  expect(restoredClient.getQueryData(['feed'])).toEqual({ pages: [0, 1], pageParams: [0, 1] });
});

test('stores only the 40 newest queries', async () => {
  const queryClient = createQueryClient();
  for (const index of createRange(100)) queryClient.setQueryData([index], index, { updatedAt: index + 1 });

  const restoredClient = await saveAndRestore(queryClient);

  const restoredValues = restoredClient.getQueriesData({}).map(([, value]) => value);
  expect(restoredValues).toHaveLength(40);
  expect(Math.min(...restoredValues)).toBe(60);
});

test('keeps the data of a query whose refetch failed', async () => {
  const queryClient = createQueryClient();
  queryClient.setQueryData(['cards'], ['card']);
  await queryClient.prefetchQuery({
    queryKey: ['cards'],
    queryFn: () => Promise.reject(new Error('offline')),
    staleTime: 0,
  });

  const restoredClient = await saveAndRestore(queryClient);

  expect(restoredClient.getQueryState(['cards'])).toMatchObject({ status: 'success', data: ['card'] });
});

test('discards the queries of another app version', async () => {
  const queryClient = createQueryClient();
  queryClient.setQueryData(['cards'], ['card']);

  const restoredClient = await saveAndRestore(queryClient, { restoringVersion: '1.1.0' });

  expect(restoredClient.getQueryData(['cards'])).toBeUndefined();
});

test('a refetch repeats a first request that was already under way', async () => {
  const queryClient = createQueryClient();
  const queryFn = jest.fn().mockResolvedValueOnce('outdated').mockResolvedValueOnce('current');
  const unsubscribe = new QueryObserver(queryClient, { queryKey: ['cards'], queryFn }).subscribe(
    () => undefined,
  );

  await refetchQueries(queryClient);
  unsubscribe();

  expect(queryClient.getQueryData(['cards'])).toBe('current');
});
