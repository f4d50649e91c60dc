import { getErrorTextKey } from '@corporate-card/core/texts/error-texts';
import { useTranslation } from 'react-i18next';

/** Returns the callback that turns any thrown value into a text for the user. */
export function useErrorText(): (error: unknown) => string {
  const { t } = useTranslation('errors');
  return (error) => t(getErrorTextKey(error));
}
