import type { Colors } from '@corporate-card/core/design-tokens';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { RowFrame } from './RowFrame';
import { Text } from './Text';
import { useIsLargeText } from './theme';

interface DetailRowProps {
  label: string;
  value: string;
  /** Replaces `value` for screen readers. */
  spokenValue?: string;
  valueColor?: keyof Colors;
  onPress?: () => void;
}

/** A label with its value. The value moves to a second line when both do not fit. */
export function DetailRow({ label, value, spokenValue = value, valueColor, onPress }: DetailRowProps) {
  const isLargeText = useIsLargeText();
  return (
    <RowFrame aria-label={`${label}, ${spokenValue}`} onPress={onPress}>
      <View style={isLargeText ? styles.stackedColumns : styles.columns}>
        <Text color="secondary">{label}</Text>
        <Text weight={500} color={valueColor} style={styles.value}>
          {value}
        </Text>
      </View>
      {onPress && <Icon icon={ChevronRight} size={18} color="secondary" />}
    </RowFrame>
  );
}

const styles = StyleSheet.create({
  columns: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 16,
  },
  stackedColumns: { flex: 1 },
  value: { flexShrink: 1 },
});
