import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/app-text';
import { Button } from '../../../components/controls/button';
import { TextButton } from '../../../components/controls/text-button';
import { NavigationHeader } from '../../../components/layout/navigation-header';
import { Screen, ScreenScrollView } from '../../../components/layout/screen';
import { hasOriginalPhoto, needsCutoutReview } from '../../../domain/cutouts/cutout-status';
import type { Item } from '../../../domain/items/item';
import { itemsAtom } from '../../../state/wardrobe-atoms';
import { NotFoundScreen } from '../../shared/not-found-screen';
import { usePhotoPicker } from '../../shared/photos/use-photo-picker';
import { useRouteRecord } from '../../shared/use-route-record';
import { CutoutControls } from '../cutouts/cutout-controls';
import { CutoutReview } from '../cutouts/cutout-review';
import { ItemPreview } from './item-preview';
import { PhotoActions } from './photo-actions';
import { createPhotoSourceActions } from './photo-source-actions';
import { useItemPhotoActions } from './use-item-photo-actions';
import { useMissingPhoto } from './use-missing-photo';

export function ItemPhotoScreen(): ReactNode {
  const item = useRouteRecord(itemsAtom);
  return item ? <ItemPhoto item={item} /> : <NotFoundScreen subject="Item" />;
}

function ItemPhoto({ item }: { item: Item }): ReactNode {
  const photoPicker = usePhotoPicker(() => ({ itemId: item.id, formValues: null }));
  const { changePhoto, rotatePhotos } = useItemPhotoActions(item, photoPicker);
  const { isPhotoMissing, onLoadError } = useMissingPhoto(item.photoFileName);
  if (needsCutoutReview(item)) return <CutoutReview item={item} />;

  const { camera, library, clipboard } = createPhotoSourceActions(photoPicker, changePhoto);
  const hasPhoto = item.photoFileName !== null;
  const isEmpty = !hasPhoto && !photoPicker.isWritingPhoto;
  const footer = isEmpty ? (
    <>
      <Button {...camera} />
      <Button {...library} variant="secondary" />
      <TextButton label={clipboard.label} onPress={clipboard.onPress} />
    </>
  ) : (
    <>
      {hasOriginalPhoto(item) && <CutoutControls item={item} isPhotoMissing={isPhotoMissing} />}
      <PhotoActions
        hasPhoto={hasPhoto}
        isPhotoMissing={isPhotoMissing}
        photoPicker={photoPicker}
        onChange={changePhoto}
        onRotate={rotatePhotos}
      />
    </>
  );
  return (
    <Screen footer={footer}>
      <NavigationHeader title={item.name} />
      <ScreenScrollView contentContainerStyle={styles.content}>
        <ItemPreview item={item} isPhotoMissing={isPhotoMissing} onLoadError={onLoadError} />
        {isEmpty && (
          <AppText variant="small" color="textSecondary" align="center">
            Lay it flat on a plain surface, in daylight.
          </AppText>
        )}
      </ScreenScrollView>
      {photoPicker.permissionSheet}
      {photoPicker.pasteHelpSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: 4, gap: 16 } });
