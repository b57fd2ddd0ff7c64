import { createBackupBytes } from '../../dev/fixtures/backup-file';
import {
  buildPhotos,
  buildPhotoWardrobe,
  createServicesWithPhotos,
  readPhotos,
  restoreBytes,
} from '../../tests/support/backup';
import { buildOutfit } from '../../tests/support/builders';
import { loadStore } from '../../tests/support/load-store';
import { SCHEMA_VERSION } from '../storage/migrations';
import { loadStateAtom } from './app-store';
import { revertRestore } from './restore-backup';
import { wardrobeAtom } from './wardrobe-atoms';

const OLD_DATA = { wardrobe: buildPhotoWardrobe(['Coat']), photos: buildPhotos(['Coat']) };
const NEW_DATA = {
  // 450 outfits need three INSERT statements.
  wardrobe: {
    ...buildPhotoWardrobe(['Hat', 'Scarf']),
    outfits: Array.from({ length: 450 }, () => buildOutfit()),
  },
  photos: buildPhotos(['Hat', 'Scarf']),
};

const FAULT_MODES = [
  ['one write fails', (writeIndex, faultIndex) => writeIndex === faultIndex],
  ['every write from one on fails', (writeIndex, faultIndex) => writeIndex >= faultIndex],
];

let backupBytes;

beforeAll(async () => {
  backupBytes = await createBackupBytes(NEW_DATA.wardrobe, NEW_DATA.photos);
});

function createServicesWithOldData() {
  return createServicesWithPhotos(OLD_DATA.wardrobe, OLD_DATA.photos);
}

async function setSchemaVersion({ database }, schemaVersion) {
  await (await database.getConnection()).executeScript(`PRAGMA user_version = ${schemaVersion}`);
}

/** Runs `runOperation`, rejecting each write for which `isFaulty(writeIndex)` is true. */
async function runWithFaults({ database, photoStore }, isFaulty, runOperation) {
  const connection = await database.getConnection();
  const writeMethods = [
    [photoStore, 'writeBytes'],
    [photoStore, 'deletePhoto'],
    [database, 'quarantineFile'],
    [database, 'reinstateQuarantinedFile'],
    [connection, 'executeScript'],
    [connection, 'runStatement'],
  ];
  let writeCount = 0;
  for (const [service, methodName] of writeMethods) {
    const write = service[methodName];
    jest.spyOn(service, methodName).mockImplementation(async (...parameters) => {
      if (isFaulty(writeCount++)) throw new Error(`Injected fault in ${methodName}`);
      return write(...parameters);
    });
  }
  const { status } = await runOperation();
  jest.restoreAllMocks();
  // The end of the process discards an open transaction.
  await connection.executeScript('ROLLBACK').catch(() => undefined);
  return { status, writeCount };
}

/** Runs `runOperation` with new services for each of its writes, and once more without a fault. */
async function runWithEachFault({ createServices, runOperation, isFaulty, verifyStoredData }) {
  for (let faultIndex = 0; ; faultIndex += 1) {
    const services = await createServices();
    const store = await loadStore(services);
    const { status, writeCount } = await runWithFaults(
      services,
      (writeIndex) => isFaulty(writeIndex, faultIndex),
      () => runOperation(store),
    );
    const isCompleted = faultIndex >= writeCount;
    expect(status).toBe(isCompleted ? 'completed' : 'failed');
    await verifyStoredData(services, isCompleted);
    if (isCompleted) return expect(faultIndex).toBeGreaterThan(5);
  }
}

async function expectDataAfterRestart(services, { wardrobe, photos }) {
  expect((await loadStore(services)).get(wardrobeAtom)).toEqual(wardrobe);
  expect(await readPhotos(services)).toMatchObject(photos);
}

describe.each(FAULT_MODES)('when %s', (_description, isFaulty) => {
  it('a restore leaves the whole old or the whole new wardrobe', () =>
    runWithEachFault({
      isFaulty,
      createServices: createServicesWithOldData,
      runOperation: (store) => restoreBytes(store, backupBytes),
      verifyStoredData: (services, isCompleted) =>
        expectDataAfterRestart(services, isCompleted ? NEW_DATA : OLD_DATA),
    }));

  it('a revert leaves the whole old or the whole new wardrobe', () =>
    runWithEachFault({
      isFaulty,
      async createServices() {
        const services = await createServicesWithOldData();
        await restoreBytes(await loadStore(services), backupBytes);
        return services;
      },
      runOperation: revertRestore,
      verifyStoredData: (services, isCompleted) =>
        expectDataAfterRestart(services, isCompleted ? OLD_DATA : NEW_DATA),
    }));

  it('a restore over a newer schemaVersion leaves the new wardrobe or one that an update opens', () =>
    runWithEachFault({
      isFaulty,
      async createServices() {
        const services = await createServicesWithOldData();
        await setSchemaVersion(services, 99);
        return services;
      },
      runOperation: (store) => restoreBytes(store, backupBytes),
      async verifyStoredData(services, isCompleted) {
        if (isCompleted) return expectDataAfterRestart(services, NEW_DATA);
        expect((await loadStore(services)).get(loadStateAtom).cause).toBe('newerSchemaVersion');
        await setSchemaVersion(services, SCHEMA_VERSION);
        await expectDataAfterRestart(services, OLD_DATA);
      },
    }));
});

it('keeps the old wardrobe when the disk is full', async () => {
  const services = await createServicesWithOldData();
  const store = await loadStore(services);
  services.database.setDiskFull(true);
  expect((await restoreBytes(store, backupBytes)).status).toBe('failed');
  await expectDataAfterRestart(services, OLD_DATA);
});

describe('with a corrupt database file', () => {
  let services;
  let store;

  beforeEach(async () => {
    services = await createServicesWithOldData();
    services.database.corruptFile();
    store = await loadStore(services);
  });

  it('a restore keeps that file and its photos', async () => {
    const corruptBytes = services.database.exportFiles().currentFile;
    await restoreBytes(store, backupBytes);
    await expectDataAfterRestart(services, {
      wardrobe: NEW_DATA.wardrobe,
      photos: OLD_DATA.photos,
    });
    expect(services.database.exportFiles().quarantinedFiles).toEqual([corruptBytes]);
  });

  it('two unfinished restores do not reopen as an empty closet', async () => {
    services.database.setWriteFailure(true);
    await restoreBytes(store, backupBytes);
    await restoreBytes(store, backupBytes);

    expect((await loadStore(services)).get(loadStateAtom)).toEqual({
      status: 'failed',
      cause: 'unreadable',
    });
  });
});
