import type { Item } from '../items/item';

type NamedItem = Pick<Item, 'name'>;

/** True when over half of `importedItems` have the name of one of `items`, as in an edited export. */
export function hasMostlyExistingNames(
  importedItems: readonly NamedItem[],
  items: readonly NamedItem[],
): boolean {
  const existingNames = new Set(items.map(({ name }) => name.toLowerCase()));
  const matchCount = importedItems.filter(({ name }) =>
    existingNames.has(name.toLowerCase()),
  ).length;
  return matchCount > importedItems.length / 2;
}
