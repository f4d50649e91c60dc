import { randomUUID } from 'node:crypto';
import { act, screen, waitFor } from '@testing-library/react-native';
import { renderAdminTab, renderEmployeeDetail } from '../../../test/admin-steps';
import { createCompanyWithCard } from '../../../test/card-steps';
import { chooseOption, enterText, openTab, pressButton, renderApp } from '../../../test/render-app';
import { server } from '../../../test/test-server';

async function listEmails(address) {
  await server.runJobs();
  return (await server.callConsole('GET', `/emails?to=${encodeURIComponent(address)}`)).items;
}

function createAddress() {
  return `tom.${randomUUID().slice(0, 8)}@company.example`;
}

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

    const data = { userId: company.holder.id, target: { type: 'card', cardId: otherCard.id } };
    await act(() => app.services.push.emitResponse({ action: 'open', data }));
    expect(await screen.findByText('This is no longer available.')).toBeOnTheScreen();
    await expect(server.callApi(company.holder, 'GET', '/employees')).rejects.toThrow('403');
  });

  test('the admin screens close when the user loses the role', async () => {
    const company = await server.createCompany();
    await server.callApi(company.admin, 'PATCH', `/employees/${company.holder.id}`, { role: 'admin' });
    await renderEmployeeDetail(company);
    await screen.findByText('Spent this month');

    await server.callApi(company.holder, 'PATCH', `/employees/${company.admin.id}`, { role: 'cardholder' });

    await waitFor(() => expect(screen.queryByText('Spent this month')).toBeNull());
    expect(screen.queryByLabelText('Admin')).toBeNull();
  });

  test("the phone keeps no other employee's data when the user loses the role", async () => {
    const { company, card } = await createCompanyWithCard();
    await server.authorizePayment(card, { merchantName: 'Colleague Hotel' });
    await server.callApi(company.admin, 'PATCH', `/employees/${company.holder.id}`, { role: 'admin' });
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

  test('shows one offline state when nothing is cached, and loads with the connection', async () => {
    const app = await renderApp({ user: (await server.createCompany()).admin });
    await app.setNetworkMode('offline');
    await openTab('Admin');
    await waitFor(() => expect(screen.queryByLabelText('Search employees')).toBeNull());
    expect(screen.getByText('You’re offline')).toBeOnTheScreen();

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

  test('"Remind all" says what to do about the receipts of a disabled employee', async () => {
    const { company, card } = await createCompanyWithCard();
    await server.settlePurchase(company, card);
    await server.callApi(company.admin, 'PATCH', `/employees/${company.holder.id}`, { status: 'disabled' });
    await renderAdminTab(company);

    await pressButton('1 Receipt missing');
    await pressButton('Remind all');

    expect(await screen.findByText(/Add their receipts yourself/)).toBeOnTheScreen();
  });
});

describe('Employee detail', () => {
  test('"Remind" sends one reminder and then says when the next is possible', async () => {
    const { company, card } = await createCompanyWithCard();
    await server.settlePurchase(company, card);
    await renderEmployeeDetail(company);

    await pressButton('Remind');

    expect(await screen.findByRole('button', { name: /^Reminded, Possible again/ })).toBeDisabled();
    expect(await listEmails(company.holder.email)).toMatchObject([{ subject: '1 receipt missing' }]);
  });

  test('an employee can be disabled and enabled again', async () => {
    const { company, card } = await createCompanyWithCard();
    await renderEmployeeDetail(company);

    await pressButton('Disable employee');
    await pressButton('Disable');
    await screen.findByText('Employee disabled');
    expect(await server.authorizePayment(card)).toMatchObject({ declineReason: 'locked' });

    await pressButton('Enable employee');
    await pressButton('Enable');
    await screen.findByText('Employee enabled');
    expect(await server.authorizePayment(card)).toMatchObject({ approved: true });
  });

  test('disabling warns of the receipts that the employee can no longer add', async () => {
    const { company, card } = await createCompanyWithCard();
    await server.settlePurchase(company, card);
    await renderEmployeeDetail(company);

    await pressButton('Disable employee');

    expect(await screen.findByText(/1 receipt is still missing/)).toBeOnTheScreen();
  });

  test('an employee can be made an admin', async () => {
    await renderEmployeeDetail(await server.createCompany());

    await pressButton('Role, Cardholder');
    await chooseOption('Admin');

    expect(await screen.findByRole('button', { name: 'Role, Admin' })).toBeOnTheScreen();
  });

  test('the last admin is told why they cannot give up the role', async () => {
    await renderAdminTab(await server.createCompany());
    await pressButton(/^Mara Albers, /);

    await pressButton('Role, Admin');
    await chooseOption('Cardholder');
    await pressButton('Give up role');

    expect(await screen.findByText('Your company needs at least one active admin.')).toBeOnTheScreen();
  });
});

describe('invitations', () => {
  async function renderInviteForm(company) {
    await renderAdminTab(company);
    await pressButton('Invite employees');
  }

  async function renderInvitee(email) {
    const company = await server.createCompany();
    await server.callApi(company.admin, 'POST', '/invitations', { invitees: [{ email }] });
    await server.runJobs();
    await renderAdminTab(company);
    await pressButton(`${email}, Invited`);
  }

  test('an admin without colleagues is asked to invite them', async () => {
    await renderAdminTab(await server.createCompany({ cardholderCount: 0 }));

    await pressButton('Invite your team');

    expect(await screen.findByLabelText('Email addresses')).toBeOnTheScreen();
  });

  test('a pasted list invites each address', async () => {
    const addresses = [createAddress(), createAddress()];
    await renderInviteForm(await server.createCompany());

    await enterText('Email addresses', `Tom Neumann <${addresses[0]}>; ${addresses[1].toUpperCase()}`);
    await pressButton('Send 2 invitations');

    expect(await screen.findByRole('button', { name: 'Tom Neumann, Invited' })).toBeOnTheScreen();
    expect(await listEmails(addresses[1])).toHaveLength(1);
  });

  test('a mistyped address is named and nothing is sent', async () => {
    const address = createAddress();
    await renderInviteForm(await server.createCompany());

    await enterText('Email addresses', `${address}, lena@nordlicht`);
    await pressButton('Send invitation');

    expect(
      await screen.findByText('This doesn’t look like an email address: lena@nordlicht'),
    ).toBeOnTheScreen();
    expect(await listEmails(address)).toEqual([]);
  });

  test('the result names an address that already belongs to the company', async () => {
    const company = await server.createCompany();
    await renderInviteForm(company);

    await enterText('Email addresses', `${createAddress()} ${company.holder.email}`);
    await pressButton('Send 2 invitations');

    expect(
      await screen.findByLabelText(`${company.holder.email}, Already in your company`),
    ).toBeOnTheScreen();
  });

  test('an invitation can be sent again', async () => {
    const address = createAddress();
    await renderInvitee(address);

    await pressButton('Resend invitation');

    await screen.findByText('Invitation sent again');
    expect(await listEmails(address)).toHaveLength(2);
  });

  test('an expired invitation is marked until it is sent again', async () => {
    const email = createAddress();
    const company = await server.createCompany();
    await server.setClock(Date.now() - 8 * 24 * 3_600_000);
    await server.callApi(company.admin, 'POST', '/invitations', { invitees: [{ email }] });
    await server.runJobs();
    await server.setClock(Date.now());
    await renderAdminTab(company);
    await pressButton(`${email}, Invitation expired`);

    await pressButton('Resend invitation');

    expect(
      await screen.findByText('You can issue a card as soon as the invitation is accepted.'),
    ).toBeOnTheScreen();
  });

  test('a revoked invitation leaves the list', async () => {
    const address = createAddress();
    await renderInvitee(address);

    await pressButton('Revoke invitation');
    await pressButton('Revoke');

    expect(await screen.findByRole('button', { name: /^Lena Brandt, / })).toBeOnTheScreen();
    await waitFor(() => expect(screen.queryByText(address)).toBeNull());
  });
});
