import { createTestCompany } from '@corporate-card/test/support/fixtures';
import {
  createUniqueEmail,
  inviteTestEmployee,
  readProfile,
  receiveEmails,
  registerTestCompany,
  submitTestRegistration,
} from '@corporate-card/test/support/onboarding';
import { useTestServer } from '@corporate-card/test/support/server';
import { signInUser } from '@corporate-card/test/support/sign-in';
import { expect, test } from 'vitest';

const server = useTestServer();

test('a confirmed registration creates a company under review and its admin', async () => {
  const { email } = await registerTestCompany(server);

  expect(await readProfile(server, email)).toMatchObject({
    user: { fullName: 'Ida Sommer', role: 'admin', phoneNumber: '+4915123456789' },
    company: { name: 'Südwind GmbH', status: 'under_review', currency: 'EUR' },
  });
});

test('an unconfirmed registration does not block the owner of the address', async () => {
  const email = createUniqueEmail();
  await submitTestRegistration(server, email, { company: { name: 'Impostor Ltd' } });
  await server.runJobs();

  await registerTestCompany(server, email);

  expect((await readProfile(server, email)).company.name).toBe('Südwind GmbH');
});

test("another company's open invitation does not block a registration", async () => {
  const { email } = await inviteTestEmployee(await createTestCompany(server));

  await registerTestCompany(server, email);

  expect((await readProfile(server, email)).company.name).toBe('Südwind GmbH');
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
  const admin = await signInUser(server, await registerTestCompany(server));

  const response = await admin.post('/invitations', { invitees: [{ email: createUniqueEmail() }] });

  expect(response.body.code).toBe('company_not_approved');
});
