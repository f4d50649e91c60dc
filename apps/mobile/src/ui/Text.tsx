import { TYPE_SCALE, type Colors } from '@corporate-card/core/design-tokens';
import {
  Text as NativeText,
  useWindowDimensions,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import { FONT_FAMILIES, useTheme } from './theme';

export type TextVariant = keyof typeof TYPE_SCALE;
type FontWeight = keyof typeof FONT_FAMILIES;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: keyof Colors;
  weight?: FontWeight;
  isCentered?: boolean;
  isTabular?: boolean;
}

export const MAX_FONT_SCALE = 2;
// Like the platforms' own large styles, display sizes grow less than body text.
const MAX_DISPLAY_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  amount: 1.3,
  title: 1.5,
  subtitle: 1.7,
};

function getMaxFontScale(variant: TextVariant): number {
  return MAX_DISPLAY_FONT_SCALES[variant] ?? MAX_FONT_SCALE;
}

/** The factor by which the system's font size setting scales text of `variant`. */
export function useFontScale(variant: TextVariant): number {
  return Math.min(useWindowDimensions().fontScale, getMaxFontScale(variant));
}

export function getTextStyle(variant: TextVariant, weight?: FontWeight): TextStyle {
  const { fontWeight, ...metrics } = TYPE_SCALE[variant];
  return { ...metrics, fontFamily: FONT_FAMILIES[weight ?? fontWeight] };
}

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  isCentered,
  isTabular,
  style,
  ...props
}: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      {...props}
      style={[
        getTextStyle(variant, weight),
        { color: colors[color] },
        isCentered && { textAlign: 'center' },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
    />
  );
}
