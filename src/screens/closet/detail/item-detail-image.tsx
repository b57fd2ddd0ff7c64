import { useRouter } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Touchable } from '../../../components/controls/touchable';
import { Icon } from '../../../components/icon';
import { ItemImage } from '../../../components/item-image';
import { createThemedStyles } from '../../../components/theme/theme';
import { RADII, SCREEN_MARGIN } from '../../../components/theme/tokens';
import { useIsNarrowWindow } from '../../../components/use-is-narrow-window';
import type { Item } from '../../../domain/items/item';

const IMAGE_HEIGHT_FRACTION = 0.34;
const TOP_PADDINGS = { belowButtons: 56, betweenButtons: 28 };

/** The picture at the top of Item detail. It extends behind the status bar and opens the photo screen. */
export function ItemDetailImage({ item }: { item: Item }): ReactNode {
  const styles = useStyles();
  const router = useRouter();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const hasPhoto = item.photoFileName !== null;
  // Unlike a photo, an illustration has empty corners.
  const fitsBetweenButtons = !useIsNarrowWindow() && !hasPhoto;
  const paddingTop =
    insets.top + (fitsBetweenButtons ? TOP_PADDINGS.betweenButtons : TOP_PADDINGS.belowButtons);
  return (
    <View style={[styles.frame, { paddingTop }]}>
      <Touchable
        aria-label={hasPhoto ? 'View photo' : 'Add a photo'}
        onPress={() => router.navigate(`/items/${item.id}/photo`)}
      >
        <ItemImage
          item={item}
          width={width - 2 * SCREEN_MARGIN}
          height={height * IMAGE_HEIGHT_FRACTION}
        />
        {!hasPhoto && (
          <View style={styles.cameraBadge}>
            <Icon icon={Camera} />
          </View>
        )}
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    marginHorizontal: -SCREEN_MARGIN,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: 16,
    borderBottomLeftRadius: RADII.sheet,
    borderBottomRightRadius: RADII.sheet,
    backgroundColor: colors.imageBackground,
  },
  cameraBadge: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    padding: 12,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
  },
}));
