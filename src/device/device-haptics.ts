import {
  AndroidHaptics,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

import type { HapticEffect, Haptics } from '../services/system';

/** On Android, `selectionAsync` runs the vibrator instead of the system's touch feedback. */
function playSelectionEffect(): Promise<void> {
  return Platform.OS === 'android'
    ? performAndroidHapticsAsync(AndroidHaptics.Clock_Tick)
    : selectionAsync();
}

const EFFECT_PLAYERS: Record<HapticEffect, () => Promise<void>> = {
  selection: playSelectionEffect,
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
};

export const deviceHaptics: Haptics = {
  playEffect(effect) {
    // A device without a vibrator rejects, and the action that it accompanies has still succeeded.
    EFFECT_PLAYERS[effect]().catch(() => undefined);
  },
};
