import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';

import { summarizeDay, type RecordContents } from '../../../domain/wear/day-summary';
import { selectPlansOnDate } from '../../../domain/wear/planned-outfit';
import { todayAtom } from '../../../state/app-store';
import { plannedOutfitsAtom, wearStatisticsAtom } from '../../../state/wardrobe-atoms';
import { RecordSummaryCard } from '../../shared/wear/record-summary-card';

const EMPTY_RECORD: RecordContents = { itemIds: [], outfitId: null };

interface TodaySummaryProps {
  onOpen: () => void;
  onLog: () => void;
}

/** What was logged today, or the card that logs it when today has no plan to confirm. */
export function TodaySummary({ onOpen, onLog }: TodaySummaryProps): ReactNode {
  const today = useAtomValue(todayAtom);
  const hasPlan = selectPlansOnDate(useAtomValue(plannedOutfitsAtom), today).length > 0;
  const { entriesByDate } = useAtomValue(wearStatisticsAtom);
  const wearEntries = entriesByDate.get(today) ?? [];
  const summary = summarizeDay(wearEntries);

  if (summary) {
    const caption = wearEntries.length > 1 ? `Today · ${wearEntries.length} entries` : 'Today';
    return <RecordSummaryCard record={summary} caption={caption} onPress={onOpen} />;
  }
  if (hasPlan) return null;
  return (
    <RecordSummaryCard
      record={EMPTY_RECORD}
      caption="Today"
      title="Log what you wore"
      onPress={onLog}
    />
  );
}
