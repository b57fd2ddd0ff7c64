import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/app-text';
import { ListCard } from '../../components/layout/card';
import type { TextVariant } from '../../components/theme/tokens';
import { useHasCompactHeight } from '../../components/use-has-compact-height';
import { countPhotos } from '../../domain/items/photo-files';
import { formatNumber } from '../../domain/text/format-count';
import type { Wardrobe } from '../../domain/wardrobe/wardrobe';
import { getWearStatistics } from '../../domain/wear/wear-statistics';

const MAX_FONT_SCALE = 1.3;

const COUNTERS: Record<string, (wardrobe: Wardrobe) => number> = {
  Items: (wardrobe) => wardrobe.items.length,
  Photos: (wardrobe) => countPhotos(wardrobe.items),
  Outfits: (wardrobe) => wardrobe.outfits.length,
  'Days logged': (wardrobe) => getWearStatistics(wardrobe.wearEntries).loggedDates.length,
  Capsules: (wardrobe) => wardrobe.capsules.length,
  Trips: (wardrobe) => wardrobe.packingLists.length,
};

interface ComparisonColumn {
  label: string;
  wardrobe: Wardrobe;
}

/** A table of record counts. The last of `columns` is the wardrobe that replaces the others. */
export function WardrobeComparison({
  columns,
}: {
  columns: readonly ComparisonColumn[];
}): ReactNode {
  const rowStyle = [styles.row, useHasCompactHeight() && styles.compactRow];
  return (
    <ListCard>
      <View aria-hidden style={rowStyle}>
        <View style={styles.label} />
        <Cells variant="captionMedium" texts={columns.map((column) => column.label)} />
      </View>
      {Object.entries(COUNTERS).map(([rowLabel, countRecords]) => {
        const texts = columns.map(({ wardrobe }) => formatNumber(countRecords(wardrobe)));
        const summary = columns.map(({ label }, index) => `${label} ${texts[index]}`).join(', ');
        return (
          <View
            key={rowLabel}
            accessible
            role="group"
            aria-label={`${rowLabel}: ${summary}`}
            style={rowStyle}
          >
            <AppText variant="small" maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.label}>
              {rowLabel}
            </AppText>
            <Cells variant="heading" texts={texts} />
          </View>
        );
      })}
    </ListCard>
  );
}

function Cells({ variant, texts }: { variant: TextVariant; texts: readonly string[] }): ReactNode {
  return texts.map((text, columnIndex) => (
    <AppText
      key={columnIndex}
      variant={variant}
      color={columnIndex === texts.length - 1 ? 'accent' : 'textSecondary'}
      align="right"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={styles.cell}
    >
      {text}
    </AppText>
  ));
}

const styles = StyleSheet.create({
  row: { minHeight: 38, paddingVertical: 4, flexDirection: 'row', alignItems: 'center' },
  compactRow: { minHeight: 30, paddingVertical: 2 },
  label: { flex: 1.2 },
  cell: { flex: 1 },
});
