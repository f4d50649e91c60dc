import { createAccountingCompany, MONTH } from '@corporate-card/test/support/accounting/accounting-company';
import { authorizeXero, createXeroCompany } from '@corporate-card/test/support/accounting/xero-company';
import { createMockOrganisation } from '@corporate-card/dev/xero/mock-organisation';
import { useTestServer } from '@corporate-card/test/support/server';
import { describe, expect, test } from 'vitest';

const server = useTestServer();

describe('the connection', () => {
  test('selects the only organisation', async () => {
    const { admin, organisation } = await createXeroCompany(server);

    const { body } = await admin.get('/accounting/xero');

    expect(body).toMatchObject({ status: 'connected', organisationId: organisation.tenantId });
  });

  test('leaves the choice between several organisations to the admin', async () => {
    const company = await createAccountingCompany(server);
    const { callback, grant } = await authorizeXero(company);
    grant.organisations.push(createMockOrganisation('Another client'));

    const { body } = await company.admin.post('/accounting/xero/connection', callback);

    expect(body).toMatchObject({
      organisationId: null,
      organisations: [{ name: 'Demo Company' }, { name: 'Another client' }],
    });
  });

  test('rejects a callback that another user started', async () => {
    const { callback } = await authorizeXero(await createAccountingCompany(server));
    const { admin } = await createAccountingCompany(server);

    const response = await admin.post('/accounting/xero/connection', callback);

    expect(response.body.code).toBe('xero_authorization_invalid');
  });

  test('is deleted at Xero too when the admin disconnects', async () => {
    const { admin, grant } = await createXeroCompany(server);

    const { body } = await admin.delete('/accounting/xero/connection');

    expect(body.status).toBe('disconnected');
    expect(grant.organisations).toEqual([]);
  });

  test('is required for an export', async () => {
    const { admin } = await createAccountingCompany(server, { settings: { exportTarget: 'xero' } });

    const response = await admin.post('/accounting/exports', { month: MONTH });

    expect(response.body.code).toBe('xero_not_connected');
  });
});

describe('the tokens', () => {
  test('are not stored in plain text', async () => {
    const { companyId, grant } = await createXeroCompany(server);

    const row = await server.context.database
      .selectFrom('xeroConnections')
      .selectAll()
      .where('companyId', '=', companyId)
      .executeTakeFirstOrThrow();

    expect(JSON.stringify(row)).not.toMatch(new RegExp(`${grant.accessToken}|${grant.refreshToken}`));
  });

  test('stay valid across two rotations with concurrent requests', async () => {
    const { admin } = await createXeroCompany(server);
    const statuses = [];

    for (const now of ['2027-01-14T11:00:00Z', '2027-01-14T12:00:00Z']) {
      server.clock.set(now);
      const responses = await Promise.all([1, 2].map(() => admin.get('/accounting/xero/accounts')));
      statuses.push(...responses.map(({ status }) => status));
    }

    expect(statuses).toEqual([200, 200, 200, 200]);
  });

  test('are refreshed when Xero rejects the access token before its expiry', async () => {
    const { admin, grant } = await createXeroCompany(server);
    grant.accessToken = null;

    expect(await admin.get('/accounting/xero/accounts')).toMatchObject({ status: 200 });
  });

  test('are refreshed after 30 days without use', async () => {
    const { grant } = await createXeroCompany(server);
    const { refreshToken } = grant;
    server.clock.set('2027-02-14T10:00:00Z');

    await server.runJobs();

    expect(grant.refreshToken).not.toBe(refreshToken);
  });
});
