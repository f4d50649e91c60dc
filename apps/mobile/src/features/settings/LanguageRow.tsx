import { LOCALES, selectLocale, type Locale } from '@corporate-card/core/locales';
import Languages from 'lucide-react-native/icons/languages';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../app/runtime';
import { useLocale } from '../../i18n/use-locale';
import { Row } from '../../ui/Row';
import { useChoice } from '../../ui/use-prompt';

/** Each language is named in itself, so that a user finds theirs in any interface language. */
const LANGUAGE_NAMES: Record<Locale, string> = { en: 'English', de: 'Deutsch' };

export function LanguageRow() {
  const { t, i18n } = useTranslation('settings');
  const { preferencesStore, services } = useRuntime();
  const currentLocale = useLocale();
  const choose = useChoice();

  async function chooseLanguage() {
    const deviceLocale = selectLocale(services.device.getLanguageCodes());
    const choice = await choose<Locale | 'device'>({
      title: t('language'),
      value: preferencesStore.getState().locale ?? 'device',
      options: [
        { value: 'device', label: t('deviceLanguage'), description: LANGUAGE_NAMES[deviceLocale] },
        ...LOCALES.map((locale) => ({ value: locale, label: LANGUAGE_NAMES[locale] })),
      ],
    });
    if (choice === null) return;
    const locale = choice === 'device' ? null : choice;
    preferencesStore.setState({ locale });
    await i18n.changeLanguage(locale ?? deviceLocale);
  }

  return (
    <Row
      icon={Languages}
      title={t('language')}
      value={LANGUAGE_NAMES[currentLocale]}
      onPress={() => void chooseLanguage()}
    />
  );
}
