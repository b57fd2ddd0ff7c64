import type { Capsule } from '../capsules/capsule';
import { calculateCapsuleBalance } from '../capsules/capsule-balance';
import { sumValues } from '../collections/sum-values';
import type { Category } from '../items/category';
import { isAvailable, isInSeason, type Item } from '../items/item';
import { selectRecords } from '../wardrobe/records';
import { SEASON_CLIMATES } from './climate-rules';
import { getItemProfile, getProfileItems } from './item-profile';
import { scoreForDressCode } from './occasion-rules';
import { combineItems, type OutfitCombinations } from './outfit-combinations';
import { createRandomScorer, sortByScore } from './rank-items';
import {
  scoreVersatility,
  selectVersatileItems,
  type SelectionGroup,
} from './select-versatile-items';
import type { SuggestionContext } from './suggestion-context';

export function combineCapsuleItems(
  { itemIds, season }: Pick<Capsule, 'itemIds' | 'season'>,
  context: SuggestionContext,
): OutfitCombinations {
  const climate = season === null ? 'mild' : SEASON_CLIMATES[season];
  return combineItems(selectRecords(context.items, itemIds), climate, context);
}

/** Decrements the largest counts until their sum is at most `maxTotalCount`. */
function limitGroupCounts(
  groups: readonly SelectionGroup[],
  maxTotalCount: number,
): SelectionGroup[] {
  const limitedGroups = groups.map((group) => ({ ...group }));
  const totalCount = sumValues(groups.map(({ count }) => count));
  for (let excessCount = totalCount - maxTotalCount; excessCount > 0; excessCount -= 1) {
    const largestGroup = limitedGroups.reduce((largest, group) =>
      group.count > largest.count ? group : largest,
    );
    largestGroup.count -= 1;
  }
  return limitedGroups;
}

function listEligibleItems(capsule: Capsule, context: SuggestionContext): Item[] {
  const capsuleItemIds = new Set(capsule.itemIds);
  return context.items.filter(
    (item) =>
      isAvailable(item) &&
      !capsuleItemIds.has(item.id) &&
      getItemProfile(item).holidayMonth === undefined &&
      (capsule.season === null || isInSeason(item, capsule.season)),
  );
}

/** True when an eligible item exists for a category that is below its target. It ranks no items. */
export function hasCapsuleCandidates(capsule: Capsule, context: SuggestionContext): boolean {
  const categories = new Set(listEligibleItems(capsule, context).map((item) => item.category));
  return calculateCapsuleBalance(capsule, selectRecords(context.items, capsule.itemIds)).some(
    ({ category, itemCount, targetItemCount }) =>
      itemCount < targetItemCount && categories.has(category),
  );
}

/**
 * Proposes available items of the capsule's season for each category that is below its target,
 * without exceeding `targetCount`.
 */
export function proposeCapsuleItems(
  capsule: Capsule,
  context: SuggestionContext,
  seed: number,
): Item[] {
  const capsuleItems = selectRecords(context.items, capsule.itemIds);
  const remainingCount = capsule.targetCount - capsuleItems.length;
  if (remainingCount <= 0) return [];

  const eligibleItems = listEligibleItems(capsule, context);
  const getRandomScore = createRandomScorer(seed);
  const rankCategory = (category: Category): SelectionGroup['candidates'] =>
    sortByScore(
      eligibleItems
        .filter((item) => item.category === category)
        .map(getItemProfile)
        .map((profile) => ({
          profile,
          score:
            scoreVersatility(profile) + scoreForDressCode(profile, 'casual') + getRandomScore(),
        })),
    );

  const groups = calculateCapsuleBalance(capsule, capsuleItems)
    .filter(({ itemCount, targetItemCount }) => itemCount < targetItemCount)
    .map(({ category, itemCount, targetItemCount }) => {
      const candidates = rankCategory(category);
      return { candidates, count: Math.min(targetItemCount - itemCount, candidates.length) };
    });
  return getProfileItems(
    selectVersatileItems(
      capsuleItems.map(getItemProfile),
      limitGroupCounts(groups, remainingCount),
      context.isMatchingPair,
    ),
  );
}
