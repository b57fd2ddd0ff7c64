import { useRouter } from 'expo-router';
import { useSetAtom } from 'jotai';
import { useEffect, useRef, useState } from 'react';

import type { ImportSource } from '../../../domain/csv/import-batch';
import { deleteImport, importItems } from '../../../domain/csv/import-transitions';
import type { ItemFields } from '../../../domain/items/item';
import { EMPTY_ITEM_FILTER } from '../../../domain/items/item-filter';
import { formatCount } from '../../../domain/text/format-count';
import { closetFilterAtom } from '../../../state/closet-filter';
import { useAppActions } from '../../../state/use-app-actions';

/** A smaller import shows no Cancel button: only a double tap is fast enough to press it. */
const MIN_PROGRESS_ITEM_COUNT = 1000;

interface ImportCommit {
  /** Null unless a large import is being saved. */
  savedFraction: number | null;
  /** Saves the items in one commit, then opens the Closet. */
  commitImport: (source: ImportSource, fieldSets: readonly ItemFields[]) => Promise<void>;
  cancelCommit: () => void;
}

/** Unmounting cancels a commit in progress. `onCommitted` runs before the navigation. */
export function useImportCommit(onCommitted: () => void): ImportCommit {
  const router = useRouter();
  const { commitWithUndo } = useAppActions();
  const setClosetFilter = useSetAtom(closetFilterAtom);
  const abortControllerRef = useRef<AbortController | null>(null);
  const [savedFraction, setSavedFraction] = useState<number | null>(null);
  useEffect(() => () => abortControllerRef.current?.abort(), []);

  async function commitImport(
    source: ImportSource,
    fieldSets: readonly ItemFields[],
  ): Promise<void> {
    if (abortControllerRef.current) return;
    abortControllerRef.current = new AbortController();
    const result = await commitWithUndo(
      (wardrobe, context) => importItems(wardrobe, source, fieldSets, context),
      {
        message: `Imported ${formatCount(fieldSets.length, 'item')}`,
        undo: (wardrobe, batch) => deleteImport(wardrobe, batch.id),
        signal: abortControllerRef.current.signal,
        onProgress: fieldSets.length >= MIN_PROGRESS_ITEM_COUNT ? setSavedFraction : undefined,
      },
    );
    if (result.status === 'committed') {
      setClosetFilter(EMPTY_ITEM_FILTER);
      onCommitted();
      router.dismissTo('/');
    } else {
      abortControllerRef.current = null;
      setSavedFraction(null);
    }
  }

  return { savedFraction, commitImport, cancelCommit: () => abortControllerRef.current?.abort() };
}
