import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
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
  return (
    <ScrollView
      style={styles.scrollView}
      contentContainerStyle={[styles.content, contentPadding]}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      onScroll={onScroll && ((event) => onScroll(event.nativeEvent.contentOffset.y))}
      scrollEventThrottle={16}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStylesHook((colors) => ({
  scrollView: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, gap: SECTION_GAP },
}));
