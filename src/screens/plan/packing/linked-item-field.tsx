import { useAtomValue } from 'jotai';
import Shirt from 'lucide-react-native/icons/shirt';
import Unlink from 'lucide-react-native/icons/unlink';
import { useState, type ReactNode } from 'react';

import { FormField } from '../../../components/forms/form-field';
import { IconTile } from '../../../components/icon-tile';
import { ItemThumbnail } from '../../../components/item-thumbnail';
import { ListCard } from '../../../components/layout/card';
import { ListRow } from '../../../components/layout/list-row';
import type { Item } from '../../../domain/items/item';
import { itemsByIdAtom } from '../../../state/wardrobe-atoms';
import { SingleItemPickerSheet } from '../../shared/item-picker/item-picker-sheet';

interface LinkedItemFieldProps {
  itemId: string | null;
  onLink: (item: Item, previousItem: Item | undefined) => void;
  onUnlink: () => void;
}

export function LinkedItemField({ itemId, onLink, onUnlink }: LinkedItemFieldProps): ReactNode {
  const itemsById = useAtomValue(itemsByIdAtom);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const item = itemId === null ? undefined : itemsById.get(itemId);
  const openPicker = (): void => setIsPickerOpen(true);

  return (
    <FormField label="Closet item">
      {item ? (
        <ListCard>
          <ListRow
            label={item.name}
            description="Change item"
            leading={<ItemThumbnail item={item} size={56} />}
            onPress={openPicker}
          />
          <ListRow label="Remove link" icon={Unlink} hasChevron={false} onPress={onUnlink} />
        </ListCard>
      ) : (
        <ListCard>
          <ListRow
            label="Link a closet item"
            description="Shows its picture on the list"
            leading={<IconTile icon={Shirt} />}
            onPress={openPicker}
          />
        </ListCard>
      )}
      {isPickerOpen && (
        <SingleItemPickerSheet
          title="Link a closet item"
          selectedItemId={itemId}
          onSelect={(selectedItem) => {
            setIsPickerOpen(false);
            onLink(selectedItem, item);
          }}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </FormField>
  );
}
