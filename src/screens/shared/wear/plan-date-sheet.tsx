import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';

import { DatePickerSheet } from '../../../components/calendar/date-picker-sheet';
import type { WearSelection } from '../../../domain/wear/wear-selection';
import { todayAtom } from '../../../state/app-store';
import { useWearActions } from '../use-wear-actions';

interface PlanDateSheetProps {
  selection: WearSelection;
  onClose: () => void;
}

/** Plans `selection` for the day that the user picks, from today on. */
export function PlanDateSheet({ selection, onClose }: PlanDateSheetProps): ReactNode {
  const today = useAtomValue(todayAtom);
  const { planWear } = useWearActions();
  return (
    <DatePickerSheet
      title="Plan this outfit"
      today={today}
      value={null}
      minDate={today}
      onSelect={(date) => planWear(selection, date)}
      onClose={onClose}
    />
  );
}
