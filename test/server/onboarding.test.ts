import { HOUR_MS } from '@corporate-card/server/durations';
import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { createTestCompany } from '../support/fixtures.ts';
import { createHttpClient } from '../support/http-client.ts';
import {
  createUniqueEmail,
  inviteTestEmployee,
  NEW_PASSWORD,
  readSignInCode,
  receiveEmails,
  receiveLink,
  receiveLinkToken,
  registerTestCompany,
  submitTestRegistration,
} from '../support/onboarding.ts';
import { useTestServer } from '../support/server.ts';

const ACCEPTANCE = {
  password: NEW_PASSWORD,
  firstName: 'Tom',
  lastName: 'Neumann',
  phoneNumber: '0151 23456789',
  locale: 'en',
};

const server = useTestServer({ webUrl: 'https://cards.example' });

async function createChallengeResponse({ email, password }) {
  const { body } = await server.anonymous.post('/auth/login', { email, password });
  return { challengeId: body.challengeId, code: readSignInCode(server, email) };
}

async function signInUser(credentials) {
  const { body } = await server.anonymous.post('/auth/verify', await createChallengeResponse(credentials));
  return createHttpClient(server.apiUrl, body.accessToken);
}

async function readProfile(email) {
  const user = await signInUser({ email, password: NEW_PASSWORD });
  return (await user.get('/me')).body;
}

function acceptInvitation(token, fields = {}) {
  return server.anonymous.post('/invitations/accept', { token, ...ACCEPTANCE, ...fields });
}

async function requestResetToken(email) {
  await server.anonymous.post('/password-resets', { email });
  return receiveLinkToken(server, email);
}

describe('registration', () => {
  test('a confirmed registration creates a company under review and its admin', async () => {
    const { email } = await registerTestCompany(server);

    expect(await readProfile(email)).toMatchObject({
      user: { fullName: 'Ida Sommer', role: 'admin', phoneNumber: '+4915123456789' },
      company: { name: 'Südwind GmbH', status: 'under_review', currency: 'EUR' },
    });
  });

  test('an unconfirmed registration does not block the owner of the address', async () => {
    const email = createUniqueEmail();
    await submitTestRegistration(server, email, { company: { name: 'Impostor Ltd' } });
    await server.runJobs();

    await registerTestCompany(server, email);

    expect((await readProfile(email)).company.name).toBe('Südwind GmbH');
  });

  test("another company's open invitation does not block a registration", async () => {
    const { email } = await inviteTestEmployee(await createTestCompany(server));

    await registerTestCompany(server, email);

    expect((await readProfile(email)).company.name).toBe('Südwind GmbH');
  });

  test('tells only the owner of an address that it already has an account', async () => {
    const { holder } = await createTestCompany(server);

    const response = await submitTestRegistration(server, holder.email);

    expect(response.status).toBe(204);
    expect(await receiveEmails(server, holder.email)).toMatchObject([
      { subject: 'You already have an account' },
    ]);
  });

  test("sends the confirmation in the registrant's language", async () => {
    const email = createUniqueEmail();

    await submitTestRegistration(server, email, { locale: 'de' });

    expect(await receiveEmails(server, email)).toMatchObject([{ subject: 'Bestätige deine E-Mail-Adresse' }]);
  });

  test.each(['Mars/Olympus', '+01:00', 'BST'])('rejects the time zone %s', async (timeZone) => {
    const response = await submitTestRegistration(server, createUniqueEmail(), { company: { timeZone } });

    expect(response.body).toEqual({
      code: 'validation_failed',
      message: 'company.timeZone: Expected an IANA time zone',
    });
  });

  test('a company under review cannot invite', async () => {
    const admin = await signInUser(await registerTestCompany(server));

    const response = await admin.post('/invitations', { invitees: [{ email: createUniqueEmail() }] });

    expect(response.body.code).toBe('company_not_approved');
  });
});

