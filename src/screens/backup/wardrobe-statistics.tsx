import type { ReactNode } from 'react';

import { StatisticRow } from '../../components/layout/statistic-row';
import { countPhotos } from '../../domain/backup/wardrobe-summary';
import { formatNumber } from '../../domain/text/format-count';
import type { Wardrobe } from '../../domain/wardrobe/wardrobe';

export function WardrobeStatistics({ wardrobe }: { wardrobe: Wardrobe }): ReactNode {
  const counts = {
    item: wardrobe.items.length,
    outfit: wardrobe.outfits.length,
    photo: countPhotos(wardrobe.items),
  };
  const statistics = Object.entries(counts).map(([noun, count]) => ({
    value: formatNumber(count),
    label: count === 1 ? noun : `${noun}s`,
  }));
  return <StatisticRow statistics={statistics} />;
}
