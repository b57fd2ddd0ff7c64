import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';

import { EmptyState } from '../../../components/layout/empty-state';
import { NavigationHeader } from '../../../components/layout/navigation-header';
import { Screen, ScreenScrollView } from '../../../components/layout/screen';
import type { PhotoSource } from '../../shared/photos/use-photo-picker';
import { PhotoStackArtwork } from '../photo-stack-artwork';
import { ImportFailureBanner } from './import-failure-banner';
import { MAX_PICK_COUNT } from './use-batch-picker';

interface BatchStartProps {
  headerButton: ReactNode;
  onPick: (source: PhotoSource) => unknown;
}

/** The photo batch without any photo. */
export function BatchStart({ headerButton, onPick }: BatchStartProps): ReactNode {
  return (
    <Screen>
      <NavigationHeader title="Add from photos" backButton="close">
        {headerButton}
      </NavigationHeader>
      <ScreenScrollView>
        <ImportFailureBanner />
        <EmptyState
          artwork={<PhotoStackArtwork />}
          title="One photo, one item"
          message={`Choose up to ${MAX_PICK_COUNT} at a time, or keep taking photos until you close the camera.`}
          action={{ icon: Images, label: 'Choose from library', onPress: () => onPick('library') }}
          secondaryAction={{ icon: Camera, label: 'Take photos', onPress: () => onPick('camera') }}
        />
      </ScreenScrollView>
    </Screen>
  );
}
