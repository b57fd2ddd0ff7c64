import { PALETTE, type ColorKey } from '../colors/palette';
import { formatDuration } from '../dates/format-date';
import type { BodySlot } from '../flat-lay/body-slot';
import { isAvailable } from '../items/item';
import type { Pattern } from '../items/item-attributes';
import { findItemTemplate } from '../templates/item-traits';
import { suitsClimate } from './climate-rules';
import { isLowContrastPair } from './color-rules';
import {
  getItemProfile,
  isBagOrAccessory,
  isBaseItem,
  isLayer,
  type ItemProfile,
} from './item-profile';
import { suitsDressCode, type DressCode } from './occasion-rules';
import type { Conditions } from './rank-items';
import type { Suggestion } from './suggest-outfit';
import type { SuggestionContext } from './suggestion-context';

const MIN_NOTABLE_IDLE_DAY_COUNT = 21;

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
  sport: 'sport',
  outdoor: 'the outdoors',
};

const PATTERN_NOUNS: Record<Pattern, string> = {
  solid: 'color',
  striped: 'stripes',
  checked: 'checks',
  dotted: 'dots',
  floral: 'flowers',
  print: 'print',
};

type Outfit = readonly ItemProfile[];

/** Returns "this sweater" or "these boots", and the item's name when it has no template. */
function formatReference({ item }: ItemProfile): string {
  const template = findItemTemplate(item);
  if (!template) return `"${item.name}"`;
  return `${template.isPlural ? 'these' : 'this'} ${template.inlineName}`;
}

function formatColor(color: ColorKey): string {
  return PALETTE[color].label.toLowerCase();
}

function describeInexactMatch(
  outfit: Outfit,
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

/** Returns undefined for several unlogged garments, which indicate an incomplete wear log. */
function describeUnloggedItem(
  garments: Outfit,
  { idleDayCounts }: SuggestionContext,
): string | undefined {
  const [unloggedItem, ...otherItems] = garments.filter(
    ({ item }) => !idleDayCounts.has(item.id) && item.importedWearCount === 0,
  );
  return unloggedItem && otherItems.length === 0 && garments.length > 1
    ? `You haven't logged a day in ${formatReference(unloggedItem)} yet.`
    : undefined;
}

function describeIdleItem(
  garments: Outfit,
  { idleDayCounts }: SuggestionContext,
): string | undefined {
  const getIdleDayCount = ({ item }: ItemProfile): number => idleDayCounts.get(item.id) ?? 0;
  const maxDayCount = Math.max(...garments.map(getIdleDayCount));
  const idleItem = garments.find((profile) => getIdleDayCount(profile) === maxDayCount);
  return idleItem && maxDayCount >= MIN_NOTABLE_IDLE_DAY_COUNT
    ? `You haven't worn ${formatReference(idleItem)} in ${formatDuration(maxDayCount)}.`
    : undefined;
}

function describePattern(outfit: Outfit): string | undefined {
  const [patternedItem, ...otherPatternedItems] = outfit.filter((profile) => profile.hasPattern);
  return patternedItem && otherPatternedItems.length === 0 && outfit.length > 2
    ? `Plain items let the ${PATTERN_NOUNS[patternedItem.item.pattern]} stand out.`
    : undefined;
}

function describeColors(outfit: Outfit): string | undefined {
  if (outfit.length < 2 || outfit.some((profile) => profile.mainColor === undefined))
    return undefined;
  const [accentColor, ...otherAccentColors] = new Set(
    outfit.flatMap((profile) => profile.accentColor ?? []),
  );
  if (accentColor) {
    const hasOneAccent =
      otherAccentColors.length === 0 &&
      outfit.every(({ item, accentColor: color }) => !color || item.colors.length === 1);
    return hasOneAccent && outfit.some((profile) => !profile.accentColor)
      ? `Neutrals let the ${formatColor(accentColor)} stand out.`
      : undefined;
  }
  const [firstColor, ...otherColors] = new Set(
    outfit.flatMap((profile) => profile.mainColor ?? []),
  );
  if (!firstColor) return undefined;
  if (otherColors.length === 0 && outfit.every(({ item }) => item.colors.length === 1)) {
    return `All ${formatColor(firstColor)} keeps it simple.`;
  }
  const secondColor = otherColors.find((color) => !isLowContrastPair(firstColor, color));
  return (
    secondColor &&
    `${PALETTE[firstColor].label} and ${formatColor(secondColor)} are easy to wear together.`
  );
}

function describeSingleItem(outfit: Outfit, { climate }: Conditions): string | undefined {
  const favoriteItem = outfit.find(({ item }) => item.favorite);
  if (favoriteItem) return `It has one of your favorites: ${formatReference(favoriteItem)}.`;
  const layer = outfit.find(isLayer);
  if (layer && climate !== 'hot') return `You get an extra layer from ${formatReference(layer)}.`;
  const unavailableItem = outfit.find(({ item }) => !isAvailable(item));
  return unavailableItem && `Built around ${formatReference(unavailableItem)}.`;
}

/** Returns the most informative sentence that is true of `suggestion`. */
export function formatReason(
  suggestion: Suggestion,
  context: SuggestionContext,
  conditions: Conditions,
): string {
  const outfit = suggestion.items.map(getItemProfile);
  if (!suggestion.isExactMatch) return describeInexactMatch(outfit, context, conditions);
  const garments = outfit.filter((profile) => !isBagOrAccessory(profile));
  return (
    describeUnloggedItem(garments, context) ??
    describeIdleItem(garments.filter(isBaseItem), context) ??
    describePattern(outfit) ??
    describeIdleItem(garments, context) ??
    describeColors(outfit) ??
    describeSingleItem(outfit, conditions) ??
    'Everything here is ready to wear.'
  );
}
