import { dumpDatabase } from '@corporate-card/test/support/database-rows';
import { enrollTestDevice } from '@corporate-card/test/support/fixtures';
import { createTestAccount } from '@corporate-card/test/support/ledger';
import { useTestServer } from '@corporate-card/test/support/server';
import { expect, onTestFinished, test, vi } from 'vitest';

const server = useTestServer();

async function revealDetails(user, card) {
  return user.post(`/cards/${card.id}/details`, { deviceSecret: await enrollTestDevice(user) });
}

async function setPin(user, card, pin) {
  return user.post(`/cards/${card.id}/pin`, { deviceSecret: await enrollTestDevice(user), pin });
}

async function createActivePhysicalAccount() {
  const account = await createTestAccount(server, { type: 'physical' });
  await account.holder.post(`/cards/${account.card.id}/activate`, { last4: account.card.last4 });
  return account;
}

test('the holder reveals the number and the CVC', async () => {
  const { holder, card } = await createTestAccount(server);

  expect((await revealDetails(holder, card)).body).toMatchObject({
    number: expect.stringMatching(`^\\d{12}${card.last4}$`),
    cvc: expect.stringMatching(/^\d{3}$/),
  });
});

test('the response with the details forbids caching', async () => {
  const { holder, card } = await createTestAccount(server);

  const response = await revealDetails(holder, card);

  expect(response.status).toBe(200);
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

  const content = await dumpDatabase(server);
  expect(body.number).toHaveLength(16);
  expect(content).toContain(card.id);
  expect(content).not.toContain(body.number);
});

test('the PIN is sent to the issuer', async () => {
  const { holder, card } = await createActivePhysicalAccount();
  const spy = vi.spyOn(server.cardIssuer, 'setPin');
  onTestFinished(() => spy.mockRestore());

  await setPin(holder, card, '4927');

  expect(spy).toHaveBeenCalledWith(expect.objectContaining({ issuerCardId: card.issuerCardId }), '4927');
});

test('setting the PIN is audited without its value', async () => {
  const { holder, card } = await createActivePhysicalAccount();

  await setPin(holder, card, '4927');

  const [event] = (await holder.get(`/cards/${card.id}/history`)).body.items;
  expect(event.action).toBe('card.pin_set');
  expect(event.newValues).toEqual({});
});

test('setting the PIN requires the device secret', async () => {
  const { holder, card } = await createActivePhysicalAccount();

  const response = await holder.post(`/cards/${card.id}/pin`, { deviceSecret: 'not-enrolled', pin: '4927' });

  expect(response.body.code).toBe('invalid_device_secret');
});

test("an admin cannot set an employee's PIN", async () => {
  const { admin, card } = await createActivePhysicalAccount();

  expect((await setPin(admin, card, '4927')).status).toBe(403);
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
