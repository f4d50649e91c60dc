import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFontScale } from './Text';
import { SCREEN_MARGIN } from './theme';

// Lets the last control scroll above a toast, whose height grows with the font scale.
const BOTTOM_PADDING = 64;

/** Padding for scrolling content. It clears the home indicator unless the tab bar already does. */
export function useContentPadding() {
  const insets = useSafeAreaInsets();
  const fontScale = useFontScale('secondary');
  const isInTab = use(TabBarLayoutContext) !== undefined;
  return {
    paddingTop: 8,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: BOTTOM_PADDING * Math.max(1, fontScale) + (isInTab ? 0 : insets.bottom),
  };
}
