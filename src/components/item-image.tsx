import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  getDisplayedFileName,
  isTransparentFile,
  type ItemPhotoFields,
} from '../domain/items/displayed-photo';
import type { Item } from '../domain/items/item';
import { getItemTraits } from '../domain/templates/item-traits';
import { useServices } from '../services/services';
import { GarmentIllustration } from './garment-illustration';
import { RADII } from './theme/tokens';

export type ItemAppearance = ItemPhotoFields &
  Pick<Item, 'templateId' | 'category' | 'colors' | 'pattern' | 'warmthLevel' | 'formalityLevel'>;

interface ItemImageProps {
  item: ItemAppearance;
  width: number;
  height?: number;
  onLoadError?: (fileName: string) => void;
  /** The position of an image that is shorter than `height`. */
  verticalAlignment?: 'flex-start' | 'center' | 'flex-end';
}

/**
 * Draws the whole garment without a background. A file that fails to load falls back
 * from cut-out to photo to illustration. Decorative: the parent supplies the label.
 */
export function ItemImage({
  item,
  width,
  height = width,
  verticalAlignment = 'center',
  onLoadError,
}: ItemImageProps): ReactNode {
  const [failedFileNames, setFailedFileNames] = useState<readonly string[]>([]);
  const fileName = [getDisplayedFileName(item), item.photoFileName].find(
    (candidate) => candidate !== null && !failedFileNames.includes(candidate),
  );

  return (
    <View style={[styles.centered, { width, height, justifyContent: verticalAlignment }]}>
      {fileName ? (
        <Photo
          key={fileName}
          fileName={fileName}
          width={width}
          height={height}
          onError={() => {
            setFailedFileNames([...failedFileNames, fileName]);
            onLoadError?.(fileName);
          }}
        />
      ) : (
        <GarmentIllustration
          illustrationId={getItemTraits(item).illustrationId}
          colors={item.colors}
          pattern={item.pattern}
          size={Math.min(width, height)}
        />
      )}
    </View>
  );
}

interface PhotoProps {
  fileName: string;
  width: number;
  height: number;
  onError: () => void;
}

function Photo({ fileName, width, height, onError }: PhotoProps): ReactNode {
  const { photoStore } = useServices();
  const [aspectRatio, setAspectRatio] = useState(width / height);
  // The mask matches the contained image, so the rounded corners are the photo's own.
  const maskStyle = {
    width: Math.min(width, height * aspectRatio),
    height: Math.min(height, width / aspectRatio),
    borderRadius: isTransparentFile(fileName) ? 0 : Math.min(RADII.thumbnail, width / 10),
  };
  return (
    <View style={[styles.centered, styles.mask, maskStyle]}>
      <Image
        accessibilityLabel=""
        source={photoStore.getPhotoUri(fileName)}
        recyclingKey={fileName}
        contentFit="contain"
        cachePolicy="memory"
        onLoad={({ source }) => setAspectRatio(source.width / source.height)}
        onError={onError}
        style={{ width, height }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  mask: { overflow: 'hidden' },
});
