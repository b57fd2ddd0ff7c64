import ImageOff from 'lucide-react-native/icons/image-off';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { ItemImage, type ItemAppearance } from '../../components/item-image';
import { Banner } from '../../components/layout/banner';
import { useColumnWidth } from '../../components/layout/use-column-width';
import { createThemedStyles } from '../../components/theme/theme';
import { RADII } from '../../components/theme/tokens';

const FRAME_PADDING = 12;

/** A full-width picture of the item, with a notice when its photo file is missing. */
export function ItemPreview({ item, height }: { item: ItemAppearance; height: number }): ReactNode {
  const styles = useStyles();
  const width = useColumnWidth(1);
  const [failedFileName, setFailedFileName] = useState<string>();
  return (
    <>
      <View style={styles.frame}>
        <ItemImage
          item={item}
          width={width - 2 * FRAME_PADDING}
          height={height - 2 * FRAME_PADDING}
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
    padding: FRAME_PADDING,
    borderRadius: RADII.card,
    backgroundColor: colors.imageBackground,
  },
}));
