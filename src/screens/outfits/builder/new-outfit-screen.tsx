import { useLocalSearchParams, useRouter } from 'expo-router';
import { useAtomValue, useStore } from 'jotai';
import { useEffect, type ReactNode } from 'react';

import { selectMainItems } from '../../../domain/flat-lay/body-slot';
import { MAX_OUTFIT_ITEM_COUNT } from '../../../domain/outfits/outfit';
import { BLANK_OUTFIT_FIELDS } from '../../../domain/outfits/outfit-form';
import {
  createOutfit,
  createOutfitFromRecord,
  TOO_MANY_ITEMS,
} from '../../../domain/outfits/outfit-transitions';
import { selectRecords } from '../../../domain/wardrobe/records';
import { commitTransition } from '../../../state/commit-transition';
import { showToast } from '../../../state/toasts';
import { itemsAtom } from '../../../state/wardrobe-atoms';
import { OutfitBuilder } from './outfit-builder';

/**
 * Route parameters: `itemIds`, comma-separated, preselects items, and `recordId` is a wear entry or
 * planned outfit to link to the new outfit.
 */
export function NewOutfitScreen(): ReactNode {
  const router = useRouter();
  const store = useStore();
  const { itemIds = '', recordId } = useLocalSearchParams<{
    itemIds?: string;
    recordId?: string;
  }>();
  const requestedItems = selectRecords(useAtomValue(itemsAtom), itemIds.split(','));
  const initialItems = selectMainItems(requestedItems, MAX_OUTFIT_ITEM_COUNT);
  const isOverLimit = requestedItems.length > initialItems.length;

  useEffect(() => {
    if (isOverLimit) showToast(store, { message: TOO_MANY_ITEMS.message });
  }, [store, isOverLimit]);

  return (
    <OutfitBuilder
      title="New outfit"
      initialFields={{ ...BLANK_OUTFIT_FIELDS, itemIds: initialItems.map((item) => item.id) }}
      initialStep={initialItems.length > 1 ? 'details' : 'items'}
      commitOutfit={(fields) =>
        commitTransition(store, (wardrobe, context) =>
          recordId === undefined
            ? createOutfit(wardrobe, fields, context)
            : createOutfitFromRecord(wardrobe, recordId, fields, context),
        )
      }
      onSaved={(outfit) => router.replace(`/outfits/${outfit.id}`)}
    />
  );
}
