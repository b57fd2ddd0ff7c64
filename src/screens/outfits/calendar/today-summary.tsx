import { useAtomValue } from 'jotai';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { AppText } from '../../../components/app-text';
import { Button } from '../../../components/controls/button';
import { selectPlansOnDate } from '../../../domain/wear/planned-outfit';
import { findLargestRecord } from '../../../domain/wear/wear-entry';
import { todayAtom } from '../../../state/app-store';
import { plannedOutfitsAtom, wearStatisticsAtom } from '../../../state/wardrobe-atoms';
import { LoggedWearCard } from '../../shared/wear/wear-summary-card';

interface TodaySummaryProps {
  onOpen: () => void;
  onLog: () => void;
}

/** What was logged today, or the button that logs it when today has no plan to confirm. */
export function TodaySummary({ onOpen, onLog }: TodaySummaryProps): ReactNode {
  const today = useAtomValue(todayAtom);
  const hasPlan = selectPlansOnDate(useAtomValue(plannedOutfitsAtom), today).length > 0;
  const wearEntries = useAtomValue(wearStatisticsAtom).entriesByDate.get(today) ?? [];
  const displayedRecord = findLargestRecord(wearEntries);

  if (!displayedRecord && hasPlan) return null;
  if (!displayedRecord) {
    return (
      <>
        <Button icon={Plus} label="Log today's outfit" onPress={onLog} />
        <AppText variant="small" color="textSecondary" align="center">
          Or tap any day to fill it in or plan ahead.
        </AppText>
      </>
    );
  }
  return (
    <LoggedWearCard
      record={displayedRecord}
      caption={wearEntries.length > 1 ? `Today · ${wearEntries.length} entries` : 'Today'}
      onPress={onOpen}
    />
  );
}
