import {
  addReceipt,
  createAccountingCompany,
  createCompletePurchase,
  createPurchaseWithoutReceipt,
  DATEV_SETTINGS,
  listMonthItems,
  MONTH,
  runExport,
  saveSettings,
  startExport,
  updateCoding,
} from '@corporate-card/test/support/accounting/accounting-company';
import { useTestServer } from '@corporate-card/test/support/server';
import { beforeAll, describe, expect, test } from 'vitest';

const server = useTestServer();

describe('a month with one transaction of each status', () => {
  let company;

  beforeAll(async () => {
    // The CSV target accepts an account that fails in the later DATEV export.
    company = await createAccountingCompany(server, {
      settings: { exportTarget: 'csv', schedule: 'manual' },
    });
    const exportedPurchase = await createCompletePurchase(company, { amountMinor: 1_00 });
    const failedPurchase = await createCompletePurchase(company, { amountMinor: 2_00 });
    await createCompletePurchase(company, { amountMinor: 3_00 });
    await createPurchaseWithoutReceipt(company, { amountMinor: 4_00 });
    const queuedPurchase = await createCompletePurchase(company, { amountMinor: 5_00 });

    await updateCoding(company, failedPurchase, { account: 'TRAVEL' });
    await saveSettings(company, DATEV_SETTINGS);
    await runExport(company, { itemIds: [exportedPurchase.id, failedPurchase.id] });
    await startExport(company, { itemIds: [queuedPurchase.id] });
  });

  test('totals the transactions of each status', async () => {
    const { body } = await company.admin.get(`/accounting/months/${MONTH}`);

    expect(body.totals).toEqual({
      exported: { count: 1, amountMinor: 1_00 },
      failed: { count: 1, amountMinor: 2_00 },
      ready: { count: 1, amountMinor: 3_00 },
      missing_receipt: { count: 1, amountMinor: 4_00 },
      exporting: { count: 1, amountMinor: 5_00 },
    });
  });

  test.each([
    { status: 'exported', amountMinor: 1_00 },
    { status: 'failed', amountMinor: 2_00 },
    { status: 'ready', amountMinor: 3_00 },
    { status: 'missing_receipt', amountMinor: 4_00 },
    { status: 'exporting', amountMinor: 5_00 },
  ])('filters by the status $status', async ({ status, amountMinor }) => {
    expect(await listMonthItems(company, `&status=${status}`)).toMatchObject([
      { status, transaction: { amountMinor } },
    ]);
  });
});

test('reports a cashback credit as exporting while its export is queued', async () => {
  const company = await createAccountingCompany(server, { cashbackBasisPoints: 100 });
  await createCompletePurchase(company, { amountMinor: 100_00 });
  server.clock.set('2027-02-08T10:00:00Z');
  await server.runJobs();

  await startExport(company, { month: '2027-02' });

  const { body } = await company.admin.get('/accounting/months/2027-02');
  expect(body.cashbackCredits).toMatchObject([{ status: 'exporting' }]);
});

test('continues the list at the cursor', async () => {
  const company = await createAccountingCompany(server);
  const older = await createPurchaseWithoutReceipt(company);
  await createPurchaseWithoutReceipt(company);
  const { body: firstPage } = await company.admin.get(`/accounting/transactions?month=${MONTH}&pageSize=1`);

  const items = await listMonthItems(company, `&cursor=${firstPage.nextCursor}`);

  expect(items).toMatchObject([{ transaction: { id: older.id } }]);
});

test("counts a payment in the month of its posting in the company's time zone", async () => {
  const company = await createAccountingCompany(server);
  const { issuerRef } = await server.issuer.simulateAuthorization(company.card, { amountMinor: 20_00 });
  server.clock.set('2027-01-31T23:30:00Z');
  await server.issuer.simulateCapture(issuerRef);

  const { body } = await company.admin.get('/accounting/transactions?month=2027-02');

  expect(body.items).toMatchObject([{ postedOn: '2027-02-01' }]);
});

test('marks a business meal record', async () => {
  const company = await createAccountingCompany(server);
  await addReceipt(company, await createPurchaseWithoutReceipt(company), { kind: 'business_meal_record' });

  expect(await listMonthItems(company)).toMatchObject([{ hasBusinessMealRecord: true }]);
});

test('marks a lost receipt declaration', async () => {
  const company = await createAccountingCompany(server);
  await addReceipt(company, await createPurchaseWithoutReceipt(company), {
    kind: 'lost_receipt_declaration',
  });

  expect(await listMonthItems(company)).toMatchObject([
    { status: 'ready', transaction: { hasLostReceiptDeclaration: true } },
  ]);
});
