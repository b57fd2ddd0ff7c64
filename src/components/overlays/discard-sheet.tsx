import type { ReactNode } from 'react';

import { ConfirmationSheet } from './confirmation-sheet';

export interface DiscardTexts {
  title?: string;
  message?: string;
  cancelLabel?: string;
}

interface DiscardSheetProps extends DiscardTexts {
  onDiscard: () => unknown;
  onClose: () => void;
}

/** Requests confirmation before unsaved input is discarded. */
export function DiscardSheet({
  title = 'Discard changes?',
  message = "What you entered here hasn't been saved.",
  cancelLabel = 'Keep editing',
  onDiscard,
  onClose,
}: DiscardSheetProps): ReactNode {
  return (
    <ConfirmationSheet
      title={title}
      message={message}
      actions={[{ label: 'Discard', variant: 'destructive', onPress: onDiscard }]}
      cancelLabel={cancelLabel}
      onClose={onClose}
    />
  );
}
