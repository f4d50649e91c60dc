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
import { describe, expect, test } from 'vitest';
import { prefillVatLines } from './coding.ts';

const server = useTestServer();

const VAT_LINES = [
  { rateBasisPoints: 7_00, grossMinor: 107_00 },
  { rateBasisPoints: 19_00, grossMinor: 23_80 },
];

describe('settings', () => {
  test('fills in the SKR04 accounts and a monthly schedule', async () => {
    const company = await createAccountingCompany(server, { settings: null });

    const settings = await saveSettings(company, {
      exportTarget: 'datev',
      chartOfAccounts: 'SKR04',
      consultantNumber: 29098,
      clientNumber: 1,
    });

    expect(settings).toMatchObject({
      cardAccount: '3610',
      categoryAccounts: { office: '6815' },
      schedule: 'monthly',
      nextExportOn: '2027-02-05',
    });
  });

  test('extends the default accounts to the account length', async () => {
    const company = await createAccountingCompany(server);

    const settings = await saveSettings(company, { ...DATEV_SETTINGS, accountLength: 6 });

    expect(settings.categoryAccounts.office).toBe('493000');
  });

  test('accepts a consultant number typed with spaces', async () => {
    const company = await createAccountingCompany(server);

    const settings = await saveSettings(company, { ...DATEV_SETTINGS, consultantNumber: ' 29 098' });

    expect(settings.consultantNumber).toBe(29098);
  });

  test('accepts its own response unchanged', async () => {
    const company = await createAccountingCompany(server);
    const { body: settings } = await company.admin.get('/accounting/settings');

    expect(await saveSettings(company, settings)).toEqual(settings);
  });

  test.each([
    { field: 'clientNumber', change: { clientNumber: null } },
    { field: 'cardAccount', change: { cardAccount: 'CARD' } },
  ])('names $field when DATEV would reject it', async ({ field, change }) => {
    const { admin } = await createAccountingCompany(server);

    const response = await admin.put('/accounting/settings', { ...DATEV_SETTINGS, ...change });

    expect(response.body).toEqual({ code: 'validation_failed', message: expect.stringContaining(field) });
  });

  test('does not offer DATEV to a company that pays in pounds', async () => {
    const { admin } = await createAccountingCompany(server, { settings: null, currency: 'GBP' });

    const response = await admin.put('/accounting/settings', DATEV_SETTINGS);

    expect(response.body.code).toBe('datev_requires_eur');
  });
});

