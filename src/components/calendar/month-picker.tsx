import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { getMonthStart, listMonthStarts } from '../../domain/dates/calendar-month';
import { formatDate } from '../../domain/dates/format-date';
import { getYear, type LocalDate } from '../../domain/dates/local-date';
import { PeriodHeader } from './period-header';
import { PickerCellGrid } from './picker-cell-grid';
import { YearPicker } from './year-picker';

export const DEFAULT_MIN_DATE = '1900-01-01';
export const DEFAULT_MAX_DATE = '2199-12-31';

export interface DateLimitProps {
  today: LocalDate;
  minDate?: LocalDate;
  maxDate?: LocalDate;
}

interface MonthPickerProps extends DateLimitProps {
  selectedMonthStart: LocalDate;
  onSelect: (monthStart: LocalDate) => void;
}

/** The months of one year. Its title switches to a page of years. */
export function MonthPicker({
  today,
  minDate = DEFAULT_MIN_DATE,
  maxDate = DEFAULT_MAX_DATE,
  selectedMonthStart,
  onSelect,
}: MonthPickerProps): ReactNode {
  const [year, setYear] = useState(getYear(selectedMonthStart));
  const [isYearPickerOpen, setIsYearPickerOpen] = useState(false);
  const minYear = getYear(minDate);
  const maxYear = getYear(maxDate);

  if (isYearPickerOpen) {
    return (
      <YearPicker
        currentYear={getYear(today)}
        minYear={minYear}
        maxYear={maxYear}
        selectedYear={year}
        onSelect={(selectedYear) => {
          setYear(selectedYear);
          setIsYearPickerOpen(false);
        }}
      />
    );
  }
  return (
    <View>
      <PeriodHeader
        title={String(year)}
        titleAction={{ label: 'choose a year', onPress: () => setIsYearPickerOpen(true) }}
        periodName="year"
        hasPrevious={year > minYear}
        hasNext={year < maxYear}
        onShift={(offset) => setYear(year + offset)}
      />
      <PickerCellGrid
        cells={listMonthStarts(year).map((monthStart) => ({
          text: formatDate(monthStart, 'MMM'),
          accessibilityLabel: formatDate(monthStart, 'MMMM yyyy'),
          isSelected: monthStart === selectedMonthStart,
          isCurrent: monthStart === getMonthStart(today),
          isDisabled: monthStart < getMonthStart(minDate) || monthStart > maxDate,
          onPress: () => onSelect(monthStart),
        }))}
      />
    </View>
  );
}
