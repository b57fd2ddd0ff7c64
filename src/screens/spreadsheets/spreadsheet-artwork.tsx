import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/app-text';
import { GarmentIllustration } from '../../components/garment-illustration';
import { useColumnWidth } from '../../components/layout/use-column-width';
import { createThemedStyles } from '../../components/theme/theme';
import { RADII, SHADOWS } from '../../components/theme/tokens';

const TABLE_ROWS = [
  ['Item', 'Color'],
  ['Trench', 'Beige'],
  ['Dress', 'Wine'],
  ['Boots', 'Brown'],
];
const MAX_GARMENT_SIZE = 164;
const VERTICAL_PADDING = 10;
const TABLE_WIDTH = 132;
const TABLE_MARGIN = 18;

/** A small table beside the garments that its rows describe. */
export function SpreadsheetArtwork(): ReactNode {
  const styles = useStyles();
  const width = useColumnWidth(1);
  const garmentSize = Math.min(MAX_GARMENT_SIZE, (width - TABLE_WIDTH - TABLE_MARGIN) * 0.85);
  return (
    <View aria-hidden style={[styles.frame, { width, height: garmentSize + 2 * VERTICAL_PADDING }]}>
      <View style={styles.table}>
        {TABLE_ROWS.map((cells, rowIndex) => (
          <View key={rowIndex} style={[styles.row, rowIndex === 0 && styles.headerRow]}>
            {cells.map((cell, cellIndex) => (
              <View key={cell} style={[styles.cell, cellIndex > 0 && styles.dividedCell]}>
                <AppText
                  variant={rowIndex === 0 ? 'captionMedium' : 'caption'}
                  color={rowIndex === 0 ? 'textInverse' : 'textPrimary'}
                  maxFontSizeMultiplier={1}
                >
                  {cell}
                </AppText>
              </View>
            ))}
          </View>
        ))}
      </View>
      <View style={styles.garments}>
        <View style={[styles.garment, { transform: [{ translateX: garmentSize * 0.26 }] }]}>
          <GarmentIllustration
            illustrationId="midiDress"
            colors={['burgundy']}
            size={garmentSize * 0.84}
          />
        </View>
        <View style={[styles.garment, { transform: [{ translateX: garmentSize * -0.14 }] }]}>
          <GarmentIllustration illustrationId="trench" colors={['beige']} size={garmentSize} />
        </View>
        <View
          style={[
            styles.garment,
            { transform: [{ translateX: garmentSize * 0.16 }, { translateY: garmentSize * 0.34 }] },
          ]}
        >
          <GarmentIllustration
            illustrationId="chelseaBoot"
            colors={['brown']}
            size={garmentSize * 0.4}
          />
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    minHeight: 152,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.card,
    backgroundColor: colors.imageBackground,
    overflow: 'hidden',
  },
  table: {
    width: TABLE_WIDTH,
    marginLeft: TABLE_MARGIN,
    borderRadius: RADII.thumbnail,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.tableArtwork,
    overflow: 'hidden',
    transform: [{ rotate: '-4deg' }],
  },
  row: { flexDirection: 'row', borderTopWidth: 1, borderColor: colors.border },
  headerRow: { borderTopWidth: 0, backgroundColor: colors.accent },
  cell: { flex: 1, paddingLeft: 10, paddingVertical: 6 },
  dividedCell: { borderLeftWidth: 1, borderColor: colors.border },
  garments: { flex: 1, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
  garment: { position: 'absolute' },
}));
