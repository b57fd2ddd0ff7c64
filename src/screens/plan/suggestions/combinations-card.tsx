import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/app-text';
import { FlatLay } from '../../../components/flat-lay';
import { formatCombinationSummary } from '../../../domain/suggestions/format-outfit-count';
import {
  getCombinationItems,
  type OutfitCombinations,
} from '../../../domain/suggestions/outfit-combinations';
import { PREVIEW_COUNT, PreviewCard, usePreviewSize } from './preview-card';

interface CombinationsCardProps {
  itemCount: number;
  combinations: OutfitCombinations;
  /** Makes the card a link. */
  onPress?: () => void;
}

/** The item and outfit counts, above the first outfits. Single items fill any remaining tiles. */
export function CombinationsCard({
  itemCount,
  combinations,
  onPress,
}: CombinationsCardProps): ReactNode {
  const previewSize = usePreviewSize();
  const outfitCount = combinations.bases.length;
  const outfits = combinations.bases
    .slice(0, PREVIEW_COUNT)
    .map((_base, index) => getCombinationItems(combinations, index));
  const singleItems = [...new Set(outfits.flat())].map((item) => [item]);
  const previews = [...outfits, ...singleItems].slice(0, PREVIEW_COUNT);

  return (
    <PreviewCard title={formatCombinationSummary(itemCount, outfitCount)} onPress={onPress}>
      {outfitCount > 0 ? (
        previews.map((items, index) => (
          <FlatLay
            key={index}
            {...previewSize}
            items={items}
            background="raisedSurface"
            isSummary
          />
        ))
      ) : (
        <AppText variant="small" style={styles.hint}>
          Add a matching top and bottom, or a dress.
        </AppText>
      )}
    </PreviewCard>
  );
}

const styles = StyleSheet.create({ hint: { flex: 1 } });
