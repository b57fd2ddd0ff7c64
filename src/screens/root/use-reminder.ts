import { useNavigation, useRouter } from 'expo-router';
import { useStore } from 'jotai';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../../services/services';
import { activeReminderTimeAtom, synchronizeReminder } from '../../state/reminder';

/**
 * Schedules the reminder at launch, on each change of its settings, and on each foreground, because
 * Android does not follow a change of time zone.
 */
export function useReminderSchedule(): void {
  const store = useStore();
  useEffect(() => {
    const updateSchedule = (): void => void synchronizeReminder(store);
    updateSchedule();
    const unsubscribe = store.sub(activeReminderTimeAtom, updateSchedule);
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') updateSchedule();
    });
    return () => {
      unsubscribe();
      subscription.remove();
    };
  }, [store]);
}

/** Opens today's wear log when the reminder is tapped while the app runs. */
export function useReminderTaps(): void {
  const { reminderScheduler } = useServices();
  const router = useRouter();
  const navigation = useNavigation();
  const handleTap = useEffectEvent(() => {
    // The restore screen covers this stack, and must stay in front while it replaces the wardrobe.
    if (navigation.isFocused()) router.navigate('/wear/log');
  });
  useEffect(() => reminderScheduler.subscribeToTaps(() => handleTap()), [reminderScheduler]);
}
