import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import { createTestCompany } from '@corporate-card/test/support/fixtures';
import { useTestServer } from '@corporate-card/test/support/server';
import { expect, test } from 'vitest';

const server = useTestServer();

function runProcess(args, env) {
  const mainPath = path.join(import.meta.dirname, 'operator-main.ts');
  return promisify(execFile)(process.execPath, [mainPath, ...args], { env: { ...process.env, ...env } });
}

test('runs a command on the database in DATABASE_URL', async () => {
  const { companyId } = await createTestCompany(server);

  const { stdout } = await runProcess(['set-cashback-rate', companyId, '2%'], {
    DATABASE_URL: server.options.databaseUrl,
  });

  expect(stdout).toBe('Nordlicht GmbH: cashback rate changed from 1% to 2%\n');
});

test('fails with one line without DATABASE_URL', async () => {
  await expect(runProcess(['list-companies'], { DATABASE_URL: '' })).rejects.toMatchObject({
    code: 1,
    stderr: 'Error: Invalid configuration. DATABASE_URL: Required.\n',
  });
});
