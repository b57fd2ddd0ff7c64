import { act, screen, waitFor } from '@testing-library/react-native';

import { createGarmentPixels } from '../../../dev/fakes/fake-image';
import { buildItem, buildWardrobe, TEST_NOW } from '../../../tests/support/builders';
import { renderApp } from '../../../tests/support/render-app';
import { enterText, pressButtons, pressControl } from '../../../tests/support/user-actions';
import { replaceStoredWardrobe } from '../../storage/backup/replace-wardrobe';
import { readRecordRows } from '../../storage/record-rows';

function renderSettings(wardrobeFields) {
  return renderApp({ wardrobe: buildWardrobe(wardrobeFields), initialUrl: '/settings' });
}

it('stores each setting without a save button', async () => {
  const app = await renderSettings();
  await enterText('Your name', 'Test user');
  await pressControl('radio', 'Fast');
  await pressControl('switch', 'Haptics');
  await pressControl('radio', 'Southern');
  await screen.findByText("Sets the season. It's summer now.");
  expect((await app.readWardrobe()).settings).toMatchObject({
    displayName: 'Test user',
    animationSpeed: 'fast',
    haptics: false,
    hemisphere: 'southern',
  });
});

it('applies the theme to the system bars at once', async () => {
  const app = await renderSettings();
  await pressControl('radio', 'Dark');
  await screen.findByRole('radio', { name: 'Dark', checked: true });
  expect(app.services.operatingSystem.getAppliedTheme()).toEqual({
    preference: 'dark',
    isDark: true,
    backgroundColor: '#131312',
  });
});

it('selects a currency found by its country', async () => {
  await renderSettings();
  await pressButtons(/^Currency/);
  await enterText('Search currency or country', 'sweden');
  await pressControl('radio', 'SEK, Swedish Krona');
  expect(await screen.findByRole('button', { name: 'Currency, SEK' })).toBeOnTheScreen();
});

it('clears the excluded pairs with undo', async () => {
  await renderSettings({
    items: [buildItem({ id: 'shirt' }), buildItem({ id: 'skirt' })],
    excludedItemPairs: [{ id: 'pair', itemIds: ['shirt', 'skirt'] }],
  });
  await pressButtons(/^Clear "Not this pair"/);
  await screen.findByText('Cleared 1 pair');
  expect(screen.queryByText('Ideas keep 1 pair apart')).toBeNull();
  await pressButtons('Undo');
  expect(await screen.findByText('Ideas keep 1 pair apart')).toBeOnTheScreen();
});

it('returns to Settings after a replay of the tutorial', async () => {
  const app = await renderSettings();
  await pressButtons('Replay tutorial', 'Next', 'Next', 'Next', 'Next', 'Done');
  expect(app.getPathname()).toBe('/settings');
});

describe('erase screen', () => {
  it('warns that the previous wardrobe is in no backup', async () => {
    await renderApp({
      wardrobe: buildWardrobe({ items: [buildItem()] }),
      initialUrl: '/settings/erase',
      async prepareServices({ database }) {
        const connection = await database.getConnection();
        const rows = await readRecordRows(connection);
        await replaceStoredWardrobe(connection, { rows, backupStatus: null }, TEST_NOW);
      },
    });
    expect(
      await screen.findByText(/previous wardrobe, with 1 item, is erased too/),
    ).toBeOnTheScreen();
  });

  it('reports a current backup after "Back up first"', async () => {
    await renderSettings({ items: [buildItem()] });
    await pressButtons(
      'Erase all data',
      'Back up first',
      'Back up now',
      'Save to a folder',
      'Done',
    );
    expect(
      await screen.findByText('Nothing has changed since your last backup.'),
    ).toBeOnTheScreen();
  });

  it('offers no backup of an empty wardrobe', async () => {
    await renderApp({ initialUrl: '/settings/erase' });
    await screen.findByRole('heading', { name: 'Erase all data?' });
    expect(screen.queryByText('Back up first')).toBeNull();
  });
});

describe('daily reminder', () => {
  it('schedules the selected time', async () => {
    const { services } = await renderSettings();
    await pressControl('switch', /^Daily reminder/);
    await pressButtons('Reminder time, 8:00 PM');
    for (const name of ['AM', 'Hour 7', 'Minute 45']) await pressControl('radio', name);
    await pressButtons('Remind me at 7:45 AM');
    await waitFor(() => expect(services.reminderScheduler.getScheduledTime()).toBe('07:45'));
  });

  it('turns on when a time is set', async () => {
    const { services } = await renderSettings();
    await pressButtons('Reminder time', 'Remind me at 8:00 PM');
    await waitFor(() => expect(services.reminderScheduler.getScheduledTime()).toBe('20:00'));
  });

  it('stays off when the permission is denied', async () => {
    const { services } = await renderSettings();
    services.reminderScheduler.setPermissionStatus('denied');
    await pressControl('switch', /^Daily reminder/);
    await screen.findByRole('button', { name: 'Open settings' });
    expect(screen.getByRole('switch', { name: /^Daily reminder/ })).not.toBeChecked();
  });

  it('links to the system settings when the permission is denied', async () => {
    const { services } = await renderSettings();
    services.reminderScheduler.setPermissionStatus('denied');
    await pressControl('switch', /^Daily reminder/);
    await pressButtons('Open settings');
    expect(services.operatingSystem.getAppSettingsOpenCount()).toBe(1);
  });

  it('reschedules on foreground', async () => {
    const app = await renderApp({
      wardrobe: buildWardrobe({ settings: { notificationsOn: true } }),
    });
    await app.services.reminderScheduler.cancelReminder();
    await app.setAppState('active');
    await waitFor(() => expect(app.services.reminderScheduler.getScheduledTime()).toBe('20:00'));
  });

  it('opens the wear log on a tap while the app runs', async () => {
    const app = await renderApp();
    await act(() => app.services.reminderScheduler.tapReminder());
    expect(app.getPathname()).toBe('/wear/log');
  });

  it('returns an open wear log to today on a tap', async () => {
    const app = await renderApp({ initialUrl: '/wear/log' });
    await pressButtons('Previous day');
    await screen.findByText('Yesterday');
    await act(() => app.services.reminderScheduler.tapReminder());
    expect(await screen.findByText('Today')).toBeOnTheScreen();
  });

  it('ignores a tap while the restore screen is open', async () => {
    const app = await renderApp();
    await app.navigate('/restore');
    await act(() => app.services.reminderScheduler.tapReminder());
    expect(app.getPathname()).toBe('/restore');
  });

  it('opens the wear log when a tap launches the app', async () => {
    const app = await renderApp({
      prepareServices: ({ reminderScheduler }) => reminderScheduler.tapReminder(),
    });
    await waitFor(() => expect(app.getPathname()).toBe('/wear/log'));
  });

  it('has lower precedence at launch than an interrupted photo pick', async () => {
    const app = await renderApp({
      prepareServices({ reminderScheduler, photoPicker }) {
        reminderScheduler.tapReminder();
        photoPicker.setPendingPhotos([createGarmentPixels()]);
      },
    });
    await app.advanceTime(1000);
    expect(app.getPathname()).toBe('/items/new');
  });
});
