import { Paint } from '@shopify/react-native-skia';
import Palette from 'lucide-react-native/icons/palette';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Bar, CartesianChart } from 'victory-native';

import { AppText } from '../../components/app-text';
import { Touchable } from '../../components/controls/touchable';
import { Banner } from '../../components/layout/banner';
import { useCardContentWidth } from '../../components/layout/card';
import { useTheme } from '../../components/theme/theme';
import { PALETTE } from '../../domain/colors/palette';
import type { ColorCount } from '../../domain/insights/distributions';
import { formatCount } from '../../domain/text/format-count';
import { useFilteredClosetLink } from '../shared/use-filtered-closet-link';
import { ChartEntrance } from './chart-entrance';
import {
  createRoundedCorners,
  HIDDEN_Y_AXIS,
  MAX_CHART_FONT_SCALE,
  useChartFont,
  useChartFontScale,
} from './chart-options';
import { InsightCard } from './insight-card';
import { InsightSection } from './insight-section';

const CHART_HEIGHT = 100;
/** The width of the longest color name. */
const MIN_COLUMN_WIDTH = 52;
const MAX_BAR_WIDTH = 72;
const BAR_GAP = 8;
const COUNT_LABEL_HEIGHT = 20;
const BAR_CORNERS = createRoundedCorners(9);

export function ColorChart({ colorCounts }: { colorCounts: readonly ColorCount[] }): ReactNode {
  const openFilteredCloset = useFilteredClosetLink();
  const width = useCardContentWidth();
  const maxColumnCount = Math.floor(width / (MIN_COLUMN_WIDTH * useChartFontScale()));
  const visibleCounts = colorCounts.slice(0, maxColumnCount);

  if (visibleCounts.length === 0) {
    return (
      <InsightSection title="Your colors">
        <Banner
          icon={Palette}
          message="Give your items colors to see your palette."
          action={{ label: 'Open my closet', onPress: () => openFilteredCloset({}) }}
        />
      </InsightSection>
    );
  }
  return (
    <InsightCard title="Your colors">
      <View style={styles.columns}>
        <ColorBars colorCounts={visibleCounts} width={width} />
        {visibleCounts.map(({ colorKey, itemCount }) => (
          <Touchable
            key={colorKey}
            aria-label={`${PALETTE[colorKey].label}, ${formatCount(itemCount, 'item')}`}
            accessibilityHint="Shows them in your closet"
            onPress={() => openFilteredCloset({ colors: [colorKey] })}
            style={styles.column}
          >
            <AppText
              variant="caption"
              color="textSecondary"
              align="center"
              maxFontSizeMultiplier={MAX_CHART_FONT_SCALE}
              style={styles.label}
            >
              {PALETTE[colorKey].label}
            </AppText>
          </Touchable>
        ))}
      </View>
    </InsightCard>
  );
}

function ColorBars({
  colorCounts,
  width,
}: {
  colorCounts: ColorCount[];
  width: number;
}): ReactNode {
  const { colors } = useTheme();
  const font = useChartFont();
  const maxItemCount = Math.max(...colorCounts.map(({ itemCount }) => itemCount));
  const barWidth = Math.min(width / colorCounts.length - BAR_GAP, MAX_BAR_WIDTH);
  return (
    <View aria-hidden style={styles.chart}>
      <CartesianChart
        data={colorCounts}
        xKey="colorKey"
        yKeys={['itemCount']}
        explicitSize={{ width, height: CHART_HEIGHT }}
        viewport={{ x: [-0.5, colorCounts.length - 0.5] }}
        domain={{ y: [0, maxItemCount] }}
        padding={{ top: COUNT_LABEL_HEIGHT, bottom: 1 }}
        yAxis={HIDDEN_Y_AXIS}
        // Outside the clipped area, so that the labels and the outlines are whole.
        renderOutside={({ points, chartBounds }) =>
          colorCounts.map(({ colorKey }, index) => (
            <Bar
              key={colorKey}
              points={points.itemCount.slice(index, index + 1)}
              chartBounds={chartBounds}
              barWidth={barWidth}
              roundedCorners={BAR_CORNERS}
              color={PALETTE[colorKey].hex}
              labels={{ position: 'top', font, color: colors.textSecondary }}
            >
              <Paint style="stroke" strokeWidth={1} color={`${colors.textPrimary}38`} />
            </Bar>
          ))
        }
      >
        {() => null}
      </CartesianChart>
      <ChartEntrance startEdge="bottom" />
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row' },
  chart: { position: 'absolute', left: 0, right: 0, height: CHART_HEIGHT, pointerEvents: 'none' },
  column: { flex: 1, paddingTop: CHART_HEIGHT + 4 },
  label: { fontSize: 11, lineHeight: 15 },
});
