import { DEFAULT_PAGE_SIZE } from '@corporate-card/core/limits';
import { describe, expect, test } from 'vitest';
import {
  addReceipt,
  createAccountingCompany,
  createCompletePurchase,
  createPurchaseWithoutReceipt,
  listMonthItems,
  runExport,
  updateCoding,
} from '../support/accounting/accounting-company.ts';
import { createXeroCompany } from '../support/accounting/xero-company.ts';
import { createTestPdf } from '../support/receipts.ts';
import { clickButton, fillFields, useWebApp, waitForHeading, waitForText } from '../support/web-app.ts';
import { assignInvalidAccount } from './invalid-account.ts';

const { server, openPage } = await useWebApp();

const DINNER = { merchantName: 'Trattoria Luna', mcc: '5812', amountMinor: 130_80 };

async function openBooking(company) {
  const page = await openPage('/month-end', { user: company.admin });
  await clickButton(page, DINNER.merchantName);
  return page.getByRole('dialog', { name: DINNER.merchantName });
}

async function openDinnerBooking() {
  const company = await createAccountingCompany(server);
  await createCompletePurchase(company, DINNER);
  return openBooking(company);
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
    const dialog = await openDinnerBooking();
    await clickButton(dialog, 'Add VAT line');
    await fillFields(dialog, { 'Gross amount 1': '100' });

    await clickButton(dialog, 'Save');

    await waitForText(dialog, 'The VAT lines must add up');
  });

  test('names the amount that no VAT line covers yet', async () => {
    const dialog = await openDinnerBooking();
    await clickButton(dialog, 'Add VAT line');

    await fillFields(dialog, { 'Gross amount 1': '100' });

    await waitForText(dialog.getByRole('status'), '€30.80 left to assign');
  });

  test('announces a saved booking', async () => {
    const dialog = await openDinnerBooking();

    await clickButton(dialog, 'Save');

    await waitForText(dialog.page().getByRole('status'), 'Booking saved');
  });

  test('Escape asks before it discards an edit', async () => {
    const dialog = await openDinnerBooking();
    await fillFields(dialog, { 'Cost centre': 'Sales' });

    await dialog.page().keyboard.press('Escape');

    await waitForHeading(dialog, 'Discard your changes?');
  });

  test('a second Escape keeps the edit', async () => {
    const dialog = await openDinnerBooking();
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

describe('a booking that is saved under the "Failed" filter', () => {
  /** The list drops the booking before the month's totals have loaded again. */
  async function saveFailedBooking() {
    const company = await createAccountingCompany(server);
    await assignInvalidAccount(company, await createCompletePurchase(company, DINNER));
    await runExport(company);
    const page = await openPage('/month-end?status=failed', { user: company.admin });
    await clickButton(page, DINNER.merchantName);
    await fillFields(page.getByRole('dialog'), { Account: '4650' });
    await page.route('**/accounting/months/*', async (route) => {
      await waitForHeading(page, 'Nothing has failed');
      await route.continue();
    });
    await clickButton(page, 'Save and export again');
    await page.getByRole('button', { name: /^Failed 0/ }).waitFor();
    await page.unrouteAll({ behavior: 'wait' });
    return page;
  }

  test('is announced', async () => {
    const page = await saveFailedBooking();

    await waitForText(page.getByRole('status'), 'Booking saved');
  });

  test('stays closed when the filter is removed', async () => {
    const page = await saveFailedBooking();

    await clickButton(page, 'Show all');

    await waitForText(page, 'Exporting…');
    expect(await page.getByRole('dialog').count()).toBe(0);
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

  test("quotes Xero's message for a rejected booking", async () => {
    const company = await createXeroCompany(server);
    await updateCoding(company, await createCompletePurchase(company), { account: '999' });
    await runExport(company);
    const [{ failure }] = await listMonthItems(company);

    const page = await openPage('/month-end', { user: company.admin });

    await waitForText(page, `Xero rejected the booking. Xero says: “${failure.detail}”`);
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

describe('a queued export', () => {
  async function openMonthWithQueuedExport() {
    const company = await createAccountingCompany(server);
    await createCompletePurchase(company, DINNER);
    const page = await openPage('/month-end', { user: company.admin });
    await clickButton(page, 'Export now');
    await clickButton(page, 'Export 1 booking');
    await page.getByRole('dialog').waitFor({ state: 'detached' });
    return page;
  }

  test('shows its booking as exporting', async () => {
    const page = await openMonthWithQueuedExport();

    expect(await page.getByRole('row', { name: DINNER.merchantName }).innerText()).toContain('Exporting…');
  });

  test('does not count as exported', async () => {
    const page = await openMonthWithQueuedExport();

    expect(
      await page
        .getByRole('button', { name: /^Exported/ })
        .locator('strong')
        .innerText(),
    ).toBe('0');
  });

  test('shows its booking as exported once it has finished', async () => {
    const page = await openMonthWithQueuedExport();

    await server.runJobs();

    await waitForText(page.getByRole('row', { name: DINNER.merchantName }), 'Exported');
  });

  test('leaves the focus on the disabled export button', async () => {
    const page = await openMonthWithQueuedExport();

    expect(await page.locator(':focus[aria-disabled]').innerText()).toBe('Export now');
  });
});
