import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import type { LocalDate } from '../../domain/dates/local-date';
import { FieldError } from '../forms/form-field';
import { GRID_GAP } from '../theme/tokens';
import { DateButton } from './date-button';
import { DatePicker } from './date-picker';

interface DateRangeInput {
  startDate: LocalDate | null;
  endDate: LocalDate | null;
}

const BOUNDS = ['startDate', 'endDate'] as const;
const BOUND_LABELS = { startDate: 'Start date', endDate: 'End date' };

interface DateRangeFieldProps {
  today: LocalDate;
  value: DateRangeInput;
  /** Can receive an `endDate` before `startDate`; the form validates the order. */
  onChange: (value: DateRangeInput) => void;
  /** Called when one of the two dates is pressed, so the parent can scroll to the calendar. */
  onActivate: () => void;
  errorMessage?: string;
}

/** Two dates above one calendar. A pressed day sets the active date and activates the other. */
export function DateRangeField({
  today,
  value,
  onChange,
  onActivate,
  errorMessage,
}: DateRangeFieldProps): ReactNode {
  const [activeBound, setActiveBound] = useState<keyof DateRangeInput>('startDate');
  const { startDate, endDate } = value;

  function handleBoundPress(bound: keyof DateRangeInput): void {
    Keyboard.dismiss();
    setActiveBound(bound);
    onActivate();
  }

  function handleDatePress(date: LocalDate): void {
    Keyboard.dismiss();
    if (activeBound === 'startDate') {
      onChange({ startDate: date, endDate: endDate !== null && endDate < date ? null : endDate });
      setActiveBound('endDate');
    } else {
      onChange({ startDate, endDate: date });
      if (startDate === null || startDate <= date) setActiveBound('startDate');
    }
  }

  return (
    <View style={styles.field}>
      <View style={styles.bounds}>
        {BOUNDS.map((bound) => (
          <View key={bound} style={styles.bound}>
            <DateButton
              label={BOUND_LABELS[bound]}
              hasInlineLabel
              value={value[bound]}
              isActive={bound === activeBound}
              isInvalid={bound === 'endDate' && errorMessage !== undefined}
              onPress={() => handleBoundPress(bound)}
            />
          </View>
        ))}
      </View>
      {errorMessage !== undefined && <FieldError message={errorMessage} />}
      <DatePicker today={today} {...value} onDatePress={handleDatePress} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 8 },
  bounds: { flexDirection: 'row', gap: GRID_GAP },
  bound: { flex: 1 },
});
