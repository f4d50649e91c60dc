import { expect } from 'vitest';
import { createHttpClient } from './http-client.ts';
import type { TestServer } from './server.ts';

export function readSignInCode(server, email) {
  return /\b\d{6}\b/.exec(server.smtpSink.listEmails(email)[0].text)[0];
}

/** Returns the body for POST /auth/verify, with the code from the user's latest email. */
export async function requestCode(server: TestServer, { email, password }) {
  const response = await server.anonymous.post('/auth/login', { email, password });
  expect(response).toMatchObject({ status: 200 });
  return { challengeId: response.body.challengeId, code: readSignInCode(server, email) };
}

/** Signs in with password and code. Returns the tokens and an HTTP client of the new session. */
export async function signInUser(server: TestServer, user, device = {}) {
  const response = await server.anonymous.post('/auth/verify', {
    ...(await requestCode(server, user)),
    ...device,
  });
  expect(response).toMatchObject({ status: 200 });
  return { ...response.body, ...createHttpClient(server.apiUrl, response.body.accessToken) };
}
