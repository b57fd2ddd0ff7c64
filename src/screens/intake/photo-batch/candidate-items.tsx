import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/app-text';
import { Chip, ChipRow } from '../../../components/controls/chip';
import { Touchable } from '../../../components/controls/touchable';
import { ItemImage } from '../../../components/item-image';
import { createThemedStyles } from '../../../components/theme/theme';
import { RADII, SCREEN_MARGIN } from '../../../components/theme/tokens';
import type { Item } from '../../../domain/items/item';
import { formatNumber } from '../../../domain/text/format-count';
import { SingleItemPickerSheet } from '../../shared/item-picker/item-picker-sheet';

const MAX_ROW_ITEM_COUNT = 12;
const IMAGE_SIZE = 48;

interface CandidateItemsProps {
  /** The existing items that the photo can show. */
  items: readonly Item[];
  onSelect: (item: Item) => unknown;
}

/** A scrolling row of buttons. Its parent has the screen margins as side padding. */
export function CandidateItems({ items, onSelect }: CandidateItemsProps): ReactNode {
  const styles = useStyles();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <View style={styles.row}>
      <ChipRow>
        {items.slice(0, MAX_ROW_ITEM_COUNT).map((item) => (
          <Touchable
            key={item.id}
            aria-label={`Attach to ${item.name}`}
            onPress={() => onSelect(item)}
            style={styles.button}
          >
            <ItemImage item={item} width={IMAGE_SIZE} />
            <AppText
              variant="captionMedium"
              numberOfLines={2}
              maxFontSizeMultiplier={1.3}
              style={styles.name}
            >
              {item.name}
            </AppText>
          </Touchable>
        ))}
        {items.length > MAX_ROW_ITEM_COUNT && (
          <View style={styles.lastCell}>
            <Chip
              label={`See all ${formatNumber(items.length)}`}
              onPress={() => setIsSheetOpen(true)}
            />
          </View>
        )}
      </ChipRow>
      {isSheetOpen && (
        <SingleItemPickerSheet
          title="Attach the photo to"
          items={items}
          onSelect={onSelect}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { marginHorizontal: -SCREEN_MARGIN },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    padding: 6,
    paddingRight: 12,
    borderRadius: RADII.field,
    backgroundColor: colors.imageBackground,
  },
  name: { maxWidth: 76 },
  lastCell: { justifyContent: 'center' },
}));
