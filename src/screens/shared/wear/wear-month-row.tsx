import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/app-text';
import { Touchable } from '../../../components/controls/touchable';
import { createThemedStyles } from '../../../components/theme/theme';
import { MIN_TOUCH_SIZE, RADII } from '../../../components/theme/tokens';
import { formatDate } from '../../../domain/dates/format-date';
import { getDayOfMonth, getYear, type LocalDate } from '../../../domain/dates/local-date';

interface WearMonthRowProps {
  monthStart: LocalDate;
  dates: readonly LocalDate[];
  onDatePress: (date: LocalDate) => void;
}

/** One month of a wear history, with a button for each of `dates`. */
export function WearMonthRow({ monthStart, dates, onDatePress }: WearMonthRowProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View aria-hidden style={styles.monthName}>
        <AppText variant="smallMedium" maxFontSizeMultiplier={1.3}>
          {formatDate(monthStart, 'MMM')}
        </AppText>
        <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3}>
          {getYear(monthStart)}
        </AppText>
      </View>
      <View style={styles.days}>
        {dates.map((date) => (
          <Touchable
            key={date}
            aria-label={formatDate(date, 'MMMM d, yyyy')}
            onPress={() => onDatePress(date)}
            style={styles.touchTarget}
          >
            <View style={styles.day}>
              <AppText variant="smallMedium" color="accent" maxFontSizeMultiplier={1.3}>
                {getDayOfMonth(date)}
              </AppText>
            </View>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { paddingVertical: 6, flexDirection: 'row', alignItems: 'flex-start' },
  monthName: { minWidth: 50, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  days: { flex: 1, flexDirection: 'row', flexWrap: 'wrap' },
  touchTarget: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, padding: 4 },
  day: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.accentBackground,
  },
}));
