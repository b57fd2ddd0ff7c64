import { useRouter } from 'expo-router';
import { useAtomValue } from 'jotai';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScreenScrollView } from '../../../components/layout/screen';
import type { LocalDate } from '../../../domain/dates/local-date';
import { todayAtom } from '../../../state/app-store';
import { TodayPlans } from '../today-plans';
import { DaySheet } from './day-sheet';
import { MonthHeader, type MonthSelectionProps } from './month-header';
import { TodaySummary } from './today-summary';
import { WearMonthGrid } from './wear-month-grid';

export function WearCalendar({ monthStart, onMonthChange }: MonthSelectionProps): ReactNode {
  const router = useRouter();
  const today = useAtomValue(todayAtom);
  const [openDate, setOpenDate] = useState<LocalDate | null>(null);
  // The header responds to each press at once, and a further press interrupts the grid's render.
  const deferredMonthStart = useDeferredValue(monthStart);

  function openWearLog(date: LocalDate): void {
    router.navigate({ pathname: '/wear/log', params: { date } });
  }

  function handleDayPress(date: LocalDate, hasRecords: boolean): void {
    if (hasRecords) setOpenDate(date);
    else openWearLog(date);
  }

  return (
    <ScreenScrollView contentContainerStyle={styles.content}>
      <TodayPlans />
      <View>
        <MonthHeader monthStart={monthStart} onMonthChange={onMonthChange} />
        <WearMonthGrid monthStart={deferredMonthStart} onDayPress={handleDayPress} />
      </View>
      <TodaySummary onOpen={() => setOpenDate(today)} onLog={() => openWearLog(today)} />
      {openDate !== null && (
        <DaySheet
          date={openDate}
          onAdd={() => openWearLog(openDate)}
          onClose={() => setOpenDate(null)}
        />
      )}
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({ content: { paddingTop: 0, paddingBottom: 12, gap: 10 } });
