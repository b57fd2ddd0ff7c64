import { useRouter } from 'expo-router';
import { useSetAtom } from 'jotai';

import { EMPTY_ITEM_FILTER } from '../../domain/items/item-filter';
import { closetFilterAtom } from '../../state/closet-filter';

/** Returns a function that opens `path` and clears the filter, which could hide the new items. */
export function useOpenAddRoute(): (path: string) => void {
  const router = useRouter();
  const setFilter = useSetAtom(closetFilterAtom);
  return (path) => {
    setFilter(EMPTY_ITEM_FILTER);
    router.navigate(path);
  };
}
