import { randomUUID } from 'node:crypto';
import { addPendingRequest, createAuthorization } from '@corporate-card/dev/stripe/payment-objects';
import { createEvent, createObject } from '@corporate-card/dev/stripe/stripe-state';
import { createWebhookRequest, WEBHOOKS } from '@corporate-card/dev/stripe/webhook-sender';
import { testCardIssuerContract } from '@corporate-card/test/support/card-issuer-contract';
import { createTestCard, createTestCompany } from '@corporate-card/test/support/fixtures';
import { createTestAccount } from '@corporate-card/test/support/ledger';
import { useProductionServer } from '@corporate-card/test/support/production';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createLogger } from '../../logger.ts';

const server = useProductionServer();

function getStripeCard(card) {
  return server.stripe.state.getCard(card.issuerCardId);
}

function createRequestEvent(card, amountMinor) {
  const authorization = createAuthorization(getStripeCard(card), { amountMinor });
  return createEvent('issuing_authorization.request', addPendingRequest(authorization, { amountMinor }));
}

function runReconciliation(offsetMs = 0, logger = server.context.logger) {
  const schedule = server.features
    .flatMap(({ schedules = [] }) => schedules)
    .find(({ name }) => name === 'reconcile-stripe');
  return schedule.run({ ...server.context, logger, clock: { now: () => new Date(Date.now() + offsetMs) } });
}

describe('contract', () => testCardIssuerContract(server));

describe('requests', () => {
  test('a card has an explicit limit with headroom at Stripe', async () => {
    const { card } = await createTestAccount(server, { monthlyLimitMinor: 500_00 });

    expect(getStripeCard(card).spending_controls.spending_limits).toEqual([
      { amount: 1000_00, interval: 'monthly' },
    ]);
  });

  test('a lost response creates one card', async () => {
    const company = await createTestCompany(server);
    await createTestCard(company);
    server.stripe.faults.lostResponseCount = 1;

    const card = await createTestCard(company);

    expect(
      server.stripe.state.listObjects('issuing.card').filter(({ metadata }) => metadata.card_id === card.id),
    ).toHaveLength(1);
  });

  test('a card whose response was never stored can be issued again with another limit', async () => {
    const company = await createTestCompany(server);
    const { cardIssuer } = server.context;
    const issuerCardholderId = getStripeCard(await createTestCard(company)).cardholder.id;
    const id = randomUUID();
    await cardIssuer.createCard({
      cardId: id,
      issuerCardholderId,
      type: 'virtual',
      currency: 'EUR',
      monthlyLimitMinor: 100_00,
    });

    const card = await createTestCard(company, { id, monthlyLimitMinor: 200_00 });

    expect(getStripeCard(card).spending_controls.spending_limits[0].amount).toBe(400_00);
  });

  test('a US shipping address has its state', async () => {
    const shippingAddress = {
      line1: '1 Main St',
      postalCode: '78701',
      city: 'Austin',
      state: 'Texas',
      country: 'US',
    };

    const { card } = await createTestAccount(server, { type: 'physical', shippingAddress });

    expect(getStripeCard(card).shipping.address).toMatchObject({ state: 'TX', postal_code: '78701' });
  });

  test('each name on a card has its own cardholder, which is reused', async () => {
    const company = await createTestCompany(server);

    const cardholderIds = [];
    for (const nameOnCard of ['Lena Brandt', 'L. Brandt', 'Lena Brandt']) {
      cardholderIds.push(getStripeCard(await createTestCard(company, { nameOnCard })).cardholder.id);
    }

    expect(cardholderIds.map((id) => cardholderIds.indexOf(id))).toEqual([0, 1, 0]);
  });

  test("a company's connected account is named in its requests", async () => {
    const company = await createTestCompany(server);
    await server.context.database
      .updateTable('companies')
      .set({ issuerAccountId: 'acct_1' })
      .where('id', '=', company.companyId)
      .execute();

    await createTestCard(company);

    expect(server.stripe.exchanges.at(-1).headers['stripe-account']).toBe('acct_1');
  });

  test('the replacement of a stolen card has no replacement_for', async () => {
    const { holder, card } = await createTestAccount(server);
    await holder.post(`/cards/${card.id}/terminate`, { reason: 'stolen' });

    const response = await holder.post(`/cards/${card.id}/replacement`);

    expect(getStripeCard(response.body)).not.toHaveProperty('replacement_for');
  });

  test("the PIN is encrypted with Stripe's key", async () => {
    const { card } = await createTestAccount(server, { type: 'physical' });

    await server.context.cardIssuer.setPin(card, '0492');

    expect(server.stripe.pins.get(card.issuerCardId)).toBe('0492');
  });

  test("the ephemeral key is created with the mobile SDK's API version", async () => {
    const { holder, card } = await createTestAccount(server);

    const response = await holder.post(`/cards/${card.id}/wallet`, {
      wallet: 'apple_pay',
      sdkApiVersion: '2020-08-27',
    });

    expect(response.body).toMatchObject({
      status: 'available',
      credentials: { secret: expect.stringMatching(/^ek_/) },
    });
    expect(server.stripe.exchanges.at(-1).headers['stripe-version']).toBe('2020-08-27');
  });

  test('an ineligible wallet has its reason', async () => {
    const { holder, card } = await createTestAccount(server);
    getStripeCard(card).wallets.apple_pay = { eligible: false, ineligible_reason: 'unsupported_region' };

    const response = await holder.post(`/cards/${card.id}/wallet`, {
      wallet: 'apple_pay',
      sdkApiVersion: '2020-08-27',
    });

    expect(response.body).toEqual({ status: 'unavailable', reason: 'region_unsupported' });
  });

  test.each([
    { status: 400, code: 'issuer_rejected' },
    { status: 429, code: 'issuer_unavailable' },
    { status: 500, code: 'issuer_unavailable' },
  ])('status $status answers $code', async ({ status, code }) => {
    const { admin, holder } = await createTestCompany(server);
    server.stripe.faults.status = status;

    const card = {
      id: randomUUID(),
      holderId: holder.id,
      type: 'virtual',
      nameOnCard: 'Lena',
      monthlyLimitMinor: 1_00,
    };
    expect((await admin.post('/cards', card)).body.code).toBe(code);
  });
});

