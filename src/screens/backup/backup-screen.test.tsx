import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createBackupBytes } from '../../../dev/fixtures/backup-file';
import { buildPhotos, buildPhotoWardrobe } from '../../../tests/support/backup';
import { buildItem, buildOutfit, buildWardrobe } from '../../../tests/support/builders';
import { renderApp } from '../../../tests/support/render-app';
import { enterText, pressButtons, pressControl } from '../../../tests/support/user-actions';
import { writeDeviceStateRow } from '../../storage/device-state';

let backupBytes;

beforeAll(async () => {
  const names = ['Hat', 'Scarf'];
  const outfits = [buildOutfit({ name: 'Snow day', itemIds: names })];
  backupBytes = await createBackupBytes(
    { ...buildPhotoWardrobe(names), outfits },
    buildPhotos(names),
  );
});

function renderWithCoat(initialUrl) {
  const outfits = [buildOutfit({ itemIds: ['Coat'] })];
  return renderApp({ wardrobe: { ...buildPhotoWardrobe(['Coat']), outfits }, initialUrl });
}

function renderWithUnreviewedPhoto() {
  const photos = [{ fileName: 'new.jpg', detectedColors: [] }];
  return renderApp({
    wardrobe: buildWardrobe({ items: [buildItem()] }),
    initialUrl: '/backup',
    async prepareServices({ database, photoStore }) {
      photoStore.addPhoto('new.jpg');
      await writeDeviceStateRow(await database.getConnection(), { key: 'batchPhotos' }, photos);
    },
  });
}

async function expectHeading(name) {
  expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
}

async function pickBackup(app, bytes = backupBytes) {
  app.services.fileTransfer.queueFile('backup.zip', bytes);
  await pressButtons(/^Restore a backup/, 'Choose a backup file');
}

