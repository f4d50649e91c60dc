import { createHash } from 'node:crypto';
import { advanceClock } from '@corporate-card/test/support/clock';
import { countOutcomes } from '@corporate-card/test/support/concurrent-requests';
import { updateUserRow } from '@corporate-card/test/support/database-rows';
import { createTestCompany } from '@corporate-card/test/support/fixtures';
import { useTestServer } from '@corporate-card/test/support/server';
import { requestCode, signInUser } from '@corporate-card/test/support/sign-in';
import { beforeEach, describe, expect, test } from 'vitest';
import { DAY_MS, MINUTE_MS } from '../../durations.ts';

const server = useTestServer();
let holder;

beforeEach(async () => {
  await server.context.database.deleteFrom('rateLimitCounters').execute();
  ({ holder } = await createTestCompany(server));
});

function postLogin(fields = {}) {
  return server.anonymous.post('/auth/login', { email: holder.email, password: holder.password, ...fields });
}

function postCode(challenge) {
  return server.anonymous.post('/auth/verify', challenge);
}

function postWrongCode({ challengeId, code }) {
  return postCode({ challengeId, code: code === '000000' ? '000001' : '000000' });
}

describe('password', () => {
  test('signs in with the password and the emailed code', async () => {
    const session = await signInUser(server, holder);

    expect((await session.get('/me')).body.user).toMatchObject({ id: holder.id, email: holder.email });
  });

  test('puts the user id and role in the access token', async () => {
    const { accessToken } = await signInUser(server, holder);

    expect(server.api.jwt.decode(accessToken)).toMatchObject({ sub: holder.id, role: 'cardholder' });
  });

  test('matches the email without regard to case or surrounding spaces', async () => {
    expect((await postLogin({ email: ` ${holder.email.toUpperCase()} ` })).status).toBe(200);
  });

  test('reports an unknown email', async () => {
    const response = await postLogin({ email: 'unknown@example.com' });

    expect(response).toMatchObject({ status: 401, body: { code: 'account_not_found' } });
  });

  test('sends no code for a wrong password', async () => {
    const response = await postLogin({ password: 'wrong password' });

    expect(response).toMatchObject({ status: 401, body: { code: 'invalid_credentials' } });
    expect(server.smtpSink.listEmails(holder.email)).toEqual([]);
  });

  test('does not disclose a disabled account to a wrong password', async () => {
    await updateUserRow(server, holder.id, { status: 'disabled' });

    expect((await postLogin({ password: 'wrong password' })).body.code).toBe('invalid_credentials');
  });

  test('reports a disabled account for the correct password', async () => {
    await updateUserRow(server, holder.id, { status: 'disabled' });

    expect((await postLogin()).body.code).toBe('account_disabled');
  });

  test('rejects an invited user who has no password yet', async () => {
    await updateUserRow(server, holder.id, { status: 'invited', passwordHash: null });

    expect((await postLogin()).body.code).toBe('account_not_activated');
  });

  test('names the field of invalid input', async () => {
    const response = await postLogin({ email: 'lena' });

    expect(response).toMatchObject({ status: 400, body: { message: expect.stringMatching(/^email: /) } });
  });

  test("writes the email in the user's language", async () => {
    await updateUserRow(server, holder.id, { locale: 'de' });

    await postLogin();

    expect(server.smtpSink.listEmails(holder.email)[0].subject).toBe('Dein Anmeldecode');
  });

  test('reports a failure of the mail server', async () => {
    server.smtpSink.setAvailable(false);

    expect(await postLogin()).toMatchObject({ status: 503, body: { code: 'email_unavailable' } });
  });
});

