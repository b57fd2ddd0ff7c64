import { atom } from 'jotai';

import type { Achievement } from '../domain/rewards/achievements';
import type { AppStore } from './app-store';
import { playHaptic } from './play-haptic';

export interface ToastContent {
  message: string;
  tone?: 'neutral' | 'error';
  action?: { label: string; onPress: () => unknown };
}

export interface Toast extends ToastContent {
  id: number;
}

const lastToastIdAtom = atom(0);

export const toastsAtom = atom<readonly Toast[]>([]);

/** Extra distance below the toasts, in points, for a tab that has buttons above the tab bar. */
export const toastClearanceAtom = atom(0);

/** The screen edge for toasts. A screen whose lower half is all controls sets `top`. */
export const toastEdgeAtom = atom<'top' | 'bottom'>('bottom');

/** The achievements in the visible unlock toast; empty when there is none. */
export const unlockToastAtom = atom<readonly Achievement[]>([]);

/** Keeps one toast with an action and one without, so a message never displaces an undo. */
export function showToast(store: AppStore, content: ToastContent): void {
  const id = store.get(lastToastIdAtom) + 1;
  const keptToasts = content.action ? [] : store.get(toastsAtom).filter((toast) => toast.action);
  store.set(lastToastIdAtom, id);
  store.set(toastsAtom, [{ ...content, id }, ...keptToasts]);
  if (content.tone === 'error') playHaptic(store, 'warning');
}

export function dismissToast(store: AppStore, toastId: number): void {
  store.set(toastsAtom, (toasts) => toasts.filter((toast) => toast.id !== toastId));
}

export function dismissAllToasts(store: AppStore): void {
  store.set(toastsAtom, []);
  store.set(unlockToastAtom, []);
}
