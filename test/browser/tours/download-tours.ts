import {
  createCompletePurchase,
  DATEV_SETTINGS,
  runExport,
  saveSettings,
  startExport,
  updateCoding,
} from '../../support/accounting/accounting-company.ts';
import { createXeroCompany } from '../../support/accounting/xero-company.ts';
import { createTestCompany } from '../../support/fixtures.ts';
import { clickButton, waitForHeading, waitForText } from '../../support/web-app.ts';
import { createBusyCompany } from './busy-company.ts';
import { inspectLoadStates, inspectOutdatedState, inspectSubmitStates } from './request-states.ts';

async function tourExports({ server, createPage }, inspectState) {
  const company = await createBusyCompany(server);
  await saveSettings(company, { ...DATEV_SETTINGS, schedule: 'monthly' });
  await startExport(company, { month: '2026-12' });
  const page = await createPage({ user: company.admin });
  await inspectLoadStates(page, inspectState, {
    name: 'exports',
    path: '/accounting/',
    open: () => page.goto('/exports'),
  });
  await waitForText(page, 'couldn’t be exported');
  await inspectState(page, 'exports');
  await inspectOutdatedState(page, inspectState, 'exports');
}

async function tourXeroExports({ server, openPage }, inspectState) {
  const company = await createXeroCompany(server);
  const page = await openPage('/exports', { user: company.admin });
  await waitForHeading(page, 'No exports yet');
  await inspectState(page, 'exports-empty');

  await createCompletePurchase(company, { merchantName: 'Figma' });
  server.xero.faults.push({
    type: 'error',
    pattern: /^PUT .*BankTransactions/,
    status: 429,
    headers: { 'retry-after': '7200' },
  });
  await runExport(company);
  await page.reload();
  await waitForText(page, 'Delayed');
  await inspectState(page, 'exports-delayed');

  Object.assign(company.grant, { accessToken: null, refreshToken: null });
  server.clock.set('2027-01-14T12:05:00Z');
  await server.runJobs();
  await waitForText(page, 'The connection to Xero has ended.');
  await inspectState(page, 'exports-failed');
}

async function tourXeroRejection({ server, openPage }, inspectState) {
  const company = await createXeroCompany(server);
  await createCompletePurchase(company, { merchantName: 'Figma' });
  await runExport(company);
  const purchase = await createCompletePurchase(company, { merchantName: 'Büro Meister' });
  await updateCoding(company, purchase, { account: '999' });
  await runExport(company);

  const page = await openPage('/exports', { user: company.admin });
  await waitForText(page, '1 booking exported');
  await inspectState(page, 'exports-completed-and-rejected');
  await page.getByRole('link', { name: 'Review' }).click();
  await waitForText(page, 'Xero rejected the booking.');
  await inspectState(page, 'month-end-rejected');
}

async function tourStatements({ server, createPage, openPage }, inspectState) {
  const newCompany = await createTestCompany(server);
  const newCompanyPage = await openPage('/monthly-statements', { user: newCompany.admin });
  await waitForText(newCompanyPage, 'Nothing to pay');
  await inspectState(newCompanyPage, 'statements-first-month');

  const company = await createBusyCompany(server);
  const page = await createPage({ user: company.admin });
  await inspectLoadStates(page, inspectState, {
    name: 'statements',
    path: '/statements',
    open: () => page.goto('/monthly-statements'),
  });
  await page.getByRole('table').waitFor();
  await inspectState(page, 'statements');
  await clickButton(page, 'January 2027');
  await inspectState(page, 'statement-breakdown');
  await clickButton(page, 'Close');
  await inspectOutdatedState(page, inspectState, 'statements');
  await inspectSubmitStates(page, inspectState, {
    name: 'download',
    path: '/statements/',
    submit: () => page.getByRole('button', { name: /^PDF/ }).first().click(),
  });
}

export const DOWNLOAD_TOURS = [tourExports, tourXeroExports, tourXeroRejection, tourStatements];
