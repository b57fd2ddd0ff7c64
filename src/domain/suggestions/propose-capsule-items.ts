import type { Capsule } from '../capsules/capsule';
import { calculateCapsuleBalance, isCapsuleFull } from '../capsules/capsule-balance';
import { findPreset } from '../capsules/capsule-presets';
import { sumValues } from '../collections/sum-values';
import { isArchived, isAvailable, isInSeason, type Item } from '../items/item';
import { selectRecords } from '../wardrobe/records';
import { getItemProfile, getProfileItems } from './item-profile';
import { scoreForDressCode, suitsDressCode, type DressCode } from './occasion-rules';
import { createRandomScorer, sortByScore } from './rank-items';
import {
  scoreVersatility,
  selectVersatileItems,
  type SelectionGroup,
} from './select-versatile-items';
import type { SuggestionContext } from './suggestion-context';

/** A category that is `missingCount` items below its target, and the items that can fill it. */
interface CategoryDeficit {
  missingCount: number;
  eligibleItems: Item[];
}

function listCategoryDeficits(capsule: Capsule, items: readonly Item[]): CategoryDeficit[] {
  const capsuleItemIds = new Set(capsule.itemIds);
  const eligibleItems = items.filter(
    (item) =>
      !isArchived(item) &&
      !capsuleItemIds.has(item.id) &&
      getItemProfile(item).holidayMonth === undefined &&
      (capsule.season === null || isInSeason(item, capsule.season)),
  );
  return calculateCapsuleBalance(capsule, selectRecords(items, capsule.itemIds))
    .filter(({ itemCount, targetItemCount }) => itemCount < targetItemCount)
    .map(({ category, itemCount, targetItemCount }) => ({
      missingCount: targetItemCount - itemCount,
      eligibleItems: eligibleItems.filter((item) => item.category === category),
    }));
}

/** Prefers the available items that suit `dressCode`, and adds others only to reach `missingCount`. */
function createSelectionGroup(
  { missingCount, eligibleItems }: CategoryDeficit,
  dressCode: DressCode,
  getRandomScore: () => number,
): SelectionGroup {
  const rankedItems = sortByScore(
    eligibleItems.map(getItemProfile).map((profile) => ({
      profile,
      score: scoreVersatility(profile) + scoreForDressCode(profile, dressCode) + getRandomScore(),
      isPreferred: isAvailable(profile.item) && suitsDressCode(profile, dressCode),
    })),
  );
  const preferredItems = rankedItems.filter(({ isPreferred }) => isPreferred);
  const otherItems = rankedItems.filter(({ isPreferred }) => !isPreferred);
  const otherCount = Math.max(missingCount - preferredItems.length, 0);
  const candidates = [...preferredItems, ...otherItems.slice(0, otherCount)];
  return { candidates, count: Math.min(missingCount, candidates.length) };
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

/** True when `proposeCapsuleItems` returns an item. It ranks no items. */
export function hasCapsuleCandidates(capsule: Capsule, context: SuggestionContext): boolean {
  return (
    !isCapsuleFull(capsule) &&
    listCategoryDeficits(capsule, context.items).some(
      ({ eligibleItems }) => eligibleItems.length > 0,
    )
  );
}

/**
 * Proposes items of the capsule's season for each category that is below its target, without
 * exceeding `targetCount`. Skips the items in `declinedItemIds`.
 */
export function proposeCapsuleItems(
  capsule: Capsule,
  context: SuggestionContext,
  seed: number,
  declinedItemIds: readonly string[] = [],
): Item[] {
  if (isCapsuleFull(capsule)) return [];
  const capsuleItems = selectRecords(context.items, capsule.itemIds);
  const dressCode = findPreset(capsule.categoryTargets) === 'work' ? 'work' : 'casual';
  const getRandomScore = createRandomScorer(seed);
  const items = context.items.filter(({ id }) => !declinedItemIds.includes(id));
  const groups = listCategoryDeficits(capsule, items).map((deficit) =>
    createSelectionGroup(deficit, dressCode, getRandomScore),
  );
  return getProfileItems(
    selectVersatileItems(
      capsuleItems.map(getItemProfile),
      limitGroupCounts(groups, capsule.targetCount - capsuleItems.length),
      context.isMatchingPair,
    ),
  );
}
