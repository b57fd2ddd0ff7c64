import { useAtomValue } from 'jotai';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/app-text';
import { DatePickerSheet } from '../../../components/calendar/date-picker-sheet';
import { TextButton } from '../../../components/controls/text-button';
import { ListCard } from '../../../components/layout/card';
import { SectionHeader } from '../../../components/layout/section-header';
import { groupDatesByMonth } from '../../../domain/dates/calendar-month';
import type { LocalDate } from '../../../domain/dates/local-date';
import type { WearSelection } from '../../../domain/wear/wear-selection';
import { todayAtom } from '../../../state/app-store';
import { useWearActions } from '../use-wear-actions';
import { DaySheet } from './day-sheet';
import { WearMonthRow } from './wear-month-row';

const INITIAL_MONTH_COUNT = 3;
const PAGE_MONTH_COUNT = 12;

interface WearHistorySectionProps {
  /** In ascending order. */
  dates: readonly LocalDate[];
  /** What "Add a day" logs. Null hides that action. */
  selection: WearSelection | null;
  footnote?: string;
}

/** The days on which an item or an outfit was worn, by month. Each opens its day sheet. */
export function WearHistorySection({
  dates,
  selection,
  footnote,
}: WearHistorySectionProps): ReactNode {
  const today = useAtomValue(todayAtom);
  const { logWear } = useWearActions();
  const [visibleMonthCount, setVisibleMonthCount] = useState(INITIAL_MONTH_COUNT);
  const [isDatePickerOpen, setIsDatePickerOpen] = useState(false);
  const [openDate, setOpenDate] = useState<LocalDate | null>(null);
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
            <WearMonthRow key={month.monthStart} {...month} onDatePress={setOpenDate} />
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
      {openDate !== null && <DaySheet date={openDate} onClose={() => setOpenDate(null)} />}
      {isDatePickerOpen && selection && (
        <DatePickerSheet
          title="Add a day"
          today={today}
          value={null}
          maxDate={today}
          loggedDates={dates}
          onSelect={(date) => logWear(selection, date)}
          onClose={() => setIsDatePickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ footnote: { marginTop: 8 } });
