import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { PALETTE, type ColorKey } from '../domain/colors/palette';
import { useTheme } from './theme/theme';

const COLORS: readonly ColorKey[] = ['green', 'tan', 'pink', 'lightBlue', 'yellow', 'orange'];
const PARTICLE_COLORS = Array.from({ length: 6 }, () => COLORS).flat();
/** Successive multiples of this angle, in radians, cover a circle evenly. */
const GOLDEN_ANGLE = 2.4;
const BURST_RADIUS = 150;
const FALL_DISTANCE = 160;
/** The duration of a burst, as a multiple of `animationDuration`. */
const DURATION_FACTOR = 6;

/**
 * Plays one burst on mount, over its parent and without receiving touches. `large` spans a screen,
 * and `small` surrounds an emblem. Renders nothing when `animationDuration` is 0.
 */
export function Confetti({ size }: { size: 'small' | 'large' }): ReactNode {
  const duration = useTheme().animationDuration * DURATION_FACTOR;
  const progress = useSharedValue(0);
  const [isFinished, setIsFinished] = useState(duration === 0);
  useEffect(() => {
    if (isFinished) return undefined;
    progress.set(withTiming(1, { duration, easing: Easing.linear }));
    const timer = setTimeout(() => setIsFinished(true), duration);
    return () => clearTimeout(timer);
  }, [duration, isFinished, progress]);

  if (isFinished) return null;
  return (
    <View aria-hidden testID="confetti" style={[styles.origin, styles[size]]}>
      {PARTICLE_COLORS.map((colorKey, index) => (
        <Particle key={index} index={index} colorKey={colorKey} progress={progress} />
      ))}
    </View>
  );
}

interface ParticleProps {
  index: number;
  colorKey: ColorKey;
  progress: SharedValue<number>;
}

function Particle({ index, colorKey, progress }: ParticleProps): ReactNode {
  const angle = index * GOLDEN_ANGLE;
  const maxRadius = BURST_RADIUS * Math.sqrt((index + 1) / PARTICLE_COLORS.length);
  const animatedStyle = useAnimatedStyle(() => {
    const time = progress.get();
    const radius = maxRadius * (1 - (1 - time) ** 4);
    return {
      opacity: interpolate(time, [0, 0.05, 0.7, 1], [0, 1, 1, 0]),
      transform: [
        { translateX: Math.cos(angle) * radius },
        { translateY: Math.sin(angle) * radius + FALL_DISTANCE * time ** 2 },
        { rotate: `${angle + Math.cos(angle) * time * 3 * Math.PI}rad` },
      ],
    };
  });
  return (
    <Animated.View
      style={[styles.particle, { backgroundColor: PALETTE[colorKey].hex }, animatedStyle]}
    />
  );
}

const styles = StyleSheet.create({
  origin: { position: 'absolute', left: '50%', width: 1, height: 1, pointerEvents: 'none' },
  small: { top: '50%', transform: [{ scale: 0.4 }] },
  large: { top: '36%' },
  particle: { position: 'absolute', top: -7, left: -4, width: 8, height: 14, borderRadius: 3 },
});
