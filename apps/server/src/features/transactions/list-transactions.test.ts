import { createTestCard, createTestPurchase } from '@corporate-card/test/support/fixtures';
import { createTestAccount } from '@corporate-card/test/support/ledger';
import { useTestServer } from '@corporate-card/test/support/server';
import { beforeEach, describe, expect, test } from 'vitest';

const server = useTestServer();

async function listAmounts(user, query) {
  const response = await user.get(`/transactions?${new URLSearchParams(query)}`);
  return response.body.items.map((transaction) => transaction.amountMinor);
}

test('lists the newest transaction first', async () => {
  const account = await createTestAccount(server);
  await account.authorizePayment(1_00);
  await account.authorizePayment(2_00);

  expect(await listAmounts(account.holder, {})).toEqual([2_00, 1_00]);
});

test("omits the employees' transactions for an admin by default", async () => {
  const account = await createTestAccount(server);
  await account.authorizePayment(1_00);

  expect(await listAmounts(account.admin, {})).toEqual([]);
});

test("lists the employees' transactions for an admin with scope=company", async () => {
  const account = await createTestAccount(server);
  await account.authorizePayment(1_00);

  expect(await listAmounts(account.admin, { scope: 'company' })).toEqual([1_00]);
});

test('pages without gaps or repeats while transactions with equal times arrive', async () => {
  const account = await createTestAccount(server);
  const { issuerRef } = await account.authorizePayment(100_00);
  for (const amountMinor of [1, 2, 3, 4, 5])
    await server.issuer.simulateCapture(issuerRef, { amountMinor, isFinal: false });

  const firstPage = await account.holder.get('/transactions?pageSize=3');
  await account.authorizePayment(9_00);
  const secondPage = await account.holder.get(`/transactions?pageSize=3&cursor=${firstPage.body.nextCursor}`);

  const amounts = [...firstPage.body.items, ...secondPage.body.items].map(({ amountMinor }) => amountMinor);
  expect(amounts.toSorted()).toEqual([1, 2, 3, 4, 5]);
  expect(secondPage.body.nextCursor).toBeNull();
});

test('filters by card', async () => {
  const account = await createTestAccount(server);
  await account.authorizePayment(1_00);
  await server.issuer.simulateAuthorization(await createTestCard(account), { amountMinor: 2_00 });

  expect(await listAmounts(account.holder, { cardId: account.card.id })).toEqual([1_00]);
});

test('filters by status', async () => {
  const account = await createTestAccount(server, { monthlyLimitMinor: 10_00 });
  await account.authorizePayment(1_00);
  await account.authorizePayment(20_00);

  expect(await listAmounts(account.holder, { status: 'declined' })).toEqual([20_00]);
});

describe('of a hold, a purchase and a refund', () => {
  let account;

  beforeEach(async () => {
    account = await createTestAccount(server);
    await account.authorizePayment(1_00);
    await createTestPurchase(account, account.card, { amountMinor: 2_00 });
    await server.issuer.simulateRefund(account.card, { amountMinor: 3_00 });
  });

  test('missingReceipt=true lists only the purchase', async () => {
    expect(await listAmounts(account.holder, { missingReceipt: 'true' })).toEqual([2_00]);
  });

  test('the summary counts one missing receipt', async () => {
    expect((await account.holder.get('/transactions/summary')).body).toEqual({
      missingReceiptCount: 1,
      inboxItemCount: 0,
    });
  });
});

test.each(['buro', 'buero', 'Büro', 'Bu\u0308ro', '  meister büro ', 'ro'])(
  'search %j finds BÜRO MEISTER',
  async (search) => {
    const account = await createTestAccount(server);
    await account.authorizePayment(1_00, { merchantName: 'BÜRO MEISTER' });
    await account.authorizePayment(2_00, { merchantName: 'Taxi Hamburg' });

    expect(await listAmounts(account.holder, { search })).toEqual([1_00]);
  },
);

test.each(['%', '_', '\\', "' or 1=1 --"])('search %j is text, not a pattern', async (search) => {
  const account = await createTestAccount(server);
  await account.authorizePayment(1_00, { merchantName: 'Taxi Hamburg' });

  expect(await listAmounts(account.holder, { search })).toEqual([]);
});

test.each([
  { field: 'pageSize', value: '101' },
  { field: 'cursor', value: 'not-a-cursor' },
  { field: 'status', value: 'open' },
  { field: 'cardId', value: '42' },
])('rejects $field=$value and names the field', async ({ field, value }) => {
  const { holder } = await createTestAccount(server);

  const response = await holder.get(`/transactions?${field}=${value}`);

  expect(response).toMatchObject({
    status: 400,
    body: { code: 'validation_failed', message: expect.stringContaining(field) },
  });
});

test.each(['/transactions?cardId=CARD', '/transactions?holderId=HOLDER', '/cards?holderId=HOLDER'])(
  '%s returns 404 to another employee',
  async (pattern) => {
    const { card, holder, cardholders } = await createTestAccount(server, {
      companyOptions: { cardholderCount: 2 },
    });

    const response = await cardholders[1].get(pattern.replace('CARD', card.id).replace('HOLDER', holder.id));

    expect(response.status).toBe(404);
  },
);
