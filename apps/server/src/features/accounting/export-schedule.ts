import type { ExportSchedule } from '@corporate-card/core/ledger-accounts';
import { addDays, addMonths, getMonthOfDate } from '@corporate-card/core/periods';

const MONDAY = 1;
const DAYS_PER_WEEK = 7;
// By the 5th, the edits of the previous month's last day are old enough to be exported.
const MONTHLY_EXPORT_DAY = '05';

/** Returns the first date after `today` on which the schedule runs. */
export function getNextExportDate(schedule: ExportSchedule, today: string): string | null {
  switch (schedule) {
    case 'manual':
      return null;
    case 'daily':
      return addDays(today, 1);
    case 'weekly': {
      const daysSinceMonday = (new Date(today).getUTCDay() - MONDAY + DAYS_PER_WEEK) % DAYS_PER_WEEK;
      return addDays(today, DAYS_PER_WEEK - daysSinceMonday);
    }
    case 'monthly': {
      const month = getMonthOfDate(today);
      const dateInThisMonth = `${month}-${MONTHLY_EXPORT_DAY}`;
      return today < dateInThisMonth ? dateInThisMonth : `${addMonths(month, 1)}-${MONTHLY_EXPORT_DAY}`;
    }
  }
}
