import type { ReactNode } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';

// Both platforms ignore `minimumFontScale` and shrink text down to this size.
const MIN_FITTED_FONT_SIZE = 4;

interface ForwardRefComponent {
  render: (props: TextProps, ref: unknown) => ReactNode;
}

function scaleTextProps(props: TextProps, fontScale: number): TextProps {
  if (props.allowFontScaling === false) return props;
  const scale = Math.min(fontScale, props.maxFontSizeMultiplier ?? fontScale);
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
  const metrics = { fontSize: fontSize && fontSize * scale, lineHeight: lineHeight && lineHeight * scale };
  return { ...props, style: [props.style, metrics] };
}

/** Returns a ref callback that reduces the font size until the element's single line fits. */
function createFittingRef({ style }: TextProps) {
  const fontSize = StyleSheet.flatten(style)?.fontSize ?? 14;
  return (element: HTMLElement | null) => {
    if (!element) return;
    for (let size = fontSize; size >= MIN_FITTED_FONT_SIZE; size -= 0.5) {
      element.style.fontSize = `${size}px`;
      if (element.scrollWidth <= element.clientWidth) return;
    }
  };
}

/** Emulates a phone's font size setting and `adjustsFontSizeToFit`. React Native for Web has neither. */
export function emulateFontScale(fontScale: number): void {
  const reportFontScale = () => Object.assign(Dimensions.get('window'), { fontScale });
  reportFontScale();
  Dimensions.addEventListener('change', reportFontScale);

  for (const component of [Text, TextInput] as unknown as ForwardRefComponent[]) {
    const { render } = component;
    component.render = (props, ref) => {
      const scaledProps = scaleTextProps(props, fontScale);
      return render(scaledProps, props.adjustsFontSizeToFit ? createFittingRef(scaledProps) : ref);
    };
  }
}
