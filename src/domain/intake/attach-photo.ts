import type { ColorKey } from '../colors/palette';
import type { Item } from '../items/item';
import { restoreItemPhoto, setItemPhoto } from '../items/item-photo';
import { ITEM_NOT_FOUND, updateItems } from '../items/item-transitions';
import { indexRecords, replaceRecord } from '../wardrobe/records';
import {
  acceptTransition,
  type TransitionContext,
  type TransitionResult,
} from '../wardrobe/transition';
import type { Wardrobe } from '../wardrobe/wardrobe';

export interface GarmentPhoto {
  fileName: string;
  /** The main color of the garment; null when it is unknown. */
  colorKey: ColorKey | null;
}

/** Sets the item's photo, and its color only when it has none. Returns the item as it was before. */
export function attachPhoto(
  wardrobe: Wardrobe,
  itemId: string,
  { fileName, colorKey }: GarmentPhoto,
  context: TransitionContext,
): TransitionResult<Item> {
  const item = indexRecords(wardrobe.items).get(itemId);
  if (!item) return ITEM_NOT_FOUND;
  const colors = item.colors.length === 0 && colorKey !== null ? [colorKey] : item.colors;
  const items = replaceRecord(wardrobe.items, { ...item, colors });
  const result = setItemPhoto({ ...wardrobe, items }, itemId, fileName, context);
  return result.status === 'accepted' ? acceptTransition(result.wardrobe, item) : result;
}

/** The inverse of `attachPhoto`. */
export function detachPhoto(
  wardrobe: Wardrobe,
  previousItem: Item,
  context: TransitionContext,
): TransitionResult {
  const result = restoreItemPhoto(wardrobe, previousItem, context);
  if (result.status === 'rejected' || previousItem.colors.length > 0) return result;
  return updateItems(result.wardrobe, [previousItem.id], () => ({ colors: [] }), context);
}
