import { RADII, type Colors } from '@corporate-card/core/design-tokens';
import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon } from './Icon';
import { MIN_TOUCH_SIZE, useTheme } from './theme';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  /** Read by screen readers; not shown. */
  label: string;
  onPress: () => void;
  color?: keyof Colors;
  hasBackground?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'text',
  hasBackground = true,
  isDisabled = false,
  isLoading = false,
}: IconButtonProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, hasBackground && { backgroundColor: colors.surface }]}
    >
      {isLoading ? (
        <ActivityIndicator color={colors.secondary} />
      ) : (
        <Icon icon={icon} color={isDisabled ? 'controlBorder' : color} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
