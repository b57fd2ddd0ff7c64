import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { AppText } from './app-text';
import { useTheme } from './theme/theme';

/** Angles run clockwise from the positive x axis, so the arc opens downward. */
const START_DEGREES = 135;
const SWEEP_DEGREES = 270;
const STROKE_FRACTION = 0.085;

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface ArcGaugeProps {
  /** From 0 to 1. */
  fraction: number;
  text: string;
  size: number;
  fontSize: number;
}

function createArcPath(center: number, radius: number): string {
  function formatPoint(degrees: number): string {
    const radians = (degrees * Math.PI) / 180;
    return `${center + radius * Math.cos(radians)} ${center + radius * Math.sin(radians)}`;
  }
  const endPoint = formatPoint(START_DEGREES + SWEEP_DEGREES);
  return `M${formatPoint(START_DEGREES)} A${radius} ${radius} 0 1 1 ${endPoint}`;
}

/** An open ring around `text`. The parent supplies the accessibility label. */
export function ArcGauge({ fraction, text, size, fontSize }: ArcGaugeProps): ReactNode {
  const { colors, animationDuration } = useTheme();
  const strokeWidth = size * STROKE_FRACTION;
  const radius = (size - strokeWidth) / 2;

  const arcLength = (radius * SWEEP_DEGREES * Math.PI) / 180;
  const arcProps = {
    d: createArcPath(size / 2, radius),
    fill: 'none',
    strokeWidth,
    strokeLinecap: 'round',
  } as const;

  const drawnFraction = useSharedValue(animationDuration === 0 ? fraction : 0);
  useEffect(() => {
    drawnFraction.set(withTiming(fraction, { duration: animationDuration }));
  }, [drawnFraction, fraction, animationDuration]);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: arcLength * (1 - drawnFraction.get()),
  }));

  return (
    <View style={[styles.gauge, { width: size, height: size, marginBottom: -strokeWidth }]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width={size} height={size}>
          <Path {...arcProps} stroke={colors.border} />
          {fraction > 0 && (
            <AnimatedPath
              {...arcProps}
              stroke={colors.accent}
              strokeDasharray={[arcLength, 2 * arcLength]}
              animatedProps={animatedProps}
            />
          )}
        </Svg>
      </View>
      <AppText
        variant="display"
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize * 1.25 }}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ gauge: { alignItems: 'center', justifyContent: 'center' } });
