import { MAX_FONT_SCALE } from './Text';
import { useTheme } from './theme';

/** The props that give a TextInput the theme's colours and the app's font scaling. */
export function useTextInputProps() {
  const { colors, scheme } = useTheme();
  return {
    placeholderTextColor: colors.secondary,
    cursorColor: colors.primary,
    keyboardAppearance: scheme,
    maxFontSizeMultiplier: MAX_FONT_SCALE,
  };
}
