import { createTestCompany } from '@corporate-card/test/support/fixtures';
import {
  acceptTestInvitation,
  createUniqueEmail,
  inviteTestEmployee,
  NEW_PASSWORD,
  readProfile,
  receiveEmails,
  receiveLinkToken,
} from '@corporate-card/test/support/onboarding';
import { useTestServer } from '@corporate-card/test/support/server';
import { expect, test } from 'vitest';
import { HOUR_MS } from '../../durations.ts';

const server = useTestServer();

test('an invitee who accepts can sign in to the company', async () => {
  const company = await createTestCompany(server);
  const { email, token } = await inviteTestEmployee(company);

  await acceptTestInvitation(server, token, { locale: 'de' });

  expect((await readProfile(server, email)).user).toMatchObject({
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

    await acceptTestInvitation(server, token, { phoneNumber });

    expect((await readProfile(server, email)).user.phoneNumber).toBe('+4915123456789');
  },
);

test('a rejected mobile number leaves the link usable', async () => {
  const { token } = await inviteTestEmployee(await createTestCompany(server));

  const response = await acceptTestInvitation(server, token, { phoneNumber: '0151' });

  expect(response.body.code).toBe('phone_number_invalid');
  expect((await acceptTestInvitation(server, token)).status).toBe(204);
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
  expect((await acceptTestInvitation(server, token)).body.code).toBe('link_invalid');
  expect((await acceptTestInvitation(server, newToken)).status).toBe(204);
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

  expect((await acceptTestInvitation(server, token)).body.code).toBe('link_invalid');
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
