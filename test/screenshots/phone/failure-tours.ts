import { createTestCard, createTestCompany } from '../../support/fixtures.ts';
import { getDemoUser } from '../demo-data.ts';

const DATA_URL_PATTERN = /\/(cards|transactions|cashback|admin|employees)\b/;
const TABS = { Home: 'home', Transactions: 'transactions', Cashback: 'cashback', Admin: 'admin' };

async function captureTabs(phone, state) {
  for (const [routeName, tabName] of Object.entries(TABS)) {
    await phone.openTab(tabName);
    await phone.captureScreen(routeName, state);
  }
}

async function restartWithoutCache(phone) {
  await phone.waitUntilIdle();
  await phone.page.addInitScript(() => {
    const cacheKeys = Object.keys(localStorage).filter((key) => key.startsWith('cache/'));
    for (const key of cacheKeys) localStorage.removeItem(key);
  });
  await phone.restart();
}

export async function tourLoadingAndErrors({ server, startApp }) {
  const phone = await startApp(await getDemoUser(server, 'Mara'));
  await phone.stallRequests(DATA_URL_PATTERN);
  await restartWithoutCache(phone);
  await captureTabs(phone, 'loading');
  await phone.failRequests(DATA_URL_PATTERN);
  await phone.restart();
  await captureTabs(phone, 'error');
  await phone.restoreRequests();
  await phone.page.route(/\/cashback$/, async (route) =>
    route.fulfill({ response: await route.fetch(), json: {} }),
  );
  await phone.restart();
  await phone.openTab('cashback');
  await phone.waitForText('general:crash.title');
  await phone.captureScreen('Recovery');
}

export async function tourOffline({ server, startApp }) {
  const phone = await startApp(await getDemoUser(server, 'Mara'));
  await phone.press('ui:cardTitles.physical');
  await phone.waitUntilIdle();
  await phone.setOffline(true);
  await phone.captureScreen('CardDetail', 'offline');
  await phone.goBack();
  await phone.captureScreen('Home', 'offline');
  await phone.openTab('transactions');
  await phone.captureScreen('Transactions', 'offline');
  await phone.openTab('cashback');
  await phone.waitForHeading('ui:offline.title');
  await phone.captureScreen('Cashback', 'offline without data');
  await phone.openTab('admin');
  await phone.waitForHeading('ui:offline.title');
  await phone.captureScreen('Admin', 'offline without data');
}

export async function tourIssuerOutage({ server, startApp }) {
  const company = await createTestCompany(server);
  await createTestCard(company);
  let phone = await startApp(company.holder);
  await phone.press('ui:cardTitles.virtual');
  await phone.waitUntilIdle();
  server.cardIssuer.availability = 'unreachable';
  await phone.press('cards:lock.lock');
  await phone.captureScreen('CardDetail', 'issuer unavailable');

  phone = await startApp(company.admin);
  await phone.openTab('admin');
  await phone.press('issueCard:title');
  await phone.captureScreen('IssueCard', 'disabled with its reason');
}
