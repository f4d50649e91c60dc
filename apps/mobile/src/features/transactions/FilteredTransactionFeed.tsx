import type { Transaction } from '@corporate-card/core/schemas/transactions';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../ui/EmptyState';
import { SearchField } from '../../ui/SearchField';
import { useSearch } from '../../ui/use-search';
import type { FeedFilter } from './feed-filter';
import { FilterChips } from './FilterChips';
import { TransactionFeed } from './TransactionFeed';

interface FilteredTransactionFeedProps extends Pick<FeedFilter, 'scope' | 'cardId' | 'holderId'> {
  /** The initial state of the "Missing receipt" filter. */
  missingReceipt?: true;
  /** Shown at the top, except during a search, whose results must fit above the keyboard. */
  summary?: ReactNode;
  /** Shown above the search field. */
  header?: ReactNode;
  /** Shown below the filter chips. */
  notice?: ReactNode;
  onRefresh?: () => Promise<unknown>;
  /** Replaces opening Transaction detail. */
  onSelect?: (transaction: Transaction) => void;
}

/** A TransactionFeed with merchant search and filter chips. */
export function FilteredTransactionFeed({
  scope,
  cardId,
  holderId,
  missingReceipt,
  summary,
  header,
  notice,
  onRefresh,
  onSelect,
}: FilteredTransactionFeedProps) {
  const { t } = useTranslation('transactions');
  const [filter, setFilter] = useState<FeedFilter>({ scope, cardId, holderId, missingReceipt });
  const search = useSearch();
  const isNarrowed = Boolean(search.term ?? filter.status) || filter.cardId !== cardId;

  function clearFilters() {
    setFilter({ scope, cardId, holderId });
    search.clearText();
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
      filter={{ ...filter, search: search.term }}
      header={
        <>
          {!search.isActive && summary}
          {header}
          <SearchField label={t('search')} {...search.fieldProps} />
          <FilterChips filter={filter} onChange={setFilter} hasCardFilter={scope === 'own' && !cardId} />
        </>
      }
      notice={notice}
      empty={renderEmptyState()}
      hasSearchField
      onRefresh={onRefresh}
      onSelect={onSelect}
    />
  );
}
