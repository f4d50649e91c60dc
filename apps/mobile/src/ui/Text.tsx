import { TYPE_SCALE, type Colors } from '@corporate-card/core/design-tokens';
import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native';
import { FONT_FAMILIES, useTheme } from './theme';

type TextVariant = keyof typeof TYPE_SCALE;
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
      maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALES[variant] ?? MAX_FONT_SCALE}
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
