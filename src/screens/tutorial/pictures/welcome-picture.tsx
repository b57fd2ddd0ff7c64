import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import type { ArtworkGarment } from '../../../components/garment-artwork';
import { GarmentIllustration } from '../../../components/garment-illustration';
import { createThemedStyles, useTheme } from '../../../components/theme/theme';
import { RADII } from '../../../components/theme/tokens';
import { PALETTE } from '../../../domain/colors/palette';
import { VIEW_BOX_SIZE } from '../../../domain/illustrations/illustration';
import { getBoundingBox } from '../../../domain/illustrations/illustration-geometry';
import { ILLUSTRATIONS } from '../../../domain/illustrations/illustrations';
import { PICTURE_SIZE } from './scaled-picture';

interface Placement extends ArtworkGarment {
  centerX: number;
  size: number;
}

const RAIL_Y = 62;
const FLOOR_Y = 340;
const HOOK_LENGTH = 15;
const RACK_PATH = `M8 ${FLOOR_Y}V${RAIL_Y + 22}q0 -22 22 -22H320q22 0 22 22V${FLOOR_Y}`;
/** Each garment enters after this fraction of the previous one's animation. */
const STAGGER_FRACTION = 0.3;

/** Back to front. */
const HANGING_GARMENTS: readonly Placement[] = [
  { illustrationId: 'shirt', colors: ['lightBlue'], centerX: 70, size: 132 },
  { illustrationId: 'blazer', colors: ['navy'], centerX: 280, size: 136 },
  {
    illustrationId: 'sweater',
    colors: ['cream', 'navy'],
    pattern: 'striped',
    centerX: 118,
    size: 134,
  },
  { illustrationId: 'midiDress', colors: ['burgundy'], centerX: 236, size: 178 },
  { illustrationId: 'trench', colors: ['beige'], centerX: 175, size: 204 },
];

const STANDING_GARMENTS: readonly Placement[] = [
  { illustrationId: 'tote', colors: ['tan'], centerX: 68, size: 112 },
  { illustrationId: 'sneaker', colors: ['white'], centerX: 178, size: 92 },
  { illustrationId: 'chelseaBoot', colors: ['brown'], centerX: 284, size: 88 },
];

function createHookPath(centerX: number): string {
  return `M${centerX - 5} ${RAIL_Y}a5 5 0 1 1 8 4q-3 2 -3 5v${HOOK_LENGTH}`;
}

/** Returns the y range that the garment covers inside its square of `size`. */
function measureGarment({ illustrationId, size }: Placement): { top: number; bottom: number } {
  const { y, height } = getBoundingBox(ILLUSTRATIONS[illustrationId]);
  const scale = size / VIEW_BOX_SIZE;
  return { top: y * scale, bottom: (y + height) * scale };
}

/** A clothes rack in front of an arch. */
export function WelcomePicture(): ReactNode {
  const styles = useStyles();
  const { colors, animationDuration } = useTheme();
  const garments = [
    ...HANGING_GARMENTS.map((placement) => ({
      ...placement,
      top: RAIL_Y + HOOK_LENGTH - measureGarment(placement).top,
    })),
    ...STANDING_GARMENTS.map((placement) => ({
      ...placement,
      top: FLOOR_Y - measureGarment(placement).bottom,
    })),
  ];

  return (
    <>
      <View style={styles.arch} />
      <View>
        <Svg width={PICTURE_SIZE} height={PICTURE_SIZE} fill="none" strokeLinecap="round">
          <Path d={RACK_PATH} stroke={colors.accent} strokeWidth={4} />
          <Path
            d={HANGING_GARMENTS.map(({ centerX }) => createHookPath(centerX)).join('')}
            stroke={PALETTE.gold.hex}
            strokeWidth={2}
          />
        </Svg>
      </View>
      <View style={styles.floor} />
      {garments.map(({ centerX, top, ...garment }, index) => (
        <Animated.View
          key={garment.illustrationId}
          entering={
            animationDuration > 0
              ? FadeInUp.duration(animationDuration).delay(
                  index * animationDuration * STAGGER_FRACTION,
                )
              : undefined
          }
          style={[styles.garment, { top, left: centerX - garment.size / 2 }]}
        >
          <GarmentIllustration {...garment} />
        </Animated.View>
      ))}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  arch: {
    position: 'absolute',
    top: 0,
    left: 30,
    right: 30,
    height: FLOOR_Y,
    borderTopLeftRadius: RADII.pill,
    borderTopRightRadius: RADII.pill,
    backgroundColor: colors.imageBackground,
  },
  floor: {
    position: 'absolute',
    top: FLOOR_Y,
    left: 0,
    right: 0,
    height: 7,
    borderRadius: RADII.pill,
    backgroundColor: colors.accent,
  },
  garment: { position: 'absolute' },
}));
