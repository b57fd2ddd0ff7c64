import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import type { LocalDate } from '../../domain/dates/local-date';
import { FieldError } from '../forms/form-field';
import { Sheet } from '../overlays/sheet';
import { GRID_GAP } from '../theme/tokens';
import { useHasCompactHeight } from '../use-has-compact-height';
import { useHasLargeText } from '../use-has-large-text';
import { DateButton } from './date-button';
import { DatePicker } from './date-picker';

interface DateRangeInput {
  startDate: LocalDate | null;
  endDate: LocalDate | null;
}

const BOUNDS = ['startDate', 'endDate'] as const;
const BOUND_LABELS = { startDate: 'Start date', endDate: 'End date' };

interface DateRangeFieldProps {
  sheetTitle: string;
  today: LocalDate;
  value: DateRangeInput;
  /** Can receive an `endDate` before `startDate`; the form validates the order. */
  onChange: (value: DateRangeInput) => void;
  errorMessage?: string;
}

/**
 * Two dates above one calendar. A pressed day sets the active date and activates the other. In a
 * window of compact height, the calendar opens in a sheet, which a valid `endDate` closes.
 */
export function DateRangeField({
  sheetTitle,
  today,
  value,
  onChange,
  errorMessage,
}: DateRangeFieldProps): ReactNode {
  const hasCompactHeight = useHasCompactHeight();
  const hasLargeText = useHasLargeText();
  const [activeBound, setActiveBound] = useState<keyof DateRangeInput>('startDate');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isCalendarVisible = !hasCompactHeight || isSheetOpen;
  const { startDate, endDate } = value;

  function handleBoundPress(bound: keyof DateRangeInput): void {
    Keyboard.dismiss();
    setActiveBound(bound);
    setIsSheetOpen(hasCompactHeight);
  }

  function handleDatePress(date: LocalDate): void {
    Keyboard.dismiss();
    if (activeBound === 'startDate') {
      onChange({ startDate: date, endDate: endDate !== null && endDate < date ? null : endDate });
      setActiveBound('endDate');
      return;
    }
    onChange({ startDate, endDate: date });
    const isComplete = startDate !== null && startDate <= date;
    if (isComplete) setIsSheetOpen(false);
    if (isComplete || startDate === null) setActiveBound('startDate');
  }

  const bounds = (
    <View style={hasLargeText ? styles.boundColumn : styles.boundRow}>
      {BOUNDS.map((bound) => (
        <View key={bound} style={!hasLargeText && styles.halfBound}>
          <DateButton
            label={BOUND_LABELS[bound]}
            hasInlineLabel
            value={value[bound]}
            isActive={isCalendarVisible && bound === activeBound}
            isInvalid={bound === 'endDate' && errorMessage !== undefined}
            onPress={() => handleBoundPress(bound)}
          />
        </View>
      ))}
    </View>
  );
  const error = errorMessage !== undefined && (
    <View style={styles.error}>
      <FieldError message={errorMessage} />
    </View>
  );
  const boundsWithCalendar = (
    <View>
      {bounds}
      <View style={styles.errorSlot}>{error}</View>
      <DatePicker today={today} {...value} onDatePress={handleDatePress} />
    </View>
  );

  if (!hasCompactHeight) return boundsWithCalendar;
  return (
    <View>
      {bounds}
      {isSheetOpen ? (
        <Sheet title={sheetTitle} onClose={() => setIsSheetOpen(false)}>
          {boundsWithCalendar}
        </Sheet>
      ) : (
        error
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  boundColumn: { gap: 8 },
  boundRow: { flexDirection: 'row', gap: GRID_GAP },
  halfBound: { flex: 1 },
  error: { paddingTop: 4 },
  // An error replaces this gap, so that a six-week month still fits a window of height 568.
  errorSlot: { minHeight: 8 },
});
