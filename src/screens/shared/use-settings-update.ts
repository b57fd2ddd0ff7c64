import { updateSettings, type SettingsChanges } from '../../domain/settings/update-settings';
import type { CommitResult } from '../../state/commit-transition';
import { useAppActions } from '../../state/use-app-actions';

/** Returns a function that commits `changes` to the settings. */
export function useSettingsUpdate(): (changes: SettingsChanges) => Promise<CommitResult> {
  const { commitTransition } = useAppActions();
  return (changes) => commitTransition((wardrobe) => updateSettings(wardrobe, changes));
}
