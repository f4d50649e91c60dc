import { createTestPurchase } from '@corporate-card/test/support/fixtures';
import { createAccountWithPushToken } from '@corporate-card/test/support/push/push-tokens';
import { useTestServer } from '@corporate-card/test/support/server';
import { beforeEach, expect, test } from 'vitest';

const server = useTestServer();
let account;

beforeEach(async () => {
  // Outside the hours in which missing receipt reminders are sent.
  server.clock.set('2027-01-12T22:00:00+01:00');
  account = await createAccountWithPushToken(server, { monthlyLimitMinor: 500_00 });
});

function payAtRestaurant(amountMinor) {
  return account.authorizePayment(amountMinor, { merchantName: 'Trattoria Sole' });
}

test('announces an authorization with its amount, merchant and card', async () => {
  await payAtRestaurant(42_50);

  expect(await account.deliverPushes()).toMatchObject([
    { title: '€42.50 at Trattoria Sole', body: `Paid with your card •••• ${account.card.last4}.` },
  ]);
});

test('offers the "Add receipt" action for the transaction of an authorization', async () => {
  await payAtRestaurant(42_50);

  const [transaction] = await account.listTransactions();
  expect(await account.deliverPushes()).toMatchObject([
    {
      categoryId: 'addReceipt',
      data: { userId: account.holder.id, target: { type: 'transaction', transactionId: transaction.id } },
    },
  ]);
});

test("writes in the holder's language", async () => {
  await account.holder.patch('/me', { locale: 'de' });

  await payAtRestaurant(42_50);

  expect(await account.deliverPushes()).toMatchObject([{ title: '42,50\u00a0€ bei Trattoria Sole' }]);
});

test('announces a decline with its reason', async () => {
  await payAtRestaurant(600_00);

  const [push] = await account.deliverPushes();
  expect(push.title).toBe('Declined: €600.00 at Trattoria Sole');
  expect(push.body).toContain('monthly limit');
});

test('offers no action for a decline', async () => {
  await payAtRestaurant(600_00);

  const [push] = await account.deliverPushes();
  expect(push.kind).toBe('declines');
  expect(push.categoryId).toBeUndefined();
});

test('announces a declined increment with the additional amount', async () => {
  const { issuerRef } = await payAtRestaurant(400_00);
  await server.runJobs();

  await server.issuer.simulateIncrement(issuerRef, { amountMinor: 200_00 });

  expect((await account.deliverPushes())[0]).toMatchObject({
    kind: 'declines',
    title: 'Declined: €200.00 at Trattoria Sole',
  });
});

test('does not announce the capture of an announced authorization', async () => {
  await createTestPurchase(account, account.card);

  expect(await account.deliverPushes()).toHaveLength(1);
});

test('announces a capture without an authorization', async () => {
  await server.issuer.simulateForcedCapture(account.card, { amountMinor: 9_00, merchantName: 'Toll Road' });

  expect(await account.deliverPushes()).toMatchObject([{ title: '€9.00 at Toll Road' }]);
});

test('announces a refund', async () => {
  await server.issuer.simulateRefund(account.card, { amountMinor: 30_00, merchantName: 'Büro Meister' });

  expect(await account.deliverPushes()).toMatchObject([{ title: '€30.00 back from Büro Meister' }]);
});

test('sends only the kinds that are turned on', async () => {
  await account.holder.patch('/me', { notificationSettings: { payments: false } });

  await payAtRestaurant(10_00);
  await payAtRestaurant(600_00);

  expect(await account.deliverPushes()).toMatchObject([{ kind: 'declines' }]);
});
