import { useState, type ReactNode } from 'react';

import { Button } from '../../../components/controls/button';
import { DiscardSheet } from '../../../components/overlays/discard-sheet';
import { FullScreenSheet } from '../../../components/overlays/full-screen-sheet';
import type { Item } from '../../../domain/items/item';
import { formatCount } from '../../../domain/text/format-count';
import { haveSameIds } from '../../../domain/wardrobe/have-same-ids';
import { toggleValue } from '../../../domain/wardrobe/toggle-value';
import { ItemPicker, type ItemPickerOptions } from './item-picker';

interface PickerSheetProps extends ItemPickerOptions {
  title: string;
  onClose: () => void;
}

interface ItemPickerSheetProps extends PickerSheetProps {
  initialItemIds?: readonly string[];
  /** Returns the count on the confirm button. The default has the form "3 items". */
  formatSelection?: (itemIds: string[]) => string;
  /** Receives the whole selection, and closes the sheet when it succeeds. */
  onConfirm: (itemIds: string[]) => unknown;
}

export function ItemPickerSheet({
  title,
  onClose,
  initialItemIds = [],
  formatSelection = (itemIds) => formatCount(itemIds.length, 'item'),
  onConfirm,
  ...pickerOptions
}: ItemPickerSheetProps): ReactNode {
  const [selectedItemIds, setSelectedItemIds] = useState([...initialItemIds]);
  const [isDiscardSheetOpen, setIsDiscardSheetOpen] = useState(false);

  function handleClose(): void {
    if (haveSameIds(selectedItemIds, initialItemIds)) onClose();
    else setIsDiscardSheetOpen(true);
  }

  const footer = (
    <Button
      label={selectedItemIds.length === 0 ? 'Done' : `Done · ${formatSelection(selectedItemIds)}`}
      onPress={() => onConfirm(selectedItemIds)}
    />
  );
  return (
    <>
      <FullScreenSheet title={title} onClose={handleClose} footer={footer}>
        <ItemPicker
          {...pickerOptions}
          selectedItemIds={selectedItemIds}
          onItemPress={(item) => setSelectedItemIds((itemIds) => toggleValue(itemIds, item.id))}
        />
      </FullScreenSheet>
      {isDiscardSheetOpen && (
        <DiscardSheet
          message="Your selection hasn't been saved."
          onDiscard={onClose}
          cancelLabel="Keep choosing"
          onClose={() => setIsDiscardSheetOpen(false)}
        />
      )}
    </>
  );
}

interface SingleItemPickerSheetProps extends PickerSheetProps {
  selectedItemId?: string | null;
  /** Closes the sheet when it succeeds. */
  onSelect: (item: Item) => unknown;
}

export function SingleItemPickerSheet({
  title,
  onClose,
  selectedItemId,
  onSelect,
  ...pickerOptions
}: SingleItemPickerSheetProps): ReactNode {
  return (
    <FullScreenSheet title={title} onClose={onClose}>
      <ItemPicker
        {...pickerOptions}
        selectedItemIds={selectedItemId ? [selectedItemId] : []}
        onItemPress={onSelect}
      />
    </FullScreenSheet>
  );
}
