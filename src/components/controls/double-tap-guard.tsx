import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE } from '../theme/tokens';

/** The longest interval from the end of one tap to the start of the next in a double tap. */
export const DOUBLE_TAP_TIMEOUT_MILLISECONDS = 300;

interface TapPosition {
  left: number;
  top: number;
}

const DoubleTapGuardContext = createContext<(position: TapPosition) => void>(() => undefined);

/** Returns a function that blocks the touches around a window position for the double-tap timeout. */
export function useDoubleTapGuard(): (position: TapPosition) => void {
  return use(DoubleTapGuardContext);
}

/**
 * Covers the position of the last tap with an invisible view, so the second tap of a double tap
 * does not reach what has appeared there: a screen, a sheet, its backdrop or the next row of a list.
 * Its parent must fill the window.
 */
export function DoubleTapGuard({ children }: { children: ReactNode }): ReactNode {
  const [position, setPosition] = useState<TapPosition | null>(null);

  useEffect(() => {
    if (position === null) return undefined;
    const timer = setTimeout(() => setPosition(null), DOUBLE_TAP_TIMEOUT_MILLISECONDS);
    return () => clearTimeout(timer);
  }, [position]);

  return (
    <DoubleTapGuardContext value={setPosition}>
      {children}
      {position && <View aria-hidden collapsable={false} style={[styles.overlay, position]} />}
    </DoubleTapGuardContext>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    margin: -MIN_TOUCH_SIZE / 2,
    // On Android, Gesture Handler ignores a view without a background, and 'transparent' sets none.
    backgroundColor: '#FFFFFF00',
  },
});
