import {
  addReceipt,
  createAccountingCompany,
  createCompletePurchase,
  createPurchaseWithoutReceipt,
  DATEV_SETTINGS,
  downloadExtfRows,
  downloadFiles,
  getExport,
  listExportedIds,
  listMonthItems,
  MONTH,
  runExport,
  saveSettings,
  startExport,
  updateCoding,
} from '@corporate-card/test/support/accounting/accounting-company';
import { readCsv, readZip } from '@corporate-card/test/support/accounting/export-readers';
import { openEventStream } from '@corporate-card/test/support/event-stream';
import { useTestServer } from '@corporate-card/test/support/server';
import { describe, expect, test, vi } from 'vitest';

const server = useTestServer();

const AMOUNT = 'Umsatz (ohne Soll/Haben-Kz)';
const DIRECTION = 'Soll/Haben-Kennzeichen';
const ACCOUNT = 'Gegenkonto (ohne BU-Schlüssel)';

async function runJobsAt(now) {
  server.clock.set(now);
  await server.runJobs();
}

describe('an export started by an admin', () => {
  test('books a purchase with its account, cost centre and VAT lines', async () => {
    const company = await createAccountingCompany(server);
    const purchase = await createCompletePurchase(company, { amountMinor: 130_80 });
    const vatLines = [
      { rateBasisPoints: 7_00, grossMinor: 107_00 },
      { rateBasisPoints: 19_00, grossMinor: 23_80 },
    ];
    await updateCoding(company, purchase, { account: '4676', costCentre: 'Sales', vatLines });

    const rows = await downloadExtfRows(company, await runExport(company));

    const coding = { [ACCOUNT]: '4676', 'KOST1 - Kostenstelle': 'Sales' };
    expect(rows).toMatchObject([
      { ...coding, [AMOUNT]: '107,00', 'BU-Schlüssel': '8' },
      { ...coding, [AMOUNT]: '23,80', 'BU-Schlüssel': '9' },
    ]);
  });

  test('reports its counts when it is completed', async () => {
    const company = await createAccountingCompany(server);
    await createCompletePurchase(company);

    expect(await runExport(company)).toMatchObject({
      status: 'completed',
      itemCount: 1,
      processedCount: 1,
      failedCount: 0,
    });
  });

  test('leaves out a purchase without a receipt', async () => {
    const company = await createAccountingCompany(server);
    const complete = await createCompletePurchase(company);
    await createPurchaseWithoutReceipt(company);

    await runExport(company);

    expect(await listExportedIds(company)).toEqual([complete.id]);
  });

  test('stops counting a purchase as missing once it is exported without a receipt', async () => {
    const company = await createAccountingCompany(server);
    const purchase = await createPurchaseWithoutReceipt(company);
    await createPurchaseWithoutReceipt(company);

    await runExport(company, { itemIds: [purchase.id], includeIncomplete: true });

    expect((await company.holder.get('/transactions/summary')).body.missingReceiptCount).toBe(1);
  });

  test("includes the meal record of a purchase that is exported without the restaurant's bill", async () => {
    const company = await createAccountingCompany(server);
    const purchase = await createPurchaseWithoutReceipt(company);
    await addReceipt(company, purchase, { kind: 'business_meal_record' });

    const accountingExport = await runExport(company, { includeIncomplete: true });

    const [archive] = await downloadFiles(company, accountingExport, '.zip');
    expect([...(await readZip(archive)).keys()]).toContainEqual(expect.stringContaining(purchase.id));
  });

  test('never takes a hold, a released hold or a decline', async () => {
    const { admin, card } = await createAccountingCompany(server);
    await server.issuer.simulateAuthorization(card, { amountMinor: 20_00 });
    await server.issuer.simulateAuthorization(card, { amountMinor: 99_999_00 });
    const { issuerRef } = await server.issuer.simulateAuthorization(card, { amountMinor: 30_00 });
    await server.issuer.simulateReversal(issuerRef);

    const response = await admin.post('/accounting/exports', { month: MONTH, includeIncomplete: true });

    expect(response.body.code).toBe('nothing_to_export');
  });

  test('books a fully refunded purchase and its refund without a receipt', async () => {
    const company = await createAccountingCompany(server);
    const { issuerRef } = await createPurchaseWithoutReceipt(company, { amountMinor: 50_00 });
    await server.issuer.simulateRefund(company.card, { amountMinor: 50_00, authorizationRef: issuerRef });

    const rows = await downloadExtfRows(company, await runExport(company));

    expect(rows).toMatchObject([
      { [AMOUNT]: '50,00', [DIRECTION]: 'H' },
      { [AMOUNT]: '50,00', [DIRECTION]: 'S' },
    ]);
  });

  test('books cashback once, in the month of its credit', async () => {
    const company = await createAccountingCompany(server, { cashbackBasisPoints: 100 });
    await createPurchaseWithoutReceipt(company, { amountMinor: 200_00 });
    await runJobsAt('2027-02-05T10:00:00Z');

    const rows = await downloadExtfRows(company, await runExport(company, { month: '2027-02' }));

    const repetition = await company.admin.post('/accounting/exports', { month: '2027-02' });
    expect(rows).toMatchObject([
      { Buchungstext: 'Cashback 2027-01', [AMOUNT]: '2,00', [DIRECTION]: 'S', [ACCOUNT]: '2700' },
    ]);
    expect(repetition.body.code).toBe('nothing_to_export');
  });

  test('marks a lost receipt declaration', async () => {
    const company = await createAccountingCompany(server);
    const purchase = await createPurchaseWithoutReceipt(company, { merchantName: 'Taxi Nord' });
    await addReceipt(company, purchase, { kind: 'lost_receipt_declaration' });

    const rows = await downloadExtfRows(company, await runExport(company));

    expect(rows).toMatchObject([{ Buchungstext: 'Eigenbeleg: Taxi Nord, Lena Brandt' }]);
  });

  test('writes a CSV file and a ZIP of receipts for other software', async () => {
    const company = await createAccountingCompany(server, {
      currency: 'GBP',
      settings: { exportTarget: 'csv' },
    });
    await createCompletePurchase(company, { amountMinor: 12_50 });

    const completedExport = await runExport(company);

    const [csv] = await downloadFiles(company, completedExport, '.csv');
    const [zip] = await downloadFiles(company, completedExport, '.zip');
    const [fileName] = (await readZip(zip)).keys();
    expect(readCsv(csv)).toMatchObject([{ Amount: '12.50', Currency: 'GBP', 'Receipt files': fileName }]);
  });

  test('downloads unchanged after the settings change', async () => {
    const company = await createAccountingCompany(server);
    await createCompletePurchase(company);
    const completedExport = await runExport(company);
    const originalFiles = await downloadFiles(company, completedExport, '');

    await saveSettings(company, { ...DATEV_SETTINGS, chartOfAccounts: 'SKR04' });

    expect(await downloadFiles(company, completedExport, '')).toEqual(originalFiles);
  });

  test('announces more than 50 locked transactions with one event', async () => {
    const company = await createAccountingCompany(server);
    for (let index = 0; index < 51; index++)
      await createPurchaseWithoutReceipt(company, { amountMinor: 1_00 });
    await server.context.liveEvents.flush();
    const stream = await openEventStream(server, company.holder);

    await startExport(company, { includeIncomplete: true });

    await stream.waitForEvent(({ topic }) => topic === 'transactions');
    expect(stream.events.filter(({ transaction }) => transaction?.exportedAt)).toEqual([]);
  });

  test('requires saved settings', async () => {
    const { admin } = await createAccountingCompany(server, { settings: null });

    const response = await admin.post('/accounting/exports', { month: MONTH });

    expect(response.body.code).toBe('accounting_not_configured');
  });
});

