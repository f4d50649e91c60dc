import { createCardAccount } from '@corporate-card/test/support/cards';
import { useTestServer } from '@corporate-card/test/support/server';
import { describe, expect, test } from 'vitest';

const server = useTestServer();

describe('shipment', () => {
  test('has a tracking number once shipped', async () => {
    const account = await createCardAccount(server, { type: 'physical' });

    await server.issuer.simulateShipment(account.card, 'shipped');

    expect((await account.getCard()).shipment).toMatchObject({
      status: 'shipped',
      trackingNumber: expect.any(String),
    });
  });

  test('stays delivered when the shipped event arrives late', async () => {
    const account = await createCardAccount(server, { type: 'physical' });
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
      const account = await createCardAccount(server);

      await server.issuerEventHandlers.onCardEvent({
        type: 'status',
        issuerCardId: account.card.issuerCardId,
        status: issuerStatus,
      });

      expect((await account.getCard()).status).toBe(expectedStatus);
    },
  );

  test('a limit change does not activate a card that was just locked at the issuer', async () => {
    const account = await createCardAccount(server);
    await account.admin.patch(account.path, { monthlyLimitMinor: 200_00 });
    await server.cardIssuer.setStatus(account.card, 'locked');

    await server.runJobs();

    expect(await account.getIssuerStatus()).toBe('inactive');
  });

  test('a locked card that is active at the issuer is locked there again', async () => {
    const account = await createCardAccount(server);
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
