import { randomUUID } from 'node:crypto';
import { getLatestAuditEvent, updateCompanyRow } from '@corporate-card/test/support/database-rows';
import { createTestCompany } from '@corporate-card/test/support/fixtures';
import { runCommand } from '@corporate-card/test/support/operator';
import { useTestServer } from '@corporate-card/test/support/server';
import { beforeEach, expect, test } from 'vitest';

const server = useTestServer();
let admin;
let companyId;

beforeEach(async () => {
  ({ admin, companyId } = await createTestCompany(server));
  await updateCompanyRow(server, companyId, { status: 'under_review', creditLimitMinor: 0 });
});

function issueCard() {
  const card = { type: 'virtual', nameOnCard: 'Mara Albers', monthlyLimitMinor: 500_00 };
  return admin.post('/cards', { id: randomUUID(), holderId: admin.id, ...card });
}

test('a company issues no card before its approval', async () => {
  expect((await issueCard()).body.code).toBe('company_not_approved');
});

test('a company issues cards after its approval', async () => {
  await runCommand(server, 'approve-company', companyId, '50,000');

  expect((await issueCard()).status).toBe(200);
});

test('a company gets no credit before its approval', async () => {
  await expect(runCommand(server, 'set-credit-limit', companyId, '500')).rejects.toThrow('under review');

  expect((await admin.get('/admin/overview')).body.availableCreditMinor).toBe(0);
});

test('audits the old and new terms', async () => {
  await runCommand(
    server,
    'approve-company',
    companyId,
    '50,000',
    '--cashback-rate',
    '1.5%',
    '--issuer-account=acct_1',
  );

  expect(await getLatestAuditEvent(server)).toMatchObject({
    action: 'company.approved',
    oldValues: { status: 'under_review', creditLimitMinor: 0 },
    newValues: {
      status: 'approved',
      creditLimitMinor: 50_000_00,
      cashbackBasisPoints: 150,
      issuerAccountId: 'acct_1',
    },
  });
});

test('emails the admin', async () => {
  await runCommand(server, 'approve-company', companyId, '50,000');
  await server.runJobs();

  expect(server.smtpSink.listEmails(admin.email)).toMatchObject([
    { subject: 'Your company is approved', text: expect.stringContaining('Credit limit: €50,000') },
  ]);
});

test('changes nothing for an approved company', async () => {
  await runCommand(server, 'approve-company', companyId, '50,000');

  await expect(runCommand(server, 'approve-company', companyId, '1')).rejects.toThrow('already approved');

  expect((await admin.get('/admin/overview')).body.availableCreditMinor).toBe(50_000_00);
});
