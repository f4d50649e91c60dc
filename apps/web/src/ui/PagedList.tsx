import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { ErrorNotice } from './Notice';
import { QueryContent } from './QueryContent';

interface PagedListProps<Item> {
  query: UseInfiniteQueryResult<Item[]>;
  skeleton: ReactNode;
  emptyState?: ReactNode;
  children: (items: Item[]) => ReactNode;
}

export function PagedList<Item>({ query, skeleton, emptyState, children }: PagedListProps<Item>) {
  const { t } = useTranslation();
  return (
    <>
      <QueryContent query={query} skeleton={skeleton}>
        {(items) => (items.length === 0 ? emptyState : children(items))}
      </QueryContent>
      {query.isFetchNextPageError && <ErrorNotice error={query.error} />}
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
