import { createTestAccount } from '@corporate-card/test/support/ledger';
import { useTestServer } from '@corporate-card/test/support/server';
import { expect, test } from 'vitest';

const server = useTestServer();

test('a limit below the spend blocks further spending', async () => {
  const account = await createTestAccount(server);
  await account.authorizePayment(300_00);

  await account.admin.patch(`/cards/${account.card.id}`, { monthlyLimitMinor: 200_00 });

  expect(await account.authorizePayment(1)).toMatchObject({ declineReason: 'limit' });
});

test('the holder cannot change the limit', async () => {
  const { holder, card } = await createTestAccount(server);

  const response = await holder.patch(`/cards/${card.id}`, { monthlyLimitMinor: 200_00 });

  expect(response.status).toBe(403);
});

test('a limit change is audited with its old and new value', async () => {
  const { admin, card } = await createTestAccount(server, { monthlyLimitMinor: 500_00 });

  await admin.patch(`/cards/${card.id}`, { monthlyLimitMinor: 200_00 });

  const [event] = (await admin.get(`/cards/${card.id}/history`)).body.items;
  expect(event).toMatchObject({ action: 'card.updated', actorId: admin.id });
  expect(event.oldValues).toEqual({ monthlyLimitMinor: 500_00 });
  expect(event.newValues).toEqual({ monthlyLimitMinor: 200_00 });
});

test("a temporary limit that equals last month's is audited", async () => {
  server.clock.set('2027-01-20T12:00:00Z');
  const { admin, card } = await createTestAccount(server, { monthlyLimitMinor: 100_00 });
  await admin.patch(`/cards/${card.id}`, { temporaryLimitMinor: 500_00 });
  server.clock.set('2027-02-20T12:00:00Z');

  await admin.patch(`/cards/${card.id}`, { temporaryLimitMinor: 500_00 });

  expect((await admin.get(`/cards/${card.id}/history`)).body.items[0]).toMatchObject({
    at: expect.stringContaining('2027-02-20'),
    oldValues: { temporaryLimitMinor: null },
    newValues: { temporaryLimitMinor: 500_00 },
  });
});

test('a temporary limit ends with the month', async () => {
  server.clock.set('2027-01-31T12:00:00Z');
  const account = await createTestAccount(server, { monthlyLimitMinor: 100_00 });
  await account.admin.patch(`/cards/${account.card.id}`, { temporaryLimitMinor: 500_00 });

  const januaryDecision = await account.authorizePayment(400_00);
  server.clock.set('2027-02-01T12:00:00Z');
  const februaryDecision = await account.authorizePayment(400_00);

  expect(januaryDecision.declineReason).toBeNull();
  expect(februaryDecision.declineReason).toBe('limit');
});

test('a new monthly limit replaces a temporary limit', async () => {
  const { admin, card } = await createTestAccount(server);
  await admin.patch(`/cards/${card.id}`, { temporaryLimitMinor: 50_000_00 });

  const response = await admin.patch(`/cards/${card.id}`, { monthlyLimitMinor: 200_00 });

  expect(response.body).toMatchObject({ effectiveLimitMinor: 200_00, temporaryLimitMinor: null });
});

test('null removes the controls', async () => {
  const account = await createTestAccount(server, {
    maxTransactionMinor: 1_00,
    allowedCategories: ['software'],
  });

  await account.admin.patch(`/cards/${account.card.id}`, {
    maxTransactionMinor: null,
    allowedCategories: null,
  });

  expect(await account.authorizePayment(20_00)).toMatchObject({ approved: true });
});

test('a misspelled field is rejected by name', async () => {
  const { admin, card } = await createTestAccount(server);

  const response = await admin.patch(`/cards/${card.id}`, { monthlyLimit: 200_00 });

  expect(response).toMatchObject({
    status: 400,
    body: { message: expect.stringContaining('monthlyLimit') },
  });
});