describe('concurrent requests', () => {
  test('export each transaction once', async () => {
    const company = await createAccountingCompany(server);
    const purchases = [await createCompletePurchase(company), await createCompletePurchase(company)];

    await Promise.all([1, 2, 3].map(() => company.admin.post('/accounting/exports', { month: MONTH })));
    await server.runJobs();

    expect(await listExportedIds(company)).toEqual(purchases.map(({ id }) => id));
  });

  test('put a comment into the export or reject it', async () => {
    const company = await createAccountingCompany(server);
    const purchases = [];
    for (let index = 0; index < 10; index++) purchases.push(await createCompletePurchase(company));

    const [startedExport, ...responses] = await Promise.all([
      startExport(company),
      ...purchases.map(({ id }) => company.holder.put(`/transactions/${id}/comment`, { comment: 'Late' })),
    ]);
    await server.runJobs();

    const rows = await downloadExtfRows(company, await getExport(company, startedExport));
    expect(rows.map((row) => (row['Beleginfo - Inhalt 4'] === 'Late' ? 200 : 409))).toEqual(
      responses.map(({ status }) => status),
    );
  });
});

describe('a failure', () => {
  async function failWithMissingFile() {
    const company = await createAccountingCompany(server);
    const purchase = await createPurchaseWithoutReceipt(company);
    const receipt = await addReceipt(company, purchase);
    await server.context.fileStorage.deleteFile(receipt.storagePath);
    await runExport(company);
    return { company, purchase, receipt };
  }

  test('of one transaction is listed with its cause', async () => {
    const { company } = await failWithMissingFile();

    expect(await listMonthItems(company)).toMatchObject([
      { status: 'failed', failure: { code: 'receipt_unreadable' } },
    ]);
  });

  test('of one transaction can be corrected and retried', async () => {
    const { company, purchase, receipt } = await failWithMissingFile();
    await company.holder.delete(`/receipts/${receipt.id}`);
    await addReceipt(company, purchase);

    await runExport(company, { itemIds: [purchase.id] });

    expect(await listExportedIds(company)).toEqual([purchase.id]);
  });

  test('of one transaction becomes a missing receipt when its receipt is deleted', async () => {
    const { company, receipt } = await failWithMissingFile();

    await company.holder.delete(`/receipts/${receipt.id}`);

    expect(await listMonthItems(company)).toMatchObject([{ status: 'missing_receipt', failure: null }]);
  });

  test('of the file storage only delays the export', async () => {
    const company = await createAccountingCompany(server);
    const purchase = await createCompletePurchase(company);
    await server.runJobs();
    vi.spyOn(server.context.fileStorage, 'writeFile').mockRejectedValueOnce(new Error('Storage is down'));
    const delayedExport = await runExport(company);

    await server.runJobs();

    expect(delayedExport).toMatchObject({ status: 'queued', failure: { code: 'export_interrupted' } });
    expect(await listExportedIds(company)).toEqual([purchase.id]);
  });
});

