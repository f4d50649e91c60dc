import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { waitUntilAnnounced } from '../../../test/announcements';
import { createCompanyWithCard, renderConnectedHome } from '../../../test/card-steps';
import { createFakeServices } from '../../../test/fake-services';
import {
  chooseOption,
  enterText,
  findButton,
  openTab,
  pressButton,
  renderApp,
} from '../../../test/render-app';
import { server } from '../../../test/test-server';
import { FEED_PAGE_SIZE } from './transaction-cache';

function findRow(label: string) {
  return findButton(new RegExp(`^${label}`));
}

function listMerchants() {
  const rows = screen.queryAllByRole('button', { name: /, €[\d,.]+, / });
  return rows.map((row) => row.props.accessibilityLabel.split(',')[0]);
}

async function renderTransactionsTab(company, services = createFakeServices()) {
  const app = await renderApp({ user: company.holder, services });
  await openTab('Transactions');
  await screen.findByRole('searchbox');
  return app;
}

/** The event stream never connects, as behind a proxy that buffers it. */
function blockEventStream({ network }) {
  const { streamingFetch } = network;
  network.streamingFetch = (input, init) =>
    String(input.url ?? input).endsWith('/events')
      ? new Promise(() => undefined)
      : streamingFetch(input, init);
}

async function pullToRefresh() {
  const topList = screen.container.queryAll((element) => element.props.refreshControl).at(-1);
  await userEvent.pullToRefresh(topList);
}

async function chooseFilter(chipName: string, optionName: string | RegExp) {
  await pressButton(chipName);
  await chooseOption(optionName);
}

describe('live rows', () => {
  test('acceptance check 2: a payment over the limit shows as declined, and the spend stays', async () => {
    const { company, card } = await createCompanyWithCard({ monthlyLimitMinor: 100_00 });
    await server.settlePurchase(company, card, { amountMinor: 90_00 });
    await renderApp({ user: company.holder });
    await screen.findByText('€90.00 / €100 this month');

    await server.authorizePayment(card, { amountMinor: 20_00, merchantName: 'Render Cloud' });

    expect(await findRow('Render Cloud, €20.00, Declined · limit')).toBeVisible();
    expect(screen.getByText('€90.00 / €100 this month')).toBeVisible();
  });

  test('lists an incremented and captured hold as one row', async () => {
    const { company, card } = await createCompanyWithCard();
    await renderApp({ user: company.holder });
    const { issuerRef } = await server.authorizePayment(card, {
      amountMinor: 400_00,
      merchantName: 'Hotel Alster',
    });
    await findRow('Hotel Alster, €400.00, Pending');

    await server.callConsole('POST', `/issuer/authorizations/${issuerRef}/increment`, {
      amountMinor: 200_00,
    });
    await server.callConsole('POST', `/issuer/authorizations/${issuerRef}/capture`, { amountMinor: 487_30 });

    await findRow('Hotel Alster, €487.30');
    expect(listMerchants()).toEqual(['Hotel Alster']);
    expect(await screen.findByText('€487.30 / €1,000 this month')).toBeVisible();
  });

  test("keeps an employee's payment out of an admin's own list", async () => {
    const { company, card } = await createCompanyWithCard();
    const adminCard = await server.issueCard(company, { holderId: company.admin.id });
    await renderApp({ user: company.admin });
    await screen.findByText('No transactions yet');

    await server.authorizePayment(card, { merchantName: 'Taxi Hamburg' });
    await server.authorizePayment(adminCard, { merchantName: 'Deutsche Bahn' });

    await findRow('Deutsche Bahn');
    expect(listMerchants()).toEqual(['Deutsche Bahn']);
  });

  test('announces a new payment to a screen reader', async () => {
    const { company, card } = await createCompanyWithCard();
    await renderConnectedHome(company, card);

    await server.authorizePayment(card, { amountMinor: 24_00, merchantName: 'Taxi Hamburg' });

    await waitUntilAnnounced(expect.stringMatching(/^Taxi Hamburg, €24.00, Pending/));
  });

  test('shows a payment that was made while the device was offline', async () => {
    const { company, card } = await createCompanyWithCard();
    const app = await renderTransactionsTab(company);
    await screen.findByText('No transactions yet');
    await app.setNetworkMode('offline');
    await server.authorizePayment(card, { merchantName: 'Lufthansa' });

    await app.setNetworkMode('online');

    expect(await findRow('Lufthansa')).toBeVisible();
  });
});

describe('days', () => {
  test('totals a day only when all of its pages are loaded', async () => {
    await server.setClock('2026-03-10T12:00:00Z');
    const { company, card } = await createCompanyWithCard();
    for (let index = 0; index <= FEED_PAGE_SIZE; index++)
      await server.authorizePayment(card, { amountMinor: 1_00 });
    await renderTransactionsTab(company);
    await screen.findByText('Show more');
    expect(screen.getByRole('heading', { name: /10 March/ })).not.toHaveTextContent(/€/);

    await pressButton('Show more');

    expect(await screen.findByRole('heading', { name: /10 March.*€51.00$/ })).toBeVisible();
  });

  test("lists a payment under its day in the device's time zone", async () => {
    await server.setClock('2027-01-14T23:30:00Z');
    const { company, card } = await createCompanyWithCard();
    await server.authorizePayment(card, { merchantName: 'Sushi Dai' });
    await renderTransactionsTab(company, createFakeServices({ timeZone: 'Asia/Tokyo' }));

    await pressButton(/^Sushi Dai/);

    expect(await screen.findByText(/15 Jan 2027, 08:30/)).toBeVisible();
  });

  test('lists a payment under the day of the purchase, not of the settlement', async () => {
    await server.setClock('2026-01-29T12:00:00Z');
    const { company, card } = await createCompanyWithCard();
    const { issuerRef } = await server.authorizePayment(card);
    await server.setClock('2026-02-03T12:00:00Z');
    await server.callConsole('POST', `/issuer/authorizations/${issuerRef}/capture`, {});

    await renderTransactionsTab(company);

    expect(await screen.findByRole('heading', { name: /29 January/ })).toBeVisible();
  });
});

