import type { TransitionContext } from '../wardrobe/transition';
import type { Wardrobe } from '../wardrobe/wardrobe';
import { ACHIEVEMENT_RULES } from './achievement-rules';
import { ACHIEVEMENTS, sumAchievementPoints, type Achievement } from './achievements';
import { awardPoints } from './points';

/** Records an unlock and awards the points of each locked achievement that meets its threshold. */
export function unlockAchievements(
  wardrobe: Wardrobe,
  context: TransitionContext,
): { wardrobe: Wardrobe; unlockedAchievements: Achievement[] } {
  const unlockedIds = new Set(wardrobe.unlocks.map((unlock) => unlock.achievementId));
  const unlockedAchievements = ACHIEVEMENTS.filter(
    ({ id, ruleKey, threshold }) =>
      !unlockedIds.has(id) && ACHIEVEMENT_RULES[ruleKey](wardrobe) >= threshold,
  );
  if (unlockedAchievements.length === 0) return { wardrobe, unlockedAchievements };

  const newUnlocks = unlockedAchievements.map((achievement) => ({
    id: context.generateId(),
    achievementId: achievement.id,
    unlockedAt: context.now,
  }));
  return {
    wardrobe: awardPoints(
      { ...wardrobe, unlocks: [...wardrobe.unlocks, ...newUnlocks] },
      sumAchievementPoints(unlockedAchievements),
    ),
    unlockedAchievements,
  };
}
