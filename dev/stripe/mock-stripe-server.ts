import Fastify from 'fastify';
import qs from 'qs';
import { registerApiRoutes } from './api-routes.ts';
import { StripeSimulator } from './stripe-simulator.ts';
import { StripeApiError, StripeState } from './stripe-state.ts';
import { WEBHOOKS } from './webhook-sender.ts';

const SECRET_KEY = 'sk_test_mock';

interface RecordedExchange {
  method: string;
  /** The route pattern, such as /v1/issuing/cards/:id. */
  route: string | undefined;
  headers: Record<string, unknown>;
  params: unknown;
  status: number;
  responseText: string;
}

export type MockStripeServer = Awaited<ReturnType<typeof startMockStripeServer>>;

/** Serves, on loopback, the part of Stripe's API that the adapter uses. */
export async function startMockStripeServer() {
  const state = new StripeState();
  const pins = new Map<string, string>();
  const exchanges: RecordedExchange[] = [];
  const exchangesByIdempotencyKey = new Map<string, RecordedExchange>();
  /** `status` fails every request; `lostResponseCount` drops the responses of requests that took effect. */
  const faults: { status: number | null; lostResponseCount: number } = { status: null, lostResponseCount: 0 };

  const api = Fastify({
    routerOptions: { querystringParser: (text) => qs.parse(text) },
    forceCloseConnections: true,
  });
  api.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    (_request, body, done) => done(null, qs.parse(String(body))),
  );

  api.setErrorHandler((error: Error, _request, reply) => {
    const { status, fields } =
      error instanceof StripeApiError ? error : { status: 500, fields: { type: 'api_error' } };
    return reply
      .status(status)
      .header('stripe-should-retry', 'false')
      .send({ error: { ...fields, message: error.message } });
  });

  api.addHook('preHandler', async ({ url, headers, body }, reply) => {
    if (faults.status) throw new StripeApiError(faults.status, 'Simulated failure', { type: 'api_error' });
    if (url.startsWith('/v1/') && headers.authorization !== `Bearer ${SECRET_KEY}`) {
      throw new StripeApiError(401, 'Invalid API key');
    }
    const previous = exchangesByIdempotencyKey.get(String(headers['idempotency-key']));
    if (!previous) return;
    if (JSON.stringify(previous.params) !== JSON.stringify(body)) {
      throw new StripeApiError(400, 'The idempotency key was used with other parameters', {
        type: 'idempotency_error',
      });
    }
    return reply.type('application/json').send(previous.responseText);
  });

  api.addHook('onSend', (request, reply, responseText: string, done) => {
    const { method, headers, body, query, routeOptions } = request;
    const exchange = {
      method,
      route: routeOptions.url,
      headers,
      params: body ?? query,
      status: reply.statusCode,
      responseText,
    };
    exchanges.push(exchange);
    const key = headers['idempotency-key'];
    if (key && reply.statusCode === 200) exchangesByIdempotencyKey.set(String(key), exchange);
    if (faults.lostResponseCount > 0) {
      faults.lostResponseCount -= 1;
      request.socket.destroy();
    }
    done();
  });

  registerApiRoutes(api, state, pins);
  const url = await api.listen({ host: '127.0.0.1', port: 0 });

  return {
    state,
    pins,
    exchanges,
    faults,
    simulator: new StripeSimulator(state),
    /** The server's configuration for this mock. */
    environment: {
      STRIPE_SECRET_KEY: SECRET_KEY,
      STRIPE_AUTHORIZATION_WEBHOOK_SECRET: WEBHOOKS.authorizations.secret,
      STRIPE_EVENT_WEBHOOK_SECRET: WEBHOOKS.events.secret,
      STRIPE_API_URL: url,
      STRIPE_PIN_KEY_URL: `${url}/pin-keys`,
    },
    close: () => api.close(),
  };
}
