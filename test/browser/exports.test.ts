import { describe, expect, test } from 'vitest';
import {
  createAccountingCompany,
  createCompletePurchase,
  DATEV_SETTINGS,
  runExport,
  saveSettings,
} from '../support/accounting/accounting-company.ts';
import { createXeroCompany } from '../support/accounting/xero-company.ts';
import { downloadFile, useWebApp, waitForHeading, waitForText } from '../support/web-app.ts';
import { DINNER } from './dinner-payment.ts';
import { assignInvalidAccount } from './invalid-account.ts';

const { server, openPage } = await useWebApp();

test('an export no longer reports a failed booking that a later export has taken', async () => {
  const company = await createAccountingCompany(server);
  await assignInvalidAccount(company, await createCompletePurchase(company, DINNER));
  await runExport(company);
  await saveSettings(company, { exportTarget: 'csv', schedule: 'manual' });
  await runExport(company);

  const page = await openPage('/exports', { user: company.admin });

  await waitForText(page, 'No bookings exported');
  expect(await page.getByText('couldn’t be exported').count()).toBe(0);
});

test('an export that lost the connection to Xero leads to the accounting settings', async () => {
  const company = await createXeroCompany(server);
  await createCompletePurchase(company);
  Object.assign(company.grant, { accessToken: null, refreshToken: null });
  await runExport(company);
  const page = await openPage('/exports', { user: company.admin });

  await page.getByRole('link', { name: 'Connect Xero' }).click();

  await waitForHeading(page, 'Accounting');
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
