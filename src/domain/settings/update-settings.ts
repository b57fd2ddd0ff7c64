import { acceptTransition, type TransitionResult } from '../wardrobe/transition';
import type { Wardrobe } from '../wardrobe/wardrobe';
import type { Settings } from './settings';

export type SettingsChanges = Partial<Omit<Settings, 'id' | 'points'>>;

export function updateSettings(wardrobe: Wardrobe, changes: SettingsChanges): TransitionResult {
  const settings = { ...wardrobe.settings, ...changes };
  return acceptTransition({
    ...wardrobe,
    settings: { ...settings, displayName: settings.displayName.trim() },
  });
}
