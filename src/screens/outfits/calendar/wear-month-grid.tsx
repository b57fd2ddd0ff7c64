import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';

import { MonthGrid } from '../../../components/calendar/month-grid';
import type { LocalDate } from '../../../domain/dates/local-date';
import { summarizeDay } from '../../../domain/wear/day-summary';
import { selectPlansOnDate } from '../../../domain/wear/planned-outfit';
import { todayAtom } from '../../../state/app-store';
import { plannedOutfitsAtom, wearStatisticsAtom } from '../../../state/wardrobe-atoms';
import { DayCell } from './day-cell';

interface WearMonthGridProps {
  monthStart: LocalDate;
  onDayPress: (date: LocalDate, hasRecords: boolean) => void;
}

export function WearMonthGrid({ monthStart, onDayPress }: WearMonthGridProps): ReactNode {
  const today = useAtomValue(todayAtom);
  const { entriesByDate } = useAtomValue(wearStatisticsAtom);
  const plannedOutfits = useAtomValue(plannedOutfitsAtom);

  function renderDay(date: LocalDate, cellWidth: number): ReactNode {
    const wearEntries = entriesByDate.get(date) ?? [];
    const plans = selectPlansOnDate(plannedOutfits, date);
    return (
      <DayCell
        date={date}
        width={cellWidth}
        isToday={date === today}
        wearEntryCount={wearEntries.length}
        planCount={plans.length}
        summary={summarizeDay(wearEntries) ?? summarizeDay(plans)}
        onPress={onDayPress}
      />
    );
  }

  return <MonthGrid monthStart={monthStart} renderDay={renderDay} />;
}
