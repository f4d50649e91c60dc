import { selectLocale, type Locale } from '@corporate-card/core/locales';
import { useTranslation } from 'react-i18next';

export function useLocale(): Locale {
  return selectLocale([useTranslation().i18n.language]);
}
