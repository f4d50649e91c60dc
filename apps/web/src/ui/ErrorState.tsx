import { hasErrorCode } from '@corporate-card/core/client/api-error';
import { CircleAlert, CloudOff, RotateCw } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { retryFailedQueries } from '../app/query-client';
import { useErrorCause } from '../i18n/use-error-text';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Notice } from './Notice';

/** Replaces content whose first load failed. */
export function ErrorState({ error, failureText }: { error: Error; failureText?: string }) {
  const { t } = useTranslation();
  const getErrorCause = useErrorCause();
  const retryQueries = () => void retryFailedQueries();

  if (failureText) {
    const action = (
      <Button variant="secondary" size="small" icon={RotateCw} onClick={retryQueries}>
        {t('retry')}
      </Button>
    );
    return (
      <Notice tone="danger" action={action}>
        {failureText} {getErrorCause(error)}
      </Notice>
    );
  }
  const isOffline = hasErrorCode(error, 'network_error');
  return (
    <EmptyState
      isError
      icon={isOffline ? CloudOff : CircleAlert}
      title={t(isOffline ? 'offline' : 'loadFailed.title')}
      description={getErrorCause(error) ?? t('loadFailed.description')}
      action={<Button onClick={retryQueries}>{t('retry')}</Button>}
    />
  );
}
