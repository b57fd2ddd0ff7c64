import { useNavigation } from 'expo-router';
import { useStore } from 'jotai';
import { useState, type ReactNode } from 'react';

import { failedPhotoCountAtom, importBatchPhotos, runBatchPick } from '../../../state/photo-batch';
import { usePhotoPicker, type PhotoSource } from '../../shared/photos/use-photo-picker';

export const MAX_PICK_COUNT = 50;

interface BatchPicker {
  /** Opens the library once, or the camera repeatedly until the user closes it. */
  pickPhotos: (source: PhotoSource) => Promise<void>;
  /** Includes the time in which the system copies the picked photos. */
  isPicking: boolean;
  permissionSheet: ReactNode;
}

export function useBatchPicker(): BatchPicker {
  const store = useStore();
  const navigation = useNavigation();
  const { pickSourceUris, permissionSheet } = usePhotoPicker();
  const [isPicking, setIsPicking] = useState(false);

  async function pickAndImport(source: PhotoSource): Promise<number> {
    setIsPicking(true);
    const sourceUris = await runBatchPick(store, () => pickSourceUris(source, MAX_PICK_COUNT));
    setIsPicking(false);
    await importBatchPhotos(store, sourceUris);
    return sourceUris.length;
  }

  async function pickPhotos(source: PhotoSource): Promise<void> {
    store.set(failedPhotoCountAtom, 0);
    let shouldPick = true;
    while (shouldPick) {
      // The camera reopens only after its photo is stored, so a failure is seen at once.
      const pickedCount = await pickAndImport(source);
      const isStored = pickedCount > 0 && store.get(failedPhotoCountAtom) === 0;
      shouldPick = source === 'camera' && isStored && navigation.isFocused();
    }
  }

  return { pickPhotos, isPicking, permissionSheet };
}
