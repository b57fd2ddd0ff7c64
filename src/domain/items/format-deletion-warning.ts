import { formatCount } from '../text/format-count';
import type { Wardrobe } from '../wardrobe/wardrobe';
import { deleteItems } from './delete-items';

const MAX_NAMED_RECORD_COUNT = 4;

/** Returns `['2 outfits (Client day, Easy Friday)']`, or no element when `records` is empty. */
function describeRecords(records: readonly { name: string }[], noun: string): string[] {
  if (records.length === 0) return [];
  const names = records.slice(0, MAX_NAMED_RECORD_COUNT).map(({ name }) => name);
  const unnamedCount = records.length - names.length;
  const suffix = unnamedCount > 0 ? ` and ${unnamedCount} more` : '';
  return [`${formatCount(records.length, noun)} (${names.join(', ')}${suffix})`];
}

/** Returns a sentence that names what `deleteItems` would change. */
export function formatDeletionWarning(wardrobe: Wardrobe, itemIds: readonly string[]): string {
  const result = deleteItems(wardrobe, itemIds);
  if (result.status === 'rejected') return result.message;

  const { outfits, capsules, packingLists, wearEntries, plannedOutfits } = result.value;
  const locations = [
    ...describeRecords(outfits, 'outfit'),
    ...describeRecords(capsules, 'capsule'),
    ...describeRecords(packingLists, 'packing list'),
    ...(wearEntries.length + plannedOutfits.length > 0 ? ['your wear calendar'] : []),
  ];
  const lastLocation = locations.pop() ?? 'your closet';
  const locationList =
    locations.length > 0 ? `${locations.join(', ')} and ${lastLocation}` : lastLocation;
  return `${itemIds.length === 1 ? 'It' : 'They'} will be removed from ${locationList}.`;
}
