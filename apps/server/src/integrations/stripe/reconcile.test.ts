import { createObject } from '@corporate-card/dev/stripe/stripe-state';
import { createTestAccount } from '@corporate-card/test/support/ledger';
import { useProductionServer } from '@corporate-card/test/support/production';
import { createRequestEvent, getStripeCard } from '@corporate-card/test/support/stripe';
import { expect, onTestFinished, test } from 'vitest';
import { MINUTE_MS } from '../../durations.ts';
import { createLogger } from '../../logger.ts';

const server = useProductionServer();

function runReconciliation(contextOverrides = {}) {
  const schedule = server.features
    .flatMap(({ schedules = [] }) => schedules)
    .find(({ name }) => name === 'reconcile-stripe');
  return schedule.run({ ...server.context, ...contextOverrides });
}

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

  await runReconciliation({ logger: createLogger('silent') });

  expect(await account.getSpentMinor()).toBe(12_00);
});

test('locks a card that was frozen at Stripe', async () => {
  const { holder, card } = await createTestAccount(server);
  server.stripe.state.addEvent(
    'issuing_card.updated',
    Object.assign(getStripeCard(server, card), { status: 'inactive' }),
  );

  await runReconciliation();

  expect((await holder.get(`/cards/${card.id}`)).body.status).toBe('locked');
});

test.each([
  { ageMinutes: 14, heldMinor: 5_00 },
  { ageMinutes: 16, heldMinor: 0 },
])(
  'an approval that Stripe never recorded holds $heldMinor after $ageMinutes minutes',
  async ({ ageMinutes, heldMinor }) => {
    const account = await createTestAccount(server);
    await server.issuer.sendEvent(createRequestEvent(server, account.card, { amountMinor: 5_00 }));

    await runReconciliation({ clock: { now: () => new Date(Date.now() + ageMinutes * MINUTE_MS) } });

    expect(await account.listTransactions()).toMatchObject([{ heldMinor }]);
    expect(await account.getSpentMinor()).toBe(heldMinor);
  },
);
