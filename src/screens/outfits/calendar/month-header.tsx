import { useAtomValue } from 'jotai';
import { useState, type ReactNode } from 'react';

import { MonthPicker } from '../../../components/calendar/month-picker';
import { PeriodHeader } from '../../../components/calendar/period-header';
import { TextButton } from '../../../components/controls/text-button';
import { Sheet } from '../../../components/overlays/sheet';
import { getMonthStart, shiftMonth } from '../../../domain/dates/calendar-month';
import type { LocalDate } from '../../../domain/dates/local-date';
import { formatMonthTitle } from '../../../domain/wear/format-day';
import { todayAtom } from '../../../state/app-store';

export interface MonthSelectionProps {
  monthStart: LocalDate;
  onMonthChange: (monthStart: LocalDate) => void;
}

export function MonthHeader({ monthStart, onMonthChange }: MonthSelectionProps): ReactNode {
  const today = useAtomValue(todayAtom);
  const [isMonthPickerOpen, setIsMonthPickerOpen] = useState(false);
  const currentMonthStart = getMonthStart(today);

  function handleMonthSelect(selectedMonthStart: LocalDate): void {
    setIsMonthPickerOpen(false);
    onMonthChange(selectedMonthStart);
  }

  return (
    <>
      <PeriodHeader
        title={formatMonthTitle(monthStart, today)}
        titleAction={{ label: 'choose a month', onPress: () => setIsMonthPickerOpen(true) }}
        periodName="month"
        onShift={(offset) => onMonthChange(shiftMonth(monthStart, offset))}
      >
        {monthStart !== currentMonthStart && (
          <TextButton
            label="Today"
            maxFontSizeMultiplier={1.4}
            onPress={() => onMonthChange(currentMonthStart)}
          />
        )}
      </PeriodHeader>
      {isMonthPickerOpen && (
        <Sheet title="Go to a month" onClose={() => setIsMonthPickerOpen(false)}>
          <MonthPicker today={today} selectedMonthStart={monthStart} onSelect={handleMonthSelect} />
        </Sheet>
      )}
    </>
  );
}
