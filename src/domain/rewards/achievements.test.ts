import { ACHIEVEMENTS, sumAchievementPoints } from './achievements';

describe('ACHIEVEMENTS', () => {
  it.each(['id', 'title', 'description'])('has 30 distinct values of %s', (fieldName) => {
    expect(new Set(ACHIEVEMENTS.map((achievement) => achievement[fieldName])).size).toBe(30);
  });

  it('gives most points for wearing, re-wearing and planning', () => {
    const habitAchievements = ACHIEVEMENTS.filter(({ group }) =>
      ['wear', 'repeatWear', 'planning'].includes(group),
    );
    expect(
      sumAchievementPoints(habitAchievements) / sumAchievementPoints(ACHIEVEMENTS),
    ).toBeGreaterThan(0.75);
  });
});
