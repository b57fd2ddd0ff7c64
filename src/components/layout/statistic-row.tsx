import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatNumber } from '../../domain/text/format-count';
import { AppText } from '../app-text';
import { createThemedStyles } from '../theme/theme';

/** A longer value does not fit in a third of the row. */
const MAX_SHORT_VALUE_LENGTH = 6;

interface Statistic {
  value: string;
  label: string;
}

export function createCountStatistic(
  count: number,
  singular: string,
  plural = `${singular}s`,
): Statistic {
  return { value: formatNumber(count), label: count === 1 ? singular : plural };
}

function isLongValue(value: string): boolean {
  return value.length > MAX_SHORT_VALUE_LENGTH;
}

/** Two to four figures side by side, between horizontal rules. */
export function StatisticRow({ statistics }: { statistics: readonly Statistic[] }): ReactNode {
  const styles = useStyles();
  const valueVariant = statistics.some(({ value }) => isLongValue(value)) ? 'heading' : 'title';
  return (
    <View style={styles.row}>
      {statistics.map(({ value, label }, index) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${value} ${label}`}
          style={[
            styles.cell,
            isLongValue(value) && styles.wideCell,
            index > 0 && styles.dividedCell,
          ]}
        >
          <AppText variant={valueVariant} align="center" maxFontSizeMultiplier={1.3}>
            {value}
          </AppText>
          <AppText
            variant="caption"
            color="textSecondary"
            align="center"
            maxFontSizeMultiplier={1.5}
          >
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    paddingVertical: 12,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  cell: { flexGrow: 1, flexShrink: 1, flexBasis: '33%', paddingHorizontal: 4 },
  // As wide as its value, so that a number never breaks across lines.
  wideCell: { flexShrink: 0, flexBasis: 'auto', minWidth: '33%', maxWidth: '60%' },
  dividedCell: { borderLeftWidth: 1, borderColor: colors.border },
}));
