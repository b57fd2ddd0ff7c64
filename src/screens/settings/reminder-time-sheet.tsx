import { useState, type ReactNode } from 'react';

import { Button } from '../../components/controls/button';
import { SegmentedControl } from '../../components/controls/segmented-control';
import { Sheet } from '../../components/overlays/sheet';
import {
  formatHour,
  formatTimeOfDay,
  getDayPeriod,
  HOURS_PER_PERIOD,
  padToTwoDigits,
  type TimeOfDay,
} from '../../domain/settings/reminder-time';
import { NumberGrid } from './number-grid';

const HOURS = Array.from({ length: 24 }, (_, index) => index);
const MINUTES = Array.from({ length: 12 }, (_, index) => index * 5);
const PERIOD_START_HOURS = { AM: 0, PM: HOURS_PER_PERIOD };

interface ReminderTimeSheetProps {
  initialTime: TimeOfDay;
  uses24HourClock: boolean;
  onSave: (time: TimeOfDay) => unknown;
  onClose: () => void;
}

export function ReminderTimeSheet({
  initialTime,
  uses24HourClock,
  onSave,
  onClose,
}: ReminderTimeSheetProps): ReactNode {
  const [hour, setHour] = useState(initialTime.hour);
  const [minute, setMinute] = useState(initialTime.minute);
  const dayPeriod = getDayPeriod(hour);
  const saveLabel = `Remind me at ${formatTimeOfDay({ hour, minute }, uses24HourClock)}`;
  return (
    <Sheet
      title="Reminder time"
      onClose={onClose}
      footer={<Button label={saveLabel} onPress={() => onSave({ hour, minute })} />}
    >
      {!uses24HourClock && (
        <SegmentedControl
          label="AM or PM"
          optionRole="radio"
          options={['AM', 'PM']}
          optionLabels={{ AM: 'AM', PM: 'PM' }}
          value={dayPeriod}
          onChange={(period) => setHour(PERIOD_START_HOURS[period] + (hour % HOURS_PER_PERIOD))}
        />
      )}
      <NumberGrid
        label="Hour"
        options={HOURS.filter((option) => uses24HourClock || getDayPeriod(option) === dayPeriod)}
        formatOption={(option) => formatHour(option, uses24HourClock)}
        value={hour}
        onChange={setHour}
      />
      <NumberGrid
        label="Minute"
        options={MINUTES}
        formatOption={padToTwoDigits}
        value={minute}
        onChange={setMinute}
      />
    </Sheet>
  );
}
