import type { Category } from '../items/category';
import { formatSeasons } from '../items/format-item';
import { formatCount } from '../text/format-count';
import type { Capsule } from './capsule';
import type { CategoryBalance } from './capsule-balance';

const CATEGORY_NOUNS: Record<Category, [singular: string, plural?: string]> = {
  tops: ['top'],
  bottoms: ['bottom'],
  dresses: ['dress', 'dresses'],
  outerwear: ['outer layer'],
  shoes: ['pair of shoes', 'shoes'],
  bags: ['bag'],
  accessories: ['accessory', 'accessories'],
  activewear: ['activewear piece'],
  sleepwear: ['sleepwear piece'],
  swimwear: ['swimwear piece'],
};

/** Returns "1 of 4 shoes", or "2 bags, none planned" when `targetItemCount` is 0. */
export function formatCategoryBalance({
  category,
  itemCount,
  targetItemCount,
}: CategoryBalance): string {
  return targetItemCount === 0
    ? `${formatCount(itemCount, ...CATEGORY_NOUNS[category])}, none planned`
    : `${itemCount} of ${formatCount(targetItemCount, ...CATEGORY_NOUNS[category])}`;
}

/** States `status` in terms of the share, because the item count can be on target regardless. */
export function formatBalanceStatus({
  status,
  itemCount,
  targetPercent,
  actualPercent,
  isTemporarilyOver,
}: CategoryBalance): string {
  const shareText = `its ${targetPercent}% share`;
  if (status === 'under') return `Under ${shareText}`;
  if (status === 'over')
    return isTemporarilyOver ? `Over ${shareText} for now` : `Over ${shareText}`;
  if (targetPercent === 0) return 'No target set';
  if (itemCount === 0) return `None of ${shareText} yet`;
  return actualPercent === targetPercent ? `Right at ${shareText}` : `Close to ${shareText}`;
}

export function formatCapsuleProgress({ itemIds, targetCount }: Capsule): string {
  return `${itemIds.length} of ${targetCount} pieces`;
}

export function formatCapsuleSeason({ season }: Capsule): string {
  return formatSeasons(season === null ? [] : [season]);
}
