import ImageOff from 'lucide-react-native/icons/image-off';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { ItemImage, type ItemAppearance } from '../../../components/item-image';
import { Banner } from '../../../components/layout/banner';
import { useColumnWidth } from '../../../components/layout/use-column-width';
import { createThemedStyles } from '../../../components/theme/theme';
import { RADII } from '../../../components/theme/tokens';
import { isDisplayedAsCutout } from '../../../domain/items/displayed-photo';
import type { MissingPhotoState } from './use-missing-photo';

const FRAME_PADDING = 12;
const CUTOUT_PADDING = 24;
const MIN_HEIGHT = 160;

interface ItemPreviewProps extends Partial<MissingPhotoState> {
  item: ItemAppearance;
  /** By default, the picture fills the free height of its parent. */
  height?: number;
}

/** A full-width picture of the item, with a notice when its photo file is missing. */
export function ItemPreview({
  item,
  height,
  isPhotoMissing,
  onLoadError,
}: ItemPreviewProps): ReactNode {
  const styles = useStyles();
  const width = useColumnWidth(1);
  const [frameHeight, setFrameHeight] = useState(height ?? MIN_HEIGHT);
  const padding = isDisplayedAsCutout(item) ? CUTOUT_PADDING : FRAME_PADDING;
  return (
    <>
      {isPhotoMissing && (
        <Banner
          icon={ImageOff}
          tone="error"
          message="This photo is no longer on your phone. Replace it or remove it."
        />
      )}
      <View
        onLayout={({ nativeEvent }) =>
          setFrameHeight(Math.max(nativeEvent.layout.height, MIN_HEIGHT))
        }
        style={[styles.frame, height === undefined ? styles.flexibleFrame : { height }]}
      >
        <View style={[styles.image, { padding }]}>
          <ItemImage
            item={item}
            width={width - 2 * padding}
            height={frameHeight - 2 * padding}
            onLoadError={onLoadError}
          />
        </View>
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { borderRadius: RADII.card, backgroundColor: colors.imageBackground },
  flexibleFrame: { flexGrow: 1, minHeight: MIN_HEIGHT },
  // Outside the layout flow, so that the image does not stop its frame from shrinking.
  image: { position: 'absolute' },
}));
