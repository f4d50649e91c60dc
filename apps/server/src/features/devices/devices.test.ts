import { advanceClock } from '@corporate-card/test/support/clock';
import { createTestCompany } from '@corporate-card/test/support/fixtures';
import { useTestServer } from '@corporate-card/test/support/server';
import { signInUser } from '@corporate-card/test/support/sign-in';
import { beforeEach, expect, test } from 'vitest';
import { DAY_MS } from '../../durations.ts';

const server = useTestServer();
let company;
let holder;
let phone;

beforeEach(async () => {
  company = await createTestCompany(server);
  holder = company.holder;
  phone = await signInUser(server, holder, { deviceName: 'Lenas iPhone', platform: 'ios' });
});

test('lists the current device first', async () => {
  expect((await holder.get('/devices')).body.items).toMatchObject([
    { id: holder.actor.sessionId, isCurrent: true },
    { deviceName: 'Lenas iPhone', platform: 'ios', isCurrent: false },
  ]);
});

test('omits an expired session', async () => {
  advanceClock(server, 30 * DAY_MS);

  expect((await holder.get('/devices')).body.items).toHaveLength(1);
});

test('signs out another device', async () => {
  const [, otherDevice] = (await holder.get('/devices')).body.items;

  await holder.delete(`/devices/${otherDevice.id}`);

  expect((await phone.get('/me')).status).toBe(401);
  expect((await holder.get('/devices')).body.items).toHaveLength(1);
});

test("does not let an admin sign out an employee's device", async () => {
  expect((await company.admin.delete(`/devices/${holder.actor.sessionId}`)).status).toBe(404);
});

test('rejects a push token that would change the path of an APNs request', async () => {
  expect((await phone.put('/devices/push-token', { platform: 'ios', token: '../a1' })).status).toBe(400);
});
