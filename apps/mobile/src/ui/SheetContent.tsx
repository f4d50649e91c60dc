import { useEffect, useRef, type ReactNode } from 'react';
import { Platform, ScrollView, useWindowDimensions, View, type ScrollViewInstance } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FittedText } from './FittedText';
import { Text } from './Text';
import { createStylesHook, SCREEN_MARGIN } from './theme';
import { dismissToast } from './toast-store';

const MIN_TOP_GAP = 48;

interface SheetContentProps {
  title: string;
  message?: string;
  /** Scrolls to the end when the content grows, so that an error and the buttons below it are in view. */
  hasError?: boolean;
  children?: ReactNode;
}

/**
 * The body of a native form sheet that fits its content. It scrolls when the content exceeds the window.
 *
 * The ScrollView must be the root. On iOS, Fabric flattens a wrapping View into its sibling, which
 * react-native-screens treats as a header: it would move the ScrollView below the sheet's lower edge.
 */
export function SheetContent({ title, message, hasError, children }: SheetContentProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const scrollViewRef = useRef<ScrollViewInstance>(null);
  const { height } = useWindowDimensions();
  // iOS adds the home indicator's height to the sheet, and insets the content by it.
  const bottomInset = Platform.OS === 'ios' ? 0 : insets.bottom;
  // An earlier toast would cover the sheet's buttons.
  useEffect(() => dismissToast(), []);

  function handleContentSizeChange() {
    if (hasError) scrollViewRef.current?.scrollToEnd({ animated: false });
    // Shows on iOS that there is more content, as `persistentScrollbar` does on Android.
    scrollViewRef.current?.flashScrollIndicators();
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      nestedScrollEnabled
      persistentScrollbar
      onContentSizeChange={handleContentSizeChange}
      contentInsetAdjustmentBehavior="automatic"
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.sheet, { maxHeight: height - insets.top - MIN_TOP_GAP }]}
      contentContainerStyle={[styles.content, { paddingBottom: bottomInset + 12 }]}
    >
      <View style={styles.header}>
        <FittedText role="heading" variant="subtitle" weight={700}>
          {title}
        </FittedText>
        {message ? <Text color="secondary">{message}</Text> : null}
      </View>
      {children}
    </ScrollView>
  );
}

const useStyles = createStylesHook((colors) => ({
  sheet: { flexGrow: 0, backgroundColor: colors.surface },
  content: { gap: 16, paddingTop: 28, paddingHorizontal: SCREEN_MARGIN },
  header: { gap: 8 },
}));
