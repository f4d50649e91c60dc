import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { ScrollDivider, useScrollDivider } from './ScrollDivider';
import { createStylesHook, SECTION_GAP } from './theme';
import { useContentPadding } from './use-content-padding';
import { useRefreshControl } from './use-refresh-control';

interface ScrollContentProps {
  children: ReactNode;
  /** Enables pull to refresh. */
  onRefresh?: () => Promise<unknown>;
  onScroll?: (offset: number) => void;
}

/** The scrolling body of a screen without text fields. */
export function ScrollContent({ children, onRefresh, onScroll }: ScrollContentProps) {
  const styles = useStyles();
  const contentPadding = useContentPadding();
  const refreshControl = useRefreshControl(onRefresh);
  const { isScrolled, handleScroll } = useScrollDivider(onScroll);
  return (
    <>
      <ScrollDivider isScrolled={isScrolled} />
      <ScrollView
        style={styles.scrollView}
        contentContainerStyle={[styles.content, contentPadding]}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        onScroll={handleScroll}
        scrollEventThrottle={16}
      >
        {children}
      </ScrollView>
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  scrollView: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, gap: SECTION_GAP },
}));
