import type { Season } from '../dates/season';
import { isInSeason, type Item } from '../items/item';
import { OCCASIONS, type Occasion } from '../outfits/outfit';
import type { Climate } from '../packing/packing-list';
import { getClothingSeason, SEASON_CLIMATES, suitsClimate } from './climate-rules';
import { getItemProfile } from './item-profile';
import { suitsDressCode } from './occasion-rules';

/**
 * Returns `preferredOccasion` and the climate of `season`, unless `pinnedItems` suit only other
 * conditions.
 */
export function proposeConditions(
  pinnedItems: readonly Item[],
  season: Season,
  preferredOccasion: Occasion = 'casual',
): { occasion: Occasion; climate: Climate } {
  const profiles = pinnedItems.map(getItemProfile);
  const climates: Climate[] = [SEASON_CLIMATES[season], 'mild', 'hot', 'cold'];
  const suitableClimate = climates.find((climate) =>
    profiles.every(
      (profile) =>
        suitsClimate(profile, climate) &&
        isInSeason(profile.item, getClothingSeason(climate, season)),
    ),
  );
  const suitableOccasion = [preferredOccasion, ...OCCASIONS].find((occasion) =>
    profiles.every((profile) => suitsDressCode(profile, occasion)),
  );
  return {
    occasion: suitableOccasion ?? preferredOccasion,
    climate: suitableClimate ?? SEASON_CLIMATES[season],
  };
}
