import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { DAYS_PER_WEEK, listMonthWeeks, listWeekdayNames } from '../../domain/dates/calendar-month';
import type { LocalDate } from '../../domain/dates/local-date';
import { useServices } from '../../services/services';
import { AppText } from '../app-text';
import { MIN_TOUCH_SIZE, SCREEN_MARGIN } from '../theme/tokens';

/** The space between a cell's touch target and its visible shape. */
export const CELL_PADDING = 2;

interface MonthGridProps {
  monthStart: LocalDate;
  renderDay: (date: LocalDate, cellWidth: number, columnIndex: number) => ReactNode;
}

/** The weeks of one month, from the region's first weekday. Its parent has the screen margins. */
export function MonthGrid({ monthStart, renderDay }: MonthGridProps): ReactNode {
  const { firstWeekday } = useServices().operatingSystem.getRegion();
  const gridWidth = useWindowDimensions().width - 2 * (SCREEN_MARGIN - CELL_PADDING);
  const cellWidth = Math.max(MIN_TOUCH_SIZE, gridWidth / DAYS_PER_WEEK);

  return (
    <View style={styles.grid}>
      <View aria-hidden style={[styles.week, styles.weekdayNames]}>
        {listWeekdayNames(firstWeekday).map((name) => (
          <AppText
            key={name}
            variant="caption"
            color="textSecondary"
            align="center"
            maxFontSizeMultiplier={1.3}
            style={{ width: cellWidth }}
          >
            {name.charAt(0)}
          </AppText>
        ))}
      </View>
      {listMonthWeeks(monthStart, firstWeekday).map((week, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {week.map((date, columnIndex) => (
            <View key={columnIndex} style={{ width: cellWidth }}>
              {date !== null && renderDay(date, cellWidth, columnIndex)}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // On a narrow screen, seven touch targets need part of the screen margins.
  grid: { marginHorizontal: -SCREEN_MARGIN, alignItems: 'center' },
  week: { flexDirection: 'row' },
  weekdayNames: { paddingBottom: 2 },
});
