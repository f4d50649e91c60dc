import { DEFAULT_PAGE_SIZE } from '@corporate-card/core/limits';
import { describe, expect, test } from 'vitest';
import {
  addReceipt,
  createAccountingCompany,
  createCompletePurchase,
  createPurchaseWithoutReceipt,
  DATEV_SETTINGS,
  listMonthItems,
  runExport,
  saveSettings,
} from '../support/accounting/accounting-company.ts';
import { createTestPdf } from '../support/receipts.ts';
import {
  clickButton,
  downloadFile,
  fillFields,
  useWebApp,
  waitForHeading,
  waitForText,
} from '../support/web-app.ts';
import { assignInvalidAccount } from './invalid-account.ts';

const { server, openPage } = await useWebApp();

const DINNER = { merchantName: 'Trattoria Luna', mcc: '5812', amountMinor: 130_80 };

async function openBooking(company) {
  const page = await openPage('/month-end', { user: company.admin });
  await clickButton(page, DINNER.merchantName);
  return page.getByRole('dialog', { name: DINNER.merchantName });
}

async function getSettings({ admin }) {
  return (await admin.get('/accounting/settings')).body;
}

async function saveSetup(page) {
  await clickButton(page, 'Save');
  await waitForText(page, 'All changes are saved.');
}

describe('booking', () => {
  test('saves an account, a cost centre and two VAT rates on one bill', async () => {
    const company = await createAccountingCompany(server);
    await createCompletePurchase(company, DINNER);
    const dialog = await openBooking(company);
    await clickButton(dialog, 'Add VAT line');
    await fillFields(dialog, { Account: '4654', 'Cost centre': 'Sales', 'Gross amount 1': '23,80 €' });
    await clickButton(dialog, 'Add VAT line');

    await clickButton(dialog, 'Save');

    await dialog.waitFor({ state: 'detached' });
    expect(await listMonthItems(company)).toMatchObject([
      {
        account: '4654',
        costCentre: 'Sales',
        vatLines: [
          { rateBasisPoints: 19_00, grossMinor: 23_80 },
          { rateBasisPoints: 7_00, grossMinor: 107_00 },
        ],
      },
    ]);
  });

  test('rejects VAT lines that do not add up', async () => {
    const company = await createAccountingCompany(server);
    await createCompletePurchase(company, DINNER);
    const dialog = await openBooking(company);
    await clickButton(dialog, 'Add VAT line');
    await fillFields(dialog, { 'Gross amount 1': '100' });

    await clickButton(dialog, 'Save');

    await waitForText(dialog, 'The VAT lines must add up');
    await waitForText(dialog, '€30.80 left to assign');
  });

  test('Escape asks before it discards an edit, and a second Escape keeps it', async () => {
    const company = await createAccountingCompany(server);
    await createCompletePurchase(company, DINNER);
    const dialog = await openBooking(company);
    await fillFields(dialog, { 'Cost centre': 'Sales' });
    await dialog.page().keyboard.press('Escape');
    await waitForHeading(dialog, 'Discard your changes?');

    await dialog.page().keyboard.press('Escape');

    await dialog.getByText('Discard your changes?').waitFor({ state: 'detached' });
    expect(await dialog.getByLabel('Cost centre').inputValue()).toBe('Sales');
  });

  test('shows each page of a PDF receipt', async () => {
    const company = await createAccountingCompany(server);
    await addReceipt(company, await createPurchaseWithoutReceipt(company, DINNER), {
      content: await createTestPdf({ pageCount: 2 }),
    });
    const dialog = await openBooking(company);

    await clickButton(dialog, 'Next page');

    const image = dialog.getByRole('img', { name: 'Page 2 of 2' });
    expect(
      await image.evaluate((element) => element.decode().then(() => element.naturalWidth)),
    ).toBeGreaterThan(0);
  });

  test('exports a failed booking once its cause is corrected', async () => {
    const company = await createAccountingCompany(server);
    await assignInvalidAccount(company, await createCompletePurchase(company, DINNER));
    await runExport(company);
    const dialog = await openBooking(company);
    await waitForText(dialog, 'Account TRAVEL doesn’t fit');
    await fillFields(dialog, { Account: '4650' });

    await clickButton(dialog, 'Save and export again');

    await dialog.page().getByRole('progressbar').waitFor();
    await server.runJobs();
    await waitForText(dialog.page(), '1 booking exported');
  });
});

