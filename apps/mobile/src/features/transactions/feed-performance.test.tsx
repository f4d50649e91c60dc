import { QueryClient } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import { createCompanyWithCard } from '../../../test/card-steps';
import { openTab, renderApp } from '../../../test/render-app';
import { server } from '../../../test/test-server';
import { FEED_PAGE_SIZE, getFeedKey } from './transaction-cache';
import { useRowStatus } from './use-row-status';

// TransactionRow calls this hook once in each render.
jest.mock('./use-row-status', () => ({
  useRowStatus: jest.fn(jest.requireActual('./use-row-status').useRowStatus),
}));

const LOADED_ROW_COUNT = 10_000;
const HOUR_MS = 60 * 60 * 1000;
const FEED_KEY = getFeedKey({ scope: 'own' });

function listRenderedMerchants() {
  return [...new Set(useRowStatus.mock.calls.map(([transaction]) => transaction.merchantName))];
}

function createOlderPages(newestTransaction) {
  const rows = Array.from({ length: LOADED_ROW_COUNT }, (_, index) => ({
    ...newestTransaction,
    id: `older-${index}`,
    merchantName: `Merchant ${index}`,
    occurredAt: new Date(Date.parse(newestTransaction.occurredAt) - (index + 1) * 3 * HOUR_MS).toISOString(),
  }));
  return Array.from({ length: LOADED_ROW_COUNT / FEED_PAGE_SIZE }, (_, pageIndex) => ({
    items: rows.slice(pageIndex * FEED_PAGE_SIZE, (pageIndex + 1) * FEED_PAGE_SIZE),
    nextCursor: `cursor-${pageIndex}`,
  }));
}

/** Opens the Transactions tab with one real hold, and puts 10,000 older rows behind it as if scrolled to. */
async function renderLongFeed() {
  const { company, card } = await createCompanyWithCard();
  const { issuerRef } = await server.authorizePayment(card, {
    amountMinor: 400_00,
    merchantName: 'Hotel Alster',
  });
  const mountSpy = jest.spyOn(QueryClient.prototype, 'mount');
  const app = await renderApp({ user: company.holder });
  await screen.findByText('Hotel Alster');
  await openTab('Transactions');
  const queryClient = mountSpy.mock.contexts.at(-1);
  await waitFor(() =>
    expect([queryClient.getQueryData(FEED_KEY), queryClient.isFetching()]).toEqual([expect.anything(), 0]),
  );

  const { items } = queryClient.getQueryData(FEED_KEY).pages[0];
  const pages = [{ items, nextCursor: 'cursor' }, ...createOlderPages(items[0])];
  await act(() => queryClient.setQueryData(FEED_KEY, { pages, pageParams: pages.map(() => undefined) }));
  await screen.findByText('Merchant 8');
  await app.waitUntilStored('Merchant 0');
  useRowStatus.mockClear();
  return { app, card, issuerRef, queryClient };
}

describe('with 10,000 transactions loaded', () => {
  test('a settlement re-renders only its own row', async () => {
    const { issuerRef } = await renderLongFeed();

    await server.callConsole('POST', `/issuer/authorizations/${issuerRef}/capture`, { amountMinor: 487_30 });
    await screen.findByRole('button', { name: /^Hotel Alster, €487.30/ });

    expect(listRenderedMerchants()).toEqual(['Hotel Alster']);
  });

  test('a new payment renders only its own row', async () => {
    const { card } = await renderLongFeed();

    await server.authorizePayment(card, { merchantName: 'Taxi Hamburg' });
    await screen.findByText('Taxi Hamburg');

    expect(listRenderedMerchants()).toEqual(['Taxi Hamburg']);
  });

  test('a reconnect refetches 5 of the 201 loaded pages', async () => {
    const { app, queryClient } = await renderLongFeed();
    await app.setNetworkMode('offline');
    const pageCounts = [];
    queryClient.getQueryCache().subscribe(({ query, action }) => {
      if (action?.type === 'fetch' && query.queryKey.at(-1) === 'all')
        pageCounts.push(query.state.data.pages.length);
    });

    await app.setNetworkMode('online');

    await waitFor(() => expect(pageCounts.at(-1)).toBe(5));
  });

  test('fewer than 50 rows are mounted', async () => {
    await renderLongFeed();

    expect(screen.getAllByText(/^Merchant \d+$/).length).toBeLessThan(50);
  });

  test('at most two pages are stored', async () => {
    const { app } = await renderLongFeed();

    const storedRows = app.services.storage.readAllValues().match(/"Merchant \d+"/g);

    expect(storedRows.length).toBeLessThanOrEqual(2 * FEED_PAGE_SIZE);
  });
});

describe('Home', () => {
  async function renderCachedHome() {
    const { company, card } = await createCompanyWithCard();
    await server.settlePurchase(company, card, { merchantName: 'Taxi Hamburg' });
    const app = await renderApp({ user: company.holder });
    await app.waitUntilStored('Taxi Hamburg');
    return { app, card };
  }

  test.each(['unreachable', 'stalled'])('renders from the cache while the server is %s', async (mode) => {
    const { app } = await renderCachedHome();

    await app.restart({ whileStopped: () => app.services.network.setMode(mode) });

    expect(await screen.findByText('Taxi Hamburg')).toBeVisible();
    expect(screen.getByText('€12.50 / €1,000 this month')).toBeVisible();
  });

  test('refreshes with at most 4 requests besides the event stream', async () => {
    const { app, card } = await renderCachedHome();
    const { requests } = app.services.network;

    await app.restart({
      async whileStopped() {
        await server.authorizePayment(card, { amountMinor: 7_50, merchantName: 'Deutsche Bahn' });
        requests.length = 0;
      },
    });
    await screen.findByText('€20.00 / €1,000 this month');
    await screen.findByText('Deutsche Bahn');
    await app.waitUntilStored('Deutsche Bahn');

    expect(requests.filter((request) => request !== 'GET /events').length).toBeLessThanOrEqual(4);
  });
});
