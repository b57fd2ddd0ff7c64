import { useFont, type SkFont } from '@shopify/react-native-skia';
import { useWindowDimensions } from 'react-native';
import type { RoundedCorners } from 'victory-native';

import { FONT_ASSETS } from '../../components/theme/font-assets';
import { FONT_FAMILIES, TEXT_VARIANTS } from '../../components/theme/tokens';
import { clampNumber } from '../../domain/numbers/clamp-number';

/** Chart labels have fixed positions, so they scale less than body text. */
export const MAX_CHART_FONT_SCALE = 1.4;

/** victory-native draws horizontal grid lines unless it is given a y axis without them. */
export const HIDDEN_Y_AXIS = [{ lineWidth: 0, tickCount: 0 }];

export function createRoundedCorners(radius: number): RoundedCorners {
  return { topLeft: radius, topRight: radius, bottomLeft: radius, bottomRight: radius };
}

export function useChartFontScale(): number {
  return clampNumber(useWindowDimensions().fontScale, 1, MAX_CHART_FONT_SCALE);
}

/** Returns null until the bundled font has loaded. */
export function useChartFont(): SkFont | null {
  const fontSize = TEXT_VARIANTS.caption.fontSize * useChartFontScale();
  return useFont(FONT_ASSETS[FONT_FAMILIES.regular], fontSize);
}
