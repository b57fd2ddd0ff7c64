import { usePreventRemove } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { DiscardSheet, type DiscardTexts } from '../../components/overlays/discard-sheet';

interface UnsavedChangesGuard {
  /** Render it anywhere in the screen. */
  discardSheet: ReactNode;
  /** Call it after saving or deleting, immediately before navigating away. */
  disableGuard: () => void;
}

/** Asks for confirmation before the screen is left while `hasUnsavedChanges` is true. */
export function useUnsavedChangesGuard(
  hasUnsavedChanges: boolean,
  texts?: DiscardTexts,
): UnsavedChangesGuard {
  const [isDisabled, setIsDisabled] = useState(false);
  const [blockedNavigation, setBlockedNavigation] = useState<{ repeat: () => void } | null>(null);
  const disablePrevention = usePreventRemove(
    hasUnsavedChanges && !isDisabled,
    setBlockedNavigation,
  );

  function disableGuard(): void {
    setIsDisabled(true);
    disablePrevention();
  }

  function handleDiscardPress(): void {
    setIsDisabled(true);
    setBlockedNavigation(null);
    blockedNavigation?.repeat();
  }

  const discardSheet = blockedNavigation && (
    <DiscardSheet
      {...texts}
      onDiscard={handleDiscardPress}
      onClose={() => setBlockedNavigation(null)}
    />
  );
  return { discardSheet, disableGuard };
}
