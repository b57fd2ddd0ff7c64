import type { PermissionStatus, ReminderScheduler } from '../../src/services/reminder-scheduler';

export interface FakeReminderScheduler extends ReminderScheduler {
  /** Returns the reminder's `HH:mm`, or null when none is scheduled. */
  getScheduledTime: () => string | null;
  setPermissionStatus: (status: PermissionStatus) => void;
  /** Notifies the subscribers. Without one the app is not running, so the tap launches it. */
  tapReminder: () => void;
}

export function createFakeReminderScheduler(): FakeReminderScheduler {
  const tapListeners = new Set<() => void>();
  let permissionStatus: PermissionStatus = 'granted';
  let scheduledTime: string | null = null;
  let hasLaunchTap = false;

  return {
    requestPermission: async () => permissionStatus,
    getPermissionStatus: async () => permissionStatus,
    async scheduleReminder(time) {
      scheduledTime = time;
    },
    async cancelReminder() {
      scheduledTime = null;
    },
    async consumeLaunchTap() {
      const wasTapped = hasLaunchTap;
      hasLaunchTap = false;
      return wasTapped;
    },
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      return () => {
        tapListeners.delete(listener);
      };
    },
    getScheduledTime: () => scheduledTime,
    setPermissionStatus(status) {
      permissionStatus = status;
    },
    tapReminder() {
      hasLaunchTap = tapListeners.size === 0;
      tapListeners.forEach((listener) => listener());
    },
  };
}
