import { DEFAULT_LOCALE, LOCALES, type Locale } from '@corporate-card/core/locales';
import { createInstance, type i18n } from 'i18next';
import { NAMESPACE_TEXTS } from './resources';

function collectTexts(locale: Locale) {
  return Object.fromEntries(Object.entries(NAMESPACE_TEXTS).map(([name, texts]) => [name, texts[locale]]));
}

/**
 * Hermes has no Intl.PluralRules. i18next then uses `_one` for a count of 1 and `_other` for the rest,
 * which is the rule of both English and German. A language with other rules needs a polyfill.
 */
export function createI18n(locale: Locale): i18n {
  const instance = createInstance();
  void instance.init({
    lng: locale,
    fallbackLng: DEFAULT_LOCALE,
    defaultNS: 'general',
    resources: Object.fromEntries(LOCALES.map((language) => [language, collectTexts(language)])),
    initAsync: false,
    // React Native renders text, never HTML.
    interpolation: { escapeValue: false },
  });
  return instance;
}
