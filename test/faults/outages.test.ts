import { expect, onTestFinished, test, vi } from 'vitest';
import {
  createAccountingCompany,
  createCompletePurchase,
  getExport,
  runExport,
} from '../support/accounting/accounting-company.ts';
import { createXeroCompany } from '../support/accounting/xero-company.ts';
import { createTestAccount } from '../support/ledger.ts';
import { createUniqueEmail, receiveEmails } from '../support/onboarding.ts';
import { createAccountWithPushToken } from '../support/push/push-tokens.ts';
import { useTestServer } from '../support/server.ts';

const server = useTestServer();

// Each of these makes a service fail, queues work that needs it, and returns `endOutage`.

async function startSmtpOutage() {
  const { admin, card } = await createTestAccount(server);
  const email = createUniqueEmail();
  server.smtpSink.setAvailable(false);
  await admin.post('/invitations', { invitees: [{ email }] });
  return { card, email, endOutage: () => server.smtpSink.setAvailable(true) };
}

async function startPushOutage() {
  const account = await createAccountWithPushToken(server);
  server.pushSender.isAvailable = false;
  await account.authorizePayment(5_00);
  return { ...account, endOutage: () => (server.pushSender.isAvailable = true) };
}

async function startStorageOutage() {
  const company = await createAccountingCompany(server);
  await createCompletePurchase(company);
  const spies = ['readFile', 'openReadStream', 'writeFile'].map((method) =>
    vi.spyOn(server.context.fileStorage, method).mockRejectedValue(new Error('Storage is unavailable')),
  );
  const endOutage = () => spies.forEach((spy) => spy.mockRestore());
  onTestFinished(endOutage);
  return { company, card: company.card, startedExport: await runExport(company), endOutage };
}

async function startXeroOutage() {
  const company = await createXeroCompany(server);
  await createCompletePurchase(company);
  server.xero.faults.push(
    ...Array.from({ length: 100 }, () => ({ pattern: /./, type: 'error', status: 503 })),
  );
  const endOutage = () => void server.xero.faults.splice(0);
  onTestFinished(endOutage);
  return { company, card: company.card, startedExport: await runExport(company), endOutage };
}

test.each([
  { service: 'SMTP', startOutage: startSmtpOutage },
  { service: 'push', startOutage: startPushOutage },
  { service: 'storage', startOutage: startStorageOutage },
  { service: 'Xero', startOutage: startXeroOutage },
])('a payment is approved while jobs fail in an outage of $service', async ({ startOutage }) => {
  const { card } = await startOutage();

  const [decision] = await Promise.all([
    server.issuer.simulateAuthorization(card, { amountMinor: 5_00 }),
    server.runJobs(),
  ]);

  expect(decision.approved).toBe(true);
});

test('an invitation is sent after an outage of SMTP', async () => {
  const { email, endOutage } = await startSmtpOutage();
  expect(await receiveEmails(server, email)).toEqual([]);

  endOutage();

  expect(await receiveEmails(server, email)).toHaveLength(1);
});

test("a payment's notification is sent after an outage of push", async () => {
  const { deliverPushes, endOutage } = await startPushOutage();
  expect(await deliverPushes()).toEqual([]);

  endOutage();

  expect(await deliverPushes()).toHaveLength(1);
});

test.each([
  { service: 'storage', startOutage: startStorageOutage },
  { service: 'Xero', startOutage: startXeroOutage },
])('an export completes after an outage of $service', async ({ startOutage }) => {
  const { company, startedExport, endOutage } = await startOutage();
  await server.runJobs();
  expect(startedExport.status).toBe('queued');

  endOutage();
  await server.runJobs();

  expect(await getExport(company, startedExport)).toMatchObject({ status: 'completed', failedCount: 0 });
});
