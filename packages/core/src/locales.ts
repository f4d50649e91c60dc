export const LOCALES = ['en', 'de'] as const;
export type Locale = (typeof LOCALES)[number];

/** BCP 47 tags for Intl. British English gives day-month order and a 24-hour clock. */
export const LANGUAGE_TAGS: Record<Locale, string> = { en: 'en-GB', de: 'de-DE' };

export const DEFAULT_LOCALE: Locale = 'en';

/** Returns the first supported language of `languageCodes`. */
export function selectLocale(languageCodes: string[]): Locale {
  const isLocale = (code: string): code is Locale => LOCALES.some((locale) => locale === code);
  return languageCodes.find(isLocale) ?? DEFAULT_LOCALE;
}
