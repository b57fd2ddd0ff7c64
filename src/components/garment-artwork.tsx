import type { ComponentProps, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { clampNumber } from '../domain/numbers/clamp-number';
import { GarmentIllustration } from './garment-illustration';
import { createThemedStyles } from './theme/theme';
import { RADII } from './theme/tokens';

export type ArtworkGarment = Omit<ComponentProps<typeof GarmentIllustration>, 'size'>;

interface GarmentArtworkProps {
  left: ArtworkGarment;
  center: ArtworkGarment;
  right: ArtworkGarment;
  /** Diameter of the circle. The default follows the window height. */
  size?: number;
}

/** Three overlapping garments on a circle: the artwork of empty states. */
export function GarmentArtwork({ left, center, right, size }: GarmentArtworkProps): ReactNode {
  const styles = useStyles();
  const { height, fontScale } = useWindowDimensions();
  const diameter = size ?? clampNumber((height - 300 * fontScale) * 0.45, 120, 250);
  const sideOffset = -diameter * 0.22;
  return (
    <View aria-hidden style={[styles.circle, { width: diameter, height: diameter }]}>
      <View style={[styles.sideGarment, { left: sideOffset }]}>
        <GarmentIllustration {...left} size={diameter * 0.7} />
      </View>
      <View style={[styles.sideGarment, { right: sideOffset }]}>
        <GarmentIllustration {...right} size={diameter * 0.7} />
      </View>
      <View>
        <GarmentIllustration {...center} size={diameter * 0.86} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.imageBackground,
  },
  sideGarment: { position: 'absolute', top: '18%' },
}));
