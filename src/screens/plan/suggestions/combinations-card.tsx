import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/app-text';
import { Touchable } from '../../../components/controls/touchable';
import { FlatLay } from '../../../components/flat-lay';
import { Icon } from '../../../components/icon';
import { Card, useCardContentWidth } from '../../../components/layout/card';
import { formatCombinationSummary } from '../../../domain/suggestions/format-outfit-count';
import {
  getCombinationItems,
  type OutfitCombinations,
} from '../../../domain/suggestions/outfit-combinations';

const PREVIEW_COUNT = 4;
const PREVIEW_GAP = 8;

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
  const title = formatCombinationSummary(itemCount, combinations.bases.length);
  const rowWidth = useCardContentWidth();
  const previewWidth = Math.floor((rowWidth - (PREVIEW_COUNT - 1) * PREVIEW_GAP) / PREVIEW_COUNT);
  const previews = combinations.bases
    .slice(0, PREVIEW_COUNT)
    .map((_base, index) => getCombinationItems(combinations, index));

  const card = (
    <Card tone="accent" style={styles.card}>
      <View style={styles.titleRow}>
        <AppText variant="heading" style={styles.title}>
          {title}
        </AppText>
        {onPress && <Icon icon={ChevronRight} />}
      </View>
      {previews.length > 0 && (
        <View style={styles.previews}>
          {previews.map((items, index) => (
            <FlatLay
              key={index}
              items={items}
              width={previewWidth}
              height={previewWidth + 6}
              background="raisedSurface"
              isSummary
            />
          ))}
        </View>
      )}
    </Card>
  );
  return onPress ? (
    <Touchable aria-label={title} onPress={onPress}>
      {card}
    </Touchable>
  ) : (
    card
  );
}

const styles = StyleSheet.create({
  card: { gap: 8 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { flex: 1 },
  previews: { flexDirection: 'row', gap: PREVIEW_GAP },
});
