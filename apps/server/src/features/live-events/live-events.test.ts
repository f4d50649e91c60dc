import { updateUserRow } from '@corporate-card/test/support/database-rows';
import { openEventStream } from '@corporate-card/test/support/event-stream';
import { createTestCard } from '@corporate-card/test/support/fixtures';
import { createTestAccount } from '@corporate-card/test/support/ledger';
import { useTestServer } from '@corporate-card/test/support/server';
import { sql } from 'kysely';
import { expect, test, vi } from 'vitest';

const server = useTestServer();

test.each(['holder', 'admin'])('the %s receives the transaction of an authorization', async (role) => {
  const account = await createTestAccount(server);
  const stream = await openEventStream(server, account[role]);

  await account.authorizePayment(12_50);

  const event = await stream.waitForEvent(({ type }) => type === 'transaction');
  expect([event.transaction]).toEqual(await account.listTransactions());
});

test("an authorization sends the card's new spend", async () => {
  const account = await createTestAccount(server);
  const stream = await openEventStream(server, account.holder);

  await account.authorizePayment(12_50);

  const event = await stream.waitForEvent(({ card }) => card?.spentThisPeriodMinor > 0);
  expect(event.card).toMatchObject({ id: account.card.id, spentThisPeriodMinor: 12_50 });
});

test('the holder receives a newly issued card', async () => {
  const account = await createTestAccount(server);
  const stream = await openEventStream(server, account.holder);

  const card = await createTestCard(account);

  expect(await stream.waitForEvent((event) => event.card?.id === card.id)).toEqual({ type: 'card', card });
});

test('the stream of a disabled user closes without delivering the next event', async () => {
  const account = await createTestAccount(server);
  const stream = await openEventStream(server, account.holder);
  await updateUserRow(server, account.holder.id, { status: 'disabled' });

  await account.authorizePayment(12_50);

  await stream.closed;
  expect(stream.events.filter(({ type }) => type === 'transaction')).toEqual([]);
});

test("a demoted admin stops receiving other employees' transactions", async () => {
  const account = await createTestAccount(server);
  const ownCard = await createTestCard(account, { holderId: account.admin.id });
  const stream = await openEventStream(server, account.admin);
  await updateUserRow(server, account.admin.id, { role: 'cardholder' });

  await account.authorizePayment(12_50);
  await server.issuer.simulateAuthorization(ownCard, { amountMinor: 3_00 });

  const firstEvent = await stream.waitForEvent(({ type }) => type === 'transaction');
  expect(firstEvent.transaction.cardId).toBe(ownCard.id);
});

test('a client reconnects and receives events after the listener lost its connection', async () => {
  const account = await createTestAccount(server);
  const firstStream = await openEventStream(server, account.holder);

  await sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and query = 'listen live_events'
  `.execute(server.context.database);
  await firstStream.closed;
  const secondStream = await vi.waitFor(() => openEventStream(server, account.holder), { timeout: 20_000 });
  await account.authorizePayment(12_50);

  const event = await secondStream.waitForEvent(({ type }) => type === 'transaction');
  expect(event.transaction.amountMinor).toBe(12_50);
});

test("a user's 21st stream closes only their oldest one", async () => {
  const account = await createTestAccount(server);
  const streams = [];
  for (let index = 0; index < 21; index++) streams.push(await openEventStream(server, account.holder));
  const [oldestStream, secondStream] = streams;

  await account.authorizePayment(12_50);

  await expect(oldestStream.closed).resolves.toBeUndefined();
  expect(await secondStream.waitForEvent(({ type }) => type === 'transaction')).toMatchObject({
    transaction: { amountMinor: 12_50 },
  });
});
