import type { ColorKey } from '../colors/palette';
import { isArchived, type Item } from '../items/item';
import type { Template } from '../templates/template';

/** One item that Quick add has not saved yet. Equal entries are separate items. */
export interface QuickAddEntry {
  template: Template;
  colorKey: ColorKey;
}

/** Returns the color of each entry of `template`, in the order of addition. */
export function listEntryColors(entries: readonly QuickAddEntry[], template: Template): ColorKey[] {
  return entries.filter((entry) => entry.template === template).map(({ colorKey }) => colorKey);
}

/** Returns the distinct main colors of the saved items of `template` that are not archived. */
export function listOwnedColors(items: readonly Item[], template: Template): ColorKey[] {
  const mainColors = items
    .filter((item) => item.templateId === template.id && !isArchived(item))
    .flatMap((item) => item.colors.slice(0, 1));
  return [...new Set(mainColors)];
}

/** Removes the last entry with the given template and color, if there is one. */
export function removeLastEntry(
  entries: readonly QuickAddEntry[],
  { template, colorKey }: QuickAddEntry,
): QuickAddEntry[] {
  const removedIndex = entries.findLastIndex(
    (entry) => entry.template === template && entry.colorKey === colorKey,
  );
  return entries.filter((_, index) => index !== removedIndex);
}
