import type { BaseAnimationBuilder } from 'react-native-reanimated';

import { useTheme } from './theme/theme';

/** Returns the Reanimated `preset` with the theme's duration, or undefined when that is 0. */
export function useLayoutAnimation(
  preset: typeof BaseAnimationBuilder,
): BaseAnimationBuilder | undefined {
  const { animationDuration } = useTheme();
  return animationDuration > 0 ? preset.duration(animationDuration) : undefined;
}
