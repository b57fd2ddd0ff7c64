import type { Item } from './item';

export type ItemPhotoFields = Pick<Item, 'photoFileName' | 'cutoutFileName' | 'cutoutStatus'>;

/** Returns the applied cut-out, else the original photo, else null for an illustration. */
export function getDisplayedFileName(item: ItemPhotoFields): string | null {
  return item.cutoutStatus === 'applied' && item.cutoutFileName !== null
    ? item.cutoutFileName
    : item.photoFileName;
}

/** The photo store writes PNG only for images that have transparent pixels. */
export function isTransparentFile(fileName: string): boolean {
  return fileName.endsWith('.png');
}

/** True when the item is displayed as a transparent image, which has no margin of its own. */
export function isDisplayedAsCutout(item: ItemPhotoFields): boolean {
  const fileName = getDisplayedFileName(item);
  return fileName !== null && isTransparentFile(fileName);
}

/** True when the item is displayed as a photo with its background. */
export function hasOpaquePhoto(item: ItemPhotoFields): boolean {
  const fileName = getDisplayedFileName(item);
  return fileName !== null && !isTransparentFile(fileName);
}
