import type { Season } from '../dates/season';
import { isInSeason } from '../items/item';
import { compareByWearPriority, isNeverWorn, type ItemUsage } from './item-usage';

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

export function groupUnderusedItems(usages: readonly ItemUsage[], season: Season): UnderusedGroups {
  const underusedUsages = usages.filter(isUnderused).sort(compareByWearPriority);
  return {
    inSeason: underusedUsages.filter(({ item }) => isInSeason(item, season)),
    outOfSeason: underusedUsages.filter(({ item }) => !isInSeason(item, season)),
  };
}
