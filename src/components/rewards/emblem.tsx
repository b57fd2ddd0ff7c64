import type { ReactNode } from 'react';
import Svg, { G, Path } from 'react-native-svg';

import { PALETTE, type ColorKey } from '../../domain/colors/palette';
import { useTheme } from '../theme/theme';
import { EMBLEM_VIEW_BOX_SIZE, type EmblemShape } from './emblem-shapes';

export const MOTIF_SIZE = 48;
const MOTIF_OFFSET = (EMBLEM_VIEW_BOX_SIZE - MOTIF_SIZE) / 2;

const THREAD_COLORS = { light: '#FBF4E2', accent: '#E6BC5C' };
const LIGHT_LOCKED_COLORS = { fabric: '#F0EDE6', light: '#A9A294', accent: '#C9C3B6' };
const DARK_LOCKED_COLORS = { fabric: '#2E2C29', light: '#7A756C', accent: '#59554F' };

/** One path of a motif, in a square of `MOTIF_SIZE` units at the center of the emblem. */
export type MotifLayer = readonly [
  paintStyle: 'fill' | 'stroke',
  colorName: 'fabric' | 'light' | 'accent',
  path: string,
];

interface EmblemProps {
  shape: EmblemShape;
  colorKey: ColorKey;
  size: number;
  motifLayers: readonly MotifLayer[];
  isLocked?: boolean;
}

/** Draws an embroidered patch, in gray when `isLocked`. Decorative: the parent has the label. */
export function Emblem({
  shape,
  colorKey,
  size,
  motifLayers,
  isLocked = false,
}: EmblemProps): ReactNode {
  const { isDark, colors: themeColors } = useTheme();
  const lockedColors = isDark ? DARK_LOCKED_COLORS : LIGHT_LOCKED_COLORS;
  const colors = isLocked ? lockedColors : { ...THREAD_COLORS, fabric: PALETTE[colorKey].hex };
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox={`0 0 ${EMBLEM_VIEW_BOX_SIZE} ${EMBLEM_VIEW_BOX_SIZE}`}
      pointerEvents="none"
    >
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path d={shape.outlinePath} fill={colors.fabric} stroke={colors.fabric} strokeWidth={3.5} />
        {!isLocked && (
          <Path
            d={shape.outlinePath}
            stroke={themeColors.textPrimary}
            strokeOpacity={0.24}
            strokeWidth={3.5}
          />
        )}
        <Path
          d={shape.stitchPath}
          stroke={colors.light}
          strokeOpacity={0.7}
          strokeWidth={1.2}
          strokeDasharray="3.5 3.5"
        />
        <G transform={`translate(${MOTIF_OFFSET} ${MOTIF_OFFSET})`} strokeWidth={2.2}>
          {motifLayers.map(([paintStyle, colorName, path]) => (
            <Path
              key={path}
              d={path}
              fill={paintStyle === 'fill' ? colors[colorName] : 'none'}
              stroke={paintStyle === 'stroke' ? colors[colorName] : 'none'}
            />
          ))}
        </G>
      </G>
    </Svg>
  );
}
