import { createTestAccount } from '@corporate-card/test/support/ledger';
import { useTestServer } from '@corporate-card/test/support/server';
import { describe, expect, onTestFinished, test, vi } from 'vitest';

const server = useTestServer();

async function createAccount(cardFields = {}) {
  const account = await createTestAccount(server, cardFields);
  const path = `/cards/${account.card.id}`;
  return {
    ...account,
    path,
    getCard: async () => (await account.holder.get(path)).body,
    getIssuerStatus: async () => (await server.cardIssuer.getCard(account.card.issuerCardId)).status,
  };
}

describe('lock', () => {
  test.each(['holder', 'admin'])('the %s can lock and unlock', async (role) => {
    const account = await createAccount();

    const lockResponse = await account[role].post(`${account.path}/lock`);
    const unlockResponse = await account[role].post(`${account.path}/unlock`);

    expect(lockResponse.body).toMatchObject({ status: 'locked', isStatusConfirmed: true });
    expect(unlockResponse.body).toMatchObject({ status: 'active', isStatusConfirmed: true });
  });

  test('each status change is audited with its old and new value', async () => {
    const { holder, path } = await createAccount();

    await holder.post(`${path}/lock`);
    await holder.post(`${path}/unlock`);
    await holder.post(`${path}/terminate`, { reason: 'stolen' });

    expect((await holder.get(`${path}/history`)).body.items).toMatchObject([
      { action: 'card.terminated', newValues: { status: 'terminated', terminatedReason: 'stolen' } },
      { action: 'card.unlocked', oldValues: { status: 'locked' }, newValues: { status: 'active' } },
      { action: 'card.locked', oldValues: { status: 'active' }, newValues: { status: 'locked' } },
      { action: 'card.issued' },
    ]);
  });

  test('the holder cannot unlock an admin-only lock', async () => {
    const { admin, holder, path } = await createAccount();
    await admin.post(`${path}/lock`, { isAdminLock: true });

    expect(await holder.post(`${path}/unlock`)).toMatchObject({ status: 403, body: { code: 'admin_lock' } });
  });

  test('the holder cannot clear an admin-only lock by locking again', async () => {
    const { admin, holder, path } = await createAccount();
    await admin.post(`${path}/lock`, { isAdminLock: true });

    const response = await holder.post(`${path}/lock`, { isAdminLock: false });

    expect(response.body.isAdminLock).toBe(true);
  });

  test('a lock during an unlock takes precedence, also at the issuer', async () => {
    const account = await createAccount();
    await account.holder.post(`${account.path}/lock`);
    const setStatus = vi
      .spyOn(server.cardIssuer, 'setStatus')
      .mockImplementationOnce(async (card, status) => {
        await account.admin.post(`${account.path}/lock`, { isAdminLock: true });
        await server.cardIssuer.setStatus(card, status);
      });
    onTestFinished(() => setStatus.mockRestore());

    await account.holder.post(`${account.path}/unlock`);
    await server.runJobs();

    expect([(await account.getCard()).status, await account.getIssuerStatus()]).toEqual([
      'locked',
      'inactive',
    ]);
  });
});

describe('with an unreachable issuer', () => {
  test.each([
    { action: 'lock', body: {}, status: 'locked' },
    { action: 'terminate', body: { reason: 'lost' }, status: 'terminated' },
  ])(
    '$action answers issuer_unavailable and leaves the card $status, unconfirmed',
    async ({ action, body, status }) => {
      const account = await createAccount();
      server.cardIssuer.availability = 'unreachable';

      const response = await account.holder.post(`${account.path}/${action}`, body);

      expect(response).toMatchObject({ status: 503, body: { code: 'issuer_unavailable' } });
      expect(await account.getCard()).toMatchObject({ status, isStatusConfirmed: false });
    },
  );

  test('an unconfirmed lock declines authorizations', async () => {
    const account = await createAccount();
    server.cardIssuer.availability = 'unreachable';
    await account.holder.post(`${account.path}/lock`);

    expect(await account.authorizePayment(5_00)).toMatchObject({ declineReason: 'locked' });
  });

  test('a job confirms the lock once the issuer is back', async () => {
    const account = await createAccount();
    server.cardIssuer.availability = 'unreachable';
    await account.holder.post(`${account.path}/lock`);
    await server.runJobs();

    server.cardIssuer.availability = 'available';
    await server.runJobs();

    expect([(await account.getCard()).isStatusConfirmed, await account.getIssuerStatus()]).toEqual([
      true,
      'inactive',
    ]);
  });

  test('unlock leaves the card locked', async () => {
    const account = await createAccount();
    await account.holder.post(`${account.path}/lock`);
    server.cardIssuer.availability = 'unreachable';

    const response = await account.holder.post(`${account.path}/unlock`);

    expect([response.body.code, (await account.getCard()).status]).toEqual(['issuer_unavailable', 'locked']);
  });

  test('activation leaves the card requested', async () => {
    const account = await createAccount({ type: 'physical' });
    server.cardIssuer.availability = 'unreachable';

    const response = await account.holder.post(`${account.path}/activate`, { last4: account.card.last4 });

    expect([response.body.code, (await account.getCard()).status]).toEqual([
      'issuer_unavailable',
      'requested',
    ]);
  });
});

