import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/app-text';
import { ArcGauge } from '../../components/arc-gauge';
import { MAX_STYLE_SCORE } from '../../domain/insights/style-score';

const FONT_SIZE_FRACTION = 0.34;

export function ScoreGauge({ total, size }: { total: number | null; size: number }): ReactNode {
  return (
    <View style={styles.gauge}>
      <ArcGauge
        fraction={(total ?? 0) / MAX_STYLE_SCORE}
        text={total === null ? '—' : String(total)}
        size={size}
        fontSize={size * FONT_SIZE_FRACTION}
      />
      <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.4}>
        Style score
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ gauge: { alignItems: 'center', gap: 2 } });
