import type { Transaction } from '@corporate-card/core/schemas/transactions';
import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDeviceCalendar } from '../../i18n/use-device-calendar';
import { ErrorState } from '../../ui/ErrorState';
import { loadNextPage, PageFooter } from '../../ui/PageFooter';
import { Skeleton, SkeletonBlock, SkeletonRows } from '../../ui/Skeleton';
import { SECTION_GAP } from '../../ui/theme';
import { useContentPadding } from '../../ui/use-content-padding';
import { useRefreshControl } from '../../ui/use-refresh-control';
import { groupByDay, type FeedItem } from './day-groups';
import { DayHeader } from './DayHeader';
import type { FeedFilter } from './feed-filter';
import { FeedRow } from './FeedRow';
import { useTransactionFeed } from './use-transactions';

const TOP_THRESHOLD = 8;

interface TransactionFeedProps {
  query: FeedFilter;
  /** Scrolls with the list. */
  header?: ReactNode;
  /** Shown when the server has no matching transaction. */
  empty: ReactElement;
  /** Refreshes the header's data together with the list. */
  onRefresh?: () => Promise<unknown>;
  /** Replaces opening Transaction detail. */
  onSelect?: (transaction: Transaction) => void;
  /** Adds a camera button to each row. */
  onAddReceipt?: (transaction: Transaction) => void;
}

type FeedQuery = ReturnType<typeof useTransactionFeed>['query'];

function FeedPlaceholder({ query }: { query: FeedQuery }) {
  if (query.isError) return <ErrorState query={query} />;
  return (
    <View style={styles.skeleton}>
      <Skeleton>
        <SkeletonBlock width={72} height={14} />
        <SkeletonRows rowCount={6} />
      </Skeleton>
    </View>
  );
}

/** A virtualized, live list of transactions, grouped by day. */
export function TransactionFeed({
  query: filter,
  header,
  empty,
  onRefresh,
  onSelect,
  onAddReceipt,
}: TransactionFeedProps) {
  const { query, transactions, isComplete, refreshFeed } = useTransactionFeed(filter);
  const { timeZone } = useDeviceCalendar();
  const contentPadding = useContentPadding();
  const refreshControl = useRefreshControl(() => Promise.all([refreshFeed(), onRefresh?.()]));
  const [isAtTop, setIsAtTop] = useState(true);
  const listRef = useRef<FlashListRef<FeedItem>>(null);
  useScrollToTop(listRef);

  const subtitle = filter.scope === 'company' && !filter.holderId && !filter.cardId ? 'holder' : 'category';

  function renderItem({ item }: { item: FeedItem }) {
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
    <FlashList
      ref={listRef}
      data={groupByDay(transactions ?? [], timeZone, isComplete)}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListEmptyComponent={isComplete ? empty : <FeedPlaceholder query={query} />}
      ListEmptyComponentStyle={isComplete && styles.empty}
      ListFooterComponent={<PageFooter query={query} />}
      onEndReached={() => loadNextPage(query)}
      onEndReachedThreshold={1.5}
      // At the top, keeping the position would leave a live row hidden above the viewport.
      maintainVisibleContentPosition={{ disabled: isAtTop }}
      onScroll={(event) => setIsAtTop(event.nativeEvent.contentOffset.y < TOP_THRESHOLD)}
      refreshControl={refreshControl}
      contentContainerStyle={contentPadding}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SECTION_GAP },
  empty: { paddingTop: 48 },
  skeleton: { paddingTop: 20 },
});
