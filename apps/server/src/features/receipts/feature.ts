import type { Feature } from '../../feature.ts';
import { deleteOrphanedFiles } from './pending-files.ts';
import { registerRoutes } from './routes.ts';

export const receiptsFeature: Feature = {
  registerRoutes,
  schedules: [{ name: 'delete-orphaned-receipt-files', cron: '47 * * * *', run: deleteOrphanedFiles }],
};
