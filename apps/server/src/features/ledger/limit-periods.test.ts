import { createAccountWithPurchase } from '@corporate-card/test/support/purchases';
import { useTestServer } from '@corporate-card/test/support/server';
import { expect, test } from 'vitest';

const server = useTestServer();

async function settleHotelInFebruary() {
  server.clock.set('2027-01-10T12:00:00Z');
  const account = await createAccountWithPurchase(server, 1200_00);
  server.clock.set('2027-01-29T12:00:00Z');
  const { issuerRef } = await account.authorizePayment(600_00);
  server.clock.set('2027-02-03T12:00:00Z');
  await server.issuer.simulateCapture(issuerRef, { amountMinor: 487_30 });
  return account;
}

test('a hold of January that settles in February counts for January', async () => {
  const account = await settleHotelInFebruary();

  expect(await account.getSpentMinor()).toBe(0);
  server.clock.set('2027-01-31T12:00:00Z');
  expect(await account.getSpentMinor()).toBe(1687_30);
});

test('a hold of January that settles in February earns its cashback in February', async () => {
  const account = await settleHotelInFebruary();

  expect(await account.getCashbackByMonth()).toEqual({ '2027-01': 12_00, '2027-02': 4_87 });
});

test('a settled transaction keeps the time of its authorization', async () => {
  const account = await settleHotelInFebruary();

  const [hotel] = await account.listTransactions();
  expect(hotel).toMatchObject({
    occurredAt: expect.stringMatching(/^2027-01-29/),
    settledAt: expect.stringMatching(/^2027-02-03/),
  });
});

test("a linked refund reduces the spend of its purchase's month", async () => {
  server.clock.set('2027-01-10T12:00:00Z');
  const account = await createAccountWithPurchase(server, 200_00);
  server.clock.set('2027-02-03T12:00:00Z');

  await account.refundPurchase(50_00);

  expect(await account.getSpentMinor()).toBe(0);
  server.clock.set('2027-01-31T12:00:00Z');
  expect(await account.getSpentMinor()).toBe(150_00);
});

test("the limit renews at midnight in the company's time zone", async () => {
  server.clock.set('2027-03-31T21:59:00Z');
  const account = await createAccountWithPurchase(server, 100_00, { monthlyLimitMinor: 100_00 });

  server.clock.set('2027-03-31T22:00:00Z');

  expect(await account.authorizePayment(100_00)).toMatchObject({ approved: true });
});
