import type { LucideIcon } from 'lucide-react-native';
import Camera from 'lucide-react-native/icons/camera';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Images from 'lucide-react-native/icons/images';

import type { PhotoPickerControls, PhotoSource } from '../../shared/photos/use-photo-picker';

interface PhotoSourceAction {
  icon: LucideIcon;
  label: string;
  onPress: () => Promise<void>;
}

/** Returns one action for each source of a photo. `onPick` receives the stored file. */
export function createPhotoSourceActions(
  { pickPhoto, pasteCutout }: PhotoPickerControls,
  onPick: (fileName: string) => unknown,
): Record<PhotoSource | 'clipboard', PhotoSourceAction> {
  async function handleResult(fileName: string | null): Promise<void> {
    if (fileName !== null) await onPick(fileName);
  }

  return {
    camera: {
      icon: Camera,
      label: 'Take photo',
      onPress: () => pickPhoto('camera').then(handleResult),
    },
    library: {
      icon: Images,
      label: 'Choose from library',
      onPress: () => pickPhoto('library').then(handleResult),
    },
    clipboard: {
      icon: ClipboardPaste,
      label: 'Paste cut-out',
      onPress: () => pasteCutout().then(handleResult),
    },
  };
}
