import { setTimeout as sleep } from 'node:timers/promises';
import { closeContext } from './context.ts';
import { createServer } from './create-server.ts';
import { listenOrFail } from './http/listen.ts';
import { serveWebApp } from './http/serve-web-app.ts';
import { readConfiguration } from './production/configuration.ts';
import { createApiMetrics } from './production/metrics.ts';
import { startMonitoringServer } from './production/monitoring-server.ts';
import { createRuntime } from './production/runtime.ts';
import { runProcess } from './run-process.ts';

await runProcess(async () => {
  const configuration = readConfiguration();
  const { HOST, PORT, MONITORING_PORT = 9464, SHUTDOWN_DELAY_SECONDS } = configuration;
  const { context, features } = await createRuntime(configuration);

  const api = await createServer(context, features);
  await serveWebApp(api, configuration.WEB_DIRECTORY);
  const registry = createApiMetrics(api, context);
  const port = await listenOrFail(api, HOST, PORT);
  const monitoring = await startMonitoringServer(context, registry, HOST, MONITORING_PORT);
  context.logger.info({ port, monitoringPort: monitoring.port }, 'Started');

  return async () => {
    monitoring.markShuttingDown();
    await sleep(SHUTDOWN_DELAY_SECONDS * 1000);
    await api.close();
    await monitoring.close();
    await closeContext(context);
  };
});
