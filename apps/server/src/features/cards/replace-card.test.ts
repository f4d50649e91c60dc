import { TEST_ADDRESS } from '@corporate-card/test/support/fixtures';
import { createTestAccount } from '@corporate-card/test/support/ledger';
import { registerTestPushToken } from '@corporate-card/test/support/push/push-tokens';
import { useTestServer } from '@corporate-card/test/support/server';
import { expect, test } from 'vitest';

const server = useTestServer();

async function reportAndReplace({ holder, card }, reason = 'stolen', input = {}) {
  await holder.post(`/cards/${card.id}/terminate`, { reason });
  return (await holder.post(`/cards/${card.id}/replacement`, input)).body;
}

test('a replacement inherits the limit and the controls', async () => {
  const controls = { monthlyLimitMinor: 700_00, maxTransactionMinor: 90_00, allowedCategories: ['software'] };
  const account = await createTestAccount(server, controls);

  expect(await reportAndReplace(account)).toMatchObject({
    ...controls,
    status: 'active',
    replacesCardId: account.card.id,
  });
});

test("a replacement inherits the month's spend, late captures on the old card included", async () => {
  const account = await createTestAccount(server, { monthlyLimitMinor: 100_00 });
  await account.authorizePayment(60_00);
  const replacement = await reportAndReplace(account);

  await server.issuer.simulateForcedCapture(account.card, { amountMinor: 30_00 });

  const decision = await server.issuer.simulateAuthorization(replacement, { amountMinor: 10_01 });
  expect(decision.declineReason).toBe('limit');
});

test('a virtual replacement inherits an admin-only lock', async () => {
  const account = await createTestAccount(server);
  await account.admin.post(`/cards/${account.card.id}/lock`, { isAdminLock: true });

  expect(await reportAndReplace(account)).toMatchObject({ status: 'locked', isAdminLock: true });
});

test('a physical replacement is locked after activation if it inherited an admin-only lock', async () => {
  const account = await createTestAccount(server, { type: 'physical' });
  await account.holder.post(`/cards/${account.card.id}/activate`, { last4: account.card.last4 });
  await account.admin.post(`/cards/${account.card.id}/lock`, { isAdminLock: true });
  const replacement = await reportAndReplace(account);

  const response = await account.holder.post(`/cards/${replacement.id}/activate`, {
    last4: replacement.last4,
  });

  expect(response.body).toMatchObject({ status: 'locked', isAdminLock: true });
});

test('a physical replacement ships to the confirmed address', async () => {
  const account = await createTestAccount(server, { type: 'physical' });
  const shippingAddress = { ...TEST_ADDRESS, line1: 'Elbchaussee 1' };

  expect(await reportAndReplace(account, 'lost', { shippingAddress })).toMatchObject({
    status: 'requested',
    shippingAddress,
  });
});

test('concurrent requests create one replacement', async () => {
  const { holder, card } = await createTestAccount(server);
  await holder.post(`/cards/${card.id}/terminate`, { reason: 'lost' });

  const responses = await Promise.all([1, 2, 3].map(() => holder.post(`/cards/${card.id}/replacement`)));

  expect(responses.map(({ status }) => status)).toEqual([200, 200, 200]);
  expect((await holder.get('/cards')).body.items).toHaveLength(2);
});

test('a card in service is not replaced', async () => {
  const { holder, card } = await createTestAccount(server);

  expect((await holder.post(`/cards/${card.id}/replacement`)).body.code).toBe('card_not_terminated');
});

test.each(['admin', 'stolen'])(
  'only an admin replaces a card that an admin terminated with reason %s',
  async (reason) => {
    const { admin, holder, card } = await createTestAccount(server);
    await admin.post(`/cards/${card.id}/terminate`, { reason });

    const holderResponse = await holder.post(`/cards/${card.id}/replacement`);
    const adminResponse = await admin.post(`/cards/${card.id}/replacement`);

    expect(holderResponse.status).toBe(403);
    expect(adminResponse.status).toBe(200);
  },
);

test.each([
  { reason: 'stolen', isLinked: false },
  { reason: 'lost', isLinked: true },
])(
  'the issuer links the replacement of a $reason card for merchants: $isLinked',
  async ({ reason, isLinked }) => {
    const account = await createTestAccount(server);

    const replacement = await reportAndReplace(account, reason);

    const issuerCard = await server.cardIssuer.getCard(replacement.issuerCardId);
    expect(issuerCard.replacesIssuerCardId).toBe(isLinked ? account.card.issuerCardId : null);
  },
);

test('the holder is notified of a replacement that an admin orders', async () => {
  const { admin, holder, card } = await createTestAccount(server);
  await registerTestPushToken(holder);
  await holder.post(`/cards/${card.id}/terminate`, { reason: 'lost' });

  await admin.post(`/cards/${card.id}/replacement`);
  await server.runJobs();

  expect(server.pushSender.listPushes(holder.id)).toMatchObject([{ title: 'You have a new card' }]);
});
