import Paperclip from 'lucide-react-native/icons/paperclip';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/app-text';
import { Button } from '../../../components/controls/button';
import { ChipRow } from '../../../components/controls/chip';
import { TextButton } from '../../../components/controls/text-button';
import { Touchable } from '../../../components/controls/touchable';
import { ItemImage } from '../../../components/item-image';
import { createThemedStyles } from '../../../components/theme/theme';
import { MIN_TOUCH_SIZE, RADII } from '../../../components/theme/tokens';
import type { ColorKey } from '../../../domain/colors/palette';
import { listColorMatches } from '../../../domain/intake/photo-candidates';
import type { Item } from '../../../domain/items/item';
import { SingleItemPickerSheet } from '../../shared/item-picker/item-picker-sheet';
import { ScrollingRow } from './scrolling-row';

const MAX_ROW_ITEM_COUNT = 12;
const IMAGE_SIZE = 40;

interface CandidateItemsProps {
  /** The saved items that can receive the photo. */
  items: readonly Item[];
  colorKey: ColorKey | null;
  onSelect: (item: Item) => unknown;
}

/** A row of the `items` that have `colorKey`, and a sheet with all of them. */
export function CandidateItems({ items, colorKey, onSelect }: CandidateItemsProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openSheet = (): void => setIsSheetOpen(true);
  const matchingItems = colorKey === null ? [] : listColorMatches(items, colorKey);

  const seeAllButton = (
    <TextButton
      label="See all"
      accessibilityLabel="See all items without a photo"
      maxFontSizeMultiplier={1.3}
      onPress={openSheet}
    />
  );
  return (
    <>
      {matchingItems.length > 0 ? (
        <ScrollingRow trailingButton={seeAllButton}>
          <ChipRow key={colorKey}>
            {matchingItems.slice(0, MAX_ROW_ITEM_COUNT).map((item) => (
              <AttachButton key={item.id} item={item} onPress={() => onSelect(item)} />
            ))}
          </ChipRow>
        </ScrollingRow>
      ) : (
        <Button
          icon={Paperclip}
          label="Attach to a closet item"
          variant="secondary"
          isCompact
          onPress={openSheet}
        />
      )}
      {isSheetOpen && (
        <SingleItemPickerSheet
          title="Attach the photo to"
          items={[...new Set([...matchingItems, ...items])]}
          onSelect={onSelect}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

function AttachButton({ item, onPress }: { item: Item; onPress: () => unknown }): ReactNode {
  const styles = useStyles();
  return (
    <Touchable aria-label={`Attach to ${item.name}`} onPress={onPress} style={styles.button}>
      <ItemImage item={item} width={IMAGE_SIZE} />
      <View style={styles.text}>
        <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3}>
          Attach to
        </AppText>
        <AppText variant="captionMedium" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {item.name}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: 4,
    paddingRight: 12,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    borderRadius: RADII.thumbnail,
    backgroundColor: colors.imageBackground,
  },
  text: { maxWidth: 148 },
}));
