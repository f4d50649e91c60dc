import { updateCompanyRow } from '@corporate-card/test/support/database-rows';
import { createTestCompany } from '@corporate-card/test/support/fixtures';
import { runCommand } from '@corporate-card/test/support/operator';
import { useTestServer } from '@corporate-card/test/support/server';
import { beforeEach, expect, test } from 'vitest';

const server = useTestServer();
let admin;
let companyId;

beforeEach(async () => {
  ({ admin, companyId } = await createTestCompany(server, { creditLimitMinor: 1_000_00 }));
});

test("prints a company's credit, rate and admin", async () => {
  const lines = (await runCommand(server, 'list-companies')).split('\n');

  const cells = lines.find((line) => line.startsWith(companyId)).split(/ {2,}/);
  expect(cells.slice(4)).toEqual(['€1,000.00', '€0.00', '€1,000.00', '1%', admin.email]);
});

test('filters by status', async () => {
  const { companyId: reviewedCompanyId } = await createTestCompany(server);
  await updateCompanyRow(server, reviewedCompanyId, { status: 'under_review' });

  const output = await runCommand(server, 'list-companies', '--status', 'under-review');

  expect(output).toContain(reviewedCompanyId);
  expect(output).not.toContain(companyId);
});
