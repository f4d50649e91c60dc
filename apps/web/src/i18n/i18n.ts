import { LOCALES, selectLocale, type Locale } from '@corporate-card/core/locales';
import { createInstance, type i18n } from 'i18next';
import { NAMESPACE_TEXTS } from './resources';

const LOCALE_STORAGE_KEY = 'locale';

function collectTexts(locale: Locale) {
  return Object.fromEntries(Object.entries(NAMESPACE_TEXTS).map(([name, texts]) => [name, texts[locale]]));
}

export function createI18n(): i18n {
  const browserLanguageCodes = navigator.languages.map((tag) => new Intl.Locale(tag).language);
  const instance = createInstance();
  instance.on('languageChanged', (locale) => {
    document.documentElement.lang = locale;
  });
  void instance.init({
    lng: selectLocale([localStorage.getItem(LOCALE_STORAGE_KEY) ?? '', ...browserLanguageCodes]),
    defaultNS: 'general',
    resources: Object.fromEntries(LOCALES.map((locale) => [locale, collectTexts(locale)])),
    initAsync: false,
    // React escapes text when it renders.
    interpolation: { escapeValue: false },
  });
  return instance;
}

export function changeLocale(instance: i18n, locale: string): void {
  localStorage.setItem(LOCALE_STORAGE_KEY, locale);
  void instance.changeLanguage(locale);
}
