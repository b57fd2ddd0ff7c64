import type * as v from 'valibot';

import { capsuleSchema } from '../capsules/capsule';
import { importBatchSchema } from '../csv/import-batch';
import { guideProgressSchema } from '../guides/guide-progress';
import { itemSchema } from '../items/item';
import { outfitSchema } from '../outfits/outfit';
import { defaultPackingRowSchema, packingListSchema } from '../packing/packing-list';
import { unlockSchema } from '../rewards/unlock';
import type { Settings } from '../settings/settings';
import { excludedItemPairSchema } from '../suggestions/excluded-item-pair';
import { plannedOutfitSchema } from '../wear/planned-outfit';
import { wearEntrySchema } from '../wear/wear-entry';

export const COLLECTION_SCHEMAS = {
  items: itemSchema,
  outfits: outfitSchema,
  wearEntries: wearEntrySchema,
  plannedOutfits: plannedOutfitSchema,
  capsules: capsuleSchema,
  packingLists: packingListSchema,
  defaultPackingRows: defaultPackingRowSchema,
  excludedItemPairs: excludedItemPairSchema,
  importBatches: importBatchSchema,
  guideProgress: guideProgressSchema,
  unlocks: unlockSchema,
};

export type CollectionName = keyof typeof COLLECTION_SCHEMAS;

export const COLLECTION_NAMES = Object.keys(COLLECTION_SCHEMAS) as CollectionName[];

type Collections = {
  readonly [Name in CollectionName]: readonly v.InferOutput<(typeof COLLECTION_SCHEMAS)[Name]>[];
};

/** All user data. Records and collections are immutable and compared by reference. */
export interface Wardrobe extends Collections {
  readonly settings: Settings;
}

export function createEmptyWardrobe(settings: Settings): Wardrobe {
  return {
    items: [],
    outfits: [],
    wearEntries: [],
    plannedOutfits: [],
    capsules: [],
    packingLists: [],
    defaultPackingRows: [],
    excludedItemPairs: [],
    importBatches: [],
    guideProgress: [],
    unlocks: [],
    settings,
  };
}
