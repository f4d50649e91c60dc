import { expect, test } from 'vitest';
import { createAccountingCompany, createCompletePurchase } from '../support/accounting/accounting-company.ts';
import { clickButton, downloadFile, useWebApp, waitForText } from '../support/web-app.ts';

const { server, openPage } = await useWebApp();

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

test('shows no term of the amount due in a table that is too narrow for all of them', async () => {
  const { admin } = await createAccountingCompany(server);

  const page = await openPage('/monthly-statements', { user: admin, viewport: { width: 1220, height: 800 } });

  await page.getByRole('table').waitFor();
  expect(await page.getByRole('columnheader').allInnerTexts()).toEqual(['Month', 'Amount due', 'Downloads']);
});

test('labels the amount due in a table that is too narrow for its column', async () => {
  const company = await createAccountingCompany(server);
  await createCompletePurchase(company, { amountMinor: 100_00 });
  const viewport = { width: 320, height: 720 };

  const page = await openPage('/monthly-statements', { user: company.admin, viewport });

  expect(await page.getByRole('row', { name: /^January 2027/ }).innerText()).toContain('Amount due €100.00');
});

test("opens a statement's breakdown from its row", async () => {
  const company = await createAccountingCompany(server);
  await createCompletePurchase(company, { amountMinor: 100_00 });
  await server.issuer.simulateRefund(company.card, { amountMinor: 30_00, merchantName: 'Büro Meister' });
  const page = await openPage('/monthly-statements', { user: company.admin });

  await clickButton(page, 'January 2027');

  const amounts = page.getByRole('dialog', { name: 'January 2027 so far' }).getByRole('definition');
  await amounts.first().waitFor();
  expect(await amounts.allInnerTexts()).toEqual(['€0.00', '€100.00', '−€30.00', '€0.00', '€0.00', '€70.00']);
});

test('shows no due date in the row of a closed month with nothing to pay', async () => {
  const company = await createAccountingCompany(server);
  await server.issuer.simulateRefund(company.card, { amountMinor: 30_00, merchantName: 'Büro Meister' });
  server.clock.set('2027-02-02T10:00:00Z');

  const page = await openPage('/monthly-statements', { user: company.admin });

  await waitForText(page.getByRole('row', { name: /^January 2027/ }), 'Nothing to pay');
});
