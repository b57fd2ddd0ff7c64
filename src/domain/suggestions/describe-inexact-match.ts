import type { BodySlot } from '../flat-lay/body-slot';
import { findItemTemplate } from '../templates/item-traits';
import { suitsClimate } from './climate-rules';
import type { ItemProfile } from './item-profile';
import { suitsDressCode, type DressCode } from './occasion-rules';
import type { Conditions } from './rank-items';
import type { SuggestionContext } from './suggestion-context';

type SlotNouns = Partial<Record<BodySlot, string>>;

/** The slots that a reason may name as lacking for an occasion, and for a climate. */
const OCCASION_SLOT_NOUNS: SlotNouns = { top: 'tops', bottom: 'bottoms', shoes: 'shoes' };
const CLIMATE_SLOT_NOUNS: SlotNouns = {
  ...OCCASION_SLOT_NOUNS,
  onePiece: 'dresses',
  outerwear: 'coats',
};

const OCCASION_PHRASES: Record<DressCode, string> = {
  casual: 'a casual day',
  seasonal: 'the season',
  work: 'work',
  travel: 'travel',
  evening: 'an evening out',
  party: 'a party',
  sport: 'a workout',
  outdoor: 'the outdoors',
};

/** Names the first slot of `outfit` for which no available item suits the conditions. */
export function describeInexactMatch(
  outfit: readonly ItemProfile[],
  { candidates }: SuggestionContext,
  { occasion, climate }: Conditions,
): string {
  const requirements = [
    {
      nouns: CLIMATE_SLOT_NOUNS,
      phrase: `${climate} weather`,
      isMet: (profile: ItemProfile) => suitsClimate(profile, climate),
    },
    {
      nouns: OCCASION_SLOT_NOUNS,
      phrase: OCCASION_PHRASES[occasion],
      isMet: (profile: ItemProfile) => suitsDressCode(profile, occasion),
    },
  ];
  const profiles = [...outfit, ...candidates];
  for (const { nouns, phrase, isMet } of requirements) {
    for (const { slot } of outfit) {
      // An item without a template may be what is needed, so its slot is never reported as missing.
      const hasSuitableItem = profiles.some(
        (profile) => profile.slot === slot && (isMet(profile) || !findItemTemplate(profile.item)),
      );
      if (nouns[slot] && !hasSuitableItem) {
        return `The closest match: no ${nouns[slot]} for ${phrase} are available.`;
      }
    }
  }
  return `The closest match for ${OCCASION_PHRASES[occasion]} in ${climate} weather.`;
}
