import { randomUUID } from 'node:crypto';
import { screen, waitFor } from '@testing-library/react-native';
import { renderAdminTab, renderEmployeeDetail } from '../../../test/admin-steps';
import { createCompanyWithCard } from '../../../test/card-steps';
import { chooseOption, enterText, pressButton } from '../../../test/render-app';
import { server } from '../../../test/test-server';

async function listEmails(address) {
  await server.runJobs();
  return (await server.callConsole('GET', `/emails?to=${encodeURIComponent(address)}`)).items;
}

function createAddress() {
  return `tom.${randomUUID().slice(0, 8)}@company.example`;
}

describe('Employee detail', () => {
  test('"Send reminder" sends one reminder and then says when the next is possible', async () => {
    const { company, card } = await createCompanyWithCard();
    await server.settlePurchase(company, card);
    await renderEmployeeDetail(company);

    await pressButton('Send reminder');

    expect(await screen.findByRole('button', { name: /^Reminded, Available again/ })).toBeDisabled();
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

  test("a disabled employee's active card is listed as suspended", async () => {
    await renderEmployeeDetail((await createCompanyWithCard()).company);

    await pressButton('Disable employee');
    await pressButton('Disable');

    expect(await screen.findByText(/· Suspended$/)).toBeOnTheScreen();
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

  test('the result keeps the name of an invited person', async () => {
    const address = createAddress();
    const company = await server.createCompany();
    await renderInviteForm(company);

    await enterText('Email addresses', `Tom Neumann <${address}>, ${company.holder.email}`);
    await pressButton('Send 2 invitations');

    await screen.findByText('Invitation sent');
    expect(screen.getByLabelText(`Tom Neumann, ${address}`)).toBeOnTheScreen();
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
