import { COLORS, TINTS, type Colors, type ColorScheme } from '@corporate-card/core/design-tokens';
import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';
import type { ImageStyle, TextStyle, ViewStyle } from 'react-native';

export const SCREEN_MARGIN = 20;
export const GROUP_PADDING = 16;
export const SECTION_GAP = 12;
export const MIN_TOUCH_SIZE = 44;
export const BUTTON_HEIGHT = 54;

export const PRESS_DURATION_MS = 160;
export const FADE_DURATION_MS = 200;
export const FILL_DURATION_MS = 400;

export const FONT_FAMILIES = {
  400: 'Inter_400Regular',
  500: 'Inter_500Medium',
  600: 'Inter_600SemiBold',
  700: 'Inter_700Bold',
};

const LARGE_TEXT_FONT_SCALE = 1.3;
const NARROW_SCREEN_WIDTH = 360;
const SHORT_SCREEN_HEIGHT = 700;

const THEMES = {
  light: { scheme: 'light', colors: COLORS.light, tints: TINTS.light },
  dark: { scheme: 'dark', colors: COLORS.dark, tints: TINTS.dark },
} as const;

export function useTheme(): (typeof THEMES)[ColorScheme] {
  return useColorScheme() === 'dark' ? THEMES.dark : THEMES.light;
}

/** Builds a style sheet for each colour scheme and returns a hook that selects the current one. */
export function createStylesHook<Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  createStyles: (colors: Colors) => Styles,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(createStyles(COLORS.light)),
    dark: StyleSheet.create(createStyles(COLORS.dark)),
  };
  return function useStyles() {
    return styleSheets[useTheme().scheme];
  };
}

/** True when the system font is so large that side-by-side text must be stacked. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > LARGE_TEXT_FONT_SCALE;
}

export function useIsNarrowScreen(): boolean {
  return useWindowDimensions().width < NARROW_SCREEN_WIDTH;
}

/** True when a short screen or large text leaves little height for illustrations. */
export function useIsHeightLimited(): boolean {
  const isLargeText = useIsLargeText();
  return useWindowDimensions().height < SHORT_SCREEN_HEIGHT || isLargeText;
}

/** The size of a transaction row's icon. A narrow screen needs the width for the merchant's name. */
export function useCategoryIconSize(): number {
  return useIsNarrowScreen() ? 32 : 40;
}
