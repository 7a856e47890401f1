import { StyleSheet, useColorScheme } from 'react-native';

import { DARK_PALETTE, LIGHT_PALETTE } from './tokens';
import type { Palette } from './tokens';

export interface AppTheme {
  colors: Palette;
  isDark: boolean;
}

const LIGHT_THEME: AppTheme = { colors: LIGHT_PALETTE, isDark: false };
const DARK_THEME: AppTheme = { colors: DARK_PALETTE, isDark: true };

export function useAppTheme(): AppTheme {
  return useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
}

/** Builds a style sheet for each theme once, and returns a hook that gives the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Palette) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(LIGHT_PALETTE));
  const darkStyles = StyleSheet.create(buildStyles(DARK_PALETTE));
  return function useStyles() {
    return useAppTheme().isDark ? darkStyles : lightStyles;
  };
}
