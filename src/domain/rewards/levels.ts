export interface Level {
  number: number;
  name: string;
  minPoints: number;
}

export const LEVELS: readonly [Level, ...Level[]] = [
  { number: 1, name: 'Newcomer', minPoints: 0 },
  { number: 2, name: 'Organizer', minPoints: 100 },
  { number: 3, name: 'Stylist', minPoints: 300 },
  { number: 4, name: 'Curator', minPoints: 700 },
  { number: 5, name: 'Style icon', minPoints: 1500 },
];

interface LevelProgress {
  level: Level;
  /** Null at the highest level. */
  nextLevel: Level | null;
  /** Position between `level` and `nextLevel`, from 0 to 1; 1 at the highest level. */
  fraction: number;
}

export function getLevelProgress(points: number): LevelProgress {
  const level = LEVELS.findLast(({ minPoints }) => minPoints <= points) ?? LEVELS[0];
  const nextLevel = LEVELS.find(({ minPoints }) => minPoints > points) ?? null;
  const fraction = nextLevel
    ? (points - level.minPoints) / (nextLevel.minPoints - level.minPoints)
    : 1;
  return { level, nextLevel, fraction };
}
