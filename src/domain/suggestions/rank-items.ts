import { uniformFloat32 } from 'pure-rand/distribution/uniformFloat32';
import { mersenne } from 'pure-rand/generator/mersenne';

import type { BodySlot } from '../flat-lay/body-slot';
import { isInSeason } from '../items/item';
import type { Climate } from '../packing/packing-list';
import { getClothingSeason, scoreForClimate, suitsClimate } from './climate-rules';
import { suitsDate } from './holiday-rules';
import type { ItemProfile } from './item-profile';
import { scoreForDressCode, suitsDressCode, type DressCode } from './occasion-rules';
import { scorePair } from './pair-score';
import type { SuggestionContext } from './suggestion-context';

export interface Conditions {
  occasion: DressCode;
  climate: Climate;
}

export interface RankedItem {
  profile: ItemProfile;
  /** The sum of the `MISMATCH_WEIGHTS` that apply; 0 when the item suits the conditions. */
  mismatch: number;
  score: number;
}

/** The candidates for each slot, best first. */
export type Pools = Record<BodySlot, RankedItem[]>;

/** Each weight exceeds the sum of the smaller ones. */
export const MISMATCH_WEIGHTS = { season: 1, occasion: 2, climate: 4 };
const MISMATCH_PENALTY = 10;
const MAX_RANDOM_SCORE = 1.5;

/** Returns a function that gives the same sequence of scores for the same `seed`. */
export function createRandomScorer(seed: number): () => number {
  const generator = mersenne(seed);
  return () => uniformFloat32(generator) * MAX_RANDOM_SCORE;
}

export function sortByScore<Entry extends { score: number }>(entries: Entry[]): Entry[] {
  return entries.sort((first, second) => second.score - first.score);
}

export function groupIntoPools(rankedItems: readonly RankedItem[]): Pools {
  const pools: Pools = {
    top: [],
    bottom: [],
    onePiece: [],
    midLayer: [],
    outerwear: [],
    shoes: [],
    bag: [],
    accessory: [],
  };
  for (const rankedItem of rankedItems) pools[rankedItem.profile.slot].push(rankedItem);
  for (const pool of Object.values(pools)) sortByScore(pool);
  return pools;
}

/** Scores each candidate by how well it suits `conditions`, plus the caller's `getBonus`. */
export function rankItems(
  { candidates, date, season }: SuggestionContext,
  { occasion, climate }: Conditions,
  getBonus: (profile: ItemProfile) => number,
): Pools {
  const clothingSeason = getClothingSeason(climate, season);
  return groupIntoPools(
    candidates.map((profile) => {
      const suitsSeason = isInSeason(profile.item, clothingSeason) && suitsDate(profile, date);
      const mismatch =
        (suitsSeason ? 0 : MISMATCH_WEIGHTS.season) +
        (suitsDressCode(profile, occasion) ? 0 : MISMATCH_WEIGHTS.occasion) +
        (suitsClimate(profile, climate) ? 0 : MISMATCH_WEIGHTS.climate);
      const fitScore = scoreForDressCode(profile, occasion) + scoreForClimate(profile, climate);
      return {
        profile,
        mismatch,
        score: fitScore + getBonus(profile) - mismatch * MISMATCH_PENALTY,
      };
    }),
  );
}

export function getMinMismatch(pool: readonly RankedItem[]): number {
  return pool.reduce((minimum, { mismatch }) => Math.min(minimum, mismatch), Infinity);
}

/** Keeps the items of `pool` that suit the conditions or, without any, those that come closest. */
export function filterClosestItems(pool: readonly RankedItem[]): RankedItem[] {
  const minMismatch = getMinMismatch(pool);
  return pool.filter(({ mismatch }) => mismatch === minMismatch);
}

export function scoreWithOutfit(profile: ItemProfile, outfit: readonly ItemProfile[]): number {
  return outfit.reduce((sum, outfitItem) => sum + scorePair(profile, outfitItem), 0);
}

/** Adds to each score how well the item goes with `outfit`, and sorts by the result. */
export function rankForOutfit(
  pool: readonly RankedItem[],
  outfit: readonly ItemProfile[],
  getScore = scoreWithOutfit,
): RankedItem[] {
  return sortByScore(
    pool.map((entry) => ({ ...entry, score: entry.score + getScore(entry.profile, outfit) })),
  );
}
