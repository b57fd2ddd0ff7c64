import { isTransparentFile, type ItemPhotoFields } from '../items/displayed-photo';

export function isCutoutPending(item: ItemPhotoFields): boolean {
  return item.cutoutStatus === 'pending' && item.photoFileName !== null;
}

export function needsCutoutReview(item: ItemPhotoFields): boolean {
  return item.cutoutStatus === 'needsReview' && item.cutoutFileName !== null;
}

/** True when the item has a photo with a background, whether or not a cut-out is displayed. */
export function hasOriginalPhoto({ photoFileName }: ItemPhotoFields): boolean {
  return photoFileName !== null && !isTransparentFile(photoFileName);
}

export function canRemoveBackground(item: ItemPhotoFields): boolean {
  return hasOriginalPhoto(item) && ['none', 'failed', 'declined'].includes(item.cutoutStatus);
}
