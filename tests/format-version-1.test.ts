import { readFileSync } from 'node:fs';
import path from 'node:path';

import initSqlJs from 'sql.js';

import { createFakeDatabase } from '../dev/fakes/fake-database';
import { createFakeServices } from '../dev/fakes/fake-services';
import { backupStatusAtom } from '../src/state/backup-status';
import { readPreviousWardrobe } from '../src/state/restore-backup';
import { wardrobeAtom } from '../src/state/wardrobe-atoms';
import expectedWardrobe from './fixtures/version-1/expected-wardrobe.json';
import { readPhotos, readRows, restoreBytes } from './support/backup';
import { loadStore } from './support/load-store';

// The database and the ZIP files are frozen. A migration changes only expected-wardrobe.json.

const INVALID_ROW = { collection: 'items', id: 'invalid', json: '{"name":' };

function readFixture(fileName) {
  return new Uint8Array(readFileSync(path.join(__dirname, 'fixtures/version-1', fileName)));
}

async function openDatabaseFixture(fileName) {
  const initialFiles = { currentFile: readFixture(fileName), quarantinedFiles: [] };
  const database = createFakeDatabase(await initSqlJs(), { initialFiles });
  const services = { ...(await createFakeServices()), database };
  return { services, store: await loadStore(services) };
}

async function restoreBackupFixture(fileName) {
  const services = await createFakeServices();
  const store = await loadStore(services);
  await restoreBytes(store, readFixture(fileName));
  return { services, store };
}

describe.each([
  ['wardrobe.db', openDatabaseFixture],
  ['backup.zip', restoreBackupFixture],
  ['backup-zip64.zip', restoreBackupFixture],
])('%s', (fileName, openFixture) => {
  it('opens with every record', async () => {
    const { store } = await openFixture(fileName);
    expect(store.get(wardrobeAtom)).toEqual(expectedWardrobe);
  });

  it('keeps its invalid record', async () => {
    const { services } = await openFixture(fileName);
    expect(await readRows(services)).toContainEqual(INVALID_ROW);
  });
});

it.each(['backup.zip', 'backup-zip64.zip'])('restores the photos of %s', async (fileName) => {
  const { services } = await restoreBackupFixture(fileName);
  expect(await readPhotos(services)).toEqual({
    'coat.jpg': readFixture('photos/coat.jpg'),
    'coat-cutout.png': readFixture('photos/coat-cutout.png'),
  });
});

it('reads the previous wardrobe of wardrobe.db', async () => {
  const { store } = await openDatabaseFixture('wardrobe.db');
  expect((await readPreviousWardrobe(store)).wardrobe.items).toMatchObject([{ name: 'Scarf' }]);
});

it('reads the backup status of wardrobe.db', async () => {
  const { store } = await openDatabaseFixture('wardrobe.db');
  expect(store.get(backupStatusAtom).lastBackupAt).toBe('2027-01-22T12:00:00.000Z');
});
