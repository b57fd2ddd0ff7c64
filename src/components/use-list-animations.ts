import { FadeIn, LinearTransition } from 'react-native-reanimated';

import { useTheme } from './theme/theme';

interface ListAnimations {
  /** Fades an inserted entry in. */
  entering?: FadeIn;
  /** Moves the other entries after an insertion or a removal. */
  layout?: LinearTransition;
}

/** Returns the Reanimated props of a list entry; none when `animationDuration` is 0. */
export function useListAnimations(): ListAnimations {
  const { animationDuration } = useTheme();
  if (animationDuration === 0) return {};
  return {
    entering: FadeIn.duration(animationDuration),
    layout: LinearTransition.duration(animationDuration),
  };
}
