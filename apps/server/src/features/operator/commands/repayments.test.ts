import { getLatestAuditEvent } from '@corporate-card/test/support/database-rows';
import { createTestCompany } from '@corporate-card/test/support/fixtures';
import { runCommand } from '@corporate-card/test/support/operator';
import { useTestServer } from '@corporate-card/test/support/server';
import { beforeEach, describe, expect, test } from 'vitest';

const server = useTestServer();
let admin;
let companyId;

beforeEach(async () => {
  ({ admin, companyId } = await createTestCompany(server, { creditLimitMinor: 1_000_00 }));
});

describe('record-repayment', () => {
  test('records a reference once, in any case', async () => {
    await runCommand(server, 'record-repayment', companyId, '100', 'SEPA 4711');

    await expect(runCommand(server, 'record-repayment', companyId, '100', ' sepa  4711')).rejects.toThrow(
      'already recorded',
    );

    expect((await admin.get('/admin/overview')).body.availableCreditMinor).toBe(1_100_00);
  });

  test('writes an audit event', async () => {
    await runCommand(server, 'record-repayment', companyId, '100', 'R1');

    expect(await getLatestAuditEvent(server)).toMatchObject({
      companyId,
      actorId: null,
      newValues: { amountMinor: 100_00, reference: 'R1' },
    });
  });
});

describe('correct-repayment', () => {
  beforeEach(async () => {
    server.clock.set('2027-01-20T12:00:00Z');
    await runCommand(server, 'record-repayment', companyId, '900', 'SEPA 1');
  });

  test.each([
    { amounts: ['90'], expectedCreditMinor: 1_090_00 },
    { amounts: ['0'], expectedCreditMinor: 1_000_00 },
    { amounts: ['0', '950'], expectedCreditMinor: 1_950_00 },
  ])('to $amounts leaves a credit of $expectedCreditMinor', async ({ amounts, expectedCreditMinor }) => {
    for (const amount of amounts) await runCommand(server, 'correct-repayment', companyId, amount, 'sepa 1');

    expect((await admin.get('/admin/overview')).body.availableCreditMinor).toBe(expectedCreditMinor);
  });

  test('posts the difference to the current statement', async () => {
    server.clock.set('2027-02-10T12:00:00Z');
    await runCommand(server, 'correct-repayment', companyId, '90', 'SEPA 1');
    server.clock.set('2027-03-01T12:00:00Z');

    const { items } = (await admin.get('/statements')).body;

    expect(Object.fromEntries(items.map((item) => [item.month, item.repaymentsMinor]))).toMatchObject({
      '2027-01': 900_00,
      '2027-02': -810_00,
    });
  });

  test('writes an audit event', async () => {
    await runCommand(server, 'correct-repayment', companyId, '90', 'SEPA 1');

    expect(await getLatestAuditEvent(server)).toMatchObject({
      action: 'company.repayment_corrected',
      oldValues: { owedMinor: -900_00 },
      newValues: { owedMinor: -90_00 },
    });
  });

  test('rejects the amount that is already recorded', async () => {
    await expect(runCommand(server, 'correct-repayment', companyId, '900', 'SEPA 1')).rejects.toThrow(
      'already has this amount',
    );
  });

  test('rejects a reference that is only the start of a recorded one', async () => {
    await expect(runCommand(server, 'correct-repayment', companyId, '90', 'SEPA')).rejects.toThrow(
      'is not recorded',
    );
  });
});
