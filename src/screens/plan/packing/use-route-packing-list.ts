import { useLocalSearchParams } from 'expo-router';
import { useAtomValue } from 'jotai';

import type { PackingList } from '../../../domain/packing/packing-list';
import { packingListsAtom } from '../../../state/wardrobe-atoms';

/** Returns the packing list that the route parameter `id` names. */
export function useRoutePackingList(): PackingList | undefined {
  const { id } = useLocalSearchParams<{ id: string }>();
  return useAtomValue(packingListsAtom).find((packingList) => packingList.id === id);
}
