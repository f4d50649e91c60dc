import type { Feature } from './feature.ts';
import { healthFeature } from './features/health/feature.ts';

export const FEATURES: Feature[] = [healthFeature];
