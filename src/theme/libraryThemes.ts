import { DarkTheme, DefaultTheme } from '@react-navigation/native';
import type { Theme as NavigationTheme } from '@react-navigation/native';
import { MD3DarkTheme, MD3LightTheme, configureFonts } from 'react-native-paper';
import type { MD3Theme } from 'react-native-paper';

import { RADIUS, TYPEFACES } from './tokens';
import type { AppTheme } from './useAppTheme';

export function createPaperTheme({ colors, isDark }: AppTheme): MD3Theme {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...baseTheme,
    roundness: RADIUS.control,
    fonts: configureFonts({
      config: { fontFamily: TYPEFACES.medium, fontWeight: 'normal', letterSpacing: 0 },
    }),
    colors: {
      ...baseTheme.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      background: colors.background,
      surface: colors.background,
      surfaceVariant: colors.border,
      onSurface: colors.text,
      onSurfaceVariant: colors.textSecondary,
      outline: colors.outline,
      error: colors.error,
      backdrop: colors.backdrop,
    },
  };
}

export function createNavigationTheme({ colors, isDark }: AppTheme): NavigationTheme {
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const { primary, background, text, border } = colors;
  return { ...baseTheme, colors: { ...baseTheme.colors, primary, background, text, border } };
}
