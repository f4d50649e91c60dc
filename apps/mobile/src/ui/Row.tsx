import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { FittedText } from './FittedText';
import { Icon } from './Icon';
import { RowFrame } from './RowFrame';
import { Text } from './Text';
import { useIsLargeText, useIsNarrowScreen, useTheme } from './theme';

interface RowProps {
  title: string;
  subtitle?: string | null;
  icon?: LucideIcon;
  /** An Avatar or CategoryIcon, instead of `icon`. */
  leading?: ReactNode;
  /** Secondary text before the chevron. */
  value?: string;
  /** Right-aligned content such as an Amount. Describe it in `accessibilityLabel`. */
  trailing?: ReactNode;
  accessibilityLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  /** Defaults to true for a pressable row without `trailing`. */
  hasChevron?: boolean;
  /** Disables the row and replaces its subtitle. */
  disabledReason?: string | null;
  onPress?: () => void;
}

export function Row({
  title,
  subtitle,
  icon,
  leading,
  value,
  trailing,
  accessibilityLabel,
  isDestructive,
  isLoading = false,
  hasChevron,
  disabledReason,
  onPress,
}: RowProps) {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const isNarrowScreen = useIsNarrowScreen();
  const isStacked = isLargeText || (isNarrowScreen && Boolean(value));
  const isDisabled = Boolean(disabledReason);
  const enabledColor = isDestructive ? 'danger' : 'text';
  const color = isDisabled ? 'secondary' : enabledColor;
  const detail = disabledReason ?? subtitle;
  const isChevronVisible = !isDisabled && !isLoading && (hasChevron ?? (Boolean(onPress) && !trailing));
  // Without a label of its own, `trailing` must stay readable as a separate element.
  const defaultLabel = trailing ? undefined : [title, detail, value].filter(Boolean).join(', ');

  return (
    <RowFrame
      leading={leading}
      aria-label={accessibilityLabel ?? defaultLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
    >
      {icon && (
        <View style={styles.icon}>
          <Icon icon={icon} color={color} />
        </View>
      )}
      <View style={isStacked ? styles.stackedColumns : styles.columns}>
        <View style={!isStacked && styles.titleColumn}>
          <FittedText weight={500} color={color} numberOfLines={trailing && !isStacked ? 2 : undefined}>
            {title}
          </FittedText>
          {detail ? (
            <Text variant="secondary" color="secondary">
              {detail}
            </Text>
          ) : null}
        </View>
        {value ? (
          <Text variant="secondary" color="secondary" style={!isStacked && styles.value}>
            {value}
          </Text>
        ) : null}
        {trailing ? (
          <View style={isStacked ? styles.stackedTrailing : styles.trailing}>{trailing}</View>
        ) : null}
      </View>
      {isLoading && <ActivityIndicator color={colors.secondary} />}
      {isChevronVisible && <Icon icon={ChevronRight} size={18} color="secondary" />}
    </RowFrame>
  );
}

const styles = StyleSheet.create({
  icon: { marginRight: 4 },
  columns: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12 },
  stackedColumns: { flex: 1, gap: 2 },
  titleColumn: { flex: 1 },
  value: { maxWidth: '45%', textAlign: 'right' },
  trailing: { alignItems: 'flex-end' },
  stackedTrailing: { alignItems: 'flex-start' },
});
