import { createTestAccount } from '@corporate-card/test/support/ledger';
import { useTestServer } from '@corporate-card/test/support/server';
import { expect, test } from 'vitest';

const server = useTestServer();

test('a capture settles a hold of 400.00 incremented by 200.00 as one row of 487.30', async () => {
  const account = await createTestAccount(server);
  const { issuerRef } = await account.authorizePayment(400_00);
  await server.issuer.simulateIncrement(issuerRef, { amountMinor: 200_00 });

  await server.issuer.simulateCapture(issuerRef, { amountMinor: 487_30 });

  expect(await account.listTransactions()).toMatchObject([
    {
      status: 'settled',
      amountMinor: 487_30,
      authorizedMinor: 600_00,
      heldMinor: 0,
      isReceiptMissing: true,
    },
  ]);
  expect(await account.getSpentMinor()).toBe(487_30);
});

test('a capture may exceed the hold and the limit', async () => {
  const account = await createTestAccount(server, { monthlyLimitMinor: 130_00 });
  const { issuerRef } = await account.authorizePayment(130_00);

  await server.issuer.simulateCapture(issuerRef, { amountMinor: 142_50 });

  expect(await account.getSpentMinor()).toBe(142_50);
});

test.each([
  { action: 'lock', body: {} },
  { action: 'terminate', body: { reason: 'stolen' } },
])('a capture settles after $action', async ({ action, body }) => {
  const account = await createTestAccount(server);
  const { issuerRef } = await account.authorizePayment(50_00);
  await account.holder.post(`/cards/${account.card.id}/${action}`, body);

  await server.issuer.simulateCapture(issuerRef);

  expect(await account.listTransactions()).toMatchObject([{ status: 'settled', amountMinor: 50_00 }]);
});

test('a capture of 200.00 that is not final leaves 400.00 of 600.00 held', async () => {
  const account = await createTestAccount(server);
  const { issuerRef } = await account.authorizePayment(600_00);

  await server.issuer.simulateCapture(issuerRef, { amountMinor: 200_00, isFinal: false });

  expect(await account.listTransactions()).toMatchObject([
    { status: 'settled', amountMinor: 200_00, heldMinor: 400_00 },
  ]);
  expect(await account.getSpentMinor()).toBe(600_00);
});

test('a capture after the first one is its own row', async () => {
  const account = await createTestAccount(server);
  const { issuerRef } = await account.authorizePayment(600_00);
  await server.issuer.simulateCapture(issuerRef, { amountMinor: 200_00, isFinal: false });

  await server.issuer.simulateCapture(issuerRef, { amountMinor: 300_00 });

  const transactions = await account.listTransactions();
  expect(transactions.map(({ amountMinor }) => amountMinor).toSorted()).toEqual([200_00, 300_00]);
  expect(await account.getSpentMinor()).toBe(500_00);
});

test('a capture settles an expired hold', async () => {
  const account = await createTestAccount(server);
  const { issuerRef } = await account.authorizePayment(80_00);
  await server.issuer.simulateExpiry(issuerRef);

  await server.issuer.simulateCapture(issuerRef);

  expect(await account.listTransactions()).toMatchObject([{ status: 'settled', amountMinor: 80_00 }]);
});

test('a capture settles a declined authorization', async () => {
  const account = await createTestAccount(server, { monthlyLimitMinor: 10_00 });
  const { issuerRef } = await account.authorizePayment(80_00);

  await server.issuer.simulateCapture(issuerRef, { amountMinor: 80_00 });

  expect(await account.listTransactions()).toMatchObject([{ status: 'settled', declineReason: null }]);
});

test('a capture without an authorization creates a settled row', async () => {
  const account = await createTestAccount(server);

  await server.issuer.simulateForcedCapture(account.card, { amountMinor: 12_00 });

  expect(await account.listTransactions()).toMatchObject([{ status: 'settled', authorizedMinor: null }]);
  expect(await account.getSpentMinor()).toBe(12_00);
});
