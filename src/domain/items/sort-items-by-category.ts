import { CATEGORIES } from './category';
import type { Item } from './item';

export function sortItemsByCategory(items: readonly Item[]): Item[] {
  return [...items].sort(
    (first, second) => CATEGORIES.indexOf(first.category) - CATEGORIES.indexOf(second.category),
  );
}
