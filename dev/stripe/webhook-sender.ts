import { createHmac } from 'node:crypto';
import type { MockEvent } from './stripe-state.ts';

export const WEBHOOKS = {
  authorizations: { path: '/webhooks/stripe/authorizations', secret: 'whsec_mock_authorizations' },
  events: { path: '/webhooks/stripe/events', secret: 'whsec_mock_events' },
};

export function createWebhookRequest(event: MockEvent | string, secret: string, signedAtMs = Date.now()) {
  const body = typeof event === 'string' ? event : JSON.stringify(event);
  const timestamp = Math.floor(signedAtMs / 1000);
  const signature = createHmac('sha256', secret).update(`${timestamp}.${body}`).digest('hex');
  const headers = {
    'content-type': 'application/json; charset=utf-8',
    'stripe-signature': `t=${timestamp},v1=${signature}`,
  };
  return { method: 'POST', headers, body };
}

export function sendWebhook(serverUrl: string, event: MockEvent): Promise<Response> {
  const { path, secret } =
    event.type === 'issuing_authorization.request' ? WEBHOOKS.authorizations : WEBHOOKS.events;
  return fetch(serverUrl + path, createWebhookRequest(event, secret));
}
