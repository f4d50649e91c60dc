import { addMonths, getCalendarMonth, getFirstDateOfMonth } from '@corporate-card/core/periods';
import { HOUR_MS, MINUTE_MS } from '../../durations.ts';

// Every UTC offset is a multiple of 15 minutes and at most 14 hours.
const OFFSET_STEP_MS = 15 * MINUTE_MS;
const MAX_OFFSET_MS = 14 * HOUR_MS;

/** Includes `start` and excludes `end`. */
export interface PostingPeriod {
  start: Date;
  end: Date;
}

/** Uses Intl like the ledger does. PostgreSQL has its own time zone data, which lacks some names. */
export function getMonthStart(month: string, timeZone: string): Date {
  let timeMs = Date.parse(getFirstDateOfMonth(month)) - MAX_OFFSET_MS;
  while (getCalendarMonth(new Date(timeMs), timeZone) < month) timeMs += OFFSET_STEP_MS;
  return new Date(timeMs);
}

export function getMonthPeriod(month: string, timeZone: string): PostingPeriod {
  return { start: getMonthStart(month, timeZone), end: getMonthStart(addMonths(month, 1), timeZone) };
}
