import { screen, waitFor } from '@testing-library/react-native';
import { renderAdminTab, renderEmployeeDetail, updateHolder } from '../../../test/admin-steps';
import { createCompanyWithCard } from '../../../test/card-steps';
import { tapNotification } from '../../../test/notification-steps';
import { chooseOption, enterText, openTab, pressButton, renderApp } from '../../../test/render-app';
import { server } from '../../../test/test-server';

describe('access', () => {
  test("acceptance check 11: a cardholder has no Admin tab and cannot reach other employees' data", async () => {
    const company = await server.createCompany({ cardholderCount: 2 });
    const ownCard = await server.issueCard(company);
    const otherCard = await server.issueCard(company, { holderId: company.cardholders[1].id });
    await server.authorizePayment(ownCard, { merchantName: 'Own Bakery' });
    await server.authorizePayment(otherCard, { merchantName: 'Colleague Hotel' });
    const app = await renderApp({ user: company.holder });

    await openTab('Transactions');
    await screen.findByRole('button', { name: /^Own Bakery/ });
    expect(screen.queryByLabelText('Admin')).toBeNull();
    expect(screen.queryByText('Colleague Hotel', { includeHiddenElements: true })).toBeNull();

    await tapNotification(app.services, {
      user: company.holder,
      target: { type: 'card', cardId: otherCard.id },
    });
    expect(await screen.findByText('This is no longer available.')).toBeOnTheScreen();
    await expect(server.callApi(company.holder, 'GET', '/employees')).rejects.toThrow('returned 403');
  });

  test('the admin screens close when the user loses the role', async () => {
    const company = await server.createCompany();
    await updateHolder(company, { role: 'admin' });
    await renderEmployeeDetail(company);
    await screen.findByText('Spent this month');

    await server.callApi(company.holder, 'PATCH', `/employees/${company.admin.id}`, { role: 'cardholder' });

    await waitFor(() => expect(screen.queryByText('Spent this month')).toBeNull());
    expect(screen.queryByLabelText('Admin')).toBeNull();
  });

  test("the phone keeps no other employee's data when the user loses the role", async () => {
    const { company, card } = await createCompanyWithCard();
    await server.authorizePayment(card, { merchantName: 'Colleague Hotel' });
    await updateHolder(company, { role: 'admin' });
    const app = await renderEmployeeDetail(company);
    await pressButton('Transactions');
    await pressButton(/^Colleague Hotel/);
    await app.waitUntilStored('Colleague Hotel');

    await server.callApi(company.holder, 'PATCH', `/employees/${company.admin.id}`, { role: 'cardholder' });

    await waitFor(() =>
      expect(app.services.storage.readAllValues()).not.toMatch(/Colleague Hotel|Lena Brandt/),
    );
    expect(screen.queryByText('Colleague Hotel', { includeHiddenElements: true })).toBeNull();
  });
});

describe('the Admin tab', () => {
  test("a payment updates the company's and the employee's totals live", async () => {
    const company = await server.createCompany({ creditLimitMinor: 1000_00 });
    const card = await server.issueCard(company);
    await renderAdminTab(company);
    await screen.findByText('€1,000.00 credit available');

    await server.settlePurchase(company, card, { amountMinor: 200_00 });

    expect(await screen.findByRole('button', { name: '1 Receipt missing' })).toBeOnTheScreen();
    expect(screen.getByText('€800.00 credit available')).toBeOnTheScreen();
    expect(
      await screen.findByRole('button', {
        name: 'Lena Brandt, 1 card, Spent this month: €200.00, 1 receipt missing',
      }),
    ).toBeOnTheScreen();
  });

  async function renderAdminTabOffline() {
    const app = await renderApp({ user: (await server.createCompany()).admin });
    await app.setNetworkMode('offline');
    await openTab('Admin');
    await waitFor(() => expect(screen.queryByLabelText('Search employees')).toBeNull());
    return app;
  }

  test('shows one offline state when nothing is cached', async () => {
    await renderAdminTabOffline();

    expect(screen.getAllByText('You’re offline')).toHaveLength(1);
  });

  test('replaces the offline state with the employees when the connection returns', async () => {
    const app = await renderAdminTabOffline();

    await app.setNetworkMode('online');

    expect(await screen.findByRole('button', { name: /^Lena Brandt, / })).toBeOnTheScreen();
  });

  test('the search narrows the employee list', async () => {
    await renderAdminTab(await server.createCompany({ cardholderCount: 2 }));
    await screen.findByText('Lena Brandt');

    await enterText('Search employees', 'KELLER');

    await waitFor(() => expect(screen.queryByText('Lena Brandt')).toBeNull());
    expect(screen.getByText('Jonas Keller')).toBeOnTheScreen();
  });

  test("the company feed shows an employee's payment live", async () => {
    const { company, card } = await createCompanyWithCard();
    await server.authorizePayment(card, { merchantName: 'Earlier Taxi' });
    await renderAdminTab(company);
    await chooseOption('Company feed');
    await screen.findByText('Earlier Taxi');

    await server.authorizePayment(card, { merchantName: 'Hotel Alsterblick' });

    expect(await screen.findByRole('button', { name: /^Hotel Alsterblick.*Lena Brandt/ })).toBeOnTheScreen();
  });

  test('the company feed filters by missing receipt', async () => {
    const { company, card } = await createCompanyWithCard();
    await server.authorizePayment(card, { merchantName: 'Pending Taxi' });
    await server.settlePurchase(company, card, { merchantName: 'Settled Lunch' });
    await renderAdminTab(company);
    await chooseOption('Company feed');
    await screen.findByText('Pending Taxi');

    await pressButton('Missing receipt');

    await waitFor(() => expect(screen.queryByText('Pending Taxi')).toBeNull());
    expect(screen.getByText('Settled Lunch')).toBeOnTheScreen();
  });

  test('"Remind all" reports how many people it reminded', async () => {
    const { company, card } = await createCompanyWithCard();
    await server.settlePurchase(company, card);
    await renderAdminTab(company);

    await pressButton('1 Receipt missing');
    await pressButton('Remind all');

    expect(await screen.findByText('1 person reminded')).toBeOnTheScreen();
  });

  test('the error of the missing receipts replaces "Remind all"', async () => {
    const { company, card } = await createCompanyWithCard();
    await server.settlePurchase(company, card);
    const app = await renderAdminTab(company);
    app.services.network.stubResponse(
      /^GET \/transactions\?.*missingReceipt/,
      { code: 'internal_error' },
      500,
    );

    await pressButton('1 Receipt missing');

    await screen.findByRole('button', { name: 'Try again' });
    expect(screen.queryByRole('button', { name: 'Remind all' })).toBeNull();
  });

  test('"Remind all" says what to do about the receipts of a disabled employee', async () => {
    const { company, card } = await createCompanyWithCard();
    await server.settlePurchase(company, card);
    await updateHolder(company, { status: 'disabled' });
    await renderAdminTab(company);

    await pressButton('1 Receipt missing');
    await pressButton('Remind all');

    expect(await screen.findByText(/Add their receipts yourself/)).toBeOnTheScreen();
  });
});
