import { NavigationContainer, type Theme } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { FONT_FAMILIES, useTheme } from '../ui/theme';

// Each family has one weight. Another fontWeight would make Android fall back to the system font.
const FONTS: Theme['fonts'] = {
  regular: { fontFamily: FONT_FAMILIES[400], fontWeight: 'normal' },
  medium: { fontFamily: FONT_FAMILIES[500], fontWeight: 'normal' },
  bold: { fontFamily: FONT_FAMILIES[600], fontWeight: 'normal' },
  heavy: { fontFamily: FONT_FAMILIES[700], fontWeight: 'normal' },
};

export function ThemedNavigationContainer({ children }: PropsWithChildren) {
  const { scheme, colors } = useTheme();
  const theme: Theme = {
    dark: scheme === 'dark',
    fonts: FONTS,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.background,
      text: colors.text,
      border: colors.border,
      notification: colors.danger,
    },
  };
  return <NavigationContainer theme={theme}>{children}</NavigationContainer>;
}
