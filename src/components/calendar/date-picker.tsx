import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import DateTimePicker, { type CalendarComponents, type DateType } from 'react-native-ui-datepicker';

import { toLocalDate, type LocalDate } from '../../domain/dates/local-date';
import { useServices } from '../../services/services';
import { AppText } from '../app-text';
import { Touchable } from '../controls/touchable';
import { Icon } from '../icon';
import { createThemedStyles } from '../theme/theme';
import { MIN_TOUCH_SIZE, RADII } from '../theme/tokens';

const WEEKDAYS_HEIGHT = 28;
const MAX_WEEK_COUNT = 6;
const CELL_SIZE = 40;
const MAX_FONT_SCALE = 1.3;

export interface DatePickerProps {
  today: LocalDate;
  /** The selected day, or the first day of the selected range. Its month is shown on mount. */
  startDate: LocalDate | null;
  endDate?: LocalDate | null;
  minDate?: LocalDate;
  maxDate?: LocalDate;
  onDatePress: (date: LocalDate) => void;
}

/** The library emits Date and Day.js values, both in the device time zone. */
function convertPickerDate(date: NonNullable<DateType>): LocalDate {
  return toLocalDate(new Date(date.valueOf()));
}

/** A month grid with month and year selectors. The parent decides what a pressed day selects. */
export function DatePicker({
  today,
  startDate,
  endDate = null,
  minDate,
  maxDate,
  onDatePress,
}: DatePickerProps): ReactNode {
  const pickerStyles = usePickerStyles();
  const { operatingSystem } = useServices();

  // DateTimePicker keeps the `onChange` of its first render.
  const onDatePressRef = useRef(onDatePress);
  useEffect(() => {
    onDatePressRef.current = onDatePress;
  });

  const components: CalendarComponents = {
    ...STATIC_COMPONENTS,
    Day: (day) => {
      const date = convertPickerDate(day.date);
      const isSelected = date === startDate || date === endDate;
      return <Cell text={day.text} isSelected={isSelected} isToday={date === today} />;
    },
  };

  // With a complete range and `allowRangeReset`, every pressed day is emitted as `startDate`.
  return (
    <DateTimePicker
      mode="range"
      allowRangeReset
      startDate={startDate ?? endDate ?? today}
      endDate={endDate ?? startDate ?? today}
      onChange={(range) => {
        if (range.startDate) onDatePressRef.current(convertPickerDate(range.startDate));
      }}
      minDate={minDate}
      maxDate={maxDate}
      firstDayOfWeek={operatingSystem.getRegion().firstWeekday}
      navigationPosition="right"
      weekdaysHeight={WEEKDAYS_HEIGHT}
      containerHeight={WEEKDAYS_HEIGHT + MAX_WEEK_COUNT * MIN_TOUCH_SIZE}
      components={components}
      styles={pickerStyles}
    />
  );
}

interface CellProps {
  text: string;
  isSelected: boolean;
  isToday?: boolean;
  isWide?: boolean;
}

function Cell({ text, isSelected, isToday = false, isWide = false }: CellProps): ReactNode {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.cell,
        isWide && styles.wideCell,
        isToday && styles.todayCell,
        isSelected && styles.selectedCell,
      ]}
    >
      <AppText
        variant={isSelected || isToday ? 'bodyStrong' : 'body'}
        color={isSelected ? 'textInverse' : 'textPrimary'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {text}
      </AppText>
    </View>
  );
}

interface SelectorProps {
  text: string;
  label: string;
  isOpen: boolean;
  onPress: () => void;
}

function Selector({ text, label, isOpen, onPress }: SelectorProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={`${label}, ${text}`}
      aria-expanded={isOpen}
      onPress={onPress}
      style={styles.selector}
    >
      <AppText variant="bodyStrong" maxFontSizeMultiplier={1.1}>
        {text}
      </AppText>
      <Icon icon={ChevronDown} size={16} color="textSecondary" />
    </Touchable>
  );
}

const STATIC_COMPONENTS: CalendarComponents = {
  IconPrev: <Icon icon={ChevronLeft} />,
  IconNext: <Icon icon={ChevronRight} />,
  MonthSelector: (props) => <Selector {...props} label="Month" />,
  YearSelector: ({ year, yearRange, isOpen, onPress }) => (
    <Selector text={isOpen ? yearRange : year} label="Year" isOpen={isOpen} onPress={onPress} />
  ),
  Month: (month) => <Cell text={month.name.short} isSelected={month.isSelected} isWide />,
  Year: (year) => <Cell text={year.text} isSelected={year.isActivated} isWide />,
  Weekday: (weekday) => (
    <AppText variant="captionMedium" color="textSecondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
      {weekday.name.min}
    </AppText>
  ),
};

const useStyles = createThemedStyles((colors) => ({
  cell: {
    width: CELL_SIZE,
    height: CELL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  wideCell: { width: 2 * CELL_SIZE },
  todayCell: { borderWidth: 1.5, borderColor: colors.accent },
  selectedCell: { backgroundColor: colors.accent },
  selector: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: 2 },
}));

const NAVIGATION_BUTTON_STYLE = {
  width: MIN_TOUCH_SIZE,
  height: MIN_TOUCH_SIZE,
  alignItems: 'center',
  justifyContent: 'center',
} as const;

const usePickerStyles = createThemedStyles((colors) => ({
  header: { paddingVertical: 0 },
  button_prev: NAVIGATION_BUTTON_STYLE,
  button_next: NAVIGATION_BUTTON_STYLE,
  range_fill: {
    marginVertical: (MIN_TOUCH_SIZE - CELL_SIZE) / 2,
    backgroundColor: colors.accentBackground,
  },
  disabled: { opacity: 0.3 },
}));