describe('search and filters', () => {
  async function createCompanyWithPayments() {
    const { company, card } = await createCompanyWithCard();
    const travelCard = await server.issueCard(company, { label: 'Travel' });
    await server.settlePurchase(company, card, { merchantName: 'BÜRO MEISTER' });
    await server.authorizePayment(travelCard, { merchantName: 'Deutsche Bahn' });
    return { company, card };
  }

  test('finds BÜRO MEISTER with "buro"', async () => {
    const { company } = await createCompanyWithPayments();
    await renderTransactionsTab(company);
    await findRow('Deutsche Bahn');

    await enterText('Search merchants', 'buro');

    await waitFor(() => expect(listMerchants()).toEqual(['BÜRO MEISTER']));
  });

  test('filters by card', async () => {
    const { company } = await createCompanyWithPayments();
    await renderTransactionsTab(company);

    await chooseFilter('All cards', /^Travel/);

    await waitFor(() => expect(listMerchants()).toEqual(['Deutsche Bahn']));
  });

  test('offers no card filter without a card', async () => {
    await renderTransactionsTab(await server.createCompany());

    await findButton('Missing receipt');

    expect(screen.queryByRole('button', { name: 'All cards' })).toBeNull();
  });

  test('filters by missing receipt', async () => {
    const { company } = await createCompanyWithPayments();
    await renderTransactionsTab(company);

    await pressButton('Missing receipt');

    await waitFor(() => expect(listMerchants()).toEqual(['BÜRO MEISTER']));
  });

  test('removes a row from the pending filter when it settles', async () => {
    const { company, card } = await createCompanyWithPayments();
    const { issuerRef } = await server.authorizePayment(card, { merchantName: 'Hotel Alster' });
    await renderTransactionsTab(company);
    await chooseFilter('Status', 'Pending');
    await waitFor(() => expect(listMerchants()).toEqual(['Hotel Alster', 'Deutsche Bahn']));

    await server.callConsole('POST', `/issuer/authorizations/${issuerRef}/capture`, {});

    await waitFor(() => expect(listMerchants()).toEqual(['Deutsche Bahn']));
  });

  test('clears a search without results in one tap', async () => {
    const { company } = await createCompanyWithPayments();
    await renderTransactionsTab(company);
    await enterText('Search merchants', 'zzz');
    await screen.findByText('No matching transactions');

    await pressButton('Show all transactions');

    expect(await findRow('Deutsche Bahn')).toBeVisible();
  });

  test('announces a search without results', async () => {
    await renderTransactionsTab((await createCompanyWithPayments()).company);

    await enterText('Search merchants', 'zzz');

    await waitUntilAnnounced('No matching transactions');
  });

  test('marks the cached matches as incomplete when the search fails', async () => {
    const app = await renderTransactionsTab((await createCompanyWithPayments()).company);
    await findRow('Deutsche Bahn');
    app.services.network.stubResponse(/search=bahn/, { code: 'internal_error' }, 500);

    await enterText('Search merchants', 'bahn');

    expect(await screen.findByText('This list didn’t load completely.')).toBeVisible();
    expect(listMerchants()).toEqual(['Deutsche Bahn']);
  });

  test('searches the cached rows offline', async () => {
    const { company } = await createCompanyWithPayments();
    const app = await renderTransactionsTab(company);
    await findRow('Deutsche Bahn');
    await app.setNetworkMode('offline');

    await enterText('Search merchants', 'bahn');

    await waitFor(() => expect(listMerchants()).toEqual(['Deutsche Bahn']));
  });
});

describe('without a connection', () => {
  test('shows the cached list with the time of the last update after a restart', async () => {
    const { company, card } = await createCompanyWithCard();
    await server.authorizePayment(card, { merchantName: 'Taxi Hamburg' });
    const app = await renderApp({ user: company.holder });
    await app.waitUntilStored('Taxi Hamburg');

    await app.restart({ whileStopped: () => app.services.network.setMode('offline') });
    await openTab('Transactions');

    expect(await screen.findByText(/^Offline — last updated \d\d:\d\d$/)).toBeVisible();
    expect(listMerchants()).toEqual(['Taxi Hamburg']);
  });

  test('pull to refresh loads a payment that no event announced', async () => {
    const { company, card } = await createCompanyWithCard();
    const services = createFakeServices();
    blockEventStream(services);
    await renderTransactionsTab(company, services);
    await screen.findByText('No transactions yet');
    await server.authorizePayment(card, { merchantName: 'Lufthansa' });

    await pullToRefresh();

    expect(await findRow('Lufthansa')).toBeVisible();
  });

  test('shows the offline state on a tab without cached data', async () => {
    const { company } = await createCompanyWithCard();
    const app = await renderApp({ user: company.holder });
    await app.setNetworkMode('offline');

    await openTab('Cashback');

    expect(await screen.findByText('You’re offline')).toBeVisible();
  });
});
