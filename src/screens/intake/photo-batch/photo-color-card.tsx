import Palette from 'lucide-react-native/icons/palette';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Chip, ChipGroup } from '../../../components/controls/chip';
import { ColorChip } from '../../../components/controls/color-chip';
import { ItemImage } from '../../../components/item-image';
import { useColumnWidth } from '../../../components/layout/use-column-width';
import { Sheet } from '../../../components/overlays/sheet';
import { createThemedStyles } from '../../../components/theme/theme';
import { GRID_GAP, RADII } from '../../../components/theme/tokens';
import { useHasLargeText } from '../../../components/use-has-large-text';
import { COLOR_KEYS, type ColorKey } from '../../../domain/colors/palette';
import { BLANK_ITEM_FIELDS } from '../../../domain/items/item';
import { clampNumber } from '../../../domain/numbers/clamp-number';
import type { BatchPhoto } from '../../../state/photo-batch';

const CHIP_COLUMN_WIDTH = 124;
const COLOR_CHIP_COUNT = 3;
const FRAME_PADDING = 8;
const MIN_FRAME_HEIGHT = 176;
const MAX_FRAME_HEIGHT = 214;

interface PhotoColorCardProps {
  photo: BatchPhoto;
  colorKey: ColorKey | null;
  onColorChange: (colorKey: ColorKey) => void;
}

/** The photo with its detected colors, and a sheet with every other color. */
export function PhotoColorCard({ photo, colorKey, onColorChange }: PhotoColorCardProps): ReactNode {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const frameWidth = useColumnWidth(1) - (hasLargeText ? 0 : CHIP_COLUMN_WIDTH + GRID_GAP);
  const frameHeight = clampNumber(frameWidth, MIN_FRAME_HEIGHT, MAX_FRAME_HEIGHT);
  const { fileName, detectedColors } = photo;
  const offeredColors =
    colorKey === null || detectedColors.includes(colorKey)
      ? detectedColors
      : [colorKey, ...detectedColors];

  const renderColorChip = (option: ColorKey): ReactNode => (
    <ColorChip
      key={option}
      colorKey={option}
      isSelected={option === colorKey}
      onPress={() => {
        onColorChange(option);
        setIsSheetOpen(false);
      }}
    />
  );
  return (
    <View style={[styles.card, !hasLargeText && styles.sideBySideCard]}>
      <View accessible role="img" aria-label="The photo to review" style={styles.frame}>
        <ItemImage
          item={{ ...BLANK_ITEM_FIELDS, photoFileName: fileName }}
          width={frameWidth - 2 * FRAME_PADDING}
          height={frameHeight - 2 * FRAME_PADDING}
        />
      </View>
      <View style={hasLargeText ? styles.wrappedChips : styles.chipColumn}>
        {offeredColors.slice(0, COLOR_CHIP_COUNT).map(renderColorChip)}
        <Chip
          icon={Palette}
          label="Other"
          accessibilityLabel="Other color"
          onPress={() => setIsSheetOpen(true)}
        />
      </View>
      {isSheetOpen && (
        <Sheet title="Main color" onClose={() => setIsSheetOpen(false)}>
          <ChipGroup>{COLOR_KEYS.map(renderColorChip)}</ChipGroup>
        </Sheet>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: GRID_GAP, paddingBottom: 8 },
  sideBySideCard: { flexDirection: 'row' },
  frame: {
    padding: FRAME_PADDING,
    borderRadius: RADII.card,
    backgroundColor: colors.imageBackground,
  },
  chipColumn: { flex: 1, alignItems: 'flex-start', justifyContent: 'center' },
  wrappedChips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
}));
