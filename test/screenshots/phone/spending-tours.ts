import { randomUUID } from 'node:crypto';
import { createTestCard, createTestCompany } from '../../support/fixtures.ts';
import { exportTestTransaction } from '../../support/receipts.ts';
import { getDemoUser } from '../demo-data.ts';

const FEED_URL_PATTERN = /\/transactions\b/;

async function captureTransaction(phone, merchantPattern, state) {
  await phone.press(merchantPattern);
  await phone.captureScreen('TransactionDetail', state);
  await phone.goBack();
}

export async function tourSpending({ server, startApp }) {
  const phone = await startApp(await getDemoUser(server, 'Lena'));
  await phone.captureScreen('Home');
  await phone.page.getByLabel(/^(Your cards|Deine Karten)$/).evaluate((carousel) => {
    carousel.scrollLeft = carousel.scrollWidth;
  });
  await phone.captureScreen('Home', 'last card');
  await phone.scrollContent();
  await phone.captureScreen('Home', 'end');
  await phone.openTab('transactions');
  await phone.captureScreen('Transactions');
  await phone.press('transactions:filters.allCards');
  await phone.captureScreen('Prompt', 'card filter');
  await phone.dismissSheet();
  await phone.press('transactions:filters.status');
  await phone.captureScreen('Prompt', 'status filter');
  await phone.press('transactions:statuses.settled', 'radio');
  await phone.fill('transactions:search', 'Bahn');
  await phone.captureWithKeyboard('Transactions');
  await phone.fill('transactions:search', 'Zeppelin');
  await phone.waitForText('transactions:noMatches.title');
  await phone.captureScreen('Transactions', 'no results');
  await phone.failRequests(FEED_URL_PATTERN);
  await phone.fill('transactions:search', 'Taxi');
  await phone.waitForText('transactions:incomplete');
  await phone.captureScreen('Transactions', 'search failed');
}

export async function tourSpendingLoadStates({ server, devConsole, startApp }) {
  const company = await createTestCompany(server);
  const card = await createTestCard(company);
  const { id: transactionId } = await devConsole.settlePurchase(company, card, { mcc: '5812' });
  const phone = await startApp(company.holder);
  await phone.captureLoadStates('Home', /\/(cards|transactions)\b/);
  await phone.captureLoadStates('Transactions', FEED_URL_PATTERN, () => phone.openTab('transactions'));
  await phone.captureLoadStates('TransactionDetail', FEED_URL_PATTERN, () =>
    phone.openNotification(company.holder, { type: 'transaction', transactionId }),
  );
}

export async function tourTransactionStates({ server, devConsole, startApp }) {
  const company = await createTestCompany(server);
  const card = await createTestCard(company, { monthlyLimitMinor: 1_000_00 });
  const settlePurchase = (payment) => devConsole.settlePurchase(company, card, payment);
  const authorizePayment = (payment) => devConsole.authorizePayment(card, payment);
  const resolveHold = ({ issuerRef }, action, body = {}) =>
    devConsole.callConsole('POST', `/issuer/authorizations/${issuerRef}/${action}`, body);

  const train = await settlePurchase({ merchantName: 'Deutsche Bahn', mcc: '4112', amountMinor: 89_90 });
  await exportTestTransaction(server, train);
  const dollars = { originalAmountMinor: 48_00, originalCurrency: 'USD' };
  await settlePurchase({ merchantName: 'Typeface Studio', mcc: '5734', amountMinor: 44_00, ...dollars });
  const dinner = await authorizePayment({ merchantName: 'Trattoria Sole', mcc: '5812', amountMinor: 130_00 });
  await resolveHold(dinner, 'capture', { amountMinor: 142_50 });
  const refund = { cardId: card.id, merchantName: 'Büro Meister', mcc: '5943', amountMinor: 34_90 };
  await devConsole.callConsole('POST', '/issuer/refunds', refund);
  const deposit = await authorizePayment({
    merchantName: 'Mietwagen Nord',
    mcc: '7512',
    amountMinor: 300_00,
  });
  await resolveHold(deposit, 'reverse');
  await authorizePayment({ merchantName: 'Hotel Alsterblick', mcc: '7011', amountMinor: 268_00 });
  await authorizePayment({ merchantName: 'Render Cloud', mcc: '7372', amountMinor: 620_00 });

  const phone = await startApp(company.holder);
  await phone.openTab('transactions');
  await phone.captureScreen('Transactions', 'each status');
  await captureTransaction(phone, /^Hotel/, 'pending');
  await captureTransaction(phone, /^Mietwagen/, 'reversed');
  await captureTransaction(phone, /^Büro/, 'refund');
  await captureTransaction(phone, /^Trattoria/, 'settled');
  await phone.press(/^Typeface/);
  await phone.captureScreen('TransactionDetail', 'foreign currency');
  await phone.scrollContent();
  await phone.captureScreen('TransactionDetail', 'end');
  await phone.goBack();
  await captureTransaction(phone, /^Deutsche/, 'exported');
  await phone.scrollContent(-10_000);
  await phone.press(/^Render/);
  await phone.captureScreen('TransactionDetail', 'declined');
  await phone.press('holderRequests:limit.title');
  await phone.captureScreen('RequestLimit', 'after a decline');
  await phone.captureSubmitStates('RequestLimit', /\/requests$/, () => phone.press('holderRequests:send'));
  await phone.press('holderRequests:send');
  await phone.captureScreen('TransactionDetail', 'request sent');
}

