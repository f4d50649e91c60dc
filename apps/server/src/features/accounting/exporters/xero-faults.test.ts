import {
  createCompletePurchase,
  getExport,
  listMonthItems,
  runExport,
} from '@corporate-card/test/support/accounting/accounting-company';
import { createXeroCompany } from '@corporate-card/test/support/accounting/xero-company';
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

function rateLimitNextBooking({ retryAfterSeconds }) {
  const headers = { 'retry-after': String(retryAfterSeconds) };
  server.xero.faults.push({ type: 'error', pattern: CREATE_REQUEST, status: 429, headers });
}

async function createCompanyWithPurchase() {
  const company = await createXeroCompany(server);
  await createCompletePurchase(company);
  return company;
}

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
  rateLimitNextBooking({ retryAfterSeconds: 0 });

  expect(await runExport(company)).toMatchObject({ status: 'completed', failedCount: 0 });
});

test('sends nothing until the daily rate limit ends', async () => {
  const company = await createCompanyWithPurchase();
  rateLimitNextBooking({ retryAfterSeconds: 7200 });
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

describe('an export after the access was revoked', () => {
  async function exportWithoutAccess() {
    const company = await createCompanyWithPurchase();
    Object.assign(company.grant, { accessToken: null, refreshToken: null });
    await runExport(company);
    return company;
  }

  test('marks the connection as expired', async () => {
    const { admin } = await exportWithoutAccess();

    expect((await admin.get('/accounting/xero')).body.status).toBe('expired');
  });

  test('emails the admin a link to connect again', async () => {
    const { admin } = await exportWithoutAccess();

    expect(server.smtpSink.listEmails(admin.email)).toMatchObject([
      { text: expect.stringContaining('Connect Xero') },
    ]);
  });
});
