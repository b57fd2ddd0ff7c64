import * as v from 'valibot';

import { idSchema } from '../wardrobe/field-schemas';
import { wearEntrySchema } from './wear-entry';

export const plannedOutfitSchema = v.object({
  ...wearEntrySchema.entries,
  packingListId: v.nullable(idSchema),
});

/** Counts as worn only after confirmation replaces it with a wear entry. */
export type PlannedOutfit = v.InferOutput<typeof plannedOutfitSchema>;
