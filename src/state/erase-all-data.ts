import type { PhotoStore } from '../services/photo-store';
import { compactDatabase, deleteAllRows } from '../storage/erase-database';
import { getServices, type AppStore } from './app-store';
import { recoveredFormValuesAtom } from './camera-draft';
import { enqueueDatabaseTask } from './database-queue';
import { reloadWardrobe } from './load-wardrobe';
import { isReminderDeniedAtom } from './reminder';
import { resetViewPreferences } from './view-preferences';

/** `failed` changes nothing. `incomplete` deletes every record, but a later step failed. */
export type EraseResult = 'erased' | 'incomplete' | 'failed';

/** Attempts every deletion, and rejects when one of them failed. */
async function deleteAllPhotos(photoStore: PhotoStore): Promise<void> {
  const fileNames = await photoStore.listFileNames();
  await Promise.all(fileNames.map((fileName) => photoStore.deletePhoto(fileName)));
}

/** Runs every step, also after one has failed. Returns true when all of them succeeded. */
async function runCleanupSteps(store: AppStore): Promise<boolean> {
  const { database, photoStore, fileTransfer, reminderScheduler } = getServices(store);
  const steps: (() => Promise<void>)[] = [
    () => reminderScheduler.cancelReminder(),
    () => database.deleteQuarantinedFiles(),
    () => fileTransfer.deleteCachedFiles(),
    () => deleteAllPhotos(photoStore),
    () => photoStore.clearCaches(),
    () => resetViewPreferences(store),
    // Last, because VACUUM needs the disk space that the other steps free.
    async () => compactDatabase(await database.getConnection()),
  ];
  let isComplete = true;
  for (const runStep of steps) {
    try {
      await runStep();
    } catch {
      isComplete = false;
    }
  }
  return isComplete;
}

/** Returns the app to the state of a fresh install. It never rejects. */
export function eraseAllData(store: AppStore): Promise<EraseResult> {
  return enqueueDatabaseTask(store, async () => {
    // Rows are deleted first, so that a failure leaves no record without its photo.
    try {
      await deleteAllRows(await getServices(store).database.getConnection());
    } catch {
      return 'failed';
    }
    const isComplete = await runCleanupSteps(store);
    store.set(recoveredFormValuesAtom, {});
    store.set(isReminderDeniedAtom, false);
    await reloadWardrobe(store);
    return isComplete ? 'erased' : 'incomplete';
  });
}
