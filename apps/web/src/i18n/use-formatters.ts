import { formatDate, type DateStyle } from '@corporate-card/core/format-date';
import { formatMoney, type MoneyFormatOptions } from '@corporate-card/core/money';
import { useProfile } from '../session/profile';
import { useLocale } from './use-locale';

/** Formatting functions for the page's language and the company's currency and time zone. */
export function useFormatters() {
  const locale = useLocale();
  const { currency, timeZone } = useProfile().company;
  return {
    formatAmount: (amountMinor: number, options?: MoneyFormatOptions) =>
      formatMoney(amountMinor, currency, locale, options),
    // A line must not end after the day of a German date, whose dot would read as the end of the sentence.
    formatDate: (value: string, style: DateStyle) =>
      formatDate(value, style, locale, timeZone).replace(/(?<=\d\.) /, '\u00a0'),
  };
}
