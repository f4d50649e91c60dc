import {
  createAccountingCompany,
  createCompletePurchase,
  createPurchaseWithoutReceipt,
  downloadExtfRows,
  getExport,
  listExportedIds,
  MONTH,
  runExport,
  runJobsAt,
  startExport,
} from '@corporate-card/test/support/accounting/accounting-company';
import { openEventStream } from '@corporate-card/test/support/event-stream';
import { useTestServer } from '@corporate-card/test/support/server';
import { describe, expect, test } from 'vitest';

const server = useTestServer();

test('omits a purchase without a receipt', async () => {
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

test('exports no hold, released hold or decline', async () => {
  const { admin, card } = await createAccountingCompany(server);
  await server.issuer.simulateAuthorization(card, { amountMinor: 20_00 });
  await server.issuer.simulateAuthorization(card, { amountMinor: 99_999_00 });
  const { issuerRef } = await server.issuer.simulateAuthorization(card, { amountMinor: 30_00 });
  await server.issuer.simulateReversal(issuerRef);

  const response = await admin.post('/accounting/exports', { month: MONTH, includeIncomplete: true });

  expect(response.body.code).toBe('nothing_to_export');
});

test('publishes one event for more than 50 locked transactions', async () => {
  const company = await createAccountingCompany(server);
  for (let index = 0; index < 51; index++) {
    await createPurchaseWithoutReceipt(company, { amountMinor: 1_00 });
  }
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

test('does not export a cashback credit twice', async () => {
  const company = await createAccountingCompany(server, { cashbackBasisPoints: 100 });
  await createPurchaseWithoutReceipt(company, { amountMinor: 200_00 });
  await runJobsAt(server, '2027-02-05T10:00:00Z');
  await runExport(company, { month: '2027-02' });

  const response = await company.admin.post('/accounting/exports', { month: '2027-02' });

  expect(response.body.code).toBe('nothing_to_export');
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
    const expectedStatuses = rows.map((row) => (row['Beleginfo - Inhalt 4'] === 'Late' ? 200 : 409));
    expect(responses.map(({ status }) => status)).toEqual(expectedStatuses);
  });
});
