import { useStore } from 'jotai';

import { attachPhoto, detachPhoto } from '../../../domain/intake/attach-photo';
import type { Item } from '../../../domain/items/item';
import { commitWithUndo } from '../../../state/commit-with-undo';
import { detectPhotoColors } from '../../../state/detect-photo-colors';

/**
 * Returns a function that commits a new photo of a saved item, with Undo, and resolves to true on
 * success. An item without a color also gets the detected one.
 */
export function useSaveItemPhoto(): (item: Item, fileName: string) => Promise<boolean> {
  const store = useStore();
  return async (item, fileName) => {
    const [colorKey = null] = await detectPhotoColors(store, fileName);
    const { status } = await commitWithUndo(
      store,
      (wardrobe, context) => attachPhoto(wardrobe, item.id, { fileName, colorKey }, context),
      { message: 'Photo saved', undo: detachPhoto },
    );
    return status === 'committed';
  };
}
