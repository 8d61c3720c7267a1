import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { type Colors, darkColors, darkTones, lightColors, lightTones, type ToneColors } from './colors';

export interface Theme {
  isDark: boolean;
  colors: Colors;
  tones: ToneColors;
}

export const lightTheme: Theme = { isDark: false, colors: lightColors, tones: lightTones };
export const darkTheme: Theme = { isDark: true, colors: darkColors, tones: darkTones };

export const ThemeContext = createContext(lightTheme);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Builds a component's style sheet once for each theme, and returns the hook that picks one. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(buildStyles: (theme: Theme) => Styles) {
  const lightStyles = StyleSheet.create(buildStyles(lightTheme));
  const darkStyles = StyleSheet.create(buildStyles(darkTheme));
  return function useStyles(): Styles {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
