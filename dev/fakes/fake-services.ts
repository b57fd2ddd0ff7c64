import initSqlJs from 'sql.js';

import type { Database } from '../../src/services/database';
import type { Services } from '../../src/services/services';
import { createFakeClipboard, type FakeClipboard } from './fake-clipboard';
import { createFakeDatabase, type FakeDatabase } from './fake-database';
import { createFakeFileTransfer, type FakeFileTransfer } from './fake-file-transfer';
import { createFakeImageSegmenter, type FakeImageSegmenter } from './fake-image-segmenter';
import { createFakePhotoPicker, type FakePhotoPicker } from './fake-photo-picker';
import { createFakePhotoStore, type FakePhotoStore } from './fake-photo-store';
import { createFakeReminderScheduler, type FakeReminderScheduler } from './fake-reminder-scheduler';
import {
  createFakeClock,
  createFakeHaptics,
  createFakeOperatingSystem,
  fakeIdGenerator,
  type FakeClock,
  type FakeHaptics,
  type FakeOperatingSystem,
} from './fake-system';
import { fakeViewCapture } from './fake-view-capture';

export interface FakeServices extends Services {
  database: FakeDatabase;
  photoPicker: FakePhotoPicker;
  photoStore: FakePhotoStore;
  imageSegmenter: FakeImageSegmenter;
  clipboard: FakeClipboard;
  fileTransfer: FakeFileTransfer;
  reminderScheduler: FakeReminderScheduler;
  haptics: FakeHaptics;
  clock: FakeClock;
  operatingSystem: FakeOperatingSystem;
}

export function createFakeServicesWithDatabase<AnyDatabase extends Database>(
  database: AnyDatabase,
  now: string | Date,
): Omit<FakeServices, 'database'> & { database: AnyDatabase } {
  return {
    database,
    photoPicker: createFakePhotoPicker(),
    photoStore: createFakePhotoStore(fakeIdGenerator),
    imageSegmenter: createFakeImageSegmenter(),
    clipboard: createFakeClipboard(),
    fileTransfer: createFakeFileTransfer(),
    viewCapture: fakeViewCapture,
    reminderScheduler: createFakeReminderScheduler(),
    haptics: createFakeHaptics(),
    clock: createFakeClock(now),
    idGenerator: fakeIdGenerator,
    operatingSystem: createFakeOperatingSystem(),
  };
}

/** Returns a new in-memory device, for Jest and Node scripts. */
export async function createFakeServices(
  now: string | Date = '2027-01-22T12:00:00.000Z',
): Promise<FakeServices> {
  return createFakeServicesWithDatabase(createFakeDatabase(await initSqlJs()), now);
}
