import type { Feature } from '../../feature.ts';
import { syncCardholderJob } from './issuer-cardholders.ts';
import { registerCardRoutes } from './routes.ts';
import { syncCardJob } from './sync-card.ts';

export const cardsFeature: Feature = {
  registerRoutes: registerCardRoutes,
  jobs: [syncCardJob, syncCardholderJob],
};
