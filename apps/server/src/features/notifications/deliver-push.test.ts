import { advanceClock } from '@corporate-card/test/support/clock';
import { createAccountWithPushToken } from '@corporate-card/test/support/push/push-tokens';
import { useTestServer } from '@corporate-card/test/support/server';
import { signInUser } from '@corporate-card/test/support/sign-in';
import { beforeEach, expect, test } from 'vitest';
import { DAY_MS } from '../../durations.ts';
import { notifyUser } from './notify-user.ts';

const server = useTestServer();
let account;

beforeEach(async () => {
  // Outside the hours in which missing receipt reminders are sent.
  server.clock.set('2027-01-12T22:00:00+01:00');
  account = await createAccountWithPushToken(server);
});

async function signInAndroidPhone() {
  const phone = await signInUser(server, account.holder);
  await phone.put('/devices/push-token', { platform: 'android', token: `android-${account.holder.id}` });
  return phone;
}

async function deliverAndListPlatforms() {
  return (await account.deliverPushes()).map((push) => push.platform).toSorted();
}

test('sends to each device of the holder', async () => {
  await signInAndroidPhone();

  await account.authorizePayment(5_00);

  expect(await deliverAndListPlatforms()).toEqual(['android', 'ios']);
});

test('does not deliver a queued push to a device that has signed out', async () => {
  const { refreshToken } = await signInAndroidPhone();
  await account.authorizePayment(5_00);
  server.pushSender.isAvailable = false;
  await server.runJobs();

  await server.anonymous.post('/auth/logout', { refreshToken });
  server.pushSender.isAvailable = true;

  expect(await deliverAndListPlatforms()).toEqual(['ios']);
});

test('does not send to an expired session', async () => {
  await signInAndroidPhone();
  advanceClock(server, 30 * DAY_MS);

  await account.authorizePayment(5_00);

  expect(await deliverAndListPlatforms()).toEqual(['ios']);
});

test('does not send to a deleted token', async () => {
  await account.holder.delete('/devices/push-token');

  await account.authorizePayment(5_00);

  expect(await account.deliverPushes()).toEqual([]);
});

test('does not send to a phone after another user has registered its token', async () => {
  await account.admin.put('/devices/push-token', { platform: 'ios', token: account.holder.id });

  await account.authorizePayment(5_00);

  expect(await account.deliverPushes()).toEqual([]);
});

test('sends only to the latest token of a session', async () => {
  await account.holder.put('/devices/push-token', { platform: 'ios', token: `new-${account.holder.id}` });

  await account.authorizePayment(5_00);

  expect(await account.deliverPushes()).toMatchObject([{ token: `new-${account.holder.id}` }]);
});

test('retries after an outage of the push service', async () => {
  server.pushSender.isAvailable = false;
  await account.authorizePayment(5_00);
  expect(await account.deliverPushes()).toEqual([]);

  server.pushSender.isAvailable = true;

  expect(await account.deliverPushes()).toHaveLength(1);
});

test('deletes a token that the push service reports as unregistered', async () => {
  server.pushSender.unregisteredTokens.add(account.holder.id);

  await account.authorizePayment(5_00);
  await server.runJobs();

  const tokens = server.context.database
    .selectFrom('pushTokens')
    .selectAll()
    .where('token', '=', account.holder.id);
  expect(await tokens.execute()).toEqual([]);
});

test('shortens long texts to fit the payload limit', async () => {
  const text = '🧾'.repeat(5_000);

  await notifyUser(server.context.database, {
    userId: account.holder.id,
    kind: 'receipts',
    target: { type: 'inbox' },
    getText: () => ({ title: text, body: text }),
  });

  const [push] = await account.deliverPushes();
  expect(push.body).toMatch(/^🧾+…$/u);
  expect(Buffer.byteLength(JSON.stringify(push))).toBeLessThan(4096);
});
