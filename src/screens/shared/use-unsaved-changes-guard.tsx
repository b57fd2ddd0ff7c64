import { usePreventRemove } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { ConfirmationSheet } from '../../components/overlays/confirmation-sheet';

const DEFAULT_TEXTS = {
  title: 'Discard changes?',
  message: "What you entered here hasn't been saved.",
  cancelLabel: 'Keep editing',
};

interface UnsavedChangesGuard {
  /** Render it anywhere in the screen. */
  discardSheet: ReactNode;
  /** Call it after saving or deleting, immediately before navigating away. */
  disableGuard: () => void;
}

/** Asks for confirmation before the screen is left while `hasUnsavedChanges` is true. */
export function useUnsavedChangesGuard(
  hasUnsavedChanges: boolean,
  texts = DEFAULT_TEXTS,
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
    <ConfirmationSheet
      {...texts}
      actions={[{ label: 'Discard', variant: 'destructive', onPress: handleDiscardPress }]}
      onClose={() => setBlockedNavigation(null)}
    />
  );
  return { discardSheet, disableGuard };
}
