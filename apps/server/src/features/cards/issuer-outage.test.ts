import { createCardAccount } from '@corporate-card/test/support/cards';
import { useTestServer } from '@corporate-card/test/support/server';
import { describe, expect, test } from 'vitest';

const server = useTestServer();

describe('with an unreachable issuer', () => {
  test.each([
    { action: 'lock', body: {}, status: 'locked' },
    { action: 'terminate', body: { reason: 'lost' }, status: 'terminated' },
  ])(
    '$action returns issuer_unavailable and leaves the card $status, unconfirmed',
    async ({ action, body, status }) => {
      const account = await createCardAccount(server);
      server.cardIssuer.availability = 'unreachable';

      const response = await account.holder.post(`${account.path}/${action}`, body);

      expect(response).toMatchObject({ status: 503, body: { code: 'issuer_unavailable' } });
      expect(await account.getCard()).toMatchObject({ status, isStatusConfirmed: false });
    },
  );

  test('an unconfirmed lock declines authorizations', async () => {
    const account = await createCardAccount(server);
    server.cardIssuer.availability = 'unreachable';
    await account.holder.post(`${account.path}/lock`);

    expect(await account.authorizePayment(5_00)).toMatchObject({ declineReason: 'locked' });
  });

  test('a job confirms the lock once the issuer is available', async () => {
    const account = await createCardAccount(server);
    server.cardIssuer.availability = 'unreachable';
    await account.holder.post(`${account.path}/lock`);
    await server.runJobs();

    server.cardIssuer.availability = 'available';
    await server.runJobs();

    expect((await account.getCard()).isStatusConfirmed).toBe(true);
    expect(await account.getIssuerStatus()).toBe('inactive');
  });

  test('unlock leaves the card locked', async () => {
    const account = await createCardAccount(server);
    await account.holder.post(`${account.path}/lock`);
    server.cardIssuer.availability = 'unreachable';

    const response = await account.holder.post(`${account.path}/unlock`);

    expect(response.body.code).toBe('issuer_unavailable');
    expect((await account.getCard()).status).toBe('locked');
  });

  test('activation leaves the card requested', async () => {
    const account = await createCardAccount(server, { type: 'physical' });
    server.cardIssuer.availability = 'unreachable';

    const response = await account.holder.post(`${account.path}/activate`, { last4: account.card.last4 });

    expect(response.body.code).toBe('issuer_unavailable');
    expect((await account.getCard()).status).toBe('requested');
  });
});

describe('with a slow issuer', () => {
  test('GET /issuer/status reports it as unavailable', async () => {
    const { holder } = await createCardAccount(server);
    server.cardIssuer.availability = 'slow';

    expect((await holder.get('/issuer/status')).body).toEqual({ isAvailable: false });
  });

  test('the fake issuer applies a lock before the timeout, so the lock cannot undo a later unlock', async () => {
    const account = await createCardAccount(server);
    server.cardIssuer.availability = 'slow';

    void server.cardIssuer.setStatus(account.card, 'locked');

    await expect.poll(account.getIssuerStatus, { timeout: 3_000 }).toBe('inactive');
  });
});
