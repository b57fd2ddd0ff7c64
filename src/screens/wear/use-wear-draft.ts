import { useState, type ReactNode } from 'react';

import { useGoBack } from '../../components/use-go-back';
import type { Item } from '../../domain/items/item';
import { haveSameIds } from '../../domain/wardrobe/have-same-ids';
import { toggleValue } from '../../domain/wardrobe/toggle-value';
import { useAppActions } from '../../state/use-app-actions';
import { useUnsavedChangesGuard } from '../shared/use-unsaved-changes-guard';

interface WearDraft {
  itemIds: readonly string[];
  toggleItem: (item: Item) => void;
  /** Leaves the screen when `commit` resolves to true. Otherwise the draft is kept. */
  closeAfterCommit: (commit: Promise<boolean>) => Promise<void>;
  discardSheet: ReactNode;
}

/** The unsaved item selection of a wear screen. `hasChangedDate` is an unsaved change too. */
export function useWearDraft(
  initialItemIds: readonly string[] = [],
  hasChangedDate = false,
): WearDraft {
  const goBack = useGoBack();
  const { playHaptic } = useAppActions();
  const [itemIds, setItemIds] = useState(initialItemIds);
  const { discardSheet, disableGuard } = useUnsavedChangesGuard(
    hasChangedDate || !haveSameIds(itemIds, initialItemIds),
  );

  function toggleItem(item: Item): void {
    playHaptic('selection');
    setItemIds((currentIds) => toggleValue(currentIds, item.id));
  }

  async function closeAfterCommit(commit: Promise<boolean>): Promise<void> {
    if (!(await commit)) return;
    disableGuard();
    goBack();
  }

  return { itemIds, toggleItem, closeAfterCommit, discardSheet };
}
