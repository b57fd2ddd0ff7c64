import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/app-text';
import { Button } from '../../components/controls/button';
import { TextButton } from '../../components/controls/text-button';
import { NavigationHeader } from '../../components/layout/headers';
import { Screen, ScreenScrollView } from '../../components/layout/screen';
import { hasOriginalPhoto, needsCutoutReview } from '../../domain/cutouts/cutout-status';
import type { Item } from '../../domain/items/item';
import { itemsAtom } from '../../state/wardrobe-atoms';
import { NotFoundScreen } from '../shared/not-found-screen';
import { usePhotoPicker } from '../shared/photos/use-photo-picker';
import { useRouteRecord } from '../shared/use-route-record';
import { CutoutControls } from './cutouts/cutout-controls';
import { CutoutReview } from './cutouts/cutout-review';
import { ItemPreview } from './item-preview';
import { PhotoActions } from './photo-actions';
import { useItemPhotoActions } from './use-item-photo-actions';

export function ItemPhotoScreen(): ReactNode {
  const item = useRouteRecord(itemsAtom);
  return item ? <ItemPhoto item={item} /> : <NotFoundScreen subject="Item" />;
}

function ItemPhoto({ item }: { item: Item }): ReactNode {
  const photoPicker = usePhotoPicker(() => ({ itemId: item.id, formValues: null }));
  const { changePhoto, rotatePhotos } = useItemPhotoActions(item, photoPicker);
  const { pickPhoto, pasteCutout, isWritingPhoto } = photoPicker;
  const isEmpty = item.photoFileName === null && !isWritingPhoto;
  if (needsCutoutReview(item)) return <CutoutReview item={item} />;

  async function addPhoto(pendingFileName: Promise<string | null>): Promise<void> {
    const fileName = await pendingFileName;
    if (fileName !== null) await changePhoto(fileName);
  }

  const pasteButton = (
    <TextButton
      label="Paste cut-out"
      isDisabled={isWritingPhoto}
      onPress={() => addPhoto(pasteCutout())}
    />
  );
  const footer = isEmpty ? (
    <>
      <Button icon={Camera} label="Take photo" onPress={() => addPhoto(pickPhoto('camera'))} />
      <Button
        icon={Images}
        label="Choose from library"
        variant="secondary"
        onPress={() => addPhoto(pickPhoto('library'))}
      />
      {pasteButton}
      {photoPicker.permissionSheet}
      {photoPicker.pasteHelpSheet}
    </>
  ) : (
    <View>
      <PhotoActions
        photoFileName={item.photoFileName}
        photoPicker={photoPicker}
        onChange={changePhoto}
        onRotate={rotatePhotos}
      />
      {pasteButton}
    </View>
  );
  return (
    <Screen footer={footer}>
      <NavigationHeader title={item.name} />
      <ScreenScrollView contentContainerStyle={styles.content}>
        {hasOriginalPhoto(item) && <CutoutControls item={item} />}
        <ItemPreview item={item} />
        {isEmpty && (
          <AppText color="textSecondary" align="center">
            Lay it flat on a plain background,{'\n'}in daylight if you can.
          </AppText>
        )}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: 4, gap: 16 } });
