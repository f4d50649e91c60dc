import { randomUUID } from 'node:crypto';
import { openEventStream } from '@corporate-card/test/support/event-stream';
import { createTestCard, createTestCompany, createTestPurchase } from '@corporate-card/test/support/fixtures';
import { useTestServer } from '@corporate-card/test/support/server';
import { describe, expect, test } from 'vitest';
import { createUser } from '../companies/create-user.ts';

const server = useTestServer();

function addEmployee({ companyId }, fields) {
  return createUser(server.context.database, {
    companyId,
    email: `${randomUUID()}@company.example`,
    firstName: '',
    lastName: '',
    phoneNumber: null,
    role: 'cardholder',
    status: 'active',
    locale: 'en',
    passwordHash: 'unused',
    createdAt: server.clock.now(),
    ...fields,
  });
}

async function listNames({ admin }, query = {}) {
  const response = await admin.get(`/employees?${new URLSearchParams(query)}`);
  return response.body.items.map((employee) => employee.displayName);
}

describe('GET /employees', () => {
  test('sorts active, invited and disabled employees, each by name', async () => {
    const company = await createTestCompany(server, { cardholderCount: 0 });
    await addEmployee(company, { firstName: 'Anna', status: 'disabled' });
    await addEmployee(company, { email: 'ben@sorted.example', status: 'invited' });
    await addEmployee(company, { firstName: 'Zoe' });
    await addEmployee(company, { firstName: 'Özlem' });

    expect(await listNames(company)).toEqual(['Mara Albers', 'Özlem', 'Zoe', 'ben@sorted.example', 'Anna']);
  });

  test('returns each employee once across pages, also with equal names', async () => {
    const company = await createTestCompany(server, { cardholderCount: 0 });
    const ids = await Promise.all([1, 2, 3, 4].map(() => addEmployee(company, { firstName: 'Tom' })));

    const { body: firstPage } = await company.admin.get('/employees?pageSize=3');
    const { body: secondPage } = await company.admin.get(
      `/employees?pageSize=3&cursor=${firstPage.nextCursor}`,
    );

    const listedIds = [...firstPage.items, ...secondPage.items].map((employee) => employee.id);
    expect(listedIds).toEqual([company.admin.id, ...ids.toSorted()]);
    expect(secondPage.nextCursor).toBeNull();
  });

  test.each(['muller', 'MUELLER', ' müller  jürgen ', 'jurg'])(
    'finds Jürgen Müller by "%s"',
    async (search) => {
      const company = await createTestCompany(server);
      await addEmployee(company, { firstName: 'Jürgen', lastName: 'Müller' });

      expect(await listNames(company, { search })).toEqual(['Jürgen Müller']);
    },
  );

  test('finds an invited employee by email address', async () => {
    const company = await createTestCompany(server);
    await addEmployee(company, { email: 'tom.n@search.example', status: 'invited' });

    expect(await listNames(company, { search: 'tom.n@search' })).toEqual(['tom.n@search.example']);
  });

  test('finds an employee by a changed name', async () => {
    const company = await createTestCompany(server);
    await company.holder.patch('/me', { lastName: 'Sommer' });

    expect(await listNames(company, { search: 'sommer' })).toEqual(['Lena Sommer']);
  });

  test('filters by status', async () => {
    const company = await createTestCompany(server, { cardholderCount: 0 });
    await addEmployee(company, { status: 'invited' });

    expect(await listNames(company, { status: 'active' })).toEqual(['Mara Albers']);
  });

  test('rejects a malformed cursor', async () => {
    const { admin } = await createTestCompany(server);

    expect((await admin.get('/employees?cursor=abc')).body.code).toBe('validation_failed');
  });
});

describe('GET /employees/:id', () => {
  test("sums this month's spend over all cards and counts the cards in use", async () => {
    const company = await createTestCompany(server);
    const [card, terminatedCard] = [await createTestCard(company), await createTestCard(company)];
    server.clock.set(new Date('2027-02-15T12:00:00Z'));
    await createTestPurchase(company, card, { amountMinor: 900_00 });
    server.clock.set(new Date('2027-03-15T12:00:00Z'));
    await createTestPurchase(company, terminatedCard, { amountMinor: 30_00 });
    await server.issuer.simulateAuthorization(card, { amountMinor: 12_00 });
    await company.admin.post(`/cards/${terminatedCard.id}/terminate`, { reason: 'admin' });

    const { body } = await company.admin.get(`/employees/${company.holder.id}`);

    expect(body).toMatchObject({ cardCount: 1, spentThisPeriodMinor: 42_00, missingReceiptCount: 2 });
  });
});

