import { mapRecords } from '../wardrobe/records';
import type { Wardrobe } from '../wardrobe/wardrobe';
import type { WearEntry } from '../wear/wear-entry';

/** Sets `outfitId` on the wear entries and planned outfits in `recordIds`. */
export function setOutfitLinks(
  wardrobe: Wardrobe,
  recordIds: ReadonlySet<string>,
  outfitId: string | null,
): Wardrobe {
  function setLink<Entry extends WearEntry>(record: Entry): Entry {
    return recordIds.has(record.id) ? { ...record, outfitId } : record;
  }
  return {
    ...wardrobe,
    wearEntries: mapRecords(wardrobe.wearEntries, setLink),
    plannedOutfits: mapRecords(wardrobe.plannedOutfits, setLink),
  };
}
