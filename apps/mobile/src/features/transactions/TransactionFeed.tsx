import type { Transaction } from '@corporate-card/core/schemas/transactions';
import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useConnectionStatus } from '../../connectivity/use-connectivity';
import { useDeviceCalendar } from '../../i18n/use-device-calendar';
import { ErrorState } from '../../ui/ErrorState';
import { Notice } from '../../ui/Notice';
import { loadNextPage, PageFooter } from '../../ui/PageFooter';
import { ScrollDivider, useScrollDivider } from '../../ui/ScrollDivider';
import { Skeleton, SkeletonText } from '../../ui/Skeleton';
import { SECTION_GAP } from '../../ui/theme';
import { useContentPadding } from '../../ui/use-content-padding';
import { useRefreshControl } from '../../ui/use-refresh-control';
import { groupByDay, type FeedItem } from './day-groups';
import { DayHeader } from './DayHeader';
import type { FeedFilter } from './feed-filter';
import { FeedRow } from './FeedRow';
import { TransactionRowsSkeleton } from './TransactionRowsSkeleton';
import { useTransactionFeed } from './use-transactions';

// FlashList keeps the first visible item in place when items are inserted. While the header is in view, that
// is this item, so new rows appear below it. Further down, the row being read stays where it is.
const TOP_ANCHOR = { type: 'anchor', key: 'anchor' } as const;

type ListItem = FeedItem | typeof TOP_ANCHOR;

interface TransactionFeedProps {
  filter: FeedFilter;
  /** Scrolls with the list. */
  header?: ReactNode;
  /** Shown below the header, unless the feed failed or is loading. */
  notice?: ReactNode;
  /** Shown when the server has no matching transaction. */
  empty: ReactElement;
  /** Keeps the empty and error states below the header, where the keyboard does not cover them. */
  hasSearchField?: boolean;
  /** Refreshes the header's data together with the list. */
  onRefresh?: () => Promise<unknown>;
  /** Replaces opening Transaction detail. */
  onSelect?: (transaction: Transaction) => void;
  /** Adds a camera button to each row. */
  onAddReceipt?: (transaction: Transaction) => void;
}

type FeedQuery = ReturnType<typeof useTransactionFeed>['query'];

function FeedPlaceholder({ query, hasCameraButtons }: { query: FeedQuery; hasCameraButtons: boolean }) {
  if (query.isError) return <ErrorState query={query} />;
  return (
    <View style={styles.skeleton}>
      <Skeleton>
        <SkeletonText variant="secondary" width="22%" />
        <TransactionRowsSkeleton rowCount={6} hasCameraButtons={hasCameraButtons} />
      </Skeleton>
    </View>
  );
}

/** Says that the rows are only cached matches. Without a connection, ConnectionNotice does. */
function CachedRowsNotice({ query }: { query: FeedQuery }) {
  const { t } = useTranslation(['transactions', 'general']);
  const isOnline = useConnectionStatus() === 'online';
  if (!query.isLoadingError || !isOnline) return null;
  const action = { label: t('general:retry'), onPress: () => void query.refetch() };
  return <Notice tone="warning" message={t('incomplete')} action={action} />;
}

/** A virtualized, live list of transactions, grouped by day. */
export function TransactionFeed({
  filter,
  header,
  notice,
  empty,
  hasSearchField = false,
  onRefresh,
  onSelect,
  onAddReceipt,
}: TransactionFeedProps) {
  const { query, transactions, isComplete, refreshFeed } = useTransactionFeed(filter);
  const { timeZone } = useDeviceCalendar();
  const contentPadding = useContentPadding();
  const refreshControl = useRefreshControl(() => Promise.all([refreshFeed(), onRefresh?.()]));
  const { isScrolled, handleScroll } = useScrollDivider();
  const listRef = useRef<FlashListRef<ListItem>>(null);
  useScrollToTop(listRef);

  const feedItems = groupByDay(transactions ?? [], timeZone, isComplete);
  const subtitle = filter.scope === 'company' && !filter.holderId && !filter.cardId ? 'holder' : 'category';
  const emptyStyle = hasSearchField ? styles.topAligned : styles.centered;

  function renderItem({ item }: { item: ListItem }) {
    if (item.type === 'anchor') return <View style={styles.anchor} />;
    if (item.type === 'day')
      return <DayHeader date={item.date} totalMinor={item.totalMinor} currency={item.currency} />;
    return (
      <FeedRow
        transaction={item.transaction}
        subtitle={subtitle}
        isFirst={item.isFirst}
        isLast={item.isLast}
        onSelect={onSelect}
        onAddReceipt={onAddReceipt}
      />
    );
  }

  return (
    <>
      <ScrollDivider isScrolled={isScrolled} />
      <FlashList
        ref={listRef}
        data={feedItems.length > 0 ? [TOP_ANCHOR, ...feedItems] : []}
        renderItem={renderItem}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        ListHeaderComponent={
          <View style={styles.header}>
            {header}
            {transactions && notice}
            {transactions && <CachedRowsNotice query={query} />}
          </View>
        }
        ListEmptyComponent={
          isComplete ? empty : <FeedPlaceholder query={query} hasCameraButtons={onAddReceipt !== undefined} />
        }
        ListEmptyComponentStyle={(isComplete || query.isError) && emptyStyle}
        ListFooterComponent={<PageFooter query={query} />}
        onScroll={handleScroll}
        onEndReached={() => loadNextPage(query)}
        onEndReachedThreshold={1.5}
        refreshControl={refreshControl}
        contentContainerStyle={[styles.content, contentPadding]}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  header: { gap: SECTION_GAP },
  anchor: { height: 1 },
  topAligned: { paddingTop: 24 },
  centered: { flexGrow: 1 },
  skeleton: { paddingTop: 15 },
});
