import { createCardAccount } from '@corporate-card/test/support/cards';
import { useTestServer } from '@corporate-card/test/support/server';
import { describe, expect, onTestFinished, test, vi } from 'vitest';

const server = useTestServer();

describe('lock', () => {
  test.each(['holder', 'admin'])('the %s can lock', async (role) => {
    const account = await createCardAccount(server);

    const response = await account[role].post(`${account.path}/lock`);

    expect(response.body).toMatchObject({ status: 'locked', isStatusConfirmed: true });
  });

  test.each(['holder', 'admin'])('the %s can unlock their own lock', async (role) => {
    const account = await createCardAccount(server);
    await account[role].post(`${account.path}/lock`);

    const response = await account[role].post(`${account.path}/unlock`);

    expect(response.body).toMatchObject({ status: 'active', isStatusConfirmed: true });
  });

  test('each status change is audited with its old and new value', async () => {
    const { holder, path } = await createCardAccount(server);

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
    const { admin, holder, path } = await createCardAccount(server);
    await admin.post(`${path}/lock`, { isAdminLock: true });

    expect(await holder.post(`${path}/unlock`)).toMatchObject({ status: 403, body: { code: 'admin_lock' } });
  });

  test('the holder cannot clear an admin-only lock by locking again', async () => {
    const { admin, holder, path } = await createCardAccount(server);
    await admin.post(`${path}/lock`, { isAdminLock: true });

    const response = await holder.post(`${path}/lock`, { isAdminLock: false });

    expect(response.body.isAdminLock).toBe(true);
  });

  test('a lock during an unlock takes precedence, also at the issuer', async () => {
    const account = await createCardAccount(server);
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

    expect((await account.getCard()).status).toBe('locked');
    expect(await account.getIssuerStatus()).toBe('inactive');
  });
});

describe('termination', () => {
  test.each(['lock', 'unlock'])('is final: %s is rejected', async (action) => {
    const { admin, holder, path } = await createCardAccount(server);
    await holder.post(`${path}/terminate`, { reason: 'stolen' });

    expect(await admin.post(`${path}/${action}`)).toMatchObject({
      status: 409,
      body: { code: 'card_terminated' },
    });
  });

  test('the reason admin requires an admin', async () => {
    const { holder, path } = await createCardAccount(server);

    expect((await holder.post(`${path}/terminate`, { reason: 'admin' })).status).toBe(403);
  });
});

describe('physical card', () => {
  test('is requested until its holder enters the last four digits', async () => {
    const { holder, card, path } = await createCardAccount(server, { type: 'physical' });

    const response = await holder.post(`${path}/activate`, { last4: card.last4 });

    expect(card.status).toBe('requested');
    expect(response.body.status).toBe('active');
  });

  test('is not activated by other digits', async () => {
    const { holder, card, path } = await createCardAccount(server, { type: 'physical' });

    const response = await holder.post(`${path}/activate`, {
      last4: card.last4 === '0000' ? '0001' : '0000',
    });

    expect(response.body.code).toBe('last4_mismatch');
  });

  test('is not activated by an admin', async () => {
    const { admin, card, path } = await createCardAccount(server, { type: 'physical' });

    expect((await admin.post(`${path}/activate`, { last4: card.last4 })).status).toBe(403);
  });

  test('is not activated by unlocking', async () => {
    const { holder, path } = await createCardAccount(server, { type: 'physical' });

    expect((await holder.post(`${path}/unlock`)).body.code).toBe('card_not_activated');
  });
});
