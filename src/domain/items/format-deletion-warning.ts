import type { Wardrobe } from '../wardrobe/wardrobe';
import { listItemUsages } from './item-usages';

/** Returns the counts of `listItemUsages` as a sentence. */
export function formatDeletionWarning(wardrobe: Wardrobe, itemIds: readonly string[]): string {
  const locations = listItemUsages(wardrobe, itemIds).map(({ countText }) => countText);
  const lastLocation = locations.pop() ?? 'your closet';
  const locationList =
    locations.length > 0 ? `${locations.join(', ')} and ${lastLocation}` : lastLocation;
  return `${itemIds.length === 1 ? 'It' : 'They'} will be removed from ${locationList}.`;
}
