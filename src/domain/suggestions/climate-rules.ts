import type { Season } from '../dates/season';
import type { Climate } from '../packing/packing-list';
import { isLayer, type ItemProfile } from './item-profile';

export const SEASON_CLIMATES: Record<Season, Climate> = {
  spring: 'mild',
  summer: 'hot',
  autumn: 'mild',
  winter: 'cold',
};

const TARGET_WARMTH_LEVELS: Record<Climate, number> = { hot: 1, mild: 2.5, cold: 4.5 };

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
      if (tags.shorts) return tags.athletic === true;
      return warmthLevel <= 4 && (slot !== 'shoes' || warmthLevel >= 2);
    case 'cold':
      return !tags.shorts && warmthLevel >= (slot === 'outerwear' ? 4 : 2);
  }
}

export function scoreForClimate({ warmthLevel }: ItemProfile, climate: Climate): number {
  const weight = climate === 'mild' ? 0.1 : 0.5;
  return -weight * Math.abs(warmthLevel - TARGET_WARMTH_LEVELS[climate]);
}
