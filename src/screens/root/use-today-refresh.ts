import { useEffect } from 'react';
import { AppState } from 'react-native';

import { getServices, refreshToday, type AppStore } from '../../state/app-store';

const MILLISECONDS_PER_MINUTE = 60_000;

/**
 * Refreshes `todayAtom` on foreground and at the start of each minute, which covers midnight and
 * a change of the device's clock or time zone.
 */
export function useTodayRefresh(store: AppStore): void {
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;

    function refreshAndReschedule(): void {
      refreshToday(store);
      const elapsedMilliseconds =
        getServices(store).clock.getCurrentTime().getTime() % MILLISECONDS_PER_MINUTE;
      clearTimeout(timer);
      timer = setTimeout(refreshAndReschedule, MILLISECONDS_PER_MINUTE - elapsedMilliseconds);
    }

    refreshAndReschedule();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') refreshAndReschedule();
    });
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [store]);
}