describe('PATCH /employees/:id', () => {
  function updateEmployee(admin, employee, body) {
    return admin.patch(`/employees/${employee.id}`, body);
  }

  test("closes a disabled employee's event stream", async () => {
    const { admin, holder } = await createTestCompany(server);
    const stream = await openEventStream(server, holder);

    await updateEmployee(admin, holder, { status: 'disabled' });

    await expect(stream.closed).resolves.toBeUndefined();
  });

  test('does not restore the sessions of an employee who is enabled again', async () => {
    const { admin, holder } = await createTestCompany(server);

    await updateEmployee(admin, holder, { status: 'disabled' });
    await updateEmployee(admin, holder, { status: 'active' });

    expect((await holder.get('/me')).status).toBe(401);
  });

  test("declines an employee's cards while the employee is disabled", async () => {
    const company = await createTestCompany(server);
    const card = await createTestCard(company);

    await updateEmployee(company.admin, company.holder, { status: 'disabled' });
    const decisionWhileDisabled = await server.issuer.simulateAuthorization(card, { amountMinor: 5_00 });
    await updateEmployee(company.admin, company.holder, { status: 'active' });
    const decisionWhileActive = await server.issuer.simulateAuthorization(card, { amountMinor: 5_00 });

    expect(decisionWhileDisabled).toMatchObject({ approved: false, declineReason: 'locked' });
    expect(decisionWhileActive.approved).toBe(true);
  });

  test("keeps a disabled employee's transactions", async () => {
    const company = await createTestCompany(server);
    const transaction = await createTestPurchase(company, await createTestCard(company));

    await updateEmployee(company.admin, company.holder, { status: 'disabled' });

    expect((await company.admin.get(`/transactions/${transaction.id}`)).status).toBe(200);
  });

  test('applies a role change to the existing access token', async () => {
    const { admin, holder } = await createTestCompany(server);

    await updateEmployee(admin, holder, { role: 'admin' });

    expect((await holder.get('/employees')).status).toBe(200);
  });

  test.each([{ status: 'disabled' }, { role: 'cardholder' }])(
    'rejects %j for the last active admin',
    async (body) => {
      const company = await createTestCompany(server);
      await addEmployee(company, { role: 'admin', status: 'invited' });

      const response = await updateEmployee(company.admin, company.admin, body);

      expect(response.body.code).toBe('last_admin');
      expect((await company.admin.get('/employees')).status).toBe(200);
    },
  );

  test('keeps one admin when all admins demote themselves concurrently', async () => {
    const { admin, cardholders } = await createTestCompany(server, { cardholderCount: 5 });
    for (const user of cardholders) await updateEmployee(admin, user, { role: 'admin' });

    const responses = await Promise.all(
      [admin, ...cardholders].map((user) => updateEmployee(user, user, { role: 'cardholder' })),
    );

    expect(responses.map((response) => response.status).toSorted()).toEqual([200, 200, 200, 200, 200, 409]);
  });

  test('rejects a status for an invited employee', async () => {
    const company = await createTestCompany(server);
    const id = await addEmployee(company, { status: 'invited', passwordHash: null });

    const response = await updateEmployee(company.admin, { id }, { status: 'active' });

    expect(response.body.code).toBe('invitation_pending');
  });

  test('audits the old and new values once', async () => {
    const { admin, holder } = await createTestCompany(server);

    await updateEmployee(admin, holder, { status: 'disabled' });
    await updateEmployee(admin, holder, { status: 'disabled' });

    const events = await server.context.database
      .selectFrom('auditEvents')
      .selectAll()
      .where('actorId', '=', admin.id)
      .execute();
    expect(events).toMatchObject([
      {
        action: 'employee.updated',
        oldValues: { userId: holder.id, status: 'active' },
        newValues: { userId: holder.id, status: 'disabled' },
      },
    ]);
  });
});

describe('reminders', () => {
  async function createCompanyWithMissingReceipt(options = {}) {
    const company = await createTestCompany(server, options);
    await createTestPurchase(company, await createTestCard(company), {
      merchantName: 'Büro <Meister>',
      amountMinor: 20_00,
    });
    return company;
  }

  function remindHolder({ admin, holder }) {
    return admin.post(`/employees/${holder.id}/reminders`);
  }

  test('sends a push and no email to an employee with a device', async () => {
    const company = await createCompanyWithMissingReceipt();
    await company.holder.put('/devices/push-token', { platform: 'ios', token: company.holder.id });

    await remindHolder(company);
    await server.runJobs();

    expect(server.pushSender.listPushes(company.holder.id)).toContainEqual(
      expect.objectContaining({
        title: '1 receipt missing',
        body: 'Mara Albers asks you to add your receipts.',
      }),
    );
    expect(server.smtpSink.listEmails(company.holder.email)).toEqual([]);
  });

  test('emails the transactions to an employee without a device, in their language', async () => {
    const company = await createCompanyWithMissingReceipt();
    await company.holder.patch('/me', { locale: 'de' });

    await remindHolder(company);
    await server.runJobs();

    expect(server.smtpSink.listEmails(company.holder.email)).toMatchObject([
      { subject: '1 Beleg fehlt', text: expect.stringMatching(/Büro <Meister>: 20,00\s€/) },
    ]);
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

    const responses = await Promise.all([
      remindHolder(company),
      remindHolder(company),
      remindHolder(company),
    ]);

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
});