test('a slow issuer is reported as unavailable', async () => {
  const { holder } = await createAccount();
  server.cardIssuer.availability = 'slow';

  expect((await holder.get('/issuer/status')).body).toEqual({ isAvailable: false });
});

test('a slow issuer applies a lock before the timeout, so the lock cannot undo a later unlock', async () => {
  const account = await createAccount();
  server.cardIssuer.availability = 'slow';

  void server.cardIssuer.setStatus(account.card, 'locked');

  await expect.poll(account.getIssuerStatus, { timeout: 3_000 }).toBe('inactive');
});

describe('termination', () => {
  test.each(['lock', 'unlock'])('is final: %s is rejected', async (action) => {
    const { admin, holder, path } = await createAccount();
    await holder.post(`${path}/terminate`, { reason: 'stolen' });

    expect(await admin.post(`${path}/${action}`)).toMatchObject({
      status: 409,
      body: { code: 'card_terminated' },
    });
  });

  test('the reason admin requires an admin', async () => {
    const { holder, path } = await createAccount();

    expect((await holder.post(`${path}/terminate`, { reason: 'admin' })).status).toBe(403);
  });
});

describe('physical card', () => {
  test('is requested until its holder enters the last four digits', async () => {
    const { holder, card, path } = await createAccount({ type: 'physical' });

    const response = await holder.post(`${path}/activate`, { last4: card.last4 });

    expect([card.status, response.body.status]).toEqual(['requested', 'active']);
  });

  test('is not activated by other digits', async () => {
    const { holder, card, path } = await createAccount({ type: 'physical' });

    const response = await holder.post(`${path}/activate`, {
      last4: card.last4 === '0000' ? '0001' : '0000',
    });

    expect(response.body.code).toBe('last4_mismatch');
  });

  test('is not activated by an admin', async () => {
    const { admin, card, path } = await createAccount({ type: 'physical' });

    expect((await admin.post(`${path}/activate`, { last4: card.last4 })).status).toBe(403);
  });

  test('is not activated by unlocking', async () => {
    const { holder, path } = await createAccount({ type: 'physical' });

    expect((await holder.post(`${path}/unlock`)).body.code).toBe('card_not_activated');
  });

  test('shows its tracking number once shipped', async () => {
    const account = await createAccount({ type: 'physical' });

    await server.issuer.simulateShipment(account.card, 'shipped');

    expect((await account.getCard()).shipment).toMatchObject({
      status: 'shipped',
      trackingNumber: expect.any(String),
    });
  });

  test('stays delivered when the shipped event arrives late', async () => {
    const account = await createAccount({ type: 'physical' });
    await server.issuer.simulateShipment(account.card, 'delivered');

    await server.issuer.simulateShipment(account.card, 'shipped');

    expect((await account.getCard()).shipment.status).toBe('delivered');
  });
});

describe('reconciliation keeps the more restrictive state', () => {
  test.each([
    { issuerStatus: 'inactive', expectedStatus: 'locked' },
    { issuerStatus: 'terminated', expectedStatus: 'terminated' },
  ])(
    'a card that is $issuerStatus at the issuer becomes $expectedStatus',
    async ({ issuerStatus, expectedStatus }) => {
      const account = await createAccount();

      await server.issuerEventHandlers.onCardEvent({
        type: 'status',
        issuerCardId: account.card.issuerCardId,
        status: issuerStatus,
      });

      expect((await account.getCard()).status).toBe(expectedStatus);
    },
  );

  test('a limit change does not activate a card that was just locked at the issuer', async () => {
    const account = await createAccount();
    await account.admin.patch(account.path, { monthlyLimitMinor: 200_00 });
    await server.cardIssuer.setStatus(account.card, 'locked');

    await server.runJobs();

    expect(await account.getIssuerStatus()).toBe('inactive');
  });

  test('a locked card that is active at the issuer is locked there again', async () => {
    const account = await createAccount();
    await account.holder.post(`${account.path}/lock`);
    await server.runJobs();
    await server.cardIssuer.setStatus(account.card, 'active');

    await server.issuerEventHandlers.onCardEvent({
      type: 'status',
      issuerCardId: account.card.issuerCardId,
      status: 'active',
    });
    await server.runJobs();

    expect(await account.getIssuerStatus()).toBe('inactive');
  });
});
