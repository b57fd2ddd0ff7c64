import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/app-text';
import { ArcGauge } from '../../components/arc-gauge';
import { Touchable } from '../../components/controls/touchable';
import { useCardContentWidth } from '../../components/layout/card';
import type { WearPeriod } from '../../domain/insights/insights';
import { formatCount } from '../../domain/text/format-count';
import { formatPercent } from '../../domain/text/format-percent';
import { MAX_CHART_FONT_SCALE } from './chart-options';
import { InsightCard } from './insight-card';

const MAX_GAUGE_SIZE = 88;
const MIN_GAUGE_GAP = 10;
const FONT_SIZE_FRACTION = 0.24;

interface WearPeriodsCardProps {
  periods: readonly WearPeriod[];
  totalItemCount: number;
}

export function WearPeriodsCard({ periods, totalItemCount }: WearPeriodsCardProps): ReactNode {
  const router = useRouter();
  const size = Math.min(useCardContentWidth() / periods.length - MIN_GAUGE_GAP, MAX_GAUGE_SIZE);
  return (
    <InsightCard title="Closet in use" subtitle="How much of it you've worn lately">
      <View style={styles.row}>
        {periods.map(({ dayCount, usages }) => {
          const fraction = usages.length / totalItemCount;
          const periodText = formatCount(dayCount, 'day');
          const countText = formatCount(usages.length, 'item');
          return (
            <Touchable
              key={dayCount}
              aria-label={`${formatPercent(fraction)}, ${periodText}, ${countText} worn`}
              onPress={() => router.navigate(`/insights/worn?dayCount=${dayCount}`)}
              style={styles.period}
            >
              <ArcGauge
                fraction={fraction}
                text={formatPercent(fraction)}
                size={size}
                fontSize={size * FONT_SIZE_FRACTION}
              />
              <AppText
                variant="smallMedium"
                align="center"
                maxFontSizeMultiplier={MAX_CHART_FONT_SCALE}
                style={styles.periodLabel}
              >
                {periodText}
              </AppText>
              <AppText
                variant="captionMedium"
                color="accent"
                align="center"
                maxFontSizeMultiplier={MAX_CHART_FONT_SCALE}
              >
                {countText}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </InsightCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingTop: 4 },
  period: { flex: 1, alignItems: 'center' },
  periodLabel: { marginTop: 6 },
});
