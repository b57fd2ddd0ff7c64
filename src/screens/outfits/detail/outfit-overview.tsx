import { useRouter } from 'expo-router';
import { useAtomValue } from 'jotai';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../../components/app-text';
import { AvailabilityBadge } from '../../../components/availability-badge';
import { FlatLay } from '../../../components/flat-lay';
import { ItemTile } from '../../../components/item-tile';
import { Banner } from '../../../components/layout/banner';
import { ScreenScrollView } from '../../../components/layout/screen';
import { SectionHeader } from '../../../components/layout/section-header';
import { createCountStatistic, StatisticRow } from '../../../components/layout/statistic-row';
import { useColumnWidth } from '../../../components/layout/use-column-width';
import { GRID_GAP } from '../../../components/theme/tokens';
import { useHasCompactHeight } from '../../../components/use-has-compact-height';
import { formatDate } from '../../../domain/dates/format-date';
import { formatAvailabilityHint, formatLastWornOn } from '../../../domain/items/format-item';
import type { Item } from '../../../domain/items/item';
import { isIncomplete, type Outfit } from '../../../domain/outfits/outfit';
import { listOutfitLabels } from '../../../domain/outfits/outfit-filter';
import { formatCount } from '../../../domain/text/format-count';
import { selectRecords } from '../../../domain/wardrobe/records';
import { findNextPlannedDate } from '../../../domain/wear/planned-outfit';
import { todayAtom } from '../../../state/app-store';
import { itemsAtom, plannedOutfitsAtom, wearStatisticsAtom } from '../../../state/wardrobe-atoms';
import { WearHistorySection } from '../../shared/wear/wear-history-section';

/** Fractions of the window height that leave the heading of the items visible. */
const FLAT_LAY_HEIGHT_FRACTION = 0.42;
const COMPACT_FLAT_LAY_HEIGHT_FRACTION = 0.33;
const EMPTY_FLAT_LAY_HEIGHT = 120;

export function OutfitOverview({ outfit }: { outfit: Outfit }): ReactNode {
  const items = selectRecords(useAtomValue(itemsAtom), outfit.itemIds);
  const wearDates = useAtomValue(wearStatisticsAtom).datesByOutfitId.get(outfit.id) ?? [];
  const today = useAtomValue(todayAtom);
  const nextPlannedOn = findNextPlannedDate(useAtomValue(plannedOutfitsAtom), outfit.id, today);
  const width = useColumnWidth(1);
  const heightFraction = useHasCompactHeight()
    ? COMPACT_FLAT_LAY_HEIGHT_FRACTION
    : FLAT_LAY_HEIGHT_FRACTION;
  const maxHeight = useWindowDimensions().height * heightFraction;
  const labels = listOutfitLabels(outfit);
  const statistics = [
    createCountStatistic(wearDates.length, 'time worn', 'times worn'),
    { value: formatLastWornOn(wearDates.at(-1) ?? null, today), label: 'last worn' },
  ];
  if (nextPlannedOn) {
    const value = nextPlannedOn === today ? 'Today' : formatDate(nextPlannedOn, 'MMM d');
    statistics.push({ value, label: 'next planned' });
  }

  return (
    <ScreenScrollView>
      <FlatLay
        items={items}
        width={width}
        height={isIncomplete(outfit) ? EMPTY_FLAT_LAY_HEIGHT : Math.min(width, maxHeight)}
      />
      <View style={styles.heading}>
        <AppText role="heading" variant="title">
          {outfit.name}
        </AppText>
        {labels.length > 0 && (
          <AppText variant="small" color="textSecondary">
            {labels.join(' · ')}
          </AppText>
        )}
      </View>
      {isIncomplete(outfit) && (
        <Banner
          icon={CircleAlert}
          tone="error"
          message="This outfit is incomplete: its items were deleted. Add at least one to wear it again."
        />
      )}
      <StatisticRow statistics={statistics} />
      {outfit.notes !== '' && <AppText>{outfit.notes}</AppText>}
      {!isIncomplete(outfit) && <OutfitItems items={items} />}
      <WearHistorySection
        dates={wearDates}
        selection={isIncomplete(outfit) ? null : { outfitId: outfit.id }}
      />
    </ScreenScrollView>
  );
}

function OutfitItems({ items }: { items: readonly Item[] }): ReactNode {
  const router = useRouter();
  const tileSize = useColumnWidth(3);
  return (
    <View>
      <SectionHeader title={formatCount(items.length, 'item')} />
      <View style={styles.grid}>
        {items.map((item) => (
          <ItemTile
            key={item.id}
            item={item}
            size={tileSize}
            caption={formatAvailabilityHint(item.availabilityStatus)}
            onPress={() => router.navigate(`/items/${item.id}`)}
          >
            <AvailabilityBadge status={item.availabilityStatus} />
          </ItemTile>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 2 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: GRID_GAP },
});
