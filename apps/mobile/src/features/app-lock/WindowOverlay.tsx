import type { PropsWithChildren } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { useTheme } from '../../ui/theme';

/** Covers the whole app. iOS presents sheets and modals above the root view, so there it needs the window. */
export function WindowOverlay({ children }: PropsWithChildren) {
  const { colors } = useTheme();
  const overlay = (
    <View aria-modal style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]}>
      {children}
    </View>
  );
  return Platform.OS === 'ios' ? <FullWindowOverlay>{overlay}</FullWindowOverlay> : overlay;
}
