import { addPendingRequest, createAuthorization } from '@corporate-card/dev/stripe/payment-objects';
import { createEvent } from '@corporate-card/dev/stripe/stripe-state';

/** Returns the Stripe mock's own object for `card`, so a change to it changes the mock's state. */
export function getStripeCard(server, card) {
  return server.stripe.state.getCard(card.issuerCardId);
}

/** Returns an authorization request that the Stripe mock does not record. */
export function createRequestEvent(server, card, payment) {
  const authorization = createAuthorization(getStripeCard(server, card), payment);
  return createEvent('issuing_authorization.request', addPendingRequest(authorization, payment));
}
