import { useAtomValue } from 'jotai';
import { useEffect, useState } from 'react';

import { removeMissingPhotos } from '../../domain/backup/missing-photos';
import { countPhotos } from '../../domain/items/photo-files';
import type { Wardrobe } from '../../domain/wardrobe/wardrobe';
import { useServices } from '../../services/services';
import { loadCountAtom } from '../../state/app-store';
import { wardrobeAtom } from '../../state/wardrobe-atoms';

/** Returns the wardrobe for display. It has every photo until the photo files have been listed. */
export function useWardrobeWithoutMissingPhotos(): Wardrobe {
  const { photoStore } = useServices();
  const wardrobe = useAtomValue(wardrobeAtom);
  const loadCount = useAtomValue(loadCountAtom);
  // A restore or a new photo outdates the listing. Other commits, such as of a cut-out, do not.
  const cacheKey = `${loadCount}:${countPhotos(wardrobe.items)}`;
  const [listing, setListing] = useState<{ cacheKey: string; fileNames: string[] }>();

  useEffect(() => {
    photoStore.listFileNames().then(
      (fileNames) => setListing({ cacheKey, fileNames }),
      () => undefined,
    );
  }, [photoStore, cacheKey]);

  return listing?.cacheKey === cacheKey
    ? removeMissingPhotos(wardrobe, listing.fileNames)
    : wardrobe;
}
