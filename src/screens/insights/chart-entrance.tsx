import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type CSSAnimationKeyframes } from 'react-native-reanimated';

import { useTheme } from '../../components/theme/theme';

type ChartEdge = 'left' | 'bottom';

const COVER_KEYFRAMES: Record<ChartEdge, CSSAnimationKeyframes> = {
  left: { from: { left: '0%' } },
  bottom: { from: { bottom: '0%' } },
};

/** Covers its parent in the card's color, then uncovers it from `startEdge`, once on mount. */
export function ChartEntrance({ startEdge }: { startEdge: ChartEdge }): ReactNode {
  const { colors, animationDuration } = useTheme();
  if (animationDuration === 0) return null;
  return (
    <Animated.View
      style={[
        StyleSheet.absoluteFill,
        {
          [startEdge]: '100%',
          backgroundColor: colors.surface,
          animationName: COVER_KEYFRAMES[startEdge],
          animationDuration,
          animationTimingFunction: 'ease-out',
        },
      ]}
    />
  );
}
