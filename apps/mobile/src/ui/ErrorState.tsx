import { hasErrorCode } from '@corporate-card/core/client/api-error';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useConnectionStatus } from '../connectivity/use-connectivity';
import { useErrorText } from '../i18n/use-error-text';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  query: { error: unknown; isFetching: boolean; refetch: () => Promise<unknown> };
}

/** Shown when `query` failed and has no cached data. */
export function ErrorState({ query }: ErrorStateProps) {
  const { t } = useTranslation(['ui', 'general']);
  const navigation = useNavigation();
  const getErrorText = useErrorText();
  const cause = useConnectionStatus() === 'offline' ? 'offline' : 'error';

  if (hasErrorCode(query.error, 'not_found', 'forbidden')) {
    const title = t(hasErrorCode(query.error, 'forbidden') ? 'forbidden' : 'notFound');
    const action = navigation.canGoBack()
      ? { label: t('goBack'), onPress: () => navigation.goBack() }
      : undefined;
    return (
      <EmptyState illustration="search" title={title} message={getErrorText(query.error)} action={action} />
    );
  }
  return (
    <EmptyState
      illustration={cause}
      title={t(`${cause}.title`)}
      message={t(`${cause}.message`)}
      action={{ label: t('general:retry'), onPress: () => void query.refetch(), isLoading: query.isFetching }}
    />
  );
}
