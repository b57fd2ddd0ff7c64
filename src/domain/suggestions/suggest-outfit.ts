import { sumValues } from '../collections/sum-values';
import type { BodySlot } from '../flat-lay/body-slot';
import type { Item } from '../items/item';
import type { Climate } from '../packing/packing-list';
import { selectRecords } from '../wardrobe/records';
import {
  getItemProfile,
  getProfileItems,
  haveSlotConflict,
  isLayer,
  type ItemProfile,
} from './item-profile';
import { suitsDressCodeAsPair } from './occasion-rules';
import { addOptionalItems } from './optional-items';
import type { PairRule } from './pair-rules';
import {
  createRandomScorer,
  filterClosestItems,
  getMinMismatch,
  rankItems,
  scoreWithOutfit,
  sortByScore,
  type Conditions,
  type Pools,
} from './rank-items';
import { createRotation, type Rotation } from './rotation';
import { hasIncompatiblePools, searchOutfits, selectSearchCandidates } from './search-outfits';
import type { SuggestionContext } from './suggestion-context';

/** The search for an outfit that was not worn or shown lately stops after this many. */
const MAX_EXAMINED_OUTFIT_COUNT = 400;
const MIN_IDLE_WEIGHT = 0.3;

export interface SuggestionRequest extends Conditions {
  seed: number;
  /** Part of the result even when unavailable or not daywear. No two may share a slot. */
  pinnedItemIds: readonly string[];
  /** The item ids of earlier suggestions, oldest first. */
  shownOutfits: readonly (readonly string[])[];
}

export interface Suggestion {
  items: Item[];
  /** False when a condition or a style rule was relaxed. */
  isExactMatch: boolean;
}

/** One way to complete an outfit: the slots to fill, and the least mismatch that this can have. */
interface SlotPlan {
  slots: BodySlot[];
  mismatch: number;
  score: number;
}

interface SearchPass {
  plans: SlotPlan[];
  pairRule: PairRule;
  usesEveryItem?: boolean;
}

export function createDressCodeRule(
  context: SuggestionContext,
  { occasion }: Conditions,
): PairRule {
  return (first, second) =>
    suitsDressCodeAsPair(first, second, occasion) && context.isMatchingPair(first, second);
}

function listSlotPlans(
  pools: Pools,
  pinnedItems: readonly ItemProfile[],
  climate: Climate,
): SlotPlan[] {
  const baseOptions: BodySlot[][] = [['top', 'bottom'], ['onePiece']];
  const shoeSlots: BodySlot[] = pools.shoes.length > 0 ? ['shoes'] : [];
  const needsLayer = climate === 'cold' && !pinnedItems.some(isLayer);
  // A `midLayer` substitutes for outerwear only in the last pass, or when there is no outerwear.
  const layerOptions: BodySlot[][] = needsLayer ? [['outerwear'], ['midLayer']] : [[]];
  const getMismatch = (slot: BodySlot): number => {
    if (slot === 'midLayer' && pools.outerwear.length > 0) return Infinity;
    // A one-piece replaces a top and a bottom, so its mismatch counts for both.
    return getMinMismatch(pools[slot]) * (slot === 'onePiece' ? 2 : 1);
  };
  const pinnedSlots = pinnedItems.map((profile) => profile.slot);

  return layerOptions.flatMap((layerSlots) =>
    sortByScore(
      baseOptions
        .map((baseSlots) =>
          [...baseSlots, ...shoeSlots, ...layerSlots].filter((slot) => !pinnedSlots.includes(slot)),
        )
        .filter(
          (slots) =>
            !slots.some((slot) =>
              pinnedSlots.some((pinnedSlot) => haveSlotConflict(slot, pinnedSlot)),
            ),
        )
        .map((slots) => ({
          slots,
          mismatch: sumValues(slots.map(getMismatch)),
          // The best top competes with the best one-piece.
          score: (slots[0] && pools[slots[0]][0]?.score) ?? 0,
        })),
    ),
  );
}

/** Each pass relaxes more constraints. The last one finds an outfit if any is allowed. */
function listSearchPasses(
  context: SuggestionContext,
  conditions: Conditions,
  plans: SlotPlan[],
): SearchPass[] {
  const minMismatch = Math.min(...plans.map((plan) => plan.mismatch));
  const closestPlans = plans.filter((plan) => plan.mismatch === minMismatch);
  return [
    { plans: closestPlans, pairRule: createDressCodeRule(context, conditions) },
    { plans: closestPlans, pairRule: context.isMatchingPair },
    { plans: closestPlans, pairRule: context.isAllowedPair },
    { plans, pairRule: context.isAllowedPair, usesEveryItem: true },
  ];
}

function findLeastRecentOutfit(
  outfits: Iterable<readonly ItemProfile[]>,
  rotation: Rotation,
): readonly ItemProfile[] | undefined {
  let bestOutfit: readonly ItemProfile[] | undefined;
  let minRecency = Infinity;
  let examinedCount = 0;
  for (const outfit of outfits) {
    const recency = rotation.getRecency(outfit);
    if (recency < minRecency) {
      bestOutfit = outfit;
      minRecency = recency;
    }
    examinedCount += 1;
    if (recency === 0 || examinedCount === MAX_EXAMINED_OUTFIT_COUNT) break;
  }
  return bestOutfit;
}

/** Returns a complete outfit, the same for the same arguments, or null when the closet has none. */
export function suggestOutfit(
  context: SuggestionContext,
  request: SuggestionRequest,
): Suggestion | null {
  const pinnedItems = selectRecords(context.items, request.pinnedItemIds).map(getItemProfile);
  const rotation = createRotation(context, request.shownOutfits);
  const getRandomScore = createRandomScorer(request.seed);
  const pools = rankItems(context, request, (profile) => {
    const randomScore = getRandomScore();
    // With a constant `idleWeight`, the longest idle item would be in every day's first suggestion.
    return rotation.scoreItem(profile, MIN_IDLE_WEIGHT + randomScore / 2) + randomScore;
  });

  function* runSearchPass({
    plans,
    pairRule,
    usesEveryItem,
  }: SearchPass): Generator<readonly ItemProfile[]> {
    for (const { slots } of plans) {
      const candidatePools = slots.map((slot) => {
        const pool = usesEveryItem ? pools[slot] : filterClosestItems(pools[slot]);
        return selectSearchCandidates(pool, pinnedItems, pairRule, context.excludedPairs);
      });
      if (hasIncompatiblePools(candidatePools, pairRule)) continue;
      yield* searchOutfits(
        pinnedItems,
        candidatePools,
        pairRule,
        (profile, outfit) => scoreWithOutfit(profile, outfit) + rotation.scoreBase(profile, outfit),
      );
    }
  }

  const passes = listSearchPasses(
    context,
    request,
    listSlotPlans(pools, pinnedItems, request.climate),
  );
  for (const [passIndex, pass] of passes.entries()) {
    const outfit = findLeastRecentOutfit(runSearchPass(pass), rotation);
    if (!outfit) continue;
    return {
      items: getProfileItems(
        addOptionalItems(outfit, pools, request.climate, context.isMatchingPair),
      ),
      isExactMatch: passIndex === 0 && pass.plans.every((plan) => plan.mismatch === 0),
    };
  }
  return null;
}
