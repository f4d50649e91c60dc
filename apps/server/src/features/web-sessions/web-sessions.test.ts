import { createTestCompany } from '@corporate-card/test/support/fixtures';
import { useTestServer } from '@corporate-card/test/support/server';
import { requestCode } from '@corporate-card/test/support/sign-in';
import { expect, test } from 'vitest';

const server = useTestServer({ webUrl: 'https://cards.example' });

async function startSession() {
  const { admin } = await createTestCompany(server);
  return server.anonymous.post('/auth/web/verify', await requestCode(server, admin));
}

/** Sends the cookie that `previousResponse` set. */
function postWithCookie(path, previousResponse, body) {
  const [cookie] = previousResponse.headers.get('set-cookie').split(';');
  return server.anonymous.sendRequest('POST', path, body, { cookie });
}

test('keeps the refresh token in an HttpOnly, Secure, SameSite cookie', async () => {
  const response = await startSession();

  expect(response.headers.get('set-cookie')).toMatch(
    /^refresh_token=[\w-]+; Max-Age=2592000; Path=\/auth\/web; HttpOnly; Secure; SameSite=Strict$/,
  );
});

test('a refresh returns only an access token', async () => {
  const response = await postWithCookie('/auth/web/refresh', await startSession(), { requestId: 'first' });

  expect(response.body).toEqual({ accessToken: expect.any(String) });
});

test('a refresh rotates the cookie', async () => {
  const session = await startSession();
  await postWithCookie('/auth/web/refresh', session, { requestId: 'first' });

  const response = await postWithCookie('/auth/web/refresh', session, { requestId: 'second' });

  expect(response.body.code).toBe('invalid_refresh_token');
});

test('signing out ends the session', async () => {
  const session = await startSession();

  await postWithCookie('/auth/web/logout', session, {});

  expect((await postWithCookie('/auth/web/refresh', session, { requestId: 'first' })).status).toBe(401);
});

test.each(['verify', 'refresh', 'logout'])(
  '/auth/web/%s rejects a valid body sent as text/plain, as a form would',
  async (name) => {
    const { admin } = await createTestCompany(server);
    const body = name === 'verify' ? await requestCode(server, admin) : { requestId: 'first' };

    const response = await server.anonymous.sendRequest('POST', `/auth/web/${name}`, body, {
      'content-type': 'text/plain',
    });

    expect(response.status).toBe(400);
  },
);
