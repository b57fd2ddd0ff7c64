import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import {
  getDisplayedFileName,
  isTransparentFile,
  type ItemPhotoFields,
} from '../domain/items/displayed-photo';
import type { Item } from '../domain/items/item';
import { getItemTraits } from '../domain/templates/item-traits';
import { useServices } from '../services/services';
import { GarmentIllustration } from './garment-illustration';
import { cachePhotoAspectRatio } from './photo-aspect-ratios';
import { useTheme } from './theme/theme';
import { RADII } from './theme/tokens';

const OUTLINE_WIDTH = 0.8;
/** Below this `width`, a cut-out has no outline, which would cost a second image view. */
const MIN_OUTLINED_SIZE = 32;

export type ItemAppearance = ItemPhotoFields &
  Pick<Item, 'templateId' | 'category' | 'colors' | 'pattern' | 'warmthLevel' | 'formalityLevel'>;

interface ItemImageProps {
  item: ItemAppearance;
  width: number;
  height?: number;
  onLoad?: (fileName: string) => void;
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
  onLoad,
  onLoadError,
}: ItemImageProps): ReactNode {
  const [failedFileNames, setFailedFileNames] = useState<readonly string[]>([]);
  const [loadedFileName, setLoadedFileName] = useState<string>();
  const fileName = [getDisplayedFileName(item), item.photoFileName].find(
    (candidate) => candidate !== null && !failedFileNames.includes(candidate),
  );
  // Stays mounted until `fileName` has loaded. In a recycled cell, `loadedFileName` has no match.
  const previousFileName = [item.photoFileName, item.cutoutFileName].find(
    (candidate) => candidate === loadedFileName && candidate !== fileName,
  );

  return (
    <View style={[styles.centered, { width, height, justifyContent: verticalAlignment }]}>
      {fileName && previousFileName && (
        <Photo
          key={previousFileName}
          fileName={previousFileName}
          width={width}
          height={height}
          style={styles.previousPhoto}
        />
      )}
      {fileName ? (
        <Photo
          key={fileName}
          fileName={fileName}
          width={width}
          height={height}
          onLoad={() => {
            setLoadedFileName(fileName);
            onLoad?.(fileName);
          }}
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
  onLoad?: () => void;
  onError?: () => void;
  style?: ViewStyle;
}

function Photo({ fileName, width, height, onLoad, onError, style }: PhotoProps): ReactNode {
  const { photoStore } = useServices();
  const { colors } = useTheme();
  const [aspectRatio, setAspectRatio] = useState(width / height);
  // The mask matches the contained image, so the rounded corners are the photo's own.
  const contentSize = {
    width: Math.min(width, height * aspectRatio),
    height: Math.min(height, width / aspectRatio),
  };
  const maskStyle = [styles.mask, { borderRadius: Math.min(RADII.thumbnail, width / 10) }];
  const isCutout = isTransparentFile(fileName);
  const imageProps = {
    accessibilityLabel: '',
    source: photoStore.getPhotoUri(fileName),
    recyclingKey: fileName,
    contentFit: 'contain',
    cachePolicy: 'memory',
    // Without it, iOS decodes and caches the whole photo, and downscales it on the main thread.
    enforceEarlyResizing: true,
  } as const;
  // An enlarged silhouette outlines a garment that has the color of its background.
  const outlineTransform = [
    { scaleX: 1 + (2 * OUTLINE_WIDTH) / contentSize.width },
    { scaleY: 1 + (2 * OUTLINE_WIDTH) / contentSize.height },
  ];
  return (
    <View style={[styles.centered, contentSize, !isCutout && maskStyle, style]}>
      {isCutout && width >= MIN_OUTLINED_SIZE && (
        <Image
          {...imageProps}
          tintColor={colors.textPrimary}
          style={[styles.outline, { width, height, transform: outlineTransform }]}
        />
      )}
      <Image
        {...imageProps}
        onLoad={({ source }) => {
          setAspectRatio(source.width / source.height);
          cachePhotoAspectRatio(fileName, source.width / source.height);
          onLoad?.();
        }}
        onError={onError}
        style={{ width, height }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  mask: { overflow: 'hidden' },
  previousPhoto: { position: 'absolute' },
  outline: { position: 'absolute', opacity: 0.2 },
});
