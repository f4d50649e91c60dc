import { randomUUID } from 'node:crypto';
import { createTestCard, createTestCompany } from '../../support/fixtures.ts';
import { getDemoUser } from '../demo-data.ts';

export async function tourTabLoadStates({ server, startApp }) {
  const phone = await startApp(await getDemoUser(server, 'Mara'));
  await phone.captureLoadStates('Cashback', /\/cashback\b/, () => phone.openTab('cashback'));
  await phone.captureLoadStates('Admin', /\/(admin|employees)\b/, () => phone.openTab('admin'));
}

export async function tourRenderError({ server, startApp }) {
  const phone = await startApp((await createTestCompany(server)).holder);
  await phone.page.route(/\/cashback$/, async (route) =>
    route.fulfill({ response: await route.fetch(), json: {} }),
  );
  await phone.openTab('cashback');
  await phone.waitForText('general:crash.title');
  await phone.captureScreen('Recovery');
}

export async function tourUnknownLink({ server, startApp }) {
  const { holder } = await createTestCompany(server);
  const phone = await startApp(holder);
  await phone.openNotification(holder, { type: 'transaction', transactionId: randomUUID() });
  await phone.waitForText('errors:not_found');
  await phone.captureScreen('TransactionDetail', 'not found');
}

export async function tourIssuerOutage({ server, devConsole, startApp }) {
  const company = await createTestCompany(server);
  const firstCard = await createTestCard(company);
  const secondCard = await createTestCard(company);
  const phone = await startApp(company.holder);
  await phone.openNotification(company.holder, { type: 'card', cardId: firstCard.id });
  await phone.captureSubmitStates('CardDetail', /\/lock$/, () => phone.press('cards:lock.lock'));
  await devConsole.setIssuerAvailability('unreachable');
  await phone.press('cards:lock.lock');
  await phone.captureScreen('CardDetail', 'lock not confirmed');
  await phone.openNotification(company.holder, { type: 'card', cardId: secondCard.id });
  await phone.waitForText('cards:issuerUnavailable.message');
  await phone.captureScreen('CardDetail', 'issuer unavailable');
}
