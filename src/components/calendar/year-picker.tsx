import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { PeriodHeader } from './period-header';
import { PickerCellGrid } from './picker-cell-grid';

const YEARS_PER_PAGE = 12;
/** The index of `selectedYear` on the initial page, unless that page would pass `maxYear`. */
const SELECTED_YEAR_INDEX = 4;

interface YearPickerProps {
  currentYear: number;
  minYear: number;
  maxYear: number;
  selectedYear: number;
  onSelect: (year: number) => void;
}

export function YearPicker({
  currentYear,
  minYear,
  maxYear,
  selectedYear,
  onSelect,
}: YearPickerProps): ReactNode {
  const [firstYear, setFirstYear] = useState(
    Math.min(selectedYear - SELECTED_YEAR_INDEX, maxYear - YEARS_PER_PAGE + 1),
  );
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
      <PickerCellGrid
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
