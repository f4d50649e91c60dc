import type { Feature } from '../../feature.ts';
import { registerCardRoutes } from './routes.ts';
import { syncCardJob } from './sync-card.ts';

export const cardsFeature: Feature = { registerRoutes: registerCardRoutes, jobs: [syncCardJob] };
