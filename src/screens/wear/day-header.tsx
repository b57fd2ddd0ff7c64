import { useAtomValue } from 'jotai';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/app-text';
import { DatePickerSheet } from '../../components/calendar/date-picker-sheet';
import { IconButton } from '../../components/controls/icon-button';
import { Touchable } from '../../components/controls/touchable';
import { Icon } from '../../components/icon';
import { TopBar } from '../../components/layout/top-bar';
import { useChangeAnnouncement } from '../../components/use-announcement';
import { useGoBack } from '../../components/use-go-back';
import { useIsNarrowWindow } from '../../components/use-is-narrow-window';
import { addDays, type LocalDate } from '../../domain/dates/local-date';
import { formatDayTitle } from '../../domain/wear/format-day';
import { todayAtom } from '../../state/app-store';

interface DayHeaderProps {
  caption: string;
  date: LocalDate;
  minDate?: LocalDate;
  maxDate?: LocalDate;
  onDateChange: (date: LocalDate) => void;
}

/** The top bar of the wear screens: a close button, and the day with its controls. */
export function DayHeader({
  caption,
  date,
  minDate,
  maxDate,
  onDateChange,
}: DayHeaderProps): ReactNode {
  const goBack = useGoBack();
  const today = useAtomValue(todayAtom);
  const [isDatePickerOpen, setIsDatePickerOpen] = useState(false);
  const isNarrowWindow = useIsNarrowWindow();
  const dayTitle = formatDayTitle(date, today);
  useChangeAnnouncement(dayTitle);
  // The date of an overdue plan is before `minDate`.
  const nextDate = minDate !== undefined && date < minDate ? minDate : addDays(date, 1);

  return (
    <TopBar>
      <IconButton icon={X} label="Close" onPress={goBack} />
      <Touchable
        aria-label={`${caption}, ${dayTitle}`}
        accessibilityHint="Changes the day"
        onPress={() => setIsDatePickerOpen(true)}
        style={styles.dayButton}
      >
        <AppText
          variant="caption"
          color="textSecondary"
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
        >
          {caption}
        </AppText>
        <View style={styles.titleRow}>
          <AppText
            variant="heading"
            maxFontSizeMultiplier={1.2}
            style={[styles.title, isNarrowWindow && styles.narrowTitle]}
          >
            {dayTitle}
          </AppText>
          {!isNarrowWindow && <Icon icon={ChevronDown} size={16} color="textSecondary" />}
        </View>
      </Touchable>
      <IconButton
        icon={ChevronLeft}
        label="Previous day"
        isRepeatable
        isDisabled={minDate !== undefined && date <= minDate}
        onPress={() => onDateChange(addDays(date, -1))}
      />
      <IconButton
        icon={ChevronRight}
        label="Next day"
        isRepeatable
        isDisabled={maxDate !== undefined && date >= maxDate}
        onPress={() => onDateChange(nextDate)}
      />
      {isDatePickerOpen && (
        <DatePickerSheet
          title="Choose a day"
          today={today}
          value={date}
          minDate={minDate}
          maxDate={maxDate}
          onSelect={onDateChange}
          onClose={() => setIsDatePickerOpen(false)}
        />
      )}
    </TopBar>
  );
}

const styles = StyleSheet.create({
  dayButton: { flex: 1, alignSelf: 'stretch', paddingLeft: 4 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  title: { flexShrink: 1 },
  narrowTitle: { fontSize: 17 },
});
