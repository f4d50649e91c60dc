import Stripe from 'stripe';

const REQUEST_TIMEOUT_MS = 10_000;

export interface StripeSettings {
  secretKey: string;
  authorizationWebhookSecret: string;
  eventWebhookSecret: string;
  apiUrl: string;
  /** Serves the public key with which PINs are encrypted. */
  pinKeyUrl: string;
}

export function createStripeClient({ secretKey, apiUrl }: StripeSettings): Stripe {
  const url = new URL(apiUrl);
  return new Stripe(secretKey, {
    host: url.hostname,
    port: url.port || undefined,
    protocol: url.protocol === 'http:' ? 'http' : 'https',
    timeout: REQUEST_TIMEOUT_MS,
    telemetry: false,
  });
}
