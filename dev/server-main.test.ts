import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import { createDevConsoleClient } from '@corporate-card/test/support/dev-console-client';
import { createHttpClient } from '@corporate-card/test/support/http-client';
import { expect, inject, onTestFinished, test } from 'vitest';
import { createTestDatabaseUrl } from './database.ts';
import { startServerProcess } from './server-process.ts';
import { createTemporaryData, deleteTemporaryData } from './temporary-data.ts';

function runServerUntilFailure(environment) {
  const options = { env: { ...process.env, ...environment } };
  return promisify(execFile)(
    process.execPath,
    [path.join(import.meta.dirname, 'server-main.ts')],
    options,
  ).catch((error) => error);
}

test('an unreachable database stops the start with one line', async () => {
  const { code, stderr } = await runServerUntilFailure({
    DATABASE_URL: 'postgres://user:secret@127.0.0.1:1/cards',
  });

  expect(code).toBe(1);
  expect(stderr).toBe(
    'Cannot connect to PostgreSQL at 127.0.0.1:1 (connect ECONNREFUSED 127.0.0.1:1). Check DATABASE_URL.\n',
  );
});

test('an invalid variable stops the start with one line that names it', async () => {
  const { stderr } = await runServerUntilFailure({ PORT: 'http' });

  expect(stderr).toMatch(/^Invalid configuration\. PORT: .*\n$/);
});

test("a restart keeps the data and the fake issuer's authorizations", async () => {
  const dataLocation = await createTemporaryData(createTestDatabaseUrl(), inject('templateDatabaseUrl'));
  onTestFinished(() => deleteTemporaryData(dataLocation));
  const server = await startServerProcess(dataLocation);
  const client = createDevConsoleClient(server);
  const company = await client.createCompany();
  const { accessToken } = await client.createTokens(company.holder);
  const { issuerRef } = await client.authorizePayment(await client.issueCard(company), { amountMinor: 9_00 });
  await server.stop();

  const restartedServer = await startServerProcess(dataLocation);
  onTestFinished(() => restartedServer.stop());
  await createHttpClient(restartedServer.consoleUrl).post(`/issuer/authorizations/${issuerRef}/capture`);

  const response = await createHttpClient(restartedServer.apiUrl, accessToken).get('/transactions');
  expect(response.body.items).toMatchObject([{ issuerRef, status: 'settled', amountMinor: 9_00 }]);
});
