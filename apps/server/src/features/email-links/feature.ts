import type { Feature } from '../../feature.ts';
import { deleteExpiredLinks } from './email-links.ts';

export const emailLinksFeature: Feature = {
  schedules: [{ name: 'delete-expired-email-links', cron: '29 3 * * *', run: deleteExpiredLinks }],
};
