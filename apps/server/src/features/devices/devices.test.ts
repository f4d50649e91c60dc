import { createTestCard, createTestCompany, enrollTestDevice } from '@corporate-card/test/support/fixtures';
import { createHttpClient } from '@corporate-card/test/support/http-client';
import { useTestServer } from '@corporate-card/test/support/server';
import { advanceClock, countOutcomes, signInUser } from '@corporate-card/test/support/sign-in';
import { beforeEach, describe, expect, test } from 'vitest';
import { DAY_MS, MINUTE_MS } from '../../durations.ts';

const server = useTestServer();
let company;
let holder;
let phone;

beforeEach(async () => {
  company = await createTestCompany(server);
  holder = company.holder;
  phone = await signInUser(server, holder, { deviceName: 'Lenas iPhone', platform: 'ios' });
});

describe('device secret', () => {
  async function revealDetails(session, deviceSecret) {
    const card = await createTestCard(company);
    return session.post(`/cards/${card.id}/details`, { deviceSecret });
  }

  test('is enrolled with the password', async () => {
    const { body } = await phone.post('/devices/secret', { password: holder.password });

    expect((await revealDetails(phone, body.deviceSecret)).status).toBe(200);
  });

  test('is enrolled with the token from sign-in', async () => {
    const { body } = await phone.post('/devices/secret', { enrollmentToken: phone.enrollmentToken });

    expect((await revealDetails(phone, body.deviceSecret)).status).toBe(200);
  });

  test.each([
    { body: {}, code: 'validation_failed' },
    { body: { password: 'wrong password' }, code: 'wrong_password' },
    { body: { enrollmentToken: 'unknown' }, code: 'invalid_enrollment_token' },
  ])('answers $code to the enrolment with $body', async ({ body, code }) => {
    expect((await phone.post('/devices/secret', body)).body.code).toBe(code);
  });

  test('accepts an enrolment token once', async () => {
    const { enrollmentToken } = phone;

    const outcomes = await countOutcomes(5, () => phone.post('/devices/secret', { enrollmentToken }));

    expect(outcomes).toEqual({ ok: 1, invalid_enrollment_token: 4 });
  });

  test('rejects the enrolment token of another session', async () => {
    expect((await holder.post('/devices/secret', { enrollmentToken: phone.enrollmentToken })).status).toBe(
      403,
    );
  });

  test('rejects an enrolment token after 15 minutes', async () => {
    const { refreshToken, enrollmentToken } = phone;
    advanceClock(server, 15 * MINUTE_MS);
    const { body: tokens } = await server.anonymous.post('/auth/refresh', {
      refreshToken,
      requestId: 'first',
    });

    const response = await createHttpClient(server.apiUrl, tokens.accessToken).post('/devices/secret', {
      enrollmentToken,
    });

    expect(response.body.code).toBe('invalid_enrollment_token');
  });

  test('is invalid in another session of the same user', async () => {
    const deviceSecret = await enrollTestDevice(holder);

    expect((await revealDetails(phone, deviceSecret)).body.code).toBe('invalid_device_secret');
  });

  test('is replaced by a new enrolment', async () => {
    const oldSecret = await enrollTestDevice(holder);

    await enrollTestDevice(holder);

    expect((await revealDetails(holder, oldSecret)).body.code).toBe('invalid_device_secret');
  });
});

describe('signed-in devices', () => {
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
});
