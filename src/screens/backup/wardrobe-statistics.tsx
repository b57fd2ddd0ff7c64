import type { ReactNode } from 'react';

import { createCountStatistic, StatisticRow } from '../../components/layout/statistic-row';
import { countPhotos } from '../../domain/items/photo-files';
import type { Wardrobe } from '../../domain/wardrobe/wardrobe';
import { getWearStatistics } from '../../domain/wear/wear-statistics';

export function WardrobeStatistics({ wardrobe }: { wardrobe: Wardrobe }): ReactNode {
  const photoCount = countPhotos(wardrobe.items);
  const dayCount = getWearStatistics(wardrobe.wearEntries).loggedDates.length;
  const statistics = [
    createCountStatistic(wardrobe.items.length, 'item'),
    createCountStatistic(wardrobe.outfits.length, 'outfit'),
    photoCount > 0
      ? createCountStatistic(photoCount, 'photo')
      : createCountStatistic(dayCount, 'day logged', 'days logged'),
  ];
  return <StatisticRow statistics={statistics} />;
}
