import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { createHttpClient } from '@corporate-card/test/support/http-client';
import pg from 'pg';
import { expect, inject, onTestFinished, test } from 'vitest';
import { createTemporaryDatabaseUrl, dropDatabase, prepareDevDatabase } from './database.ts';
import { startServerProcess } from './server-process.ts';

async function createOptions() {
  const options = {
    databaseUrl: createTemporaryDatabaseUrl('test'),
    storageDirectory: await mkdtemp(path.join(tmpdir(), 'corporate-card-')),
  };
  await prepareDevDatabase(options.databaseUrl, inject('templateDatabaseUrl'));
  onTestFinished(() =>
    Promise.all([dropDatabase(options.databaseUrl), rm(options.storageDirectory, { recursive: true })]),
  );
  return options;
}

function runUntilFailure(environment) {
  const options = { env: { ...process.env, ...environment } };
  return promisify(execFile)(
    process.execPath,
    [path.join(import.meta.dirname, 'server-main.ts')],
    options,
  ).catch((error) => error);
}

test('an unreachable database stops the start with one line', async () => {
  const { code, stderr } = await runUntilFailure({
    DATABASE_URL: 'postgres://user:secret@127.0.0.1:1/cards',
  });

  expect(code).toBe(1);
  expect(stderr).toBe(
    'Cannot connect to PostgreSQL at 127.0.0.1:1 (connect ECONNREFUSED 127.0.0.1:1). Check DATABASE_URL.\n',
  );
});

test('an invalid variable stops the start with one line that names it', async () => {
  const { stderr } = await runUntilFailure({ PORT: 'http' });

  expect(stderr).toMatch(/^Invalid configuration\. PORT: .*\n$/);
});

test('a database with other data is rejected', async () => {
  const { databaseUrl } = await createOptions();
  const client = await new pg.Client(databaseUrl).connect();
  await client.query('drop schema dev cascade');
  await client.end();

  await expect(prepareDevDatabase(databaseUrl)).rejects.toThrow('was not initialized by the dev server');
});

test("a restart keeps the data and the fake issuer's authorizations", async () => {
  const options = await createOptions();
  const first = await startServerProcess(options);
  const firstConsole = createHttpClient(first.consoleUrl);
  const { admin } = (await firstConsole.post('/companies')).body;
  const { accessToken } = (await firstConsole.post('/access-tokens', { userId: admin.id })).body;
  const card = {
    id: crypto.randomUUID(),
    holderId: admin.id,
    type: 'virtual',
    nameOnCard: 'Mara',
    monthlyLimitMinor: 100_00,
  };
  await createHttpClient(first.apiUrl, accessToken).post('/cards', card);
  const payment = { cardId: card.id, amountMinor: 9_00, merchantName: 'Café Elbgold' };
  const { issuerRef } = (await firstConsole.post('/issuer/authorizations', payment)).body;
  await first.stop();

  const second = await startServerProcess(options);
  onTestFinished(() => second.stop());
  await createHttpClient(second.consoleUrl).post(`/issuer/authorizations/${issuerRef}/capture`);

  const response = await createHttpClient(second.apiUrl, accessToken).get('/transactions');
  expect(response.body.items).toMatchObject([{ issuerRef, status: 'settled', amountMinor: 9_00 }]);
});
