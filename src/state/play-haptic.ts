import type { HapticEffect } from '../services/system';
import { getServices, type AppStore } from './app-store';
import { settingsAtom } from './wardrobe-atoms';

/** Plays `effect` unless the haptics setting is off. */
export function playHaptic(store: AppStore, effect: HapticEffect): void {
  if (store.get(settingsAtom).haptics) getServices(store).haptics.playEffect(effect);
}
