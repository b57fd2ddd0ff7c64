import { useStore } from 'jotai';
import { useEffect } from 'react';
import { AppState } from 'react-native';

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
