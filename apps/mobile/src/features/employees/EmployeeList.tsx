import type { UserStatus } from '@corporate-card/core/schemas/accounts';
import type { Employee } from '@corporate-card/core/schemas/employees';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../ui/EmptyState';
import { PagedList } from '../../ui/PagedList';
import { SearchField } from '../../ui/SearchField';
import { useSearch } from '../../ui/use-search';
import { EmployeeRow } from './EmployeeRow';
import { useEmployeeList } from './use-employees';

interface EmployeeListProps {
  status?: UserStatus;
  /** Shown at the top, except during a search, whose results must fit above the keyboard. */
  summary?: ReactNode;
  /** Shown above the search field. */
  header?: ReactNode;
  /** A button beside the search field. */
  searchAction?: ReactNode;
  /** Shown below the search field, unless the list failed or is loading. */
  notice?: ReactNode;
  onSelect: (employee: Employee) => void;
  onRefresh?: () => Promise<unknown>;
}

export function EmployeeList({
  status,
  summary,
  header,
  searchAction,
  notice,
  onSelect,
  onRefresh,
}: EmployeeListProps) {
  const { t } = useTranslation('employees');
  const search = useSearch();
  const query = useEmployeeList({ status, search: search.term });

  return (
    <PagedList
      query={query}
      header={
        <>
          {!search.isActive && summary}
          {header}
          <View style={styles.searchRow}>
            <View style={styles.searchField}>
              <SearchField label={t('search')} {...search.fieldProps} />
            </View>
            {searchAction}
          </View>
          {query.data && notice}
        </>
      }
      renderRow={(employee) => <EmployeeRow employee={employee} onPress={() => onSelect(employee)} />}
      skeletonRow={{ leading: 'avatar' }}
      empty={
        <EmptyState illustration="people" title={t('noMatches.title')} message={t('noMatches.message')} />
      }
      hasSearchField
      onRefresh={onRefresh}
    />
  );
}

const styles = StyleSheet.create({
  searchRow: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  searchField: { flex: 1 },
});
