import { useLocalSearchParams } from 'expo-router';
import { useAtomValue } from 'jotai';

import type { Item } from '../../domain/items/item';
import { itemsByIdAtom } from '../../state/wardrobe-atoms';

/** Returns the item named by the route's `id` parameter. */
export function useRouteItem(): Item | undefined {
  const { id } = useLocalSearchParams<{ id: string }>();
  return useAtomValue(itemsByIdAtom).get(id);
}
