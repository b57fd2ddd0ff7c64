import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { PALETTE, type ColorKey } from '../../domain/colors/palette';

const COLORS: readonly ColorKey[] = ['green', 'tan', 'pink', 'lightBlue', 'yellow', 'orange'];
const PARTICLE_COLORS = Array.from({ length: 6 }, () => COLORS).flat();
/** Successive multiples of this angle, in radians, cover a circle evenly. */
const GOLDEN_ANGLE = 2.4;
const FALL_DISTANCE = 160;

/** Plays one burst on mount, above its parent and without receiving touches. */
export function Confetti({ duration }: { duration: number }): ReactNode {
  const progress = useSharedValue(0);
  const [isFinished, setIsFinished] = useState(false);
  useEffect(() => {
    progress.set(withTiming(1, { duration, easing: Easing.linear }));
    const timer = setTimeout(() => setIsFinished(true), duration);
    return () => clearTimeout(timer);
  }, [duration, progress]);

  if (isFinished) return null;
  return (
    <View aria-hidden testID="confetti" style={[StyleSheet.absoluteFill, styles.overlay]}>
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
  const { width } = useWindowDimensions();
  const angle = index * GOLDEN_ANGLE;
  const maxRadius = (width / 2) * Math.sqrt((index + 1) / PARTICLE_COLORS.length);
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
  overlay: { overflow: 'hidden', pointerEvents: 'none' },
  particle: {
    position: 'absolute',
    top: '36%',
    left: '50%',
    width: 8,
    height: 14,
    borderRadius: 3,
  },
});
