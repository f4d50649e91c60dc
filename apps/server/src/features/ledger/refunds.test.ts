import { createTestCard } from '@corporate-card/test/support/fixtures';
import { createTestAccount } from '@corporate-card/test/support/ledger';
import { createAccountWithPurchase } from '@corporate-card/test/support/purchases';
import { useTestServer } from '@corporate-card/test/support/server';
import { expect, test } from 'vitest';

const server = useTestServer();

test('a refund is its own settled row, linked to the purchase', async () => {
  const account = await createAccountWithPurchase(server, 200_00);

  await account.refundPurchase(50_00);

  expect(await account.listTransactions()).toMatchObject([
    {
      kind: 'refund',
      status: 'settled',
      amountMinor: -50_00,
      cashbackMinor: 0,
      receiptRequired: false,
      linkedPurchaseId: account.purchase.id,
    },
    { status: 'settled', amountMinor: 200_00, refundedMinor: 50_00, cashbackMinor: 1_50 },
  ]);
});

test('a refund of the whole amount reverses the purchase, which then needs no receipt', async () => {
  const account = await createAccountWithPurchase(server, 200_00);

  await account.refundPurchase(200_00);

  const [, purchase] = await account.listTransactions();
  expect(purchase).toMatchObject({ status: 'reversed', isReceiptMissing: false });
});

test("a refund of the whole amount removes the purchase's cashback", async () => {
  const account = await createAccountWithPurchase(server, 200_00);

  await account.refundPurchase(200_00);

  const [, purchase] = await account.listTransactions();
  expect(purchase.cashbackMinor).toBe(0);
  expect(Object.values(await account.getCashbackByMonth())).toEqual([0]);
});

test('a refund of 30.00 without a purchase has a cashback of -0.30', async () => {
  const account = await createTestAccount(server);

  await server.issuer.simulateRefund(account.card, { amountMinor: 30_00 });

  expect(await account.listTransactions()).toMatchObject([
    { kind: 'refund', cashbackMinor: -30, receiptRequired: false, linkedPurchaseId: null },
  ]);
});

test('a refund without a purchase frees credit', async () => {
  const account = await createAccountWithPurchase(server, 200_00, {
    companyOptions: { creditLimitMinor: 1000_00 },
  });

  await account.refundPurchase(30_00, { authorizationRef: undefined });

  expect(await account.getAvailableCreditMinor()).toBe(830_00);
});

test('a refund without a purchase frees no limit', async () => {
  const account = await createAccountWithPurchase(server, 200_00);

  await account.refundPurchase(30_00, { authorizationRef: undefined });

  expect(await account.getSpentMinor()).toBe(200_00);
});

test('a refund does not link beyond the unrefunded amount', async () => {
  const account = await createAccountWithPurchase(server, 200_00);
  await account.refundPurchase(150_00);

  await account.refundPurchase(50_01);

  expect(await account.getSpentMinor()).toBe(50_00);
});

test('a refund does not link to a purchase at another merchant', async () => {
  const account = await createAccountWithPurchase(server, 200_00);

  await account.refundPurchase(50_00, { merchantName: 'Taxi Hamburg' });

  expect(await account.getSpentMinor()).toBe(200_00);
});

test('a refund does not link to a purchase on another card', async () => {
  const account = await createAccountWithPurchase(server, 200_00);

  await account.refundPurchase(50_00, { card: await createTestCard(account) });

  expect(await account.getSpentMinor()).toBe(200_00);
});

test('a refund that precedes its capture links when the capture arrives', async () => {
  const account = await createTestAccount(server);
  const { issuerRef } = await account.authorizePayment(200_00);
  await server.issuer.simulateRefund(account.card, { amountMinor: 50_00, authorizationRef: issuerRef });

  await server.issuer.simulateCapture(issuerRef);

  expect(await account.getSpentMinor()).toBe(150_00);
  expect(Object.values(await account.getCashbackByMonth())).toEqual([1_50]);
});
