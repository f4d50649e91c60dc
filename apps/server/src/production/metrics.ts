import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import type { ServerContext } from '../context.ts';
import type { Api } from '../http/api.ts';
import type { JobRunner } from '../jobs/job-runner.ts';

const DURATION_BUCKETS_SECONDS = [0.005, 0.01, 0.02, 0.05, 0.1, 0.25, 0.5, 1, 2, 5];

function createRegistry(): Registry {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  return registry;
}

export function createApiMetrics(api: Api, { ledgerPool }: ServerContext): Registry {
  const registry = createRegistry();
  const registers = [registry];

  const requestDuration = new Histogram({
    name: 'http_request_duration_seconds',
    help: 'Duration of HTTP requests by route pattern',
    labelNames: ['method', 'route', 'status'],
    buckets: DURATION_BUCKETS_SECONDS,
    registers,
  });
  api.addHook('onResponse', (request, reply, done) => {
    const labels = {
      method: request.method,
      route: request.routeOptions.url ?? 'unknown',
      status: reply.statusCode,
    };
    requestDuration.observe(labels, reply.elapsedTime / 1000);
    done();
  });

  const connectionCount = new Gauge({
    name: 'http_open_connections',
    help: 'Includes event streams',
    registers,
  });
  api.server.on('connection', (socket) => {
    connectionCount.inc();
    socket.once('close', () => connectionCount.dec());
  });

  new Gauge({
    name: 'ledger_pool_waiting_requests',
    help: 'Payments that wait for a database connection',
    registers,
    collect() {
      this.set(ledgerPool.waitingCount);
    },
  });
  return registry;
}

export function createWorkerMetrics(jobs: JobRunner, { database }: ServerContext): Registry {
  const registry = createRegistry();
  const registers = [registry];

  new Gauge({
    name: 'outbox_messages',
    help: 'Messages that are not relayed to a job queue yet',
    registers,
    async collect() {
      const countColumn = database.fn.countAll<number>().as('count');
      this.set((await database.selectFrom('outbox').select(countColumn).executeTakeFirstOrThrow()).count);
    },
  });

  new Gauge({
    name: 'job_queue_jobs',
    help: 'Jobs by queue and state; deferred jobs wait for a retry',
    labelNames: ['queue', 'state'],
    registers,
    async collect() {
      const queues = await jobs.listQueues();
      for (const { name: queue, queuedCount, deferredCount, activeCount, failedCount } of queues) {
        this.set({ queue, state: 'queued' }, queuedCount);
        this.set({ queue, state: 'deferred' }, deferredCount);
        this.set({ queue, state: 'active' }, activeCount);
        this.set({ queue, state: 'failed' }, failedCount);
      }
    },
  });
  return registry;
}