describe('webhooks', () => {
  test.each([
    { name: "the other endpoint's secret", secret: WEBHOOKS.events.secret, ageMs: 0 },
    { name: 'an expired signature', secret: WEBHOOKS.authorizations.secret, ageMs: 301_000 },
  ])('a request with $name is rejected and holds nothing', async ({ secret, ageMs }) => {
    const account = await createTestAccount(server);
    const request = createWebhookRequest(createRequestEvent(account.card, 5_00), secret, Date.now() - ageMs);

    const response = await fetch(server.apiUrl + WEBHOOKS.authorizations.path, request);

    expect([response.status, await account.getSpentMinor()]).toEqual([400, 0]);
  });

  test('an authorization that the network approved is held', async () => {
    const account = await createTestAccount(server, { monthlyLimitMinor: 10_00 });

    await server.issuer.simulateAuthorization(
      account.card,
      { amountMinor: 50_00 },
      { approved: true, reason: 'network_fallback' },
    );

    expect(await account.getSpentMinor()).toBe(50_00);
  });

  test.each([
    { reason: 'spending_controls', declineReason: 'limit' },
    { reason: 'suspected_fraud', declineReason: 'issuer' },
  ])("Stripe's decline $reason is listed as $declineReason", async ({ reason, declineReason }) => {
    const account = await createTestAccount(server);

    await server.issuer.simulateAuthorization(
      account.card,
      { amountMinor: 50_00 },
      { approved: false, reason },
    );

    expect(await account.listTransactions()).toMatchObject([{ status: 'declined', declineReason }]);
  });

  test('an amount in ISK is converted to ISO minor units', async () => {
    const account = await createTestAccount(server);

    await account.authorizePayment(10_00, { originalAmountMinor: 1500_00, originalCurrency: 'ISK' });

    expect(await account.listTransactions()).toMatchObject([{ originalAmountMinor: 1500 }]);
  });

  test('a reversed refund is charged again', async () => {
    const account = await createTestAccount(server);

    await server.issuer.simulateRefund(account.card, { amountMinor: -30_00 });

    expect(await account.listTransactions()).toMatchObject([{ kind: 'purchase', amountMinor: 30_00 }]);
  });

  test('funds reinstated by a dispute refund the purchase', async () => {
    const account = await createTestAccount(server);
    const capture = await server.issuer.simulateCapture((await account.authorizePayment(80_00)).issuerRef);

    const dispute = { ...createObject('issuing.dispute', 'idp'), amount: 80_00, transaction: capture.id };
    await server.issuer.emitEvent('issuing_dispute.funds_reinstated', dispute);

    expect(await account.getSpentMinor()).toBe(0);
  });

  test('an active wallet token sets walletAdded', async () => {
    const { holder, card } = await createTestAccount(server);

    await server.issuer.simulateWalletToken(card);

    expect((await holder.get(`/cards/${card.id}`)).body.walletAdded).toBe(true);
  });

  test('an outdated card event does not lock the card again', async () => {
    const { holder, card } = await createTestAccount(server);
    await holder.post(`/cards/${card.id}/lock`);
    const lockEvent = server.stripe.state.events.at(-1);
    await holder.post(`/cards/${card.id}/unlock`);

    await server.issuer.sendEvent(lockEvent);

    expect((await holder.get(`/cards/${card.id}`)).body.status).toBe('active');
  });
});

