import {
  addReceipt,
  createAccountingCompany,
  createCompletePurchase,
  createPurchaseWithoutReceipt,
  runExport,
  updateCoding,
} from '../support/accounting/accounting-company.ts';
import { createTestCompany } from '../support/fixtures.ts';
import { createReceiptImage, createReceiptRows } from '../support/generated-receipts.ts';
import { assignInvalidAccount } from './invalid-account.ts';
import { clickButton, fillFields, waitForHeading, waitForText } from '../support/web-app.ts';

/** Creates a January with each status and a December that is closed but for one purchase. */
async function createBusyCompany(server) {
  const company = await createAccountingCompany(server, { cashbackBasisPoints: 100 });
  server.clock.set('2026-12-10T10:00:00Z');
  await createCompletePurchase(company, { merchantName: 'Lufthansa', mcc: '4511', amountMinor: 2_418_60 });
  server.clock.set('2027-01-08T10:00:00Z');
  await server.runJobs();
  await createCompletePurchase(company, { merchantName: 'Figma', mcc: '5734', amountMinor: 540_00 });
  const hotel = await createCompletePurchase(company, {
    merchantName: 'Hotel Arena Amsterdam',
    mcc: '7011',
    amountMinor: 487_30,
  });
  await assignInvalidAccount(company, hotel);
  await runExport(company);

  server.clock.set('2027-01-14T10:00:00Z');
  await server.issuer.simulateRefund(company.card, {
    merchantName: 'Deutsche Bahn',
    mcc: '4112',
    amountMinor: 59_90,
  });
  await createPurchaseWithoutReceipt(company, {
    merchantName: 'Bürobedarf Müller-Lüdenscheidt und Söhne',
    mcc: '5943',
    amountMinor: 1_284_60,
  });
  const dinner = await createPurchaseWithoutReceipt(company, {
    merchantName: 'Trattoria Luna',
    mcc: '5812',
    amountMinor: 46_00,
  });
  await addReceipt(company, dinner, {
    content: createReceiptImage(createReceiptRows({ date: '2027-01-14' })),
  });
  await company.holder.put(`/transactions/${dinner.id}/comment`, { comment: 'Lunch with the Hansa team' });
  await updateCoding(company, dinner, {
    costCentre: 'Sales',
    vatLines: [
      { rateBasisPoints: 7_00, grossMinor: 34_00 },
      { rateBasisPoints: 19_00, grossMinor: 12_00 },
    ],
  });
  return company;
}

async function openSection(page, name, expectedText) {
  await page.getByRole('link', { name, exact: true }).click();
  await waitForText(page, expectedText);
}

async function tourMonthEnd({ server, openPage }, inspectState) {
  const company = await createBusyCompany(server);
  const page = await openPage('/month-end', { user: company.admin });
  await waitForText(page, 'Trattoria Luna');
  await inspectState(page, 'month-end');

  for (const [merchantName, name, expectedText] of [
    ['Trattoria Luna', 'booking', 'Zoom in'],
    ['Hotel Arena Amsterdam', 'booking-failed', 'Zoom in'],
    ['Figma', 'booking-exported', 'Zoom in'],
    ['Bürobedarf Müller-Lüdenscheidt und Söhne', 'booking-without-receipt', 'can add it in the phone app'],
  ]) {
    await clickButton(page, merchantName);
    await waitForText(page, expectedText);
    await page.getByRole('status', { name: 'Loading' }).waitFor({ state: 'detached' });
    await inspectState(page, name);
    await clickButton(page, 'Close');
  }

  await clickButton(page, 'Export now');
  await page.getByRole('checkbox').check();
  await inspectState(page, 'export-confirmation');
  await page.getByRole('button', { name: /^Export \d bookings/ }).click();
  await page.getByRole('progressbar').waitFor();
  await inspectState(page, 'month-end-exporting');
  await openSection(page, 'Exports', 'couldn’t be exported');
  await inspectState(page, 'exports');
  await openSection(page, 'Statements', 'Opening balance');
  await inspectState(page, 'statements');
  await page.route('**/statements/**', (route) => route.abort());
  await page.getByRole('button', { name: /^PDF/ }).first().click();
  await waitForHeading(page, 'The download failed');
  await inspectState(page, 'download-failed');
}

async function tourEmptyPages({ server, openPage }, inspectState) {
  const company = await createTestCompany(server, { cardholderCount: 0 });
  const page = await openPage('/month-end', { user: company.admin });
  await waitForText(page, 'No transactions in');
  await inspectState(page, 'month-end-empty');
  await page.getByRole('button', { name: /^Failed/ }).click();
  await waitForHeading(page, 'Nothing has failed');
  await inspectState(page, 'month-end-empty-filter');
  await openSection(page, 'Exports', 'No exports yet');
  await inspectState(page, 'exports-empty');
  await openSection(page, 'Statements', 'Opening balance');
  await inspectState(page, 'statements-first-month');
  await openSection(page, 'Team', 'It’s just you so far');
  await inspectState(page, 'team-empty');
}

async function tourLoadingAndErrors({ server, createPage }, inspectState) {
  const company = await createTestCompany(server);
  const page = await createPage({ user: company.admin });
  const response = Promise.withResolvers();
  await page.route('**/accounting/**', async (route) => route.fulfill(await response.promise));
  await page.goto('/month-end');
  await page.getByRole('status', { name: 'Loading' }).waitFor();
  await inspectState(page, 'month-end-loading');
  response.resolve({ status: 500 });
  await waitForHeading(page, 'This didn’t load');
  await inspectState(page, 'month-end-error');
}

async function tourSetup({ server, openPage }, inspectState) {
  const company = await createTestCompany(server);
  const page = await openPage('/accounting-setup', { user: company.admin });
  await waitForText(page, 'Save to start exporting.');
  await inspectState(page, 'setup-datev');
  await fillFields(page, { 'Consultant number': '12', Hotels: 'abc' });
  await clickButton(page, 'Save');
  await waitForText(page, 'Enter up to 5 digits.');
  await inspectState(page, 'setup-field-errors');
  await page.getByRole('radio', { name: /^Xero/ }).check();
  await inspectState(page, 'setup-xero');
  await clickButton(page, 'Connect Xero');
  await page.getByLabel('Bank account in Xero').selectOption({ index: 1 });
  await inspectState(page, 'setup-xero-connected');
  await page.getByRole('link', { name: 'Team' }).click();
  await inspectState(page, 'discard-changes');
  await page.goto('/accounting-setup/xero?error=access_denied');
  await waitForHeading(page, 'Xero isn’t connected');
  await inspectState(page, 'xero-declined');
}

export const ACCOUNTING_TOURS = [tourMonthEnd, tourEmptyPages, tourLoadingAndErrors, tourSetup];
