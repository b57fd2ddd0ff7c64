import { useRouter } from 'expo-router';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';

import { EmptyClosetArtwork } from '../../../components/empty-closet-artwork';
import { GarmentArtwork } from '../../../components/garment-artwork';
import { addItemsToCapsule } from '../../../domain/capsules/capsule-transitions';
import { formatCapsuleProgress } from '../../../domain/capsules/format-capsule';
import { compareByNewest } from '../../../domain/items/sort-items';
import { addItemsToOutfit } from '../../../domain/outfits/outfit-transitions';
import { addItemsToPackingList } from '../../../domain/packing/add-items';
import { formatDateRange } from '../../../domain/packing/format-packing-list';
import { getLinkedItemIds } from '../../../domain/packing/packing-rows';
import { groupPackingLists } from '../../../domain/packing/packing-schedule';
import type { TransitionContext, TransitionResult } from '../../../domain/wardrobe/transition';
import type { Wardrobe } from '../../../domain/wardrobe/wardrobe';
import { todayAtom } from '../../../state/app-store';
import { useAppActions } from '../../../state/use-app-actions';
import { capsulesAtom, packingListsAtom } from '../../../state/wardrobe-atoms';
import { OutfitPickerSheet } from '../../shared/outfits/outfit-picker';
import type { ItemsSheetProps } from '../items-sheet-props';
import { DestinationSheet, type Destination } from './destination-sheet';
import { useOpenCreationForm } from './use-open-creation-form';

type AddItemsTransition = (
  wardrobe: Wardrobe,
  destinationId: string,
  itemIds: readonly string[],
  context: TransitionContext,
) => TransitionResult<unknown>;

/** `routePrefix` is the path of the destination's screen, without its id. */
function useAddToDestination(
  { items, onFinish }: ItemsSheetProps,
  addItems: AddItemsTransition,
  routePrefix: string,
): (destination: Pick<Destination, 'id' | 'name'>) => Promise<void> {
  const router = useRouter();
  const { commitTransition, showToast } = useAppActions();
  return async ({ id, name }) => {
    const itemIds = items.map((item) => item.id);
    const { status } = await commitTransition((wardrobe, context) =>
      addItems(wardrobe, id, itemIds, context),
    );
    if (status !== 'committed') return;
    onFinish();
    showToast({
      message: `Added to ${name}`,
      action: { label: 'View', onPress: () => router.navigate(`${routePrefix}/${id}`) },
    });
  };
}

export function AddToOutfitSheet(props: ItemsSheetProps): ReactNode {
  const addToOutfit = useAddToDestination(props, addItemsToOutfit, '/outfits');
  return (
    <OutfitPickerSheet title="Add to an outfit" onSelect={addToOutfit} onClose={props.onClose} />
  );
}

export function AddToCapsuleSheet(props: ItemsSheetProps): ReactNode {
  const capsules = [...useAtomValue(capsulesAtom)].sort(compareByNewest);
  const addToCapsule = useAddToDestination(props, addItemsToCapsule, '/capsules');
  const openCapsuleForm = useOpenCreationForm(props, '/capsules');
  return (
    <DestinationSheet
      title="Add to a capsule"
      destinations={capsules.map((capsule) => ({
        ...capsule,
        description: formatCapsuleProgress(capsule),
      }))}
      emptyState={{
        artwork: <EmptyClosetArtwork />,
        title: 'No capsules yet',
        message: 'Create one, and the pieces you selected go straight into it.',
      }}
      createAction={{ label: 'Create a capsule', onPress: openCapsuleForm }}
      onSelect={addToCapsule}
      onClose={props.onClose}
    />
  );
}

export function AddToPackingListSheet(props: ItemsSheetProps): ReactNode {
  const today = useAtomValue(todayAtom);
  const groups = groupPackingLists(useAtomValue(packingListsAtom), today);
  const addToPackingList = useAddToDestination(props, addItemsToPackingList, '/packing');
  const openPackingListForm = useOpenCreationForm(props, '/packing');
  const destinations = groups
    .flatMap(({ packingLists }) => packingLists)
    .map((packingList) => ({
      ...packingList,
      description: formatDateRange(packingList, today),
      itemIds: getLinkedItemIds(packingList.rows),
    }));
  return (
    <DestinationSheet
      title="Add to a trip"
      destinations={destinations}
      emptyState={{
        artwork: (
          <GarmentArtwork
            left={{ illustrationId: 'tshirt', colors: ['white'] }}
            center={{ illustrationId: 'suitcase', colors: ['green'] }}
            right={{ illustrationId: 'jeans', colors: ['blue'] }}
          />
        ),
        title: 'No trips yet',
        message: 'Plan one, and the items you selected go on its packing list.',
      }}
      createAction={{ label: 'Plan a trip', onPress: openPackingListForm }}
      onSelect={addToPackingList}
      onClose={props.onClose}
    />
  );
}
