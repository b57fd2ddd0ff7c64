import { createSegmentedResult } from '../../../dev/fakes/fake-image-segmenter';
import { exportBackupBytes, restoreBytes } from '../../../tests/support/backup';
import { buildItem, buildWardrobe } from '../../../tests/support/builders';
import { createSeededServices, loadStore } from '../../../tests/support/load-store';
import { deleteItems } from '../../domain/items/delete-items';
import { setItemPhoto } from '../../domain/items/item-photo';
import { runWithCameraDraft } from '../camera-draft';
import { commitTransition } from '../commit-transition';
import { eraseAllData } from '../erase-all-data';
import { revertRestore } from '../restore-backup';
import { toastsAtom } from '../toasts';
import { itemsAtom, settingsAtom } from '../wardrobe-atoms';
import { hasCutoutCrashNoticeAtom, isCutoutQueueHaltedAtom } from './cutout-atoms';
import { startCutoutQueue } from './cutout-queue';

const TIMEOUT_RESULT = { status: 'sessionFailed', cause: 'timeout' };
const UNREADABLE_PHOTO_RESULT = { status: 'imageFailed', cause: 'undecodableImage' };

let services;
let segmenter;
let store;
let stopQueue;

afterEach(() => jest.useRealTimers());

function advanceTimers() {
  return jest.advanceTimersByTimeAsync(5000);
}

/** A launch without a previous `stopQueue` call simulates a crash. */
async function launchApp() {
  store = await loadStore(services);
  stopQueue = startCutoutQueue(store);
  await advanceTimers();
}

/** Seeds `item-0` with the pending photo `0.jpg`, and so on. */
async function seedPendingItems(itemCount) {
  const items = Array.from({ length: itemCount }, (_value, index) =>
    buildItem({ id: `item-${index}`, photoFileName: `${index}.jpg`, cutoutStatus: 'pending' }),
  );
  services = await createSeededServices(buildWardrobe({ items }));
  segmenter = services.imageSegmenter;
  for (const item of items) services.photoStore.addPhoto(item.photoFileName);
  jest.useFakeTimers();
}

async function launchWithPendingItems(itemCount) {
  await seedPendingItems(itemCount);
  await launchApp();
}

async function finishRequest(result) {
  segmenter.finishRequest(result);
  await advanceTimers();
}

async function restoreOwnBackup() {
  const restoration = exportBackupBytes(services).then((bytes) => restoreBytes(store, bytes));
  // A backup yields to the event loop through timers.
  await Promise.all([restoration, jest.advanceTimersByTimeAsync(500)]);
}

function getStatuses() {
  return store.get(itemsAtom).map((item) => item.cutoutStatus);
}

async function listCutoutFileNames() {
  return (await services.photoStore.listFileNames()).filter((name) => name.endsWith('.png'));
}

it.each([
  [true, 'applied'],
  [false, 'needsReview'],
])('stores a result with isConfident %s as %s', async (isConfident, cutoutStatus) => {
  await launchWithPendingItems(1);
  await finishRequest(createSegmentedResult({ isConfident }));
  const [cutoutFileName] = await listCutoutFileNames();
  expect(store.get(itemsAtom)).toMatchObject([
    { photoFileName: '0.jpg', cutoutFileName, cutoutStatus },
  ]);
});

it('releases the session after the last job', async () => {
  await launchWithPendingItems(1);
  await finishRequest();
  expect(segmenter.hasSession()).toBe(false);
});

it('schedules nothing at a launch without pending items', async () => {
  await seedPendingItems(0);
  startCutoutQueue(await loadStore(services));
  expect(jest.getTimerCount()).toBe(0);
});

it('resumes the interrupted job after a restart', async () => {
  await launchWithPendingItems(2);
  await finishRequest();
  await launchApp();
  await finishRequest();
  expect(getStatuses()).toEqual(['applied', 'applied']);
});

it('releases the session while the camera is open', async () => {
  await launchWithPendingItems(1);
  expect(await runWithCameraDraft(store, null, async () => segmenter.hasSession())).toBe(false);
});

it('repeats the interrupted job after the camera closes', async () => {
  await launchWithPendingItems(1);
  await runWithCameraDraft(store, null, async () => null);
  await advanceTimers();
  expect(segmenter.requestedUris).toEqual(['file:///photos/0.jpg', 'file:///photos/0.jpg']);
});

