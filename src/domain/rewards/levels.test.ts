import { getLevelProgress } from './levels';

describe('getLevelProgress', () => {
  it.each([
    [0, 1],
    [99, 1],
    [100, 2],
    [299, 2],
    [300, 3],
    [699, 3],
    [700, 4],
    [1499, 4],
    [1500, 5],
    [25000, 5],
  ])('maps %i points to level %i', (points, expectedNumber) => {
    expect(getLevelProgress(points).level.number).toBe(expectedNumber);
  });

  it('measures fraction from the current level to the next', () => {
    expect(getLevelProgress(400)).toMatchObject({ nextLevel: { name: 'Curator' }, fraction: 0.25 });
  });

  it('has no nextLevel at level 5', () => {
    expect(getLevelProgress(1500)).toMatchObject({ nextLevel: null, fraction: 1 });
  });
});
