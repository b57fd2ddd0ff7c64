import type { ReactNode } from 'react';

import type { LocalDate } from '../../domain/dates/local-date';
import { Button } from '../controls/button';
import { Sheet } from '../overlays/sheet';
import { DatePicker } from './date-picker';
import type { DateLimitProps } from './month-picker';

export interface SingleDateProps extends DateLimitProps {
  value: LocalDate | null;
}

interface DatePickerSheetProps extends SingleDateProps {
  title: string;
  loggedDates?: readonly LocalDate[];
  onSelect: (date: LocalDate) => unknown;
  /** Adds a "Clear date" button while `value` is not null. */
  onClear?: () => void;
  onClose: () => void;
}

/** Picks one day. Pressing a day calls `onClose` first, then `onSelect`. */
export function DatePickerSheet({
  title,
  value,
  onSelect,
  onClear,
  onClose,
  ...pickerProps
}: DatePickerSheetProps): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      <DatePicker
        {...pickerProps}
        startDate={value}
        onDatePress={(date) => {
          onClose();
          onSelect(date);
        }}
      />
      {onClear && value !== null && (
        <Button
          label="Clear date"
          variant="secondary"
          onPress={() => {
            onClose();
            onClear();
          }}
        />
      )}
    </Sheet>
  );
}
