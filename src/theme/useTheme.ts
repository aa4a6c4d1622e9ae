import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { COLORS, TONES, type Colors, type ColorScheme } from './colors';

interface Theme {
  scheme: ColorScheme;
  colors: Colors;
  tones: (typeof TONES)[ColorScheme];
}

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useTheme(): Theme {
  const scheme = use(ColorSchemeContext);
  return { scheme, colors: COLORS[scheme], tones: TONES[scheme] };
}

/** Builds a style sheet once per colour scheme, and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(buildStyles(COLORS.light)),
    dark: StyleSheet.create(buildStyles(COLORS.dark)),
  };
  return function useStyles() {
    return styleSheets[use(ColorSchemeContext)];
  };
}
