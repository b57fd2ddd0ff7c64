import { useState } from 'react';

import { DEFAULT_TILE_ASPECT_RATIO, type PhotoAspectRatios } from '../domain/flat-lay/item-box';

// Records do not store a photo's dimensions. Photo files are immutable, so no entry becomes stale.
const cachedAspectRatios = new Map<string, number>();

export function cachePhotoAspectRatio(fileName: string, aspectRatio: number): void {
  if (!cachedAspectRatios.has(fileName)) cachedAspectRatios.set(fileName, aspectRatio);
}

interface PhotoMeasurements {
  aspectRatios: PhotoAspectRatios;
  /** True while a file has no cached aspect ratio and its load has not ended. */
  isMeasuring: boolean;
  /** Call it when the image of `fileName` has loaded or failed. */
  handleLoadEnd: (fileName: string) => void;
}

export function usePhotoAspectRatios(fileNames: readonly string[]): PhotoMeasurements {
  const [measuredRatios, setMeasuredRatios] = useState<PhotoAspectRatios>({});
  const aspectRatios: Record<string, number> = {};
  for (const fileName of fileNames) {
    const aspectRatio = measuredRatios[fileName] ?? cachedAspectRatios.get(fileName);
    if (aspectRatio !== undefined) aspectRatios[fileName] = aspectRatio;
  }
  const pendingFileNames = fileNames.filter((fileName) => !(fileName in aspectRatios));

  function handleLoadEnd(fileName: string): void {
    if (!pendingFileNames.includes(fileName)) return;
    const aspectRatio = cachedAspectRatios.get(fileName) ?? DEFAULT_TILE_ASPECT_RATIO;
    setMeasuredRatios((ratios) => ({ ...ratios, [fileName]: aspectRatio }));
  }

  return { aspectRatios, isMeasuring: pendingFileNames.length > 0, handleLoadEnd };
}
