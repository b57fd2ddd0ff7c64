import { addDays, type LocalDate } from '../dates/local-date';
import type { Item } from '../items/item';
import type { PackingList } from '../packing/packing-list';
import { formatPlannedDays } from '../packing/planned-days';
import type { PlannedOutfit } from '../wear/planned-outfit';
import {
  countPackingDays,
  countRequiredOutfits,
  LAUNDRY_CYCLE_DAY_COUNT,
  type PackingParameters,
} from './packing-outfits';

const MAX_SCHEDULED_DAY_COUNT = 90;

export interface ScheduledOutfit {
  date: LocalDate;
  itemIds: string[];
}

/** Assigns `dailyOutfits` to the dates of each laundry cycle. A day without an outfit is absent. */
export function scheduleOutfits(
  dailyOutfits: readonly Item[][],
  packingList: PackingParameters,
): ScheduledOutfit[] {
  const dayCount = Math.min(countPackingDays(packingList), MAX_SCHEDULED_DAY_COUNT);
  return Array.from({ length: dayCount }, (_value, dayIndex) => ({
    date: addDays(packingList.startDate, dayIndex),
    itemIds: dailyOutfits[dayIndex % LAUNDRY_CYCLE_DAY_COUNT]?.map((item) => item.id) ?? [],
  })).filter(({ itemIds }) => itemIds.length > 0);
}

/**
 * Returns the checklist's day captions: those of the list's planned outfits or, before `startDate`
 * and without any, those of `dailyOutfits` once they cover every day.
 */
export function formatDayCaptions(
  packingList: PackingParameters & Pick<PackingList, 'id'>,
  plannedOutfits: readonly PlannedOutfit[],
  dailyOutfits: readonly Item[][],
  today: LocalDate,
): ReadonlyMap<string, string> {
  const captions = formatPlannedDays(packingList, plannedOutfits);
  const coversEveryDay = dailyOutfits.length === countRequiredOutfits(packingList);
  if (captions.size > 0 || !coversEveryDay || packingList.startDate < today) return captions;
  const schedule = scheduleOutfits(dailyOutfits, packingList);
  return formatPlannedDays(
    packingList,
    schedule.map((day) => ({ ...day, packingListId: packingList.id })),
  );
}
