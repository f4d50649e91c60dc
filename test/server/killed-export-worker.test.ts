import { fork } from 'node:child_process';
import { once } from 'node:events';
import { sql } from 'kysely';
import { PgBoss } from 'pg-boss';
import { expect, onTestFinished, test, vi } from 'vitest';
import {
  createAccountingCompany,
  createCompletePurchase,
  downloadFiles,
  getExport,
  listExportedIds,
  startExport,
} from '../support/accounting/accounting-company.ts';
import { readZip } from '../support/accounting/export-readers.ts';
import { createXeroCompany } from '../support/accounting/xero-company.ts';
import { useTestServer } from '../support/server.ts';

const server = useTestServer();

async function startExportOfThreePurchases(company) {
  const purchaseIds = [];
  for (let index = 0; index < 3; index++) purchaseIds.push((await createCompletePurchase(company)).id);
  // Leaves the export as the only job for the worker.
  await server.runJobs();
  return { purchaseIds, startedExport: await startExport(company) };
}

function startWorker(pauseAt) {
  const worker = fork(new URL('../support/accounting/worker-process.ts', import.meta.url), { execArgv: [] });
  onTestFinished(() => void worker.kill('SIGKILL'));
  worker.send({
    options: server.options,
    xeroSettings: server.xero.settings,
    now: server.clock.now(),
    pauseAt,
  });
  return worker;
}

async function killWorker(worker) {
  worker.kill('SIGKILL');
  await once(worker, 'exit');
}

async function countActiveExportJobs() {
  const { rows } =
    await sql`select id from pgboss.job where name = 'run-export' and state = 'active'`.execute(
      server.context.database,
    );
  return rows.length;
}

/** Backdates the killed worker's heartbeat instead of waiting for it to expire, then runs the job again. */
async function recoverJobs() {
  const { database, settings } = server.context;
  await sql`update pgboss.job set heartbeat_on = now() - interval '1 hour' where state = 'active'`.execute(
    database,
  );
  await sql`update pgboss.queue set monitor_claim_on = null, monitor_on = null`.execute(database);
  const boss = await new PgBoss({
    connectionString: settings.databaseUrl,
    supervise: false,
    schedule: false,
  }).start();
  await boss.supervise('run-export');
  await boss.stop();
  // The test server's own supervisor may have claimed the queue first.
  await vi.waitUntil(async () => (await countActiveExportJobs()) === 0, { timeout: 20_000 });
  await server.runJobs();
}

test.each([
  { moment: 'while it writes the document package', pauseAt: { method: 'readFile', callCount: 2 } },
  { moment: 'after it stored the files', pauseAt: { method: 'writeFile', callCount: 2 } },
])('exports each transaction to DATEV once when the worker is killed $moment', async ({ pauseAt }) => {
  const company = await createAccountingCompany(server);
  const { purchaseIds, startedExport } = await startExportOfThreePurchases(company);
  const worker = startWorker(pauseAt);
  await once(worker, 'message');

  await killWorker(worker);
  await recoverJobs();

  const packages = await downloadFiles(company, await getExport(company, startedExport), '.zip');
  expect(await listExportedIds(company)).toEqual(purchaseIds);
  expect(packages).toHaveLength(1);
  expect([...(await readZip(packages[0])).keys()]).toEqual([
    ...purchaseIds.map((id) => expect.stringContaining(id)),
    'document.xml',
  ]);
});

test('books each transaction in Xero once when the worker is killed before it receives the response', async () => {
  const company = await createXeroCompany(server);
  const { purchaseIds, startedExport } = await startExportOfThreePurchases(company);
  const booking = Promise.withResolvers();
  server.xero.faults.push({
    type: 'timeout',
    pattern: /^PUT .*BankTransactions/,
    onProcessed: booking.resolve,
  });
  const worker = startWorker();
  await booking.promise;

  await killWorker(worker);
  await recoverJobs();

  expect(await getExport(company, startedExport)).toMatchObject({ status: 'completed', failedCount: 0 });
  expect(company.organisation.bankTransactions.map(({ Reference }) => Reference)).toEqual(purchaseIds);
  expect(company.organisation.attachments).toHaveLength(3);
});
