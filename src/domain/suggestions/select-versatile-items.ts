import { isBaseItem, type ItemProfile } from './item-profile';
import { memoizePairRule, type PairRule } from './pair-rules';
import { sortByScore, type RankedItem } from './rank-items';
import { isCompatibleWithOutfit } from './search-outfits';

/** Each group compares this many candidates more than it needs, which bounds the cost. */
const EXTRA_CANDIDATE_COUNT = 20;
const SAMPLE_ITEMS_PER_GROUP = 5;
const MATCH_SHARE_WEIGHT = 3;

/** A request for `count` of `candidates`, which are sorted best first. */
export interface SelectionGroup {
  candidates: readonly Pick<RankedItem, 'profile' | 'score'>[];
  count: number;
}

/** Estimates from `profile` alone how many items are compatible with it. */
export function scoreVersatility(profile: ItemProfile): number {
  if (!profile.isDaywear) return -10;
  // A `midLayer` counts toward the tops target, but adds no outfit.
  if (profile.slot === 'midLayer') return -3;
  const penalty =
    (profile.accentColor ? 0.3 : 0) +
    (profile.hasPattern ? 0.3 : 0) +
    (profile.formalityLevel === 5 ? 1 : 0);
  return (profile.item.favorite ? 0.5 : 0) - penalty;
}

/** Returns a function that counts the outfits that one more item adds to `selectedItems`. */
export function createGainCounter(
  selectedItems: readonly ItemProfile[],
  pairRule: PairRule,
): (profile: ItemProfile) => number {
  const filterBySlot = (slot: ItemProfile['slot']): ItemProfile[] =>
    selectedItems.filter((profile) => profile.slot === slot);
  const tops = filterBySlot('top');
  const bottoms = filterBySlot('bottom');
  const shoes = filterBySlot('shoes');
  const hasShoes = (base: ItemProfile[]): boolean =>
    shoes.some((pair) => isCompatibleWithOutfit(pair, base, pairRule));
  const listBases = (profile: ItemProfile): ItemProfile[][] =>
    profile.slot === 'onePiece'
      ? [[profile]]
      : (profile.slot === 'top' ? bottoms : tops)
          .filter((otherItem) => pairRule(profile, otherItem))
          .map((otherItem) => [profile, otherItem]);

  let basesWithoutShoes: ItemProfile[][] | undefined;
  return (profile) => {
    if (isBaseItem(profile)) {
      return listBases(profile).filter((base) => shoes.length === 0 || hasShoes(base)).length;
    }
    if (profile.slot !== 'shoes') return 0;
    basesWithoutShoes ??= [...tops, ...filterBySlot('onePiece')]
      .flatMap(listBases)
      .filter((base) => !hasShoes(base));
    return basesWithoutShoes.filter((base) => isCompatibleWithOutfit(profile, base, pairRule))
      .length;
  };
}

/** Returns the share of `sampleItems` in other slots that pass `pairRule` with `profile`. */
function calculateMatchShare(
  profile: ItemProfile,
  sampleItems: readonly ItemProfile[],
  pairRule: PairRule,
): number {
  const otherItems = sampleItems.filter(({ slot }) => slot !== profile.slot);
  return (
    otherItems.filter((otherItem) => pairRule(profile, otherItem)).length /
    Math.max(otherItems.length, 1)
  );
}

/** Counts the garment types and colors that `profile` repeats within its slot. */
function countRepetitions(profile: ItemProfile, selectedItems: readonly ItemProfile[]): number {
  let repetitionCount = 0;
  for (const { slot, item, mainColor } of selectedItems) {
    if (slot !== profile.slot) continue;
    if (item.templateId === profile.item.templateId) repetitionCount += 1;
    if (mainColor === profile.mainColor) repetitionCount += 1;
  }
  return repetitionCount;
}

/**
 * Takes one item from each group in turn: the one that adds the most outfits and, among equals, goes
 * with the most items and repeats the least. Returns the items added to `initialItems`.
 */
export function selectVersatileItems(
  initialItems: readonly ItemProfile[],
  groups: readonly SelectionGroup[],
  uncachedPairRule: PairRule,
): ItemProfile[] {
  const pairRule = memoizePairRule(uncachedPairRule);
  const nonEmptyGroups = groups.filter(({ count }) => count > 0);
  const sampleItems = [
    ...initialItems,
    ...nonEmptyGroups.flatMap(({ candidates }) =>
      candidates.slice(0, SAMPLE_ITEMS_PER_GROUP).map(({ profile }) => profile),
    ),
  ].filter(isBaseItem);
  const candidatePools = nonEmptyGroups.map(({ candidates, count }) => ({
    count,
    candidates: candidates.slice(0, count + EXTRA_CANDIDATE_COUNT).map(({ profile, score }) => ({
      profile,
      score: score + MATCH_SHARE_WEIGHT * calculateMatchShare(profile, sampleItems, pairRule),
    })),
  }));

  const selectedItems = [...initialItems];
  const roundCount = Math.max(0, ...candidatePools.map(({ count }) => count));
  for (let round = 0; round < roundCount; round += 1) {
    for (const { candidates } of candidatePools.filter(({ count }) => round < count)) {
      const countGain = createGainCounter(
        selectedItems.filter(({ isDaywear }) => isDaywear),
        pairRule,
      );
      const options = candidates
        .filter(({ profile }) => !selectedItems.includes(profile))
        .map(({ profile, score }) => ({ profile, score, gain: countGain(profile) }));
      const maxGain = Math.max(...options.map(({ gain }) => gain));
      const [bestOption] = sortByScore(
        options
          .filter(({ gain }) => gain === maxGain)
          .map(({ profile, score }) => ({
            profile,
            score: score - countRepetitions(profile, selectedItems),
          })),
      );
      if (bestOption) selectedItems.push(bestOption.profile);
    }
  }
  return selectedItems.slice(initialItems.length);
}
