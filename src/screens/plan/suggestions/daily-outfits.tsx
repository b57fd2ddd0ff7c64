import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { GRID_GAP, SCREEN_MARGIN } from '../../../components/theme/tokens';
import { formatDate } from '../../../domain/dates/format-date';
import { addDays } from '../../../domain/dates/local-date';
import type { Item } from '../../../domain/items/item';
import type { PackingList } from '../../../domain/packing/packing-list';
import { CombinationSheet } from './combination-sheet';
import { OutfitTile } from './outfit-tile';

const TILE_WIDTH = 148;
/** The no-break space keeps the month and the day on one line. */
const DAY_PATTERN = 'EEEE, MMM\u00A0d';

interface DailyOutfitsProps {
  packingList: PackingList;
  dailyOutfits: readonly Item[][];
}

/** One tile for each of `dailyOutfits`. Its parent has the screen margins as side padding. */
export function DailyOutfits({ packingList, dailyOutfits }: DailyOutfitsProps): ReactNode {
  const [selectedItems, setSelectedItems] = useState<readonly Item[] | null>(null);
  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.row}
        contentContainerStyle={styles.rowContent}
      >
        {dailyOutfits.map((items, dayIndex) => (
          <OutfitTile
            key={dayIndex}
            items={items}
            title={formatDate(addDays(packingList.startDate, dayIndex), DAY_PATTERN)}
            width={TILE_WIDTH}
            onPress={() => setSelectedItems(items)}
          />
        ))}
      </ScrollView>
      {selectedItems && (
        <CombinationSheet items={selectedItems} onClose={() => setSelectedItems(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, marginHorizontal: -SCREEN_MARGIN },
  rowContent: { paddingHorizontal: SCREEN_MARGIN, gap: GRID_GAP },
});
