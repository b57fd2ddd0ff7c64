import type { ColorKey } from '../colors/palette';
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
