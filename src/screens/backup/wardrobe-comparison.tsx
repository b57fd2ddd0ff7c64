import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/app-text';
import { ListCard } from '../../components/layout/card';
import type { TextVariant } from '../../components/theme/tokens';
import { useHasCompactHeight } from '../../components/use-has-compact-height';
import { summarizeWardrobe, type WardrobeSummary } from '../../domain/backup/wardrobe-summary';
import { formatNumber } from '../../domain/text/format-count';
import type { Wardrobe } from '../../domain/wardrobe/wardrobe';

const MAX_FONT_SCALE = 1.3;

const ROWS: readonly { rowLabel: string; countName: keyof WardrobeSummary }[] = [
  { rowLabel: 'Items', countName: 'activeItemCount' },
  { rowLabel: 'Archived', countName: 'archivedItemCount' },
  { rowLabel: 'Photos', countName: 'photoCount' },
  { rowLabel: 'Outfits', countName: 'outfitCount' },
  { rowLabel: 'Days logged', countName: 'loggedDayCount' },
  { rowLabel: 'Capsules', countName: 'capsuleCount' },
  { rowLabel: 'Trips', countName: 'packingListCount' },
];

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
  const summaries = columns.map(({ wardrobe }) => summarizeWardrobe(wardrobe));
  const visibleRows = ROWS.filter(
    ({ countName }) =>
      countName === 'activeItemCount' || summaries.some((summary) => summary[countName] > 0),
  );
  return (
    <ListCard>
      <View aria-hidden style={rowStyle}>
        <View style={styles.label} />
        <Cells variant="captionMedium" texts={columns.map((column) => column.label)} />
      </View>
      {visibleRows.map(({ rowLabel, countName }) => {
        const texts = summaries.map((summary) => formatNumber(summary[countName]));
        const cellLabels = columns.map(({ label }, index) => `${label} ${texts[index]}`);
        return (
          <View
            key={rowLabel}
            accessible
            role="group"
            aria-label={`${rowLabel}: ${cellLabels.join(', ')}`}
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
  compactRow: { minHeight: 29, paddingVertical: 1 },
  label: { flex: 1.2 },
  cell: { flex: 1 },
});
