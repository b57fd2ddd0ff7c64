import type { Wardrobe } from '../wardrobe/wardrobe';
import { ACHIEVEMENT_RULES } from './achievement-rules';
import { ACHIEVEMENTS, type Achievement } from './achievements';

export interface AchievementProgress {
  achievement: Achievement;
  /** Null while the achievement is locked. */
  unlockedAt: string | null;
  /** The rule's value, limited to `threshold`; always `threshold` after the unlock. */
  currentValue: number;
  /** `currentValue / threshold`. */
  fraction: number;
}

export function listAchievementProgress(wardrobe: Wardrobe): AchievementProgress[] {
  const unlockTimesById = new Map(
    wardrobe.unlocks.map((unlock) => [unlock.achievementId, unlock.unlockedAt]),
  );
  return ACHIEVEMENTS.map((achievement) => {
    const { id, ruleKey, threshold } = achievement;
    const unlockedAt = unlockTimesById.get(id) ?? null;
    const currentValue =
      unlockedAt === null ? Math.min(ACHIEVEMENT_RULES[ruleKey](wardrobe), threshold) : threshold;
    return { achievement, unlockedAt, currentValue, fraction: currentValue / threshold };
  });
}

/** Returns the locked achievement with the highest `fraction`; of equal ones, the first. */
export function findNextAchievement(
  progressList: readonly AchievementProgress[],
): AchievementProgress | undefined {
  return progressList
    .filter((progress) => progress.unlockedAt === null)
    .sort((first, second) => second.fraction - first.fraction)[0];
}
