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

describe('set-credit-limit', () => {
  test.each(['25000.5', '25,000.50', '25.000,50', '25 000,50 €', '€25,000.50', "EUR 25'000.50"])(
    'reads %s',
    async (amount) => {
      expect(await runCommand(server, 'set-credit-limit', companyId, amount)).toContain(
        'from €1,000.00 to €25,000.50',
      );
    },
  );

  test.each([
    { amount: '25.000', message: 'decimal and a thousands separator' },
    { amount: '£500', message: "the company's currency, EUR" },
    { amount: '25k', message: 'an amount such as' },
    { amount: '−500', message: 'an amount from 0 to' },
    { amount: '99999999999999999999', message: 'an amount from 0 to' },
  ])('rejects $amount', async ({ amount, message }) => {
    await expect(runCommand(server, 'set-credit-limit', companyId, amount)).rejects.toThrow(message);
  });

  test('rejects an amount that the shell split at a space', async () => {
    await expect(runCommand(server, 'set-credit-limit', companyId, '25', '000')).rejects.toThrow(
      'quote a value',
    );
  });

  test('writes an audit event', async () => {
    await runCommand(server, 'set-credit-limit', companyId, '500');

    expect(await getLatestAuditEvent(server)).toMatchObject({
      companyId,
      actorId: null,
      newValues: { creditLimitMinor: 500_00 },
    });
  });
});

describe('set-cashback-rate', () => {
  test.each(['0.9%', '0,90 %', '0.900%'])('reads %s', async (rate) => {
    await runCommand(server, 'set-cashback-rate', companyId, rate);

    expect((await admin.get('/cashback')).body.cashbackBasisPoints).toBe(90);
  });

  test.each(['0.01', '1.255%', '15%'])('rejects %s', async (rate) => {
    await expect(runCommand(server, 'set-cashback-rate', companyId, rate)).rejects.toThrow(/^rate: Expected/);
  });

  test('writes an audit event', async () => {
    await runCommand(server, 'set-cashback-rate', companyId, '2%');

    expect(await getLatestAuditEvent(server)).toMatchObject({
      companyId,
      actorId: null,
      newValues: { cashbackBasisPoints: 200 },
    });
  });
});
