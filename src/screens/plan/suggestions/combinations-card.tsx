import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/app-text';
import { FlatLay } from '../../../components/flat-lay';
import { PlaceholderTile } from '../../../components/placeholder-tile';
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

/** The item and outfit counts, above the first `PREVIEW_COUNT` outfits. */
export function CombinationsCard({
  itemCount,
  combinations,
  onPress,
}: CombinationsCardProps): ReactNode {
  const previewSize = usePreviewSize();
  const outfitCount = combinations.bases.length;

  function renderPreview(index: number): ReactNode {
    if (index >= outfitCount) return <PlaceholderTile key={index} {...previewSize} />;
    return (
      <FlatLay
        key={index}
        {...previewSize}
        items={getCombinationItems(combinations, index)}
        background="raisedSurface"
        isSummary
      />
    );
  }

  return (
    <PreviewCard title={formatCombinationSummary(itemCount, outfitCount)} onPress={onPress}>
      {outfitCount > 0 ? (
        Array.from({ length: PREVIEW_COUNT }, (_value, index) => renderPreview(index))
      ) : (
        <AppText variant="small" style={styles.hint}>
          Add a matching top and bottom, or a dress.
        </AppText>
      )}
    </PreviewCard>
  );
}

const styles = StyleSheet.create({ hint: { flex: 1 } });
