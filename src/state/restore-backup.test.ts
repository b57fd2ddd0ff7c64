import fc from 'fast-check';
import { strToU8 } from 'fflate';

import { createFakeServices } from '../../dev/fakes/fake-services';
import { createBackupBytes } from '../../dev/fixtures/backup-file';
import { createSampleWardrobe } from '../../dev/fixtures/sample-wardrobe';
import {
  buildPhotos,
  buildPhotoWardrobe,
  createServicesWithPhotos,
  exportBackupBytes,
  readPhotos,
  readRows,
  restoreBytes,
} from '../../tests/support/backup';
import { buildItem, buildWardrobe, TEST_TODAY } from '../../tests/support/builders';
import { loadStore } from '../../tests/support/load-store';
import { EMPTY_ITEM_FILTER } from '../domain/items/item-filter';
import { acceptTransition } from '../domain/wardrobe/transition';
import { COLLECTION_NAMES } from '../domain/wardrobe/wardrobe';
import { upsertRecordRows } from '../storage/record-rows';
import { backupStatusAtom } from './backup-status';
import { closetFilterAtom } from './closet-filter';
import { commitTransition } from './commit-transition';
import { readPreviousWardrobe, revertRestore } from './restore-backup';
import { itemsAtom, settingsAtom, wardrobeAtom } from './wardrobe-atoms';

let services;
let store;

beforeEach(async () => {
  services = await createServicesWithPhotos(buildPhotoWardrobe(['Coat']), buildPhotos(['Coat']));
  store = await loadStore(services);
});

async function restoreItems(names, { settings, options } = {}) {
  const bytes = await createBackupBytes(buildPhotoWardrobe(names, settings), buildPhotos(names));
  return restoreBytes(store, bytes, options);
}

function listItemNames() {
  return store.get(itemsAtom).map((item) => item.name);
}

it('restores an equal wardrobe, with invalid records and photo bytes', async () => {
  const sampleWardrobe = createSampleWardrobe(TEST_TODAY);
  const collectionsArbitrary = fc.record(
    Object.fromEntries(COLLECTION_NAMES.map((name) => [name, fc.subarray(sampleWardrobe[name])])),
  );
  const photoItemArbitrary = fc.record({
    notes: fc.string({ unit: 'binary', maxLength: 40 }),
    photo: fc.uint8Array({ maxLength: 2000, size: 'max' }),
    cutout: fc.uint8Array(),
  });
  const invalidRowArbitrary = fc.record({
    collection: fc.constantFrom('items', 'settings', 'unknownCollection'),
    id: fc.uuid(),
    json: fc.oneof(fc.json(), fc.string({ unit: 'grapheme' }), fc.constant('{"name":\r\n')),
  });

  async function verifyRoundTrip(collections, photoItems, invalidRows) {
    const photos = {};
    const items = [...collections.items];
    photoItems.forEach(({ notes, photo, cutout }, index) => {
      items.push(
        buildItem({ notes, photoFileName: `${index}.jpg`, cutoutFileName: `${index}.png` }),
      );
      Object.assign(photos, { [`${index}.jpg`]: photo, [`${index}.png`]: cutout });
    });
    const source = await createServicesWithPhotos(buildWardrobe({ ...collections, items }), photos);
    await upsertRecordRows(await source.database.getConnection(), invalidRows);
    const target = await createFakeServices();

    await restoreBytes(await loadStore(target), await exportBackupBytes(source));

    const expectedWardrobe = (await loadStore(source)).get(wardrobeAtom);
    expect((await loadStore(target)).get(wardrobeAtom)).toEqual(expectedWardrobe);
    expect(await readRows(target)).toEqual(await readRows(source));
    expect(await readPhotos(target)).toEqual(photos);
  }

  await fc.assert(
    fc.asyncProperty(
      collectionsArbitrary,
      fc.array(photoItemArbitrary, { maxLength: 4 }),
      fc.array(invalidRowArbitrary, { maxLength: 3 }),
      verifyRoundTrip,
    ),
    { seed: 6, numRuns: 30 },
  );
});

it('clears the Closet filter', async () => {
  store.set(closetFilterAtom, { ...EMPTY_ITEM_FILTER, query: 'coat' });
  await restoreItems(['Scarf']);
  expect(store.get(closetFilterAtom).query).toBe('');
});

