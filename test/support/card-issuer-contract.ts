import { randomUUID } from 'node:crypto';
import { IssuerRejectedError } from '@corporate-card/server/integrations/card-issuer';
import { expect, test } from 'vitest';
import { createTestCard, enrollTestDevice, TEST_ADDRESS } from './fixtures.ts';
import { createTestAccount } from './ledger.ts';

/** Declares the tests that every CardIssuer must pass, in both directions, with `server.issuer` as its network. */
export function testCardIssuerContract(server) {
  test('createCard with the same arguments returns the same card', async () => {
    const { cardIssuer } = server.context;
    const { issuerCardholderId } = await cardIssuer.createCardholder({
      userId: randomUUID(),
      issuerAccountId: null,
      nameOnCard: 'Lena Brandt',
      firstName: 'Lena',
      lastName: 'Brandt',
      email: 'lena@company.example',
      phoneNumber: '+4915123456789',
      locale: 'de',
      billingAddress: TEST_ADDRESS,
    });
    const card = {
      cardId: randomUUID(),
      issuerCardholderId,
      type: 'virtual',
      currency: 'EUR',
      monthlyLimitMinor: 500_00,
    };

    expect(await cardIssuer.createCard(card)).toEqual(await cardIssuer.createCard(card));
  });

  test("a changed phone number and name reach each of the user's cardholders", async () => {
    const account = await createTestAccount(server);
    const secondCard = await createTestCard(account, { nameOnCard: 'L. Brandt' });

    await account.holder.patch('/me', { phoneNumber: '0171 2345678', lastName: 'Keller' });
    await server.runJobs();

    const expectedDetails = { phoneNumber: '+491712345678', lastName: 'Keller' };
    expect(
      await Promise.all([account.card, secondCard].map((card) => server.issuer.getCardholder(card))),
    ).toMatchObject([expectedDetails, expectedDetails]);
  });

  test('terminateCard can be repeated', async () => {
    const { card } = await createTestAccount(server);
    await server.context.cardIssuer.terminateCard(card, 'stolen');

    await expect(server.context.cardIssuer.terminateCard(card, 'stolen')).resolves.toBeUndefined();
  });

  test('setStatus rejects a terminated card', async () => {
    const { card } = await createTestAccount(server);
    await server.context.cardIssuer.terminateCard(card, 'admin');

    await expect(server.context.cardIssuer.setStatus(card, 'active')).rejects.toThrow(IssuerRejectedError);
  });

  test('an available issuer is reported as available', async () => {
    const { holder } = await createTestAccount(server);

    expect((await holder.get('/issuer/status')).body).toEqual({ isAvailable: true });
  });

  test('a new virtual card is approved without an activation', async () => {
    const account = await createTestAccount(server, { type: 'virtual' });

    expect(await account.authorizePayment(9_20)).toMatchObject({ approved: true });
  });

  test('a payment in a foreign currency keeps its original amount', async () => {
    const account = await createTestAccount(server);

    await account.authorizePayment(9_20, {
      merchantName: 'Ramen Ya',
      mcc: '5812',
      originalAmountMinor: 1500,
      originalCurrency: 'JPY',
    });

    expect(await account.listTransactions()).toMatchObject([
      {
        status: 'pending',
        amountMinor: 9_20,
        originalAmountMinor: 1500,
        originalCurrency: 'JPY',
        merchantName: 'Ramen Ya',
      },
    ]);
  });

  test("a payment above the limit is declined with the server's reason", async () => {
    const account = await createTestAccount(server, { monthlyLimitMinor: 10_00 });

    const { approved } = await account.authorizePayment(10_01);

    expect(approved).toBe(false);
    expect(await account.listTransactions()).toMatchObject([{ status: 'declined', declineReason: 'limit' }]);
  });

  test('a locked card declines until it is unlocked', async () => {
    const account = await createTestAccount(server);

    await account.holder.post(`/cards/${account.card.id}/lock`);
    await account.authorizePayment(1_00);
    await account.holder.post(`/cards/${account.card.id}/unlock`);
    await account.authorizePayment(2_00);

    const transactions = (await account.listTransactions()).toSorted(
      (left, right) => left.amountMinor - right.amountMinor,
    );
    expect(transactions).toMatchObject([{ declineReason: 'locked' }, { status: 'pending' }]);
  });

  test('a physical card pays only after its activation', async () => {
    const account = await createTestAccount(server, { type: 'physical' });

    const decisionBefore = await account.authorizePayment(1_00);
    await account.holder.post(`/cards/${account.card.id}/activate`, { last4: account.card.last4 });
    const decisionAfter = await account.authorizePayment(1_00);

    expect([decisionBefore.approved, decisionAfter.approved]).toEqual([false, true]);
  });

  test('an incremented hold settles as one transaction', async () => {
    const account = await createTestAccount(server);
    const { issuerRef } = await account.authorizePayment(400_00);
    await server.issuer.simulateIncrement(issuerRef, { amountMinor: 200_00 });

    await server.issuer.simulateCapture(issuerRef, { amountMinor: 487_30 });

    expect(await account.listTransactions()).toMatchObject([
      { status: 'settled', amountMinor: 487_30, authorizedMinor: 600_00, heldMinor: 0 },
    ]);
  });

  test.each([
    { method: 'simulateIncrement', options: { amountMinor: 500_00 }, expectedSpentMinor: 600_00 },
    {
      method: 'simulateCapture',
      options: { amountMinor: 200_00, isFinal: false },
      expectedSpentMinor: 600_00,
    },
    { method: 'simulateReversal', options: { amountMinor: 150_00 }, expectedSpentMinor: 450_00 },
    { method: 'simulateReversal', options: {}, expectedSpentMinor: 0 },
    { method: 'simulateExpiry', options: {}, expectedSpentMinor: 0 },
  ])(
    '$method $options on a hold of 600 of 1,000 leaves $expectedSpentMinor spent',
    async ({ method, options, expectedSpentMinor }) => {
      const account = await createTestAccount(server, { monthlyLimitMinor: 1000_00 });
      const { issuerRef } = await account.authorizePayment(600_00);

      await server.issuer[method](issuerRef, options);

      expect(await account.getSpentMinor()).toBe(expectedSpentMinor);
    },
  );

  test('a refund links to a capture', async () => {
    const account = await createTestAccount(server);
    const { issuerRef } = await account.authorizePayment(200_00);
    await server.issuer.simulateCapture(issuerRef);

    await server.issuer.simulateRefund(account.card, { amountMinor: 50_00, authorizationRef: issuerRef });

    expect(await account.getSpentMinor()).toBe(150_00);
  });

  test('a capture without an authorization settles', async () => {
    const account = await createTestAccount(server);

    await server.issuer.simulateForcedCapture(account.card, { amountMinor: 12_00 });

    expect(await account.listTransactions()).toMatchObject([{ status: 'settled', amountMinor: 12_00 }]);
  });

  test.each(['lost', 'stolen'])('the replacement of a %s card pays', async (reason) => {
    const { holder, card } = await createTestAccount(server);
    await holder.post(`/cards/${card.id}/terminate`, { reason });

    const replacement = (await holder.post(`/cards/${card.id}/replacement`)).body;

    expect(await server.issuer.simulateAuthorization(replacement, { amountMinor: 1_00 })).toMatchObject({
      approved: true,
    });
  });

  test('a shipment reaches the card', async () => {
    const { holder, card } = await createTestAccount(server, { type: 'physical' });

    await server.issuer.simulateShipment(card, 'shipped');

    expect((await holder.get(`/cards/${card.id}`)).body).toMatchObject({
      status: 'requested',
      shipment: { status: 'shipped', carrier: 'DHL' },
    });
  });

  test("the revealed number ends in the card's last four digits", async () => {
    const { holder, card } = await createTestAccount(server);

    const response = await holder.post(`/cards/${card.id}/details`, {
      deviceSecret: await enrollTestDevice(holder),
    });

    expect(response.body.number).toMatch(new RegExp(`^\\d{12}${card.last4}$`));
  });

  test('setPin accepts a physical card', async () => {
    const { card } = await createTestAccount(server, { type: 'physical' });

    await expect(server.context.cardIssuer.setPin(card, '4927')).resolves.toBeUndefined();
  });

  test('setMonthlyLimit accepts a physical card', async () => {
    const { card } = await createTestAccount(server, { type: 'physical' });

    await expect(server.context.cardIssuer.setMonthlyLimit(card, 900_00)).resolves.toBeUndefined();
  });

  test('wallet provisioning responds with a status', async () => {
    const { holder, card } = await createTestAccount(server);

    const response = await holder.post(`/cards/${card.id}/wallet`, {
      wallet: 'google_pay',
      sdkApiVersion: '2019-09-09',
    });

    expect(['available', 'unavailable']).toContain(response.body.status);
  });
}
