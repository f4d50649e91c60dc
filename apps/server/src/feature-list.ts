import type { Feature } from './feature.ts';
import { cardsFeature } from './features/cards/feature.ts';
import { devicesFeature } from './features/devices/feature.ts';
import { healthFeature } from './features/health/feature.ts';
import { liveEventsFeature } from './features/live-events/feature.ts';
import { profileFeature } from './features/profile/feature.ts';
import { rateLimitsFeature } from './features/rate-limits/feature.ts';
import { sessionsFeature } from './features/sessions/feature.ts';
import { signInFeature } from './features/sign-in/feature.ts';
import { transactionsFeature } from './features/transactions/feature.ts';

export const FEATURES: Feature[] = [
  healthFeature,
  rateLimitsFeature,
  signInFeature,
  sessionsFeature,
  profileFeature,
  devicesFeature,
  cardsFeature,
  transactionsFeature,
  liveEventsFeature,
];
