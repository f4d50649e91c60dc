import type { FastifyRequest } from 'fastify';
import Stripe from 'stripe';
import { DomainError } from '../../errors.ts';
import type { Api } from '../../http/api.ts';
import { toAuthorizationRequest } from './map-objects.ts';
import { processEvent, type StripeIntegration } from './process-event.ts';
import type { StripeSettings } from './settings.ts';

// No browser reads these responses, so they omit helmet's headers.
const routeOptions = { config: { access: 'public' }, schema: { hide: true }, helmet: false } as const;

function verifyEvent(request: FastifyRequest, secret: string): Stripe.Event {
  try {
    return Stripe.webhooks.constructEvent(
      request.body as Buffer,
      request.headers['stripe-signature'] ?? '',
      secret,
    );
  } catch {
    throw new DomainError('validation_failed', 'Stripe-Signature: Does not match the body, or has expired');
  }
}

export function registerWebhookRoutes(
  api: Api,
  integration: StripeIntegration,
  settings: StripeSettings,
): void {
  // The signature covers the exact bytes.
  api.addContentTypeParser('application/json', { parseAs: 'buffer' }, (_request, body, done) =>
    done(null, body),
  );

  api.post('/webhooks/stripe/authorizations', routeOptions, async (request, reply) => {
    const event = verifyEvent(request, settings.authorizationWebhookSecret);
    if (event.type !== 'issuing_authorization.request' || !event.data.object.pending_request) {
      throw new DomainError(
        'validation_failed',
        `type: Expected issuing_authorization.request, received ${event.type}`,
      );
    }
    const authorizationRequest = toAuthorizationRequest(event.data.object, event.data.object.pending_request);
    const { approved } = await integration.handlers.onAuthorization(authorizationRequest);
    return reply.header('stripe-version', Stripe.API_VERSION).send({ approved });
  });

  // Acknowledges only after the commit. Stripe redelivers an event that failed.
  api.post('/webhooks/stripe/events', routeOptions, async (request) => {
    await processEvent(integration, verifyEvent(request, settings.eventWebhookSecret));
    return { received: true };
  });
}
