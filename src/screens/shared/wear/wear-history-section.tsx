import { useAtomValue } from 'jotai';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/app-text';
import { DatePickerSheet } from '../../../components/calendar/date-picker-sheet';
import { TextButton } from '../../../components/controls/text-button';
import { ListCard } from '../../../components/layout/card';
import { SectionHeader } from '../../../components/layout/section-header';
import { createThemedStyles } from '../../../components/theme/theme';
import { RADII } from '../../../components/theme/tokens';
import { groupDatesByMonth } from '../../../domain/dates/calendar-month';
import { formatDate } from '../../../domain/dates/format-date';
import { getDayOfMonth, type LocalDate } from '../../../domain/dates/local-date';
import type { WearSelection } from '../../../domain/wear/wear-selection';
import { todayAtom } from '../../../state/app-store';
import { useWearActions } from '../use-wear-actions';

const INITIAL_MONTH_COUNT = 3;
const PAGE_MONTH_COUNT = 12;
const DAY_SIZE = 29;

interface WearHistorySectionProps {
  /** In ascending order. */
  dates: readonly LocalDate[];
  /** What "Add a day" logs. Null hides that action. */
  selection: WearSelection | null;
  footnote?: string;
}

/** The days on which an item or an outfit was worn, by month. */
export function WearHistorySection({
  dates,
  selection,
  footnote,
}: WearHistorySectionProps): ReactNode {
  const styles = useStyles();
  const today = useAtomValue(todayAtom);
  const { logWear } = useWearActions();
  const [visibleMonthCount, setVisibleMonthCount] = useState(INITIAL_MONTH_COUNT);
  const [isDatePickerOpen, setIsDatePickerOpen] = useState(false);
  const months = groupDatesByMonth(dates);
  const addAction = { label: 'Add a day', onPress: () => setIsDatePickerOpen(true) };

  return (
    <View>
      <SectionHeader title="Wear history" action={selection ? addAction : undefined} />
      {months.length === 0 ? (
        <AppText color="textSecondary">No days logged yet.</AppText>
      ) : (
        <ListCard>
          {months.slice(0, visibleMonthCount).map((month) => (
            <MonthRow key={month.monthStart} {...month} />
          ))}
          {months.length > visibleMonthCount && (
            <TextButton
              label="Show earlier months"
              onPress={() => setVisibleMonthCount(visibleMonthCount + PAGE_MONTH_COUNT)}
            />
          )}
        </ListCard>
      )}
      {footnote !== undefined && (
        <AppText variant="caption" color="textSecondary" style={styles.footnote}>
          {footnote}
        </AppText>
      )}
      {isDatePickerOpen && selection && (
        <DatePickerSheet
          title="Add a day"
          today={today}
          value={null}
          maxDate={today}
          onSelect={(date) => logWear(selection, date)}
          onClose={() => setIsDatePickerOpen(false)}
        />
      )}
    </View>
  );
}

function MonthRow({
  monthStart,
  dates,
}: {
  monthStart: LocalDate;
  dates: readonly LocalDate[];
}): ReactNode {
  const styles = useStyles();
  const days = dates.map(getDayOfMonth);
  return (
    <View
      accessible
      role="group"
      aria-label={`${formatDate(monthStart, 'MMMM yyyy')}: ${days.join(', ')}`}
      style={styles.monthRow}
    >
      <View style={styles.monthName}>
        <AppText variant="smallMedium" maxFontSizeMultiplier={1.5}>
          {formatDate(monthStart, 'MMM yyyy')}
        </AppText>
      </View>
      <View style={styles.days}>
        {days.map((day) => (
          <View key={day} style={styles.day}>
            <AppText variant="captionMedium" color="accent" maxFontSizeMultiplier={1.3}>
              {day}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  monthRow: { paddingVertical: 11, flexDirection: 'row', alignItems: 'flex-start', gap: 8 },
  monthName: { minWidth: '30%', minHeight: DAY_SIZE, justifyContent: 'center' },
  days: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: 4 },
  day: {
    minWidth: DAY_SIZE,
    minHeight: DAY_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.accentBackground,
  },
  footnote: { marginTop: 8 },
}));
