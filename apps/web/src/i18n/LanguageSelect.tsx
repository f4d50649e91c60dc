import { LOCALES, type Locale } from '@corporate-card/core/locales';
import { Globe } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { changeLocale } from './i18n';
import styles from './LanguageSelect.module.css';

const LANGUAGE_NAMES: Record<Locale, string> = { en: 'English', de: 'Deutsch' };

export function LanguageSelect() {
  const { t, i18n } = useTranslation();
  return (
    <span className={styles.select}>
      <Globe />
      <select
        aria-label={t('language')}
        value={i18n.language}
        onChange={(event) => changeLocale(i18n, event.target.value)}
      >
        {LOCALES.map((locale) => (
          <option key={locale} value={locale} lang={locale}>
            {LANGUAGE_NAMES[locale]}
          </option>
        ))}
      </select>
    </span>
  );
}
