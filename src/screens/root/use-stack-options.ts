import type { NativeStackNavigationOptions } from 'expo-router';

import { useTheme } from '../../components/theme/theme';

export function useStackOptions(): NativeStackNavigationOptions {
  const { animationDuration } = useTheme();
  // `simple_push` is the push transition whose duration iOS lets an app set.
  return {
    headerShown: false,
    animation: animationDuration === 0 ? 'none' : 'simple_push',
    animationDuration,
  };
}
