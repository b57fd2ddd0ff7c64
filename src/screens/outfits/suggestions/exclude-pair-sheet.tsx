import type { ReactNode } from 'react';

import { AppText } from '../../../components/app-text';
import { ItemThumbnail } from '../../../components/item-thumbnail';
import { ListCard } from '../../../components/layout/card';
import { ListRow } from '../../../components/layout/list-row';
import { Sheet } from '../../../components/overlays/sheet';
import type { Item } from '../../../domain/items/item';
import { allowItemPair, excludeItemPair } from '../../../domain/suggestions/exclude-pair';
import { formatItemReference } from '../../../domain/suggestions/format-item-reference';
import { useAppActions } from '../../../state/use-app-actions';

interface ExcludePairSheetProps {
  item: Item;
  outfitItems: readonly Item[];
  onClose: () => void;
}

/** Asks which other item of the outfit must never be suggested with `item`. */
export function ExcludePairSheet({ item, outfitItems, onClose }: ExcludePairSheetProps): ReactNode {
  const { commitWithUndo } = useAppActions();

  async function handleItemPress(otherItem: Item): Promise<void> {
    const result = await commitWithUndo(
      (wardrobe, context) => excludeItemPair(wardrobe, [item.id, otherItem.id], context),
      { message: "You won't see those two together again", undo: allowItemPair },
    );
    if (result.status === 'committed') onClose();
  }

  return (
    <Sheet title="Not this pair" onClose={onClose}>
      <AppText color="textSecondary">{`What doesn't go with ${formatItemReference(item)}? You can clear these pairs in Settings.`}</AppText>
      <ListCard>
        {outfitItems
          .filter((otherItem) => otherItem.id !== item.id)
          .map((otherItem) => (
            <ListRow
              key={otherItem.id}
              label={otherItem.name}
              leading={<ItemThumbnail item={otherItem} size={52} />}
              hasChevron={false}
              onPress={() => handleItemPress(otherItem)}
            />
          ))}
      </ListCard>
    </Sheet>
  );
}
