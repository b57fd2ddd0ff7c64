import { useRouter } from 'expo-router';
import { useAtomValue } from 'jotai';
import { useDeferredValue, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScreenScrollView } from '../../../components/layout/screen';
import type { LocalDate } from '../../../domain/dates/local-date';
import { todayAtom } from '../../../state/app-store';
import { DuePlanPrompts, type DayOpenProps } from '../due-plan-prompts';
import { MonthHeader, type MonthSelectionProps } from './month-header';
import { TodaySummary } from './today-summary';
import { WearMonthGrid } from './wear-month-grid';

export function WearCalendar({
  monthStart,
  onMonthChange,
  onDayOpen,
}: MonthSelectionProps & DayOpenProps): ReactNode {
  const router = useRouter();
  const today = useAtomValue(todayAtom);
  // The header responds to each press at once, and a further press interrupts the grid's render.
  const deferredMonthStart = useDeferredValue(monthStart);

  function openWearLog(date: LocalDate): void {
    router.navigate({ pathname: '/wear/log', params: { date } });
  }

  function handleDayPress(date: LocalDate, hasRecords: boolean): void {
    if (hasRecords) onDayOpen(date);
    else openWearLog(date);
  }

  return (
    <ScreenScrollView contentContainerStyle={styles.content}>
      <DuePlanPrompts onDayOpen={onDayOpen} />
      <View>
        <MonthHeader monthStart={monthStart} onMonthChange={onMonthChange} />
        <WearMonthGrid monthStart={deferredMonthStart} onDayPress={handleDayPress} />
      </View>
      <TodaySummary onOpen={() => onDayOpen(today)} onLog={() => openWearLog(today)} />
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({ content: { paddingTop: 0, paddingBottom: 12, gap: 8 } });
