import { DAY_MS } from '../../durations.ts';

/** The admins of a company can remind each employee once in this interval. */
export const REMINDER_INTERVAL_MS = DAY_MS;

/** Returns null if a reminder can be sent now. */
export function getNextReminderTime(remindedAt: Date | null, now: Date): Date | null {
  const nextReminderTime = remindedAt && new Date(remindedAt.getTime() + REMINDER_INTERVAL_MS);
  return nextReminderTime && nextReminderTime > now ? nextReminderTime : null;
}
