import { useRef } from 'react';

export const DOUBLE_TAP_MILLISECONDS = 300;

/**
 * Returns a function that runs `action` unless it ran one in the last DOUBLE_TAP_MILLISECONDS. A
 * list needs it for deletion, where the second tap lands on the row that moved into the position.
 */
export function useDoubleTapGuard(): (action: () => Promise<unknown>) => Promise<void> {
  const isBlocked = useRef(false);
  return async (action) => {
    if (isBlocked.current) return;
    isBlocked.current = true;
    setTimeout(() => {
      isBlocked.current = false;
    }, DOUBLE_TAP_MILLISECONDS);
    await action();
  };
}
