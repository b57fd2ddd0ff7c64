import type BottomSheet from '@gorhom/bottom-sheet';
import { useEffect, useRef, type RefObject } from 'react';

const RETRY_INTERVAL_MILLISECONDS = 500;

/**
 * Returns the props that open a BottomSheet whose mount animation never starts. With Reanimated 4,
 * that is reported for a sheet that mounts while the JavaScript thread is busy, and the invisible
 * dialog would block the screen: https://github.com/gorhom/react-native-bottom-sheet/issues/2721
 */
export function useOpeningRetry(): { ref: RefObject<BottomSheet | null>; onAnimate: () => void } {
  const sheetRef = useRef<BottomSheet>(null);
  const timerRef = useRef<ReturnType<typeof setInterval>>(undefined);

  useEffect(() => {
    timerRef.current = setInterval(
      () => sheetRef.current?.snapToIndex(0),
      RETRY_INTERVAL_MILLISECONDS,
    );
    return () => clearInterval(timerRef.current);
  }, []);

  return { ref: sheetRef, onAnimate: () => clearInterval(timerRef.current) };
}
