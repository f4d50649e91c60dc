import { startProductionServer } from '@corporate-card/dev/production-server';
import { createProductionStack } from '@corporate-card/dev/production-stack';
import { createJobRunner } from '@corporate-card/server/jobs/job-runner';
import { afterAll, afterEach, beforeAll, inject } from 'vitest';

/** Like useTestServer, with the production adapters and the Stripe mock. `issuer` is the mock's simulator. */
export function useProductionServer() {
  const server = {};
  let jobs;

  beforeAll(async () => {
    const stack = await createProductionStack(inject('templateDatabaseUrl'));
    const { stripe } = stack;
    Object.assign(server, await startProductionServer(stack), { stack, stripe, issuer: stripe.simulator });
    jobs = await createJobRunner(server.context);
    server.runJobs = jobs.runPendingJobs;
  });

  afterEach(() => {
    server.stripe.faults.status = null;
    server.issuer.isDeliveringEvents = true;
  });

  afterAll(async () => {
    await jobs.close();
    await server.close();
    await server.stack.close();
  });

  return server;
}
