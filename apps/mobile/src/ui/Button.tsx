import { RADII, type Colors } from '@corporate-card/core/design-tokens';
import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Icon, InlineIcon } from './Icon';
import { MAX_FONT_SCALE, Text } from './Text';
import { BUTTON_HEIGHT, MIN_TOUCH_SIZE, useTheme } from './theme';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'plain' | 'plainDanger';

const VARIANT_COLORS: Record<ButtonVariant, { foreground: keyof Colors; background?: keyof Colors }> = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  secondary: { foreground: 'text', background: 'muted' },
  danger: { foreground: 'onDanger', background: 'danger' },
  plain: { foreground: 'text' },
  plainDanger: { foreground: 'danger' },
};

// A small button shares a line with a title.
const MAX_SMALL_FONT_SCALE = 1.4;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: 'regular' | 'small';
  icon?: LucideIcon;
  accessibilityLabel?: string;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Disables the button and shows the text below it. */
  disabledReason?: string | null;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  accessibilityLabel,
  isLoading = false,
  isDisabled = false,
  disabledReason,
}: ButtonProps) {
  const { colors } = useTheme();
  const isUnavailable = isDisabled || Boolean(disabledReason);
  const variantColors = VARIANT_COLORS[variant];
  const foreground = isUnavailable ? 'secondary' : variantColors.foreground;
  const ButtonIcon = size === 'small' ? Icon : InlineIcon;
  const background = variantColors.background && colors[isUnavailable ? 'border' : variantColors.background];

  return (
    <View style={styles.container}>
      <Touchable
        aria-label={accessibilityLabel ?? label}
        aria-busy={isLoading}
        accessibilityHint={disabledReason ?? undefined}
        disabled={isUnavailable || isLoading}
        onPress={() => onPress()}
        style={[styles.button, styles[size], { backgroundColor: background }]}
      >
        <View style={[styles.content, isLoading && styles.hiddenContent]}>
          {icon && <ButtonIcon icon={icon} size={18} color={foreground} />}
          <Text
            variant={size === 'small' ? 'secondary' : 'body'}
            maxFontSizeMultiplier={size === 'small' ? MAX_SMALL_FONT_SCALE : MAX_FONT_SCALE}
            weight={600}
            color={foreground}
            isCentered
            style={styles.label}
          >
            {label}
          </Text>
        </View>
        {isLoading && (
          <ActivityIndicator size="small" color={colors[foreground]} style={StyleSheet.absoluteFill} />
        )}
      </Touchable>
      {disabledReason ? (
        <Text variant="secondary" color="secondary" isCentered>
          {disabledReason}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 8 },
  button: { justifyContent: 'center', paddingVertical: 8, borderRadius: RADII.sheet },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 8 },
  // The content stays in the layout, so the button keeps its size while it shows the spinner.
  hiddenContent: { opacity: 0 },
  regular: { minHeight: BUTTON_HEIGHT, paddingHorizontal: 24 },
  small: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 16 },
  label: { flexShrink: 1 },
});
