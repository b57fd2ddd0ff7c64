import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatNumber } from '../../domain/text/format-count';
import { AppText } from '../app-text';
import { createThemedStyles } from '../theme/theme';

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

/** Two or three figures side by side, between horizontal rules. */
export function StatisticRow({ statistics }: { statistics: readonly Statistic[] }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {statistics.map(({ value, label }, index) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${value} ${label}`}
          style={[styles.cell, index > 0 && styles.dividedCell]}
        >
          <AppText variant="title" align="center" maxFontSizeMultiplier={1.3}>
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
  cell: { flex: 1, paddingHorizontal: 4 },
  dividedCell: { borderLeftWidth: 1, borderColor: colors.border },
}));
