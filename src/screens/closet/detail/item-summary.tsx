import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/app-text';
import { ColorDot } from '../../../components/color-dot';
import { createCountStatistic, StatisticRow } from '../../../components/layout/statistic-row';
import { calculateCostPerWear } from '../../../domain/items/cost-per-wear';
import { formatColors, formatLastWornOn, formatSeasons } from '../../../domain/items/format-item';
import type { Item } from '../../../domain/items/item';
import { getItemLastWornOn, getItemWearCount } from '../../../domain/wear/wear-statistics';
import { todayAtom } from '../../../state/app-store';
import { wearStatisticsAtom } from '../../../state/wardrobe-atoms';
import { useMoneyFormatter } from '../../shared/use-money-formatter';
import { AvailabilityChip } from './availability-chip';

/** The name, availability, colors, material, seasons and wear figures of an item. */
export function ItemSummary({ item }: { item: Item }): ReactNode {
  const attributes = [formatColors(item.colors), item.material, formatSeasons(item.seasons)];
  return (
    <View>
      <View style={styles.titleRow}>
        <AppText role="heading" variant="title" style={styles.text}>
          {item.name}
        </AppText>
        <AvailabilityChip item={item} />
      </View>
      <View style={styles.attributeRow}>
        {item.colors.length > 0 && (
          <View style={styles.dots}>
            {item.colors.map((colorKey) => (
              <ColorDot key={colorKey} colorKey={colorKey} size={14} />
            ))}
          </View>
        )}
        <AppText variant="small" color="textSecondary" style={styles.text}>
          {attributes.filter(Boolean).join(' · ')}
        </AppText>
      </View>
      <ItemStatistics item={item} />
    </View>
  );
}

function ItemStatistics({ item }: { item: Item }): ReactNode {
  const statistics = useAtomValue(wearStatisticsAtom);
  const today = useAtomValue(todayAtom);
  const formatMoney = useMoneyFormatter();
  const wearCount = getItemWearCount(item, statistics);
  const costPerWear = calculateCostPerWear(item, statistics);
  return (
    <StatisticRow
      statistics={[
        createCountStatistic(wearCount, 'time worn', 'times worn'),
        { value: formatLastWornOn(getItemLastWornOn(item, statistics), today), label: 'last worn' },
        ...(costPerWear === null ? [] : [{ value: formatMoney(costPerWear), label: 'per wear' }]),
      ]}
    />
  );
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
    rowGap: 6,
  },
  attributeRow: { flexDirection: 'row', gap: 6, marginTop: 4, marginBottom: 14 },
  dots: { flexDirection: 'row', gap: 2, paddingTop: 3 },
  text: { flexShrink: 1 },
});
