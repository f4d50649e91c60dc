import { randomUUID } from 'node:crypto';
import { updateCompanyRow } from '@corporate-card/test/support/database-rows';
import { createTestCompany } from '@corporate-card/test/support/fixtures';
import { runCommand } from '@corporate-card/test/support/operator';
import { useTestServer } from '@corporate-card/test/support/server';
import { beforeEach, expect, test } from 'vitest';

const server = useTestServer();
let companyId;

beforeEach(async () => {
  ({ companyId } = await createTestCompany(server));
});

test('accepts a name in any case', async () => {
  await updateCompanyRow(server, companyId, { name: 'Büro Müller KG' });

  expect(await runCommand(server, 'set-cashback-rate', ' BÜRO MÜLLER kg', '2%')).toMatch(/^Büro Müller KG: /);
});

test('lists the ids of several companies with the same name', async () => {
  await createTestCompany(server);

  await expect(runCommand(server, 'set-cashback-rate', 'Nordlicht GmbH', '2%')).rejects.toThrow(companyId);
});

test('rejects an unknown id', async () => {
  await expect(runCommand(server, 'set-cashback-rate', randomUUID(), '2%')).rejects.toThrow('No company has');
});
