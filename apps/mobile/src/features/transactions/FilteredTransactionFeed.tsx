import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../ui/EmptyState';
import { SearchField } from '../../ui/SearchField';
import { useDebouncedValue } from '../../ui/use-debounced-value';
import type { FeedFilter } from './feed-filter';
import { FilterChips } from './FilterChips';
import { TransactionFeed } from './TransactionFeed';

interface FilteredTransactionFeedProps extends Pick<FeedFilter, 'scope' | 'cardId' | 'holderId'> {
  /** The initial state of the "Missing receipt" filter. */
  missingReceipt?: true;
  /** Shown above the search field. */
  header?: ReactNode;
  onRefresh?: () => Promise<unknown>;
}

/** A TransactionFeed with merchant search and filter chips. */
export function FilteredTransactionFeed({
  scope,
  cardId,
  holderId,
  missingReceipt,
  header,
  onRefresh,
}: FilteredTransactionFeedProps) {
  const { t } = useTranslation('transactions');
  const [filter, setFilter] = useState<FeedFilter>({ scope, cardId, holderId, missingReceipt });
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim()) || undefined;
  const isNarrowed = Boolean(search ?? filter.status) || filter.cardId !== cardId;

  function clearFilters() {
    setFilter({ scope, cardId, holderId });
    setSearchText('');
  }

  function renderEmptyState() {
    const action = { label: t('filters.clear'), onPress: clearFilters };
    if (isNarrowed)
      return (
        <EmptyState
          illustration="search"
          title={t('noMatches.title')}
          message={t('noMatches.message')}
          action={action}
        />
      );
    if (filter.missingReceipt)
      return <EmptyState illustration="done" title={t('noneMissing')} action={action} />;
    return <EmptyState illustration="receipt" title={t('empty.title')} message={t('empty.message')} />;
  }

  return (
    <TransactionFeed
      query={{ ...filter, search }}
      header={
        <>
          {header}
          <SearchField label={t('search')} value={searchText} onChangeText={setSearchText} />
          <FilterChips filter={filter} onChange={setFilter} hasCardFilter={scope === 'own' && !cardId} />
        </>
      }
      empty={renderEmptyState()}
      onRefresh={onRefresh}
    />
  );
}
