import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/app-text';
import { EmptyClosetArtwork } from '../../components/empty-closet-artwork';
import { ScrollingEmptyState } from '../../components/layout/empty-state';
import { HeadingGroup } from '../../components/layout/heading-group';
import { NavigationHeader } from '../../components/layout/navigation-header';
import { Screen } from '../../components/layout/screen';
import { ScreenList } from '../../components/layout/screen-list';
import { GRID_GAP, SCREEN_MARGIN } from '../../components/theme/tokens';
import { useGoBack } from '../../components/use-go-back';
import { splitIntoChunks } from '../../domain/collections/split-into-chunks';
import type { ItemUsage } from '../../domain/insights/item-usage';
import {
  NEVER_WORN_THRESHOLD_DAYS,
  sortUnderusedGroups,
  UNDERUSED_THRESHOLD_DAYS,
  type UnderusedGroups,
} from '../../domain/insights/underused-items';
import { formatCount } from '../../domain/text/format-count';
import { currentSeasonAtom } from '../../state/wardrobe-atoms';
import { UNDERUSED_COLUMN_COUNT, UnderusedBanner, UnderusedTile } from './underused-cards';
import { useInsights } from './use-insights';

const ESTIMATED_ROW_HEIGHT = 280;
/** The layout repeats after one banner and two rows of tiles. */
const BLOCK_ITEM_COUNT = 1 + 2 * UNDERUSED_COLUMN_COUNT;
const RULE_TEXT = `An item is underused after ${UNDERUSED_THRESHOLD_DAYS} days without a wear, or after ${NEVER_WORN_THRESHOLD_DAYS} if you've never worn it.`;

type ListEntry =
  | { type: 'header'; key: string; title: string; subtitle: string }
  | { type: 'banner' | 'tiles'; key: string; usages: ItemUsage[] };

/** The first of `usages` has a row of its own. Every row with one item is a banner. */
function createBlockEntries(usages: ItemUsage[]): ListEntry[] {
  const rows = [usages.slice(0, 1), ...splitIntoChunks(usages.slice(1), UNDERUSED_COLUMN_COUNT)];
  return rows.map((row) => ({
    type: row.length === 1 ? 'banner' : 'tiles',
    key: row.map(({ item }) => item.id).join(),
    usages: row,
  }));
}

function createGroupEntries(title: string, subtitle: string, usages: ItemUsage[]): ListEntry[] {
  if (usages.length === 0) return [];
  return [
    { type: 'header', key: title, title, subtitle },
    ...splitIntoChunks(usages, BLOCK_ITEM_COUNT).flatMap(createBlockEntries),
  ];
}

function renderEntry({ item: entry }: { item: ListEntry }): ReactNode {
  if (entry.type === 'header') {
    return (
      <View style={styles.groupHeader}>
        <HeadingGroup title={entry.title} subtitle={entry.subtitle} titleVariant="title" />
      </View>
    );
  }
  const UsageCard = entry.type === 'banner' ? UnderusedBanner : UnderusedTile;
  return (
    <View style={[styles.row, entry.type === 'tiles' && styles.tileRow]}>
      {entry.usages.map((usage, columnIndex) => (
        <UsageCard key={columnIndex} usage={usage} />
      ))}
    </View>
  );
}

export function UnderusedScreen(): ReactNode {
  const insights = useInsights();
  return (
    <Screen>
      <NavigationHeader title="Waiting to be worn" />
      {insights && <UnderusedList {...sortUnderusedGroups(insights.underusedGroups)} />}
    </Screen>
  );
}

function UnderusedList({ inSeason, outOfSeason }: UnderusedGroups): ReactNode {
  const goBack = useGoBack();
  const season = useAtomValue(currentSeasonAtom);
  const entries = [
    ...createGroupEntries(
      'In season',
      `${formatCount(inSeason.length, 'item')} you could wear this ${season}`,
      inSeason,
    ),
    ...createGroupEntries(
      'Out of season',
      `${formatCount(outOfSeason.length, 'item')} for another time of year`,
      outOfSeason,
    ),
  ];

  if (entries.length === 0) {
    return (
      <ScrollingEmptyState
        artwork={<EmptyClosetArtwork />}
        title="Nothing is waiting"
        message={RULE_TEXT}
        action={{ label: 'Go back', onPress: goBack }}
      />
    );
  }
  return (
    <ScreenList
      data={entries}
      keyExtractor={(entry) => entry.key}
      getItemType={(entry) => entry.type}
      renderItem={renderEntry}
      estimatedItemSize={ESTIMATED_ROW_HEIGHT}
      ListFooterComponent={
        <View style={styles.footer}>
          <AppText variant="caption" color="textSecondary" align="center">
            {RULE_TEXT}
          </AppText>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  groupHeader: { paddingTop: 8, paddingBottom: GRID_GAP },
  row: { paddingBottom: 16 },
  tileRow: { flexDirection: 'row', gap: GRID_GAP },
  footer: { padding: SCREEN_MARGIN },
});
