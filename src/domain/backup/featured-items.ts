import type { Category } from '../items/category';
import type { Item } from '../items/item';

export const FEATURED_ITEM_COUNT = 5;

const FEATURED_CATEGORIES: readonly Category[] = [
  'outerwear',
  'tops',
  'bottoms',
  'dresses',
  'shoes',
  'bags',
];

/** Selects up to FEATURED_ITEM_COUNT items: one for each category first, favorites preferred. */
export function selectFeaturedItems(items: readonly Item[]): Item[] {
  const candidates = [...items.filter((item) => item.favorite), ...items];
  const categoryItems = FEATURED_CATEGORIES.map((category) =>
    candidates.find((item) => item.category === category),
  ).filter((item) => item !== undefined);
  const featuredItems = new Set([...categoryItems, ...items.slice(0, FEATURED_ITEM_COUNT)]);
  return [...featuredItems].slice(0, FEATURED_ITEM_COUNT);
}
