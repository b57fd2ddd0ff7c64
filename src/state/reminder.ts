import { atom } from 'jotai';

import { updateSettings } from '../domain/settings/update-settings';
import { getServices, type AppStore } from './app-store';
import { commitTransition } from './commit-transition';
import { enqueueDatabaseTask } from './database-queue';
import { showToast, type ToastContent } from './toasts';
import { settingsAtom } from './wardrobe-atoms';

const REMINDER_FAILURE_TOAST: ToastContent = {
  message: "Couldn't update your daily reminder. Try again in Settings.",
  tone: 'error',
};

/** The `HH:mm` at which the reminder should be scheduled, or null when it is off. */
export const activeReminderTimeAtom = atom((get) => {
  const { notificationsOn, reminderTime } = get(settingsAtom);
  return notificationsOn ? reminderTime : null;
});

/** True while the reminder is off only because the notification permission is denied. */
export const isReminderDeniedAtom = atom(false);

async function commitNotificationsOn(store: AppStore, notificationsOn: boolean): Promise<void> {
  await commitTransition(store, (wardrobe) => updateSettings(wardrobe, { notificationsOn }));
}

/** Requests the permission, and turns the setting on when it is granted. */
export async function enableReminder(store: AppStore): Promise<void> {
  try {
    const status = await getServices(store).reminderScheduler.requestPermission();
    store.set(isReminderDeniedAtom, status === 'denied');
    if (status === 'granted') await commitNotificationsOn(store, true);
  } catch {
    showToast(store, REMINDER_FAILURE_TOAST);
  }
}

/** Follows a permission change that the user made in the system settings. */
async function recheckPermission(store: AppStore): Promise<void> {
  const status = await getServices(store).reminderScheduler.getPermissionStatus();
  if (status === 'denied' && store.get(settingsAtom).notificationsOn) {
    store.set(isReminderDeniedAtom, true);
    showToast(store, {
      message: "Your daily reminder is off because notifications aren't allowed",
    });
    await commitNotificationsOn(store, false);
  } else if (status === 'granted' && store.get(isReminderDeniedAtom)) {
    store.set(isReminderDeniedAtom, false);
    await commitNotificationsOn(store, true);
  }
}

/** Makes the scheduled notification match the permission and the settings. It never rejects. */
export async function synchronizeReminder(store: AppStore): Promise<void> {
  const { reminderScheduler } = getServices(store);
  try {
    await recheckPermission(store);
    // The queue keeps an earlier schedule from finishing after a later cancellation or an erase.
    await enqueueDatabaseTask(store, () => {
      const reminderTime = store.get(activeReminderTimeAtom);
      return reminderTime === null
        ? reminderScheduler.cancelReminder()
        : reminderScheduler.scheduleReminder(reminderTime);
    });
  } catch {
    showToast(store, REMINDER_FAILURE_TOAST);
  }
}