describe('month end', () => {
  test('filters the list by status', async () => {
    const company = await createAccountingCompany(server);
    await createCompletePurchase(company, DINNER);
    await createPurchaseWithoutReceipt(company, { merchantName: 'Taxi Ruf' });
    const page = await openPage('/month-end', { user: company.admin });
    await waitForText(page, DINNER.merchantName);

    await page.getByRole('button', { name: /^Receipt missing/ }).click();

    await page.getByText(DINNER.merchantName).waitFor({ state: 'detached' });
    await waitForText(page, 'Taxi Ruf');
  });

  test('shows the next page of a long list on request', async () => {
    const company = await createAccountingCompany(server);
    await createPurchaseWithoutReceipt(company, DINNER);
    for (let index = 0; index < DEFAULT_PAGE_SIZE; index++)
      await createPurchaseWithoutReceipt(company, { amountMinor: 1_00 });
    const page = await openPage('/month-end', { user: company.admin });

    await clickButton(page, 'Show more');

    await waitForText(page, DINNER.merchantName);
    expect(await page.getByRole('button', { name: 'Show more' }).count()).toBe(0);
  });

  test('reminds everyone with a missing receipt', async () => {
    const company = await createAccountingCompany(server);
    await createPurchaseWithoutReceipt(company);
    const page = await openPage('/month-end', { user: company.admin });

    await clickButton(page, 'Remind all');

    await waitForText(page, '1 person was reminded.');
  });

  test("explains that a disabled employee's receipts get no reminder", async () => {
    const company = await createAccountingCompany(server);
    await createPurchaseWithoutReceipt(company);
    await company.admin.patch(`/employees/${company.holder.id}`, { status: 'disabled' });
    const page = await openPage('/month-end', { user: company.admin });

    await clickButton(page, 'Remind all');

    await waitForText(page, 'These receipts are from disabled employees.');
  });

  test('exports a purchase without a receipt after a warning', async () => {
    const company = await createAccountingCompany(server);
    await createPurchaseWithoutReceipt(company);
    const page = await openPage('/month-end', { user: company.admin });
    await clickButton(page, 'Export now');
    await page.getByLabel('Also export 1 purchase without a receipt').check();
    await waitForText(page, 'receipts can’t be added later');

    await clickButton(page, 'Export 1 booking');

    await page.getByRole('progressbar').waitFor();
    await server.runJobs();
    await waitForText(page, '1 booking exported');
  });

  test('loads after a retry once the server is reachable again', async () => {
    const company = await createAccountingCompany(server);
    await createCompletePurchase(company, DINNER);
    const page = await openPage('/team', { user: company.admin });
    await waitForHeading(page, 'Team');
    await page.route('**/accounting/**', (route) => route.abort());
    await page.getByRole('link', { name: 'Month end' }).click();
    await waitForText(page, 'Can’t reach the server.');
    await page.unrouteAll();

    await clickButton(page, 'Try again');

    await page.getByRole('button', { name: /^Ready 1/ }).waitFor();
    await waitForText(page, DINNER.merchantName);
  });
});

describe('setup', () => {
  test('choosing SKR04 fills in its accounts, which the admin can change', async () => {
    const company = await createAccountingCompany(server);
    const page = await openPage('/accounting-setup', { user: company.admin });
    await page.getByLabel('Chart of accounts').selectOption('SKR04');
    await fillFields(page, { Software: '6838' });

    await saveSetup(page);

    expect(await getSettings(company)).toMatchObject({
      chartOfAccounts: 'SKR04',
      categoryAccounts: { office: '6815', software: '6838' },
    });
  });

  test('asks before leaving with unsaved changes', async () => {
    const company = await createAccountingCompany(server);
    const page = await openPage('/accounting-setup', { user: company.admin });
    await fillFields(page, { Software: '4965' });

    await page.getByRole('link', { name: 'Team' }).click();

    await waitForHeading(page, 'Discard your changes?');
  });

  test('does not offer DATEV to a company that pays in pounds', async () => {
    const company = await createAccountingCompany(server, { currency: 'GBP', settings: null });

    const page = await openPage('/accounting-setup', { user: company.admin });

    expect(await page.getByRole('radio', { name: /^DATEV/ }).isDisabled()).toBe(true);
  });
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
  expect(await cells.nth(1).innerText()).toBe('€70.00');
});
