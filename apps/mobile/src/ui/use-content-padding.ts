import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCREEN_MARGIN } from './theme';

/** Padding for scrolling content. It clears the home indicator unless the tab bar already does. */
export function useContentPadding() {
  const insets = useSafeAreaInsets();
  const isInTab = use(TabBarLayoutContext) !== undefined;
  return {
    paddingTop: 8,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: SCREEN_MARGIN + (isInTab ? 0 : insets.bottom),
  };
}
