import { advanceClock } from '@corporate-card/test/support/clock';
import { countOutcomes } from '@corporate-card/test/support/concurrent-requests';
import { createTestCard, createTestCompany, enrollTestDevice } from '@corporate-card/test/support/fixtures';
import { createHttpClient } from '@corporate-card/test/support/http-client';
import { useTestServer } from '@corporate-card/test/support/server';
import { signInUser } from '@corporate-card/test/support/sign-in';
import { beforeEach, expect, test } from 'vitest';
import { MINUTE_MS } from '../../durations.ts';

const server = useTestServer();
let company;
let holder;
let phone;

beforeEach(async () => {
  company = await createTestCompany(server);
  holder = company.holder;
  phone = await signInUser(server, holder, { deviceName: 'Lenas iPhone', platform: 'ios' });
});

async function revealDetails(session, deviceSecret) {
  const card = await createTestCard(company);
  return session.post(`/cards/${card.id}/details`, { deviceSecret });
}

test('a device secret is enrolled with the password', async () => {
  const { body } = await phone.post('/devices/secret', { password: holder.password });

  expect((await revealDetails(phone, body.deviceSecret)).status).toBe(200);
});

test('a device secret is enrolled with the token from sign-in', async () => {
  const { body } = await phone.post('/devices/secret', { enrollmentToken: phone.enrollmentToken });

  expect((await revealDetails(phone, body.deviceSecret)).status).toBe(200);
});

test.each([
  { body: {}, code: 'validation_failed' },
  { body: { password: 'wrong password' }, code: 'wrong_password' },
  { body: { enrollmentToken: 'unknown' }, code: 'invalid_enrollment_token' },
])('returns $code for an enrollment with $body', async ({ body, code }) => {
  expect((await phone.post('/devices/secret', body)).body.code).toBe(code);
});

test('accepts an enrollment token once', async () => {
  const { enrollmentToken } = phone;

  const outcomes = await countOutcomes(5, () => phone.post('/devices/secret', { enrollmentToken }));

  expect(outcomes).toEqual({ ok: 1, invalid_enrollment_token: 4 });
});

test('rejects the enrollment token of another session', async () => {
  expect((await holder.post('/devices/secret', { enrollmentToken: phone.enrollmentToken })).status).toBe(403);
});

test('rejects an enrollment token after 15 minutes', async () => {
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

test('a device secret is invalid in another session of the same user', async () => {
  const deviceSecret = await enrollTestDevice(holder);

  expect((await revealDetails(phone, deviceSecret)).body.code).toBe('invalid_device_secret');
});

test('a device secret is replaced by a new enrollment', async () => {
  const oldSecret = await enrollTestDevice(holder);

  await enrollTestDevice(holder);

  expect((await revealDetails(holder, oldSecret)).body.code).toBe('invalid_device_secret');
});
