import ImageOff from 'lucide-react-native/icons/image-off';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { ItemImage, type ItemAppearance } from '../../components/item-image';
import { Banner } from '../../components/layout/banner';
import { useColumnWidth } from '../../components/layout/use-column-width';
import { createThemedStyles } from '../../components/theme/theme';
import { RADII } from '../../components/theme/tokens';
import { isDisplayedAsCutout } from '../../domain/items/displayed-photo';

const FRAME_PADDING = 12;
const CUTOUT_PADDING = 24;

/** A full-width picture of the item, with a notice when its photo file is missing. */
export function ItemPreview({ item, height }: { item: ItemAppearance; height: number }): ReactNode {
  const styles = useStyles();
  const width = useColumnWidth(1);
  const [failedFileName, setFailedFileName] = useState<string>();
  const padding = isDisplayedAsCutout(item) ? CUTOUT_PADDING : FRAME_PADDING;
  return (
    <>
      <View style={[styles.frame, { padding }]}>
        <ItemImage
          item={item}
          width={width - 2 * padding}
          height={height - 2 * padding}
          onLoadError={setFailedFileName}
        />
      </View>
      {failedFileName === item.photoFileName && (
        <Banner
          icon={ImageOff}
          message="This photo is no longer on your phone. Replace it or remove it."
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    borderRadius: RADII.card,
    backgroundColor: colors.imageBackground,
  },
}));
