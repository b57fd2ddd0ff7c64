import { useEffect, useState } from 'react';

import { DEFAULT_TILE_ASPECT_RATIO, type PhotoAspectRatios } from '../domain/flat-lay/item-box';

/** A file can report no event: `ItemImage` does not retry one that failed earlier. */
const MEASUREMENT_TIMEOUT_MILLISECONDS = 500;

// Records do not store a photo's dimensions. Photo files are immutable, so no entry becomes stale.
const cachedAspectRatios = new Map<string, number>();

export function cachePhotoAspectRatio(fileName: string, aspectRatio: number): void {
  if (!cachedAspectRatios.has(fileName)) cachedAspectRatios.set(fileName, aspectRatio);
}

interface PhotoMeasurements {
  aspectRatios: PhotoAspectRatios;
  /** True until each file has an aspect ratio or has failed, or the timeout has elapsed. */
  isMeasuring: boolean;
  /** Call it when the image of `fileName` has loaded or failed. */
  handleLoadEnd: (fileName: string) => void;
}

export function usePhotoAspectRatios(fileNames: readonly string[]): PhotoMeasurements {
  const [measuredRatios, setMeasuredRatios] = useState<PhotoAspectRatios>({});
  const [timedOutKey, setTimedOutKey] = useState<string | null>(null);
  const aspectRatios: Record<string, number> = {};
  for (const fileName of fileNames) {
    const aspectRatio = measuredRatios[fileName] ?? cachedAspectRatios.get(fileName);
    if (aspectRatio !== undefined) aspectRatios[fileName] = aspectRatio;
  }
  const pendingFileNames = fileNames.filter((fileName) => !(fileName in aspectRatios));
  // A recycled cell receives other `fileNames`, which start their own timeout.
  const fileNamesKey = fileNames.join();
  const isMeasuring = pendingFileNames.length > 0 && timedOutKey !== fileNamesKey;

  useEffect(() => {
    if (!isMeasuring) return;
    const timer = setTimeout(() => setTimedOutKey(fileNamesKey), MEASUREMENT_TIMEOUT_MILLISECONDS);
    return () => clearTimeout(timer);
  }, [isMeasuring, fileNamesKey]);

  function handleLoadEnd(fileName: string): void {
    if (!pendingFileNames.includes(fileName)) return;
    const aspectRatio = cachedAspectRatios.get(fileName) ?? DEFAULT_TILE_ASPECT_RATIO;
    setMeasuredRatios((ratios) => ({ ...ratios, [fileName]: aspectRatio }));
  }

  return { aspectRatios, isMeasuring, handleLoadEnd };
}
