import {
  createAccountingCompany,
  createCompletePurchase,
  createPurchaseWithoutReceipt,
  getExport,
  listMonthItems,
  MONTH,
  runExport,
  updateCoding,
} from '@corporate-card/test/support/accounting/accounting-company';
import { authorizeXero, createXeroCompany } from '@corporate-card/test/support/accounting/xero-company';
import { createMockOrganisation } from '@corporate-card/dev/xero/mock-organisation';
import { useTestServer } from '@corporate-card/test/support/server';
import { describe, expect, test } from 'vitest';

const server = useTestServer();

const CREATE_REQUEST = /^PUT .*BankTransactions/;
const UPLOAD_REQUEST = /^POST .*Attachments/;

function dropResponse(pattern) {
  server.xero.faults.push({ type: 'timeout', pattern, onProcessed: (request) => request.socket.destroy() });
}

function rejectNextUpload() {
  server.xero.faults.push({
    type: 'error',
    pattern: UPLOAD_REQUEST,
    status: 400,
    body: { Message: 'Rejected' },
  });
}

async function createCompanyWithPurchase(payment = {}) {
  const company = await createXeroCompany(server);
  return { ...company, purchase: await createCompletePurchase(company, payment) };
}

describe('the connection', () => {
  test('selects the only organisation', async () => {
    const { admin, organisation } = await createXeroCompany(server);

    const { body } = await admin.get('/accounting/xero');

    expect(body).toMatchObject({ status: 'connected', organisationId: organisation.tenantId });
  });

  test('leaves the choice between several organisations to the admin', async () => {
    const company = await createAccountingCompany(server);
    const { callback, grant } = await authorizeXero(company);
    grant.organisations.push(createMockOrganisation('Another client'));

    const { body } = await company.admin.post('/accounting/xero/connection', callback);

    expect(body).toMatchObject({
      organisationId: null,
      organisations: [{ name: 'Demo Company' }, { name: 'Another client' }],
    });
  });

  test('rejects a callback that another user started', async () => {
    const { callback } = await authorizeXero(await createAccountingCompany(server));
    const { admin } = await createAccountingCompany(server);

    const response = await admin.post('/accounting/xero/connection', callback);

    expect(response.body.code).toBe('xero_authorization_invalid');
  });

  test('stores no token in plain text', async () => {
    const { companyId, grant } = await createXeroCompany(server);

    const row = await server.context.database
      .selectFrom('xeroConnections')
      .selectAll()
      .where('companyId', '=', companyId)
      .executeTakeFirstOrThrow();

    expect(JSON.stringify(row)).not.toMatch(new RegExp(`${grant.accessToken}|${grant.refreshToken}`));
  });

  test('survives concurrent requests across two token rotations', async () => {
    const { admin } = await createXeroCompany(server);
    const statuses = [];

    for (const now of ['2027-01-14T11:00:00Z', '2027-01-14T12:00:00Z']) {
      server.clock.set(now);
      const responses = await Promise.all([1, 2].map(() => admin.get('/accounting/xero/accounts')));
      statuses.push(...responses.map(({ status }) => status));
    }

    expect(statuses).toEqual([200, 200, 200, 200]);
  });

  test('refreshes an access token that Xero rejects early', async () => {
    const { admin, grant } = await createXeroCompany(server);
    grant.accessToken = null;

    expect(await admin.get('/accounting/xero/accounts')).toMatchObject({ status: 200 });
  });

  test('refreshes tokens that were unused for 30 days', async () => {
    const { grant } = await createXeroCompany(server);
    const { refreshToken } = grant;
    server.clock.set('2027-02-14T10:00:00Z');

    await server.runJobs();

    expect(grant.refreshToken).not.toBe(refreshToken);
  });

  test('is removed at Xero too when the admin disconnects', async () => {
    const { admin, grant } = await createXeroCompany(server);

    const { body } = await admin.delete('/accounting/xero/connection');

    expect(body.status).toBe('disconnected');
    expect(grant.organisations).toEqual([]);
  });

  test('is required for an export', async () => {
    const { admin } = await createAccountingCompany(server, { settings: { exportTarget: 'xero' } });

    const response = await admin.post('/accounting/exports', { month: MONTH });

    expect(response.body.code).toBe('xero_not_connected');
  });
});

