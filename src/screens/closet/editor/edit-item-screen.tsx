import { useRouter } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';

import { Button } from '../../../components/controls/button';
import { IconButton } from '../../../components/controls/icon-button';
import { NavigationHeader } from '../../../components/layout/navigation-header';
import { Screen } from '../../../components/layout/screen';
import type { Item } from '../../../domain/items/item';
import { saveEditedItem } from '../../../domain/items/save-item';
import { itemsAtom } from '../../../state/wardrobe-atoms';
import { NotFoundScreen } from '../../shared/not-found-screen';
import { useRouteRecord } from '../../shared/use-route-record';
import { DeleteItemsSheet } from '../delete-items-sheet';
import { ItemFormFields } from './item-form-fields';
import { useItemEditor } from './use-item-editor';

/** The editor, and the item's detail screen below it. */
const ITEM_SCREEN_COUNT = 2;

export function EditItemScreen(): ReactNode {
  // The form is compared with the item as it was when the editor opened.
  const [originalItem] = useState(useRouteRecord(itemsAtom));
  return originalItem ? (
    <EditItemForm originalItem={originalItem} />
  ) : (
    <NotFoundScreen subject="Item" />
  );
}

function EditItemForm({ originalItem }: { originalItem: Item }): ReactNode {
  const router = useRouter();
  const editor = useItemEditor(originalItem, originalItem.id);
  const [isDeleteSheetOpen, setIsDeleteSheetOpen] = useState(false);

  function handleSavePress(): Promise<void> {
    return editor.submitForm(
      (fields) => (wardrobe, context) => saveEditedItem(wardrobe, originalItem, fields, context),
      () => router.dismissTo(`/items/${originalItem.id}`),
    );
  }

  function handleDelete(): void {
    editor.disableGuard();
    router.dismiss(ITEM_SCREEN_COUNT);
  }

  /** The item still exists, so the guard asks before unsaved changes are discarded. */
  function handleArchive(): void {
    setIsDeleteSheetOpen(false);
    router.dismiss(ITEM_SCREEN_COUNT);
  }

  return (
    <Screen
      footer={
        <Button
          label="Save"
          isDisabled={editor.photoPicker.isWritingPhoto}
          onPress={handleSavePress}
        />
      }
    >
      <NavigationHeader title="Edit item" backButton="close">
        <IconButton icon={Trash} label="Delete item" onPress={() => setIsDeleteSheetOpen(true)} />
      </NavigationHeader>
      <ItemFormFields editor={editor} savedItem={originalItem} />
      {isDeleteSheetOpen && (
        <DeleteItemsSheet
          items={[originalItem]}
          onFinish={handleDelete}
          onArchive={handleArchive}
          onClose={() => setIsDeleteSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
