import { callbackify } from 'node:util';
import rateLimit, { type FastifyRateLimitStore, type FastifyRateLimitStoreCtor } from '@fastify/rate-limit';
import type { RouteOptions } from 'fastify';
import type { ServerContext } from '../../context.ts';
import type { Api } from '../../http/api.ts';
import { incrementCounter, readCounter, type Counter } from './counters.ts';
import { createRateLimitError } from './rate-limit.ts';

type StoreCallback = Parameters<FastifyRateLimitStore['incr']>[1];

function createStoreClass(context: ServerContext): FastifyRateLimitStoreCtor {
  const passCounterToCallback = callbackify(async (pendingCounter: Promise<Counter>) => {
    const { requestCount, expiresAt } = await pendingCounter;
    return { current: requestCount, ttl: expiresAt.getTime() - context.clock.now().getTime() };
  });

  return class PostgresStore implements FastifyRateLimitStore {
    private keyPrefix = '';

    incr(key: string, callback: StoreCallback, timeWindow: number): void {
      passCounterToCallback(incrementCounter(context, this.keyPrefix + key, timeWindow), callback);
    }

    read(key: string, callback: StoreCallback): void {
      passCounterToCallback(readCounter(context, this.keyPrefix + key), callback);
    }

    // The plugin passes the route as routeInfo, which its types omit. It is empty for createRateLimit.
    child({ routeInfo }: RouteOptions & { routeInfo?: Partial<RouteOptions> }): PostgresStore {
      const store = new PostgresStore();
      if (routeInfo?.url) store.keyPrefix = `${String(routeInfo.method)} ${routeInfo.url}:`;
      return store;
    }
  };
}

/** Enables `config: { rateLimit: { max, timeWindow } }`, which limits a route by client address. */
export async function registerRateLimits(api: Api, context: ServerContext): Promise<void> {
  await api.register(rateLimit, {
    global: false,
    store: createStoreClass(context),
    errorResponseBuilder: (_request, { ttl }) => createRateLimitError(ttl),
  });
}
