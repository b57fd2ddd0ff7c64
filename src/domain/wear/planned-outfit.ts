import * as v from 'valibot';

import { idSchema } from '../wardrobe/field-schemas';
import { wearEntrySchema, type WearEntry } from './wear-entry';

export const plannedOutfitSchema = v.object({
  ...wearEntrySchema.entries,
  packingListId: v.nullable(idSchema),
});

/** Counts as worn only after confirmation replaces it with a wear entry. */
export type PlannedOutfit = v.InferOutput<typeof plannedOutfitSchema>;

export function isPlannedOutfit(record: WearEntry | PlannedOutfit): record is PlannedOutfit {
  return 'packingListId' in record;
}
