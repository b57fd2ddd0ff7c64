import { DefaultTheme, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { useAtomValue } from 'jotai';
import { useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, useColorScheme } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { ThemeContext } from '../../components/theme/theme';
import { DARK_COLORS, LIGHT_COLORS } from '../../components/theme/tokens';
import type { AnimationSpeed } from '../../domain/settings/settings';
import { useServices } from '../../services/services';
import { settingsAtom } from '../../state/wardrobe-atoms';

const ANIMATION_DURATIONS: Record<AnimationSpeed, number> = { off: 0, normal: 250, fast: 150 };

/** Reanimated reports the setting at launch only, so later changes come from the system event. */
function useIsMotionReduced(): boolean {
  const [isMotionReduced, setIsMotionReduced] = useState(useReducedMotion());
  useEffect(() => {
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsMotionReduced,
    );
    return () => subscription.remove();
  }, []);
  return isMotionReduced;
}

/** Applies the theme and animation settings to the app, the navigator and the system bars. */
export function AppThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const { operatingSystem } = useServices();
  const { theme: preference, animationSpeed } = useAtomValue(settingsAtom);
  const systemScheme = useColorScheme();
  const isDark = (preference === 'system' ? systemScheme : preference) === 'dark';
  const colors = isDark ? DARK_COLORS : LIGHT_COLORS;
  const animationDuration = useIsMotionReduced() ? 0 : ANIMATION_DURATIONS[animationSpeed];

  useEffect(() => {
    operatingSystem.applyTheme({ preference, isDark, backgroundColor: colors.background });
  }, [operatingSystem, preference, isDark, colors]);

  const navigationColors = {
    ...DefaultTheme.colors,
    background: colors.background,
    card: colors.background,
  };
  return (
    <ThemeContext value={{ colors, isDark, animationDuration }}>
      <NavigationThemeProvider value={{ ...DefaultTheme, dark: isDark, colors: navigationColors }}>
        {children}
      </NavigationThemeProvider>
    </ThemeContext>
  );
}
