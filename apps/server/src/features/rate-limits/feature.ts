import type { Feature } from '../../feature.ts';
import { deleteExpiredCounters } from './counters.ts';

export const rateLimitsFeature: Feature = {
  schedules: [{ name: 'delete-expired-rate-limit-counters', cron: '17 * * * *', run: deleteExpiredCounters }],
};
