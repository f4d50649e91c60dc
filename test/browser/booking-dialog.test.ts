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
import { createTestPdf } from '../support/receipts.ts';
import { clickButton, fillFields, useWebApp, waitForHeading, waitForText } from '../support/web-app.ts';
import { DINNER } from './dinner-payment.ts';
import { assignInvalidAccount } from './invalid-account.ts';
import { NARROW_VIEWPORT } from './overflow.ts';

const { server, openPage } = await useWebApp();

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

test('prefills a gross amount with a decimal comma in German', async () => {
  const company = await createAccountingCompany(server);
  await updateCoding(company, await createCompletePurchase(company, DINNER), {
    vatLines: [{ rateBasisPoints: 19_00, grossMinor: DINNER.amountMinor }],
  });
  const page = await openPage('/month-end', { user: company.admin, locale: 'de-DE' });

  await clickButton(page, DINNER.merchantName);

  expect(await page.getByLabel('Bruttobetrag 1').inputValue()).toBe('130,80');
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

test('shows a failed save without scrolling in a narrow window', async () => {
  const dialog = await openDinnerBooking();
  await dialog.page().setViewportSize(NARROW_VIEWPORT);
  await dialog.page().route('**/accounting/transactions/**', (route) => route.abort());

  await dialog.getByLabel('Cost centre').press('Enter');

  const { y, height } = await dialog.getByText('Can’t reach the server.').boundingBox();
  expect(y + height).toBeLessThan(NARROW_VIEWPORT.height);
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
