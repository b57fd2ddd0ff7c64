import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../../components/app-text';
import { IconButton } from '../../../components/controls/icon-button';
import { Touchable } from '../../../components/controls/touchable';
import { ItemImage } from '../../../components/item-image';
import { createThemedStyles } from '../../../components/theme/theme';
import { RADII } from '../../../components/theme/tokens';
import type { Item } from '../../../domain/items/item';
import {
  findRowItem,
  MIXER_SLOT_LABELS,
  type MixerRow,
  type MixerSlot,
} from '../../../domain/suggestions/mixer';
import { useCenteredSelection } from './use-centered-selection';
import type { MixerState } from './use-mixer';

const VISIBLE_CELL_COUNT = 3.3;
const IMAGE_SIZES: Record<MixerSlot, number> = {
  outerwear: 116,
  midLayer: 84,
  top: 116,
  bottom: 124,
  shoes: 76,
  bag: 68,
  accessory: 68,
};

/** The items of one slot. The centered one is in the outfit; the first cell stands for none. */
export function MixerCarousel({
  row: { slot, items },
  mixer,
}: {
  row: MixerRow;
  mixer: MixerState;
}): ReactNode {
  const styles = useStyles();
  const windowWidth = useWindowDimensions().width;
  const cellWidth = Math.round(windowWidth / VISIBLE_CELL_COUNT);
  const imageSize = Math.min(IMAGE_SIZES[slot], cellWidth);
  const cells = [null, ...items];
  const selectedItem = findRowItem(mixer.outfitItems, slot) ?? null;
  const selectedIndex = Math.max(cells.indexOf(selectedItem), 0);
  const [initialIndex] = useState(selectedIndex);
  const isPinned = selectedItem !== null && mixer.pinnedItems.includes(selectedItem);
  const label = MIXER_SLOT_LABELS[slot];
  const scrollProps = useCenteredSelection<Item | null>(selectedIndex, cellWidth, (index) =>
    mixer.selectItem(slot, cells[index] ?? null),
  );

  function renderCell({ item }: { item: Item | null }): ReactElement {
    return (
      <Touchable
        role="radio"
        aria-label={item?.name ?? `No ${label.toLowerCase()}`}
        aria-checked={item === selectedItem}
        onPress={() => mixer.selectItem(slot, item)}
        style={[styles.cell, { width: cellWidth, height: imageSize }]}
      >
        {item ? (
          <View style={item !== selectedItem && styles.unselectedImage}>
            <ItemImage item={item} width={imageSize} />
          </View>
        ) : (
          <View style={styles.emptyCell}>
            <AppText
              variant="caption"
              color="textSecondary"
              align="center"
              maxFontSizeMultiplier={1.2}
            >
              {`No ${label.toLowerCase()}`}
            </AppText>
          </View>
        )}
      </Touchable>
    );
  }

  return (
    <View style={styles.row}>
      <FlatList
        {...scrollProps}
        role="radiogroup"
        aria-label={label}
        horizontal
        data={cells}
        keyExtractor={(item) => item?.id ?? 'none'}
        renderItem={renderCell}
        getItemLayout={(_cells, index) => ({ index, length: cellWidth, offset: index * cellWidth })}
        initialScrollIndex={initialIndex}
        initialNumToRender={3}
        windowSize={3}
        snapToInterval={cellWidth}
        decelerationRate="fast"
        scrollEventThrottle={32}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={{ paddingHorizontal: (windowWidth - cellWidth) / 2 }}
      />
      {selectedItem && (
        <View style={styles.pinButton}>
          <IconButton
            icon={isPinned ? Lock : LockOpen}
            label={`${isPinned ? 'Unpin' : 'Pin'} ${label.toLowerCase()}`}
            variant={isPinned ? 'primary' : 'secondary'}
            onPress={() => mixer.togglePin(selectedItem)}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { justifyContent: 'center' },
  cell: { alignItems: 'center', justifyContent: 'center' },
  unselectedImage: { opacity: 0.5, transform: [{ scale: 0.66 }] },
  emptyCell: {
    paddingHorizontal: 8,
    paddingVertical: 6,
    borderRadius: RADII.thumbnail,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.textSecondary,
  },
  pinButton: { position: 'absolute', right: 8 },
}));
