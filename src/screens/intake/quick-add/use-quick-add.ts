import { useState, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useGoBack } from '../../../components/use-go-back';
import { removeLastEntry, type QuickAddEntry } from '../../../domain/intake/quick-add';
import { deleteItems } from '../../../domain/items/delete-items';
import { addItems } from '../../../domain/items/item-transitions';
import { createItemFields, formatItemName } from '../../../domain/templates/item-fields';
import { formatCount } from '../../../domain/text/format-count';
import { useAppActions } from '../../../state/use-app-actions';
import { useUnsavedChangesGuard } from '../../shared/use-unsaved-changes-guard';

interface QuickAdd {
  entries: readonly QuickAddEntry[];
  addEntry: (entry: QuickAddEntry) => void;
  removeEntry: (entry: QuickAddEntry) => void;
  canSave: boolean;
  /** Adds every entry in one commit, then leaves the screen. */
  saveEntries: () => Promise<void>;
  discardSheet: ReactNode;
}

export function useQuickAdd(): QuickAdd {
  const goBack = useGoBack();
  const { commitWithUndo, playHaptic } = useAppActions();
  const [entries, setEntries] = useState<readonly QuickAddEntry[]>([]);
  // Stays true, so a tap during the screen transition cannot save a second time.
  const [isSaved, setIsSaved] = useState(false);
  const countText = formatCount(entries.length, 'item');
  const { discardSheet, disableGuard } = useUnsavedChangesGuard(entries.length > 0, {
    title: `Discard ${countText}?`,
    message: "What you picked isn't in your closet yet.",
    cancelLabel: 'Keep adding',
  });

  function announceChange(verb: string, { template, colorKey }: QuickAddEntry): void {
    playHaptic('selection');
    AccessibilityInfo.announceForAccessibility(`${verb} ${formatItemName(template, colorKey)}`);
  }

  function addEntry(entry: QuickAddEntry): void {
    setEntries((previousEntries) => [...previousEntries, entry]);
    announceChange('Added', entry);
  }

  function removeEntry(entry: QuickAddEntry): void {
    setEntries((previousEntries) => removeLastEntry(previousEntries, entry));
    announceChange('Removed', entry);
  }

  async function saveEntries(): Promise<void> {
    const fieldSets = entries.map(({ template, colorKey }) => createItemFields(template, colorKey));
    const { status } = await commitWithUndo(
      (wardrobe, context) => addItems(wardrobe, fieldSets, context),
      {
        message: `Added ${countText}`,
        undo: (wardrobe, items) =>
          deleteItems(
            wardrobe,
            items.map(({ id }) => id),
          ),
      },
    );
    if (status !== 'committed') return;
    setIsSaved(true);
    disableGuard();
    goBack();
  }

  return {
    entries,
    addEntry,
    removeEntry,
    canSave: entries.length > 0 && !isSaved,
    saveEntries,
    discardSheet,
  };
}
