import { randomUUID } from 'node:crypto';
import { createTestCard, createTestCompany } from '../../support/fixtures.ts';
import { openAdminTab, openEmployee } from './admin-steps.ts';

async function openEmployeeCard({ server, devConsole, startApp }) {
  const company = await createTestCompany(server);
  const card = await createTestCard(company, { label: 'Marketing', monthlyLimitMinor: 2_000_00 });
  await devConsole.settlePurchase(company, card, { merchantName: 'Print Studio', amountMinor: 640_00 });
  await company.admin.patch(`/cards/${card.id}`, { monthlyLimitMinor: 3_000_00 });
  const phone = await startApp(company.admin);
  const openCard = () => phone.openNotification(company.admin, { type: 'card', cardId: card.id });
  await openCard();
  return { phone, openCard };
}

export async function tourIssueCard({ server, startApp }) {
  const company = await createTestCompany(server, { cardholderCount: 5 });
  const phone = await openAdminTab(startApp, company.admin);
  await phone.press('issueCard:title');
  await phone.captureScreen('IssueCard', 'no holder');
  await phone.press('issueCard:holder');
  await phone.press(/^Aylin/);
  await phone.captureScreen('IssueCard', 'virtual');
  await phone.fill('issueCard:nameOnCard', 'Aylin Demir-Schönberger von Großenhain');
  await phone.fill('issueCard:limit', '250000');
  await phone.press('issueCard:submit.virtual');
  await phone.captureScreen('IssueCard', 'field errors');
  await phone.fill('issueCard:nameOnCard', 'Aylin Yılmaz');
  await phone.fill('issueCard:limit', '1500');
  await phone.captureWithKeyboard('IssueCard');
  await phone.press('ui:cardTypes.physical', 'radio');
  await phone.scrollContent();
  await phone.captureScreen('IssueCard', 'physical');
  await phone.press('forms:address.country');
  await phone.captureScreen('Prompt', 'country');
  await phone.press(/^(United States|Vereinigte Staaten)/, 'radio');
  await phone.waitUntilIdle();
  await phone.press('issueCard:submit.physical');
  await phone.scrollContent();
  await phone.captureScreen('IssueCard', 'US address without state');
  await phone.fill('forms:address.state', 'New York');
  await phone.captureSubmitStates('IssueCard', /\/cards$/, () => phone.press('issueCard:submit.physical'));
  await phone.press('issueCard:submit.physical');
  await phone.captureScreen('Admin', 'card issued');
}

export async function tourChooseHolder({ server, startApp }) {
  const phone = await startApp((await createTestCompany(server, { cardholderCount: 5 })).admin);
  await phone.captureLoadStates('ChooseHolder', /\/employees\?.*status=active/, async () => {
    await phone.openTab('admin');
    await phone.press('issueCard:title');
    await phone.press('issueCard:holder');
  });
  await phone.captureScreen('ChooseHolder');
  await phone.fill('employees:search', 'Zeppelin');
  await phone.waitForText('employees:noMatches.title');
  await phone.captureScreen('ChooseHolder', 'no results');
}

export async function tourEditLimit(context) {
  const { phone } = await openEmployeeCard(context);
  const submitForm = () => phone.press('cardAdmin:limit.submit');
  await phone.captureScreen('CardDetail', 'as an admin');
  await phone.press('cardAdmin:limit.title');
  await phone.captureScreen('EditLimit');
  await phone.fill('cardAdmin:limit.labels.permanent', '0');
  await submitForm();
  await phone.captureScreen('EditLimit', 'field error');
  await phone.fill('cardAdmin:limit.labels.permanent', '500');
  await phone.captureScreen('EditLimit', 'below the spend');
  await phone.fill('cardAdmin:limit.labels.permanent', '100000');
  await phone.captureWithKeyboard('EditLimit');
  await phone.press('cardAdmin:limit.durations.this_month', 'radio');
  await phone.captureSubmitStates('EditLimit', /\/cards\//, submitForm);
  await phone.setOffline(true);
  await submitForm();
  await phone.captureScreen('EditLimit', 'offline');
  await phone.setOffline(false);
  await phone.waitUntilIdle();
  await submitForm();
  await phone.captureScreen('CardDetail', 'limit saved');
  await phone.press('cardAdmin:limit.title');
  await phone.captureScreen('EditLimit', 'temporary limit');
}

export async function tourCardRestrictions(context) {
  const { phone } = await openEmployeeCard(context);
  await phone.press('cards:rules.title');
  await phone.captureScreen('EditRules');
  await phone.press('cardAdmin:rules.hasMaximum', 'switch');
  await phone.press('cardAdmin:rules.isRestricted', 'switch');
  await phone.captureScreen('EditRules', 'no category');
  await phone.press('ui:categories.software');
  await phone.captureSubmitStates('EditRules', /\/cards\//, () => phone.press('cardAdmin:rules.submit'));
  await phone.press('cardAdmin:rules.submit');
  await phone.captureScreen('CardDetail', 'rules saved');
  await phone.press('cards:lock.lock');
  await phone.captureScreen('AdminLock');
  await phone.captureSubmitStates('AdminLock', /\/lock$/, () => phone.press('cardAdmin:lock.confirm'));
  await phone.press('cardAdmin:lock.confirm');
  await phone.scrollContent();
  await phone.captureScreen('CardDetail', 'admin section');
  await phone.press('cardAdmin:terminate.action');
  await phone.captureScreen('TerminateCard');
}

export async function tourCardHistory(context) {
  const { phone, openCard } = await openEmployeeCard(context);
  await phone.captureLoadStates('CardHistory', /\/history\b/, async () => {
    await openCard();
    await phone.press('cardAdmin:history.title');
  });
  await phone.captureScreen('CardHistory');
}

export async function tourAdminIssuerOutage({ server, devConsole, startApp }) {
  const company = await createTestCompany(server);
  const body = { id: randomUUID(), kind: 'new_card', cardType: 'virtual', requestedLimitMinor: 750_00 };
  await company.holder.post('/requests', body);
  await devConsole.setIssuerAvailability('unreachable');
  const phone = await openAdminTab(startApp, company.admin);
  await openEmployee(phone, 'Lena');
  await phone.press('issueCard:title');
  await phone.captureScreen('IssueCard', 'issuer unavailable');
  await phone.openNotification(company.admin, { type: 'request', requestId: body.id });
  await phone.captureScreen('RequestDecision', 'issuer unavailable');
  await devConsole.setIssuerAvailability('available');
}
