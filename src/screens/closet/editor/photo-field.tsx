import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useHasCompactHeight } from '../../../components/use-has-compact-height';
import { replacePhoto } from '../../../domain/items/item-photo';
import { ItemPreview } from '../photo/item-preview';
import { PhotoActions } from '../photo/photo-actions';
import { useMissingPhoto } from '../photo/use-missing-photo';
import { useIllustrationFields } from './use-illustration-fields';
import type { ItemEditor } from './use-item-editor';
import { usePhotoFields } from './use-photo-fields';

const PREVIEW_HEIGHT = 200;
/** Leaves room for the name and the first row of colors on a small phone. */
const COMPACT_PREVIEW_HEIGHT = 168;

/** The live preview of the item, with the photo buttons below it. */
export function PhotoField({ editor }: { editor: ItemEditor }): ReactNode {
  const previewHeight = useHasCompactHeight() ? COMPACT_PREVIEW_HEIGHT : PREVIEW_HEIGHT;
  const photoFields = usePhotoFields(editor.control);
  const previewItem = { ...useIllustrationFields(editor.control), ...photoFields };
  const hasPhoto = photoFields.photoFileName !== null;
  const { isPhotoMissing, onLoadError } = useMissingPhoto(photoFields.photoFileName);

  function handlePhotoChange(fileName: string | null): void {
    editor.updateValues((values) => ({ ...values, ...replacePhoto(values, fileName) }));
  }

  async function handleRotate(): Promise<void> {
    const rotatedFields = await editor.photoPicker.rotatePhotos(photoFields);
    if (rotatedFields) editor.updateValues((values) => ({ ...values, ...rotatedFields }));
  }

  return (
    <View style={[styles.field, !hasPhoto && styles.fieldWithoutPhoto]}>
      <ItemPreview
        item={previewItem}
        height={previewHeight}
        isPhotoMissing={isPhotoMissing}
        onLoadError={onLoadError}
      />
      <PhotoActions
        hasPhoto={hasPhoto}
        isPhotoMissing={isPhotoMissing}
        photoPicker={editor.photoPicker}
        onChange={handlePhotoChange}
        onRotate={handleRotate}
      />
      {editor.photoPicker.permissionSheet}
      {editor.photoPicker.pasteHelpSheet}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 4 },
  // The single centered button needs less clearance from the next label.
  fieldWithoutPhoto: { marginBottom: -12 },
});
