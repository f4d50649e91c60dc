export const LOCALES = ['en', 'de'] as const;
export type Locale = (typeof LOCALES)[number];

/** BCP 47 tags for Intl. British English gives day-month order and a 24-hour clock. */
export const LANGUAGE_TAGS: Record<Locale, string> = { en: 'en-GB', de: 'de-DE' };
