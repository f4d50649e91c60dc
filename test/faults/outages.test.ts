import { expect, onTestFinished, test, vi } from 'vitest';
import {
  createAccountingCompany,
  createCompletePurchase,
  getExport,
  runExport,
} from '../support/accounting/accounting-company.ts';
import { createXeroCompany } from '../support/accounting/xero-company.ts';
import { createTestAccount } from '../support/ledger.ts';
import { useTestServer } from '../support/server.ts';

const server = useTestServer();

/** Runs the jobs during an outage, and pays meanwhile. Returns whether the payment was approved. */
async function payDuringJobs(card) {
  const [decision] = await Promise.all([
    server.issuer.simulateAuthorization(card, { amountMinor: 5_00 }),
    server.runJobs(),
  ]);
  return decision.approved;
}

test('with SMTP down, payments are approved and an invitation is sent later', async () => {
  const { admin, card } = await createTestAccount(server);
  server.smtpSink.setAvailable(false);
  await admin.post('/invitations', { invitees: [{ email: 'tom@company.example' }] });

  const isApproved = await payDuringJobs(card);
  const countDuringOutage = server.smtpSink.listEmails('tom@company.example').length;
  server.smtpSink.setAvailable(true);
  await server.runJobs();

  expect([isApproved, countDuringOutage, server.smtpSink.listEmails('tom@company.example').length]).toEqual([
    true,
    0,
    1,
  ]);
});

test('with push down, payments are approved and their notification is sent later', async () => {
  const { holder, card } = await createTestAccount(server);
  await server.runJobs();
  await holder.put('/devices/push-token', { platform: 'ios', token: holder.id });
  server.pushSender.isAvailable = false;

  const isApproved = await payDuringJobs(card);
  await server.runJobs();
  const countDuringOutage = server.pushSender.listPushes(holder.id).length;
  server.pushSender.isAvailable = true;
  await server.runJobs();

  expect([isApproved, countDuringOutage, server.pushSender.listPushes(holder.id).length]).toEqual([
    true,
    0,
    1,
  ]);
});

test('with storage down, payments are approved and an export completes later', async () => {
  const company = await createAccountingCompany(server);
  await createCompletePurchase(company);
  const spies = ['readFile', 'openReadStream', 'writeFile'].map((method) =>
    vi.spyOn(server.context.fileStorage, method).mockRejectedValue(new Error('Storage is unavailable')),
  );
  const restoreStorage = () => spies.forEach((spy) => spy.mockRestore());
  onTestFinished(restoreStorage);

  const exportDuringOutage = await runExport(company);
  const isApproved = await payDuringJobs(company.card);
  restoreStorage();
  await server.runJobs();

  expect([isApproved, exportDuringOutage.status]).toEqual([true, 'queued']);
  expect(await getExport(company, exportDuringOutage)).toMatchObject({ status: 'completed', failedCount: 0 });
});

test('with Xero down, payments are approved and an export completes later', async () => {
  const company = await createXeroCompany(server);
  await createCompletePurchase(company);
  server.xero.faults.push(
    ...Array.from({ length: 100 }, () => ({ pattern: /./, type: 'error', status: 503 })),
  );

  const exportDuringOutage = await runExport(company);
  const isApproved = await payDuringJobs(company.card);
  server.xero.faults.length = 0;
  await server.runJobs();

  expect([isApproved, exportDuringOutage.status]).toEqual([true, 'queued']);
  expect(await getExport(company, exportDuringOutage)).toMatchObject({ status: 'completed', failedCount: 0 });
});
