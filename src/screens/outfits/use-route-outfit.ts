import { useLocalSearchParams } from 'expo-router';
import { useAtomValue } from 'jotai';

import type { Outfit } from '../../domain/outfits/outfit';
import { indexRecords } from '../../domain/wardrobe/records';
import { outfitsAtom } from '../../state/wardrobe-atoms';

/** Returns the outfit named by the route's `id` parameter. */
export function useRouteOutfit(): Outfit | undefined {
  const { id } = useLocalSearchParams<{ id: string }>();
  return indexRecords(useAtomValue(outfitsAtom)).get(id);
}
