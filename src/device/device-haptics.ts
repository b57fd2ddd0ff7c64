import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

import type { HapticEffect, Haptics } from '../services/system';

const EFFECT_PLAYERS: Record<HapticEffect, () => Promise<void>> = {
  selection: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
};

export const deviceHaptics: Haptics = {
  playEffect(effect) {
    // A device without a vibrator rejects, and the action that it accompanies has still succeeded.
    EFFECT_PLAYERS[effect]().catch(() => undefined);
  },
};
