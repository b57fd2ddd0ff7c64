import type { GuideProgress } from '../guides/guide-progress';
import { GUIDE_IDS_BY_TOPIC, GUIDE_TOPICS } from '../guides/guide-topics';
import { getReadGuideIds } from '../guides/read-guides';
import { countPhotos } from '../items/photo-files';
import { memoizeByReference } from '../wardrobe/memoize-by-reference';
import type { CollectionName, Wardrobe } from '../wardrobe/wardrobe';
import { getWearStatistics, type WearStatistics } from '../wear/wear-statistics';
import {
  calculateLongestStreak,
  countLoggedSeasons,
  getMaxDateCount,
  hasLongWearGap,
} from './wear-metrics';

/** Returns the value that is compared with an achievement's `threshold`. */
type AchievementRule = (wardrobe: Wardrobe) => number;

/** Rules run on every commit, so each is recalculated only when its collection changes. */
function createRule<Name extends CollectionName>(
  collectionName: Name,
  calculateValue: (records: Wardrobe[Name]) => number,
): AchievementRule {
  const getCachedValue = memoizeByReference(calculateValue);
  return (wardrobe) => getCachedValue(wardrobe[collectionName]);
}

/** Wear rules read logged days only: `importedWearCount` unlocks nothing. */
function createWearRule(calculateValue: (statistics: WearStatistics) => number): AchievementRule {
  return createRule('wearEntries', (wearEntries) => calculateValue(getWearStatistics(wearEntries)));
}

function countCompletedRecords(records: readonly { completedAt: string | null }[]): number {
  return records.filter((record) => record.completedAt !== null).length;
}

function countReadTopics(guideProgress: readonly GuideProgress[]): number {
  const readGuideIds = getReadGuideIds(guideProgress);
  return GUIDE_TOPICS.filter((topic) =>
    GUIDE_IDS_BY_TOPIC[topic].some((guideId) => readGuideIds.has(guideId)),
  ).length;
}

export const ACHIEVEMENT_RULES = {
  itemCount: createRule('items', (items) => items.length),
  photographedItemCount: createRule('items', countPhotos),
  coloredItemCount: createRule(
    'items',
    (items) => items.filter((item) => item.colors.length > 0).length,
  ),
  favoriteItemCount: createRule('items', (items) => items.filter((item) => item.favorite).length),

  outfitCount: createRule('outfits', (outfits) => outfits.length),
  occasionCount: createRule(
    'outfits',
    (outfits) => new Set(outfits.flatMap((outfit) => outfit.occasions)).size,
  ),

  loggedDayCount: createWearRule((statistics) => statistics.loggedDates.length),
  longestStreakLength: createWearRule(calculateLongestStreak),
  loggedSeasonCount: createWearRule(countLoggedSeasons),
  wornItemCount: createWearRule((statistics) => statistics.datesByItemId.size),
  maxItemWearCount: createWearRule((statistics) => getMaxDateCount(statistics.datesByItemId)),
  maxOutfitWearCount: createWearRule((statistics) => getMaxDateCount(statistics.datesByOutfitId)),
  hasLongWearGap: createWearRule((statistics) => Number(hasLongWearGap(statistics))),

  plannedDayCount: createRule(
    'plannedOutfits',
    (plannedOutfits) => new Set(plannedOutfits.map(({ date }) => date)).size,
  ),
  completedCapsuleCount: createRule('capsules', countCompletedRecords),
  completedPackingListCount: createRule('packingLists', countCompletedRecords),

  readGuideCount: createRule(
    'guideProgress',
    (guideProgress) => getReadGuideIds(guideProgress).size,
  ),
  readTopicCount: createRule('guideProgress', countReadTopics),
};

export type AchievementRuleKey = keyof typeof ACHIEVEMENT_RULES;
