import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactElement, ReactNode } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../../components/app-text';
import { Touchable } from '../../../components/controls/touchable';
import { Icon } from '../../../components/icon';
import { ItemImage } from '../../../components/item-image';
import { createThemedStyles } from '../../../components/theme/theme';
import { MIN_TOUCH_SIZE, RADII } from '../../../components/theme/tokens';
import type { Item } from '../../../domain/items/item';
import { clampNumber } from '../../../domain/numbers/clamp-number';
import {
  findRowItem,
  MIXER_SLOT_LABELS,
  type MixerRow,
  type MixerSlot,
} from '../../../domain/suggestions/mixer';
import { useCenteredSelection } from './use-centered-selection';
import type { MixerState } from './use-mixer';

/** The distance of the highlighted middle column from each side of the screen. */
export const OUTFIT_COLUMN_INSET = '32%';
const VISIBLE_CELL_COUNT = 3;
/** The window height that `IMAGE_SIZES` fill. The images scale with the actual height. */
const REFERENCE_WINDOW_HEIGHT = 844;
const MIN_IMAGE_SCALE = 0.75;
const MAX_IMAGE_SCALE = 1.2;
const IMAGE_SIZES: Record<MixerSlot, number> = {
  outerwear: 104,
  midLayer: 76,
  top: 112,
  bottom: 116,
  shoes: 72,
  bag: 60,
  accessory: 56,
};

/** The items of one slot. The centered one is in the outfit; the first cell selects null. */
export function MixerCarousel({
  row: { slot, items },
  mixer,
}: {
  row: MixerRow;
  mixer: MixerState;
}): ReactNode {
  const styles = useStyles();
  const { width: windowWidth, height: windowHeight } = useWindowDimensions();
  const cellWidth = Math.round(windowWidth / VISIBLE_CELL_COUNT);
  const imageScale = clampNumber(
    windowHeight / REFERENCE_WINDOW_HEIGHT,
    MIN_IMAGE_SCALE,
    MAX_IMAGE_SCALE,
  );
  const imageSize = clampNumber(
    Math.round(IMAGE_SIZES[slot] * imageScale),
    MIN_TOUCH_SIZE,
    cellWidth,
  );
  const cells = [null, ...items];
  const selectedItem = findRowItem(mixer.outfitItems, slot) ?? null;
  const selectedIndex = Math.max(cells.indexOf(selectedItem), 0);
  const isPinned = selectedItem !== null && mixer.pinnedItems.includes(selectedItem);
  const label = MIXER_SLOT_LABELS[slot];
  const emptyLabel = `No ${label.toLowerCase()}`;
  const { listKey, ...scrollProps } = useCenteredSelection<Item | null>(
    selectedIndex,
    cellWidth,
    (index) => mixer.selectItem(slot, cells[index] ?? null),
  );

  function renderCell({ item }: { item: Item | null }): ReactElement {
    return (
      <Touchable
        role="radio"
        aria-label={item?.name ?? emptyLabel}
        aria-checked={item === selectedItem}
        onPress={() => mixer.selectItem(slot, item)}
        isRepeatable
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
              {emptyLabel}
            </AppText>
          </View>
        )}
      </Touchable>
    );
  }

  return (
    <View style={styles.row}>
      <FlatList
        key={listKey}
        {...scrollProps}
        role="radiogroup"
        aria-label={label}
        horizontal
        data={cells}
        keyExtractor={(item) => item?.id ?? 'none'}
        renderItem={renderCell}
        getItemLayout={(_cells, index) => ({ index, length: cellWidth, offset: index * cellWidth })}
        initialNumToRender={3}
        windowSize={3}
        snapToInterval={cellWidth}
        decelerationRate="fast"
        scrollEventThrottle={32}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={{ paddingHorizontal: (windowWidth - cellWidth) / 2 }}
      />
      {selectedItem && (
        <Touchable
          role="checkbox"
          aria-label={`Pin ${label.toLowerCase()}`}
          aria-checked={isPinned}
          onPress={() => mixer.togglePin(selectedItem)}
          style={styles.pinButton}
        >
          <View style={[styles.pin, isPinned && styles.activePin]}>
            <Icon
              icon={isPinned ? Lock : LockOpen}
              size={14}
              color={isPinned ? 'textInverse' : 'textSecondary'}
            />
          </View>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { justifyContent: 'center' },
  cell: { alignItems: 'center', justifyContent: 'center' },
  unselectedImage: { opacity: 0.8, transform: [{ scale: 0.7 }] },
  emptyCell: {
    width: '76%',
    minHeight: 32,
    justifyContent: 'center',
    paddingHorizontal: 2,
    paddingVertical: 4,
    borderRadius: RADII.thumbnail,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.textSecondary,
  },
  pinButton: {
    position: 'absolute',
    right: OUTFIT_COLUMN_INSET,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    marginRight: -MIN_TOUCH_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pin: {
    padding: 6,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  activePin: { borderColor: colors.textPrimary, backgroundColor: colors.textPrimary },
}));
