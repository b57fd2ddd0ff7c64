import { buildWardrobe } from '../../tests/support/builders';
import { createSeededServices, loadStore } from '../../tests/support/load-store';
import { enableReminder, isReminderDeniedAtom, synchronizeReminder } from './reminder';
import { toastsAtom } from './toasts';
import { settingsAtom } from './wardrobe-atoms';

async function loadReminderStore(settings, permissionStatus = 'granted') {
  const services = await createSeededServices(buildWardrobe({ settings }));
  services.reminderScheduler.setPermissionStatus(permissionStatus);
  return { store: await loadStore(services), scheduler: services.reminderScheduler };
}

it('schedules reminderTime while notificationsOn is true', async () => {
  const { store, scheduler } = await loadReminderStore({
    notificationsOn: true,
    reminderTime: '07:30',
  });
  await synchronizeReminder(store);
  expect(scheduler.getScheduledTime()).toBe('07:30');
});

it('cancels a scheduled reminder while notificationsOn is false', async () => {
  const { store, scheduler } = await loadReminderStore({ notificationsOn: false });
  await scheduler.scheduleReminder('07:30');
  await synchronizeReminder(store);
  expect(scheduler.getScheduledTime()).toBeNull();
});

describe('after the permission is revoked', () => {
  let store;
  let scheduler;

  beforeEach(async () => {
    ({ store, scheduler } = await loadReminderStore({ notificationsOn: true }));
    await synchronizeReminder(store);
    scheduler.setPermissionStatus('denied');
    await synchronizeReminder(store);
  });

  it('sets notificationsOn to false', () => {
    expect(store.get(settingsAtom).notificationsOn).toBe(false);
  });

  it('reports the denial', () => {
    expect(store.get(isReminderDeniedAtom)).toBe(true);
  });

  it('cancels the reminder', () => {
    expect(scheduler.getScheduledTime()).toBeNull();
  });
});

it('reports no denial to a user who never enabled the reminder', async () => {
  const { store } = await loadReminderStore({ notificationsOn: false }, 'denied');
  await synchronizeReminder(store);
  expect(store.get(isReminderDeniedAtom)).toBe(false);
  expect(store.get(toastsAtom)).toEqual([]);
});

it('completes a denied request once the permission is granted', async () => {
  const { store, scheduler } = await loadReminderStore({ notificationsOn: false }, 'denied');
  await enableReminder(store);
  scheduler.setPermissionStatus('granted');
  await synchronizeReminder(store);
  expect(store.get(isReminderDeniedAtom)).toBe(false);
  expect(scheduler.getScheduledTime()).toBe('20:00');
});

it('shows an error toast when scheduling rejects', async () => {
  const { store, scheduler } = await loadReminderStore({ notificationsOn: true });
  jest.spyOn(scheduler, 'scheduleReminder').mockRejectedValue(new Error('Scheduling failed'));
  await synchronizeReminder(store);
  expect(store.get(toastsAtom)).toMatchObject([
    { message: "Couldn't update your daily reminder. Try again in Settings." },
  ]);
});
