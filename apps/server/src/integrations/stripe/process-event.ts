import type { Logger } from 'pino';
import type Stripe from 'stripe';
import { DomainError } from '../../errors.ts';
import type { IssuerEventHandlers } from '../issuer-events.ts';
import { getObjectId, toAuthorizationEvent, toCardEvents, toDate, toSettlementEvent } from './map-objects.ts';

/** The event endpoint subscribes to these. The other Issuing events change nothing that the server stores. */
export const PROCESSED_EVENT_TYPES = [
  'issuing_authorization.created',
  'issuing_authorization.updated',
  'issuing_transaction.created',
  'issuing_transaction.updated',
  'issuing_card.updated',
  'issuing_token.created',
  'issuing_token.updated',
  'issuing_dispute.funds_reinstated',
  'issuing_dispute.funds_rescinded',
] satisfies Stripe.Event.Type[];

export interface StripeIntegration {
  stripe: Stripe;
  handlers: IssuerEventHandlers;
  logger: Logger;
}

export async function processAuthorization(
  { handlers }: StripeIntegration,
  authorization: Stripe.Issuing.Authorization,
) {
  // Captures first: otherwise closing the authorization would free the limit until their own events arrive.
  for (const transaction of authorization.transactions)
    await handlers.onPaymentEvent(toSettlementEvent(transaction));
  await handlers.onPaymentEvent(toAuthorizationEvent(authorization));
}

async function processDisputeFunds(
  { stripe, handlers }: StripeIntegration,
  event: Stripe.IssuingDisputeFundsReinstatedEvent | Stripe.IssuingDisputeFundsRescindedEvent,
  options: Stripe.RequestOptions,
): Promise<void> {
  const dispute = event.data.object;
  const purchase = toSettlementEvent(
    await stripe.issuing.transactions.retrieve(getObjectId(dispute.transaction), {}, options),
  );
  const movement = {
    ...purchase,
    amountMinor: dispute.amount,
    original: null,
    occurredAt: toDate(event.created),
  };
  const paymentRef = purchase.authorizationRef ?? purchase.issuerRef;

  await handlers.onPaymentEvent(
    event.type === 'issuing_dispute.funds_reinstated'
      ? { ...movement, type: 'refund', issuerRef: `${dispute.id}_reinstated`, authorizationRef: paymentRef }
      : {
          ...movement,
          type: 'capture',
          issuerRef: `${dispute.id}_rescinded`,
          authorizationRef: null,
          isFinal: true,
        },
  );
}

// The facts of a payment merge in any order, so its events are applied as delivered. A card's status can
// change back and forth, so it is read again.
async function dispatchEvent(integration: StripeIntegration, event: Stripe.Event): Promise<void> {
  const { stripe, handlers } = integration;
  const options = event.account ? { stripeAccount: event.account } : {};

  switch (event.type) {
    case 'issuing_authorization.created':
    case 'issuing_authorization.updated':
      return processAuthorization(integration, event.data.object);
    case 'issuing_transaction.created':
    case 'issuing_transaction.updated':
      return handlers.onPaymentEvent(toSettlementEvent(event.data.object));
    case 'issuing_dispute.funds_reinstated':
    case 'issuing_dispute.funds_rescinded':
      return processDisputeFunds(integration, event, options);
    case 'issuing_card.updated': {
      const card = await stripe.issuing.cards.retrieve(event.data.object.id, {}, options);
      for (const cardEvent of toCardEvents(card)) await handlers.onCardEvent(cardEvent);
      return;
    }
    case 'issuing_token.created':
    case 'issuing_token.updated': {
      const issuerCardId = getObjectId(event.data.object.card);
      const tokens = await stripe.issuing.tokens.list(
        { card: issuerCardId, status: 'active', limit: 100 },
        options,
      );
      const walletAdded = tokens.data.some((token) => token.wallet_provider);
      return handlers.onCardEvent({ type: 'wallet', issuerCardId, walletAdded });
    }
  }
}

/** Idempotent. An event of a card that the server did not issue is logged and skipped. */
export async function processEvent(integration: StripeIntegration, event: Stripe.Event): Promise<void> {
  try {
    await dispatchEvent(integration, event);
  } catch (error) {
    if (!(error instanceof DomainError && error.code === 'not_found')) throw error;
    integration.logger.warn({ eventId: event.id, reason: error.message }, 'Skipped a Stripe event');
  }
}
