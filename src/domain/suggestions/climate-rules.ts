import type { Season } from '../dates/season';
import type { Climate } from '../packing/packing-list';
import { isLayer, type ItemProfile } from './item-profile';

export const SEASON_CLIMATES: Record<Season, Climate> = {
  spring: 'mild',
  summer: 'hot',
  autumn: 'mild',
  winter: 'cold',
};

/** The best warmth level, and the penalty for each level away from it. */
const WARMTH_TARGETS: Record<Climate, { level: number; weight: number }> = {
  hot: { level: 1, weight: 0.8 },
  mild: { level: 2.5, weight: 0.1 },
  cold: { level: 4.5, weight: 0.6 },
};

/** Returns the season whose clothes suit `climate` when the calendar says `currentSeason`. */
export function getClothingSeason(climate: Climate, currentSeason: Season): Season {
  if (climate === 'hot') return 'summer';
  if (climate === 'cold') return 'winter';
  return currentSeason === 'spring' || currentSeason === 'summer' ? 'spring' : 'autumn';
}

export function suitsClimate(profile: ItemProfile, climate: Climate): boolean {
  const { slot, tags, warmthLevel } = profile;
  switch (climate) {
    case 'hot':
      if (tags.boots) return profile.item.templateId === 'hiking-boots';
      if (isLayer(profile)) return false;
      return warmthLevel <= (slot === 'bottom' || slot === 'shoes' ? 3 : 2);
    case 'mild':
      if (slot === 'accessory') return warmthLevel === 2 || warmthLevel === 3;
      if (profile.item.templateId === 'sports-bra') return false;
      if (tags.shorts) return tags.athletic === true;
      return warmthLevel <= 4 && (slot !== 'shoes' || warmthLevel >= 2);
    case 'cold':
      return !tags.shorts && warmthLevel >= (slot === 'outerwear' ? 4 : 2);
  }
}

/** Stricter than `suitsClimate`: false for jeans in the heat, and a T-shirt or a fleece in the cold. */
export function isOptimalForClimate(
  { slot, tags, warmthLevel }: ItemProfile,
  climate: Climate,
): boolean {
  if (climate === 'mild') return true;
  if (climate === 'hot') return slot === 'shoes' || (warmthLevel <= 2 && !tags.longSleeves);
  if (slot === 'outerwear') return warmthLevel === 5;
  return slot !== 'top' || warmthLevel >= 3 || Boolean(tags.longSleeves || tags.collared);
}

export function scoreForClimate(
  { slot, warmthLevel, tags }: ItemProfile,
  climate: Climate,
): number {
  const { level, weight } = WARMTH_TARGETS[climate];
  // In a cold climate, the garment on the torso has a higher weight.
  const coverage = climate === 'cold' && (slot === 'top' || slot === 'onePiece') ? 1.6 : 1;
  return -weight * coverage * Math.abs(warmthLevel + (tags.longSleeves ? 1 : 0) - level);
}
