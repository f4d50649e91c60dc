import { randomUUID } from 'node:crypto';
import { screen, waitFor } from '@testing-library/react-native';
import { renderAdminTab, renderEmployeeDetail, updateHolder } from '../../../test/admin-steps';
import { createCompanyWithCard } from '../../../test/card-steps';
import { chooseOption, enterText, findButton, pressButton } from '../../../test/render-app';
import { server } from '../../../test/test-server';

const DAY_MS = 24 * 60 * 60 * 1000;

async function listEmails(address) {
  await server.runJobs();
  return (await server.callConsole('GET', `/emails?to=${encodeURIComponent(address)}`)).items;
}

function createEmailAddress() {
  return `tom.${randomUUID().slice(0, 8)}@company.example`;
}

describe('Employee detail', () => {
  async function renderHolderWithMissingReceipt() {
    const { company, card } = await createCompanyWithCard();
    await server.settlePurchase(company, card);
    await renderEmployeeDetail(company);
    return company.holder;
  }

  test('"Send reminder" sends one reminder', async () => {
    const holder = await renderHolderWithMissingReceipt();

    await pressButton('Send reminder');

    await findButton(/^Reminded/);
    expect(await listEmails(holder.email)).toMatchObject([{ subject: '1 receipt missing' }]);
  });

  test('a sent reminder says when the next is possible', async () => {
    await renderHolderWithMissingReceipt();

    await pressButton('Send reminder');

    expect(await findButton(/^Reminded, Available again/)).toBeDisabled();
  });

  test('disabling an employee declines their payments', async () => {
    const { company, card } = await createCompanyWithCard();
    await renderEmployeeDetail(company);

    await pressButton('Disable employee');
    await pressButton('Disable');

    await screen.findByText('Employee disabled');
    expect(await server.authorizePayment(card)).toMatchObject({ declineReason: 'locked' });
  });

  test('enabling a disabled employee allows their payments again', async () => {
    const { company, card } = await createCompanyWithCard();
    await updateHolder(company, { status: 'disabled' });
    await renderEmployeeDetail(company);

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
    await renderHolderWithMissingReceipt();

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

  async function inviteEmployee({ admin }, email) {
    await server.callApi(admin, 'POST', '/invitations', { invitees: [{ email }] });
    await server.runJobs();
  }

  async function renderInvitee(email) {
    const company = await server.createCompany();
    await inviteEmployee(company, email);
    await renderAdminTab(company);
    await pressButton(`${email}, Invited`);
  }

  test('an admin without colleagues is asked to invite them', async () => {
    await renderAdminTab(await server.createCompany({ cardholderCount: 0 }));

    await pressButton('Invite your team');

    expect(await screen.findByLabelText('Email addresses')).toBeOnTheScreen();
  });

  test('a pasted list invites each address', async () => {
    const addresses = [createEmailAddress(), createEmailAddress()];
    await renderInviteForm(await server.createCompany());

    await enterText('Email addresses', `Tom Neumann <${addresses[0]}>; ${addresses[1].toUpperCase()}`);
    await pressButton('Send 2 invitations');

    expect(await screen.findByRole('button', { name: 'Tom Neumann, Invited' })).toBeOnTheScreen();
    expect(await listEmails(addresses[0])).toHaveLength(1);
    expect(await listEmails(addresses[1])).toHaveLength(1);
  });

  test('a mistyped address is named and nothing is sent', async () => {
    const address = createEmailAddress();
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

    await enterText('Email addresses', `${createEmailAddress()} ${company.holder.email}`);
    await pressButton('Send 2 invitations');

    expect(
      await screen.findByLabelText(`${company.holder.email}, Already in your company`),
    ).toBeOnTheScreen();
  });

  test('the result keeps the name of an invited person', async () => {
    const address = createEmailAddress();
    const company = await server.createCompany();
    await renderInviteForm(company);

    await enterText('Email addresses', `Tom Neumann <${address}>, ${company.holder.email}`);
    await pressButton('Send 2 invitations');

    await screen.findByText('Invitation sent');
    expect(screen.getByLabelText(`Tom Neumann, ${address}`)).toBeOnTheScreen();
  });

  test('an invitation can be sent again', async () => {
    const address = createEmailAddress();
    await renderInvitee(address);

    await pressButton('Resend invitation');

    await screen.findByText('Invitation sent again');
    expect(await listEmails(address)).toHaveLength(2);
  });

  test('an expired invitation is marked until it is sent again', async () => {
    const email = createEmailAddress();
    const company = await server.createCompany();
    await server.setClock(Date.now() - 8 * DAY_MS);
    await inviteEmployee(company, email);
    await server.setClock(Date.now());
    await renderAdminTab(company);
    await pressButton(`${email}, Invitation expired`);

    await pressButton('Resend invitation');

    expect(
      await screen.findByText('You can issue a card as soon as the invitation is accepted.'),
    ).toBeOnTheScreen();
  });

  test('a revoked invitation leaves the list', async () => {
    const address = createEmailAddress();
    await renderInvitee(address);

    await pressButton('Revoke invitation');
    await pressButton('Revoke');

    expect(await screen.findByRole('button', { name: /^Lena Brandt, / })).toBeOnTheScreen();
    await waitFor(() => expect(screen.queryByText(address)).toBeNull());
  });
});
