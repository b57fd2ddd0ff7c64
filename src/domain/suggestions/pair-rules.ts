import type { ColorKey } from '../colors/palette';
import type { Season } from '../dates/season';
import { haveColorClash, isColorNearMiss } from './color-rules';
import {
  coversTorso,
  haveSlotConflict,
  isBaseItem,
  isLayer,
  type ItemProfile,
} from './item-profile';
import { hasPair, type PairIndex } from './pair-index';

/** Returns whether two items may be in one outfit. */
export type PairRule = (first: ItemProfile, second: ItemProfile) => boolean;

export interface PairRules {
  /** The rules that no suggestion breaks. */
  isAllowedPair: PairRule;
  /** `isAllowedPair` and the style rules, which yield only when they leave no outfit. */
  isMatchingPair: PairRule;
}

const MAX_FORMALITY_GAP = 2;
/** The only colors that can be worn from head to toe. */
const TONAL_COLORS: readonly ColorKey[] = ['black', 'charcoal', 'navy', 'white', 'cream'];

export function getOnlySeason({ item }: ItemProfile): Season | undefined {
  return item.seasons.length === 1 ? item.seasons[0] : undefined;
}

function isSummerWithWinter(first: ItemProfile, second: ItemProfile): boolean {
  return getOnlySeason(first) === 'summer' && getOnlySeason(second) === 'winter';
}

function haveCommonSeason({ item: first }: ItemProfile, { item: second }: ItemProfile): boolean {
  if (first.seasons.length === 0 || second.seasons.length === 0) return true;
  return first.seasons.some((season) => second.seasons.includes(season));
}

function isMulticolored({ item, hasPattern }: ItemProfile): boolean {
  return hasPattern || item.colors.length > 2 || item.templateId === 'graphic-t-shirt';
}

function isClothing(profile: ItemProfile): boolean {
  return isBaseItem(profile) || isLayer(profile);
}

function isTooFormal(formal: ItemProfile, other: ItemProfile): boolean {
  if (!formal.isFormalityKnown || !other.isFormalityKnown) return false;
  const isSportsBra = other.tags.athletic && other.tags.revealing;
  if (isSportsBra && formal.slot === 'bottom') return formal.formalityLevel > 1;
  const isGymBottom = other.slot === 'bottom' && other.tags.athletic && !other.tags.weatherproof;
  if (isGymBottom && formal.slot === 'top') return !formal.tags.sporty && !formal.tags.revealing;
  const isGear = other.tags.athletic || (other.tags.weatherproof && other.slot === 'shoes');
  if (isGear) return formal.formalityLevel >= 3;
  if (formal.tags.partywear && (other.tags.rugged || other.formalityLevel === 1)) return true;
  if (formal.tags.collared && other.tags.shorts && other.formalityLevel === 1) return true;
  const isDressy = formal.tags.business || (formal.tags.partywear && formal.formalityLevel >= 4);
  if (isDressy && other.formalityLevel <= 2 && !other.tags.denim) return true;
  const isEverydayItem = other.tags.bulky || (other.tags.boots && !other.tags.heeled);
  if (formal.formalityLevel === 5 && isEverydayItem) return true;
  if (isDressy && formal.tags.partywear && other.tags.preppy) return true;
  if (formal.tags.heeled && !formal.tags.boots && isLayer(other) && other.tags.sporty) return true;
  // Heels are also worn with jeans and a T-shirt.
  if (formal.tags.heeled) return other.formalityLevel === 1 || other.tags.rugged === true;
  return formal.formalityLevel - other.formalityLevel > MAX_FORMALITY_GAP;
}

function isTooWarm(warm: ItemProfile, other: ItemProfile): boolean {
  if (other.warmthLevel > 1) return false;
  const isWinterGarment =
    isClothing(warm) && warm.warmthLevel >= 3 && warm.item.seasons.includes('winter');
  if (isWinterGarment && other.slot === 'bottom' && !other.tags.skirt && !other.tags.athletic)
    return true;
  if (warm.warmthLevel < 4) return false;
  if (warm.slot === 'shoes' && warm.tags.weatherproof) return false;
  // A short skirt goes with a sweater or boots, and a light top goes under a jacket with boots.
  const isAcceptedContrast = other.tags.skirt || (coversTorso(other) && warm.slot === 'shoes');
  return warm.warmthLevel === 5 || !isAcceptedContrast;
}

function haveColorNearMiss(
  { mainColor: first }: ItemProfile,
  { mainColor: second }: ItemProfile,
): boolean {
  return first !== undefined && second !== undefined && isColorNearMiss(first, second);
}

