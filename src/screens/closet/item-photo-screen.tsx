import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { AppText } from '../../components/app-text';
import { Button } from '../../components/controls/button';
import { NavigationHeader } from '../../components/layout/headers';
import { Screen, ScreenScrollView } from '../../components/layout/screen';
import type { Item } from '../../domain/items/item';
import { restoreItemPhoto, setItemPhoto } from '../../domain/items/item-photo';
import { useAppActions } from '../../state/use-app-actions';
import { NotFoundScreen } from '../shared/not-found-screen';
import { usePhotoPicker, type PhotoSource } from '../shared/photos/use-photo-picker';
import { ItemPreview } from './item-preview';
import { PhotoActions } from './photo-actions';
import { useRouteItem } from './use-route-item';

const PREVIEW_HEIGHT_FRACTIONS = { photo: 0.66, illustration: 0.5 };

export function ItemPhotoScreen(): ReactNode {
  const item = useRouteItem();
  return item ? <ItemPhoto item={item} /> : <NotFoundScreen subject="Item" />;
}

/** Each change is committed at once and can be undone. */
function ItemPhoto({ item }: { item: Item }): ReactNode {
  const { height } = useWindowDimensions();
  const { commitWithUndo } = useAppActions();
  const photoPicker = usePhotoPicker(() => ({ itemId: item.id, formValues: null }));

  async function handlePhotoChange(photoFileName: string | null): Promise<void> {
    await commitWithUndo(
      (wardrobe, context) => setItemPhoto(wardrobe, item.id, photoFileName, context),
      {
        message: photoFileName === null ? 'Photo removed' : 'Photo saved',
        undo: (wardrobe, _value, context) => restoreItemPhoto(wardrobe, item, context),
      },
    );
  }

  async function addPhoto(source: PhotoSource): Promise<void> {
    const photoFileName = await photoPicker.pickPhoto(source);
    if (photoFileName !== null) await handlePhotoChange(photoFileName);
  }

  const isEmpty = item.photoFileName === null && !photoPicker.isWritingPhoto;
  const footer = isEmpty ? (
    <>
      <Button icon={Camera} label="Take photo" onPress={() => addPhoto('camera')} />
      <Button
        icon={Images}
        label="Choose from library"
        variant="secondary"
        onPress={() => addPhoto('library')}
      />
      {photoPicker.permissionSheet}
    </>
  ) : (
    <PhotoActions
      photoFileName={item.photoFileName}
      photoPicker={photoPicker}
      onChange={handlePhotoChange}
    />
  );
  return (
    <Screen footer={footer}>
      <NavigationHeader title={item.name} />
      <ScreenScrollView>
        <ItemPreview
          item={item}
          height={height * PREVIEW_HEIGHT_FRACTIONS[isEmpty ? 'illustration' : 'photo']}
        />
        {isEmpty && (
          <AppText color="textSecondary" align="center">
            Lay it flat on a plain background, in daylight if you can.
          </AppText>
        )}
      </ScreenScrollView>
    </Screen>
  );
}
