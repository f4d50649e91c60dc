import { createTestAccount } from '@corporate-card/test/support/ledger';
import { createAccountWithPurchase } from '@corporate-card/test/support/purchases';
import { useTestServer } from '@corporate-card/test/support/server';
import { expect, test } from 'vitest';
import { setCashbackRate } from '../operator/company-terms.ts';

const server = useTestServer();

test('the cashback of 15.00 at 0.9% is 0.14', async () => {
  const account = await createAccountWithPurchase(server, 15_00, {
    companyOptions: { cashbackBasisPoints: 90 },
  });

  expect(account.purchase.cashbackMinor).toBe(14);
});

test('the cashback of a purchase keeps the rate at which it settled', async () => {
  const account = await createAccountWithPurchase(server, 200_00);
  await setCashbackRate(server.context, account.companyId, 300);

  await account.refundPurchase(100_00);

  expect(Object.values(await account.getCashbackByMonth())).toEqual([1_00]);
});

test('the cashback of an unlinked refund uses the current rate', async () => {
  const account = await createTestAccount(server);
  await setCashbackRate(server.context, account.companyId, 300);

  await server.issuer.simulateRefund(account.card, { amountMinor: 100_00 });

  expect(Object.values(await account.getCashbackByMonth())).toEqual([-3_00]);
});

test('the cashback that a refund removes is posted to the month of the refund', async () => {
  server.clock.set('2027-01-10T12:00:00Z');
  const account = await createAccountWithPurchase(server, 200_00);
  server.clock.set('2027-02-10T12:00:00Z');

  await account.refundPurchase(200_00);

  expect(await account.getCashbackByMonth()).toEqual({ '2027-01': 2_00, '2027-02': -2_00 });
});
