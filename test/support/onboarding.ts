import { randomUUID } from 'node:crypto';
import { TEST_ADDRESS } from './fixtures.ts';
import { signInUser } from './sign-in.ts';

export const NEW_PASSWORD = 'correct horse battery';

export const INVITATION_ACCEPTANCE = {
  password: NEW_PASSWORD,
  firstName: 'Tom',
  lastName: 'Neumann',
  phoneNumber: '0151 23456789',
  locale: 'en',
};

export function createUniqueEmail() {
  return `user.${randomUUID().slice(0, 8)}@nordlicht.example`;
}

/** Runs the pending jobs and returns the emails to `email`, newest first. */
export async function receiveEmails(server, email) {
  await server.runJobs();
  return server.smtpSink.listEmails(email);
}

export async function receiveLink(server, email) {
  const [{ text }] = await receiveEmails(server, email);
  return /^http\S+$/m.exec(text)[0];
}

export async function receiveLinkToken(server, email) {
  return new URL(await receiveLink(server, email)).hash.slice(1);
}

export function submitTestRegistration(server, email, { company = {}, admin = {}, locale = 'en' } = {}) {
  return server.anonymous.post('/registrations', {
    company: {
      name: 'Südwind GmbH',
      address: TEST_ADDRESS,
      currency: 'EUR',
      timeZone: 'Europe/Berlin',
      ...company,
    },
    admin: { email, firstName: 'Ida', lastName: 'Sommer', phoneNumber: '0151 23456789', ...admin },
    locale,
  });
}

/** Registers a company, which is then under review, and returns its admin's credentials. */
export async function registerTestCompany(server, email = createUniqueEmail()) {
  await submitTestRegistration(server, email);
  await server.anonymous.post('/registrations/confirm', {
    token: await receiveLinkToken(server, email),
    password: NEW_PASSWORD,
  });
  return { email, password: NEW_PASSWORD };
}

export async function getUserId({ context }, email) {
  const user = await context.database
    .selectFrom('users')
    .select('id')
    .where('email', '=', email)
    .executeTakeFirstOrThrow();
  return user.id;
}

/** Returns the invited user's id, address and link token. */
export async function inviteTestEmployee({ server, admin }, invitee = {}) {
  const email = createUniqueEmail();
  await admin.post('/invitations', { invitees: [{ email, ...invitee }] });
  return { id: await getUserId(server, email), email, token: await receiveLinkToken(server, email) };
}

export function acceptTestInvitation(server, token, fields = {}) {
  return server.anonymous.post('/invitations/accept', { token, ...INVITATION_ACCEPTANCE, ...fields });
}

/** Signs in with NEW_PASSWORD and returns the response body of GET /me. */
export async function readProfile(server, email) {
  const user = await signInUser(server, { email, password: NEW_PASSWORD });
  return (await user.get('/me')).body;
}
