import type { ReactNode } from 'react';
import { View } from 'react-native';

import { selectMainItems, type BodySlot } from '../domain/flat-lay/body-slot';
import { calculateFlatLayLayout, type FlatLayPlacement } from '../domain/flat-lay/flat-lay-layout';
import { PLACEHOLDER_ITEMS } from '../domain/flat-lay/placeholder-items';
import { hasOpaquePhoto } from '../domain/items/displayed-photo';
import { MAX_OUTFIT_ITEM_COUNT } from '../domain/outfits/outfit';
import { AppText } from './app-text';
import { ItemImage, type ItemAppearance } from './item-image';
import { getThumbnailRadius } from './item-thumbnail';
import { usePhotoAspectRatios } from './photo-aspect-ratios';
import { createThemedStyles, useTheme } from './theme/theme';
import { RADII, type ThemeColorName } from './theme/tokens';

export const SUMMARY_ITEM_COUNT = 4;
/** Below this width the "+N" badge would cover the garments. */
const MIN_WIDTH_FOR_BADGE = 96;
/** Extra bottom padding that keeps the garments above the badge. */
const BADGE_CLEARANCE = 14;

/** A cut-out rarely fills its frame, so it is aligned toward the waist or the floor. */
const IMAGE_ALIGNMENTS: Partial<Record<BodySlot, 'flex-start' | 'flex-end'>> = {
  top: 'flex-end',
  bottom: 'flex-start',
  shoes: 'flex-end',
};

interface FlatLayProps<Entry> {
  items: readonly Entry[];
  width: number;
  height?: number;
  /** Draws only the four main garments, and "+N" for the others. */
  isSummary?: boolean;
  /** Leaves space for a `FlatLayBadge` that the caller renders. */
  isBadgeExternal?: boolean;
  /** Null draws no background. */
  background?: ThemeColorName | null;
  /** Returns absolutely positioned views that cover the garments. */
  renderOverlay?: (placements: FlatLayPlacement<Entry>[]) => ReactNode;
}

/** Draws items in body order. Decorative: the parent supplies the label. */
export function FlatLay<Entry extends ItemAppearance>({
  items,
  width,
  height = width,
  isSummary = false,
  isBadgeExternal = false,
  background = 'imageBackground',
  renderOverlay,
}: FlatLayProps<Entry>): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const visibleItems = selectMainItems(
    items,
    isSummary ? SUMMARY_ITEM_COUNT : MAX_OUTFIT_ITEM_COUNT,
  );
  const hiddenItemCount = items.length - visibleItems.length;
  const hasBadge = hiddenItemCount > 0 && width >= MIN_WIDTH_FOR_BADGE;
  const layoutSize = { width, height: hasBadge ? height - BADGE_CLEARANCE : height };
  const { aspectRatios, isMeasuring, handleLoadEnd } = usePhotoAspectRatios(
    visibleItems.filter(hasOpaquePhoto).flatMap((item) => item.photoFileName ?? []),
  );
  const placements = calculateFlatLayLayout(visibleItems, layoutSize, aspectRatios);

  return (
    <View
      style={[
        { width, height, borderRadius: getThumbnailRadius(width) },
        background && { backgroundColor: colors[background] },
      ]}
    >
      {placements.map(({ item, slot, imageFrame }) => (
        <View
          key={items.indexOf(item)}
          style={[
            styles.image,
            { left: imageFrame.x, top: imageFrame.y },
            isMeasuring && styles.hidden,
          ]}
        >
          <ItemImage
            item={item}
            width={imageFrame.width}
            height={imageFrame.height}
            verticalAlignment={items.length > 1 ? IMAGE_ALIGNMENTS[slot] : undefined}
            onLoad={handleLoadEnd}
            onLoadError={handleLoadEnd}
          />
        </View>
      ))}
      {items.length === 0 && (
        <View style={styles.placeholder}>
          <FlatLay items={PLACEHOLDER_ITEMS} width={width} height={height} background={null} />
        </View>
      )}
      {hasBadge && !isBadgeExternal && <FlatLayBadge hiddenItemCount={hiddenItemCount} />}
      {renderOverlay?.(placements)}
    </View>
  );
}

/** The "+N" in the bottom right corner of its parent. */
export function FlatLayBadge({ hiddenItemCount }: { hiddenItemCount: number }): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.badge}>
      <AppText variant="captionMedium" maxFontSizeMultiplier={1.2}>
        {`+${hiddenItemCount}`}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  image: { position: 'absolute', pointerEvents: 'none' },
  // One photo's aspect ratio moves every placement, so no garment is visible before all are known.
  hidden: { opacity: 0 },
  placeholder: { opacity: 0.35 },
  badge: {
    position: 'absolute',
    right: 5,
    bottom: 5,
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
  },
}));
