import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { type CSSAnimationKeyframes } from 'react-native-reanimated';

import { clampNumber } from '../domain/numbers/clamp-number';
import { createThemedStyles, useTheme } from './theme/theme';
import { RADII } from './theme/tokens';

const ENTRANCE_KEYFRAMES: CSSAnimationKeyframes = { from: { width: '0%' } };

interface ProgressBarProps {
  label: string;
  /** Clamped to the range 0 to 1. */
  fraction: number;
}

export function ProgressBar({ label, fraction }: ProgressBarProps): ReactNode {
  const styles = useStyles();
  const { animationDuration } = useTheme();
  const percent = Math.round(clampNumber(fraction, 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <Animated.View
        style={[
          styles.fill,
          {
            width: `${percent}%`,
            animationName: ENTRANCE_KEYFRAMES,
            animationDuration,
            transitionProperty: 'width',
            transitionDuration: animationDuration,
          },
        ]}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    height: 6,
    borderRadius: RADII.pill,
    overflow: 'hidden',
    backgroundColor: colors.border,
  },
  fill: { height: 6, borderRadius: RADII.pill, backgroundColor: colors.accent },
}));
