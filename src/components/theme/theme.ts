import { createContext, use } from 'react';
import type { ImageStyle, TextStyle, ViewStyle } from 'react-native';

import { DARK_COLORS, LIGHT_COLORS, type ThemeColors } from './tokens';

export interface Theme {
  colors: ThemeColors;
  isDark: boolean;
  /** Duration of a transition in milliseconds; 0 when animation is off or motion is reduced. */
  animationDuration: number;
}

export const ThemeContext = createContext<Theme>({
  colors: LIGHT_COLORS,
  isDark: false,
  animationDuration: 0,
});

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Builds the styles of both themes once, and returns a hook that selects the current ones. */
export function createThemedStyles<
  Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>,
>(createStyles: (colors: ThemeColors) => Styles): () => Styles {
  const lightStyles = createStyles(LIGHT_COLORS);
  const darkStyles = createStyles(DARK_COLORS);
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
