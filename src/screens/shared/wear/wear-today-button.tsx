import { useAtomValue } from 'jotai';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactNode } from 'react';

import { Button, type ButtonProps } from '../../../components/controls/button';
import { containsSelection, type WearSelection } from '../../../domain/wear/wear-selection';
import { todayAtom } from '../../../state/app-store';
import { wearStatisticsAtom } from '../../../state/wardrobe-atoms';
import { useWearActions } from '../use-wear-actions';

const LOGGED_APPEARANCE = { icon: CalendarCheck, label: 'Worn today', variant: 'accent' } as const;

interface WearTodayButtonProps extends Pick<ButtonProps, 'icon' | 'label' | 'style'> {
  selection: WearSelection;
}

/** Logs `selection` for today. Once it is logged, "Worn today" replaces `label` and `icon`. */
export function WearTodayButton({ selection, ...buttonProps }: WearTodayButtonProps): ReactNode {
  const today = useAtomValue(todayAtom);
  const todayEntries = useAtomValue(wearStatisticsAtom).entriesByDate.get(today) ?? [];
  const { logWear } = useWearActions();

  return (
    <Button
      {...buttonProps}
      {...(containsSelection(todayEntries, selection) && LOGGED_APPEARANCE)}
      // logWear rejects a second press with the duplicate toast.
      isRepeatable
      onPress={() => logWear(selection)}
    />
  );
}
