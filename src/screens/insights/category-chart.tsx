import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CartesianChart, HorizontalBar } from 'victory-native';

import { AppText } from '../../components/app-text';
import { Touchable } from '../../components/controls/touchable';
import { ItemThumbnail } from '../../components/item-thumbnail';
import { useCardContentWidth } from '../../components/layout/card';
import { useTheme } from '../../components/theme/theme';
import { GRID_GAP, TEXT_VARIANTS } from '../../components/theme/tokens';
import { useHasLargeText } from '../../components/use-has-large-text';
import type { CategoryCount } from '../../domain/insights/distributions';
import { CATEGORY_LABELS } from '../../domain/items/category';
import { formatCount, formatNumber } from '../../domain/text/format-count';
import { formatPercent } from '../../domain/text/format-percent';
import { useFilteredClosetLink } from '../shared/use-filtered-closet-link';
import { ChartEntrance } from './chart-entrance';
import {
  createRoundedCorners,
  HIDDEN_Y_AXIS,
  MAX_CHART_FONT_SCALE,
  useChartFontScale,
} from './chart-options';
import { InsightCard } from './insight-card';

const THUMBNAIL_SIZE = 42;
const BAR_LEFT = THUMBNAIL_SIZE + GRID_GAP;
const BAR_THICKNESS = 10;
const BAR_CORNERS = createRoundedCorners(BAR_THICKNESS / 2);
const LABEL_GAP = 4;
const ROW_PADDING = 8;

interface CategoryChartProps {
  categoryCounts: CategoryCount[];
  totalItemCount: number;
}

/** One chart draws every bar. The rows above it are its labels and its touch targets. */
export function CategoryChart({ categoryCounts, totalItemCount }: CategoryChartProps): ReactNode {
  const { colors } = useTheme();
  const labelHeight = TEXT_VARIANTS.small.lineHeight * useChartFontScale() + LABEL_GAP;
  const rowHeight = labelHeight + BAR_THICKNESS + 2 * ROW_PADDING;
  const chartSize = {
    width: useCardContentWidth() - BAR_LEFT,
    height: rowHeight * categoryCounts.length,
  };

  return (
    <InsightCard title="Category balance">
      <View>
        <View aria-hidden style={[styles.chart, chartSize, { top: labelHeight / 2 }]}>
          <CartesianChart
            orientation="horizontal"
            data={categoryCounts}
            xKey="category"
            yKeys={['itemCount']}
            explicitSize={chartSize}
            viewport={{ y: [-0.5, categoryCounts.length - 0.5] }}
            yAxis={HIDDEN_Y_AXIS}
          >
            {({ points, chartBounds }) => (
              <HorizontalBar
                points={points.itemCount}
                chartBounds={chartBounds}
                barWidth={BAR_THICKNESS}
                roundedCorners={BAR_CORNERS}
                color={colors.accent}
              />
            )}
          </CartesianChart>
          <ChartEntrance startEdge="left" />
        </View>
        {categoryCounts.map((categoryCount) => (
          <CategoryRow
            key={categoryCount.category}
            categoryCount={categoryCount}
            totalItemCount={totalItemCount}
            height={rowHeight}
          />
        ))}
      </View>
    </InsightCard>
  );
}

interface CategoryRowProps {
  categoryCount: CategoryCount;
  totalItemCount: number;
  height: number;
}

function CategoryRow({ categoryCount, totalItemCount, height }: CategoryRowProps): ReactNode {
  const openFilteredCloset = useFilteredClosetLink();
  const hasLargeText = useHasLargeText();
  const { category, itemCount, mostWornItem } = categoryCount;
  const countText = `${formatCount(itemCount, 'item')} · ${formatPercent(itemCount / totalItemCount)}`;
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: MAX_CHART_FONT_SCALE };
  return (
    <Touchable
      aria-label={`${CATEGORY_LABELS[category]}, ${countText}`}
      accessibilityHint="Shows them in your closet"
      onPress={() => openFilteredCloset({ categories: [category] })}
      style={[styles.row, { height }]}
    >
      <ItemThumbnail item={mostWornItem} size={THUMBNAIL_SIZE} />
      <View style={styles.labels}>
        <AppText variant="smallMedium" {...textProps}>
          {CATEGORY_LABELS[category]}
        </AppText>
        <AppText
          variant="caption"
          color="textSecondary"
          align="right"
          style={styles.count}
          {...textProps}
        >
          {hasLargeText ? formatNumber(itemCount) : countText}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chart: { position: 'absolute', left: BAR_LEFT, pointerEvents: 'none' },
  row: { flexDirection: 'row', alignItems: 'center', gap: GRID_GAP },
  labels: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: 8,
    paddingBottom: LABEL_GAP + BAR_THICKNESS,
  },
  count: { flex: 1 },
});
