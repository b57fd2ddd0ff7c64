import { wcagContrast } from 'culori';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '../../components/app-text';
import { useColumnWidth } from '../../components/layout/use-column-width';
import { createThemedStyles, useTheme } from '../../components/theme/theme';
import { LIGHT_COLORS, RADII } from '../../components/theme/tokens';
import { PALETTE, type ColorKey } from '../../domain/colors/palette';
import type { GuideGarment } from '../../domain/guides/guide';
import { GuideIllustration } from './guide-illustration';

const PANEL_PADDING = 12;
const GARMENT_COLUMN_COUNT = 3;
const MIN_TEXT_CONTRAST = 4.5;

const CARE_SYMBOL_PATHS = {
  Wash: 'M3 9L8 33H32L37 9M4.5 15q3.9 5 7.75 0t7.75 0t7.75 0t7.75 0',
  Bleach: 'M20 7L36 33H4Z',
  Dry: 'M7 7H33V33H7Z',
  Iron: 'M13 9H31L37 33H3Q5 18 18 18H33',
  Clean: 'M7 20a13 13 0 1 0 26 0a13 13 0 1 0-26 0Z',
};

function Figure({ caption, children }: { caption: string; children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View role="figure" aria-label={caption} style={styles.figure}>
      <View style={styles.panel}>{children}</View>
      <AppText variant="small" color="textSecondary">
        {caption}
      </AppText>
    </View>
  );
}

interface GarmentsBlockProps {
  caption: string;
  garments: readonly GuideGarment[];
}

export function GarmentsBlock({ caption, garments }: GarmentsBlockProps): ReactNode {
  const size = Math.floor((useColumnWidth(1) - 2 * PANEL_PADDING) / GARMENT_COLUMN_COUNT);
  return (
    <Figure caption={caption}>
      {garments.map((garment, index) => (
        <GuideIllustration key={index} garment={garment} size={size} />
      ))}
    </Figure>
  );
}

function selectTextColor(backgroundColor: string): string {
  const isLight = wcagContrast(backgroundColor, LIGHT_COLORS.textPrimary) >= MIN_TEXT_CONTRAST;
  return isLight ? LIGHT_COLORS.textPrimary : LIGHT_COLORS.textInverse;
}

interface SwatchesBlockProps {
  caption: string;
  colors: readonly ColorKey[];
}

export function SwatchesBlock({ caption, colors }: SwatchesBlockProps): ReactNode {
  const styles = useStyles();
  return (
    <Figure caption={caption}>
      <View style={styles.swatches}>
        {colors.map((colorKey) => {
          const { label, hex } = PALETTE[colorKey];
          return (
            <View key={colorKey} style={[styles.swatch, { backgroundColor: hex }]}>
              <AppText variant="smallMedium" style={{ color: selectTextColor(hex) }}>
                {label}
              </AppText>
            </View>
          );
        })}
      </View>
    </Figure>
  );
}

export function CareSymbolsBlock({ caption }: { caption: string }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Figure caption={caption}>
      {Object.entries(CARE_SYMBOL_PATHS).map(([label, path]) => (
        <View key={label} style={styles.symbol}>
          <Svg aria-hidden width={42} height={42} viewBox="0 0 40 40">
            <Path
              d={path}
              fill="none"
              stroke={colors.textPrimary}
              strokeWidth={1.5}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          </Svg>
          <AppText variant="captionMedium" maxFontSizeMultiplier={1.5}>
            {label}
          </AppText>
        </View>
      ))}
    </Figure>
  );
}

const useStyles = createThemedStyles((colors) => ({
  figure: { gap: 8 },
  panel: {
    padding: PANEL_PADDING,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    rowGap: 8,
    borderRadius: RADII.image,
    backgroundColor: colors.imageBackground,
  },
  symbol: { flexGrow: 1, padding: 4, alignItems: 'center', gap: 8 },
  swatches: { flex: 1, overflow: 'hidden', borderRadius: RADII.thumbnail },
  swatch: { paddingHorizontal: 16, paddingVertical: 10 },
}));
