import { unzipSync } from 'fflate';

import {
  buildPhotos,
  buildPhotoWardrobe,
  createServicesWithPhotos,
  exportBackupBytes,
} from '../../tests/support/backup';
import { buildItem, buildWardrobe, TEST_NOW } from '../../tests/support/builders';
import { createSeededServices, loadStore } from '../../tests/support/load-store';
import { updateSettings } from '../domain/settings/update-settings';
import { upsertRecordRows } from '../storage/record-rows';
import { backupStatusAtom, recordSavedBackup } from './backup-status';
import { commitTransition } from './commit-transition';
import { createBackup } from './create-backup';

let services;
let store;

beforeEach(async () => {
  const names = ['Coat', 'Scarf'];
  services = await createServicesWithPhotos(buildPhotoWardrobe(names), buildPhotos(names));
  store = await loadStore(services);
});

function commitDisplayName(displayName) {
  return commitTransition(store, (wardrobe) => updateSettings(wardrobe, { displayName }));
}

describe('createBackup', () => {
  it('completes without a missing photo and reports its item', async () => {
    await services.photoStore.deletePhoto('Coat.jpg');
    expect(await createBackup(store)).toMatchObject({
      status: 'completed',
      value: { itemsWithMissingPhotos: [{ name: 'Coat' }] },
    });
  });

  it('does not report an item whose name resembles a file name', async () => {
    const wardrobe = buildWardrobe({ items: [buildItem({ name: 'IMG_0042.jpg' })] });
    const { value } = await createBackup(await loadStore(await createSeededServices(wardrobe)));
    expect(value.itemsWithMissingPhotos).toEqual([]);
  });

  it('includes the photo of an invalid record', async () => {
    await upsertRecordRows(await services.database.getConnection(), [
      { collection: 'items', id: 'Coat', json: '{"photoFileName":"Coat.jpg","na' },
    ]);
    expect(Object.keys(unzipSync(await exportBackupBytes(services)))).toContain('photos/Coat.jpg');
  });

  it('deletes the partial file after a failed write', async () => {
    services.fileTransfer.setWriteFailure(true);
    expect(await createBackup(store)).toMatchObject({ status: 'failed', refusalCause: null });
    expect(services.fileTransfer.listCachedFileNames()).toEqual([]);
  });

  it('deletes the partial file after an abort', async () => {
    const controller = new AbortController();
    const options = { signal: controller.signal, onProgress: () => controller.abort() };
    expect(await createBackup(store, options)).toEqual({ status: 'cancelled' });
    expect(services.fileTransfer.listCachedFileNames()).toEqual([]);
  });

  it('reports progress for each photo', async () => {
    const fractions = [];
    await createBackup(store, { onProgress: (fraction) => fractions.push(fraction) });
    expect(fractions).toEqual([0, 0.5, 1]);
  });
});

describe('backup status', () => {
  it('has no lastBackupAt until the file is saved', async () => {
    await createBackup(store);
    expect(store.get(backupStatusAtom).lastBackupAt).toBeNull();
  });

  it('keeps the time of the first change across later changes and a restart', async () => {
    await recordSavedBackup(store, (await createBackup(store)).value);
    services.clock.setCurrentTime('2027-02-01T08:00:00.000Z');
    await commitDisplayName('First');
    services.clock.setCurrentTime('2027-02-09T08:00:00.000Z');
    await commitDisplayName('Second');

    expect((await loadStore(services)).get(backupStatusAtom)).toMatchObject({
      lastBackupAt: TEST_NOW,
      firstChangeAt: '2027-02-01T08:00:00.000Z',
    });
  });

  it('counts a commit between creating and saving the file as a change', async () => {
    const { value } = await createBackup(store);
    await commitDisplayName('First');
    await recordSavedBackup(store, value);
    expect(store.get(backupStatusAtom).firstChangeAt).toBe(TEST_NOW);
  });
});
