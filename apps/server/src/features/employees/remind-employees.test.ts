import { advanceClock } from '@corporate-card/test/support/clock';
import { createTestCard, createTestCompany, createTestPurchase } from '@corporate-card/test/support/fixtures';
import { registerTestPushToken } from '@corporate-card/test/support/push/push-tokens';
import { useTestServer } from '@corporate-card/test/support/server';
import { signInUser } from '@corporate-card/test/support/sign-in';
import { expect, test } from 'vitest';
import { SESSION_LIFETIME_MS } from '../sessions/create-session.ts';

const server = useTestServer();

async function createCompanyWithMissingReceipt({ cardholderCount = 1, ...payment } = {}) {
  const company = await createTestCompany(server, { cardholderCount });
  await createTestPurchase(company, await createTestCard(company), payment);
  return company;
}

function remindHolder({ admin, holder }) {
  return admin.post(`/employees/${holder.id}/reminders`);
}

test('sends a push and no email to an employee with a device', async () => {
  const company = await createCompanyWithMissingReceipt();
  await registerTestPushToken(company.holder);

  await remindHolder(company);
  await server.runJobs();

  expect(server.pushSender.listPushes(company.holder.id)).toContainEqual(
    expect.objectContaining({
      title: '1 receipt missing',
      body: 'Mara Albers has asked you to add your receipts.',
    }),
  );
  expect(server.smtpSink.listEmails(company.holder.email)).toEqual([]);
});

test('emails the transactions to an employee without a device, in their language', async () => {
  const company = await createCompanyWithMissingReceipt({
    merchantName: 'Büro <Meister>',
    amountMinor: 20_00,
  });
  await company.holder.patch('/me', { locale: 'de' });

  await remindHolder(company);
  await server.runJobs();

  expect(server.smtpSink.listEmails(company.holder.email)).toMatchObject([
    { subject: '1 Beleg fehlt', text: expect.stringMatching(/Büro <Meister>: 20,00\s€/) },
  ]);
});

test('emails an employee whose only device has an expired session', async () => {
  const company = await createCompanyWithMissingReceipt();
  const phone = await signInUser(server, company.holder);
  await phone.put('/devices/push-token', { platform: 'ios', token: company.holder.id });
  advanceClock(server, SESSION_LIFETIME_MS);

  await remindHolder(company);
  await server.runJobs();

  expect(server.smtpSink.listEmails(company.holder.email)[0].subject).toBe('1 receipt missing');
});

test('the email links to the missing receipts in the app', async () => {
  const company = await createCompanyWithMissingReceipt();

  await remindHolder(company);
  await server.runJobs();

  const [email] = server.smtpSink.listEmails(company.holder.email);
  expect(email.html).toContain('href="corporatecard://missing-receipts"');
});

test('accepts one of several concurrent reminders', async () => {
  const company = await createCompanyWithMissingReceipt();

  const responses = await Promise.all([1, 2, 3].map(() => remindHolder(company)));

  expect(responses.map((response) => response.status).toSorted()).toEqual([200, 429, 429]);
});

test('accepts the next reminder at nextReminderAt', async () => {
  const company = await createCompanyWithMissingReceipt();
  const { body: employee } = await remindHolder(company);

  server.clock.set(new Date(employee.nextReminderAt));

  expect((await remindHolder(company)).status).toBe(200);
});

test('rejects a reminder when no receipt is missing', async () => {
  expect((await remindHolder(await createTestCompany(server))).body.code).toBe('no_missing_receipts');
});

test('reminds all active employees with missing receipts, except those reminded recently', async () => {
  const company = await createCompanyWithMissingReceipt({ cardholderCount: 4 });
  const [, dueEmployee, disabledEmployee] = company.cardholders;
  for (const { id: holderId } of [dueEmployee, disabledEmployee]) {
    await createTestPurchase(company, await createTestCard(company, { holderId }));
  }
  await company.admin.patch(`/employees/${disabledEmployee.id}`, { status: 'disabled' });
  await remindHolder(company);

  const response = await company.admin.post('/reminders');
  await server.runJobs();

  expect(response.body).toEqual({ remindedCount: 1, skippedCount: 1 });
  expect(company.cardholders.map(({ email }) => server.smtpSink.listEmails(email).length)).toEqual([
    1, 1, 0, 0,
  ]);
});
