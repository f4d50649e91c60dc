import { closeContext } from '@corporate-card/server/context';
import { createServer } from '@corporate-card/server/create-server';
import { listenOrFail } from '@corporate-card/server/http/listen';
import { readConfiguration } from '@corporate-card/server/production/configuration';
import { createRuntime } from '@corporate-card/server/production/runtime';
import type { ProductionStack } from './production-stack.ts';

export type ProductionServer = Awaited<ReturnType<typeof startProductionServer>>;

/** Runs the production adapters in this process, where fixtures can use the context. Stripe's webhooks go to it. */
export async function startProductionServer(stack: ProductionStack) {
  const { context, features } = await createRuntime(
    readConfiguration({ ...stack.environment, LOG_LEVEL: 'error' }),
  );
  const api = await createServer(context, features);
  const apiUrl = `http://127.0.0.1:${await listenOrFail(api, '127.0.0.1', 0)}`;
  stack.stripe.simulator.serverUrl = apiUrl;

  return {
    context,
    features,
    api,
    apiUrl,
    async close() {
      await api.close();
      await closeContext(context);
    },
  };
}
