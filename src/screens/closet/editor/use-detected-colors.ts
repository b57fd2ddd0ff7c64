import { useStore } from 'jotai';
import { useEffect, useEffectEvent, useState } from 'react';

import type { ColorKey } from '../../../domain/colors/palette';
import { detectPhotoColors } from '../../../state/detect-photo-colors';

/** Detects the colors of `fileName`, and calls `onDetect` once with the best one. */
export function useDetectedColors(
  fileName: string | null,
  onDetect: (colorKey: ColorKey) => void,
): ColorKey[] {
  const store = useStore();
  const [detection, setDetection] = useState<{ fileName: string; colorKeys: ColorKey[] }>();
  const handleDetection = useEffectEvent(onDetect);

  useEffect(() => {
    if (fileName === null) return undefined;
    let isCurrent = true;
    void detectPhotoColors(store, fileName).then((colorKeys) => {
      if (!isCurrent) return;
      setDetection({ fileName, colorKeys });
      if (colorKeys[0]) handleDetection(colorKeys[0]);
    });
    return () => {
      isCurrent = false;
    };
  }, [store, fileName]);

  return detection?.fileName === fileName ? detection.colorKeys : [];
}
