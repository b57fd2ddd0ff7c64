import type { Item } from '../../../domain/items/item';
import { restoreItemPhoto, setItemPhoto } from '../../../domain/items/item-photo';
import { updateItems } from '../../../domain/items/item-transitions';
import type { Transition } from '../../../domain/wardrobe/transition';
import { useAppActions } from '../../../state/use-app-actions';
import type { PhotoPickerControls } from '../../shared/photos/use-photo-picker';
import { useSaveItemPhoto } from '../../shared/photos/use-save-item-photo';

interface ItemPhotoActions {
  /** Null removes the photo and its cut-out. */
  changePhoto: (fileName: string | null) => Promise<unknown>;
  /** Rotates the photo together with its cut-out. */
  rotatePhotos: () => Promise<void>;
}

/** Each action is committed at once and can be undone. */
export function useItemPhotoActions(
  item: Item,
  photoPicker: PhotoPickerControls,
): ItemPhotoActions {
  const { commitWithUndo } = useAppActions();
  const savePhoto = useSaveItemPhoto();

  function commitChange(message: string, transition: Transition): Promise<unknown> {
    return commitWithUndo(transition, {
      message,
      undo: (wardrobe, _value, context) => restoreItemPhoto(wardrobe, item, context),
    });
  }

  function changePhoto(fileName: string | null): Promise<unknown> {
    if (fileName !== null) return savePhoto(item, fileName);
    return commitChange('Photo removed', (wardrobe, context) =>
      setItemPhoto(wardrobe, item.id, null, context),
    );
  }

  async function rotatePhotos(): Promise<void> {
    const rotatedFields = await photoPicker.rotatePhotos(item);
    if (rotatedFields === null) return;
    await commitChange('Photo rotated', (wardrobe, context) =>
      updateItems(wardrobe, [item.id], () => rotatedFields, context),
    );
  }

  return { changePhoto, rotatePhotos };
}
