import { useStore } from 'jotai';

import type { Transition } from '../domain/wardrobe/transition';
import type { HapticEffect } from '../services/system';
import { commitTransition, type CommitResult } from './commit-transition';
import { commitWithUndo, type UndoOptions } from './commit-with-undo';
import { playHaptic } from './play-haptic';
import { showToast, type ToastContent } from './toasts';

interface AppActions {
  commitTransition: <Value>(transition: Transition<Value>) => Promise<CommitResult<Value>>;
  commitWithUndo: <Value>(
    transition: Transition<Value>,
    options: UndoOptions<Value>,
  ) => Promise<CommitResult<Value>>;
  showToast: (content: ToastContent) => void;
  playHaptic: (effect: HapticEffect) => void;
}

/** Returns the write path and user feedback, bound to the app's store. */
export function useAppActions(): AppActions {
  const store = useStore();
  return {
    commitTransition: (transition) => commitTransition(store, transition),
    commitWithUndo: (transition, options) => commitWithUndo(store, transition, options),
    showToast: (content) => showToast(store, content),
    playHaptic: (effect) => playHaptic(store, effect),
  };
}
