import { compareCodeUnits, createSortKey } from '../text/compare-text';
import { memoizeByReference } from '../wardrobe/memoize-by-reference';
import { getItemWearCount, type WearStatistics } from '../wear/wear-statistics';
import type { Item } from './item';

export const ITEM_SORT_ORDERS = ['newest', 'name', 'mostWorn', 'leastWorn'] as const;
export type ItemSortOrder = (typeof ITEM_SORT_ORDERS)[number];

export const ITEM_SORT_LABELS: Record<ItemSortOrder, string> = {
  newest: 'Newest',
  name: 'Name',
  mostWorn: 'Most worn',
  leastWorn: 'Least worn',
};

const getNameSortKey = memoizeByReference((item: Item) => createSortKey(item.name));

type DatedRecord = Pick<Item, 'id' | 'createdAt'>;

/** Orders by descending `createdAt`, then by `id`. */
export function compareByNewest(first: DatedRecord, second: DatedRecord): number {
  return (
    compareCodeUnits(second.createdAt, first.createdAt) || compareCodeUnits(first.id, second.id)
  );
}

/** Sorts by ascending key. `getKey` runs once for each item, not once for each comparison. */
function sortByKey<Key extends string | number>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Item[] {
  return items
    .map((item) => ({ item, key: getKey(item) }))
    .sort((first, second) => {
      if (first.key === second.key) return compareByNewest(first.item, second.item);
      return first.key < second.key ? -1 : 1;
    })
    .map(({ item }) => item);
}

export const sortItemsByNewest = memoizeByReference((items: readonly Item[]): readonly Item[] =>
  [...items].sort(compareByNewest),
);

export function sortItems(
  items: readonly Item[],
  sortOrder: ItemSortOrder,
  statistics: WearStatistics,
): readonly Item[] {
  switch (sortOrder) {
    case 'newest':
      return sortItemsByNewest(items);
    case 'name':
      return sortByKey(items, getNameSortKey);
    case 'mostWorn':
      return sortByKey(items, (item) => -getItemWearCount(item, statistics));
    case 'leastWorn':
      return sortByKey(items, (item) => getItemWearCount(item, statistics));
  }
}
