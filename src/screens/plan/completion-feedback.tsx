import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';

import { Confetti } from '../../components/confetti';
import { useAppActions } from '../../state/use-app-actions';

interface CompletionFeedbackProps {
  isComplete: boolean;
  /** Changes from null when the record earns `pointCount`. */
  completedAt: string | null;
  pointCount: number;
  message: string;
}

/** Plays a toast, a haptic and confetti each time `isComplete` changes to true. */
export function CompletionFeedback({
  isComplete,
  completedAt,
  pointCount,
  message,
}: CompletionFeedbackProps): ReactNode {
  // Null until the record has been incomplete, so opening a complete record plays nothing.
  const [pendingMessage, setPendingMessage] = useState<string | null>(null);
  const nextMessage = completedAt === null ? `${message} +${pointCount} points` : message;
  if (!isComplete && pendingMessage !== nextMessage) setPendingMessage(nextMessage);

  return isComplete && pendingMessage !== null && <FeedbackEffects message={pendingMessage} />;
}

function FeedbackEffects({ message }: { message: string }): ReactNode {
  const { playHaptic, showToast } = useAppActions();
  const announceCompletion = useEffectEvent(() => {
    playHaptic('success');
    showToast({ message });
  });
  useEffect(() => announceCompletion(), []);

  return <Confetti size="large" />;
}
