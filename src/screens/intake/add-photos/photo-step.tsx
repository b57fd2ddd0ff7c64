import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../../components/app-text';
import { Button } from '../../../components/controls/button';
import { IconButton } from '../../../components/controls/icon-button';
import { TextButton } from '../../../components/controls/text-button';
import { ItemThumbnail } from '../../../components/item-thumbnail';
import { ItemThumbnailRow } from '../../../components/item-thumbnail-row';
import { ButtonRow } from '../../../components/layout/button-row';
import { Screen, ScreenScrollView } from '../../../components/layout/screen';
import { useColumnWidth } from '../../../components/layout/use-column-width';
import { useHasCompactHeight } from '../../../components/use-has-compact-height';
import { formatColors } from '../../../domain/items/format-item';
import type { Item } from '../../../domain/items/item';
import { usePhotoPicker, type PhotoSource } from '../../shared/photos/use-photo-picker';
import { useSaveItemPhoto } from '../../shared/photos/use-save-item-photo';

const MAX_IMAGE_HEIGHT_FRACTION = 0.42;

interface PhotoStepProps {
  header: ReactNode;
  item: Item;
  nextItems: readonly Item[];
  onSave: () => void;
  onSkip: () => void;
}

export function PhotoStep({ header, item, nextItems, onSave, onSkip }: PhotoStepProps): ReactNode {
  const hasCompactHeight = useHasCompactHeight();
  const { height } = useWindowDimensions();
  const imageSize = Math.min(useColumnWidth(1), height * MAX_IMAGE_HEIGHT_FRACTION);
  const saveItemPhoto = useSaveItemPhoto();
  const { pickPhoto, isWritingPhoto, permissionSheet } = usePhotoPicker(() => ({
    itemId: item.id,
    formValues: null,
  }));
  const [isCommitting, setIsCommitting] = useState(false);
  const isSaving = isWritingPhoto || isCommitting;
  const description = [formatColors(item.colors), item.brand].filter(Boolean).join(' · ');

  async function addPhoto(source: PhotoSource): Promise<void> {
    const fileName = await pickPhoto(source);
    if (fileName === null) return;
    setIsCommitting(true);
    if (await saveItemPhoto(item, fileName)) onSave();
    setIsCommitting(false);
  }

  const footer = (
    <ButtonRow>
      <IconButton
        icon={Images}
        label="Choose from library"
        isLarge
        isDisabled={isSaving}
        onPress={() => addPhoto('library')}
      />
      <Button
        icon={Camera}
        label={isSaving ? 'Saving' : 'Take photo'}
        isDisabled={isSaving}
        onPress={() => addPhoto('camera')}
        style={styles.cameraButton}
      />
      <TextButton label="Skip" isDisabled={isSaving} onPress={onSkip} />
    </ButtonRow>
  );
  return (
    <Screen footer={footer}>
      {header}
      <ScreenScrollView contentContainerStyle={styles.content}>
        <View style={styles.item}>
          <ItemThumbnail item={item} size={imageSize} />
          <View style={styles.text}>
            <AppText role="heading" variant="title" align="center" maxFontSizeMultiplier={1.4}>
              {item.name}
            </AppText>
            {description !== '' && (
              <AppText variant="small" color="textSecondary" align="center">
                {description}
              </AppText>
            )}
          </View>
        </View>
        {nextItems.length > 0 && !hasCompactHeight && (
          <View aria-hidden style={styles.nextItems}>
            <AppText variant="smallStrong">Up next</AppText>
            <ItemThumbnailRow items={nextItems} />
          </View>
        )}
      </ScreenScrollView>
      {permissionSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 16, paddingBottom: 8 },
  item: { alignItems: 'center', gap: 12 },
  text: { alignSelf: 'stretch', gap: 2 },
  nextItems: { gap: 8 },
  cameraButton: { flex: 1 },
});
