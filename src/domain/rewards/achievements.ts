import { sumValues } from '../collections/sum-values';
import type { AchievementRuleKey } from './achievement-rules';

type AchievementRow = readonly [
  id: string,
  ruleKey: AchievementRuleKey,
  threshold: number,
  points: number,
  title: string,
  description: string,
];

// Unlock records store these ids, so an id must never change.
// prettier-ignore
const ROWS_BY_GROUP = {
  closet: [
    ['first-item', 'itemCount', 1, 0, 'First item', 'Add an item to your closet'],
    ['ten-items', 'itemCount', 10, 10, 'Taking stock', 'Catalog 10 items you own'],
    ['thirty-items', 'itemCount', 30, 20, 'Open doors', 'Catalog 30 items you own'],
    ['five-photos', 'photographedItemCount', 5, 10, 'Photo shoot', 'Add a photo to 5 items'],
    ['fifteen-colored-items', 'coloredItemCount', 15, 10, 'Color story', 'Note the colors of 15 items'],
    ['three-favorites', 'favoriteItemCount', 3, 5, 'Soft spot', 'Mark 3 items as favorites'],
  ],
  outfits: [
    ['first-outfit', 'outfitCount', 1, 5, 'First outfit', 'Put an outfit together'],
    ['ten-outfits', 'outfitCount', 10, 25, 'Lookbook', 'Put 10 outfits together'],
    ['four-occasions', 'occasionCount', 4, 20, 'Any occasion', 'Save outfits for 4 occasions'],
  ],
  wear: [
    ['first-wear', 'loggedDayCount', 1, 10, 'Day one', 'Log what you wore'],
    ['seven-day-streak', 'longestStreakLength', 7, 40, 'Warming up', 'Log your wear 7 days in a row'],
    ['thirty-days', 'loggedDayCount', 30, 60, 'Dear diary', 'Log your wear on 30 days'],
    ['thirty-day-streak', 'longestStreakLength', 30, 100, 'On a roll', 'Log your wear 30 days in a row'],
    ['hundred-days', 'loggedDayCount', 100, 120, 'Century', 'Log your wear on 100 days'],
    ['four-seasons', 'loggedSeasonCount', 4, 80, 'Four seasons', 'Log a day in each of the 4 seasons'],
  ],
  repeatWear: [
    ['outfit-worn-twice', 'maxOutfitWearCount', 2, 15, 'Encore', 'Wear the same outfit on 2 days'],
    ['item-worn-ten-times', 'maxItemWearCount', 10, 30, 'Old friend', 'Wear one item on 10 days'],
    ['twenty-items-worn', 'wornItemCount', 20, 50, 'Full rotation', 'Wear 20 different items'],
    ['item-worn-after-gap', 'hasLongWearGap', 1, 40, 'Comeback', 'Rewear an item after 90+ days'],
    ['outfit-worn-ten-times', 'maxOutfitWearCount', 10, 60, 'Signature look', 'Wear the same outfit on 10 days'],
    ['item-worn-thirty-times', 'maxItemWearCount', 30, 100, 'Well worn', 'Wear one item on 30 days'],
  ],
  planning: [
    ['first-plan', 'plannedDayCount', 1, 15, 'Night before', 'Plan an outfit for a day ahead'],
    ['five-planned-days', 'plannedDayCount', 5, 30, 'Week ahead', 'Have 5 days planned at once'],
    ['first-capsule', 'completedCapsuleCount', 1, 40, 'Less is more', 'Fill a capsule to its target'],
    ['three-capsules', 'completedCapsuleCount', 3, 60, 'Boxed set', 'Fill 3 capsules to their targets'],
    ['first-packing-list', 'completedPackingListCount', 1, 20, 'Bon voyage', 'Check off a whole packing list'],
    ['five-packing-lists', 'completedPackingListCount', 5, 60, 'Frequent flyer', 'Check off 5 packing lists'],
  ],
  guides: [
    ['first-guide', 'readGuideCount', 1, 5, 'Page turner', 'Read a guide to the end'],
    ['all-guide-topics', 'readTopicCount', 8, 20, 'Well rounded', 'Read a guide on every topic'],
    ['all-guides', 'readGuideCount', 40, 50, 'Graduate', 'Read all 40 guides'],
  ],
} as const satisfies Record<string, readonly AchievementRow[]>;

export type AchievementGroup = keyof typeof ROWS_BY_GROUP;
export type AchievementId = (typeof ROWS_BY_GROUP)[AchievementGroup][number][0];

export interface Achievement {
  id: AchievementId;
  group: AchievementGroup;
  title: string;
  description: string;
  ruleKey: AchievementRuleKey;
  threshold: number;
  points: number;
}

export const ACHIEVEMENT_GROUPS = Object.keys(ROWS_BY_GROUP) as AchievementGroup[];

export const ACHIEVEMENT_GROUP_LABELS: Record<AchievementGroup, string> = {
  closet: 'Your closet',
  outfits: 'Putting it together',
  wear: 'The daily habit',
  repeatWear: 'Wear it again',
  planning: 'Planning ahead',
  guides: 'Know-how',
};

export const ACHIEVEMENTS: readonly Achievement[] = ACHIEVEMENT_GROUPS.flatMap((group) =>
  ROWS_BY_GROUP[group].map(([id, ruleKey, threshold, points, title, description]) => ({
    id,
    group,
    title,
    description,
    ruleKey,
    threshold,
    points,
  })),
);

export function sumAchievementPoints(achievements: readonly Achievement[]): number {
  return sumValues(achievements.map(({ points }) => points));
}
