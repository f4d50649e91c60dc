import { createTestCompany } from '@corporate-card/test/support/fixtures';
import {
  createUniqueEmail,
  NEW_PASSWORD,
  readProfile,
  receiveEmails,
  receiveLinkToken,
} from '@corporate-card/test/support/onboarding';
import { useTestServer } from '@corporate-card/test/support/server';
import { expect, test } from 'vitest';

const server = useTestServer();

async function requestResetToken(email) {
  await server.anonymous.post('/password-resets', { email });
  return receiveLinkToken(server, email);
}

async function resetPassword(email) {
  const token = await requestResetToken(email);
  await server.anonymous.post('/password-resets/confirm', { token, password: NEW_PASSWORD });
}

test('sets the new password', async () => {
  const { holder } = await createTestCompany(server);

  await resetPassword(holder.email);

  expect((await readProfile(server, holder.email)).user.id).toBe(holder.id);
});

test('invalidates the old password', async () => {
  const { email, password } = (await createTestCompany(server)).holder;

  await resetPassword(email);

  expect((await server.anonymous.post('/auth/login', { email, password })).body.code).toBe(
    'invalid_credentials',
  );
});

test("ends the user's sessions", async () => {
  const { holder } = await createTestCompany(server);

  await resetPassword(holder.email);

  expect((await holder.get('/me')).status).toBe(401);
});

test('responds the same for a known and an unknown address, up to and past the rate limit', async () => {
  const { holder } = await createTestCompany(server);
  async function collectStatuses(email) {
    const responses = await Promise.all(
      Array.from({ length: 6 }, () => server.anonymous.post('/password-resets', { email })),
    );
    return responses.map((response) => response.status).toSorted();
  }

  expect(await collectStatuses(holder.email)).toEqual([204, 204, 204, 204, 204, 429]);
  expect(await collectStatuses(createUniqueEmail())).toEqual([204, 204, 204, 204, 204, 429]);
});

test('a password change invalidates the link', async () => {
  const { holder } = await createTestCompany(server);
  const token = await requestResetToken(holder.email);

  await holder.post('/me/password', { currentPassword: holder.password, newPassword: NEW_PASSWORD });

  expect((await server.anonymous.post('/password-resets/preview', { token })).body.code).toBe('link_invalid');
});

test('sends nothing to an address without an account', async () => {
  const email = createUniqueEmail();

  await server.anonymous.post('/password-resets', { email });

  expect(await receiveEmails(server, email)).toEqual([]);
});
