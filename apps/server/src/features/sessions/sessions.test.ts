import { advanceClock } from '@corporate-card/test/support/clock';
import { countOutcomes } from '@corporate-card/test/support/concurrent-requests';
import { updateUserRow } from '@corporate-card/test/support/database-rows';
import { openEventStream } from '@corporate-card/test/support/event-stream';
import { createTestCompany } from '@corporate-card/test/support/fixtures';
import { createHttpClient } from '@corporate-card/test/support/http-client';
import { useTestServer } from '@corporate-card/test/support/server';
import { signInUser } from '@corporate-card/test/support/sign-in';
import { beforeEach, expect, test } from 'vitest';
import { DAY_MS, MINUTE_MS } from '../../durations.ts';

const server = useTestServer();
let holder;
let session;

beforeEach(async () => {
  ({ holder } = await createTestCompany(server));
  session = await signInUser(server, holder);
});

function postRefresh({ refreshToken }, requestId) {
  return server.anonymous.post('/auth/refresh', { refreshToken, requestId });
}

function postLogout({ refreshToken }) {
  return server.anonymous.post('/auth/logout', { refreshToken });
}

async function getProfileStatus({ accessToken }) {
  return (await createHttpClient(server.apiUrl, accessToken).get('/me')).status;
}

test('an access token expires after 15 minutes', async () => {
  advanceClock(server, 15 * MINUTE_MS);

  expect(await getProfileStatus(session)).toBe(401);
});

test('replaces an expired access token', async () => {
  advanceClock(server, 15 * MINUTE_MS);

  const { body: tokens } = await postRefresh(session, 'first');

  expect(await getProfileStatus(tokens)).toBe(200);
});

test('rotates the refresh token', async () => {
  const { body: tokens } = await postRefresh(session, 'first');

  expect(tokens.refreshToken).not.toBe(session.refreshToken);
  expect((await postRefresh(tokens, 'second')).status).toBe(200);
});

test('returns the same refresh token to a retry with the same requestId', async () => {
  const lostResponse = await postRefresh(session, 'first');
  advanceClock(server, DAY_MS);

  const { body: tokens } = await postRefresh(session, 'first');

  expect(tokens.refreshToken).toBe(lostResponse.body.refreshToken);
  expect(await getProfileStatus(tokens)).toBe(200);
});

test('accepts concurrent retries with the same requestId', async () => {
  expect(await countOutcomes(10, () => postRefresh(session, 'first'))).toEqual({ ok: 10 });
});

test('accepts one of concurrent refreshes with different requestIds', async () => {
  const outcomes = await countOutcomes(10, (index) => postRefresh(session, `request-${index}`));

  expect(outcomes).toEqual({ ok: 1, invalid_refresh_token: 9 });
});

test('revokes the session when a rotated token is reused with another requestId', async () => {
  const { body: tokens } = await postRefresh(session, 'first');

  const response = await postRefresh(session, 'other');

  expect(response).toMatchObject({ status: 401, body: { code: 'invalid_refresh_token' } });
  expect(await getProfileStatus(tokens)).toBe(401);
  expect((await postRefresh(tokens, 'second')).status).toBe(401);
});

test('revokes the session when a request is replayed after the next rotation', async () => {
  const { body: secondTokens } = await postRefresh(session, 'first');
  const { body: thirdTokens } = await postRefresh(secondTokens, 'second');

  expect((await postRefresh(session, 'first')).status).toBe(401);
  expect(await getProfileStatus(thirdTokens)).toBe(401);
});

test('ends 30 days after sign-in, however often it is refreshed', async () => {
  advanceClock(server, 29 * DAY_MS);
  const response = await postRefresh(session, 'first');
  advanceClock(server, DAY_MS);

  expect(response.status).toBe(200);
  expect((await postRefresh(response.body, 'second')).body.code).toBe('invalid_refresh_token');
});

test('rejects the refresh of a disabled user', async () => {
  await updateUserRow(server, holder.id, { status: 'disabled' });

  expect((await postRefresh(session, 'first')).body.code).toBe('invalid_refresh_token');
});

test('logout invalidates both tokens of the session', async () => {
  await postLogout(session);

  expect(await getProfileStatus(session)).toBe(401);
  expect((await postRefresh(session, 'first')).status).toBe(401);
});

test("logout keeps the user's other sessions", async () => {
  await postLogout(session);

  expect(await getProfileStatus(holder)).toBe(200);
});

test('logout closes the event stream of the session', async () => {
  const stream = await openEventStream(server, session);

  await postLogout(session);

  await expect(stream.closed).resolves.toBeUndefined();
});

test('logout succeeds for an unknown token', async () => {
  expect((await postLogout({ refreshToken: 'unknown' })).status).toBe(204);
});

test('deletes expired sessions and keeps active ones', async () => {
  advanceClock(server, 31 * DAY_MS);

  await server.runJobs();

  const sessions = server.context.database
    .selectFrom('sessions')
    .select('id')
    .where('userId', '=', holder.id);
  expect(await sessions.execute()).toEqual([{ id: holder.actor.sessionId }]);
});
