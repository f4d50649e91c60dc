import { Platform } from 'react-native';
import { MAX_FONT_SCALE } from './Text';
import { useTheme } from './theme';

const SELECTION_ALPHA_HEX = '40';

/** The props that give a TextInput the theme's colours and the app's font scaling. */
export function useTextInputProps() {
  const { colors, scheme } = useTheme();
  return {
    placeholderTextColor: colors.secondary,
    // iOS derives the caret and a translucent highlight from selectionColor. Android draws it as given.
    selectionColor: Platform.OS === 'ios' ? colors.primary : `${colors.primary}${SELECTION_ALPHA_HEX}`,
    cursorColor: colors.primary,
    selectionHandleColor: colors.primary,
    keyboardAppearance: scheme,
    maxFontSizeMultiplier: MAX_FONT_SCALE,
  };
}
