import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppText } from './app-text';
import { useTheme } from './theme/theme';

/** Angles run clockwise from the positive x axis, so the arc opens downward. */
const START_DEGREES = 135;
const SWEEP_DEGREES = 270;
const STROKE_FRACTION = 0.085;

interface ArcGaugeProps {
  /** From 0 to 1. */
  fraction: number;
  text: string;
  size: number;
  fontSize: number;
}

function createArcPath(center: number, radius: number, sweepDegrees: number): string {
  function formatPoint(degrees: number): string {
    const radians = (degrees * Math.PI) / 180;
    return `${center + radius * Math.cos(radians)} ${center + radius * Math.sin(radians)}`;
  }
  const largeArcFlag = sweepDegrees > 180 ? 1 : 0;
  const endPoint = formatPoint(START_DEGREES + sweepDegrees);
  return `M${formatPoint(START_DEGREES)} A${radius} ${radius} 0 ${largeArcFlag} 1 ${endPoint}`;
}

/** An open ring around `text`. The parent supplies the accessibility label. */
export function ArcGauge({ fraction, text, size, fontSize }: ArcGaugeProps): ReactNode {
  const { colors } = useTheme();
  const strokeWidth = size * STROKE_FRACTION;
  const radius = (size - strokeWidth) / 2;

  function renderArc(arcFraction: number, color: string): ReactNode {
    return (
      <Path
        d={createArcPath(size / 2, radius, SWEEP_DEGREES * arcFraction)}
        fill="none"
        stroke={color}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
      />
    );
  }

  return (
    <View style={[styles.gauge, { width: size, height: size, marginBottom: -strokeWidth }]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width={size} height={size}>
          {renderArc(1, colors.border)}
          {fraction > 0 && renderArc(fraction, colors.accent)}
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
