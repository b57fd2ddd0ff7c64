import { selectRecords } from '../wardrobe/records';
import { getItemProfile, isBaseItem, type ItemProfile } from './item-profile';
import { createPairIndex, hasPair } from './pair-index';
import type { SuggestionContext } from './suggestion-context';

/** The idle score reaches MAX_IDLE_SCORE at this day count. */
const MAX_IDLE_DAY_COUNT = 60;
const MAX_IDLE_SCORE = 4;
const RECENTLY_WORN_DAY_COUNT = 2;
const RECENTLY_WORN_PENALTY = 2;
const SHOWN_ITEM_PENALTY = 3;
/** The share of a shown item's penalty that remains after each further suggestion. */
const SHOWN_PENALTY_DECAY = 0.85;
const REPEATED_BASE_PENALTY = 3;
/** Between that of a new outfit, 0, and that of the oldest known one, 1. */
const REPEATED_BASE_RECENCY = 0.5;
const FAVORITE_BONUS = 0.2;
/** Scales the rotation score of items outside the base, so that compatibility outweighs it. */
const SUPPORTING_ITEM_WEIGHT = 0.4;
/** Bounds the pairs that one wear entry adds to the index. */
const MAX_INDEXED_BASE_ITEM_COUNT = 6;

/** Penalizes the items and outfits that were recently worn or shown. */
export interface Rotation {
  /** `idleWeight` scales the bonus for idle days. */
  scoreItem: (profile: ItemProfile, idleWeight?: number) => number;
  /** Penalizes a top and a bottom that were together lately. */
  scoreBase: (profile: ItemProfile, outfit: readonly ItemProfile[]) => number;
  /** Returns 0 for a new outfit, and otherwise more the later it was worn or shown. */
  getRecency: (outfit: readonly ItemProfile[]) => number;
}

function createBaseKey(outfit: readonly ItemProfile[]): string {
  return outfit
    .filter(isBaseItem)
    .map(({ item }) => item.id)
    .sort()
    .join(' ');
}

/** Outfits with the same base and shoes have the same key. */
function createOutfitKey(outfit: readonly ItemProfile[]): string {
  return `${createBaseKey(outfit)} ${outfit.find(({ slot }) => slot === 'shoes')?.item.id ?? ''}`;
}

/** `shownOutfits` has the item ids of earlier suggestions, oldest first. */
export function createRotation(
  { items, idleDayCounts, wornOutfits }: SuggestionContext,
  shownOutfits: readonly (readonly string[])[],
): Rotation {
  const outfits = [...wornOutfits, ...shownOutfits].map((itemIds) =>
    selectRecords(items, itemIds).map(getItemProfile),
  );
  const recencyByKey = new Map(
    outfits.map((outfit, index) => [createOutfitKey(outfit), index + 1]),
  );
  // The first suggestion also avoids a recently worn base with other shoes.
  const avoidedBaseKeys = new Set(shownOutfits.length === 0 ? outfits.map(createBaseKey) : []);
  const basePairs = createPairIndex(
    outfits.map((outfit) =>
      outfit
        .filter(isBaseItem)
        .slice(0, MAX_INDEXED_BASE_ITEM_COUNT)
        .map(({ item }) => item.id),
    ),
  );
  const shownPenalties = new Map<string, number>();
  shownOutfits.forEach((itemIds, index) => {
    const penalty = SHOWN_ITEM_PENALTY * SHOWN_PENALTY_DECAY ** (shownOutfits.length - 1 - index);
    for (const itemId of itemIds)
      shownPenalties.set(itemId, (shownPenalties.get(itemId) ?? 0) + penalty);
  });

  return {
    scoreItem(profile, idleWeight = 1) {
      const { item } = profile;
      const idleDayCount = Math.max(idleDayCounts.get(item.id) ?? MAX_IDLE_DAY_COUNT, 0);
      const idleScore = MAX_IDLE_SCORE * Math.sqrt(Math.min(idleDayCount / MAX_IDLE_DAY_COUNT, 1));
      const wornPenalty = idleDayCount <= RECENTLY_WORN_DAY_COUNT ? RECENTLY_WORN_PENALTY : 0;
      const penalty = wornPenalty + (shownPenalties.get(item.id) ?? 0);
      const score = idleScore * idleWeight + (item.favorite ? FAVORITE_BONUS : 0) - penalty;
      return isBaseItem(profile) ? score : score * SUPPORTING_ITEM_WEIGHT;
    },
    scoreBase: (profile, outfit) =>
      outfit.some(({ item }) => hasPair(basePairs, item.id, profile.item.id))
        ? -REPEATED_BASE_PENALTY
        : 0,
    getRecency: (outfit) =>
      recencyByKey.get(createOutfitKey(outfit)) ??
      (avoidedBaseKeys.has(createBaseKey(outfit)) ? REPEATED_BASE_RECENCY : 0),
  };
}