describe('invitations', () => {
  test('an invitee who accepts can sign in to the company', async () => {
    const company = await createTestCompany(server);
    const { email, token } = await inviteTestEmployee(company);

    await acceptInvitation(token, { locale: 'de' });

    expect((await readProfile(email)).user).toMatchObject({
      companyId: company.companyId,
      fullName: 'Tom Neumann',
      role: 'cardholder',
      locale: 'de',
    });
  });

  test.each(['0151 / 234 567 89', '+49 (0)151 23456789', '0049-151-23456789'])(
    'stores the mobile number %s as E.164',
    async (phoneNumber) => {
      const { email, token } = await inviteTestEmployee(await createTestCompany(server));

      await acceptInvitation(token, { phoneNumber });

      expect((await readProfile(email)).user.phoneNumber).toBe('+4915123456789');
    },
  );

  test('a rejected mobile number leaves the link usable', async () => {
    const { token } = await inviteTestEmployee(await createTestCompany(server));

    const response = await acceptInvitation(token, { phoneNumber: '0151' });

    expect(response.body.code).toBe('phone_number_invalid');
    expect((await acceptInvitation(token)).status).toBe(204);
  });

  test('the preview names the invitee and the company, and nothing else', async () => {
    const { email, token } = await inviteTestEmployee(await createTestCompany(server), { firstName: 'Tom' });

    const response = await server.anonymous.post('/invitations/preview', { token });

    expect(response.body).toEqual({ email, firstName: 'Tom', lastName: '', companyName: 'Nordlicht GmbH' });
  });

  test('reports an outcome for each address', async () => {
    const company = await createTestCompany(server);
    const otherCompany = await createTestCompany(server);
    const newEmail = createUniqueEmail();
    const emails = [newEmail, ` ${newEmail.toUpperCase()} `, company.holder.email, otherCompany.holder.email];

    const response = await company.admin.post('/invitations', {
      invitees: emails.map((email) => ({ email })),
    });

    expect(response.body.results.map((result) => result.outcome)).toEqual([
      'invited',
      'already_invited',
      'already_member',
      'email_taken',
    ]);
  });

  test('a request sent twice at once sends one email', async () => {
    const { admin } = await createTestCompany(server);
    const email = createUniqueEmail();

    const responses = await Promise.all(
      [1, 2].map(() => admin.post('/invitations', { invitees: [{ email }] })),
    );

    expect(responses.map((response) => response.status)).toEqual([200, 200]);
    expect(await receiveEmails(server, email)).toHaveLength(1);
  });

  test("escapes the inviter's name in the email", async () => {
    const company = await createTestCompany(server);
    await company.admin.patch('/me', { firstName: '<img src=x>' });

    const { email } = await inviteTestEmployee(company);

    const [{ html }] = await receiveEmails(server, email);
    expect(html).toContain('&#60;img src=x&#62;');
  });

  test('resending replaces the link', async () => {
    const company = await createTestCompany(server);
    const { id, email, token } = await inviteTestEmployee(company);

    await company.admin.post(`/invitations/${id}/resend`);

    const newToken = await receiveLinkToken(server, email);
    expect((await acceptInvitation(token)).body.code).toBe('link_invalid');
    expect((await acceptInvitation(newToken)).status).toBe(204);
  });

  test.each([
    { ageHours: 7 * 24 - 1, isInvitationExpired: false },
    { ageHours: 7 * 24 + 1, isInvitationExpired: true },
  ])(
    'isInvitationExpired is $isInvitationExpired after $ageHours hours',
    async ({ ageHours, isInvitationExpired }) => {
      const company = await createTestCompany(server);
      const { id } = await inviteTestEmployee(company);

      server.clock.set(new Date(Date.now() + ageHours * HOUR_MS));
      await server.runJobs();

      expect((await company.admin.get(`/employees/${id}`)).body).toMatchObject({ isInvitationExpired });
    },
  );

  test('resending clears isInvitationExpired at once', async () => {
    const company = await createTestCompany(server);
    const { id } = await inviteTestEmployee(company);
    server.clock.set(new Date(Date.now() + 8 * 24 * HOUR_MS));

    await company.admin.post(`/invitations/${id}/resend`);

    expect((await company.admin.get(`/employees/${id}`)).body.isInvitationExpired).toBe(false);
  });

  test('revoking invalidates the link', async () => {
    const company = await createTestCompany(server);
    const { id, token } = await inviteTestEmployee(company);

    await company.admin.delete(`/invitations/${id}`);

    expect((await acceptInvitation(token)).body.code).toBe('link_invalid');
  });

  test('an active employee cannot be deleted as an invitation', async () => {
    const { admin, holder } = await createTestCompany(server);

    expect((await admin.delete(`/invitations/${holder.id}`)).status).toBe(404);
  });

  test('an invitation token does not reset a password', async () => {
    const { token } = await inviteTestEmployee(await createTestCompany(server));

    const response = await server.anonymous.post('/password-resets/confirm', {
      token,
      password: NEW_PASSWORD,
    });

    expect(response.body.code).toBe('link_invalid');
  });
});

