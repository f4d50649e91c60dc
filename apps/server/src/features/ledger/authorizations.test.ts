import { createTestCard } from '@corporate-card/test/support/fixtures';
import { createTestAccount } from '@corporate-card/test/support/ledger';
import { useTestServer } from '@corporate-card/test/support/server';
import { describe, expect, test } from 'vitest';

const server = useTestServer();
const RESTAURANT = { mcc: '5812' };

describe('authorization', () => {
  test('creates a pending transaction', async () => {
    const account = await createTestAccount(server);

    const { issuerRef } = await account.authorizePayment(42_00, RESTAURANT);

    expect(await account.listTransactions()).toMatchObject([
      { issuerRef, kind: 'purchase', status: 'pending', amountMinor: 42_00, merchantCategory: 'restaurants' },
    ]);
  });

  test('counts its hold as spend', async () => {
    const account = await createTestAccount(server);

    await account.authorizePayment(42_00);

    expect(await account.getSpentMinor()).toBe(42_00);
  });

  test('approves an amount that reaches the limit exactly', async () => {
    const account = await createTestAccount(server, { monthlyLimitMinor: 100_00 });
    await account.authorizePayment(90_00);

    expect(await account.authorizePayment(10_00)).toMatchObject({ approved: true, declineReason: null });
  });

  test('is listed with its shortfall when it exceeds the limit', async () => {
    const account = await createTestAccount(server, { monthlyLimitMinor: 100_00 });
    await account.authorizePayment(90_00);

    await account.authorizePayment(20_00);

    const [declined] = await account.listTransactions();
    expect(declined).toMatchObject({ status: 'declined', declineReason: 'limit', shortfallMinor: 10_00 });
  });

  test('holds nothing when it is declined', async () => {
    const account = await createTestAccount(server, { monthlyLimitMinor: 100_00 });
    await account.authorizePayment(90_00);

    await account.authorizePayment(20_00);

    expect(await account.getSpentMinor()).toBe(90_00);
  });

  test('checks the limit against the billed amount, not the original amount', async () => {
    const account = await createTestAccount(server, { monthlyLimitMinor: 10_00 });

    await account.authorizePayment(9_20, { originalAmountMinor: 1500, originalCurrency: 'JPY' });

    expect(await account.listTransactions()).toMatchObject([
      { status: 'pending', amountMinor: 9_20, originalAmountMinor: 1500, originalCurrency: 'JPY' },
    ]);
  });

  test('stores a padded merchant name with control characters as one line', async () => {
    const account = await createTestAccount(server);

    await account.authorizePayment(5_00, { merchantName: ' BÜRO\u0000MEISTER   \n HAMBURG ' });

    expect(await account.listTransactions()).toMatchObject([{ merchantName: 'BÜRO MEISTER HAMBURG' }]);
  });

  test('declines an unknown card', async () => {
    const request = { authorizationRef: 'iauth_1', requestIndex: 0, amountMinor: 1_00, original: null };
    const activity = {
      issuerCardId: 'ic_unknown',
      merchant: { name: 'Shop', mcc: '5999' },
      occurredAt: new Date(),
    };

    const decision = await server.issuerEventHandlers.onAuthorization({ ...request, ...activity });

    expect(decision.approved).toBe(false);
  });
});

