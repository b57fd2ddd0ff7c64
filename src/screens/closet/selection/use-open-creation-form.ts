import { useRouter } from 'expo-router';

import type { ItemsSheetProps } from '../items-sheet-props';

/** Returns a function that exits selection mode and opens the form of a new record with `items`. */
export function useOpenCreationForm(
  { items, onFinish }: Pick<ItemsSheetProps, 'items' | 'onFinish'>,
  routePrefix: '/outfits' | '/capsules' | '/packing',
): () => void {
  const router = useRouter();
  return () => {
    onFinish();
    router.navigate(`${routePrefix}/new?itemIds=${items.map(({ id }) => id).join()}`);
  };
}
