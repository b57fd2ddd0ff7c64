import type { Wardrobe } from '../wardrobe/wardrobe';
import { listDependentGroups } from './dependent-groups';

/** Returns the counts of `listDependentGroups` as a sentence. */
export function formatDeletionWarning(wardrobe: Wardrobe, itemIds: readonly string[]): string {
  const locations = listDependentGroups(wardrobe, itemIds).map(({ countText }) => countText);
  const lastLocation = locations.pop() ?? 'your closet';
  const locationList =
    locations.length > 0 ? `${locations.join(', ')} and ${lastLocation}` : lastLocation;
  return `${itemIds.length === 1 ? 'It' : 'They'} will be removed from ${locationList}.`;
}
