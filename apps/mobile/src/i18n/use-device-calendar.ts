import { getCalendarDate } from '@corporate-card/core/periods';

const timeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

export function useDeviceCalendar(): { timeZone: string; today: string } {
  return { timeZone, today: getCalendarDate(new Date(), timeZone) };
}
