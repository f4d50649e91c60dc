import { startProductionServer } from '@corporate-card/dev/production-server';
import { createProductionStack } from '@corporate-card/dev/production-stack';
import { afterAll, afterEach, beforeAll, inject } from 'vitest';

/** Like useTestServer, with the production adapters and the Stripe mock. `issuer` is the mock's simulator. */
export function useProductionServer() {
  const server = {};

  beforeAll(async () => {
    const stack = await createProductionStack(inject('templateDatabaseUrl'));
    const { stripe } = stack;
    Object.assign(server, await startProductionServer(stack), { stack, stripe, issuer: stripe.simulator });
  });

  afterEach(() => {
    server.stripe.faults.status = null;
    server.issuer.isDeliveringEvents = true;
  });

  afterAll(async () => {
    await server.close();
    await server.stack.close();
  });

  return server;
}
