import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '../../components/app-text';
import { useColumnWidth } from '../../components/layout/use-column-width';
import { createThemedStyles, useTheme } from '../../components/theme/theme';
import { RADII } from '../../components/theme/tokens';
import { PALETTE, type ColorKey } from '../../domain/colors/palette';
import type { GuideGarment } from '../../domain/guides/guide';
import { GuideIllustration } from './guide-illustration';

const PANEL_PADDING = 12;
const GARMENT_COLUMN_COUNT = 3;
const CELL_ROW_WIDTH_PERCENT = 96;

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

interface LabeledCellProps {
  label: string;
  cellCount: number;
  children: ReactNode;
}

/** `cellCount` cells share one row. A label that needs more width makes the row wrap. */
function LabeledCell({ label, cellCount, children }: LabeledCellProps): ReactNode {
  return (
    <View style={[useStyles().cell, { minWidth: `${CELL_ROW_WIDTH_PERCENT / cellCount}%` }]}>
      {children}
      <AppText variant="captionMedium" align="center">
        {label}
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

interface SwatchesBlockProps {
  caption: string;
  colors: readonly ColorKey[];
}

export function SwatchesBlock({ caption, colors }: SwatchesBlockProps): ReactNode {
  const styles = useStyles();
  return (
    <Figure caption={caption}>
      {colors.map((colorKey) => (
        <LabeledCell key={colorKey} label={PALETTE[colorKey].label} cellCount={colors.length}>
          <View style={[styles.swatch, { backgroundColor: PALETTE[colorKey].hex }]} />
        </LabeledCell>
      ))}
    </Figure>
  );
}

export function CareSymbolsBlock({ caption }: { caption: string }): ReactNode {
  const { colors } = useTheme();
  const symbols = Object.entries(CARE_SYMBOL_PATHS);
  return (
    <Figure caption={caption}>
      {symbols.map(([label, path]) => (
        <LabeledCell key={label} label={label} cellCount={symbols.length}>
          <Svg aria-hidden width={48} height={48} viewBox="0 0 40 40">
            <Path
              d={path}
              fill="none"
              stroke={colors.textPrimary}
              strokeWidth={1.5}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          </Svg>
        </LabeledCell>
      ))}
    </Figure>
  );
}

const useStyles = createThemedStyles((colors) => ({
  figure: { gap: 8 },
  panel: {
    paddingHorizontal: PANEL_PADDING,
    paddingVertical: 16,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    rowGap: 8,
    borderRadius: RADII.image,
    backgroundColor: colors.imageBackground,
  },
  cell: { paddingHorizontal: 1, alignItems: 'center', gap: 8 },
  swatch: {
    alignSelf: 'stretch',
    height: 84,
    marginHorizontal: 2,
    borderRadius: RADII.thumbnail,
    borderWidth: 1,
    borderColor: `${colors.textPrimary}2E`,
  },
}));
