import { sumValues } from '../collections/sum-values';
import { CATEGORIES, type Category } from '../items/category';
import type { Item } from '../items/item';
import type { Capsule } from './capsule';

export const TOLERANCE_PERCENT = 10;

type BalanceStatus = 'over' | 'under' | 'balanced';

export interface CategoryBalance {
  category: Category;
  itemCount: number;
  targetItemCount: number;
  /** Rounded for display; `status` uses the exact share. */
  actualPercent: number;
  targetPercent: number;
  status: BalanceStatus;
  /** True when `status` is `over` only because other categories are still below their targets. */
  isTemporarilyOver: boolean;
}

type CapsuleTargets = Pick<Capsule, 'targetCount' | 'categoryTargets'>;

/**
 * Converts percentages to item counts by the largest remainder method, so targets that sum to 100
 * give counts that sum to `targetCount`.
 */
export function calculateTargetItemCounts({
  targetCount,
  categoryTargets,
}: CapsuleTargets): ReadonlyMap<Category, number> {
  const quotas = CATEGORIES.map((category) => {
    const hundredths = (categoryTargets[category] ?? 0) * targetCount;
    return { category, quotient: Math.floor(hundredths / 100), remainder: hundredths % 100 };
  }).sort((first, second) => second.remainder - first.remainder);
  const roundUpCount = Math.round(sumValues(quotas.map(({ remainder }) => remainder)) / 100);
  return new Map(
    quotas.map(({ category, quotient }, index) => [
      category,
      index < roundUpCount ? quotient + 1 : quotient,
    ]),
  );
}

function getBalanceStatus(
  itemCount: number,
  totalCount: number,
  targetPercent: number,
): BalanceStatus {
  // Both sides are multiplied by `totalCount`, which keeps the comparison in integers.
  const deviation = itemCount * 100 - targetPercent * totalCount;
  if (Math.abs(deviation) <= TOLERANCE_PERCENT * totalCount) return 'balanced';
  return deviation > 0 ? 'over' : 'under';
}

/** Returns one entry for each category that has a target or one of `capsuleItems`. */
export function calculateCapsuleBalance(
  capsule: CapsuleTargets,
  capsuleItems: readonly Item[],
): CategoryBalance[] {
  const targetItemCounts = calculateTargetItemCounts(capsule);
  // A divisor of 1 gives an empty capsule a share of 0 in every category.
  const totalCount = Math.max(capsuleItems.length, 1);
  return CATEGORIES.map((category) => {
    const itemCount = capsuleItems.filter((item) => item.category === category).length;
    const targetPercent = capsule.categoryTargets[category] ?? 0;
    const targetItemCount = targetItemCounts.get(category) ?? 0;
    const status = getBalanceStatus(itemCount, totalCount, targetPercent);
    const statusWhenFull = getBalanceStatus(itemCount, capsule.targetCount, targetPercent);
    return {
      category,
      itemCount,
      targetItemCount,
      actualPercent: Math.round((itemCount * 100) / totalCount),
      targetPercent,
      status,
      isTemporarilyOver:
        status === 'over' && statusWhenFull !== 'over' && itemCount <= targetItemCount,
    };
  }).filter(({ itemCount, targetPercent }) => itemCount > 0 || targetPercent > 0);
}

export function calculateCapsuleProgress({ itemIds, targetCount }: Capsule): number {
  return Math.min(itemIds.length / targetCount, 1);
}

export function isCapsuleFull({ itemIds, targetCount }: Capsule): boolean {
  return itemIds.length >= targetCount;
}
