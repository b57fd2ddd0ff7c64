import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { getDisplayedFileName } from '../../../domain/items/displayed-photo';
import { BLANK_ITEM_FIELDS, type ItemFields } from '../../../domain/items/item';
import { ItemPreview } from '../item-preview';
import { PhotoActions } from '../photo-actions';
import type { ItemEditor } from './use-item-editor';

const PREVIEW_HEIGHT = 200;

interface PhotoFieldProps {
  editor: ItemEditor;
  /** Its cut-out is previewed for as long as its photo is kept. */
  savedItem?: ItemFields;
}

/** The live preview of the item, with the photo buttons below it. */
export function PhotoField({ editor, savedItem }: PhotoFieldProps): ReactNode {
  const [photoFileName, templateId, category, colors, pattern] = useWatch({
    control: editor.control,
    name: ['photoFileName', 'templateId', 'category', 'colors', 'pattern'],
  });
  const baseFields = savedItem?.photoFileName === photoFileName ? savedItem : BLANK_ITEM_FIELDS;
  const previewItem = { ...baseFields, photoFileName, templateId, category, colors, pattern };

  function handlePhotoChange(newFileName: string | null): void {
    editor.updateValues((values) => ({ ...values, photoFileName: newFileName }));
  }

  async function handleRotate(): Promise<void> {
    const fileName = getDisplayedFileName(previewItem);
    const rotatedFileName = fileName && (await editor.photoPicker.rotatePhoto(fileName));
    if (rotatedFileName !== null) handlePhotoChange(rotatedFileName);
  }

  return (
    <View style={styles.field}>
      <ItemPreview item={previewItem} height={PREVIEW_HEIGHT} />
      <PhotoActions
        photoFileName={photoFileName}
        photoPicker={editor.photoPicker}
        onChange={handlePhotoChange}
        onRotate={handleRotate}
      />
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 8, marginBottom: -12 } });
