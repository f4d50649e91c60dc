import { RADII } from '@corporate-card/core/design-tokens';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { InlineIcon } from './Icon';
import { Text } from './Text';
import { createStylesHook } from './theme';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  /** Shows a chevron: the chip opens a list of options. */
  hasMenu?: boolean;
  /** Set inside a Panel or sheet, where the default background would not show. */
  isOnSurface?: boolean;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  hasMenu,
  isOnSurface,
  accessibilityLabel,
}: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-selected={isSelected}
      hitSlop={4}
      onPress={() => onPress()}
      style={[styles.chip, isOnSurface && styles.chipOnSurface, isSelected && styles.selectedChip]}
    >
      <Text variant="secondary" weight={500} color={color} style={styles.label}>
        {label}
      </Text>
      {hasMenu && <InlineIcon icon={ChevronDown} size={15} color={color} />}
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  chip: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    minHeight: 36,
    paddingVertical: 4,
    paddingHorizontal: 13,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
  },
  label: { flexShrink: 1 },
  chipOnSurface: { backgroundColor: colors.muted },
  selectedChip: { backgroundColor: colors.primary },
}));
