import { formatLimitInput, parseLimitInput } from '@corporate-card/core/amount-input';
import { MAX_MONTHLY_LIMIT_MINOR, MIN_MONTHLY_LIMIT_MINOR } from '@corporate-card/core/limits';
import { useTranslation } from 'react-i18next';
import { string } from 'yup';
import { useFormatters } from '../i18n/use-formatters';
import { useLocale } from '../i18n/use-locale';
import { useProfile } from '../session/use-profile';

/** The limit that the form for a new card starts with. */
export const DEFAULT_LIMIT_MINOR = 500_00;

/** Validates and converts the text of a LimitField in the app's language and the company's currency. */
export function useLimitInput() {
  const { t } = useTranslation('forms');
  const locale = useLocale();
  const { currency } = useProfile().company;
  const { formatLimit } = useFormatters();

  const limitSchema = string()
    .defined()
    .test('limit', (text, context) => {
      const { error } = parseLimitInput(text, locale, currency);
      if (!error) return true;
      const min = formatLimit(MIN_MONTHLY_LIMIT_MINOR, currency);
      const max = formatLimit(MAX_MONTHLY_LIMIT_MINOR, currency);
      return context.createError({ message: t(`limitErrors.${error}`, { min, max, currency }) });
    });

  /** Returns null while the text is not a valid limit. */
  const tryParseLimit = (text: string) => parseLimitInput(text, locale, currency).amountMinor;

  /** For text that has passed limitSchema. */
  function parseLimit(text: string): number {
    const amountMinor = tryParseLimit(text);
    if (amountMinor === null) throw new Error(`text must be a valid limit, received "${text}"`);
    return amountMinor;
  }

  function createHigherLimitSchema(currentLimitMinor: number, message: string) {
    return limitSchema.test('higher', message, (text) => {
      const limitMinor = tryParseLimit(text);
      // limitSchema reports a text that is not a valid limit.
      return limitMinor === null || limitMinor > currentLimitMinor;
    });
  }

  return {
    limitSchema,
    createHigherLimitSchema,
    parseLimit,
    tryParseLimit,
    toLimitText: (amountMinor: number) => formatLimitInput(amountMinor, locale),
  };
}
