import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/app-text';
import { Button } from '../../components/controls/button';
import { SegmentedControl } from '../../components/controls/segmented-control';
import { Touchable } from '../../components/controls/touchable';
import { FormField } from '../../components/forms/form-field';
import { Sheet } from '../../components/overlays/sheet';
import { createThemedStyles } from '../../components/theme/theme';
import { RADII } from '../../components/theme/tokens';
import {
  formatHour,
  formatTimeOfDay,
  getDayPeriod,
  HOURS_PER_PERIOD,
  padToTwoDigits,
  type TimeOfDay,
} from '../../domain/settings/reminder-time';

const HOURS = Array.from({ length: 24 }, (_, index) => index);
const MINUTES = Array.from({ length: 12 }, (_, index) => index * 5);
const PERIOD_START_HOURS = { AM: 0, PM: HOURS_PER_PERIOD };
const COLUMN_COUNT = 6;
const CELL_PADDING = 3;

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
  const saveLabel = `Set to ${formatTimeOfDay({ hour, minute }, uses24HourClock)}`;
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

interface NumberGridProps {
  label: string;
  options: readonly number[];
  formatOption: (option: number) => string;
  value: number;
  onChange: (value: number) => void;
}

function NumberGrid({ label, options, formatOption, value, onChange }: NumberGridProps): ReactNode {
  const styles = useStyles();
  return (
    <FormField label={label}>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {options.map((option) => (
          <Touchable
            key={option}
            role="radio"
            aria-label={`${label} ${formatOption(option)}`}
            aria-checked={option === value}
            onPress={() => onChange(option)}
            style={styles.cell}
          >
            <View style={[styles.option, option === value && styles.selectedOption]}>
              <AppText
                variant="bodyMedium"
                color={option === value ? 'textInverse' : 'textPrimary'}
                maxFontSizeMultiplier={1.4}
              >
                {formatOption(option)}
              </AppText>
            </View>
          </Touchable>
        ))}
      </View>
    </FormField>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  // The basis is rounded down, so that pixel rounding never wraps a row's last cell.
  cell: { flexGrow: 1, flexBasis: `${Math.floor(100 / COLUMN_COUNT)}%`, padding: CELL_PADDING },
  option: {
    minHeight: 42,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.controlBackground,
  },
  selectedOption: { backgroundColor: colors.accent },
}));
