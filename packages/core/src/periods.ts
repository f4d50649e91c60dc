// A calendar date is `YYYY-MM-DD` and a month is `YYYY-MM`. Both sort correctly as strings.

const dateFormats = new Map<string, Intl.DateTimeFormat>();

function getDateFormat(timeZone: string): Intl.DateTimeFormat {
  const dateFormat =
    dateFormats.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' });
  dateFormats.set(timeZone, dateFormat);
  return dateFormat;
}

export function getCalendarDate(instant: Date, timeZone: string): string {
  return getDateFormat(timeZone)
    .format(instant)
    .replace(/^(\d+)\/(\d+)\/(\d+)$/, '$3-$1-$2');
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
