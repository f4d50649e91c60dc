import { createTestCard } from '@corporate-card/test/support/fixtures';
import { createAccountWithPushToken } from '@corporate-card/test/support/push/push-tokens';
import { useTestServer } from '@corporate-card/test/support/server';
import { beforeEach, expect, test } from 'vitest';

const server = useTestServer();
let account;

beforeEach(async () => {
  account = await createAccountWithPushToken(server);
});

test('announces a card that an admin issued', async () => {
  const { id } = await createTestCard(account);

  expect(await account.deliverPushes()).toMatchObject([
    { kind: 'cards', title: 'You have a new card', data: { target: { type: 'card', cardId: id } } },
  ]);
});

test('announces a virtual replacement as locked if it inherited an admin-only lock', async () => {
  const { admin, holder, card } = account;
  await admin.post(`/cards/${card.id}/lock`, { isAdminLock: true });
  await holder.post(`/cards/${card.id}/terminate`, { reason: 'lost' });
  await server.runJobs();

  await admin.post(`/cards/${card.id}/replacement`);

  const [push] = await account.deliverPushes();
  expect(push).toMatchObject({
    title: 'You have a new card',
    body: 'It’s locked until an admin unlocks it.',
  });
});

test('announces a lock by an admin', async () => {
  await account.admin.post(`/cards/${account.card.id}/lock`);

  expect(await account.deliverPushes()).toMatchObject([{ title: 'Your card was locked' }]);
});

test("does not announce the holder's own lock", async () => {
  await account.holder.post(`/cards/${account.card.id}/lock`);

  expect(await account.deliverPushes()).toEqual([]);
});

test('announces a shipment once', async () => {
  const physicalCard = await createTestCard(account, { type: 'physical' });
  await server.runJobs();

  await server.issuer.simulateShipment(physicalCard, 'shipped');
  await server.issuer.simulateShipment(physicalCard, 'shipped');

  expect(await account.deliverPushes()).toMatchObject([
    { title: 'Your card is on its way' },
    { title: 'You have a new card' },
  ]);
});
