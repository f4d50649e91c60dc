import { createTestCard, createTestCompany, createTestPurchase } from '../../support/fixtures.ts';
import { exportTestTransaction } from '../../support/receipts.ts';
import { getDemoUser } from '../demo-data.ts';

async function captureTransaction(phone, merchantPattern, state) {
  await phone.press(merchantPattern);
  await phone.capture('TransactionDetail', state);
  await phone.goBack();
}

export async function tourSpending({ server, startApp }) {
  const phone = await startApp(await getDemoUser(server, 'Lena'));
  await phone.capture('Home');
  await phone.scroll();
  await phone.capture('Home', 'end');
  await phone.openTab('transactions');
  await phone.capture('Transactions');
  await phone.press('transactions:filters.status');
  await phone.capture('Prompt', 'status filter');
  await phone.dismissSheet();
  await phone.fill('transactions:search', 'Zeppelin');
  await phone.waitForText('transactions:noMatches.title');
  await phone.capture('Transactions', 'no results');
  await phone.openTab('cashback');
  await phone.capture('Cashback');
  await phone.scroll();
  await phone.capture('Cashback', 'end');
  await phone.press('perks:title');
  await phone.capture('Perks');
  await phone.press(/, .*, /);
  await phone.capture('PerkDetail');
}

export async function tourTransactionStates({ server, startApp }) {
  const { issuer } = server;
  const company = await createTestCompany(server);
  const card = await createTestCard(company, { monthlyLimitMinor: 1_000_00 });
  const purchase = (payment) => createTestPurchase(company, card, payment);
  const authorize = (payment) => issuer.simulateAuthorization(card, payment);

  const train = await purchase({ merchantName: 'Deutsche Bahn', mcc: '4112', amountMinor: 89_90 });
  await exportTestTransaction(server, train);
  const dollars = { originalAmountMinor: 48_00, originalCurrency: 'USD' };
  await purchase({ merchantName: 'Typeface Studio', mcc: '5734', amountMinor: 44_00, ...dollars });
  const dinner = await authorize({ merchantName: 'Trattoria Sole', mcc: '5812', amountMinor: 130_00 });
  await issuer.simulateCapture(dinner.issuerRef, { amountMinor: 142_50 });
  await issuer.simulateRefund(card, { merchantName: 'Büro Meister', mcc: '5943', amountMinor: 34_90 });
  const deposit = await authorize({ merchantName: 'Mietwagen Nord', mcc: '7512', amountMinor: 300_00 });
  await issuer.simulateReversal(deposit.issuerRef);
  await authorize({ merchantName: 'Hotel Alsterblick', mcc: '7011', amountMinor: 268_00 });
  await authorize({ merchantName: 'Render Cloud', mcc: '7372', amountMinor: 620_00 });

  const phone = await startApp(company.holder);
  await phone.openTab('transactions');
  await phone.capture('Transactions', 'each status');
  await captureTransaction(phone, /^Hotel/, 'pending');
  await captureTransaction(phone, /^Mietwagen/, 'reversed');
  await captureTransaction(phone, /^Büro/, 'refund');
  await captureTransaction(phone, /^Trattoria/, 'settled');
  await captureTransaction(phone, /^Typeface/, 'foreign currency');
  await captureTransaction(phone, /^Deutsche/, 'exported');
  await phone.scroll(-10_000);
  await phone.press(/^Render/);
  await phone.capture('TransactionDetail', 'declined');
  await phone.press('holderRequests:limit.title');
  await phone.capture('RequestLimit', 'after a decline');
  await phone.press('holderRequests:send');
  await phone.capture('TransactionDetail', 'request sent');
}

export async function tourLongValues({ server, startApp }) {
  const company = await createTestCompany(server);
  const name = { firstName: 'Maximiliane-Charlotte', lastName: 'Leutheusser-Schnarrenberger' };
  await company.holder.patch('/me', name);
  const card = await createTestCard(company, {
    nameOnCard: 'Maximiliane Leutheusser',
    label: 'Konferenzen und internationale Messen',
    monthlyLimitMinor: 100_000_00,
  });
  const merchantName = 'Internationale Messe- und Ausstellungsgesellschaft Frankfurt';
  await server.issuer.simulateAuthorization(card, { merchantName, amountMinor: 99_999_99 });
  await server.issuer.simulateForcedCapture(card, {
    merchantName: 'Donaudampfschifffahrtsgesellschaft',
    amountMinor: 123_456_78,
  });

  let phone = await startApp(company.holder);
  await phone.capture('Home', 'over the limit');
  await captureTransaction(phone, /^Donau/, 'long values');
  await phone.press('ui:cardTitles.virtual');
  await phone.capture('CardDetail', 'over the limit');
  await phone.goBack();
  await phone.openTab('transactions');
  await phone.capture('Transactions', 'long values');
  await phone.press(/^Internationale/);
  await phone.capture('TransactionDetail', 'long name');
  await phone.goBack();
  await phone.openTab('cashback');
  await phone.capture('Cashback', 'long values');

  phone = await startApp(company.admin);
  await phone.openTab('admin');
  await phone.capture('Admin', 'long values');
  await phone.press(/^Maximiliane/);
  await phone.capture('EmployeeDetail', 'long values');
}

export async function tourEmptyStates({ server, startApp }) {
  const company = await createTestCompany(server);
  let phone = await startApp(company.holder);
  await phone.capture('Home', 'no cards');
  await phone.press('holderRequests:card.title');
  await phone.capture('RequestCard');
  await phone.press('holderRequests:send');
  await phone.capture('Home', 'card requested');
  await phone.openTab('transactions');
  await phone.capture('Transactions', 'empty');
  await phone.openTab('cashback');
  await phone.capture('Cashback', 'empty');
  await createTestCard(company);
  await phone.openTab('home');
  await phone.capture('Home', 'no transactions');

  phone = await startApp((await createTestCompany(server, { cardholderCount: 0 })).admin);
  await phone.capture('Home', 'admin without a card');
  await phone.openTab('admin');
  await phone.capture('Admin', 'new company');
  await phone.press('admin:missingReceipts');
  await phone.capture('CompanyMissingReceipts', 'empty');
  await phone.goBack();
  await phone.press('admin:requests');
  await phone.capture('CompanyRequests', 'empty');
}
