import { useLocalSearchParams } from 'expo-router';
import { useAtomValue, type Atom } from 'jotai';

import { indexRecords } from '../../domain/wardrobe/records';

/** Returns the record of `collectionAtom` whose id is the route parameter `id`. */
export function useRouteRecord<Entry extends { readonly id: string }>(
  collectionAtom: Atom<readonly Entry[]>,
): Entry | undefined {
  const { id } = useLocalSearchParams<{ id: string }>();
  return indexRecords(useAtomValue(collectionAtom)).get(id);
}
