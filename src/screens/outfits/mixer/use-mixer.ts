import { useState } from 'react';

import type { Item } from '../../../domain/items/item';
import { describeMissingItems } from '../../../domain/suggestions/missing-items';
import {
  listMixerRows,
  setRowItem,
  shuffleMixer,
  type MixerRow,
  type MixerSlot,
} from '../../../domain/suggestions/mixer';
import { haveSameIds } from '../../../domain/wardrobe/have-same-ids';
import { selectRecords } from '../../../domain/wardrobe/records';
import { toggleValue } from '../../../domain/wardrobe/toggle-value';
import { useAppActions } from '../../../state/use-app-actions';
import { useSuggestionSession } from '../suggestions/use-suggestion-session';

export interface MixerState {
  rows: MixerRow[];
  outfitItems: readonly Item[];
  pinnedItems: readonly Item[];
  /** Returns the result of `onChange`. */
  selectItem: (slot: MixerSlot, item: Item | null) => boolean;
  togglePin: (item: Item) => void;
  shuffleItems: () => void;
}

/** The builder owns these values, because the mixer unmounts during the builder's other steps. */
export interface MixerOptions {
  items: readonly Item[];
  pinnedItemIds: readonly string[];
  /** Returns false when it rejects `itemIds`. */
  onChange: (itemIds: readonly string[]) => boolean;
  onPinsChange: (pinnedItemIds: string[]) => void;
}

/** Edits `items` one slot at a time. */
export function useMixer({
  items: outfitItems,
  pinnedItemIds,
  onChange,
  onPinsChange,
}: MixerOptions): MixerState {
  const { playHaptic, showToast } = useAppActions();
  const { context, session, setSession } = useSuggestionSession([]);
  // An unavailable item that the outfit starts with stays in its row after it is deselected.
  const [initialItemIds] = useState(outfitItems.map((item) => item.id));
  const pinnedItems = outfitItems.filter((item) => pinnedItemIds.includes(item.id));

  function shuffleItems(): void {
    playHaptic('selection');
    const itemIds = outfitItems.map((item) => item.id);
    const nextSession = shuffleMixer(context, { ...session, itemIds }, pinnedItems);
    setSession(nextSession);
    if (nextSession.itemIds.length === 0) {
      const { message } = describeMissingItems(
        context,
        nextSession.climate,
        nextSession.pinnedItemIds,
      );
      showToast({ message });
    } else if (haveSameIds(nextSession.itemIds, itemIds)) {
      const hint = pinnedItems.length > 0 ? 'Unpin an item' : 'Swipe a row';
      showToast({ message: `That's the best match. ${hint} for more.` });
    } else {
      onChange(nextSession.itemIds);
    }
  }

  function togglePin(item: Item): void {
    playHaptic('selection');
    onPinsChange(toggleValue(pinnedItemIds, item.id));
  }

  function selectItem(slot: MixerSlot, item: Item | null): boolean {
    playHaptic('selection');
    const itemIds = setRowItem(outfitItems, slot, item).map(({ id }) => id);
    onPinsChange(pinnedItemIds.filter((id) => itemIds.includes(id)));
    return onChange(itemIds);
  }

  const rows = listMixerRows(context, selectRecords(context.items, initialItemIds));
  return { rows, outfitItems, pinnedItems, selectItem, togglePin, shuffleItems };
}
