import { useRouter } from 'expo-router';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';

import { ListRow } from '../../../components/layout/list-row';
import { useColumnWidth } from '../../../components/layout/use-column-width';
import { RADII } from '../../../components/theme/tokens';
import {
  formatDateRange,
  formatNightCount,
  formatPackingProgress,
  formatSchedule,
} from '../../../domain/packing/format-packing-list';
import type { PackingList } from '../../../domain/packing/packing-list';
import { calculatePackingProgress } from '../../../domain/packing/packing-rows';
import { getScheduleStatus } from '../../../domain/packing/packing-schedule';
import { todayAtom } from '../../../state/app-store';
import { TripTypeArtwork } from '../artwork/trip-type-artwork';
import { ProgressCard } from '../progress-card';

/** A card with the trip type's artwork; a compact row once `endDate` has passed. */
export function PackingListCard({ packingList }: { packingList: PackingList }): ReactNode {
  const router = useRouter();
  const today = useAtomValue(todayAtom);
  const cardWidth = useColumnWidth(1);
  const { id, name, tripType, rows } = packingList;
  const dateRange = formatDateRange(packingList, today);
  const openChecklist = (): void => router.navigate(`/packing/${id}`);

  if (getScheduleStatus(packingList, today) === 'past') {
    return (
      <ListRow
        label={name}
        maxLabelLineCount={2}
        description={`${dateRange}\n${formatPackingProgress(rows)}`}
        leading={
          <TripTypeArtwork tripType={tripType} width={68} height={68} borderRadius={RADII.field} />
        }
        onPress={openChecklist}
      />
    );
  }
  return (
    <ProgressCard
      title={name}
      subtitle={`${dateRange} · ${formatNightCount(packingList)}`}
      badgeText={formatSchedule(packingList, today)}
      progressText={formatPackingProgress(rows)}
      fraction={calculatePackingProgress(rows)}
      onPress={openChecklist}
    >
      <TripTypeArtwork tripType={tripType} width={cardWidth} />
    </ProgressCard>
  );
}
