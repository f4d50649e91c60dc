import { createTestAccount } from '@corporate-card/test/support/ledger';
import { useTestServer } from '@corporate-card/test/support/server';
import { expect, test } from 'vitest';

const server = useTestServer();

async function createAccountWithEvents(options = {}) {
  server.clock.set('2027-02-10T12:00:00Z');
  const account = await createTestAccount(server, options);
  const activity = {
    issuerCardId: account.card.issuerCardId,
    merchant: { name: 'Hotel Alsterblick', mcc: '7011' },
    authorizationRef: 'iauth_1',
    occurredAt: new Date('2027-02-01T12:00:00Z'),
    original: null,
  };
  const { onAuthorization, onPaymentEvent } = server.issuerEventHandlers;
  return {
    ...account,
    sendRequest: (amountMinor) => onAuthorization({ ...activity, requestIndex: 0, amountMinor }),
    sendAuthorization: ({ amountMinor, declineReason = null, ...fields }) =>
      onPaymentEvent({
        ...activity,
        type: 'authorization',
        requests: [{ amountMinor, declineReason, original: null }],
        reversedMinor: 0,
        isClosed: false,
        ...fields,
      }),
    sendCapture: (fields) =>
      onPaymentEvent({ ...activity, type: 'capture', issuerRef: 'ipi_1', isFinal: true, ...fields }),
    sendRefund: (fields) => onPaymentEvent({ ...activity, type: 'refund', ...fields }),
  };
}

test('a redelivered request repeats the decision and holds once', async () => {
  const account = await createAccountWithEvents({ monthlyLimitMinor: 100_00 });

  const decisions = await Promise.all([account.sendRequest(80_00), account.sendRequest(80_00)]);

  expect(decisions).toMatchObject([{ approved: true }, { approved: true }]);
  expect(await account.getSpentMinor()).toBe(80_00);
});

test('a redelivered request stays declined after the limit was raised', async () => {
  const account = await createAccountWithEvents({ monthlyLimitMinor: 50_00 });
  await account.sendRequest(80_00);
  await account.admin.patch(`/cards/${account.card.id}`, { monthlyLimitMinor: 500_00 });

  expect(await account.sendRequest(80_00)).toEqual({ approved: false, declineReason: 'limit' });
});

test('a duplicate capture settles once', async () => {
  const account = await createAccountWithEvents();

  await Promise.all([
    account.sendCapture({ amountMinor: 80_00 }),
    account.sendCapture({ amountMinor: 80_00 }),
  ]);

  expect(await account.listTransactions()).toHaveLength(1);
  expect(await account.getSpentMinor()).toBe(80_00);
});

test('an authorization that follows its capture moves the spend to its own month and holds nothing', async () => {
  const account = await createAccountWithEvents();
  await account.sendCapture({ amountMinor: 487_30 });

  await account.sendAuthorization({ amountMinor: 600_00, occurredAt: new Date('2027-01-29T12:00:00Z') });

  expect(await account.getSpentMinor()).toBe(0);
  server.clock.set('2027-01-31T12:00:00Z');
  expect(await account.getSpentMinor()).toBe(487_30);
});

test('an outdated authorization event does not restore a released hold', async () => {
  const account = await createAccountWithEvents();
  await account.sendAuthorization({ amountMinor: 600_00, reversedMinor: 600_00, isClosed: true });

  await account.sendAuthorization({ amountMinor: 600_00 });

  expect(await account.getSpentMinor()).toBe(0);
});

test('an earlier refund that arrives late takes the link from a later one', async () => {
  const account = await createAccountWithEvents();
  await account.sendCapture({ amountMinor: 100_00 });
  await account.sendRefund({ issuerRef: 'ipi_3', amountMinor: 60_00, occurredAt: new Date('2027-02-05') });

  await account.sendRefund({ issuerRef: 'ipi_2', amountMinor: 70_00, occurredAt: new Date('2027-02-04') });

  expect(await account.getSpentMinor()).toBe(30_00);
});

test('refunds with the same issuer time link in order of issuerRef', async () => {
  const account = await createAccountWithEvents();
  await account.sendCapture({ amountMinor: 100_00 });
  await account.sendRefund({ issuerRef: 'ipi_3', amountMinor: 60_00 });

  await account.sendRefund({ issuerRef: 'ipi_2', amountMinor: 70_00 });

  expect(await account.getSpentMinor()).toBe(30_00);
});

test("the issuer's decline overrides the server's approval", async () => {
  const account = await createAccountWithEvents();
  await account.sendRequest(80_00);

  await account.sendAuthorization({ amountMinor: 80_00, declineReason: 'issuer', isClosed: true });

  expect(await account.listTransactions()).toMatchObject([{ status: 'declined', declineReason: 'issuer' }]);
  expect(await account.getSpentMinor()).toBe(0);
});

test("the issuer's approval overrides the server's decline", async () => {
  const account = await createAccountWithEvents({ monthlyLimitMinor: 50_00 });
  await account.sendRequest(80_00);

  await account.sendAuthorization({ amountMinor: 80_00 });

  expect(await account.getSpentMinor()).toBe(80_00);
});

test("the issuer's confirmation of a decline keeps the server's reason", async () => {
  const account = await createAccountWithEvents({ monthlyLimitMinor: 50_00 });
  await account.sendRequest(80_00);

  await account.sendAuthorization({ amountMinor: 80_00, declineReason: 'issuer', isClosed: true });

  expect(await account.listTransactions()).toMatchObject([{ declineReason: 'limit' }]);
});
