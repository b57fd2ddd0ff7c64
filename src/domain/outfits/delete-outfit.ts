import { filterExistingItemIds } from '../wardrobe/existing-item-ids';
import { appendRecord, indexRecords, removeRecord } from '../wardrobe/records';
import { acceptTransition, type TransitionResult } from '../wardrobe/transition';
import type { Wardrobe } from '../wardrobe/wardrobe';
import type { Outfit } from './outfit';
import { setOutfitLinks } from './outfit-links';
import { OUTFIT_NOT_FOUND } from './outfit-transitions';

interface OutfitDeletion {
  outfit: Outfit;
  /** The wear entries and planned outfits that referenced `outfit`. */
  linkedRecordIds: ReadonlySet<string>;
}

/** Deletes an outfit. Its wear entries and plans keep their items. */
export function deleteOutfit(
  wardrobe: Wardrobe,
  outfitId: string,
): TransitionResult<OutfitDeletion> {
  const outfit = indexRecords(wardrobe.outfits).get(outfitId);
  if (!outfit) return OUTFIT_NOT_FOUND;

  const linkedRecordIds = new Set(
    [...wardrobe.wearEntries, ...wardrobe.plannedOutfits]
      .filter((record) => record.outfitId === outfitId)
      .map((record) => record.id),
  );
  const outfits = removeRecord(wardrobe.outfits, outfitId);
  const updatedWardrobe = setOutfitLinks({ ...wardrobe, outfits }, linkedRecordIds, null);
  return acceptTransition(updatedWardrobe, { outfit, linkedRecordIds });
}

/** The inverse of `deleteOutfit`. It awards no points. */
export function restoreOutfit(
  wardrobe: Wardrobe,
  { outfit, linkedRecordIds }: OutfitDeletion,
): TransitionResult {
  const itemIds = filterExistingItemIds(wardrobe, outfit.itemIds);
  const outfits = appendRecord(wardrobe.outfits, { ...outfit, itemIds });
  return acceptTransition(setOutfitLinks({ ...wardrobe, outfits }, linkedRecordIds, outfit.id));
}
