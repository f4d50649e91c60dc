import type Stripe from 'stripe';
import type { ServerContext } from '../../context.ts';
import type { Feature } from '../../feature.ts';
import { createIssuerEventHandlers } from '../../issuer-event-handlers.ts';
import type { StripeIntegration } from './process-event.ts';
import { reconcileWithStripe } from './reconcile.ts';
import type { StripeSettings } from './settings.ts';
import { registerWebhookRoutes } from './webhook-routes.ts';

/** The direction from Stripe to the server: webhooks and reconciliation. */
export function createStripeFeature(stripe: Stripe, settings: StripeSettings): Feature {
  function createIntegration(context: ServerContext): StripeIntegration {
    return { stripe, handlers: createIssuerEventHandlers(context), logger: context.logger };
  }

  return {
    registerRoutes: (api, context) => registerWebhookRoutes(api, createIntegration(context), settings),
    schedules: [
      {
        name: 'reconcile-stripe',
        cron: '*/15 * * * *',
        run: (context) => reconcileWithStripe(context, createIntegration(context)),
      },
    ],
  };
}
