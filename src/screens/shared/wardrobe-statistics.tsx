import type { ReactNode } from 'react';

import { createCountStatistic, StatisticRow } from '../../components/layout/statistic-row';
import { useHasLargeText } from '../../components/use-has-large-text';
import { useIsNarrowWindow } from '../../components/use-is-narrow-window';
import { summarizeWardrobe } from '../../domain/backup/wardrobe-summary';
import { formatNumber } from '../../domain/text/format-count';
import type { Wardrobe } from '../../domain/wardrobe/wardrobe';

const MAX_COMPACT_STATISTIC_COUNT = 3;

export function WardrobeStatistics({ wardrobe }: { wardrobe: Wardrobe }): ReactNode {
  const isNarrowWindow = useIsNarrowWindow();
  const isCompact = useHasLargeText() || isNarrowWindow;
  const { activeItemCount, archivedItemCount, outfitCount, photoCount, loggedDayCount } =
    summarizeWardrobe(wardrobe);
  const statistics = [
    createCountStatistic(activeItemCount, 'item'),
    ...(archivedItemCount > 0
      ? [{ value: formatNumber(archivedItemCount), label: 'archived' }]
      : []),
    createCountStatistic(outfitCount, 'outfit'),
    photoCount > 0
      ? createCountStatistic(photoCount, 'photo')
      : createCountStatistic(loggedDayCount, 'day logged', 'days logged'),
  ];
  return (
    <StatisticRow
      statistics={isCompact ? statistics.slice(0, MAX_COMPACT_STATISTIC_COUNT) : statistics}
    />
  );
}
