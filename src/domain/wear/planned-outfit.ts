import * as v from 'valibot';

import type { LocalDate } from '../dates/local-date';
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

/** Returns the earliest date from `today` for which the outfit `outfitId` is planned. */
export function findNextPlannedDate(
  plannedOutfits: readonly PlannedOutfit[],
  outfitId: string,
  today: LocalDate,
): LocalDate | undefined {
  const upcomingPlans = plannedOutfits.filter(
    (plan) => plan.outfitId === outfitId && plan.date >= today,
  );
  return upcomingPlans.map((plan) => plan.date).sort()[0];
}

export function selectPlansOnDate(
  plannedOutfits: readonly PlannedOutfit[],
  date: LocalDate,
): PlannedOutfit[] {
  return plannedOutfits.filter((plan) => plan.date === date);
}
