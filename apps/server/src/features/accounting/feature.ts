import type { Feature } from '../../feature.ts';
import { defineJob } from '../../jobs/definitions.ts';
import { sendExportEmail } from './exports/export-email.ts';
import { registerExportRoutes } from './exports/routes.ts';
import { resumeRateLimitedExports, startScheduledExports } from './exports/scheduled-exports.ts';
import { exportBatchDueTopic, exportEmailDueTopic } from './exports/topics.ts';
import { registerAccountingRoutes } from './routes.ts';
import { refreshIdleConnections } from './xero/access.ts';
import { registerXeroRoutes } from './xero/routes.ts';

const MAX_BATCH_DURATION_SECONDS = 6 * 60 * 60;

export const accountingFeature: Feature = {
  registerRoutes(api, context) {
    registerAccountingRoutes(api, context);
    registerExportRoutes(api, context);
    registerXeroRoutes(api, context);
  },
  jobs: [
    defineJob({
      name: 'run-export',
      topic: exportBatchDueTopic,
      concurrency: 2,
      queueOptions: { expireInSeconds: MAX_BATCH_DURATION_SECONDS },
      async run(context, { exportId }) {
        // The exporters load PDF and image libraries, which the API process does not need.
        const { runExport } = await import('./exports/run-export.ts');
        await runExport(context, exportId);
      },
    }),
    defineJob({ name: 'send-export-email', topic: exportEmailDueTopic, run: sendExportEmail }),
  ],
  schedules: [
    { name: 'start-scheduled-exports', cron: '20 * * * *', run: startScheduledExports },
    { name: 'resume-rate-limited-exports', cron: '*/5 * * * *', run: resumeRateLimitedExports },
    { name: 'refresh-idle-xero-connections', cron: '40 3 * * *', run: refreshIdleConnections },
  ],
};