describe('password reset', () => {
  test('replaces the password', async () => {
    const { holder } = await createTestCompany(server);
    const token = await requestResetToken(holder.email);

    await server.anonymous.post('/password-resets/confirm', { token, password: NEW_PASSWORD });

    const oldLogin = await server.anonymous.post('/auth/login', {
      email: holder.email,
      password: holder.password,
    });
    expect(oldLogin.body.code).toBe('invalid_credentials');
    expect((await readProfile(holder.email)).user.id).toBe(holder.id);
  });

  test("ends the user's sessions", async () => {
    const { holder } = await createTestCompany(server);
    const token = await requestResetToken(holder.email);

    await server.anonymous.post('/password-resets/confirm', { token, password: NEW_PASSWORD });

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
    await server.anonymous.post('/password-resets', { email: holder.email });
    const token = await receiveLinkToken(server, holder.email);

    await holder.post('/me/password', { currentPassword: holder.password, newPassword: NEW_PASSWORD });

    expect((await server.anonymous.post('/password-resets/preview', { token })).body.code).toBe(
      'link_invalid',
    );
  });

  test('sends nothing to an address without an account', async () => {
    const email = createUniqueEmail();

    await server.anonymous.post('/password-resets', { email });

    expect(await receiveEmails(server, email)).toEqual([]);
  });
});

describe.each([
  {
    path: '/registrations/confirm',
    lifetimeHours: 24,
    async sendLink() {
      const email = createUniqueEmail();
      await submitTestRegistration(server, email);
      return email;
    },
  },
  {
    path: '/invitations/accept',
    lifetimeHours: 168,
    sendLink: async () => (await inviteTestEmployee(await createTestCompany(server))).email,
  },
  {
    path: '/password-resets/confirm',
    lifetimeHours: 1,
    async sendLink() {
      const { holder } = await createTestCompany(server);
      await server.anonymous.post('/password-resets', { email: holder.email });
      return holder.email;
    },
  },
])('the link for $path', ({ path, lifetimeHours, sendLink }) => {
  const submitToken = (token) => server.anonymous.post(path, { token, ...ACCEPTANCE });

  test('works once, also for concurrent requests', async () => {
    const token = await receiveLinkToken(server, await sendLink());

    const responses = await Promise.all([submitToken(token), submitToken(token)]);

    expect(responses.map((response) => response.status).toSorted()).toEqual([204, 410]);
  });

  test(`expires after ${lifetimeHours} hours`, async () => {
    const token = await receiveLinkToken(server, await sendLink());

    server.clock.set(new Date(Date.now() + lifetimeHours * HOUR_MS + 1000));

    expect((await submitToken(token)).body.code).toBe('link_invalid');
  });

  test('carries its token in the fragment, which no server receives', async () => {
    expect(await receiveLink(server, await sendLink())).toMatch(
      /^https:\/\/cards\.example\/[a-z-]+#[\w-]{43}$/,
    );
  });

  test('leaves its token in no table, job queues included', async () => {
    const token = await receiveLinkToken(server, await sendLink());

    const { rows } = await sql`select database_to_xml(true, false, '')::text as content`.execute(
      server.context.database,
    );

    expect(rows[0].content).toContain('<pgboss>');
    expect(rows[0].content).not.toContain(token);
  });
});

describe('web session', () => {
  async function startSession() {
    const { admin } = await createTestCompany(server);
    return server.anonymous.post('/auth/web/verify', await createChallengeResponse(admin));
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
    '/auth/web/%s rejects a body that a form could send',
    async (name) => {
      const response = await server.anonymous.sendRequest(
        'POST',
        `/auth/web/${name}`,
        { requestId: 'first' },
        { 'content-type': 'text/plain' },
      );

      expect(response.status).toBe(400);
    },
  );
});
