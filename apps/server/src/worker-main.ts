import { closeContext } from './context.ts';
import { startSmtpListener } from './features/inbound-email/smtp-listener.ts';
import { createJobRunner } from './jobs/job-runner.ts';
import { readConfiguration } from './production/configuration.ts';
import { createWorkerMetrics } from './production/metrics.ts';
import { startMonitoringServer } from './production/monitoring-server.ts';
import { createRuntime } from './production/runtime.ts';
import { runProcess } from './run-process.ts';

await runProcess(async () => {
  const configuration = readConfiguration();
  const { HOST, MONITORING_PORT = 9465, inboundEmail } = configuration;
  const { context, features } = await createRuntime(configuration);

  const jobs = await createJobRunner(context, features);
  await jobs.startWorkers();
  const smtpListener =
    inboundEmail &&
    (await startSmtpListener(context, {
      host: HOST,
      port: inboundEmail.INBOUND_EMAIL_PORT,
      tls: { cert: inboundEmail.INBOUND_EMAIL_CERTIFICATE, key: inboundEmail.INBOUND_EMAIL_PRIVATE_KEY },
    }));
  const monitoring = await startMonitoringServer(
    context,
    createWorkerMetrics(jobs, context),
    HOST,
    MONITORING_PORT,
  );
  context.logger.info({ monitoringPort: monitoring.port, smtpPort: smtpListener?.port }, 'Started');

  return async () => {
    monitoring.markShuttingDown();
    await Promise.all([smtpListener?.close(), jobs.close()]);
    await monitoring.close();
    await closeContext(context);
  };
});
