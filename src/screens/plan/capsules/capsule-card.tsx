import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { GarmentIllustration } from '../../../components/garment-illustration';
import { ItemImage } from '../../../components/item-image';
import { useColumnWidth } from '../../../components/layout/use-column-width';
import { createThemedStyles } from '../../../components/theme/theme';
import type { Capsule } from '../../../domain/capsules/capsule';
import { calculateCapsuleProgress } from '../../../domain/capsules/capsule-balance';
import { selectCapsuleItems } from '../../../domain/capsules/capsule-items';
import {
  formatCapsuleProgress,
  formatCapsuleSeason,
} from '../../../domain/capsules/format-capsule';
import type { Item } from '../../../domain/items/item';
import { itemsAtom } from '../../../state/wardrobe-atoms';
import { ProgressCard } from '../progress-card';

const COLUMN_COUNT = 4;
const MAX_PREVIEW_COUNT = 2 * COLUMN_COUNT;
const PREVIEW_PADDING = 14;
const PREVIEW_GAP = 4;
const PLACEHOLDER_ILLUSTRATION_IDS = ['tshirt', 'trousers', 'blazer', 'sneaker'] as const;

/** Samples `items` at even intervals, so the preview spans the capsule's categories. */
function samplePreviewItems(items: readonly Item[]): Item[] {
  return items.filter(
    (_item, index) => (index * MAX_PREVIEW_COUNT) % items.length < MAX_PREVIEW_COUNT,
  );
}

interface CapsuleCardProps {
  capsule: Capsule;
  onPress: () => unknown;
}

export function CapsuleCard({ capsule, onPress }: CapsuleCardProps): ReactNode {
  const styles = useStyles();
  const items = selectCapsuleItems(capsule, useAtomValue(itemsAtom));
  const previewWidth = useColumnWidth(1) - 2 * PREVIEW_PADDING;
  const imageSize = Math.floor((previewWidth - (COLUMN_COUNT - 1) * PREVIEW_GAP) / COLUMN_COUNT);
  return (
    <ProgressCard
      title={capsule.name}
      subtitle={formatCapsuleSeason(capsule)}
      progressText={formatCapsuleProgress(capsule)}
      fraction={calculateCapsuleProgress(capsule)}
      onPress={onPress}
    >
      <View style={styles.preview}>
        {samplePreviewItems(items).map((item) => (
          <ItemImage key={item.id} item={item} width={imageSize} />
        ))}
        {items.length === 0 &&
          PLACEHOLDER_ILLUSTRATION_IDS.map((illustrationId) => (
            <View key={illustrationId} style={styles.placeholder}>
              <GarmentIllustration
                illustrationId={illustrationId}
                colors={['gray']}
                size={imageSize}
              />
            </View>
          ))}
      </View>
    </ProgressCard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  preview: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: PREVIEW_GAP,
    padding: PREVIEW_PADDING,
    backgroundColor: colors.imageBackground,
  },
  placeholder: { opacity: 0.22 },
}));
