import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { createStylesHook, FADE_DURATION_MS } from './theme';

/** Tracks whether a scroll view has left its top, without a render. Forwards the offset to `onScroll`. */
export function useScrollDivider(onScroll?: (offset: number) => void) {
  const isScrolled = useSharedValue(false);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    isScrolled.set(nativeEvent.contentOffset.y > 0);
    onScroll?.(nativeEvent.contentOffset.y);
  }

  return { isScrolled, handleScroll };
}

/** The line below a header that scrolled content disappears behind. Render it before the scroll view. */
export function ScrollDivider({ isScrolled }: { isScrolled: SharedValue<boolean> }) {
  const styles = useStyles();
  const opacityStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isScrolled.get() ? 1 : 0, { duration: FADE_DURATION_MS }),
  }));
  return <Animated.View style={[styles.divider, opacityStyle]} />;
}

const useStyles = createStylesHook((colors) => ({
  divider: { zIndex: 1, height: 1, marginBottom: -1, backgroundColor: colors.border },
}));