describe('decline reason', () => {
  test('is locked for a locked card, before limit', async () => {
    const account = await createTestAccount(server, { monthlyLimitMinor: 10_00 });
    await account.holder.post(`/cards/${account.card.id}/lock`);

    expect(await account.authorizePayment(20_00)).toMatchObject({ declineReason: 'locked' });
  });

  test('is locked for a terminated card', async () => {
    const account = await createTestAccount(server);
    await account.holder.post(`/cards/${account.card.id}/terminate`, { reason: 'stolen' });

    expect(await account.authorizePayment(20_00)).toMatchObject({ declineReason: 'locked' });
  });

  test('is locked for a physical card that is not activated', async () => {
    const account = await createTestAccount(server, { type: 'physical' });

    expect(await account.authorizePayment(20_00)).toMatchObject({ declineReason: 'locked' });
  });

  test('is locked for a disabled holder', async () => {
    const account = await createTestAccount(server);
    await account.admin.patch(`/employees/${account.holder.id}`, { status: 'disabled' });

    expect(await account.authorizePayment(20_00)).toMatchObject({ declineReason: 'locked' });
  });

  test('is limit above the monthly limit, before transaction_limit', async () => {
    const account = await createTestAccount(server, {
      monthlyLimitMinor: 100_00,
      maxTransactionMinor: 50_00,
    });

    expect(await account.authorizePayment(100_01)).toMatchObject({ declineReason: 'limit' });
  });

  test('is transaction_limit above the maximum per transaction, before category', async () => {
    const account = await createTestAccount(server, {
      maxTransactionMinor: 50_00,
      allowedCategories: ['software'],
    });

    expect(await account.authorizePayment(50_01, RESTAURANT)).toMatchObject({
      declineReason: 'transaction_limit',
    });
  });

  test('is category outside the allowed categories, before credit', async () => {
    const account = await createTestAccount(server, {
      allowedCategories: ['software'],
      companyOptions: { creditLimitMinor: 0 },
    });

    expect(await account.authorizePayment(20_00, RESTAURANT)).toMatchObject({ declineReason: 'category' });
  });

  test("is credit when another card holds the company's credit", async () => {
    const account = await createTestAccount(server, { companyOptions: { creditLimitMinor: 100_00 } });
    await server.issuer.simulateAuthorization(await createTestCard(account), { amountMinor: 90_00 });

    expect(await account.authorizePayment(10_01)).toMatchObject({ declineReason: 'credit' });
  });

  test('is absent for a payment within all controls', async () => {
    const account = await createTestAccount(server, {
      maxTransactionMinor: 50_00,
      allowedCategories: ['restaurants'],
    });

    expect(await account.authorizePayment(50_00, RESTAURANT)).toMatchObject({ approved: true });
  });
});

describe('increment', () => {
  test('adds to the hold of the same transaction', async () => {
    const account = await createTestAccount(server);
    const { issuerRef } = await account.authorizePayment(400_00);

    await server.issuer.simulateIncrement(issuerRef, { amountMinor: 200_00 });

    expect(await account.listTransactions()).toMatchObject([{ status: 'pending', amountMinor: 600_00 }]);
  });

  test('keeps the earlier hold when it is declined', async () => {
    const account = await createTestAccount(server, { monthlyLimitMinor: 500_00 });
    const { issuerRef } = await account.authorizePayment(400_00);

    const decision = await server.issuer.simulateIncrement(issuerRef, { amountMinor: 200_00 });

    expect(decision).toMatchObject({ approved: false, declineReason: 'limit' });
    expect(await account.listTransactions()).toMatchObject([{ status: 'pending', amountMinor: 400_00 }]);
  });

  test('cannot take a transaction past the maximum per transaction', async () => {
    const account = await createTestAccount(server, { maxTransactionMinor: 500_00 });
    const { issuerRef } = await account.authorizePayment(400_00);

    const decision = await server.issuer.simulateIncrement(issuerRef, { amountMinor: 200_00 });

    expect(decision).toMatchObject({ declineReason: 'transaction_limit' });
  });
});

describe('release of a hold', () => {
  test.each(['simulateReversal', 'simulateExpiry'])('%s releases it fully', async (method) => {
    const account = await createTestAccount(server, { companyOptions: { creditLimitMinor: 1000_00 } });
    const { issuerRef } = await account.authorizePayment(600_00);

    await server.issuer[method](issuerRef);

    expect(await account.listTransactions()).toMatchObject([{ status: 'reversed', amountMinor: 600_00 }]);
    expect(await account.getSpentMinor()).toBe(0);
    expect(await account.getAvailableCreditMinor()).toBe(1000_00);
  });

  test('a partial reversal keeps the rest pending', async () => {
    const account = await createTestAccount(server);
    const { issuerRef } = await account.authorizePayment(600_00);

    await server.issuer.simulateReversal(issuerRef, { amountMinor: 150_00 });

    expect(await account.listTransactions()).toMatchObject([{ status: 'pending', amountMinor: 450_00 }]);
    expect(await account.getSpentMinor()).toBe(450_00);
  });
});

describe('zero-amount card check', () => {
  test('is approved on an active card that is over its limit', async () => {
    const account = await createTestAccount(server, { monthlyLimitMinor: 10_00 });
    await server.issuer.simulateForcedCapture(account.card, { amountMinor: 50_00 });

    expect(await account.authorizePayment(0)).toMatchObject({ approved: true });
  });

  test('is declined on a locked card', async () => {
    const account = await createTestAccount(server);
    await account.holder.post(`/cards/${account.card.id}/lock`);

    expect(await account.authorizePayment(0)).toMatchObject({ declineReason: 'locked' });
  });

  test('is not listed', async () => {
    const account = await createTestAccount(server);

    await account.authorizePayment(0);

    expect(await account.listTransactions()).toEqual([]);
  });
});
