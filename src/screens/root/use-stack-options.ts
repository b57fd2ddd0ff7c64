import type { NativeStackNavigationOptions } from 'expo-router';
import { Platform } from 'react-native';

import { useTheme } from '../../components/theme/theme';

/** The fixed duration of Android's `ios_from_right`. Its `fade` takes 150 ms. */
const ANDROID_SLIDE_MILLISECONDS = 200;

function selectAnimation(animationDuration: number): NativeStackNavigationOptions['animation'] {
  if (animationDuration === 0) return 'none';
  // Android ignores the option `animationDuration`, and iOS applies it to `simple_push`.
  if (Platform.OS !== 'android') return 'simple_push';
  return animationDuration < ANDROID_SLIDE_MILLISECONDS ? 'fade' : 'ios_from_right';
}

export function useStackOptions(): NativeStackNavigationOptions {
  const { animationDuration } = useTheme();
  return { headerShown: false, animation: selectAnimation(animationDuration), animationDuration };
}
