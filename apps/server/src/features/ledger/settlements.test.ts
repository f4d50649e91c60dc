import { createTestCard, createTestPurchase } from '@corporate-card/test/support/fixtures';
import { createTestAccount } from '@corporate-card/test/support/ledger';
import { useTestServer } from '@corporate-card/test/support/server';
import { describe, expect, test } from 'vitest';

const server = useTestServer();

async function createAccountWithPurchase(amountMinor, options = {}) {
  const account = await createTestAccount(server, options);
  const purchase = await createTestPurchase(account, account.card, {
    amountMinor,
    merchantName: 'Büro Meister',
  });
  const refundPurchase = (refundMinor, fields = {}, card = account.card) =>
    server.issuer.simulateRefund(card, {
      amountMinor: refundMinor,
      merchantName: 'Büro Meister',
      authorizationRef: purchase.issuerRef,
      ...fields,
    });
  return { ...account, purchase, refundPurchase };
}

describe('capture', () => {
  test('settles a hold of 400.00 incremented by 200.00 as one row of 487.30', async () => {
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

  test('may exceed the hold and the limit', async () => {
    const account = await createTestAccount(server, { monthlyLimitMinor: 130_00 });
    const { issuerRef } = await account.authorizePayment(130_00);

    await server.issuer.simulateCapture(issuerRef, { amountMinor: 142_50 });

    expect(await account.getSpentMinor()).toBe(142_50);
  });

  test.each([
    { action: 'lock', body: {} },
    { action: 'terminate', body: { reason: 'stolen' } },
  ])('settles after $action', async ({ action, body }) => {
    const account = await createTestAccount(server);
    const { issuerRef } = await account.authorizePayment(50_00);
    await account.holder.post(`/cards/${account.card.id}/${action}`, body);

    await server.issuer.simulateCapture(issuerRef);

    expect(await account.listTransactions()).toMatchObject([{ status: 'settled', amountMinor: 50_00 }]);
  });

  test('of 200.00 that is not final leaves 400.00 of 600.00 held', async () => {
    const account = await createTestAccount(server);
    const { issuerRef } = await account.authorizePayment(600_00);

    await server.issuer.simulateCapture(issuerRef, { amountMinor: 200_00, isFinal: false });

    expect(await account.listTransactions()).toMatchObject([
      { status: 'settled', amountMinor: 200_00, heldMinor: 400_00 },
    ]);
    expect(await account.getSpentMinor()).toBe(600_00);
  });

  test('after the first one is its own row', async () => {
    const account = await createTestAccount(server);
    const { issuerRef } = await account.authorizePayment(600_00);
    await server.issuer.simulateCapture(issuerRef, { amountMinor: 200_00, isFinal: false });

    await server.issuer.simulateCapture(issuerRef, { amountMinor: 300_00 });

    const transactions = await account.listTransactions();
    expect(transactions.map(({ amountMinor }) => amountMinor).toSorted()).toEqual([200_00, 300_00]);
    expect(await account.getSpentMinor()).toBe(500_00);
  });

  test('settles an expired hold', async () => {
    const account = await createTestAccount(server);
    const { issuerRef } = await account.authorizePayment(80_00);
    await server.issuer.simulateExpiry(issuerRef);

    await server.issuer.simulateCapture(issuerRef);

    expect(await account.listTransactions()).toMatchObject([{ status: 'settled', amountMinor: 80_00 }]);
  });

  test('settles a declined authorization', async () => {
    const account = await createTestAccount(server, { monthlyLimitMinor: 10_00 });
    const { issuerRef } = await account.authorizePayment(80_00);

    await server.issuer.simulateCapture(issuerRef, { amountMinor: 80_00 });

    expect(await account.listTransactions()).toMatchObject([{ status: 'settled', declineReason: null }]);
  });

  test('without an authorization creates a settled row', async () => {
    const account = await createTestAccount(server);

    await server.issuer.simulateForcedCapture(account.card, { amountMinor: 12_00 });

    expect(await account.listTransactions()).toMatchObject([{ status: 'settled', authorizedMinor: null }]);
    expect(await account.getSpentMinor()).toBe(12_00);
  });
});

describe('refund', () => {
  test('is its own settled row, linked to the purchase', async () => {
    const account = await createAccountWithPurchase(200_00);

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

  test('of the whole amount reverses the purchase and removes its cashback', async () => {
    const account = await createAccountWithPurchase(200_00);

    await account.refundPurchase(200_00);

    const [, purchase] = await account.listTransactions();
    expect(purchase).toMatchObject({ status: 'reversed', cashbackMinor: 0, isReceiptMissing: false });
    expect(Object.values(await account.getCashbackByMonth())).toEqual([0]);
  });

  test('of 30.00 without a purchase has a cashback of -0.30', async () => {
    const account = await createTestAccount(server);

    await server.issuer.simulateRefund(account.card, { amountMinor: 30_00 });

    expect(await account.listTransactions()).toMatchObject([
      { kind: 'refund', cashbackMinor: -30, receiptRequired: false, linkedPurchaseId: null },
    ]);
  });

  test('without a purchase frees credit but no limit', async () => {
    const account = await createAccountWithPurchase(200_00, {
      companyOptions: { creditLimitMinor: 1000_00 },
    });

    await account.refundPurchase(30_00, { authorizationRef: undefined });

    expect(await account.getSpentMinor()).toBe(200_00);
    expect(await account.getAvailableCreditMinor()).toBe(830_00);
  });

  test('does not link beyond the unrefunded amount', async () => {
    const account = await createAccountWithPurchase(200_00);
    await account.refundPurchase(150_00);

    await account.refundPurchase(50_01);

    expect(await account.getSpentMinor()).toBe(50_00);
  });

  test('does not link to a purchase at another merchant', async () => {
    const account = await createAccountWithPurchase(200_00);

    await account.refundPurchase(50_00, { merchantName: 'Taxi Hamburg' });

    expect(await account.getSpentMinor()).toBe(200_00);
  });

  test('does not link to a purchase on another card', async () => {
    const account = await createAccountWithPurchase(200_00);

    await account.refundPurchase(50_00, {}, await createTestCard(account));

    expect(await account.getSpentMinor()).toBe(200_00);
  });

  test('that precedes its capture links when the capture arrives', async () => {
    const account = await createTestAccount(server);
    const { issuerRef } = await account.authorizePayment(200_00);
    await server.issuer.simulateRefund(account.card, { amountMinor: 50_00, authorizationRef: issuerRef });

    await server.issuer.simulateCapture(issuerRef);

    expect(await account.getSpentMinor()).toBe(150_00);
    expect(Object.values(await account.getCashbackByMonth())).toEqual([1_50]);
  });
});

describe('limit period', () => {
  async function settleHotelInFebruary() {
    server.clock.set('2027-01-10T12:00:00Z');
    const account = await createAccountWithPurchase(1200_00);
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
    const account = await createAccountWithPurchase(200_00);
    server.clock.set('2027-02-03T12:00:00Z');

    await account.refundPurchase(50_00);

    expect(await account.getSpentMinor()).toBe(0);
    server.clock.set('2027-01-31T12:00:00Z');
    expect(await account.getSpentMinor()).toBe(150_00);
  });

  test("renews at midnight in the company's time zone", async () => {
    server.clock.set('2027-03-31T21:59:00Z');
    const account = await createAccountWithPurchase(100_00, { monthlyLimitMinor: 100_00 });

    server.clock.set('2027-03-31T22:00:00Z');

    expect(await account.authorizePayment(100_00)).toMatchObject({ approved: true });
  });
});

describe('cashback', () => {
  async function setCashbackRate({ companyId }, cashbackBasisPoints) {
    await server.context.database
      .updateTable('companies')
      .set({ cashbackBasisPoints })
      .where('id', '=', companyId)
      .execute();
  }

  test('of 15.00 at 0.9% is 0.14', async () => {
    const account = await createAccountWithPurchase(15_00, { companyOptions: { cashbackBasisPoints: 90 } });

    expect(account.purchase.cashbackMinor).toBe(14);
  });

  test('of a purchase keeps the rate at which it settled', async () => {
    const account = await createAccountWithPurchase(200_00);
    await setCashbackRate(account, 300);

    await account.refundPurchase(100_00);

    expect(Object.values(await account.getCashbackByMonth())).toEqual([1_00]);
  });

  test('of an unlinked refund uses the current rate', async () => {
    const account = await createTestAccount(server);
    await setCashbackRate(account, 300);

    await server.issuer.simulateRefund(account.card, { amountMinor: 100_00 });

    expect(Object.values(await account.getCashbackByMonth())).toEqual([-3_00]);
  });

  test('that a refund removes is posted to the month of the refund', async () => {
    server.clock.set('2027-01-10T12:00:00Z');
    const account = await createAccountWithPurchase(200_00);
    server.clock.set('2027-02-10T12:00:00Z');

    await account.refundPurchase(200_00);

    expect(await account.getCashbackByMonth()).toEqual({ '2027-01': 2_00, '2027-02': -2_00 });
  });
});

test('the database rejects a change to a ledger entry', async () => {
  const update = server.context.database.updateTable('ledgerEntries').set({ amountMinor: 1 }).execute();

  await expect(update).rejects.toThrow('append-only');
});
