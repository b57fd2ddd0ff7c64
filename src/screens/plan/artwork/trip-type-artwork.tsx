import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../../../components/theme/theme';
import type { TripType } from '../../../domain/packing/packing-list';
import { SCENE_COLORS, SCENE_HEIGHT, SCENE_WIDTH } from './scene-shapes';
import { TRIP_TYPE_SCENES } from './trip-type-scenes';

interface TripTypeArtworkProps {
  tripType: TripType;
  width: number;
  /** The default shows the whole scene; a greater height crops its sides. */
  height?: number;
  borderRadius?: number;
}

/** A landscape for `tripType`. Decorative: the parent supplies the label. */
export function TripTypeArtwork({
  tripType,
  width,
  height,
  borderRadius = 0,
}: TripTypeArtworkProps): ReactNode {
  const { isDark } = useTheme();
  const size = { width, height: height ?? Math.round((width * SCENE_HEIGHT) / SCENE_WIDTH) };
  return (
    <View aria-hidden style={[size, { borderRadius, overflow: 'hidden', pointerEvents: 'none' }]}>
      <Svg
        {...size}
        viewBox={`0 0 ${SCENE_WIDTH} ${SCENE_HEIGHT}`}
        preserveAspectRatio="xMidYMid slice"
      >
        {TRIP_TYPE_SCENES[tripType].map(([colorName, path, strokeWidth], index) => {
          const color = SCENE_COLORS[colorName][isDark ? 'dark' : 'light'];
          const paint = strokeWidth
            ? { fill: 'none', stroke: color, strokeWidth }
            : { fill: color };
          return (
            <Path key={index} d={path} strokeLinecap="round" strokeLinejoin="round" {...paint} />
          );
        })}
      </Svg>
    </View>
  );
}