describe('month end', () => {
  async function createCompanyWithEachStatus() {
    const company = await createAccountingCompany(server, {
      settings: { exportTarget: 'csv', schedule: 'manual' },
    });
    await createCompletePurchase(company, { amountMinor: 1_00 });
    await updateCoding(company, await createCompletePurchase(company, { amountMinor: 2_00 }), {
      account: 'TRAVEL',
    });
    await saveSettings(company, DATEV_SETTINGS);
    await runExport(company);
    await createCompletePurchase(company, { amountMinor: 3_00 });
    await createPurchaseWithoutReceipt(company, { amountMinor: 4_00 });
    const queuedPurchase = await createCompletePurchase(company, { amountMinor: 5_00 });
    await startExport(company, { itemIds: [queuedPurchase.id] });
    return company;
  }

  test('totals the transactions of each status', async () => {
    const { admin } = await createCompanyWithEachStatus();

    const { body } = await admin.get(`/accounting/months/${MONTH}`);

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
    const company = await createCompanyWithEachStatus();

    expect(await listMonthItems(company, `&status=${status}`)).toMatchObject([
      { status, transaction: { amountMinor } },
    ]);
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
});

describe('coding', () => {
  test("uses the account of the merchant's category", async () => {
    const company = await createAccountingCompany(server, {
      settings: { ...DATEV_SETTINGS, categoryAccounts: { hotels: '4676' } },
    });
    await createPurchaseWithoutReceipt(company, { mcc: '7011' });

    expect(await listMonthItems(company)).toMatchObject([{ account: '4676', isDefaultAccount: true }]);
  });

  test('rejects VAT lines that do not add up to the amount', async () => {
    const company = await createAccountingCompany(server);
    const purchase = await createPurchaseWithoutReceipt(company, { amountMinor: 130_81 });

    const response = await updateCoding(company, purchase, { vatLines: VAT_LINES });

    expect(response.body.code).toBe('vat_sum_mismatch');
  });

  test('rejects an account that DATEV would reject', async () => {
    const company = await createAccountingCompany(server);

    const response = await updateCoding(company, await createPurchaseWithoutReceipt(company), {
      account: '493000',
    });

    expect(response.body.code).toBe('account_invalid');
  });

  test('keeps showing the exported account after the mapping changes', async () => {
    const company = await createAccountingCompany(server);
    await createCompletePurchase(company, { mcc: '5943' });
    await runExport(company);

    await saveSettings(company, { ...DATEV_SETTINGS, chartOfAccounts: 'SKR04' });

    expect(await listMonthItems(company)).toMatchObject([{ account: '4930' }]);
  });

  test('accepts unchanged values after the export', async () => {
    const company = await createAccountingCompany(server);
    const purchase = await createCompletePurchase(company);
    await updateCoding(company, purchase, { costCentre: 'Sales' });
    await runExport(company);

    expect(await updateCoding(company, purchase, { costCentre: 'Sales' })).toMatchObject({ status: 200 });
  });

  test('rejects a change after the export', async () => {
    const company = await createAccountingCompany(server);
    const purchase = await createCompletePurchase(company);
    await runExport(company);

    const response = await updateCoding(company, purchase, { costCentre: 'Sales' });

    expect(response.body.code).toBe('transaction_exported');
  });
});

describe('VAT lines from a receipt', () => {
  async function addReceiptWithVat(company, transaction, currency = 'EUR') {
    const receipt = await addReceipt(company, transaction);
    await prefillVatLines(server.context.database, {
      transactionId: transaction.id,
      receiptId: receipt.id,
      currency,
      vatLines: VAT_LINES,
    });
    return receipt;
  }

  async function createCompanyWithPurchase() {
    const company = await createAccountingCompany(server);
    return { company, purchase: await createPurchaseWithoutReceipt(company, { amountMinor: 130_80 }) };
  }

  test('prefill the coding', async () => {
    const { company, purchase } = await createCompanyWithPurchase();

    await addReceiptWithVat(company, purchase);

    expect(await listMonthItems(company)).toMatchObject([{ vatLines: VAT_LINES, vatSource: 'receipt' }]);
  });

  test("do not replace an admin's lines", async () => {
    const { company, purchase } = await createCompanyWithPurchase();
    const vatLines = [{ rateBasisPoints: 0, grossMinor: 130_80 }];
    await updateCoding(company, purchase, { vatLines });

    await addReceiptWithVat(company, purchase);

    expect(await listMonthItems(company)).toMatchObject([{ vatLines, vatSource: 'admin' }]);
  });

  test('are ignored in another currency', async () => {
    const { company, purchase } = await createCompanyWithPurchase();

    await addReceiptWithVat(company, purchase, 'CHF');

    expect(await listMonthItems(company)).toMatchObject([{ vatLines: [] }]);
  });

  test('no longer apply after the receipt is deleted', async () => {
    const { company, purchase } = await createCompanyWithPurchase();
    const receipt = await addReceiptWithVat(company, purchase);

    await company.holder.delete(`/receipts/${receipt.id}`);

    expect(await listMonthItems(company)).toMatchObject([{ vatLines: [], vatSource: null }]);
  });

  test('no longer apply after the hold is captured for another amount', async () => {
    const company = await createAccountingCompany(server);
    const { issuerRef } = await server.issuer.simulateAuthorization(company.card, { amountMinor: 130_80 });
    const { body } = await company.holder.get('/transactions');
    await addReceiptWithVat(company, body.items[0]);

    await server.issuer.simulateCapture(issuerRef, { amountMinor: 140_00 });

    expect(await listMonthItems(company)).toMatchObject([{ vatLines: [] }]);
  });
});

describe('the coding of a linked refund', () => {
  const SINGLE_RATE = [{ rateBasisPoints: 19_00, grossMinor: 130_80 }];

  async function refundCodedPurchase(refundedMinor, coding) {
    const company = await createAccountingCompany(server);
    const purchase = await createCompletePurchase(company, { amountMinor: 130_80, mcc: '5943' });
    await updateCoding(company, purchase, coding);
    const { merchantName, issuerRef: authorizationRef } = purchase;
    await server.issuer.simulateRefund(company.card, {
      amountMinor: refundedMinor,
      merchantName,
      authorizationRef,
    });
    const items = await listMonthItems(company);
    return { company, refund: items.find(({ transaction }) => transaction.kind === 'refund') };
  }

  test("takes the purchase's account and cost centre", async () => {
    const { refund } = await refundCodedPurchase(30_00, { account: '4985', costCentre: 'Sales' });

    expect(refund).toMatchObject({ account: '4985', costCentre: 'Sales' });
  });

  test('reverses all VAT lines for a full refund', async () => {
    const { refund } = await refundCodedPurchase(130_80, { vatLines: VAT_LINES });

    expect(refund.vatLines).toEqual(VAT_LINES);
  });

  test("applies the purchase's only rate to a partial refund", async () => {
    const { refund } = await refundCodedPurchase(30_00, { vatLines: SINGLE_RATE });

    expect(refund.vatLines).toEqual([{ rateBasisPoints: 19_00, grossMinor: 30_00 }]);
  });

  test('does not guess the split of a partial refund between two rates', async () => {
    const { refund } = await refundCodedPurchase(30_00, { vatLines: VAT_LINES });

    expect(refund.vatLines).toEqual([]);
  });

  test("gives way to an admin's edit", async () => {
    const { company, refund } = await refundCodedPurchase(30_00, { account: '4985', vatLines: SINGLE_RATE });

    const { body } = await updateCoding(company, refund.transaction, { account: null, vatLines: [] });

    expect(body).toMatchObject({ account: '4930', vatLines: [] });
  });
});
