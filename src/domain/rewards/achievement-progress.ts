import { formatDate } from '../dates/format-date';
import { toLocalDate, type LocalDate } from '../dates/local-date';
import type { Wardrobe } from '../wardrobe/wardrobe';
import { ACHIEVEMENT_RULES, type AchievementRuleKey } from './achievement-rules';
import { ACHIEVEMENTS, type Achievement } from './achievements';

/** For these rules, `fraction` does not predict the unlock date, so they are not ranked. */
const UNRANKED_RULE_KEYS: readonly AchievementRuleKey[] = [
  'longestStreakLength',
  'loggedSeasonCount',
];

export interface AchievementProgress {
  achievement: Achievement;
  /** Null while the achievement is locked. */
  unlockedOn: LocalDate | null;
  /** The rule's value, limited to `threshold`; always `threshold` after the unlock. */
  currentValue: number;
  /** `currentValue / threshold`. */
  fraction: number;
}

export function listAchievementProgress(wardrobe: Wardrobe): AchievementProgress[] {
  const unlockDatesById = new Map(
    wardrobe.unlocks.map((unlock) => [unlock.achievementId, toLocalDate(unlock.unlockedAt)]),
  );
  return ACHIEVEMENTS.map((achievement) => {
    const { id, ruleKey, threshold } = achievement;
    const unlockedOn = unlockDatesById.get(id) ?? null;
    const currentValue =
      unlockedOn === null ? Math.min(ACHIEVEMENT_RULES[ruleKey](wardrobe), threshold) : threshold;
    return { achievement, unlockedOn, currentValue, fraction: currentValue / threshold };
  });
}

export function countUnlockedAchievements(progressList: readonly AchievementProgress[]): number {
  return progressList.filter((progress) => progress.unlockedOn !== null).length;
}

/** Returns the locked achievement with the highest `fraction`; of equal ones, the first. */
export function findNextAchievement(
  progressList: readonly AchievementProgress[],
): AchievementProgress | undefined {
  return progressList
    .filter((progress) => progress.unlockedOn === null)
    .filter((progress) => !UNRANKED_RULE_KEYS.includes(progress.achievement.ruleKey))
    .sort((first, second) => second.fraction - first.fraction)[0];
}

/** Returns "7 of 10" while locked, and the unlock date afterward. */
export function formatAchievementStatus({
  achievement,
  unlockedOn,
  currentValue,
}: AchievementProgress): string {
  return unlockedOn === null
    ? `${currentValue} of ${achievement.threshold}`
    : formatDate(unlockedOn);
}
