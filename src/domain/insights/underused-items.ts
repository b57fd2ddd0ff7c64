import type { Season } from '../dates/season';
import { isInSeason } from '../items/item';
import { compareByWearPriority, isNeverWorn, type ItemUsage } from './item-usage';
import { selectFirstValues } from './select-first-values';

export const NEVER_WORN_THRESHOLD_DAYS = 14;
export const UNDERUSED_THRESHOLD_DAYS = 90;

export interface UnderusedGroups {
  inSeason: ItemUsage[];
  outOfSeason: ItemUsage[];
}

function isUnderused(usage: ItemUsage): boolean {
  const thresholdDays = isNeverWorn(usage) ? NEVER_WORN_THRESHOLD_DAYS : UNDERUSED_THRESHOLD_DAYS;
  return usage.unwornDayCount > thresholdDays;
}

/** The groups are not sorted, because the Insights tab shows only the start of them. */
export function groupUnderusedItems(usages: readonly ItemUsage[], season: Season): UnderusedGroups {
  const underusedUsages = usages.filter(isUnderused);
  return {
    inSeason: underusedUsages.filter(({ item }) => isInSeason(item, season)),
    outOfSeason: underusedUsages.filter(({ item }) => !isInSeason(item, season)),
  };
}

export function sortUnderusedGroups({ inSeason, outOfSeason }: UnderusedGroups): UnderusedGroups {
  return {
    inSeason: [...inSeason].sort(compareByWearPriority),
    outOfSeason: [...outOfSeason].sort(compareByWearPriority),
  };
}

/** Returns the first `maxCount` usages of the sorted groups. */
export function selectFirstUnderusedItems(
  { inSeason, outOfSeason }: UnderusedGroups,
  maxCount: number,
): ItemUsage[] {
  return [inSeason, outOfSeason]
    .flatMap((usages) => selectFirstValues(usages, maxCount, compareByWearPriority))
    .slice(0, maxCount);
}
