import type { PackingRow, PackingSection } from './packing-list';
import { groupRows, type RowPosition } from './packing-rows';

/** A section heading or a row of the flattened checklist. */
export type ChecklistEntry = PackingSection | PackingRow;

export function isSectionEntry(entry: ChecklistEntry): entry is PackingSection {
  return typeof entry === 'string';
}

export function createChecklistEntries(rows: readonly PackingRow[]): ChecklistEntry[] {
  return groupRows(rows).flatMap((group) => [group.section, ...group.rows]);
}

/**
 * Returns the position of the row at `fromIndex` after it moves to `toIndex` in `entries`. A row
 * above the first heading joins the first section.
 */
export function getDropPosition(
  entries: readonly ChecklistEntry[],
  fromIndex: number,
  toIndex: number,
): RowPosition {
  const precedingEntries = entries
    .filter((_entry, index) => index !== fromIndex)
    .slice(0, Math.max(toIndex, 1));
  const section = precedingEntries.findLast(isSectionEntry);
  if (section === undefined) throw new RangeError('entries must start with a section');
  return { section, index: precedingEntries.length - 1 - precedingEntries.indexOf(section) };
}
