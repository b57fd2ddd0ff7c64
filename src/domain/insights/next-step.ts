import type { Season } from '../dates/season';
import { isAvailable, isInSeason } from '../items/item';
import { getItemTraits } from '../templates/item-traits';
import { compareByWearPriority, type ItemUsage } from './item-usage';
import { selectFirstValues } from './select-first-values';
import { calculateStyleScore, isInRotation, type ScoreCounts } from './style-score';

/** No step concerns variety, because raising it would mean buying clothes. */
export type NextStep =
  | { type: 'wearItem'; usage: ItemUsage }
  | { type: 'saveOutfits'; outfitCount: number; resultingTotal: number }
  | { type: 'logWear' };

function findWearItemStep(usages: readonly ItemUsage[], season: Season): NextStep | null {
  const candidates = usages.filter(
    (candidate) =>
      !isInRotation(candidate) &&
      isAvailable(candidate.item) &&
      isInSeason(candidate.item, season) &&
      getItemTraits(candidate.item).outfitSlot !== 'none',
  );
  const [usage] = selectFirstValues(candidates, 1, compareByWearPriority);
  return usage ? { type: 'wearItem', usage } : null;
}

/** Finds the smallest number of new outfits that raises the rounded total. */
function findSaveOutfitsStep(counts: ScoreCounts): NextStep | null {
  const currentTotal = calculateStyleScore(counts)?.total;
  for (
    let outfitCount = 1;
    counts.outfitCount + outfitCount <= counts.itemCount;
    outfitCount += 1
  ) {
    const score = calculateStyleScore({ ...counts, outfitCount: counts.outfitCount + outfitCount });
    if (score && score.total !== currentTotal) {
      return { type: 'saveOutfits', outfitCount, resultingTotal: score.total };
    }
  }
  return null;
}

export function selectNextStep(
  usages: readonly ItemUsage[],
  counts: ScoreCounts,
  season: Season,
): NextStep {
  return findWearItemStep(usages, season) ?? findSaveOutfitsStep(counts) ?? { type: 'logWear' };
}
