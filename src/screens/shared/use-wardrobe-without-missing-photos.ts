import { useAtomValue } from 'jotai';
import { useEffect, useState } from 'react';

import { removeMissingPhotos } from '../../domain/backup/missing-photos';
import type { Wardrobe } from '../../domain/wardrobe/wardrobe';
import { useServices } from '../../services/services';
import { loadCountAtom } from '../../state/app-store';
import { wardrobeAtom } from '../../state/wardrobe-atoms';

/** Returns the wardrobe for display. It has every photo until the photo files have been listed. */
export function useWardrobeWithoutMissingPhotos(): Wardrobe {
  const { photoStore } = useServices();
  const wardrobe = useAtomValue(wardrobeAtom);
  const loadCount = useAtomValue(loadCountAtom);
  const [listing, setListing] = useState<{ loadCount: number; fileNames: string[] }>();

  useEffect(() => {
    photoStore.listFileNames().then(
      (fileNames) => setListing({ loadCount, fileNames }),
      () => undefined,
    );
  }, [photoStore, loadCount]);

  return listing?.loadCount === loadCount
    ? removeMissingPhotos(wardrobe, listing.fileNames)
    : wardrobe;
}
