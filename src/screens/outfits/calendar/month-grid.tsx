import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../../components/app-text';
import { MIN_TOUCH_SIZE, SCREEN_MARGIN } from '../../../components/theme/tokens';
import type { LocalDate } from '../../../domain/dates/local-date';
import {
  DAYS_PER_WEEK,
  listMonthWeeks,
  listWeekdayNames,
} from '../../../domain/wear/calendar-month';
import { findLargestRecord } from '../../../domain/wear/wear-entry';
import { useServices } from '../../../services/services';
import { todayAtom } from '../../../state/app-store';
import { plannedOutfitsAtom, wearStatisticsAtom } from '../../../state/wardrobe-atoms';
import { CELL_PADDING, DayCell } from './day-cell';

interface MonthGridProps {
  monthStart: LocalDate;
  onDayPress: (date: LocalDate, hasRecords: boolean) => void;
}

export function MonthGrid({ monthStart, onDayPress }: MonthGridProps): ReactNode {
  const today = useAtomValue(todayAtom);
  const { entriesByDate } = useAtomValue(wearStatisticsAtom);
  const plannedOutfits = useAtomValue(plannedOutfitsAtom);
  const { firstWeekday } = useServices().operatingSystem.getRegion();
  const gridWidth = useWindowDimensions().width - 2 * (SCREEN_MARGIN - CELL_PADDING);
  const cellWidth = Math.max(MIN_TOUCH_SIZE, gridWidth / DAYS_PER_WEEK);

  function renderDay(date: LocalDate | null, columnIndex: number): ReactNode {
    if (date === null) return <View key={columnIndex} style={{ width: cellWidth }} />;
    const wearEntries = entriesByDate.get(date) ?? [];
    const plans = plannedOutfits.filter((plan) => plan.date === date);
    return (
      <DayCell
        key={columnIndex}
        date={date}
        width={cellWidth}
        isToday={date === today}
        wearEntryCount={wearEntries.length}
        planCount={plans.length}
        coverRecord={findLargestRecord(wearEntries) ?? findLargestRecord(plans)}
        onPress={onDayPress}
      />
    );
  }

  return (
    <View style={styles.grid}>
      <View aria-hidden style={styles.week}>
        {listWeekdayNames(firstWeekday).map((name) => (
          <AppText
            key={name}
            variant="caption"
            color="textSecondary"
            align="center"
            style={{ width: cellWidth }}
          >
            {name.charAt(0)}
          </AppText>
        ))}
      </View>
      {listMonthWeeks(monthStart, firstWeekday).map((week, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {week.map(renderDay)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // On a narrow screen, seven touch targets need part of the screen margins.
  grid: { marginHorizontal: -SCREEN_MARGIN, alignItems: 'center' },
  week: { flexDirection: 'row' },
});
