import { useStore } from 'jotai';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { startCutoutQueue } from '../../state/cutouts/cutout-queue';

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** The iOS app switcher terminates an `inactive` app, which must not count as a crash. */
function isAppInForeground(): boolean {
  return AppState.currentState !== 'background' && AppState.currentState !== 'inactive';
}

/** Runs the cut-out queue while the app is in the foreground. */
export function useCutoutQueue(): void {
  const store = useStore();
  const isInForeground = useSyncExternalStore(subscribeToAppState, isAppInForeground);
  useEffect(() => (isInForeground ? startCutoutQueue(store) : undefined), [store, isInForeground]);
}
