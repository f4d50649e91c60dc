import { isServerUnreachable } from '@corporate-card/core/client/api-error';
import { useTranslation } from 'react-i18next';
import { useErrorText } from '../../i18n/use-error-text';

export function useSignInErrorText(): (error: unknown) => string {
  const { t } = useTranslation('signIn');
  const getErrorText = useErrorText();
  return (error) => (isServerUnreachable(error) ? t('unreachable') : getErrorText(error));
}
