import { DAY_MS, MINUTE_MS } from '../../durations.ts';
import type { RateLimit } from '../rate-limits/rate-limit.ts';

const QUARTER_HOUR_MS = 15 * MINUTE_MS;

export const ADDRESS_FAILURE_LIMIT: RateLimit = {
  name: 'sign-in-failures',
  maxCount: 50,
  windowMs: QUARTER_HOUR_MS,
};

// The subject of the limits below is the user id.

export const WRONG_PASSWORD_LIMIT: RateLimit = {
  name: 'wrong-passwords',
  maxCount: 10,
  windowMs: QUARTER_HOUR_MS,
};

export const UNUSED_CODE_LIMIT: RateLimit = { name: 'unused-codes', maxCount: 10, windowMs: QUARTER_HOUR_MS };

/** Spans all of a user's codes, so that requesting new codes gives no further guesses. */
export const WRONG_CODE_LIMIT: RateLimit = { name: 'wrong-codes', maxCount: 20, windowMs: DAY_MS };

/** Separate from WRONG_PASSWORD_LIMIT, which anyone who knows the email address can exhaust. */
export const WRONG_CURRENT_PASSWORD_LIMIT: RateLimit = {
  name: 'wrong-current-passwords',
  maxCount: 10,
  windowMs: QUARTER_HOUR_MS,
};

export const ACCOUNT_LIMITS = [
  WRONG_PASSWORD_LIMIT,
  UNUSED_CODE_LIMIT,
  WRONG_CODE_LIMIT,
  WRONG_CURRENT_PASSWORD_LIMIT,
];
