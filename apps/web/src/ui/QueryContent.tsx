import { isServerUnreachable } from '@corporate-card/core/client/api-error';
import { useQueryClient, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { CircleAlert, CloudOff } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorText } from '../i18n/use-error-text';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { ErrorNotice } from './Notice';
import { SkeletonRows } from './Skeleton';

interface Query<Data> {
  data: Data | undefined;
  error: Error | null;
}

/** One outage fails all queries of a page, so the button retries all of them. */
export function ErrorState({ error }: { error: Error }) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const retryFailedQueries = () =>
    queryClient.refetchQueries({ type: 'active', predicate: ({ state }) => state.status === 'error' });
  const getErrorText = useErrorText();
  return (
    <EmptyState
      icon={isServerUnreachable(error) ? CloudOff : CircleAlert}
      title={t('loadFailed')}
      description={getErrorText(error)}
      action={<Button onClick={() => void retryFailedQueries()}>{t('retry')}</Button>}
    />
  );
}

/** Renders the loading and error states of `query`. A failed refetch keeps the earlier data on screen. */
export function QueryContent<Data>({
  query,
  children,
}: {
  query: Query<Data>;
  children: (data: Data) => ReactNode;
}) {
  if (query.data === undefined) return query.error ? <ErrorState error={query.error} /> : <SkeletonRows />;
  return (
    <>
      {children(query.data)}
      <ErrorNotice error={query.error} />
    </>
  );
}

interface PagedListProps<Item> {
  query: UseInfiniteQueryResult<Item[]>;
  emptyState: ReactNode;
  children: (items: Item[]) => ReactNode;
}

export function PagedList<Item>({ query, emptyState, children }: PagedListProps<Item>) {
  const { t } = useTranslation();
  return (
    <>
      <QueryContent query={query}>
        {(items) => (items.length === 0 ? emptyState : children(items))}
      </QueryContent>
      {query.hasNextPage && (
        <Button
          variant="secondary"
          isLoading={query.isFetchingNextPage}
          onClick={() => void query.fetchNextPage()}
        >
          {t('showMore')}
        </Button>
      )}
    </>
  );
}
