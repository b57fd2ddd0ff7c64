import { useLocalSearchParams, useRouter } from 'expo-router';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/controls/button';
import { NavigationHeader } from '../../../components/layout/navigation-header';
import { Screen } from '../../../components/layout/screen';
import { useHasLargeText } from '../../../components/use-has-large-text';
import { BLANK_ITEM_FIELDS, type ItemFields } from '../../../domain/items/item';
import type { EditableItemFields } from '../../../domain/items/item-form';
import { saveNewItem } from '../../../domain/items/save-item';
import { createItemFields } from '../../../domain/templates/item-fields';
import { findTemplate } from '../../../domain/templates/templates';
import { useAppActions } from '../../../state/use-app-actions';
import { itemsByIdAtom } from '../../../state/wardrobe-atoms';
import { ItemFormFields } from './item-form-fields';
import { useItemEditor } from './use-item-editor';

/** Starts from the item `sourceItemId` (a duplicate), else from `templateId`, else from `name`. */
function useInitialFields(): ItemFields {
  const { templateId, sourceItemId, name } = useLocalSearchParams<{
    templateId?: string;
    sourceItemId?: string;
    name?: string;
  }>();
  const sourceItem = useAtomValue(itemsByIdAtom).get(sourceItemId ?? '');
  if (sourceItem) return { ...sourceItem, availabilityStatus: 'available' };
  const template = findTemplate(templateId ?? null);
  return template ? createItemFields(template, null) : { ...BLANK_ITEM_FIELDS, name: name ?? '' };
}

export function NewItemScreen(): ReactNode {
  const router = useRouter();
  const { showToast } = useAppActions();
  const editor = useItemEditor(useInitialFields(), null);
  const { isWritingPhoto } = editor.photoPicker;
  // With large text, two footer buttons would cover the form while the keyboard is open.
  const hasLargeText = useHasLargeText();

  function saveItem(onSave: (itemId: string, fields: EditableItemFields) => void): Promise<void> {
    return editor.submitForm(
      (fields) => (wardrobe, context) => saveNewItem(wardrobe, fields, context),
      onSave,
    );
  }

  function startNextItem(_itemId: string, { name }: EditableItemFields): void {
    showToast({ message: `Added ${name}` });
    router.replace('/items/templates');
  }

  const addAnotherButton = (
    <Button
      label="Save and add another"
      variant="secondary"
      isDisabled={isWritingPhoto}
      onPress={() => saveItem(startNextItem)}
      style={styles.secondaryButton}
    />
  );
  const footer = (
    <View style={styles.buttons}>
      {!hasLargeText && addAnotherButton}
      <Button
        label="Save"
        isDisabled={isWritingPhoto}
        onPress={() => saveItem((itemId) => router.replace(`/items/${itemId}`))}
        style={styles.primaryButton}
      />
    </View>
  );
  return (
    <Screen footer={footer}>
      <NavigationHeader title="New item" backButton="close" />
      <ItemFormFields editor={editor}>{hasLargeText && addAnotherButton}</ItemFormFields>
    </Screen>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: 8 },
  secondaryButton: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 14 },
  primaryButton: { flexGrow: 4, paddingHorizontal: 14 },
});
