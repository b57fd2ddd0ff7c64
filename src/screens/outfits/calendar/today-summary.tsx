import { useAtomValue } from 'jotai';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { Button } from '../../../components/controls/button';
import { Touchable } from '../../../components/controls/touchable';
import { Icon } from '../../../components/icon';
import { findLargestRecord } from '../../../domain/wear/wear-entry';
import { todayAtom } from '../../../state/app-store';
import { plannedOutfitsAtom, wearStatisticsAtom } from '../../../state/wardrobe-atoms';
import { WearSummaryCard } from '../../shared/wear/wear-summary-card';
import { TodayPlans } from '../today-plans';

interface TodaySummaryProps {
  onOpen: () => void;
  onLog: () => void;
}

/** Today's plans, else what was logged today, else the button that logs it. */
export function TodaySummary({ onOpen, onLog }: TodaySummaryProps): ReactNode {
  const today = useAtomValue(todayAtom);
  const hasPlan = useAtomValue(plannedOutfitsAtom).some((plan) => plan.date === today);
  const wearEntries = useAtomValue(wearStatisticsAtom).entriesByDate.get(today) ?? [];
  const coverRecord = findLargestRecord(wearEntries);

  if (hasPlan) return <TodayPlans />;
  if (!coverRecord) return <Button icon={Plus} label="Log today's outfit" onPress={onLog} />;
  return (
    <Touchable aria-label="What you wore today" onPress={onOpen}>
      <WearSummaryCard
        record={coverRecord}
        caption={wearEntries.length > 1 ? `Today · ${wearEntries.length} entries` : 'Today'}
      >
        <Icon icon={ChevronRight} />
      </WearSummaryCard>
    </Touchable>
  );
}