describe('an export', () => {
  test('books a purchase as spent money with its receipt', async () => {
    const company = await createCompanyWithPurchase({
      amountMinor: 26_87,
      merchantName: 'Papeterie Lang',
      mcc: '5943',
    });

    await runExport(company);

    expect(company.organisation.bankTransactions).toMatchObject([
      {
        Type: 'SPEND',
        Date: '2027-01-14',
        Reference: company.purchase.id,
        Contact: { Name: 'Papeterie Lang' },
        LineAmountTypes: 'NoTax',
        LineItems: [{ UnitAmount: 26.87, AccountCode: '461' }],
        HasAttachments: true,
      },
    ]);
  });

  test('books a refund as received money', async () => {
    const company = await createXeroCompany(server);
    await server.issuer.simulateRefund(company.card, { amountMinor: 30_00 });

    await runExport(company);

    expect(company.organisation.bankTransactions).toMatchObject([
      { Type: 'RECEIVE', LineItems: [{ UnitAmount: 30 }] },
    ]);
  });

  test("books each VAT line with the organisation's input tax rate", async () => {
    const company = await createCompanyWithPurchase({ amountMinor: 30_00 });
    const vatLines = [
      { rateBasisPoints: 7_00, grossMinor: 10_00 },
      { rateBasisPoints: 19_00, grossMinor: 20_00 },
    ];
    await updateCoding(company, company.purchase, { vatLines });

    await runExport(company);

    expect(company.organisation.bankTransactions).toMatchObject([
      { LineAmountTypes: 'Inclusive', LineItems: [{ TaxType: 'RRINPUT' }, { TaxType: 'INPUT2' }] },
    ]);
  });

  test('fails a transaction whose VAT rate the organisation lacks', async () => {
    const company = await createCompanyWithPurchase({ amountMinor: 20_00 });
    await updateCoding(company, company.purchase, {
      vatLines: [{ rateBasisPoints: 8_10, grossMinor: 20_00 }],
    });

    await runExport(company);

    expect(await listMonthItems(company)).toMatchObject([
      { failure: { code: 'tax_rate_missing', detail: '8.1%' } },
    ]);
  });

  test('books the other transactions when Xero rejects one', async () => {
    const company = await createCompanyWithPurchase();
    await updateCoding(company, await createCompletePurchase(company), { account: '999' });

    await runExport(company);

    expect(await listMonthItems(company)).toMatchObject([
      { status: 'failed', failure: { code: 'booking_rejected', detail: expect.stringContaining("'999'") } },
      { status: 'exported', transaction: { id: company.purchase.id } },
    ]);
  });

  test('retries a rejected purchase that the admin exported without a receipt', async () => {
    const company = await createXeroCompany(server);
    const purchase = await createPurchaseWithoutReceipt(company);
    await updateCoding(company, purchase, { account: '999' });
    await runExport(company, { includeIncomplete: true });
    await updateCoding(company, purchase, { account: '429' });

    await runExport(company, { itemIds: [purchase.id] });

    expect(company.organisation.bankTransactions).toMatchObject([{ Reference: purchase.id }]);
  });

  test('sends more transactions than fit into one batch', async () => {
    const company = await createXeroCompany(server);
    for (let index = 0; index < 41; index++)
      await server.issuer.simulateRefund(company.card, { amountMinor: 1_00 });

    const completedExport = await runExport(company);

    expect(completedExport).toMatchObject({ status: 'completed', processedCount: 41 });
    expect(company.organisation.bankTransactions).toHaveLength(41);
  });

  test('runs daily by default', async () => {
    const company = await createXeroCompany(server, { settings: { schedule: undefined } });
    await createCompletePurchase(company);
    server.clock.set('2027-01-17T11:00:00Z');

    await server.runJobs();

    expect(company.organisation.bankTransactions).toHaveLength(1);
  });
});

