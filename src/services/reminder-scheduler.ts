export type PermissionStatus = 'granted' | 'denied';

export interface ReminderScheduler {
  /** Shows the system prompt when the user has not answered it yet. */
  requestPermission: () => Promise<PermissionStatus>;
  getPermissionStatus: () => Promise<PermissionStatus>;
  /** Replaces the daily reminder. `time` is local `HH:mm`. */
  scheduleReminder: (time: string) => Promise<void>;
  cancelReminder: () => Promise<void>;
  /** Returns true, once, when a tap on the reminder launched the app. */
  consumeLaunchTap: () => Promise<boolean>;
  /** Calls `listener` for each tap while the app runs, and returns the unsubscribe function. */
  subscribeToTaps: (listener: () => void) => () => void;
}
