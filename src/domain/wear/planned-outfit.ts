import * as v from 'valibot';

import { addDays, countDaysBetween, type LocalDate } from '../dates/local-date';
import { idSchema } from '../wardrobe/field-schemas';
import { wearEntrySchema, type WearEntry } from './wear-entry';

const MAX_DUE_PLAN_AGE_DAYS = 14;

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

/** Returns the plans for `today` and the `MAX_DUE_PLAN_AGE_DAYS` before it, latest date first. */
export function selectDuePlans(
  plannedOutfits: readonly PlannedOutfit[],
  today: LocalDate,
): PlannedOutfit[] {
  const minDate = addDays(today, -MAX_DUE_PLAN_AGE_DAYS);
  return plannedOutfits
    .filter((plan) => plan.date >= minDate && plan.date <= today)
    .sort((first, second) => countDaysBetween(first.date, second.date));
}
