import { formatBackupFileName } from '../domain/backup/file-name';
import { findItemsWithMissingPhotos } from '../domain/backup/missing-photos';
import { toLocalDate } from '../domain/dates/local-date';
import type { Item } from '../domain/items/item';
import type { Wardrobe } from '../domain/wardrobe/wardrobe';
import type { ExportFile } from '../services/file-transfer';
import type { TaskOptions } from '../services/task-options';
import { writeBackup } from '../storage/backup/write-backup';
import { readRecordRows, type RecordRow } from '../storage/record-rows';
import { getCurrentTimestamp, getServices, type AppStore } from './app-store';
import { runBackupTask, type BackupTaskResult } from './backup-task';
import { enqueueDatabaseTask } from './database-queue';
import { wardrobeAtom } from './wardrobe-atoms';

/** A complete backup in the cache directory, which the user has not saved yet. */
export interface CreatedBackup {
  file: ExportFile;
  fileName: string;
  byteCount: number;
  createdAt: string;
  wardrobe: Wardrobe;
  itemsWithMissingPhotos: readonly Item[];
}

/** Photos are immutable and no commit deletes one, so only the rows are read in the queue. */
function readSnapshot(
  store: AppStore,
): Promise<{ rows: RecordRow[]; wardrobe: Wardrobe; createdAt: string }> {
  const { database } = getServices(store);
  return enqueueDatabaseTask(store, async () => ({
    rows: await readRecordRows(await database.getConnection()),
    wardrobe: store.get(wardrobeAtom),
    createdAt: getCurrentTimestamp(store),
  }));
}

export function createBackup(
  store: AppStore,
  options: TaskOptions = {},
): Promise<BackupTaskResult<CreatedBackup>> {
  const { fileTransfer, photoStore, operatingSystem } = getServices(store);
  return runBackupTask(options, async () => {
    const { rows, wardrobe, createdAt } = await readSnapshot(store);
    const source = { rows, photoStore, createdAt, appVersion: operatingSystem.getAppVersion() };
    const fileName = formatBackupFileName(toLocalDate(createdAt));

    // A shared backup stays in the cache for the receiving app. This frees its disk space.
    await fileTransfer.deleteCachedFiles().catch(() => undefined);
    const file = await fileTransfer.createExportFile(fileName, 'application/zip');
    try {
      const { byteCount, photoFileNames } = await writeBackup(file, source, options);
      const itemsWithMissingPhotos = findItemsWithMissingPhotos(wardrobe.items, photoFileNames);
      return { file, fileName, byteCount, createdAt, wardrobe, itemsWithMissingPhotos };
    } catch (error) {
      await file.deleteFile();
      throw error;
    }
  });
}
