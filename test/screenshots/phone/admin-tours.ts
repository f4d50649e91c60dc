import { createTestCard, createTestCompany } from '../../support/fixtures.ts';
import { getDemoUser } from '../demo-data.ts';
import { openAdminTab, openEmployee } from './admin-steps.ts';

export async function tourAdminTab({ server, startApp }) {
  const phone = await openAdminTab(startApp, await getDemoUser(server, 'Mara'));
  await phone.captureScreen('Admin');
  await phone.press('admin:companyFeed', 'radio');
  await phone.scrollContent(300);
  await phone.captureScreen('Admin', 'company feed');
  await phone.press('admin:employees', 'radio');
  await phone.fill('employees:search', 'Jo');
  await phone.captureWithKeyboard('Admin');
  await phone.fill('employees:search', 'Zeppelin');
  await phone.waitForText('employees:noMatches.title');
  await phone.captureScreen('Admin', 'no results');
  await openEmployee(phone, 'Jonas');
  await phone.captureScreen('EmployeeDetail');
  await phone.scrollContent();
  await phone.captureScreen('EmployeeDetail', 'end');
  await phone.press('general:tabs.transactions');
  await phone.captureScreen('EmployeeTransactions');
  await phone.restart();
  await phone.openTab('admin');
  await phone.press('admin:missingReceipts');
  await phone.captureScreen('CompanyMissingReceipts');
  await phone.goBack();
  await phone.press('admin:requests');
  await phone.captureScreen('CompanyRequests');
  await phone.press(/^Priya/);
  await phone.captureScreen('RequestDecision', 'after a decline');
}

export async function tourCompanyStates({ server, devConsole, startApp }) {
  const company = await createTestCompany(server);
  const card = await createTestCard(company);
  await devConsole.settlePurchase(company, card, { merchantName: 'Print Studio', amountMinor: 640_00 });
  let phone = await startApp(company.admin);
  await phone.captureLoadStates('CompanyMissingReceipts', /\/transactions\?.*scope=company/, async () => {
    await phone.openTab('admin');
    await phone.press('admin:missingReceipts');
  });
  await phone.captureSubmitStates('CompanyMissingReceipts', /\/reminders$/, () =>
    phone.press('admin:missing.remindAll'),
  );
  await phone.press('admin:missing.remindAll');
  await phone.captureScreen('CompanyMissingReceipts', 'reminded');

  phone = await startApp(company.admin);
  await phone.failRequests(/\/admin\/overview$/);
  await phone.openTab('admin');
  await phone.waitForText('admin:overviewFailed');
  await phone.captureScreen('Admin', 'overview failed');

  const { admin } = await createTestCompany(server, { status: 'under_review', cardholderCount: 0 });
  phone = await openAdminTab(startApp, admin);
  await phone.captureScreen('Admin', 'under review');
}

export async function tourEmployee({ server, devConsole, startApp }) {
  const company = await createTestCompany(server, { cardholderCount: 2 });
  await devConsole.settlePurchase(company, await createTestCard(company));
  const phone = await startApp(company.admin);
  await phone.captureLoadStates('EmployeeDetail', /\/cards\?.*holderId/, async () => {
    await phone.openTab('admin');
    await openEmployee(phone, 'Lena');
  });
  await phone.press('employees:reminder.action');
  await phone.captureScreen('EmployeeDetail', 'reminded');
  await phone.press('employees:role.title');
  await phone.captureScreen('Prompt', 'role');
  await phone.dismissSheet();
  await phone.press('employees:disable.action');
  await phone.captureScreen('Prompt', 'disable employee');
  await phone.press('employees:disable.confirm');
  await phone.waitForText('employees:disable.notice');
  await phone.scrollContent(-10_000);
  await phone.captureScreen('EmployeeDetail', 'disabled');
  await phone.goBack();
  await openEmployee(phone, 'Jonas');
  await phone.captureScreen('EmployeeDetail', 'no cards');
  await phone.press('general:tabs.transactions');
  await phone.captureScreen('EmployeeTransactions', 'empty');
}

export async function tourEmployeeLoadStates({ server, devConsole, startApp }) {
  const company = await createTestCompany(server);
  const card = await createTestCard(company);
  await devConsole.settlePurchase(company, card);
  const phone = await startApp(company.admin);
  await phone.captureLoadStates('EmployeeDetail', /\/employees\//, async () => {
    await phone.openNotification(company.admin, { type: 'card', cardId: card.id });
    await phone.press(/^Lena Brandt$/);
  });
  await phone.captureLoadStates('EmployeeTransactions', /\/transactions\?.*holderId/, async () => {
    await phone.openTab('admin');
    await openEmployee(phone, 'Lena');
    await phone.press('general:tabs.transactions');
  });
}

export async function tourInvitations({ server, startApp }) {
  const company = await createTestCompany(server);
  const newEmail = company.holder.email.replace('lena', 'ida');
  const phone = await openAdminTab(startApp, company.admin);
  const submitForm = () => phone.press('employees:invite.submit');
  await phone.waitUntilIdle();
  await phone.press('employees:invite.title');
  await phone.captureScreen('InviteEmployees');
  await phone.fill('employees:invite.addresses', `Ida Berg <${newEmail}>\nlena@nordlicht`);
  await phone.captureWithKeyboard('InviteEmployees');
  await submitForm();
  await phone.captureScreen('InviteEmployees', 'field error');
  await phone.fill('employees:invite.addresses', `Ida Berg <${newEmail}>\n${company.holder.email}`);
  await phone.captureSubmitStates('InviteEmployees', /\/invitations$/, submitForm);
  await submitForm();
  await phone.captureScreen('InviteEmployees', 'results');
  await phone.press('general:done');
  await openEmployee(phone, 'Ida');
  await phone.captureScreen('EmployeeDetail', 'invited');
  await phone.press('employees:invitation.revoke');
  await phone.captureScreen('Prompt', 'revoke invitation');
}
