import { LANGUAGE_TAGS, type Locale } from './locales.ts';

const DATE_STYLES = {
  time: { hour: '2-digit', minute: '2-digit' },
  dayMonthShort: { day: 'numeric', month: 'short' },
  dayMonth: { day: 'numeric', month: 'long' },
  weekdayDayMonth: { weekday: 'short', day: 'numeric', month: 'long' },
  date: { day: 'numeric', month: 'long', year: 'numeric' },
  dateShort: { day: 'numeric', month: 'short', year: 'numeric' },
  weekdayDate: { weekday: 'short', day: 'numeric', month: 'long', year: 'numeric' },
  monthShort: { month: 'short' },
  month: { month: 'long' },
  monthYear: { month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

// Constructing an Intl.DateTimeFormat crosses into native code on Hermes and is too slow for a list row.
const dateFormats = new Map<string, Intl.DateTimeFormat>();

/**
 * `value` is an ISO instant, which is shown in `timeZone`, or a calendar date (YYYY-MM-DD) or month (YYYY-MM),
 * which is the same in every time zone.
 */
export function formatDate(value: string, style: DateStyle, locale: Locale, timeZone: string): string {
  const displayTimeZone = value.includes('T') ? timeZone : 'UTC';
  const key = `${style} ${locale} ${displayTimeZone}`;
  const dateFormat =
    dateFormats.get(key) ??
    new Intl.DateTimeFormat(LANGUAGE_TAGS[locale], { ...DATE_STYLES[style], timeZone: displayTimeZone });
  dateFormats.set(key, dateFormat);
  return dateFormat.format(new Date(value));
}
