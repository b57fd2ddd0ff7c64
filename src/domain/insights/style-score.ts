import { CATEGORIES } from '../items/category';
import type { ItemUsage } from './item-usage';

export const MIN_SCORED_ITEM_COUNT = 3;
export const MAX_STYLE_SCORE = 100;
export const ROTATION_THRESHOLD_DAYS = 90;

export const SCORE_PARTS = ['variety', 'rotation', 'outfits'] as const;
export type ScorePart = (typeof SCORE_PARTS)[number];

export const SCORE_PART_LABELS: Record<ScorePart, string> = {
  variety: 'Variety',
  rotation: 'In rotation',
  outfits: 'Outfits',
};

export const SCORE_WEIGHTS: Record<ScorePart, number> = { variety: 40, rotation: 30, outfits: 30 };

export interface ScoreCounts {
  itemCount: number;
  categoryCount: number;
  inRotationCount: number;
  outfitCount: number;
}

/** The parts are integers whose sum is `total`. */
export type StyleScore = Record<ScorePart | 'total', number>;

export function isInRotation({ unwornDayCount }: ItemUsage): boolean {
  return unwornDayCount < ROTATION_THRESHOLD_DAYS;
}

export function calculateScoreCounts(
  usages: readonly ItemUsage[],
  outfitCount: number,
): ScoreCounts {
  return {
    itemCount: usages.length,
    categoryCount: new Set(usages.map(({ item }) => item.category)).size,
    inRotationCount: usages.filter(isInRotation).length,
    outfitCount,
  };
}

/** Returns null when `itemCount` is below MIN_SCORED_ITEM_COUNT. */
export function calculateStyleScore(counts: ScoreCounts): StyleScore | null {
  const { itemCount, categoryCount, inRotationCount, outfitCount } = counts;
  if (itemCount < MIN_SCORED_ITEM_COUNT) return null;

  const variety = (SCORE_WEIGHTS.variety * categoryCount) / CATEGORIES.length;
  const rotationNumerator = SCORE_WEIGHTS.rotation * inRotationCount;
  const outfitsNumerator = SCORE_WEIGHTS.outfits * Math.min(outfitCount, itemCount);
  // One division keeps an exact half from being rounded down by floating-point error.
  const total = Math.round(variety + (rotationNumerator + outfitsNumerator) / itemCount);
  const rotation = Math.round(rotationNumerator / itemCount);
  return { total, variety, rotation, outfits: total - variety - rotation };
}
