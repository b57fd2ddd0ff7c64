import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getMonthStart, listMonthStarts } from '../../domain/dates/calendar-month';
import { formatDate } from '../../domain/dates/format-date';
import { getYear, type LocalDate } from '../../domain/dates/local-date';
import { PeriodHeader } from './period-header';
import { PickerCell, type PickerCellProps } from './picker-cell';

export const DEFAULT_MIN_DATE = '1900-01-01';
export const DEFAULT_MAX_DATE = '2199-12-31';

const YEARS_PER_PAGE = 12;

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
      <CellGrid
        cells={listMonthStarts(year).map((monthStart) => ({
          text: formatDate(monthStart, 'MMMM'),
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

interface YearPickerProps {
  currentYear: number;
  minYear: number;
  maxYear: number;
  selectedYear: number;
  onSelect: (year: number) => void;
}

function YearPicker({
  currentYear,
  minYear,
  maxYear,
  selectedYear,
  onSelect,
}: YearPickerProps): ReactNode {
  const [firstYear, setFirstYear] = useState(selectedYear - (selectedYear % YEARS_PER_PAGE));
  const lastYear = firstYear + YEARS_PER_PAGE - 1;
  const years = Array.from({ length: YEARS_PER_PAGE }, (_year, index) => firstYear + index);

  return (
    <View>
      <PeriodHeader
        title={`${firstYear}–${lastYear}`}
        titleAction={{ label: 'back to months', onPress: () => onSelect(selectedYear) }}
        periodName="years"
        hasPrevious={firstYear > minYear}
        hasNext={lastYear < maxYear}
        onShift={(offset) => setFirstYear(firstYear + offset * YEARS_PER_PAGE)}
      />
      <CellGrid
        cells={years.map((year) => ({
          text: String(year),
          accessibilityLabel: String(year),
          isSelected: year === selectedYear,
          isCurrent: year === currentYear,
          isDisabled: year < minYear || year > maxYear,
          onPress: () => onSelect(year),
        }))}
      />
    </View>
  );
}

function CellGrid({ cells }: { cells: readonly PickerCellProps[] }): ReactNode {
  return (
    <View style={styles.grid}>
      {cells.map((cell) => (
        <View key={cell.text} style={styles.cell}>
          <PickerCell {...cell} isWide />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: '33.3%', paddingVertical: 12 },
});