describe('a scheduled export', () => {
  function createScheduledCompany(schedule) {
    return createAccountingCompany(server, { settings: { ...DATEV_SETTINGS, schedule } });
  }

  test('does not run before the 5th', async () => {
    const company = await createScheduledCompany('monthly');
    await createCompletePurchase(company);

    await runJobsAt('2027-02-04T22:30:00Z');

    expect(await listExportedIds(company)).toEqual([]);
  });

  test('takes only earlier months when it is monthly', async () => {
    const company = await createScheduledCompany('monthly');
    const januaryPurchase = await createCompletePurchase(company);
    server.clock.set('2027-02-01T10:00:00Z');
    await createCompletePurchase(company);

    await runJobsAt('2027-02-04T23:30:00Z');

    expect(await listExportedIds(company)).toEqual([januaryPurchase.id]);
  });

  test('waits until the last edit is three days old', async () => {
    const company = await createScheduledCompany('daily');
    const [unedited, edited] = [await createCompletePurchase(company), await createCompletePurchase(company)];
    server.clock.set('2027-01-15T10:00:00Z');
    await company.holder.put(`/transactions/${edited.id}/comment`, { comment: 'Client visit' });

    await runJobsAt('2027-01-17T11:00:00Z');

    expect(await listExportedIds(company)).toEqual([unedited.id]);
  });

  test('links its email to the month of a failed item', async () => {
    const company = await createScheduledCompany('monthly');
    const receipt = await addReceipt(company, await createPurchaseWithoutReceipt(company));
    await server.context.fileStorage.deleteFile(receipt.storagePath);

    await runJobsAt('2027-03-05T10:00:00Z');

    const email = server.smtpSink
      .listEmails(company.admin.email)
      .find(({ subject }) => subject.includes('export'));
    expect(email.text).toContain('/month-end?month=2027-01&status=failed');
  });

  test("the email says that its count of missing receipts goes beyond the export's month", async () => {
    const company = await createScheduledCompany('monthly');
    await createCompletePurchase(company);
    server.clock.set('2027-02-02T10:00:00Z');
    await createPurchaseWithoutReceipt(company);

    await runJobsAt('2027-02-05T10:00:00Z');
    await server.runJobs();

    const [email] = server.smtpSink.listEmails(company.admin.email);
    expect(email.text).toContain('Receipts missing, all months: 1');
  });

  test('sends the admin one email with a link to the download', async () => {
    const company = await createScheduledCompany('monthly');
    await createCompletePurchase(company);

    await runJobsAt('2027-02-05T10:00:00Z');
    await server.runJobs();

    const emails = server.smtpSink
      .listEmails(company.admin.email)
      .filter(({ subject }) => subject.includes('export'));
    expect(emails).toMatchObject([
      { subject: 'Your DATEV export is ready', text: expect.stringContaining('/exports') },
    ]);
  });
});
