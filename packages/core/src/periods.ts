// A calendar date is `YYYY-MM-DD` and a month is `YYYY-MM`. Both sort correctly as strings.

const MINUTE_MS = 60_000;

type DateFormatter = (instant: Date) => string;

const dateFormatters = new Map<string, DateFormatter>();

/** Caches the last result: Intl is slow, and a date changes only at the start of a minute. */
function createDateFormatter(timeZone: string): DateFormatter {
  const dateFormat = new Intl.DateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
  });
  let cached = { epochMinute: NaN, calendarDate: '' };
  return (instant) => {
    const epochMinute = Math.floor(instant.getTime() / MINUTE_MS);
    if (epochMinute !== cached.epochMinute) {
      const calendarDate = dateFormat.format(instant).replace(/^(\d+)\/(\d+)\/(\d+)$/, '$3-$1-$2');
      cached = { epochMinute, calendarDate };
    }
    return cached.calendarDate;
  };
}

export function getCalendarDate(instant: Date, timeZone: string): string {
  const formatDate = dateFormatters.get(timeZone) ?? createDateFormatter(timeZone);
  dateFormatters.set(timeZone, formatDate);
  return formatDate(instant);
}

export function getMonthOfDate(calendarDate: string): string {
  return calendarDate.slice(0, 7);
}

export function getCalendarMonth(instant: Date, timeZone: string): string {
  return getMonthOfDate(getCalendarDate(instant, timeZone));
}

export function getFirstDateOfMonth(month: string): string {
  return `${month}-01`;
}

export function addMonths(month: string, monthCount: number): string {
  const date = new Date(getFirstDateOfMonth(month));
  date.setUTCMonth(date.getUTCMonth() + monthCount);
  return getMonthOfDate(date.toISOString());
}

export function addDays(calendarDate: string, dayCount: number): string {
  const date = new Date(calendarDate);
  date.setUTCDate(date.getUTCDate() + dayCount);
  return date.toISOString().slice(0, 10);
}

export function getLastDateOfMonth(month: string): string {
  return addDays(getFirstDateOfMonth(addMonths(month, 1)), -1);
}

export function getCashbackCreditDate(month: string): string {
  return `${addMonths(month, 1)}-05`;
}

export function getStatementDueDate(month: string): string {
  return `${addMonths(month, 1)}-15`;
}
