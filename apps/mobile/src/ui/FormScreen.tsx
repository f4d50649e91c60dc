import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScrollDivider, useScrollDivider } from './ScrollDivider';
import { createStylesHook, SCREEN_MARGIN, SECTION_GAP } from './theme';
import { useToastClearance } from './toast-clearance';
import { useContentPadding } from './use-content-padding';

// Leaves room below the caret for a field's error text, or for the comment's buttons.
const CARET_MARGIN = 64;

interface FormScreenProps {
  children: ReactNode;
  /** The primary action. It stays at the bottom and moves up with the keyboard. */
  footer?: ReactNode;
  /** Set on a screen without a navigation header. */
  hasTopInset?: boolean;
  onScroll?: (offset: number) => void;
}

export function FormScreen({ children, footer, hasTopInset = false, onScroll }: FormScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const contentPadding = useContentPadding();
  const { isScrolled, handleScroll } = useScrollDivider(onScroll);
  const [footerHeight, setFooterHeight] = useState(0);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const paddingBottom = footer ? SCREEN_MARGIN : contentPadding.paddingBottom;
  const isContentClipped = contentHeight - viewportHeight > paddingBottom;
  useToastClearance(footer ? footerHeight : 0);

  return (
    <View style={[styles.screen, hasTopInset && { paddingTop: insets.top }]}>
      <ScrollDivider isScrolled={isScrolled} />
      <KeyboardAwareScrollView
        bottomOffset={(footer ? footerHeight - insets.bottom : 0) + CARET_MARGIN}
        contentContainerStyle={[styles.content, contentPadding, { paddingBottom }]}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
        onScroll={handleScroll}
        scrollEventThrottle={16}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[
              styles.footer,
              isContentClipped && styles.dividedFooter,
              { paddingBottom: insets.bottom + 12 },
            ]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, gap: SECTION_GAP },
  footer: {
    gap: 8,
    paddingTop: 11,
    paddingHorizontal: SCREEN_MARGIN,
    borderTopWidth: 1,
    borderTopColor: colors.background,
    backgroundColor: colors.background,
  },
  dividedFooter: { borderTopColor: colors.border },
}));
