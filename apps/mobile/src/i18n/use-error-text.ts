import { ApiError } from '@corporate-card/core/client/api-error';
import { useTranslation } from 'react-i18next';
import { errorTexts } from './error-texts';

function hasErrorText(code: string): code is keyof typeof errorTexts.en {
  return Object.hasOwn(errorTexts.en, code);
}

/** Returns the function that turns any thrown value into a text for the user. */
export function useErrorText(): (error: unknown) => string {
  const { t } = useTranslation('errors');
  return (error) => t(error instanceof ApiError && hasErrorText(error.code) ? error.code : 'internal_error');
}
