import { formatMoney, type MoneyFormatOptions } from '@corporate-card/core/money';
import { addDays, getCalendarDate } from '@corporate-card/core/periods';
import { useTranslation } from 'react-i18next';
import { formatDate, type DateStyle } from '@corporate-card/core/format-date';
import { useDeviceCalendar } from './use-device-calendar';
import { useLocale } from './use-locale';

/** Formatting functions for the app's language and the device's time zone. */
export function useFormatters() {
  const { t } = useTranslation('ui');
  const locale = useLocale();
  const { timeZone, today } = useDeviceCalendar();

  // A no-break space keeps the day on the line of its month.
  const formatLocalDate = (value: string, style: DateStyle) =>
    formatDate(value, style, locale, timeZone).replace(/^(\d+\.?) /, '$1\u00A0');

  function formatRelativeDate(calendarDate: string, thisYearStyle: DateStyle, otherYearStyle: DateStyle) {
    if (calendarDate === today) return t('today');
    if (calendarDate === addDays(today, -1)) return t('yesterday');
    const isThisYear = calendarDate.slice(0, 4) === today.slice(0, 4);
    return formatLocalDate(calendarDate, isThisYear ? thisYearStyle : otherYearStyle);
  }

  const formatShortDay = (instant: string) =>
    formatRelativeDate(getCalendarDate(new Date(instant), timeZone), 'dayMonthShort', 'dateShort');

  return {
    formatAmount: (amountMinor: number, currency: string, options?: MoneyFormatOptions) =>
      formatMoney(amountMinor, currency, locale, options),
    /** Omits a zero fraction: €3,000. */
    formatLimit: (amountMinor: number, currency: string) =>
      formatMoney(amountMinor, currency, locale, { omitZeroFraction: true }),
    formatDate: formatLocalDate,
    /** "Today", "Yesterday" or "Mon, 11 January". Intl omits the comma in English dates without a year. */
    formatDay: (calendarDate: string) =>
      formatRelativeDate(calendarDate, 'weekdayDayMonth', 'weekdayDate').replace(/^(\w+) /, '$1, '),
    /** "Today, 08:12" or "11 Jan, 20:47". A no-break space keeps the time on the line of its day. */
    formatInstant: (instant: string) =>
      `${formatShortDay(instant)},\u00A0${formatLocalDate(instant, 'time')}`,
    /** "Today" or "11 Jan". */
    formatShortDay,
  };
}