describe('reconciliation', () => {
  test('applies the events that no webhook delivered', async () => {
    const account = await createTestAccount(server);
    server.issuer.isDeliveringEvents = false;
    await server.issuer.simulateCapture((await account.authorizePayment(600_00)).issuerRef, {
      amountMinor: 487_30,
    });

    await runReconciliation();

    expect(await account.listTransactions()).toMatchObject([
      { status: 'settled', amountMinor: 487_30, heldMinor: 0 },
    ]);
  });

  test('applies the other events when one fails', async () => {
    const account = await createTestAccount(server);
    server.issuer.isDeliveringEvents = false;
    await server.issuer.simulateForcedCapture(account.card, { amountMinor: 12_00 });
    const dispute = { ...createObject('issuing.dispute', 'idp'), amount: 1, transaction: 'ipi_unknown' };
    server.stripe.state.addEvent('issuing_dispute.funds_reinstated', dispute);
    onTestFinished(() => void server.stripe.state.events.pop());

    await runReconciliation(0, createLogger('silent'));

    expect(await account.getSpentMinor()).toBe(12_00);
  });

  test('locks a card that was frozen at Stripe', async () => {
    const { holder, card } = await createTestAccount(server);
    server.stripe.state.addEvent(
      'issuing_card.updated',
      Object.assign(getStripeCard(card), { status: 'inactive' }),
    );

    await runReconciliation();

    expect((await holder.get(`/cards/${card.id}`)).body.status).toBe('locked');
  });

  test('releases an approval that Stripe never recorded, after 15 minutes', async () => {
    const account = await createTestAccount(server);
    await server.issuer.sendEvent(createRequestEvent(account.card, 5_00));

    await runReconciliation(14 * 60_000);
    const spentBeforeMinor = await account.getSpentMinor();
    await runReconciliation(16 * 60_000);

    expect([spentBeforeMinor, await account.getSpentMinor()]).toEqual([5_00, 0]);
  });
});
