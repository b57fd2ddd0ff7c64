import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { PermissionStatus, ReminderScheduler } from '../services/reminder-scheduler';

/** Scheduling under an identifier that is in use replaces that notification. */
const REMINDER_IDENTIFIER = 'daily-wear-reminder';
const CHANNEL_ID = 'daily-reminder';

/** Android 13 shows its permission prompt only once a channel exists. */
async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Daily reminder',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

function convertPermission({ granted }: { granted: boolean }): PermissionStatus {
  return granted ? 'granted' : 'denied';
}

/** The reminder is the app's only notification, so every response is a tap on it. */
export const deviceReminderScheduler: ReminderScheduler = {
  async requestPermission() {
    await createChannel();
    return convertPermission(
      await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }),
    );
  },
  getPermissionStatus: async () => convertPermission(await Notifications.getPermissionsAsync()),
  async scheduleReminder(time) {
    await createChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: REMINDER_IDENTIFIER,
      content: { title: 'Log what you wore', body: "Add today's outfit. It takes a few seconds." },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DAILY,
        channelId: CHANNEL_ID,
        hour: Number(time.slice(0, 2)),
        minute: Number(time.slice(3, 5)),
      },
    });
  },
  async cancelReminder() {
    await Notifications.cancelScheduledNotificationAsync(REMINDER_IDENTIFIER);
    await Notifications.dismissAllNotificationsAsync();
  },
  async consumeLaunchTap() {
    const response = Notifications.getLastNotificationResponse();
    Notifications.clearLastNotificationResponse();
    return Boolean(response);
  },
  subscribeToTaps(listener) {
    const subscription = Notifications.addNotificationResponseReceivedListener(() => {
      // Otherwise a later `consumeLaunchTap` would report this tap again.
      Notifications.clearLastNotificationResponse();
      listener();
    });
    return () => subscription.remove();
  },
};
