import type { Item } from '../items/item';
import type { Climate } from '../packing/packing-list';
import { getItemProfile, isLayer } from './item-profile';
import type { SuggestionContext } from './suggestion-context';

/** True with a base, shoes if any are available, and a layer when `climate` is cold. */
export function isCompleteOutfit(
  items: readonly Item[],
  context: SuggestionContext,
  climate: Climate,
): boolean {
  const profiles = items.map(getItemProfile);
  const slots = new Set(profiles.map(({ slot }) => slot));
  return (
    (slots.has('onePiece') || (slots.has('top') && slots.has('bottom'))) &&
    (slots.has('shoes') || !context.candidates.some(({ slot }) => slot === 'shoes')) &&
    (climate !== 'cold' || profiles.some(isLayer))
  );
}
