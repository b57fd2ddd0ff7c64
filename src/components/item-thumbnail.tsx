import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { isDisplayedAsCutout } from '../domain/items/displayed-photo';
import { ItemImage, type ItemAppearance } from './item-image';
import { useTheme } from './theme/theme';
import { RADII } from './theme/tokens';

const IMAGE_FRACTION = 0.86;
const CUTOUT_FRACTION = 0.78;

export function getThumbnailRadius(size: number): number {
  return size < 80 ? RADII.thumbnail : RADII.image;
}

/** An item on a rounded square of `imageBackground`. Decorative: the parent supplies the label. */
export function ItemThumbnail({ item, size }: { item: ItemAppearance; size: number }): ReactNode {
  const { colors } = useTheme();
  const imageFraction = isDisplayedAsCutout(item) ? CUTOUT_FRACTION : IMAGE_FRACTION;
  return (
    <View
      style={[
        styles.frame,
        {
          width: size,
          height: size,
          borderRadius: getThumbnailRadius(size),
          backgroundColor: colors.imageBackground,
        },
      ]}
    >
      <ItemImage item={item} width={Math.round(size * imageFraction)} />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { alignItems: 'center', justifyContent: 'center' } });
