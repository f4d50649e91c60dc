import { createObject } from '@corporate-card/dev/stripe/stripe-state';
import { createWebhookRequest, WEBHOOKS } from '@corporate-card/dev/stripe/webhook-sender';
import { createTestAccount } from '@corporate-card/test/support/ledger';
import { useProductionServer } from '@corporate-card/test/support/production';
import { createRequestEvent } from '@corporate-card/test/support/stripe';
import { expect, test } from 'vitest';

const server = useProductionServer();

test.each([
  { name: "the other endpoint's secret", secret: WEBHOOKS.events.secret, ageMs: 0 },
  { name: 'an expired signature', secret: WEBHOOKS.authorizations.secret, ageMs: 301_000 },
])('a request with $name is rejected and holds nothing', async ({ secret, ageMs }) => {
  const account = await createTestAccount(server);
  const request = createWebhookRequest(
    createRequestEvent(server, account.card, { amountMinor: 5_00 }),
    secret,
    Date.now() - ageMs,
  );

  const response = await fetch(server.apiUrl + WEBHOOKS.authorizations.path, request);

  expect(response.status).toBe(400);
  expect(await account.getSpentMinor()).toBe(0);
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