export async function tourDeclines({ server, devConsole, startApp }) {
  const company = await createTestCompany(server);
  const card = await createTestCard(company, {
    allowedCategories: ['software'],
    maxTransactionMinor: 200_00,
  });
  await devConsole.authorizePayment(card, { merchantName: 'Trattoria Sole', mcc: '5812' });
  await devConsole.authorizePayment(card, { merchantName: 'Render Cloud', mcc: '5734', amountMinor: 420_00 });
  await company.holder.post(`/cards/${card.id}/lock`);
  await devConsole.authorizePayment(card, { merchantName: 'Typeface Studio', mcc: '5734' });

  const phone = await startApp(company.holder);
  await phone.captureScreen('Home', 'locked card');
  await captureTransaction(phone, /^Typeface/, 'declined: locked');
  await captureTransaction(phone, /^Render/, 'declined: maximum');
  await captureTransaction(phone, /^Trattoria/, 'declined: category');
  await phone.captureLoadStates('SpendingRules', /\/cards\b/, async () => {
    await phone.openTab('transactions');
    await phone.press(/^Trattoria/);
    await phone.press('transactions:declines.openRules');
  });
}

export async function tourCreditAndIssuerDeclines({ server, devConsole, startApp }) {
  const company = await createTestCompany(server, { creditLimitMinor: 100_00 });
  const card = await createTestCard(company);
  await devConsole.authorizePayment(card, { merchantName: 'Render Cloud', mcc: '5734', amountMinor: 420_00 });
  // The fake issuer never declines for a reason of its own, such as a wrong PIN.
  await server.issuerEventHandlers.onPaymentEvent({
    type: 'authorization',
    authorizationRef: `iauth_${randomUUID()}`,
    issuerCardId: card.issuerCardId,
    merchant: { name: 'Trattoria Sole', mcc: '5812' },
    occurredAt: server.clock.now(),
    requests: [{ amountMinor: 46_00, declineReason: 'issuer', original: null }],
    reversedMinor: 0,
    isClosed: true,
  });

  const phone = await startApp(company.holder);
  await phone.openTab('transactions');
  await phone.captureScreen('Transactions', 'declines');
  await captureTransaction(phone, /^Render/, 'declined: credit');
  await captureTransaction(phone, /^Trattoria/, 'declined: issuer');
}

export async function tourLongValues({ server, devConsole, startApp }) {
  const company = await createTestCompany(server);
  await server.context.database
    .updateTable('companies')
    .set({ name: 'Müller & Söhne Maschinenbau GmbH' })
    .where('id', '=', company.companyId)
    .execute();
  const name = { firstName: 'Maximiliane-Charlotte', lastName: 'Leutheusser-Schnarrenberger' };
  await company.holder.patch('/me', name);
  const card = await createTestCard(company, {
    nameOnCard: 'Maximiliane Leutheusser',
    label: 'Konferenzen und internationale Messen',
    monthlyLimitMinor: 100_000_00,
  });
  const merchantName = 'Internationale Messe- und Ausstellungsgesellschaft Frankfurt';
  await devConsole.authorizePayment(card, { merchantName, amountMinor: 99_999_99 });
  await devConsole.callConsole('POST', '/issuer/captures', {
    cardId: card.id,
    merchantName: 'Donaudampfschifffahrtsgesellschaft',
    amountMinor: 123_456_78,
  });

  let phone = await startApp(company.holder);
  await phone.captureScreen('Home', 'over the limit');
  await captureTransaction(phone, /^Donau/, 'long values');
  await phone.press('ui:cardTitles.virtual');
  await phone.captureScreen('CardDetail', 'over the limit');
  await phone.goBack();
  await phone.openTab('transactions');
  await phone.captureScreen('Transactions', 'long values');
  await phone.press(/^Internationale/);
  await phone.captureScreen('TransactionDetail', 'long name');
  await phone.goBack();
  await phone.openTab('cashback');
  await phone.captureScreen('Cashback', 'long values');

  phone = await startApp(company.admin);
  await phone.openTab('admin');
  await phone.captureScreen('Admin', 'long values');
  await phone.press(/^Maximiliane/);
  await phone.captureScreen('EmployeeDetail', 'long values');
}

export async function tourEmptyStates({ server, startApp }) {
  const company = await createTestCompany(server);
  let phone = await startApp(company.holder);
  await phone.captureScreen('Home', 'no cards');
  await phone.press('holderRequests:card.title');
  await phone.captureScreen('RequestCard');
  await phone.press('holderRequests:send');
  await phone.captureScreen('Home', 'card requested');
  await phone.openTab('transactions');
  await phone.captureScreen('Transactions', 'empty');
  await phone.openTab('cashback');
  await phone.captureScreen('Cashback', 'empty');
  await createTestCard(company);
  await phone.openTab('home');
  await phone.captureScreen('Home', 'no transactions');

  phone = await startApp((await createTestCompany(server, { cardholderCount: 0 })).admin);
  await phone.captureScreen('Home', 'admin without a card');
  await phone.openTab('admin');
  await phone.captureScreen('Admin', 'new company');
  await phone.press('admin:missingReceipts');
  await phone.captureScreen('CompanyMissingReceipts', 'empty');
  await phone.goBack();
  await phone.press('admin:requests');
  await phone.captureScreen('CompanyRequests', 'empty');
}
