import { PALETTE, type ColorKey } from '../colors/palette';
import { formatDuration } from '../dates/format-date';
import { isAvailable } from '../items/item';
import type { Pattern } from '../items/item-attributes';
import { isLowContrastPair } from './color-rules';
import { describeInexactMatch } from './describe-inexact-match';
import { formatItemReference, formatItemSubject } from './format-item-reference';
import {
  getItemProfile,
  isBagOrAccessory,
  isBaseItem,
  isLayer,
  type ItemProfile,
} from './item-profile';
import type { Conditions } from './rank-items';
import type { Suggestion } from './suggest-outfit';
import type { SuggestionContext } from './suggestion-context';

const MIN_NOTABLE_IDLE_DAY_COUNT = 21;

const PATTERN_NOUNS: Record<Pattern, string> = {
  solid: 'color',
  striped: 'stripes',
  checked: 'checks',
  dotted: 'dots',
  floral: 'floral print',
  print: 'print',
};

type Outfit = readonly ItemProfile[];

function formatColor(color: ColorKey): string {
  return PALETTE[color].label.toLowerCase();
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
    ? `${formatItemSubject(unloggedItem.item)} waiting to be worn.`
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
    ? `You haven't worn ${formatItemReference(idleItem.item)} in ${formatDuration(maxDayCount)}.`
    : undefined;
}

function describePattern(outfit: Outfit): string | undefined {
  const [patternedItem, ...otherPatternedItems] = outfit.filter((profile) => profile.hasPattern);
  return patternedItem && otherPatternedItems.length === 0 && outfit.length > 2
    ? `Solid colors let the ${PATTERN_NOUNS[patternedItem.item.pattern]} stand out.`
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
  if (favoriteItem) return `${formatItemSubject(favoriteItem.item)} a favorite of yours.`;
  const layer = outfit.find(isLayer);
  if (layer && climate !== 'hot') return `${formatItemSubject(layer.item)} your extra layer.`;
  const unavailableItem = outfit.find(({ item }) => !isAvailable(item));
  return unavailableItem && `Built around ${formatItemReference(unavailableItem.item)}.`;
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
