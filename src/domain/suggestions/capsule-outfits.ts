import type { Capsule } from '../capsules/capsule';
import { selectRecords } from '../wardrobe/records';
import { SEASON_CLIMATES } from './climate-rules';
import { combineItems, type OutfitCombinations } from './outfit-combinations';
import type { SuggestionContext } from './suggestion-context';

export function combineCapsuleItems(
  { itemIds, season }: Pick<Capsule, 'itemIds' | 'season'>,
  context: SuggestionContext,
): OutfitCombinations {
  const climate = season === null ? 'mild' : SEASON_CLIMATES[season];
  return combineItems(selectRecords(context.items, itemIds), climate, context);
}
