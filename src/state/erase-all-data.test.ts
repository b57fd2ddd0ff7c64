import AsyncStorage from '@react-native-async-storage/async-storage';

import { createFakeServices } from '../../dev/fakes/fake-services';
import { saveWardrobe } from '../../dev/fixtures/save-wardrobe';
import { buildItem, buildWardrobe } from '../../tests/support/builders';
import { loadStore, loadStoredWardrobe } from '../../tests/support/load-store';
import { EMPTY_ITEM_FILTER } from '../domain/items/item-filter';
import { acceptTransition } from '../domain/wardrobe/transition';
import { recoveredFormValuesAtom } from './camera-draft';
import { closetFilterAtom } from './closet-filter';
import { commitWithUndo } from './commit-with-undo';
import { eraseAllData } from './erase-all-data';
import { toastsAtom } from './toasts';
import { wardrobeAtom } from './wardrobe-atoms';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const MARKER = 'confidential';
const items = Array.from({ length: 50 }, () => buildItem({ name: MARKER, photoFileName: 'a.jpg' }));

let services;
let store;

beforeEach(async () => {
  services = await createFakeServices();
  await services.database.quarantineFile();
  await saveWardrobe(
    services.database,
    buildWardrobe({ items, settings: { displayName: MARKER, points: 250 } }),
  );
  services.photoStore.addPhoto('a.jpg');
  store = await loadStore(services);
});

function isMarkerInDatabaseFile() {
  return Buffer.from(services.database.exportFiles().currentFile).includes(MARKER);
}

function deleteItemsWithUndo() {
  return commitWithUndo(store, (wardrobe) => acceptTransition({ ...wardrobe, items: [] }), {
    message: 'Deleted',
    undo: (wardrobe) => acceptTransition({ ...wardrobe, items }),
  });
}

it('resets the wardrobe in memory and after a restart', async () => {
  const expectedWardrobe = {
    items: [],
    settings: { displayName: '', points: 0, tutorialDone: false },
  };
  expect(await eraseAllData(store)).toBe('erased');
  expect(store.get(wardrobeAtom)).toMatchObject(expectedWardrobe);
  expect(await loadStoredWardrobe(services)).toMatchObject(expectedWardrobe);
});

it('leaves no text of a current, deleted, invalid, previous or draft record in the file', async () => {
  const connection = await services.database.getConnection();
  await connection.executeScript(`
    INSERT INTO records VALUES ('items', 'invalid', '${MARKER}');
    INSERT INTO previous_records VALUES ('items', 'previous', '${MARKER}');
    INSERT INTO device_state VALUES ('cameraDraft', '${MARKER}');`);
  await deleteItemsWithUndo();
  expect(isMarkerInDatabaseFile()).toBe(true);

  await eraseAllData(store);
  expect(isMarkerInDatabaseFile()).toBe(false);
});

it('deletes photos', async () => {
  await eraseAllData(store);

  expect(await services.photoStore.listFileNames()).toEqual([]);
});

it('deletes exported files', async () => {
  await services.fileTransfer.createExportFile('items.csv', 'text/csv');

  await eraseAllData(store);

  expect(services.fileTransfer.listCachedFileNames()).toEqual([]);
});

it('clears the image caches', async () => {
  const clearCaches = jest.spyOn(services.photoStore, 'clearCaches');

  await eraseAllData(store);

  expect(clearCaches).toHaveBeenCalledTimes(1);
});

it('deletes quarantined databases', async () => {
  await eraseAllData(store);

  expect(await services.database.hasQuarantinedFiles()).toBe(false);
});

it('cancels the reminder', async () => {
  await services.reminderScheduler.scheduleReminder('20:00');
  await eraseAllData(store);
  expect(services.reminderScheduler.getScheduledTime()).toBeNull();
});

it('deletes the view preferences', async () => {
  await AsyncStorage.setItem('viewPreferences', '{"closetColumnCount":3}');
  await eraseAllData(store);
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

it('resets closetFilterAtom', async () => {
  store.set(closetFilterAtom, { ...EMPTY_ITEM_FILTER, query: MARKER });

  await eraseAllData(store);

  expect(store.get(closetFilterAtom).query).toBe('');
});

it('resets recoveredFormValuesAtom', async () => {
  store.set(recoveredFormValuesAtom, { name: MARKER });

  await eraseAllData(store);

  expect(store.get(recoveredFormValuesAtom)).toEqual({});
});

it('cancels a pending undo', async () => {
  await deleteItemsWithUndo();
  await eraseAllData(store);
  expect(store.get(toastsAtom)).toEqual([]);
});

it('keeps the records and their photos when the rows cannot be deleted', async () => {
  services.database.setWriteFailure(true);
  expect(await eraseAllData(store)).toBe('failed');
  expect((await loadStoredWardrobe(services)).items).toHaveLength(50);
  expect(await services.photoStore.listFileNames()).toEqual(['a.jpg']);
});

describe('when a photo cannot be deleted', () => {
  beforeEach(() => {
    services.photoStore.addPhoto('b.jpg');
    jest.spyOn(services.photoStore, 'deletePhoto').mockRejectedValueOnce(new Error('I/O error'));
  });

  it('returns "incomplete"', async () => {
    expect(await eraseAllData(store)).toBe('incomplete');
  });

  it('deletes the other photos', async () => {
    await eraseAllData(store);
    expect(await services.photoStore.listFileNames()).toEqual(['a.jpg']);
  });

  it('leaves no record text in the database file', async () => {
    await eraseAllData(store);
    expect(isMarkerInDatabaseFile()).toBe(false);
  });

  it('resets the wardrobe in memory', async () => {
    await eraseAllData(store);
    expect(store.get(wardrobeAtom).items).toEqual([]);
  });
});
