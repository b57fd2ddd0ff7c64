import { hasOriginalPhoto } from '../cutouts/cutout-status';
import type { Settings } from '../settings/settings';
import type { TransitionContext, TransitionResult } from '../wardrobe/transition';
import type { Wardrobe } from '../wardrobe/wardrobe';
import { isTransparentFile, type ItemPhotoFields } from './displayed-photo';
import type { Item } from './item';
import { updateItems } from './item-transitions';

function getPhotoFields(item: Item, fileName: string | null, settings: Settings): ItemPhotoFields {
  const isCutout = fileName !== null && isTransparentFile(fileName);
  if (isCutout && hasOriginalPhoto(item)) {
    return { photoFileName: item.photoFileName, cutoutFileName: fileName, cutoutStatus: 'applied' };
  }
  const isQueued = fileName !== null && !isCutout && settings.removeBackgroundsAutomatically;
  return {
    photoFileName: fileName,
    cutoutFileName: null,
    cutoutStatus: isQueued ? 'pending' : 'none',
  };
}

/**
 * Every new or removed photo goes through here. A photo with a background discards the previous
 * cut-out and is queued for its own. A transparent image becomes the cut-out of an item that has
 * an original, and else the item's only picture.
 */
export function setItemPhoto(
  wardrobe: Wardrobe,
  itemId: string,
  photoFileName: string | null,
  context: TransitionContext,
): TransitionResult {
  return updateItems(
    wardrobe,
    [itemId],
    (item) => getPhotoFields(item, photoFileName, wardrobe.settings),
    context,
  );
}

/** The inverse of `setItemPhoto`: brings back the photo and cut-out of `previousItem`. */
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
