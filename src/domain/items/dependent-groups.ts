import { formatCount } from '../text/format-count';
import type { Wardrobe } from '../wardrobe/wardrobe';
import { deleteItems } from './delete-items';

const NAMED_COLLECTIONS = [
  { kind: 'outfits', noun: 'outfit' },
  { kind: 'capsules', noun: 'capsule' },
  { kind: 'packingLists', noun: 'trip' },
] as const;

/** The records of one kind that reference the items to delete. */
export interface DependentGroup {
  kind: 'outfits' | 'capsules' | 'packingLists' | 'calendar';
  /** Has the form "2 outfits". */
  countText: string;
  /** Empty for the calendar. */
  names: string[];
}

/** Lists what `deleteItems` would change. */
export function listDependentGroups(
  wardrobe: Wardrobe,
  itemIds: readonly string[],
): DependentGroup[] {
  const result = deleteItems(wardrobe, itemIds);
  if (result.status === 'rejected') return [];

  const dependentGroups: DependentGroup[] = [];
  for (const { kind, noun } of NAMED_COLLECTIONS) {
    const names = result.value[kind].map(({ name }) => name);
    if (names.length > 0)
      dependentGroups.push({ kind, countText: formatCount(names.length, noun), names });
  }
  const { wearEntries, plannedOutfits } = result.value;
  const dayCount = new Set([...wearEntries, ...plannedOutfits].map(({ date }) => date)).size;
  if (dayCount > 0) {
    dependentGroups.push({
      kind: 'calendar',
      countText: formatCount(dayCount, 'calendar day'),
      names: [],
    });
  }
  return dependentGroups;
}
