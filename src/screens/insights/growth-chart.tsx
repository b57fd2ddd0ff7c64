import { LinearGradient, vec } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Area, CartesianChart, Line, Scatter } from 'victory-native';

import { useCardContentWidth } from '../../components/layout/card';
import { useTheme } from '../../components/theme/theme';
import { sumValues } from '../../domain/collections/sum-values';
import { formatDate } from '../../domain/dates/format-date';
import type { MonthCount } from '../../domain/insights/distributions';
import { formatCount } from '../../domain/text/format-count';
import { ChartEntrance } from './chart-entrance';
import { useChartFont } from './chart-options';
import { InsightCard } from './insight-card';

const CHART_HEIGHT = 168;
const LABELED_MONTH_INTERVAL = 3;
const Y_TICK_COUNT = 4;

export function GrowthChart({ monthCounts }: { monthCounts: readonly MonthCount[] }): ReactNode {
  const totalItemCount = sumValues(monthCounts.map(({ itemCount }) => itemCount));
  const monthDescriptions = monthCounts.map(
    ({ firstDate, itemCount }) => `${formatDate(firstDate, 'MMMM yyyy')}: ${itemCount}`,
  );
  return (
    <InsightCard
      title="Closet growth"
      subtitle={`${formatCount(totalItemCount, 'item')} added in the last ${monthCounts.length} months`}
    >
      <View
        accessible
        role="img"
        aria-label={`Items added per month. ${monthDescriptions.join(', ')}`}
      >
        <GrowthLine monthCounts={monthCounts} />
      </View>
    </InsightCard>
  );
}

function GrowthLine({ monthCounts }: { monthCounts: readonly MonthCount[] }): ReactNode {
  const { colors } = useTheme();
  const font = useChartFont();
  const width = useCardContentWidth();
  const data = monthCounts.map(({ itemCount }, index) => ({ index, itemCount }));
  const monthLabels = monthCounts.map(({ firstDate }) => formatDate(firstDate, 'MMM'));
  const labeledIndexes = data
    .map(({ index }) => index)
    .filter((index) => (data.length - 1 - index) % LABELED_MONTH_INTERVAL === 0);
  // A domain of at least Y_TICK_COUNT keeps every tick an integer.
  const maxItemCount = Math.max(Y_TICK_COUNT, ...data.map(({ itemCount }) => itemCount));
  const labelOptions = { font, labelColor: colors.textSecondary, labelOffset: 6 };

  return (
    <View style={styles.chart}>
      <CartesianChart
        data={data}
        xKey="index"
        yKeys={['itemCount']}
        explicitSize={{ width, height: CHART_HEIGHT }}
        domain={{ x: [0, data.length - 1], y: [0, maxItemCount] }}
        domainPadding={{ left: 10, right: 20 }}
        padding={{ top: 12 }}
        xAxis={{
          ...labelOptions,
          lineWidth: 0,
          tickValues: labeledIndexes,
          formatXLabel: (index) => monthLabels[index] ?? '',
        }}
        yAxis={[
          { ...labelOptions, tickCount: Y_TICK_COUNT, lineColor: colors.border, lineWidth: 1 },
        ]}
        // Outside the clipped area, so that the line and the dots are whole at 0 and at the maximum.
        renderOutside={({ points }) => (
          <>
            <Line
              points={points.itemCount}
              curveType="monotoneX"
              color={colors.accent}
              strokeWidth={2.5}
            />
            <Scatter points={points.itemCount} radius={4} color={colors.accent} />
            <Scatter points={points.itemCount.slice(0, -1)} radius={2} color={colors.surface} />
          </>
        )}
      >
        {({ points, chartBounds }) => (
          <Area points={points.itemCount} y0={chartBounds.bottom} curveType="monotoneX">
            <LinearGradient
              start={vec(0, chartBounds.top)}
              end={vec(0, chartBounds.bottom)}
              colors={[`${colors.accent}4D`, `${colors.accent}0D`]}
            />
          </Area>
        )}
      </CartesianChart>
      <ChartEntrance startEdge="left" />
    </View>
  );
}

const styles = StyleSheet.create({ chart: { height: CHART_HEIGHT, pointerEvents: 'none' } });
