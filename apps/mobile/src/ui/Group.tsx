import { RADII } from '@corporate-card/core/design-tokens';
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStylesHook, GROUP_PADDING } from './theme';

/** A rounded surface of rows. Each row draws a separator above itself; the first one is clipped. */
export function Group({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      <View style={styles.rows}>{children}</View>
    </View>
  );
}

interface GroupItemProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's part of a Group, for virtualized lists whose rows have no common parent. */
export function GroupItem({ isFirst, isLast, children }: GroupItemProps) {
  const styles = useStyles();
  return (
    <View style={[styles.item, isFirst && styles.firstItem, isLast && styles.lastItem]}>
      <View style={isFirst && styles.firstItemRow}>{children}</View>
    </View>
  );
}

/** A rounded, padded surface for free content. */
export function Panel({ children, style }: { children: ReactNode; style?: StyleProp<ViewStyle> }) {
  const styles = useStyles();
  return <View style={[styles.panel, style]}>{children}</View>;
}

const useStyles = createStylesHook((colors) => ({
  group: { overflow: 'hidden', borderRadius: RADII.group, backgroundColor: colors.surface },
  rows: { marginTop: -1 },
  // An offset, not a margin: a recycled cell must keep its height.
  firstItemRow: { top: -1 },
  item: { overflow: 'hidden', backgroundColor: colors.surface },
  firstItem: { borderTopLeftRadius: RADII.group, borderTopRightRadius: RADII.group },
  lastItem: { borderBottomLeftRadius: RADII.group, borderBottomRightRadius: RADII.group },
  panel: { gap: 8, padding: GROUP_PADDING, borderRadius: RADII.group, backgroundColor: colors.surface },
}));
