import {
  buildItems,
  buildWardrobe,
  buildWearEntry,
  TEST_NOW,
} from '../../../tests/support/builders';
import {
  findNextAchievement,
  formatAchievementStatus,
  listAchievementProgress,
} from './achievement-progress';
import { ACHIEVEMENTS } from './achievements';

function buildProgressList({ itemCount = 0, unlockedIds = [], wearEntries = [] }) {
  const items = buildItems(itemCount);
  const unlocks = unlockedIds.map((id) => ({ id, achievementId: id, unlockedAt: TEST_NOW }));
  return listAchievementProgress(buildWardrobe({ items, unlocks, wearEntries }));
}

function getStatus(progressList, achievementId) {
  return formatAchievementStatus(
    progressList.find(({ achievement }) => achievement.id === achievementId),
  );
}

describe('formatAchievementStatus', () => {
  it('shows the value and the threshold while locked', () => {
    expect(getStatus(buildProgressList({ itemCount: 7 }), 'ten-items')).toBe('7 of 10');
  });

  it('limits the value to the threshold', () => {
    expect(getStatus(buildProgressList({ itemCount: 12 }), 'ten-items')).toBe('10 of 10');
  });

  it('shows the unlock date, also after the records are deleted', () => {
    expect(getStatus(buildProgressList({ unlockedIds: ['ten-items'] }), 'ten-items')).toBe(
      'Jan 22, 2027',
    );
  });
});

describe('findNextAchievement', () => {
  it('returns first-item for an empty wardrobe', () => {
    expect(findNextAchievement(buildProgressList({})).achievement.id).toBe('first-item');
  });

  it('returns the locked achievement with the highest fraction', () => {
    const progressList = buildProgressList({ itemCount: 7, unlockedIds: ['first-item'] });
    expect(findNextAchievement(progressList).achievement.id).toBe('ten-items');
  });

  it('skips streak and season achievements', () => {
    const wearEntries = [buildWearEntry({ itemIds: ['shirt'] })];
    const progressList = buildProgressList({ wearEntries, unlockedIds: ['first-wear'] });
    expect(findNextAchievement(progressList).achievement.id).toBe('item-worn-ten-times');
  });

  it('returns undefined when all are unlocked', () => {
    const unlockedIds = ACHIEVEMENTS.map(({ id }) => id);
    expect(findNextAchievement(buildProgressList({ unlockedIds }))).toBeUndefined();
  });
});
