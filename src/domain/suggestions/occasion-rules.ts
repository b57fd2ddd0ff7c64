import type { Occasion } from '../outfits/outfit';
import { isBaseItem, type ItemProfile } from './item-profile';

/** `outdoor` is the dress code for a `tripType` of mountains or camping. */
export type DressCode = Occasion | 'outdoor';

type LevelRange = readonly [min: number, max: number];

interface DressCodeRule {
  targetFormality: number;
  /** The formality of a one-piece, or the mean formality of a top and a bottom. */
  baseFormality: LevelRange;
  /** The formality of shoes, layers, bags and accessories. */
  otherFormality: LevelRange;
  isExcluded: (profile: ItemProfile) => boolean | undefined;
  isPreferred?: (profile: ItemProfile) => boolean | undefined;
}

const CASUAL_RULE: DressCodeRule = {
  targetFormality: 2.4,
  baseFormality: [1, 3.5],
  otherFormality: [1, 4],
  isExcluded: ({ item, slot, tags }) =>
    item.category === 'activewear' ||
    tags.suit ||
    (slot === 'bag' && (tags.athletic || tags.business || tags.partywear)) ||
    (slot === 'shoes' && tags.partywear),
};

const DRESS_CODE_RULES: Record<DressCode, DressCodeRule> = {
  casual: CASUAL_RULE,
  seasonal: {
    ...CASUAL_RULE,
    isPreferred: ({ item }) => item.seasons.length === 1 || item.seasons.length === 2,
  },
  travel: {
    ...CASUAL_RULE,
    baseFormality: [1, 3],
    isExcluded: (profile) =>
      CASUAL_RULE.isExcluded(profile) ||
      profile.tags.heeled ||
      profile.tags.partywear ||
      profile.tags.business ||
      (isBaseItem(profile) && profile.formalityLevel >= 4),
  },
  work: {
    targetFormality: 3.7,
    baseFormality: [3, 5],
    otherFormality: [3, 5],
    isExcluded: ({ tags, holidayMonth }) =>
      tags.revealing ||
      tags.shorts ||
      tags.sporty ||
      tags.partywear ||
      tags.blackTie ||
      tags.rugged ||
      holidayMonth !== undefined,
    isPreferred: ({ slot, tags }) => slot === 'outerwear' && tags.tailored,
  },
  evening: {
    targetFormality: 3.7,
    baseFormality: [2.5, 5],
    otherFormality: [3, 5],
    isExcluded: ({ tags }) =>
      tags.shorts || tags.sporty || tags.blackTie || tags.rugged || tags.daytime,
  },
  party: {
    targetFormality: 3.5,
    baseFormality: [2.5, 5],
    otherFormality: [2, 5],
    isExcluded: ({ slot, tags }) =>
      tags.shorts ||
      tags.rugged ||
      tags.daytime ||
      tags.weatherproof ||
      tags.longSleeves ||
      tags.sporty ||
      (slot === 'midLayer' && tags.bulky),
    isPreferred: ({ slot, tags }) => tags.partywear || tags.heeled || slot === 'onePiece',
  },
  sport: {
    targetFormality: 1,
    baseFormality: [1, 2],
    otherFormality: [1, 2],
    isExcluded: ({ tags }) => !tags.sporty,
    isPreferred: ({ tags }) => tags.athletic,
  },
  outdoor: {
    targetFormality: 1.5,
    baseFormality: [1, 2.5],
    otherFormality: [1, 2],
    isExcluded: ({ slot, tags }) =>
      slot === 'onePiece' ||
      (slot === 'shoes' && !tags.boots && !tags.sporty) ||
      tags.skirt ||
      tags.partywear ||
      (tags.athletic && tags.revealing),
    isPreferred: ({ item, tags }) =>
      tags.rugged || (tags.weatherproof && item.templateId !== 'rain-boots'),
  },
};

function isInRange(level: number, range: LevelRange, tolerance = 0): boolean {
  return level >= range[0] - tolerance && level <= range[1] + tolerance;
}

export function suitsDressCode(profile: ItemProfile, dressCode: DressCode): boolean {
  const rule = DRESS_CODE_RULES[dressCode];
  if (rule.isExcluded(profile)) return false;
  if (!profile.isFormalityKnown) return true;
  if (!isBaseItem(profile)) return isInRange(profile.formalityLevel, rule.otherFormality);
  // `baseFormality` applies to the mean of a top and a bottom, so each has a tolerance of 1.
  const tolerance = profile.slot === 'onePiece' ? 0 : 1;
  return isInRange(profile.formalityLevel, rule.baseFormality, tolerance);
}

/** Checks the mean formality of a top and a bottom. Any other pair passes. */
export function suitsDressCodeAsPair(
  first: ItemProfile,
  second: ItemProfile,
  dressCode: DressCode,
): boolean {
  if (!isBaseItem(first) || !isBaseItem(second)) return true;
  if (!first.isFormalityKnown || !second.isFormalityKnown) return true;
  const meanLevel = (first.formalityLevel + second.formalityLevel) / 2;
  return isInRange(meanLevel, DRESS_CODE_RULES[dressCode].baseFormality);
}

export function scoreForDressCode(profile: ItemProfile, dressCode: DressCode): number {
  const rule = DRESS_CODE_RULES[dressCode];
  if (rule.isPreferred?.(profile)) return 1.5;
  // Penalizes specialized items unless `dressCode` prefers them.
  const isSpecialized =
    profile.tags.weatherproof || profile.tags.blackTie || profile.item.category === 'activewear';
  return (isSpecialized ? -2.5 : 0) - 0.5 * Math.abs(profile.formalityLevel - rule.targetFormality);
}
