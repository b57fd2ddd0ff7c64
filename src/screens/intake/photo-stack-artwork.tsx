import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ArtworkGarment } from '../../components/garment-artwork';
import { GarmentIllustration } from '../../components/garment-illustration';
import { createThemedStyles } from '../../components/theme/theme';
import { RADII, SHADOWS } from '../../components/theme/tokens';
import { useHasCompactHeight } from '../../components/use-has-compact-height';

/** In drawing order. `direction` is -1 for the left photo, 1 for the right and 0 for the center. */
const PHOTOS: readonly { garment: ArtworkGarment; direction: number }[] = [
  { garment: { illustrationId: 'jeans', colors: ['blue'] }, direction: -1 },
  { garment: { illustrationId: 'midiDress', colors: ['burgundy'] }, direction: 1 },
  { garment: { illustrationId: 'sweater', colors: ['green'] }, direction: 0 },
];

/** Three overlapping, rotated frames with a garment in each. */
export function PhotoStackArtwork(): ReactNode {
  const styles = useStyles();
  const size = useHasCompactHeight() ? 76 : 116;
  return (
    <View aria-hidden style={[styles.stack, { height: size * 1.75 }]}>
      {PHOTOS.map(({ garment, direction }) => (
        <View
          key={direction}
          style={[
            styles.frame,
            {
              transform: [
                { rotate: `${direction * 10}deg` },
                { translateX: direction * size * 0.84 },
                { scale: direction === 0 ? 1 : 0.88 },
              ],
            },
          ]}
        >
          <View style={[styles.image, { height: size * 1.3 }]}>
            <GarmentIllustration {...garment} size={size} />
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  stack: { alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
  frame: {
    position: 'absolute',
    padding: 6,
    borderRadius: RADII.image,
    backgroundColor: colors.surface,
    boxShadow: `0 0 0 1px ${colors.border}, ${SHADOWS.photoArtwork}`,
  },
  image: {
    justifyContent: 'center',
    paddingHorizontal: 4,
    borderRadius: RADII.thumbnail,
    backgroundColor: colors.imageBackground,
  },
}));
