import { closeContext } from './context.ts';
import { createJobRunner } from './jobs/job-runner.ts';
import { readConfiguration } from './production/configuration.ts';
import { createWorkerMetrics } from './production/metrics.ts';
import { startMonitoringServer } from './production/monitoring-server.ts';
import { createRuntime } from './production/runtime.ts';
import { runProcess } from './run-process.ts';

await runProcess(async () => {
  const configuration = readConfiguration();
  const { HOST, MONITORING_PORT = 9465 } = configuration;
  const { context, features } = await createRuntime(configuration);

  const jobs = await createJobRunner(context, features);
  await jobs.startWorkers();
  const monitoring = await startMonitoringServer(
    context,
    createWorkerMetrics(jobs, context),
    HOST,
    MONITORING_PORT,
  );
  context.logger.info({ monitoringPort: monitoring.port }, 'Started');

  return async () => {
    monitoring.markShuttingDown();
    await jobs.close();
    await monitoring.close();
    await closeContext(context);
  };
});