it("sets lastBackupAt to the backup's createdAt", async () => {
  await restoreItems(['Scarf']);
  expect(store.get(backupStatusAtom).lastBackupAt).toBe('2027-01-03T12:00:00.000Z');
});

it('changes no record and no photo after an abort', async () => {
  const controller = new AbortController();
  const onProgress = (fraction) => fraction > 0 && controller.abort();
  const options = { signal: controller.signal, onProgress };

  expect(await restoreItems(['Hat', 'Scarf'], { options })).toEqual({ status: 'cancelled' });
  expect(listItemNames()).toEqual(['Coat']);
  expect(await readPhotos(services)).toEqual(buildPhotos(['Coat']));
});

describe('a fileName that exists on the phone', () => {
  async function restoreOtherCoatPhoto(fields = {}) {
    const wardrobe = buildWardrobe({
      items: [buildItem({ photoFileName: 'Coat.jpg', ...fields })],
    });
    await restoreBytes(
      store,
      await createBackupBytes(wardrobe, { 'Coat.jpg': strToU8('Cape pixels') }),
    );
    return store.get(itemsAtom)[0];
  }

  it('is reused when the bytes are equal', async () => {
    await restoreItems(['Coat']);
    expect(await services.photoStore.listFileNames()).toEqual(['Coat.jpg']);
  });

  it('keeps its bytes while the restored item gets a new fileName', async () => {
    const { photoFileName } = await restoreOtherCoatPhoto();
    expect(await readPhotos(services)).toEqual({
      [photoFileName]: strToU8('Cape pixels'),
      'Coat.jpg': strToU8('Coat pixels'),
    });
  });

  it('is not renamed in user text', async () => {
    const fields = { name: 'Coat.jpg', notes: '"photoFileName":"Coat.jpg"' };
    expect(await restoreOtherCoatPhoto(fields)).toMatchObject(fields);
  });
});

describe('the reminder', () => {
  const settings = { notificationsOn: true, reminderTime: '07:30' };

  it('is scheduled when the backup has it on', async () => {
    await restoreItems(['Scarf'], { settings });
    expect(services.reminderScheduler.getScheduledTime()).toBe('07:30');
  });

  it('is turned off when the permission is denied', async () => {
    services.reminderScheduler.setPermissionStatus('denied');
    await restoreItems(['Scarf'], { settings });
    expect(store.get(settingsAtom)).toMatchObject({
      notificationsOn: false,
      reminderTime: '07:30',
    });
  });

  it('is cancelled when the backup has it off', async () => {
    await services.reminderScheduler.scheduleReminder('20:00');
    await restoreItems(['Scarf']);
    expect(services.reminderScheduler.getScheduledTime()).toBeNull();
  });
});

describe('revertRestore', () => {
  it('returns the replaced wardrobe with its photos after a restart', async () => {
    const expectedRows = await readRows(services);
    await restoreItems(['Scarf']);

    await revertRestore(await loadStore(services));

    expect(await readRows(services)).toEqual(expectedRows);
    expect(await readPhotos(services)).toEqual(buildPhotos(['Coat', 'Scarf']));
  });

  it('keeps an item that was added after the restore', async () => {
    await restoreItems(['Scarf']);
    await commitTransition(store, (wardrobe) =>
      acceptTransition({ ...wardrobe, items: [...wardrobe.items, buildItem({ name: 'Hat' })] }),
    );

    await revertRestore(store);
    await revertRestore(store);

    expect(listItemNames()).toEqual(['Scarf', 'Hat']);
  });

  it('returns the backup status of the replaced wardrobe', async () => {
    await restoreItems(['Scarf']);
    await revertRestore(store);
    expect(store.get(backupStatusAtom).lastBackupAt).toBeNull();
  });

  it('changes nothing without an earlier restore', async () => {
    expect((await revertRestore(store)).status).toBe('failed');
    expect(listItemNames()).toEqual(['Coat']);
  });

  it('is offered without the photos whose files are missing', async () => {
    await restoreItems(['Scarf']);
    await services.photoStore.deletePhoto('Coat.jpg');
    const { wardrobe } = await readPreviousWardrobe(store);
    expect(wardrobe.items).toMatchObject([{ name: 'Coat', photoFileName: null }]);
  });

  it('is not offered after a restore on a fresh install', async () => {
    store = await loadStore(await createFakeServices());
    await restoreItems(['Scarf']);
    expect(await readPreviousWardrobe(store)).toBeNull();
  });
});