describe('a fault at Xero', () => {
  test.each([
    { step: 'booking', pattern: CREATE_REQUEST },
    { step: 'attachment', pattern: UPLOAD_REQUEST },
  ])('duplicates nothing when the response to the $step is lost', async ({ pattern }) => {
    const company = await createCompanyWithPurchase();
    dropResponse(pattern);
    const interruptedExport = await runExport(company);

    await server.runJobs();

    expect(interruptedExport.failure.code).toBe('xero_unavailable');
    expect(await getExport(company, interruptedExport)).toMatchObject({
      status: 'completed',
      failedCount: 0,
    });
    expect(company.organisation).toMatchObject({
      bankTransactions: { length: 1 },
      attachments: { length: 1 },
    });
  });

  test('sends only the receipt again after a rejected attachment', async () => {
    const company = await createCompanyWithPurchase();
    rejectNextUpload();
    const firstExport = await runExport(company);

    await runExport(company);

    expect(firstExport.failedCount).toBe(1);
    expect(company.organisation).toMatchObject({
      bankTransactions: { length: 1 },
      attachments: { length: 1 },
    });
  });

  test('completes an item whose rejected receipt the admin attached in Xero', async () => {
    const company = await createCompanyWithPurchase();
    rejectNextUpload();
    await runExport(company);
    const { bankTransactions, attachments } = company.organisation;
    bankTransactions[0].HasAttachments = true;
    attachments.push({ bankTransactionId: bankTransactions[0].BankTransactionID, fileName: 'scan.pdf' });

    const retry = await runExport(company);

    expect(retry.failedCount).toBe(0);
    expect(attachments).toHaveLength(1);
  });

  test('repeats a request after a short rate limit', async () => {
    const company = await createCompanyWithPurchase();
    server.xero.faults.push({
      type: 'error',
      pattern: CREATE_REQUEST,
      status: 429,
      headers: { 'retry-after': '0' },
    });

    expect(await runExport(company)).toMatchObject({ status: 'completed', failedCount: 0 });
  });

  test('sends nothing until the daily rate limit ends', async () => {
    const company = await createCompanyWithPurchase();
    server.xero.faults.push({
      type: 'error',
      pattern: CREATE_REQUEST,
      status: 429,
      headers: { 'retry-after': '7200' },
    });
    await runExport(company);
    const bookingCounts = [];

    for (const now of ['2027-01-14T11:55:00Z', '2027-01-14T12:05:00Z']) {
      server.clock.set(now);
      await server.runJobs();
      bookingCounts.push(company.organisation.bankTransactions.length);
    }

    expect(bookingCounts).toEqual([0, 1]);
  });

  test('fails the export after twelve attempts', async () => {
    const company = await createCompanyWithPurchase();
    server.xero.faults.push(
      ...Array.from({ length: 12 }, () => ({ type: 'error', pattern: CREATE_REQUEST, status: 503 })),
    );
    await runExport(company);

    for (let runCount = 0; runCount < 12; runCount++) await server.runJobs();

    expect(await listMonthItems(company)).toMatchObject([
      { status: 'failed', failure: { code: 'xero_unavailable' } },
    ]);
  });

  test('asks the admin to connect again after the access is revoked', async () => {
    const company = await createCompanyWithPurchase();
    Object.assign(company.grant, { accessToken: null, refreshToken: null });

    await runExport(company);

    expect((await company.admin.get('/accounting/xero')).body.status).toBe('expired');
    expect(server.smtpSink.listEmails(company.admin.email)).toMatchObject([
      { text: expect.stringContaining('Connect Xero') },
    ]);
  });
});
