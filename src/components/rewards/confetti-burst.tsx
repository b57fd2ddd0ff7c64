import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type CSSAnimationKeyframes } from 'react-native-reanimated';

import { PALETTE, type ColorKey } from '../../domain/colors/palette';
import { useTheme } from '../theme/theme';

const COLOR_SEQUENCE: readonly ColorKey[] = ['gold', 'teal', 'pink', 'orange'];
const PARTICLE_COLORS = [...COLOR_SEQUENCE, ...COLOR_SEQUENCE, ...COLOR_SEQUENCE];

const PARTICLE_KEYFRAMES: CSSAnimationKeyframes = {
  from: { opacity: 1, transform: [{ translateY: -16 }] },
  '60%': { opacity: 1, transform: [{ translateY: -40 }] },
  to: { opacity: 0, transform: [{ translateY: -46 }] },
};

/** Emits particles from the center of its parent once, on mount. Renders nothing without motion. */
export function ConfettiBurst(): ReactNode {
  const { animationDuration } = useTheme();
  if (animationDuration === 0) return null;
  return PARTICLE_COLORS.map((colorKey, index) => (
    <View
      key={index}
      style={[
        styles.origin,
        { transform: [{ rotate: `${(360 * index) / PARTICLE_COLORS.length}deg` }] },
      ]}
    >
      <Animated.View
        style={[
          styles.particle,
          {
            backgroundColor: PALETTE[colorKey].hex,
            animationName: PARTICLE_KEYFRAMES,
            animationDelay: animationDuration,
            animationDuration: 2 * animationDuration,
            animationTimingFunction: 'ease-out',
          },
        ]}
      />
    </View>
  ));
}

const styles = StyleSheet.create({
  origin: { position: 'absolute', top: '50%', left: '50%', marginTop: -4, marginLeft: -1.5 },
  particle: { width: 3, height: 8, borderRadius: 1.5, opacity: 0 },
});
