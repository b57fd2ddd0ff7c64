import { valibotResolver } from '@hookform/resolvers/valibot';
import type { ReactNode } from 'react';
import { useController, useForm, useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/controls/button';
import { Stepper } from '../../../components/controls/stepper';
import { ControlledSingleChoiceField } from '../../../components/forms/controlled-choice-fields';
import { FormField } from '../../../components/forms/form-field';
import { ControlledTextField } from '../../../components/forms/text-field';
import { NavigationHeader } from '../../../components/layout/navigation-header';
import { Screen, ScreenScrollView } from '../../../components/layout/screen';
import { useGoBack } from '../../../components/use-go-back';
import type { Item } from '../../../domain/items/item';
import { getCategorySection } from '../../../domain/packing/add-items';
import {
  packingRowFieldsSchema,
  type PackingRowFields,
} from '../../../domain/packing/packing-fields';
import {
  MAX_PACKING_ROW_QUANTITY,
  PACKING_SECTION_LABELS,
  PACKING_SECTIONS,
} from '../../../domain/packing/packing-list';
import { MAX_NAME_LENGTH } from '../../../domain/wardrobe/field-schemas';
import type { Transition } from '../../../domain/wardrobe/transition';
import { useAppActions } from '../../../state/use-app-actions';
import { useUnsavedChangesGuard } from '../../shared/use-unsaved-changes-guard';
import { LinkedItemField } from './linked-item-field';

const BLANK_FIELDS: PackingRowFields = { label: '', qty: 1, section: 'clothes', itemId: null };

interface PackingRowFormProps {
  /** Absent for a new row. */
  row?: PackingRowFields;
  hasItemField: boolean;
  createTransition: (fields: PackingRowFields) => Transition;
}

export function PackingRowForm({
  row,
  hasItemField,
  createTransition,
}: PackingRowFormProps): ReactNode {
  const goBack = useGoBack();
  const { commitTransition, showToast } = useAppActions();
  const { control, handleSubmit, reset, getValues, setValue, setFocus } = useForm({
    defaultValues: row ?? BLANK_FIELDS,
    resolver: valibotResolver(packingRowFieldsSchema),
  });
  const { isDirty } = useFormState({ control });
  const { discardSheet, disableGuard } = useUnsavedChangesGuard(isDirty);
  const { field: qty } = useController({ control, name: 'qty' });
  const { field: itemId } = useController({ control, name: 'itemId' });

  async function saveAndClose(fields: PackingRowFields): Promise<void> {
    const result = await commitTransition(createTransition(fields));
    if (result.status !== 'committed') return;
    if (!row) showToast({ message: `Added ${fields.label}` });
    disableGuard();
    goBack();
  }

  async function saveAndReset(fields: PackingRowFields): Promise<void> {
    const result = await commitTransition(createTransition(fields));
    if (result.status !== 'committed') return;
    showToast({ message: `Added ${fields.label}` });
    reset({ ...BLANK_FIELDS, section: fields.section }, { keepFieldsRef: true });
    setFocus('label');
  }

  function handleLink(item: Item, previousItem: Item | undefined): void {
    itemId.onChange(item.id);
    const label = getValues('label').trim();
    if (label !== '' && label !== previousItem?.name) return;
    setValue('label', item.name, { shouldValidate: true });
    setValue('section', getCategorySection(item.category));
  }

  const footer = (
    <View style={styles.buttons}>
      {!row && (
        <Button
          label="Add another"
          variant="secondary"
          onPress={handleSubmit(saveAndReset)}
          style={styles.button}
        />
      )}
      <Button label="Save row" onPress={handleSubmit(saveAndClose)} style={styles.button} />
    </View>
  );

  return (
    <Screen footer={footer}>
      <NavigationHeader title={row ? 'Edit row' : 'New row'} backButton="close" />
      <ScreenScrollView>
        <ControlledTextField
          control={control}
          name="label"
          label="What to pack"
          placeholder="For example, Scarf"
          autoFocus={!row}
          maxLength={MAX_NAME_LENGTH}
          enterKeyHint="done"
        />
        <ControlledSingleChoiceField
          control={control}
          name="section"
          label="Section"
          options={PACKING_SECTIONS}
          optionLabels={PACKING_SECTION_LABELS}
        />
        <FormField label="Quantity">
          <Stepper
            label="quantity"
            value={qty.value}
            minValue={1}
            maxValue={MAX_PACKING_ROW_QUANTITY}
            onChange={qty.onChange}
          />
        </FormField>
        {hasItemField && (
          <LinkedItemField
            itemId={itemId.value}
            onLink={handleLink}
            onUnlink={() => itemId.onChange(null)}
          />
        )}
      </ScreenScrollView>
      {discardSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  button: { flexGrow: 1, minWidth: '48%', paddingHorizontal: 12 },
});