describe('a failure', () => {
  it.each([
    TIMEOUT_RESULT,
    { status: 'sessionFailed', cause: 'rendererTerminated' },
    { status: 'sessionFailed', cause: 'runtimeError' },
    UNREADABLE_PHOTO_RESULT,
  ])('with the cause $cause keeps the original and continues', async (result) => {
    await launchWithPendingItems(2);
    await finishRequest(result);
    await finishRequest();
    expect(store.get(itemsAtom)).toMatchObject([
      { photoFileName: '0.jpg', cutoutFileName: null, cutoutStatus: 'failed' },
      { cutoutStatus: 'applied' },
    ]);
  });

  it('halts the queue after three consecutive failed sessions', async () => {
    await launchWithPendingItems(4);
    for (let index = 0; index < 4; index += 1) await finishRequest(TIMEOUT_RESULT);
    expect(getStatuses()).toEqual(['failed', 'failed', 'failed', 'pending']);
  });

  it('does not halt the queue after consecutive unreadable photos', async () => {
    await launchWithPendingItems(4);
    for (let index = 0; index < 3; index += 1) await finishRequest(UNREADABLE_PHOTO_RESULT);
    await finishRequest();
    expect(getStatuses()).toEqual(['failed', 'failed', 'failed', 'applied']);
  });
});

it('sends no request on an unsupported device', async () => {
  await seedPendingItems(1);
  segmenter.setSupported(false);
  await launchApp();
  expect(segmenter.requestedUris).toEqual([]);
});

describe.each(['photoStore', 'database'])('a failed %s write', (serviceName) => {
  beforeEach(async () => {
    await launchWithPendingItems(1);
    services[serviceName].setWriteFailure(true);
    await finishRequest();
  });

  it('is not repeated', () => {
    expect(segmenter.requestedUris).toHaveLength(1);
  });

  it('shows no toast', () => {
    expect(store.get(toastsAtom)).toEqual([]);
  });

  it('leaves no file', async () => {
    expect(await listCutoutFileNames()).toEqual([]);
  });

  it('can be retried', async () => {
    services[serviceName].setWriteFailure(false);
    store.set(isCutoutQueueHaltedAtom, false);
    await advanceTimers();
    await finishRequest();
    expect(getStatuses()).toEqual(['applied']);
  });
});

describe('replacing the wardrobe', () => {
  it('cancels the running job on an erase', async () => {
    await launchWithPendingItems(1);
    await eraseAllData(store);
    expect(segmenter.hasSession()).toBe(false);
  });

  it('cancels the running job on a restore', async () => {
    await launchWithPendingItems(1);
    await restoreOwnBackup();
    expect(segmenter.hasSession()).toBe(false);
  });

  it('processes the pending items of a restored backup', async () => {
    await launchWithPendingItems(1);
    await restoreOwnBackup();
    await advanceTimers();
    await finishRequest();
    expect(getStatuses()).toEqual(['applied']);
  });

  it('cancels the running job on a revert', async () => {
    await launchWithPendingItems(1);
    await restoreOwnBackup();
    await advanceTimers();
    await revertRestore(store);
    expect(segmenter.hasSession()).toBe(false);
  });
});

describe('a late result', () => {
  describe.each([
    ['its item is deleted', (wardrobe) => deleteItems(wardrobe, ['item-0'])],
    [
      'its photo is replaced',
      (wardrobe, context) => setItemPhoto(wardrobe, 'item-0', 'b.jpg', context),
    ],
  ])('after %s', (_description, transition) => {
    beforeEach(async () => {
      await launchWithPendingItems(2);
      await commitTransition(store, transition);
      await finishRequest();
    });

    it('is not applied', () => {
      expect(getStatuses()).not.toContain('applied');
    });

    it('leaves no file', async () => {
      expect(await listCutoutFileNames()).toEqual([]);
    });
  });

  it('leaves no file when an erase precedes its write', async () => {
    await launchWithPendingItems(1);
    const { writeBase64 } = services.photoStore;
    services.photoStore.writeBase64 = async (fileName, base64) => {
      await eraseAllData(store);
      await writeBase64(fileName, base64);
    };
    await finishRequest();
    expect(await services.photoStore.listFileNames()).toEqual([]);
  });
});

describe('the crash marker', () => {
  it('turns automatic removal off after two crashes', async () => {
    await launchWithPendingItems(1);
    await launchApp();
    await launchApp();
    expect(store.get(settingsAtom).removeBackgroundsAutomatically).toBe(false);
  });

  it('sets hasCutoutCrashNoticeAtom after two crashes', async () => {
    await launchWithPendingItems(1);
    await launchApp();
    await launchApp();
    expect(store.get(hasCutoutCrashNoticeAtom)).toBe(true);
  });

  it('does not count a released session', async () => {
    await launchWithPendingItems(1);
    stopQueue();
    await launchApp();
    await launchApp();
    expect(store.get(settingsAtom).removeBackgroundsAutomatically).toBe(true);
  });
});
