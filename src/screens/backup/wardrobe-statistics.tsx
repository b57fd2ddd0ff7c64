import type { ReactNode } from 'react';

import { StatisticRow } from '../../components/layout/statistic-row';
import { countPhotos } from '../../domain/items/photo-files';
import { formatNumber } from '../../domain/text/format-count';
import type { Wardrobe } from '../../domain/wardrobe/wardrobe';
import { getWearStatistics } from '../../domain/wear/wear-statistics';

export function WardrobeStatistics({ wardrobe }: { wardrobe: Wardrobe }): ReactNode {
  const photoCount = countPhotos(wardrobe.items);
  const dayCount = getWearStatistics(wardrobe.wearEntries).loggedDates.length;
  const counts = {
    item: wardrobe.items.length,
    outfit: wardrobe.outfits.length,
    ...(photoCount > 0 ? { photo: photoCount } : { 'logged day': dayCount }),
  };
  const statistics = Object.entries(counts).map(([noun, count]) => ({
    value: formatNumber(count),
    label: count === 1 ? noun : `${noun}s`,
  }));
  return <StatisticRow statistics={statistics} />;
}
