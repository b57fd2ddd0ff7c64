import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { DAYS_PER_WEEK, getMonthStart, shiftMonth } from '../../domain/dates/calendar-month';
import { formatDate } from '../../domain/dates/format-date';
import { getDayOfMonth, type LocalDate } from '../../domain/dates/local-date';
import { joinLabelParts } from '../accessibility-label';
import { createThemedStyles } from '../theme/theme';
import { MIN_TOUCH_SIZE, RADII } from '../theme/tokens';
import { CELL_PADDING, MonthGrid } from './month-grid';
import {
  DEFAULT_MAX_DATE,
  DEFAULT_MIN_DATE,
  MonthPicker,
  type DateLimitProps,
} from './month-picker';
import { PeriodHeader } from './period-header';
import { PickerCell } from './picker-cell';

/** The title and the weekday names at their largest text size. */
const HEADER_HEIGHT = 70;
const MAX_WEEK_COUNT = 6;
/** Aligns the rounded end of the range background with the circle of a selected day. */
const WEEK_EDGE_INSET = 5;

interface DatePickerProps extends DateLimitProps {
  /** The selected day, or the first day of the selected range. Its month is shown on mount. */
  startDate: LocalDate | null;
  endDate?: LocalDate | null;
  /** Highlighted, and labeled "logged". */
  loggedDates?: readonly LocalDate[];
  onDatePress: (date: LocalDate) => void;
}

/** A month of days whose title opens a `MonthPicker`. The parent decides what a press selects. */
export function DatePicker({
  today,
  minDate = DEFAULT_MIN_DATE,
  maxDate = DEFAULT_MAX_DATE,
  startDate,
  endDate = null,
  loggedDates = [],
  onDatePress,
}: DatePickerProps): ReactNode {
  const styles = useStyles();
  const [monthStart, setMonthStart] = useState(getMonthStart(startDate ?? today));
  const [isMonthPickerOpen, setIsMonthPickerOpen] = useState(false);
  const hasRange = startDate !== null && endDate !== null && startDate < endDate;

  function renderDay(date: LocalDate, _cellWidth: number, columnIndex: number): ReactNode {
    const fullDate = formatDate(date, 'EEEE, MMMM d, yyyy');
    const isLogged = loggedDates.includes(date);
    return (
      <>
        {hasRange && date >= startDate && date <= endDate && (
          <View
            style={[
              styles.rangeBackground,
              columnIndex === 0 && styles.weekStart,
              columnIndex === DAYS_PER_WEEK - 1 && styles.weekEnd,
              date === startDate && styles.rangeStart,
              date === endDate && styles.rangeEnd,
            ]}
          />
        )}
        <PickerCell
          text={String(getDayOfMonth(date))}
          accessibilityLabel={joinLabelParts(
            fullDate,
            date === today && 'today',
            isLogged && 'logged',
          )}
          isSelected={date === startDate || date === endDate}
          isCurrent={date === today}
          isHighlighted={isLogged}
          isDisabled={date < minDate || date > maxDate}
          onPress={() => onDatePress(date)}
        />
      </>
    );
  }

  return (
    <View style={styles.picker}>
      {isMonthPickerOpen ? (
        <MonthPicker
          today={today}
          minDate={minDate}
          maxDate={maxDate}
          selectedMonthStart={monthStart}
          onSelect={(selectedMonthStart) => {
            setMonthStart(selectedMonthStart);
            setIsMonthPickerOpen(false);
          }}
        />
      ) : (
        <>
          <PeriodHeader
            title={formatDate(monthStart, 'MMMM yyyy')}
            titleAction={{ label: 'choose a month', onPress: () => setIsMonthPickerOpen(true) }}
            periodName="month"
            hasPrevious={monthStart > minDate}
            hasNext={monthStart < getMonthStart(maxDate)}
            onShift={(offset) => setMonthStart(shiftMonth(monthStart, offset))}
          />
          <MonthGrid monthStart={monthStart} renderDay={renderDay} />
        </>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // A constant height keeps the arrows in one position inside a bottom sheet.
  picker: { minHeight: HEADER_HEIGHT + MAX_WEEK_COUNT * MIN_TOUCH_SIZE },
  rangeBackground: {
    position: 'absolute',
    top: CELL_PADDING,
    bottom: CELL_PADDING,
    left: 0,
    right: 0,
    backgroundColor: colors.accentBackground,
  },
  weekStart: {
    left: WEEK_EDGE_INSET,
    borderTopLeftRadius: RADII.pill,
    borderBottomLeftRadius: RADII.pill,
  },
  weekEnd: {
    right: WEEK_EDGE_INSET,
    borderTopRightRadius: RADII.pill,
    borderBottomRightRadius: RADII.pill,
  },
  rangeStart: { left: '50%' },
  rangeEnd: { right: '50%' },
}));
