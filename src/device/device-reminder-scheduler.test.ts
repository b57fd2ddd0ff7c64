import {
  notificationState,
  resetNotifications,
  tapNotification,
} from '../../tests/support/expo-mocks/notifications';
import { deviceReminderScheduler as scheduler } from './device-reminder-scheduler';

jest.mock('expo-notifications', () =>
  jest.requireActual('../../tests/support/expo-mocks/notifications'),
);

beforeEach(resetNotifications);

function listTriggers() {
  return [...notificationState.scheduledRequests.values()].map((request) => request.trigger);
}

it.each([
  [true, 'granted'],
  [false, 'denied'],
])(
  'with isPromptAccepted %s, reports the permission as %s',
  async (isPromptAccepted, expectedStatus) => {
    notificationState.isPromptAccepted = isPromptAccepted;
    expect(await scheduler.requestPermission()).toBe(expectedStatus);
  },
);

it('reports a permission that was revoked in the system settings', async () => {
  await scheduler.requestPermission();
  notificationState.isGranted = false;
  expect(await scheduler.getPermissionStatus()).toBe('denied');
});

it('keeps one daily trigger, at the time that was scheduled last', async () => {
  await scheduler.scheduleReminder('20:00');
  await scheduler.scheduleReminder('08:05');
  expect(listTriggers()).toEqual([
    { type: 'daily', channelId: 'daily-reminder', hour: 8, minute: 5 },
  ]);
});

it('cancels the reminder', async () => {
  await scheduler.scheduleReminder('20:00');
  await scheduler.cancelReminder();
  expect(listTriggers()).toEqual([]);
});

it('reports a launch tap once', async () => {
  tapNotification();
  expect([await scheduler.consumeLaunchTap(), await scheduler.consumeLaunchTap()]).toEqual([
    true,
    false,
  ]);
});

it('calls a tap listener until it unsubscribes', () => {
  const listener = jest.fn();
  const unsubscribe = scheduler.subscribeToTaps(listener);
  tapNotification();
  unsubscribe();
  tapNotification();
  expect(listener).toHaveBeenCalledTimes(1);
});

it('does not report a tap that a listener received as a launch tap', async () => {
  scheduler.subscribeToTaps(jest.fn());
  tapNotification();
  expect(await scheduler.consumeLaunchTap()).toBe(false);
});
