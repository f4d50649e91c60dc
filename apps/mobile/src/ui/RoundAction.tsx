import { RADII } from '@corporate-card/core/design-tokens';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Icon } from './Icon';
import { SkeletonBlock } from './Skeleton';
import { Text } from './Text';
import { createStylesHook, useTheme } from './theme';
import { Touchable } from './Touchable';

const CIRCLE_SIZE = 56;
// Three actions share a row, and a longer word would break.
const MAX_LABEL_FONT_SCALE = 1.35;

interface RoundActionProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  /** Fills the circle with the primary colour. */
  isActive?: boolean;
  isLoading?: boolean;
  /** Disables the action and is read as its hint. The screen shows the reason in a notice. */
  disabledReason?: string | null;
}

export function RoundAction({
  icon,
  label,
  onPress,
  isActive = false,
  isLoading = false,
  disabledReason,
}: RoundActionProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const isDisabled = Boolean(disabledReason);
  const iconColor = isActive ? 'onPrimary' : 'text';
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      accessibilityHint={disabledReason ?? undefined}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={styles.action}
    >
      <View style={[styles.circle, isActive && styles.activeCircle, isDisabled && styles.disabledCircle]}>
        {isLoading ? (
          <ActivityIndicator color={colors[iconColor]} />
        ) : (
          <Icon icon={icon} size={22} color={isDisabled ? 'controlBorder' : iconColor} />
        )}
      </View>
      <Text
        variant="label"
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
        color={isDisabled ? 'secondary' : 'text'}
        isCentered
      >
        {label}
      </Text>
    </Touchable>
  );
}

export function RoundActionSkeleton() {
  return (
    <View style={useStyles().action}>
      <SkeletonBlock width={CIRCLE_SIZE} height={CIRCLE_SIZE} borderRadius={RADII.pill} />
      <SkeletonBlock width={64} height={18} />
    </View>
  );
}

export function RoundActionRow({ children }: { children: ReactNode }) {
  return <View style={useStyles().row}>{children}</View>;
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', justifyContent: 'center', gap: 8, paddingVertical: 8 },
  action: { flex: 1, maxWidth: 140, alignItems: 'center', gap: 6 },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surface,
  },
  activeCircle: { backgroundColor: colors.primary },
  disabledCircle: { borderWidth: 1.5, borderColor: colors.border, backgroundColor: colors.background },
}));
