import { countOutcomes } from '@corporate-card/test/support/concurrent-requests';
import { createTestCompany } from '@corporate-card/test/support/fixtures';
import { NEW_PASSWORD } from '@corporate-card/test/support/onboarding';
import { useTestServer } from '@corporate-card/test/support/server';
import { requestCode, signInUser } from '@corporate-card/test/support/sign-in';
import { beforeEach, expect, test } from 'vitest';

const server = useTestServer();
let holder;

beforeEach(async () => {
  ({ holder } = await createTestCompany(server));
});

function changePassword(fields = {}) {
  return holder.post('/me/password', {
    currentPassword: holder.password,
    newPassword: NEW_PASSWORD,
    ...fields,
  });
}

async function getLoginStatus(password) {
  return (await server.anonymous.post('/auth/login', { email: holder.email, password })).status;
}

test('replaces the password', async () => {
  await changePassword();

  expect(await getLoginStatus(holder.password)).toBe(401);
  expect(await getLoginStatus(NEW_PASSWORD)).toBe(200);
});

test('ends the other sessions', async () => {
  const otherSession = await signInUser(server, holder);

  await changePassword();

  expect((await otherSession.get('/me')).status).toBe(401);
});

test('keeps the current session', async () => {
  const response = await changePassword();

  expect(response.status).toBe(204);
  expect((await holder.get('/me')).status).toBe(200);
});

test('invalidates a code that was requested with the old password', async () => {
  const challenge = await requestCode(server, holder);

  await changePassword();

  expect((await server.anonymous.post('/auth/verify', challenge)).body.code).toBe('code_expired');
});

test('requires the current password', async () => {
  const response = await changePassword({ currentPassword: 'wrong password' });

  expect(response).toMatchObject({ status: 403, body: { code: 'wrong_password' } });
  expect(await getLoginStatus(holder.password)).toBe(200);
});

test('rejects a new password of nine characters', async () => {
  expect((await changePassword({ newPassword: '123456789' })).body.message).toMatch(/^newPassword: /);
});

test('confirms the current password', async () => {
  expect((await holder.post('/me/password/verify', { password: holder.password })).status).toBe(204);
});

test('limits wrong guesses of the current password', async () => {
  const outcomes = await countOutcomes(12, () => holder.post('/me/password/verify', { password: 'wrong' }));

  expect(outcomes).toEqual({ wrong_password: 10, rate_limited: 2 });
});
