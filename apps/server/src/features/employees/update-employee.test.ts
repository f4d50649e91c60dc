import { addEmployee } from '@corporate-card/test/support/employees';
import { openEventStream } from '@corporate-card/test/support/event-stream';
import { createTestCard, createTestCompany, createTestPurchase } from '@corporate-card/test/support/fixtures';
import { createTestAccount } from '@corporate-card/test/support/ledger';
import { useTestServer } from '@corporate-card/test/support/server';
import { expect, test } from 'vitest';

const server = useTestServer();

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

test("declines a disabled employee's card", async () => {
  const { admin, holder, authorizePayment } = await createTestAccount(server);

  await updateEmployee(admin, holder, { status: 'disabled' });

  expect(await authorizePayment(5_00)).toMatchObject({ approved: false, declineReason: 'locked' });
});

test('approves the card of an employee who is enabled again', async () => {
  const { admin, holder, authorizePayment } = await createTestAccount(server);
  await updateEmployee(admin, holder, { status: 'disabled' });

  await updateEmployee(admin, holder, { status: 'active' });

  expect(await authorizePayment(5_00)).toMatchObject({ approved: true });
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
