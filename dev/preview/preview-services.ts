import { clear, createStore, get, set } from 'idb-keyval';
import initSqlJs from 'sql.js';
import { v4 as generateUuid } from 'uuid';

import type { Services } from '../../src/services/services';
import type { Clock, OperatingSystem } from '../../src/services/system';
import { createFakeDatabase, type DatabaseFiles, type FakeDatabase } from '../fakes/fake-database';
import {
  createFakeReminderScheduler,
  type FakeReminderScheduler,
} from '../fakes/fake-reminder-scheduler';
import { createFakeHaptics, createFakeOperatingSystem } from '../fakes/fake-system';
import { browserClipboard } from './browser-clipboard';
import { createBrowserFileTransfer } from './browser-file-transfer';
import { createBrowserImageSegmenter } from './browser-image-segmenter';
import { createBrowserPhotoPicker } from './browser-photo-picker';
import { createBrowserPhotoStore } from './browser-photo-store';
import { browserViewCapture } from './browser-view-capture';
import type { PreviewOptions } from './preview-options';

const DATABASE_FILES_KEY = 'files';
const databaseIndexedDbStore = createStore('wardrobe-database', 'database');
const photoIndexedDbStore = createStore('wardrobe-photos', 'photos');

export interface PreviewServices extends Services {
  database: FakeDatabase;
  reminderScheduler: FakeReminderScheduler;
}

async function createBrowserDatabase(isPersistent: boolean): Promise<FakeDatabase> {
  const sqlJs = await initSqlJs({ locateFile: (fileName) => `/${fileName}` });
  if (!isPersistent) return createFakeDatabase(sqlJs);
  return createFakeDatabase(sqlJs, {
    initialFiles: await get<DatabaseFiles>(DATABASE_FILES_KEY, databaseIndexedDbStore),
    onFilesChange: (files) => set(DATABASE_FILES_KEY, files, databaseIndexedDbStore),
  });
}

function createRunningClock(startTime: Date | undefined): Clock {
  const offsetMilliseconds = startTime ? startTime.getTime() - Date.now() : 0;
  return { getCurrentTime: () => new Date(Date.now() + offsetMilliseconds) };
}

function createBrowserOperatingSystem(): OperatingSystem {
  const { dataset, style } = document.documentElement;
  return {
    ...createFakeOperatingSystem(),
    hideSplashScreen() {
      dataset.ready = 'true';
    },
    applyTheme({ isDark, backgroundColor }) {
      dataset.theme = isDark ? 'dark' : 'light';
      style.backgroundColor = backgroundColor;
    },
  };
}

export async function createPreviewServices(options: PreviewOptions): Promise<PreviewServices> {
  const { fixture, fault, now, persist } = options;
  const isPersistent = !fault && (!fixture || persist === 'true');
  if (isPersistent && fixture) {
    await Promise.all([clear(databaseIndexedDbStore), clear(photoIndexedDbStore)]);
  }

  const isWriteFailing = fault === 'failed-write';
  const idGenerator = { generateId: (): string => generateUuid() };
  const reminderScheduler = createFakeReminderScheduler();
  if (fault === 'denied') reminderScheduler.setPermissionStatus('denied');

  return {
    database: await createBrowserDatabase(isPersistent),
    photoPicker: createBrowserPhotoPicker(fault === 'denied'),
    photoStore: await createBrowserPhotoStore({
      idGenerator,
      indexedDbStore: isPersistent ? photoIndexedDbStore : null,
      isWriteFailing,
    }),
    imageSegmenter: createBrowserImageSegmenter(fault !== 'unsupported-device'),
    clipboard: browserClipboard,
    fileTransfer: createBrowserFileTransfer(isWriteFailing),
    viewCapture: browserViewCapture,
    reminderScheduler,
    haptics: createFakeHaptics(),
    clock: createRunningClock(now),
    idGenerator,
    operatingSystem: createBrowserOperatingSystem(),
  };
}
