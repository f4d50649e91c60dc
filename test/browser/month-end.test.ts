import { DEFAULT_PAGE_SIZE } from '@corporate-card/core/limits';
import { describe, expect, test } from 'vitest';
import {
  createAccountingCompany,
  createCompletePurchase,
  createPurchaseWithoutReceipt,
  listMonthItems,
  runExport,
  updateCoding,
} from '../support/accounting/accounting-company.ts';
import { createXeroCompany } from '../support/accounting/xero-company.ts';
import { clickButton, useWebApp, waitForHeading, waitForText } from '../support/web-app.ts';
import { DINNER } from './dinner-payment.ts';

const { server, openPage } = await useWebApp();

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

test('names the account of a booking in a table that is too narrow for its column', async () => {
  const company = await createAccountingCompany(server);
  await createCompletePurchase(company, DINNER);

  const page = await openPage('/month-end', { user: company.admin, viewport: { width: 1024, height: 800 } });

  await waitForText(page.getByRole('row', { name: DINNER.merchantName }), 'Account 4650');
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

test("quotes Xero's message for a rejected booking", async () => {
  const company = await createXeroCompany(server);
  await updateCoding(company, await createCompletePurchase(company), { account: '999' });
  await runExport(company);
  const [{ failure }] = await listMonthItems(company);

  const page = await openPage('/month-end', { user: company.admin });

  await waitForText(page, `Xero rejected the booking. Reason: “${failure.detail}”`);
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

describe('reminders', () => {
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

  test('names the number of its bookings', async () => {
    const page = await openMonthWithQueuedExport();

    await waitForText(page, 'Exporting 1 booking.');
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
