import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ArtworkGarment } from './garment-artwork';
import { GarmentIllustration } from './garment-illustration';
import { getThumbnailRadius } from './item-thumbnail';
import { createThemedStyles } from './theme/theme';

const GARMENT_FRACTION = 0.78;

interface PlaceholderTileProps {
  width: number;
  height?: number;
  /** An example of what will fill the tile. */
  garment: ArtworkGarment;
}

/** A dashed outline in the position of a missing item. Decorative. */
export function PlaceholderTile({
  width,
  height = width,
  garment,
}: PlaceholderTileProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.tile, { width, height, borderRadius: getThumbnailRadius(width) }]}>
      <GarmentIllustration {...garment} size={Math.round(width * GARMENT_FRACTION)} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    opacity: 0.7,
    borderWidth: 1.25,
    borderStyle: 'dashed',
    borderColor: colors.textSecondary,
  },
}));
