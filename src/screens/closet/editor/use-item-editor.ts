import { valibotResolver } from '@hookform/resolvers/valibot';
import { useLocalSearchParams } from 'expo-router';
import { useAtomValue } from 'jotai';
import { useRef, type ReactNode } from 'react';
import { useForm, useFormState, type Control } from 'react-hook-form';

import type { ItemFields } from '../../../domain/items/item';
import {
  createItemFormSchema,
  createItemFormValues,
  type EditableItemFields,
  type ItemFormValues,
} from '../../../domain/items/item-form';
import { getDecimalSeparator } from '../../../domain/items/price-input';
import type { Transition } from '../../../domain/wardrobe/transition';
import { useServices } from '../../../services/services';
import { recoveredFormValuesAtom } from '../../../state/camera-draft';
import { useAppActions } from '../../../state/use-app-actions';
import { usePhotoPicker, type PhotoPickerControls } from '../../shared/photos/use-photo-picker';
import { useUnsavedChangesGuard } from '../../shared/use-unsaved-changes-guard';

export type ItemFormControl = Control<ItemFormValues, unknown, EditableItemFields>;

export interface ItemEditor {
  control: ItemFormControl;
  /** Changes several fields at once. */
  updateValues: (update: (values: ItemFormValues) => ItemFormValues) => void;
  /** Validates the form and commits it. `onSave` must leave the screen. */
  submitForm: <Value>(
    createTransition: (fields: EditableItemFields) => Transition<Value>,
    onSave: (value: Value, fields: EditableItemFields) => void,
  ) => Promise<void>;
  photoPicker: PhotoPickerControls;
  discardSheet: ReactNode;
  disableGuard: () => void;
}

/** The form state of the item editor. `itemId` is null for a new item. */
export function useItemEditor(initialFields: ItemFields, itemId: string | null): ItemEditor {
  const { commitTransition } = useAppActions();
  const { languageTag } = useServices().operatingSystem.getRegion();
  const decimalSeparator = getDecimalSeparator(languageTag);
  const isRecovered = useLocalSearchParams<{ recovered?: string }>().recovered === 'true';
  const recoveredValues = useAtomValue(recoveredFormValuesAtom);
  const { control, getValues, setValues, handleSubmit } = useForm({
    resolver: valibotResolver(createItemFormSchema(decimalSeparator)),
    defaultValues: {
      ...createItemFormValues(initialFields, decimalSeparator),
      ...(isRecovered ? recoveredValues : {}),
    },
  });
  const { isDirty, isSubmitted } = useFormState({ control });
  const { discardSheet, disableGuard } = useUnsavedChangesGuard(isDirty || isRecovered);
  const photoPicker = usePhotoPicker(() => ({ itemId, formValues: getValues() }));
  // Stays true after a commit, so a tap during the screen transition cannot save a second time.
  const isSaveLocked = useRef(false);

  const submitForm: ItemEditor['submitForm'] = async (createTransition, onSave) => {
    await handleSubmit(async (fields) => {
      if (isSaveLocked.current) return;
      isSaveLocked.current = true;
      const result = await commitTransition(createTransition(fields));
      if (result.status === 'committed') {
        disableGuard();
        onSave(result.value, fields);
      } else {
        isSaveLocked.current = false;
      }
    })();
  };

  return {
    control,
    updateValues: (update) => setValues(update, { shouldDirty: true, shouldValidate: isSubmitted }),
    submitForm,
    photoPicker,
    discardSheet,
    disableGuard,
  };
}
