import type { ServerContext } from './context.ts';
import { applyCardEvent } from './features/cards/card-events.ts';
import { createPaymentHandlers } from './features/ledger/payment-handlers.ts';
import type { IssuerEventHandlers } from './integrations/issuer-events.ts';

/** The server's side of the issuer integration. An entry point passes it to the issuer's adapter. */
export function createIssuerEventHandlers(context: ServerContext): IssuerEventHandlers {
  return { ...createPaymentHandlers(context), onCardEvent: (event) => applyCardEvent(context, event) };
}
