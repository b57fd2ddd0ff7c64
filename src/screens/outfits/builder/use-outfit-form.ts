import { valibotResolver } from '@hookform/resolvers/valibot';
import { useAtomValue } from 'jotai';
import {
  useController,
  useForm,
  useFormState,
  useWatch,
  type UseFormReturn,
} from 'react-hook-form';

import type { Item } from '../../../domain/items/item';
import { MAX_OUTFIT_ITEM_COUNT, type OutfitFields } from '../../../domain/outfits/outfit';
import { outfitFormSchema, type OutfitFormValues } from '../../../domain/outfits/outfit-form';
import { proposeOutfitName } from '../../../domain/outfits/outfit-name';
import { TOO_MANY_ITEMS } from '../../../domain/outfits/outfit-transitions';
import { selectRecords } from '../../../domain/wardrobe/records';
import { toggleValue } from '../../../domain/wardrobe/toggle-value';
import { useAppActions } from '../../../state/use-app-actions';
import { itemsAtom, outfitsAtom } from '../../../state/wardrobe-atoms';

interface OutfitForm extends Pick<UseFormReturn<OutfitFormValues>, 'control' | 'handleSubmit'> {
  isDirty: boolean;
  items: Item[];
  proposedName: string;
  /** The typed name, else `proposedName`. */
  name: string;
  toggleItem: (item: Item) => void;
  /** Returns false, and shows a toast, for more than `MAX_OUTFIT_ITEM_COUNT` ids. */
  setItemIds: (itemIds: readonly string[]) => boolean;
}

export function useOutfitForm(initialFields: OutfitFields): OutfitForm {
  const { showToast, playHaptic } = useAppActions();
  const { control, handleSubmit } = useForm<OutfitFormValues>({
    resolver: valibotResolver(outfitFormSchema),
    defaultValues: { ...initialFields, isWornToday: false },
  });
  const { isDirty } = useFormState({ control });
  const typedName = useWatch({ control, name: 'name' });
  const {
    field: { value: itemIds, onChange: onItemIdsChange },
  } = useController({ control, name: 'itemIds' });

  const items = selectRecords(useAtomValue(itemsAtom), itemIds);
  const otherOutfits = useAtomValue(outfitsAtom).filter(({ name }) => name !== initialFields.name);
  const proposedName = proposeOutfitName(items, otherOutfits);

  function setItemIds(nextItemIds: readonly string[]): boolean {
    if (nextItemIds.length > MAX_OUTFIT_ITEM_COUNT) {
      playHaptic('warning');
      showToast({ message: TOO_MANY_ITEMS.message });
      return false;
    }
    onItemIdsChange(nextItemIds);
    return true;
  }

  function toggleItem(item: Item): void {
    playHaptic('selection');
    setItemIds(toggleValue(itemIds, item.id));
  }

  const name = typedName.trim() || proposedName;
  return { control, handleSubmit, isDirty, items, proposedName, name, toggleItem, setItemIds };
}
