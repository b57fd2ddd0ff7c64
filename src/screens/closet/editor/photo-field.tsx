import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { replacePhoto } from '../../../domain/items/item-photo';
import { ItemPreview } from '../item-preview';
import { PhotoActions } from '../photo-actions';
import { useIllustrationFields } from './use-illustration-fields';
import type { ItemEditor } from './use-item-editor';
import { usePhotoFields } from './use-photo-fields';

const PREVIEW_HEIGHT = 200;

/** The live preview of the item, with the photo buttons below it. */
export function PhotoField({ editor }: { editor: ItemEditor }): ReactNode {
  const photoFields = usePhotoFields(editor.control);
  const previewItem = { ...useIllustrationFields(editor.control), ...photoFields };

  function handlePhotoChange(fileName: string | null): void {
    editor.updateValues((values) => ({ ...values, ...replacePhoto(values, fileName) }));
  }

  async function handleRotate(): Promise<void> {
    const rotatedFields = await editor.photoPicker.rotatePhotos(photoFields);
    if (rotatedFields) editor.updateValues((values) => ({ ...values, ...rotatedFields }));
  }

  return (
    <View style={styles.field}>
      <ItemPreview item={previewItem} height={PREVIEW_HEIGHT} />
      <PhotoActions
        photoFileName={photoFields.photoFileName}
        photoPicker={editor.photoPicker}
        onChange={handlePhotoChange}
        onRotate={handleRotate}
      />
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 8, marginBottom: -12 } });
