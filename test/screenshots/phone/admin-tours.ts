import { randomUUID } from 'node:crypto';
import { createTestCard, createTestCompany, createTestPurchase } from '../../support/fixtures.ts';
import { getDemoUser } from '../demo-data.ts';

async function openAdminTab(startApp, admin) {
  const phone = await startApp(admin);
  await phone.openTab('admin');
  return phone;
}

async function openEmployee(phone, firstName) {
  await phone.fill('employees:search', firstName);
  await phone.waitUntilIdle();
  await phone.press(new RegExp(`^${firstName}`));
}

export async function tourAdminTab({ server, startApp }) {
  const phone = await openAdminTab(startApp, await getDemoUser(server, 'Mara'));
  await phone.captureScreen('Admin');
  await phone.press('admin:missingReceipts');
  await phone.captureScreen('CompanyMissingReceipts');
  await phone.goBack();
  await phone.press('admin:requests');
  await phone.captureScreen('CompanyRequests');
  await phone.press(/^Priya/);
  await phone.captureScreen('RequestDecision', 'higher limit');
  await phone.scrollContent();
  await phone.captureScreen('RequestDecision', 'end');
  await phone.restart();
  await phone.openTab('admin');
  await phone.press('admin:requests');
  await phone.press(/^Sofia/);
  await phone.captureScreen('RequestDecision', 'new card');
  await phone.restart();
  await phone.openTab('admin');
  await phone.press('admin:companyFeed', 'radio');
  await phone.scrollContent(300);
  await phone.captureScreen('Admin', 'company feed');
  await phone.press('admin:employees', 'radio');
  await phone.fill('employees:search', 'Zeppelin');
  await phone.waitForText('employees:noMatches.title');
  await phone.scrollContent();
  await phone.captureScreen('Admin', 'no results');
}

export async function tourEmployees({ server, startApp }) {
  const phone = await openAdminTab(startApp, await getDemoUser(server, 'Mara'));
  await openEmployee(phone, 'Jonas');
  await phone.captureScreen('EmployeeDetail');
  await phone.scrollContent();
  await phone.captureScreen('EmployeeDetail', 'end');
  await phone.press('employees:disable.action');
  await phone.captureScreen('Prompt', 'disable employee');
  await phone.press('general:cancel');
  await phone.press('general:tabs.transactions');
  await phone.captureScreen('EmployeeTransactions');
  await phone.goBack();
  await phone.goBack();
  await openEmployee(phone, 'Tom');
  await phone.captureScreen('EmployeeDetail', 'invited');
  await phone.goBack();
  await phone.waitUntilIdle();
  await phone.press('employees:invite.title');
  await phone.captureScreen('InviteEmployees');
  await phone.fill('employees:invite.addresses', 'Ida Berg <ida@nordlicht.example>, lena@nordlicht');
  await phone.press('employees:invite.submit');
  await phone.captureScreen('InviteEmployees', 'field error');
  await phone.fill('employees:invite.addresses', 'lena@nordlicht.example, tom@nordlicht.example');
  await phone.press('employees:invite.submit');
  await phone.captureScreen('InviteEmployees', 'results');
}

export async function tourIssueCard({ server, startApp }) {
  const company = await createTestCompany(server, { cardholderCount: 5 });
  const phone = await openAdminTab(startApp, company.admin);
  await phone.press('issueCard:title');
  await phone.press('issueCard:submit.virtual');
  await phone.captureScreen('IssueCard', 'field errors');
  await phone.press('issueCard:holder');
  await phone.captureScreen('ChooseHolder');
  await phone.press(/^Aylin/);
  await phone.captureScreen('IssueCard', 'virtual');
  await phone.fill('issueCard:limit', '1500');
  await phone.captureWithKeyboard('IssueCard');
  await phone.press('ui:cardTypes.physical', 'radio');
  await phone.scrollContent();
  await phone.captureScreen('IssueCard', 'physical');
  await phone.press('forms:address.country');
  await phone.press(/^(United States|Vereinigte Staaten)/, 'radio');
  await phone.waitUntilIdle();
  await phone.press('issueCard:submit.physical');
  await phone.scrollContent();
  await phone.captureScreen('IssueCard', 'US address without state');
  await phone.fill('forms:address.state', 'New York');
  await phone.press('issueCard:submit.physical');
  await phone.captureScreen('Admin', 'card issued');
}

export async function tourDecidedRequest({ server, startApp }) {
  const company = await createTestCompany(server);
  const card = await createTestCard(company, { monthlyLimitMinor: 1_000_00 });
  await company.holder.post('/requests', {
    id: randomUUID(),
    kind: 'higher_limit',
    cardId: card.id,
    requestedLimitMinor: 1_500_00,
  });
  let phone = await openAdminTab(startApp, company.admin);
  await phone.press('admin:requests');
  await phone.press(/^Lena/);
  await phone.fill('requestDecisions:note', 'Please book the hotel through the travel desk.');
  await phone.press('requestDecisions:reject');
  await phone.waitUntilIdle();
  await phone.restart();
  await phone.openTab('admin');
  await phone.press('admin:requests');
  await phone.press('requestDecisions:states.closed', 'radio');
  await phone.captureScreen('CompanyRequests', 'decided');
  await phone.press(/^Lena/);
  await phone.captureScreen('RequestDecision', 'rejected');

  phone = await startApp(company.holder);
  await phone.press('ui:cardTitles.virtual');
  await phone.captureScreen('CardDetail', 'request rejected');
}

export async function tourCardAdministration({ server, startApp }) {
  const company = await createTestCompany(server);
  const card = await createTestCard(company, { label: 'Marketing', monthlyLimitMinor: 2_000_00 });
  await createTestPurchase(company, card, { merchantName: 'Print Studio', amountMinor: 640_00 });
  await company.admin.patch(`/cards/${card.id}`, { monthlyLimitMinor: 3_000_00 });
  const phone = await openAdminTab(startApp, company.admin);
  await phone.press(/^Lena/);
  await phone.press(/^Marketing/);
  await phone.captureScreen('CardDetail', 'as an admin');
  await phone.press('cardAdmin:limit.title');
  await phone.captureScreen('EditLimit');
  await phone.fill('cardAdmin:limit.labels.permanent', '500');
  await phone.captureScreen('EditLimit', 'below the spend');
  await phone.close();
  await phone.press('forms:discard.confirm');
  await phone.press('cards:rules.title');
  await phone.press('cardAdmin:rules.hasMaximum', 'switch');
  await phone.press('cardAdmin:rules.isRestricted', 'switch');
  await phone.captureScreen('EditRules');
  await phone.close();
  await phone.press('forms:discard.confirm');
  await phone.press('cards:lock.lock');
  await phone.captureScreen('AdminLock');
  await phone.press('cardAdmin:lock.confirm');
  await phone.press('cardAdmin:history.title');
  await phone.captureScreen('CardHistory');
  await phone.goBack();
  await phone.press('cardAdmin:terminate.action');
  await phone.captureScreen('TerminateCard');
}

export async function tourInactiveAccounts({ server, startApp }) {
  const company = await createTestCompany(server);
  await createTestCard(company);
  await company.admin.patch(`/employees/${company.holder.id}`, { status: 'disabled' });
  let phone = await openAdminTab(startApp, company.admin);
  await phone.press(/^Lena/);
  await phone.captureScreen('EmployeeDetail', 'disabled');

  const { admin } = await createTestCompany(server, { status: 'under_review', cardholderCount: 0 });
  phone = await openAdminTab(startApp, admin);
  await phone.captureScreen('Admin', 'under review');
}
