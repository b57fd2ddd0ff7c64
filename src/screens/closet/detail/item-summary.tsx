import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../../components/app-text';
import { ColorDot } from '../../../components/color-dot';
import { createCountStatistic, StatisticRow } from '../../../components/layout/statistic-row';
import { TEXT_VARIANTS } from '../../../components/theme/tokens';
import { calculateCostPerWear } from '../../../domain/items/cost-per-wear';
import { formatColors, formatLastWornOn, formatSeasons } from '../../../domain/items/format-item';
import type { Item } from '../../../domain/items/item';
import { getItemLastWornOn, getItemWearCount } from '../../../domain/wear/wear-statistics';
import { todayAtom } from '../../../state/app-store';
import { wearStatisticsAtom } from '../../../state/wardrobe-atoms';
import { useMoneyFormatter } from '../../shared/use-money-formatter';
import { AvailabilityChip } from './availability-chip';

/** With less width for the attributes at a font scale of 1, the chip wraps below them. */
const MIN_ATTRIBUTES_WIDTH = 150;

/** The name, availability, colors, material, seasons and wear statistics of an item. */
export function ItemSummary({ item }: { item: Item }): ReactNode {
  return (
    <View>
      <AppText role="heading" variant="title" maxFontSizeMultiplier={1.5}>
        {item.name}
      </AppText>
      <View style={styles.subtitleRow}>
        <ItemAttributes item={item} />
        <AvailabilityChip item={item} />
      </View>
      <ItemStatistics item={item} />
    </View>
  );
}

function ItemAttributes({ item }: { item: Item }): ReactNode {
  const { fontScale } = useWindowDimensions();
  const attributes = [formatColors(item.colors), item.material, formatSeasons(item.seasons)];
  return (
    <View style={[styles.attributes, { flexBasis: MIN_ATTRIBUTES_WIDTH * fontScale }]}>
      {item.colors.length > 0 && (
        <View style={[styles.dots, { height: TEXT_VARIANTS.small.lineHeight * fontScale }]}>
          {item.colors.map((colorKey) => (
            <ColorDot key={colorKey} colorKey={colorKey} size={14} />
          ))}
        </View>
      )}
      <AppText variant="small" color="textSecondary" style={styles.attributeText}>
        {attributes.filter(Boolean).join(' · ')}
      </AppText>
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
  subtitleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    rowGap: 4,
    marginBottom: 8,
  },
  attributes: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', gap: 6, paddingVertical: 4 },
  dots: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  attributeText: { flex: 1 },
});
