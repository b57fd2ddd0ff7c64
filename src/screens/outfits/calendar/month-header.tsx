import { useAtomValue } from 'jotai';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/app-text';
import { DatePickerSheet } from '../../../components/calendar/date-picker-sheet';
import { IconButton } from '../../../components/controls/icon-button';
import { TextButton } from '../../../components/controls/text-button';
import { Touchable } from '../../../components/controls/touchable';
import { Icon } from '../../../components/icon';
import { MIN_TOUCH_SIZE } from '../../../components/theme/tokens';
import type { LocalDate } from '../../../domain/dates/local-date';
import { getMonthStart, shiftMonth } from '../../../domain/wear/calendar-month';
import { formatMonthTitle } from '../../../domain/wear/format-day';
import { todayAtom } from '../../../state/app-store';

export interface MonthSelectionProps {
  monthStart: LocalDate;
  onMonthChange: (monthStart: LocalDate) => void;
}

export function MonthHeader({ monthStart, onMonthChange }: MonthSelectionProps): ReactNode {
  const today = useAtomValue(todayAtom);
  const [isDatePickerOpen, setIsDatePickerOpen] = useState(false);
  const currentMonthStart = getMonthStart(today);
  const title = formatMonthTitle(monthStart, today);

  return (
    <View style={styles.header}>
      <Touchable
        aria-label={`${title}, go to a date`}
        onPress={() => setIsDatePickerOpen(true)}
        style={styles.titleButton}
      >
        <AppText
          variant="heading"
          aria-live="polite"
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          {title}
        </AppText>
        <Icon icon={ChevronDown} size={16} color="textSecondary" />
      </Touchable>
      {monthStart !== currentMonthStart && (
        <TextButton label="Today" onPress={() => onMonthChange(currentMonthStart)} />
      )}
      <IconButton
        icon={ChevronLeft}
        label="Previous month"
        variant="plain"
        onPress={() => onMonthChange(shiftMonth(monthStart, -1))}
      />
      <IconButton
        icon={ChevronRight}
        label="Next month"
        variant="plain"
        onPress={() => onMonthChange(shiftMonth(monthStart, 1))}
      />
      {isDatePickerOpen && (
        <DatePickerSheet
          title="Go to a date"
          today={today}
          value={monthStart === currentMonthStart ? today : monthStart}
          onSelect={(date) => onMonthChange(getMonthStart(date))}
          onClose={() => setIsDatePickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { marginRight: -12, flexDirection: 'row', alignItems: 'center' },
  titleButton: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
  },
  title: { flexShrink: 1 },
});
