import { enrollTestDevice } from '@corporate-card/test/support/fixtures';
import { createTestAccount } from '@corporate-card/test/support/ledger';
import { useTestServer } from '@corporate-card/test/support/server';
import { sql } from 'kysely';
import { expect, onTestFinished, test, vi } from 'vitest';

const server = useTestServer();

async function revealDetails(user, card) {
  return user.post(`/cards/${card.id}/details`, { deviceSecret: await enrollTestDevice(user) });
}

async function createActivePhysicalAccount() {
  const account = await createTestAccount(server, { type: 'physical' });
  await account.holder.post(`/cards/${account.card.id}/activate`, { last4: account.card.last4 });
  return account;
}

async function dumpDatabase() {
  const { rows } = await sql`
    select query_to_xml(format('table %I.%I', schemaname, tablename), true, false, '')::text as content
    from pg_tables where schemaname not in ('pg_catalog', 'information_schema')
  `.execute(server.context.database);
  return rows.map((row) => row.content).join();
}

test('the holder reveals the details in a response that is not cached', async () => {
  const { holder, card } = await createTestAccount(server);

  const response = await revealDetails(holder, card);

  expect(response.body).toMatchObject({
    number: expect.stringMatching(`^\\d{12}${card.last4}$`),
    cvc: expect.stringMatching(/^\d{3}$/),
  });
  expect(response.headers.get('cache-control')).toBe('no-store');
});

test('an access token alone reveals nothing', async () => {
  const { holder, card } = await createTestAccount(server);

  const response = await holder.post(`/cards/${card.id}/details`, { deviceSecret: 'not-enrolled' });

  expect(response.body.code).toBe('invalid_device_secret');
});

test("an admin cannot reveal an employee's card", async () => {
  const { admin, card } = await createTestAccount(server);

  expect((await revealDetails(admin, card)).status).toBe(403);
});

test('a physical card has no details to reveal', async () => {
  const { holder, card } = await createActivePhysicalAccount();

  expect((await revealDetails(holder, card)).body.code).toBe('card_not_virtual');
});

test('a reveal is audited', async () => {
  const { holder, card } = await createTestAccount(server);

  await revealDetails(holder, card);

  const [event] = (await holder.get(`/cards/${card.id}/history`)).body.items;
  expect(event).toMatchObject({ action: 'card.details_revealed', actorId: holder.id });
});

test('the card number does not reach the database', async () => {
  const { holder, card } = await createTestAccount(server);

  const { body } = await revealDetails(holder, card);

  const content = await dumpDatabase();
  expect(content).toContain(card.id);
  expect(content).not.toContain(body.number);
});

test('the PIN goes to the issuer and is audited without its value', async () => {
  const { holder, card } = await createActivePhysicalAccount();
  const setPin = vi.spyOn(server.cardIssuer, 'setPin');
  onTestFinished(() => setPin.mockRestore());

  await holder.post(`/cards/${card.id}/pin`, { deviceSecret: await enrollTestDevice(holder), pin: '4927' });

  expect(setPin).toHaveBeenCalledWith(expect.objectContaining({ issuerCardId: card.issuerCardId }), '4927');
  const [event] = (await holder.get(`/cards/${card.id}/history`)).body.items;
  expect([event.action, event.newValues]).toEqual(['card.pin_set', {}]);
});

test('setting the PIN requires the device secret', async () => {
  const { holder, card } = await createActivePhysicalAccount();

  const response = await holder.post(`/cards/${card.id}/pin`, { deviceSecret: 'not-enrolled', pin: '4927' });

  expect(response.body.code).toBe('invalid_device_secret');
});

test("an admin cannot set an employee's PIN", async () => {
  const { admin, card } = await createActivePhysicalAccount();

  const response = await admin.post(`/cards/${card.id}/pin`, {
    deviceSecret: await enrollTestDevice(admin),
    pin: '4927',
  });

  expect(response.status).toBe(403);
});

test('wallet provisioning is unavailable for a locked card', async () => {
  const { holder, card } = await createTestAccount(server);
  await holder.post(`/cards/${card.id}/lock`);

  const response = await holder.post(`/cards/${card.id}/wallet`, {
    wallet: 'apple_pay',
    sdkApiVersion: '2020-08-27',
  });

  expect(response.body).toEqual({ status: 'unavailable', reason: 'card_not_active' });
});
