import { TYPE_SCALE } from '@corporate-card/core/design-tokens';
import { useState } from 'react';
import { getFittedFontSize } from './fitted-font-size';
import { Text, useFontScale, type TextProps } from './Text';

/**
 * Wraps between words, and shrinks when its longest word exceeds a line. iOS has no hyphenation, and
 * `adjustsFontSizeToFit` accepts a break inside a word. The parent must determine the width.
 */
export function FittedText({ variant = 'body', style, ...props }: TextProps & { children: string }) {
  const [lineWidth, setLineWidth] = useState(Infinity);
  const fontScale = useFontScale(variant);
  const { fontSize, lineHeight } = TYPE_SCALE[variant];
  const ratio = getFittedFontSize(props.children, lineWidth) / (fontSize * fontScale);

  return (
    <Text
      {...props}
      variant={variant}
      onLayout={(event) => setLineWidth(event.nativeEvent.layout.width)}
      style={[style, ratio < 1 && { fontSize: fontSize * ratio, lineHeight: lineHeight * ratio }]}
    />
  );
}