function hasLayeringConflict(outer: ItemProfile, inner: ItemProfile): boolean {
  if (outer.tags.tailored && inner.tags.bulky) return true;
  if (outer.tags.longCoat && inner.slot === 'midLayer' && inner.tags.rugged) return true;
  if (outer.tags.needsCollar && coversTorso(inner)) {
    return !inner.tags.collared || haveColorNearMiss(outer, inner);
  }
  if (inner.tags.suit && isLayer(outer)) return !outer.tags.longCoat;
  return outer.slot === 'midLayer' && coversTorso(inner) && inner.warmthLevel >= 3;
}

function hasShapeConflict({ tags }: ItemProfile, other: ItemProfile): boolean {
  if (tags.shorts) {
    const isCityBoot = other.tags.boots && !other.tags.weatherproof;
    const isOfficeShirt = other.item.templateId === 'dress-shirt';
    return Boolean(isCityBoot || isOfficeShirt || other.tags.tailored || other.tags.longCoat);
  }
  if (tags.skirt) return other.formalityLevel === 1 && other.slot !== 'top';
  return Boolean(tags.tallBoots && other.tags.looseLegs);
}

/** True for two plain garments in one color outside `TONAL_COLORS`, or in one shade of denim. */
function isColorRepeated(first: ItemProfile, second: ItemProfile): boolean {
  const color = first.mainColor;
  if (!color || color !== second.mainColor || !isClothing(first) || !isClothing(second))
    return false;
  if (first.tags.denim && second.tags.denim) return true;
  const isSportsSet = first.tags.athletic && second.tags.athletic;
  const isNeutralCoat =
    !first.accentColor && (first.slot === 'outerwear' || second.slot === 'outerwear');
  const isExempt = isSportsSet || isNeutralCoat || first.hasPattern || second.hasPattern;
  return !isExempt && !TONAL_COLORS.includes(color);
}

function hasDirectedConflict(first: ItemProfile, second: ItemProfile): boolean {
  return (
    isTooFormal(first, second) ||
    isTooWarm(first, second) ||
    hasLayeringConflict(first, second) ||
    hasShapeConflict(first, second) ||
    isColorRepeated(first, second)
  );
}

function hasStyleConflict(first: ItemProfile, second: ItemProfile): boolean {
  return (
    haveColorClash(first.accentColor, second.accentColor) ||
    (isMulticolored(first) && isMulticolored(second)) ||
    !haveCommonSeason(first, second) ||
    hasDirectedConflict(first, second) ||
    hasDirectedConflict(second, first)
  );
}

export function createPairRules(excludedPairs: PairIndex): PairRules {
  const isAllowedPair: PairRule = (first, second) =>
    !haveSlotConflict(first.slot, second.slot) &&
    !(first.hasPattern && second.hasPattern) &&
    !isSummerWithWinter(first, second) &&
    !isSummerWithWinter(second, first) &&
    !hasPair(excludedPairs, first.item.id, second.item.id);
  return {
    isAllowedPair,
    isMatchingPair: (first, second) =>
      isAllowedPair(first, second) && !hasStyleConflict(first, second),
  };
}

function scoreColors(first: ItemProfile, second: ItemProfile): number {
  if (first.mainColor === undefined || second.mainColor === undefined) return 0;
  if (first.mainColor === second.mainColor) {
    if (isClothing(first) && isClothing(second)) return first.mainColor === 'black' ? -0.3 : -2.5;
    // Shoes and a bag in one color tie an outfit together.
    return isClothing(first) || isClothing(second) ? 0.2 : 0.8;
  }
  if (haveColorNearMiss(first, second)) return isBaseItem(first) && isBaseItem(second) ? -2.5 : -1;
  return first.accentColor && second.accentColor ? -0.7 : 0;
}

function scoreSharedStyle({ slot, tags }: ItemProfile, other: ItemProfile): number {
  if (tags.partywear && other.tags.heeled) return 1;
  if (tags.partywear && other.tags.preppy) return -2;
  if (slot === 'bottom' && tags.rugged && other.tags.preppy && !other.tags.boots) return -1.5;
  return slot === 'bottom' && tags.athletic && !other.tags.sporty ? -1 : 0;
}

/** Returns how well two items go together: 0 is neutral, and a negative score is worse. */
export function scorePair(first: ItemProfile, second: ItemProfile): number {
  if (haveColorClash(first.accentColor, second.accentColor)) return -10;
  if (hasStyleConflict(first, second)) return -5;
  const formalityGap = Math.abs(first.formalityLevel - second.formalityLevel);
  const formalityScore = formalityGap >= MAX_FORMALITY_GAP ? -0.7 : 0;
  const styleScore = scoreSharedStyle(first, second) + scoreSharedStyle(second, first);
  return scoreColors(first, second) + formalityScore + styleScore;
}