describe('code', () => {
  test('accepts a code pasted with spaces', async () => {
    const { challengeId, code } = await requestCode(server, holder);

    const response = await postCode({ challengeId, code: ` ${code.slice(0, 3)}\u00a0${code.slice(3)}\n` });

    expect(response.status).toBe(200);
  });

  test('stores neither the code nor its unkeyed hash', async () => {
    const { challengeId, code } = await requestCode(server, holder);

    const query = server.context.database.selectFrom('signInChallenges').select('codeHash');
    const { codeHash } = await query.where('id', '=', challengeId).executeTakeFirstOrThrow();

    expect(codeHash).toHaveLength(32);
    expect(codeHash).not.toEqual(createHash('sha256').update(code).digest());
  });

  test.each([
    { minutes: 9, status: 200 },
    { minutes: 10, status: 401 },
  ])('returns $status after $minutes minutes', async ({ minutes, status }) => {
    const challenge = await requestCode(server, holder);

    advanceClock(server, minutes * MINUTE_MS);

    expect((await postCode(challenge)).status).toBe(status);
  });

  test.each([
    { wrongCount: 4, status: 200 },
    { wrongCount: 5, status: 401 },
  ])('returns $status for the correct code after $wrongCount wrong ones', async ({ wrongCount, status }) => {
    const challenge = await requestCode(server, holder);

    await countOutcomes(wrongCount, () => postWrongCode(challenge));

    expect((await postCode(challenge)).status).toBe(status);
  });

  test('compares only five of many concurrent attempts', async () => {
    const challenge = await requestCode(server, holder);

    const outcomes = await countOutcomes(30, () => postWrongCode(challenge));

    expect(outcomes).toEqual({ invalid_code: 5, code_expired: 25 });
  });

  test('opens one session for concurrent uses of the correct code', async () => {
    const challenge = await requestCode(server, holder);

    expect(await countOutcomes(5, () => postCode(challenge))).toEqual({ ok: 1, code_expired: 4 });
  });

  test('rejects the code of a user who was disabled after it was sent', async () => {
    const challenge = await requestCode(server, holder);

    await updateUserRow(server, holder.id, { status: 'disabled' });

    expect((await postCode(challenge)).body.code).toBe('account_disabled');
  });

  test('deletes expired codes', async () => {
    await requestCode(server, holder);

    advanceClock(server, 11 * MINUTE_MS);
    await server.runJobs();

    expect(await server.context.database.selectFrom('signInChallenges').select('id').execute()).toEqual([]);
  });
});

describe('rate limits', () => {
  async function exhaustCodeAttempts() {
    for (let codeCount = 0; codeCount < 4; codeCount++) {
      const challenge = await requestCode(server, holder);
      await countOutcomes(5, () => postWrongCode(challenge));
    }
  }

  test('gives no further guesses for a new code after 20 wrong ones', async () => {
    await exhaustCodeAttempts();

    advanceClock(server, 60 * MINUTE_MS);

    expect((await postCode(await requestCode(server, holder))).body.code).toBe('rate_limited');
  });

  test('accepts a code again a day after 20 wrong ones', async () => {
    await exhaustCodeAttempts();

    advanceClock(server, DAY_MS);

    expect((await postCode(await requestCode(server, holder))).status).toBe(200);
  });

  test('checks only 10 of many concurrent wrong passwords', async () => {
    const outcomes = await countOutcomes(25, () => postLogin({ password: 'wrong password' }));

    expect(outcomes).toEqual({ invalid_credentials: 10, rate_limited: 15 });
  });

  test('blocks the correct password after 10 wrong ones', async () => {
    await countOutcomes(10, () => postLogin({ password: 'wrong password' }));

    expect((await postLogin()).status).toBe(429);
  });

  test('accepts the correct password again 15 minutes after 10 wrong ones', async () => {
    await countOutcomes(10, () => postLogin({ password: 'wrong password' }));

    advanceClock(server, 15 * MINUTE_MS);

    expect((await postLogin()).status).toBe(200);
  });

  test('sends at most 10 unused codes', async () => {
    await countOutcomes(10, () => postLogin());

    expect((await postLogin()).status).toBe(429);
    expect(server.smtpSink.listEmails(holder.email)).toHaveLength(10);
  });

  test('discloses at most 50 unknown emails to one address', async () => {
    const outcomes = await countOutcomes(60, (index) => postLogin({ email: `user${index}@example.com` }));

    expect(outcomes).toEqual({ account_not_found: 50, rate_limited: 10 });
  });

  test('does not let a client choose its address with X-Forwarded-For', async () => {
    await countOutcomes(50, () => postLogin({ email: 'unknown@example.com' }));

    const response = await server.anonymous.sendRequest(
      'POST',
      '/auth/login',
      { email: holder.email, password: holder.password },
      { 'x-forwarded-for': '203.0.113.7' },
    );

    expect(response.status).toBe(429);
  });

  test('does not count successful sign-ins towards the limit of an address', async () => {
    const { cardholders } = await createTestCompany(server, { cardholderCount: 55 });

    expect(await countOutcomes(55, (index) => postLogin({ email: cardholders[index].email }))).toEqual({
      ok: 55,
    });
  });

  test('does not count successful sign-ins towards the limits of an account', async () => {
    for (let signInCount = 0; signInCount < 11; signInCount++) await signInUser(server, holder);

    expect((await postLogin()).status).toBe(200);
  });
});
