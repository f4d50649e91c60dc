import { LANGUAGE_TAGS, type Locale } from '@corporate-card/core/locales';

// A calendar date or a month parses as midnight UTC, so it is formatted in UTC.
function createFormatter(options: Intl.DateTimeFormatOptions): (isoText: string, locale: Locale) => string {
  const formats: Record<Locale, Intl.DateTimeFormat> = {
    en: new Intl.DateTimeFormat(LANGUAGE_TAGS.en, { ...options, timeZone: 'UTC' }),
    de: new Intl.DateTimeFormat(LANGUAGE_TAGS.de, { ...options, timeZone: 'UTC' }),
  };
  return (isoText, locale) => formats[locale].format(new Date(isoText));
}

/** `2027-01` is `January 2027`. */
export const formatMonth = createFormatter({ month: 'long', year: 'numeric' });

/** `2027-01-14` is `14 January 2027`. */
export const formatLongDate = createFormatter({ dateStyle: 'long' });

/** `2027-01-14` is `14 Jan 2027` or `14.01.2027`. */
export const formatMediumDate = createFormatter({ dateStyle: 'medium' });
