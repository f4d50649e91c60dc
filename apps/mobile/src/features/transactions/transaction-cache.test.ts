import { QueryClient } from '@tanstack/react-query';
import { applyTransaction, getFeedKey } from './transaction-cache';

const FEED_KEY = getFeedKey({ scope: 'own' });
const PAYMENT = {
  id: 'payment',
  holderId: 'holder',
  occurredAt: '2027-01-11T12:00:00.000Z',
  settledAt: null,
};

function createEmptyFeed() {
  return { pages: [{ items: [], nextCursor: null }], pageParams: [undefined] };
}

function createSession() {
  return { queryClient: new QueryClient(), userId: 'holder' };
}

test('keeps a live row when an older response arrives after its event', async () => {
  const session = createSession();
  const response = Promise.withResolvers();
  const request = session.queryClient.fetchQuery({ queryKey: FEED_KEY, queryFn: () => response.promise });

  applyTransaction(session, PAYMENT);
  response.resolve(createEmptyFeed());
  await request;

  expect(session.queryClient.getQueryData(FEED_KEY).pages[0].items).toEqual([PAYMENT]);
});

test('leaves an invalidated feed invalidated', async () => {
  const session = createSession();
  session.queryClient.setQueryData(FEED_KEY, createEmptyFeed());
  await session.queryClient.invalidateQueries();

  applyTransaction(session, PAYMENT);

  expect(session.queryClient.getQueryState(FEED_KEY).isInvalidated).toBe(true);
});

test('stops growing a feed that no screen shows at 150 rows', () => {
  const session = createSession();
  session.queryClient.setQueryData(FEED_KEY, createEmptyFeed());

  for (let index = 0; index < 500; index++) applyTransaction(session, { ...PAYMENT, id: `payment-${index}` });

  expect(session.queryClient.getQueryData(FEED_KEY).pages[0].items).toHaveLength(150);
});
