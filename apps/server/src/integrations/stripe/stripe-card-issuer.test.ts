import { randomUUID } from 'node:crypto';
import { testCardIssuerContract } from '@corporate-card/test/support/card-issuer-contract';
import { updateCompanyRow } from '@corporate-card/test/support/database-rows';
import { createTestCard, createTestCompany } from '@corporate-card/test/support/fixtures';
import { createTestAccount } from '@corporate-card/test/support/ledger';
import { useProductionServer } from '@corporate-card/test/support/production';
import { getStripeCard } from '@corporate-card/test/support/stripe';
import { describe, expect, test } from 'vitest';

const server = useProductionServer();

function provisionApplePay({ holder, card }, sdkApiVersion = '2020-08-27') {
  return holder.post(`/cards/${card.id}/wallet`, { wallet: 'apple_pay', sdkApiVersion });
}

describe('contract', () => testCardIssuerContract(server));

describe('requests', () => {
  test('a card has an explicit limit of twice its own at Stripe', async () => {
    const { card } = await createTestAccount(server, { monthlyLimitMinor: 500_00 });

    expect(getStripeCard(server, card).spending_controls.spending_limits).toEqual([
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
    const issuerCardholderId = getStripeCard(server, await createTestCard(company)).cardholder.id;
    const id = randomUUID();
    await cardIssuer.createCard({
      cardId: id,
      issuerCardholderId,
      type: 'virtual',
      currency: 'EUR',
      monthlyLimitMinor: 100_00,
    });

    const card = await createTestCard(company, { id, monthlyLimitMinor: 200_00 });

    expect(getStripeCard(server, card).spending_controls.spending_limits[0].amount).toBe(400_00);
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

    expect(getStripeCard(server, card).shipping.address).toMatchObject({ state: 'TX', postal_code: '78701' });
  });

  test('two cards with the same name share a cardholder', async () => {
    const company = await createTestCompany(server);
    const firstCard = await createTestCard(company, { nameOnCard: 'Lena Brandt' });
    await createTestCard(company, { nameOnCard: 'L. Brandt' });

    const laterCard = await createTestCard(company, { nameOnCard: 'Lena Brandt' });

    expect(getStripeCard(server, laterCard).cardholder.id).toBe(
      getStripeCard(server, firstCard).cardholder.id,
    );
  });

  test('another name on a card has its own cardholder', async () => {
    const company = await createTestCompany(server);
    const firstCard = await createTestCard(company, { nameOnCard: 'Lena Brandt' });

    const laterCard = await createTestCard(company, { nameOnCard: 'L. Brandt' });

    expect(getStripeCard(server, laterCard).cardholder.id).not.toBe(
      getStripeCard(server, firstCard).cardholder.id,
    );
  });

  test("a company's connected account is named in its requests", async () => {
    const company = await createTestCompany(server);
    await updateCompanyRow(server, company.companyId, { issuerAccountId: 'acct_1' });

    await createTestCard(company);

    expect(server.stripe.exchanges.at(-1).headers['stripe-account']).toBe('acct_1');
  });

  test('the replacement of a stolen card has no replacement_for', async () => {
    const { holder, card } = await createTestAccount(server);
    await holder.post(`/cards/${card.id}/terminate`, { reason: 'stolen' });

    const response = await holder.post(`/cards/${card.id}/replacement`);

    expect(getStripeCard(server, response.body)).not.toHaveProperty('replacement_for');
  });

  test("the PIN is encrypted with Stripe's key", async () => {
    const { card } = await createTestAccount(server, { type: 'physical' });

    await server.context.cardIssuer.setPin(card, '0492');

    expect(server.stripe.pins.get(card.issuerCardId)).toBe('0492');
  });

  test('wallet provisioning returns an ephemeral key', async () => {
    const account = await createTestAccount(server);

    expect((await provisionApplePay(account)).body).toMatchObject({
      status: 'available',
      credentials: { secret: expect.stringMatching(/^ek_/) },
    });
  });

  test("the ephemeral key is created with the mobile SDK's API version", async () => {
    await provisionApplePay(await createTestAccount(server), '2022-11-15');

    expect(server.stripe.exchanges.at(-1).headers['stripe-version']).toBe('2022-11-15');
  });

  test('an ineligible wallet has its reason', async () => {
    const { holder, card } = await createTestAccount(server);
    getStripeCard(server, card).wallets.apple_pay = {
      eligible: false,
      ineligible_reason: 'unsupported_region',
    };

    const response = await provisionApplePay({ holder, card });

    expect(response.body).toEqual({ status: 'unavailable', reason: 'region_unsupported' });
  });

  test.each([
    { status: 400, code: 'issuer_rejected' },
    { status: 429, code: 'issuer_unavailable' },
    { status: 500, code: 'issuer_unavailable' },
  ])('status $status maps to $code', async ({ status, code }) => {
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