describe('backup', () => {
  it('saves the file under a name with the date', async () => {
    const app = await renderWithCoat('/more');
    await pressButtons(/^Backup/, 'Back up now', 'Save to a folder', 'Done');
    expect(app.services.fileTransfer.savedFiles).toMatchObject([
      { name: 'wardrobe-backup-2027-01-22.zip' },
    ]);
  });

  it('shows the date of the saved backup on More', async () => {
    await renderWithCoat('/more');
    await pressButtons(/^Backup/, 'Back up now', 'Save to a folder', 'Done');
    expect(await screen.findByText('Last backup Jan 22, 2027')).toBeOnTheScreen();
  });

  it.each([
    ['Yes, it was saved', 'Last backup Jan 22, 2027'],
    ['Not yet', 'No backup yet'],
  ])('after sharing, the answer "%s" leads to "%s"', async (answer, expectedHeading) => {
    const app = await renderWithCoat('/backup');
    await pressButtons('Back up now', 'Share', answer);
    await app.restart({ initialUrl: '/backup' });
    await expectHeading(expectedHeading);
  });

  it('requests confirmation before leaving a backup whose directory picker was cancelled', async () => {
    const app = await renderWithCoat('/more');
    app.services.fileTransfer.setSaveCancelled(true);
    await pressButtons(/^Backup/, 'Back up now', 'Save to a folder', 'Back');
    await expectHeading('Discard this backup?');
  });

  it('offers a restore instead of a backup for an empty wardrobe', async () => {
    await renderApp({ wardrobe: buildWardrobe(), initialUrl: '/backup' });
    expect(await screen.findByRole('button', { name: 'Restore a backup' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Back up now' })).toBeNull();
  });

  it('names the item whose photo is missing', async () => {
    await renderWithCoat('/backup');
    await pressButtons('Back up now');
    expect(await screen.findByText(/A photo couldn't be read for Coat\./)).toBeOnTheScreen();
  });

  it('does not count a photo whose file is missing', async () => {
    await renderApp({
      wardrobe: buildPhotoWardrobe(['Coat', 'Hat']),
      initialUrl: '/backup',
      prepareServices: ({ photoStore }) => photoStore.addPhoto('Hat.jpg'),
    });
    expect(await screen.findByLabelText('1 photo')).toBeOnTheScreen();
  });

  it('warns that unreviewed photos are in no backup', async () => {
    await renderWithUnreviewedPhoto();
    expect(
      await screen.findByText("1 new photo won't be backed up until reviewed"),
    ).toBeOnTheScreen();
  });

  it('counts a photo that was reviewed while the overview was open', async () => {
    const app = await renderWithUnreviewedPhoto();
    await pressButtons('Review', 'T-shirt');
    await app.advanceTime(1000);
    await act(() => router.back());
    expect(await screen.findByLabelText('1 photo')).toBeOnTheScreen();
  });

  it('keeps the screen awake while the file is written', async () => {
    const { services } = await renderWithCoat('/backup');
    services.photoStore.readBytes = () => Promise.withResolvers().promise;
    await pressButtons('Back up now');
    expect(services.operatingSystem.isScreenKeptAwake()).toBe(true);
  });

  it('allows the screen lock after the file is written', async () => {
    const { services } = await renderWithCoat('/backup');
    await pressButtons('Back up now');
    await expectHeading('Now choose where to keep it');
    expect(services.operatingSystem.isScreenKeptAwake()).toBe(false);
  });

  it('returns to the overview after Cancel', async () => {
    const app = await renderWithCoat('/backup');
    const { promise, resolve } = Promise.withResolvers();
    app.services.photoStore.readBytes = () => promise;
    await pressButtons('Back up now', 'Cancel');
    resolve(new Uint8Array());
    await expectHeading('No backup yet');
  });

  it("keeps the Closet's prompt dismissed after a restart", async () => {
    const items = Array.from({ length: 25 }, () => buildItem());
    const app = await renderApp({ wardrobe: buildWardrobe({ items }) });
    expect(
      await screen.findByText('Your wardrobe needs a backup to reach a new phone'),
    ).toBeOnTheScreen();
    await pressButtons('Dismiss');
    await app.restart();
    expect(screen.queryByText('Your wardrobe needs a backup to reach a new phone')).toBeNull();
  });
});

describe('restore', () => {
  it('compares the backup with this phone', async () => {
    await pickBackup(await renderWithCoat('/backup'));
    expect(await screen.findByLabelText('Items: This phone 1, Backup 2')).toBeOnTheScreen();
  });

  it('shows a busy button while the picked file is copied', async () => {
    const app = await renderWithCoat('/restore');
    app.services.fileTransfer.pickFile = () => new Promise(() => undefined);
    await pressButtons('Choose a backup file');
    expect(screen.getByRole('button', { name: 'Opening the file', busy: true })).toBeOnTheScreen();
  });

  it('names the cause of a refusal', async () => {
    await pickBackup(await renderWithCoat('/backup'), backupBytes.subarray(0, -1));
    await expectHeading('This file is incomplete');
  });

  it('opens the Closet from a fresh install', async () => {
    const app = await renderApp({ wardrobe: null });
    await pickBackup(app);
    await pressButtons('Restore this backup', 'Open my closet');
    expect(await screen.findByText('Scarf')).toBeOnTheScreen();
  });

  it('opens the Closet after a load failure', async () => {
    const app = await renderApp({ prepareServices: ({ database }) => database.corruptFile() });
    await pickBackup(app);
    await pressButtons('Restore this backup', 'Replace wardrobe', 'Open my closet');
    expect(await screen.findByText('Scarf')).toBeOnTheScreen();
  });

  it('warns that an unreadable wardrobe cannot be brought back', async () => {
    await pickBackup(
      await renderApp({ prepareServices: ({ database }) => database.corruptFile() }),
    );
    await pressButtons('Restore this backup');
    expect(await screen.findByText(/can't bring back the wardrobe/)).toBeOnTheScreen();
  });

  it('clears the search of the Outfits tab', async () => {
    const app = await renderWithCoat('/outfits');
    await enterText(/^Search/, 'friday');
    await app.navigate('/backup');
    await pickBackup(app);
    await pressButtons('Restore this backup', 'Replace wardrobe', 'Open my closet');
    await pressControl('tab', 'Outfits');
    expect(await screen.findByText('Snow day')).toBeOnTheScreen();
  });

  it('updates the name field of a covered Settings screen after a revert', async () => {
    const wardrobe = buildPhotoWardrobe(['Coat'], { displayName: 'Test user' });
    const app = await renderApp({ wardrobe, initialUrl: '/backup' });
    await pickBackup(app);
    await pressButtons('Restore this backup', 'Replace wardrobe', 'Open my closet');
    await app.navigate('/settings');
    await app.navigate('/backup');
    await pressButtons('Bring it back', 'Switch wardrobes');
    await screen.findByText('Your previous wardrobe is back');
    await pressButtons('Back');
    expect(await screen.findByLabelText('Your name')).toHaveDisplayValue('Test user');
  });

  it('reverts to the replaced wardrobe', async () => {
    const app = await renderWithCoat('/backup');
    await pickBackup(app);
    await pressButtons('Restore this backup', 'Replace wardrobe', 'Open my closet');
    await app.navigate('/backup');
    await pressButtons('Bring it back', 'Switch wardrobes');
    await screen.findByText('Your previous wardrobe is back');
    expect((await app.readWardrobe()).items).toMatchObject([{ name: 'Coat' }]);
  });
});
