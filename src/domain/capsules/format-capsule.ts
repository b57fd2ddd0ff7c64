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

export function formatCapsuleProgress({ itemIds, targetCount }: Capsule): string {
  return `${itemIds.length} of ${targetCount} pieces`;
}

export function formatCapsuleSeason({ season }: Capsule): string {
  return formatSeasons(season === null ? [] : [season]);
}
