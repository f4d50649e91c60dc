import type { Page } from '@corporate-card/core/schemas/primitives';
import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ErrorState } from './ErrorState';
import { GroupItem } from './Group';
import { loadNextPage, PageFooter } from './PageFooter';
import { ScrollDivider, useScrollDivider } from './ScrollDivider';
import { Skeleton, SkeletonRows, type SkeletonRowsProps } from './Skeleton';
import { SECTION_GAP } from './theme';
import { useContentPadding } from './use-content-padding';
import { useRefreshControl } from './use-refresh-control';

interface PagedListProps<Item> {
  query: UseInfiniteQueryResult<InfiniteData<Page<Item>>>;
  renderRow: (item: Item) => ReactNode;
  /** Matches the loading state to `renderRow`. */
  skeletonRow?: Omit<SkeletonRowsProps, 'rowCount'>;
  /** Scrolls with the list. */
  header: ReactNode;
  footer?: ReactNode;
  empty: ReactElement | null;
  /** Keeps the empty and error states below the header, where the keyboard does not cover them. */
  hasSearchField?: boolean;
  /** Refreshes the header's data together with the list. */
  onRefresh?: () => Promise<unknown>;
}

/** The rows of a paged query as one virtualized Group, with its loading, error and empty states. */
export function PagedList<Item extends { id: string }>({
  query,
  renderRow,
  skeletonRow,
  header,
  footer,
  empty,
  hasSearchField = false,
  onRefresh,
}: PagedListProps<Item>) {
  const contentPadding = useContentPadding();
  const refreshControl = useRefreshControl(() => Promise.all([query.refetch(), onRefresh?.()]));
  const { isScrolled, handleScroll } = useScrollDivider();
  const listRef = useRef<FlashListRef<Item>>(null);
  useScrollToTop(listRef);
  const items = query.data?.pages.flatMap((page) => page.items) ?? [];
  const emptyStyle = hasSearchField || footer ? styles.topAligned : styles.centered;

  function renderPlaceholder() {
    if (query.data) return empty;
    if (query.isError) return <ErrorState query={query} />;
    return (
      <Skeleton>
        <SkeletonRows rowCount={5} {...skeletonRow} />
      </Skeleton>
    );
  }

  return (
    <>
      <ScrollDivider isScrolled={isScrolled} />
      <FlashList
        ref={listRef}
        data={items}
        renderItem={({ item, index }) => (
          <GroupItem isFirst={index === 0} isLast={index === items.length - 1}>
            {renderRow(item)}
          </GroupItem>
        )}
        keyExtractor={(item) => item.id}
        ListHeaderComponent={
          <View style={styles.header}>
            {header}
            {/* Adds a gap only below a header that renders something. */}
            <View />
          </View>
        }
        ListEmptyComponent={renderPlaceholder()}
        ListEmptyComponentStyle={!query.isPending && emptyStyle}
        ListFooterComponent={
          <>
            <PageFooter query={query} />
            {footer ? <View style={styles.footer}>{footer}</View> : null}
          </>
        }
        onScroll={handleScroll}
        onEndReached={() => loadNextPage(query)}
        onEndReachedThreshold={1.5}
        maintainVisibleContentPosition={{ disabled: true }}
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
  topAligned: { paddingTop: 24 },
  centered: { flexGrow: 1 },
  footer: { gap: SECTION_GAP, marginTop: SECTION_GAP },
});
