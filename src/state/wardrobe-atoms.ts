import { atom } from 'jotai';

import { getSeason } from '../domain/dates/season';
import { isArchived } from '../domain/items/item';
import { filterRecords, indexRecords } from '../domain/wardrobe/records';
import { getWearStatistics } from '../domain/wear/wear-statistics';
import { committedWardrobeAtom, loadStateAtom, todayAtom } from './app-store';

/** Changes on every commit. Prefer the atom of one collection. */
export const wardrobeAtom = atom((get) => get(committedWardrobeAtom));

export const itemsAtom = atom((get) => get(wardrobeAtom).items);
export const outfitsAtom = atom((get) => get(wardrobeAtom).outfits);
export const wearEntriesAtom = atom((get) => get(wardrobeAtom).wearEntries);
export const plannedOutfitsAtom = atom((get) => get(wardrobeAtom).plannedOutfits);
export const capsulesAtom = atom((get) => get(wardrobeAtom).capsules);
export const packingListsAtom = atom((get) => get(wardrobeAtom).packingLists);
export const defaultPackingRowsAtom = atom((get) => get(wardrobeAtom).defaultPackingRows);
export const excludedItemPairsAtom = atom((get) => get(wardrobeAtom).excludedItemPairs);
export const importBatchesAtom = atom((get) => get(wardrobeAtom).importBatches);
export const guideProgressAtom = atom((get) => get(wardrobeAtom).guideProgress);
export const unlocksAtom = atom((get) => get(wardrobeAtom).unlocks);
export const settingsAtom = atom((get) => get(wardrobeAtom).settings);

/** Every item that is not archived. */
export const activeItemsAtom = atom((get) =>
  filterRecords(get(itemsAtom), (item) => !isArchived(item)),
);
export const itemsByIdAtom = atom((get) => indexRecords(get(itemsAtom)));
export const wearStatisticsAtom = atom((get) => getWearStatistics(get(wearEntriesAtom)));
export const currentSeasonAtom = atom((get) =>
  getSeason(get(todayAtom), get(settingsAtom).hemisphere),
);

export const invalidRecordCountAtom = atom((get) => {
  const loadState = get(loadStateAtom);
  return loadState.status === 'loaded' ? loadState.invalidRecordCount : 0;
});
