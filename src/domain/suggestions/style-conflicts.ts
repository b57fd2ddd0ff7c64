import type { ColorKey } from '../colors/palette';
import { haveColorConflict, isLowContrastPair } from './color-rules';
import { coversTorso, isClothing, isLayer, type ItemProfile } from './item-profile';

export const MAX_FORMALITY_GAP = 2;

/** The only colors that two plain garments of one outfit may share. */
const TONAL_COLORS: readonly ColorKey[] = ['black', 'charcoal', 'navy', 'white', 'cream'];

function haveCommonSeason({ item: first }: ItemProfile, { item: second }: ItemProfile): boolean {
  if (first.seasons.length === 0 || second.seasons.length === 0) return true;
  return first.seasons.some((season) => second.seasons.includes(season));
}

function isMulticolored({ item, hasPattern }: ItemProfile): boolean {
  return hasPattern || item.colors.length > 2 || item.templateId === 'graphic-t-shirt';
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

export function haveLowContrast(
  { mainColor: first }: ItemProfile,
  { mainColor: second }: ItemProfile,
): boolean {
  return first !== undefined && second !== undefined && isLowContrastPair(first, second);
}

function hasLayeringConflict(outer: ItemProfile, inner: ItemProfile): boolean {
  if (outer.tags.tailored && inner.tags.bulky) return true;
  if (outer.tags.longCoat && inner.slot === 'midLayer' && inner.tags.rugged) return true;
  if (outer.tags.needsCollar && coversTorso(inner)) {
    return !inner.tags.collared || haveLowContrast(outer, inner);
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

export function hasStyleConflict(first: ItemProfile, second: ItemProfile): boolean {
  return (
    haveColorConflict(first.accentColor, second.accentColor) ||
    (isMulticolored(first) && isMulticolored(second)) ||
    !haveCommonSeason(first, second) ||
    hasDirectedConflict(first, second) ||
    hasDirectedConflict(second, first)
  );
}
