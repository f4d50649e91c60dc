import { describe, expect, test } from 'vitest';
import {
  createAccountingCompany,
  createCompletePurchase,
  DATEV_SETTINGS,
  runExport,
  saveSettings,
} from '../support/accounting/accounting-company.ts';
import { downloadFile, useWebApp, waitForText } from '../support/web-app.ts';
import { assignInvalidAccount } from './invalid-account.ts';

const { server, openPage } = await useWebApp();

const DINNER = { merchantName: 'Trattoria Luna', mcc: '5812', amountMinor: 130_80 };

test('an export no longer reports a failed booking that a later export has taken', async () => {
  const company = await createAccountingCompany(server);
  await assignInvalidAccount(company, await createCompletePurchase(company, DINNER));
  await runExport(company);
  await saveSettings(company, { exportTarget: 'csv', schedule: 'manual' });
  await runExport(company);

  const page = await openPage('/exports', { user: company.admin });

  await waitForText(page, 'No booking exported');
  expect(await page.getByText('couldn’t be exported').count()).toBe(0);
});

test('downloads a past export', async () => {
  const company = await createAccountingCompany(server);
  await createCompletePurchase(company);
  const { files } = await runExport(company);
  const { name, downloadPath } = files.find((file) => file.name.endsWith('.csv'));
  const page = await openPage('/exports', { user: company.admin });

  const file = await downloadFile(page, /^Bookings/);

  expect(file).toEqual({
    name,
    content: (await company.admin.get(downloadPath)).body,
  });
});

describe('a scheduled export of two months', () => {
  async function openExports({ hasInvalidAccount = false } = {}) {
    const company = await createAccountingCompany(server);
    const januaryPurchase = await createCompletePurchase(company, DINNER);
    if (hasInvalidAccount) await assignInvalidAccount(company, januaryPurchase);
    await saveSettings(company, { ...DATEV_SETTINGS, schedule: 'monthly' });
    server.clock.set('2027-02-10T10:00:00Z');
    await createCompletePurchase(company);
    server.clock.set('2027-03-05T10:00:00Z');
    await server.runJobs();
    return openPage('/exports', { user: company.admin });
  }

  test('offers each of its files', async () => {
    const page = await openExports();

    const names = [];
    for (const label of [/^Bookings 1/, /^Receipts 1/, /^Bookings 2/, /^Receipts 2/])
      names.push((await downloadFile(page, label)).name);

    expect(names).toEqual([
      expect.stringMatching(/^EXTF_.*2027-01/),
      expect.stringMatching(/^Belege_2027-01/),
      expect.stringMatching(/^EXTF_.*2027-02/),
      expect.stringMatching(/^Belege_2027-02/),
    ]);
  });

  test('leads to the month of its failed booking', async () => {
    const page = await openExports({ hasInvalidAccount: true });

    await page.getByRole('link', { name: 'Review' }).click();

    await waitForText(page, DINNER.merchantName);
  });
});

test('downloads a statement as a PDF', async () => {
  const company = await createAccountingCompany(server);
  await createCompletePurchase(company);
  const page = await openPage('/monthly-statements', { user: company.admin });

  const { name, content } = await downloadFile(page, /^PDF/);

  expect(name).toBe('statement-2027-01.pdf');
  expect(content.subarray(0, 5).toString()).toBe('%PDF-');
});

test("subtracts refunds from the purchases in a statement's row", async () => {
  const company = await createAccountingCompany(server);
  await createCompletePurchase(company, { amountMinor: 100_00 });
  await server.issuer.simulateRefund(company.card, { amountMinor: 30_00, merchantName: 'Büro Meister' });

  const page = await openPage('/monthly-statements', { user: company.admin });

  const cells = page.getByRole('row', { name: /January 2027/ }).getByRole('cell');
  expect(await cells.nth(2).innerText()).toBe('€70.00');
});

test("shows the previous month's amount as the opening balance in a statement's row", async () => {
  const company = await createAccountingCompany(server);
  await createCompletePurchase(company, { amountMinor: 100_00 });
  server.clock.set('2027-02-02T10:00:00Z');

  const page = await openPage('/monthly-statements', { user: company.admin });

  const cells = page.getByRole('row', { name: /^February 2027/ }).getByRole('cell');
  expect(await cells.nth(1).innerText()).toBe('€100.00');
});
