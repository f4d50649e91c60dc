import type { Registry } from 'prom-client';
import type { ServerContext } from '../context.ts';
import { DomainError } from '../errors.ts';
import { checkDatabase } from '../features/health/feature.ts';
import { createApi } from '../http/api.ts';
import { listenOrFail } from '../http/listen.ts';

export interface MonitoringServer {
  port: number;
  /** Makes /ready fail, so that the load balancer stops sending requests. */
  markShuttingDown: () => void;
  close: () => Promise<void>;
}

/** Serves metrics and probes on their own port, which is not exposed through the public proxy. */
export async function startMonitoringServer(
  context: ServerContext,
  registry: Registry,
  host: string,
  port: number,
): Promise<MonitoringServer> {
  const api = createApi(context.logger.child({}, { level: 'warn' }));
  let isShuttingDown = false;

  api.get('/metrics', async (_request, reply) =>
    reply.type(registry.contentType).send(await registry.metrics()),
  );
  api.get('/live', () => ({ status: 'ok' }));
  api.get('/ready', () => {
    if (isShuttingDown) throw new DomainError('service_unavailable', 'The process is shutting down');
    return checkDatabase(context);
  });

  return {
    port: await listenOrFail(api, host, port),
    markShuttingDown() {
      isShuttingDown = true;
    },
    close: () => api.close(),
  };
}
