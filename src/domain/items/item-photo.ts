import { hasOriginalPhoto } from '../cutouts/cutout-status';
import type { Settings } from '../settings/settings';
import type { TransitionContext, TransitionResult } from '../wardrobe/transition';
import type { Wardrobe } from '../wardrobe/wardrobe';
import { isTransparentFile, type ItemPhotoFields } from './displayed-photo';
import type { Item } from './item';
import { updateItems } from './item-transitions';

/**
 * A photo with a background, or null, discards the previous photo and cut-out. A transparent image
 * becomes the cut-out of an existing original, and else the only picture.
 */
export function replacePhoto(fields: ItemPhotoFields, fileName: string | null): ItemPhotoFields {
  return fileName !== null && isTransparentFile(fileName) && hasOriginalPhoto(fields)
    ? { photoFileName: fields.photoFileName, cutoutFileName: fileName, cutoutStatus: 'applied' }
    : { photoFileName: fileName, cutoutFileName: null, cutoutStatus: 'none' };
}

/** Marks an original without a cut-out as pending, when `settings` enable automatic removal. */
export function queueAutomaticCutout(fields: ItemPhotoFields, settings: Settings): ItemPhotoFields {
  const { photoFileName, cutoutFileName, cutoutStatus } = fields;
  const isQueued =
    settings.removeBackgroundsAutomatically && hasOriginalPhoto(fields) && cutoutFileName === null;
  return { photoFileName, cutoutFileName, cutoutStatus: isQueued ? 'pending' : cutoutStatus };
}

export function setItemPhoto(
  wardrobe: Wardrobe,
  itemId: string,
  photoFileName: string | null,
  context: TransitionContext,
): TransitionResult {
  return updateItems(
    wardrobe,
    [itemId],
    (item) => queueAutomaticCutout(replacePhoto(item, photoFileName), wardrobe.settings),
    context,
  );
}

/** The inverse of `setItemPhoto`: restores the photo and cut-out of `previousItem`. */
export function restoreItemPhoto(
  wardrobe: Wardrobe,
  previousItem: Item,
  context: TransitionContext,
): TransitionResult {
  const { id, photoFileName, cutoutFileName, cutoutStatus } = previousItem;
  return updateItems(
    wardrobe,
    [id],
    () => ({ photoFileName, cutoutFileName, cutoutStatus }),
    context,
  );
}
