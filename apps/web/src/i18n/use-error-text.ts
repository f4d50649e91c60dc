import { hasErrorCode } from '@corporate-card/core/client/api-error';
import { getErrorTextKey } from '@corporate-card/core/texts/error-texts';
import { useTranslation } from 'react-i18next';

/** Returns the callback that turns any thrown value into a text for the user. */
export function useErrorText(): (error: unknown) => string {
  const { t } = useTranslation(['errors', 'general']);
  return (error) =>
    hasErrorCode(error, 'network_error') ? t('general:unreachable') : t(getErrorTextKey(error));
}

/** As `useErrorText`, for a view that already says what failed: an unexpected error yields undefined. */
export function useErrorCause(): (error: unknown) => string | undefined {
  const getErrorText = useErrorText();
  return (error) => (getErrorTextKey(error) === 'internal_error' ? undefined : getErrorText(error));
}
