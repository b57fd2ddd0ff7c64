import { deleteItems } from '../items/delete-items';
import type { Item } from '../items/item';
import { saveNewItem } from '../items/save-item';
import { createItemFields } from '../templates/item-fields';
import type { Template } from '../templates/template';
import {
  acceptTransition,
  rejectTransition,
  type TransitionContext,
  type TransitionResult,
} from '../wardrobe/transition';
import type { Wardrobe } from '../wardrobe/wardrobe';
import { attachPhoto, detachPhoto, type GarmentPhoto } from './attach-photo';

/** What a photo shows: a new item of a garment type, or an existing item. */
export type PhotoTarget = { template: Template } | { itemId: string };

export interface PhotoAssignment {
  itemId: string;
  /** The item before it received the photo; null when the item is new. */
  previousItem: Item | null;
}

const PHOTO_ALREADY_ASSIGNED = rejectTransition(
  'photoAlreadyAssigned',
  'That photo is already in your closet',
);

export function assignPhoto(
  wardrobe: Wardrobe,
  photo: GarmentPhoto,
  target: PhotoTarget,
  context: TransitionContext,
): TransitionResult<PhotoAssignment> {
  if (wardrobe.items.some((item) => item.photoFileName === photo.fileName)) {
    return PHOTO_ALREADY_ASSIGNED;
  }
  if ('itemId' in target) {
    const result = attachPhoto(wardrobe, target.itemId, photo, context);
    if (result.status === 'rejected') return result;
    return acceptTransition(result.wardrobe, { itemId: target.itemId, previousItem: result.value });
  }

  const fields = createItemFields(target.template, photo.colorKey);
  const result = saveNewItem(wardrobe, { ...fields, photoFileName: photo.fileName }, context);
  if (result.status === 'rejected') return result;
  return acceptTransition(result.wardrobe, { itemId: result.value, previousItem: null });
}

/** The inverse of `assignPhoto`. */
export function revertPhotoAssignment(
  wardrobe: Wardrobe,
  { itemId, previousItem }: PhotoAssignment,
  context: TransitionContext,
): TransitionResult<unknown> {
  return previousItem
    ? detachPhoto(wardrobe, previousItem, context)
    : deleteItems(wardrobe, [itemId]);
}
