import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { themeColors, type ThemeColors } from '@/constants/theme';

/** The app provides the system's theme. The camera and the photo viewer override it with dark. */
export const ThemeNameContext = createContext<keyof typeof themeColors>('light');

export function useThemeColors(): ThemeColors {
  return themeColors[useContext(ThemeNameContext)];
}

/** Builds a style sheet once per theme and returns a hook that selects the current one. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (colors: ThemeColors) => Styles,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(defineStyles(themeColors.light)),
    dark: StyleSheet.create(defineStyles(themeColors.dark)),
  };
  return function useStyles() {
    return styleSheets[useContext(ThemeNameContext)];
  };
}
