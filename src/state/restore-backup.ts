import { INITIAL_BACKUP_STATUS } from '../domain/backup/backup-status';
import { removeMissingPhotos } from '../domain/backup/missing-photos';
import { hasRecords } from '../domain/backup/wardrobe-summary';
import type { Wardrobe } from '../domain/wardrobe/wardrobe';
import type { TaskOptions } from '../services/task-options';
import { PREVIOUS_WARDROBE_FIELD } from '../storage/backup/device-state-fields';
import { replaceStoredWardrobe, swapStoredWardrobes } from '../storage/backup/replace-wardrobe';
import { restorePhotos } from '../storage/backup/restore-photos';
import { readDeviceStateRow } from '../storage/device-state';
import { parseRecordRows } from '../storage/parse-record-rows';
import { readRecordRows } from '../storage/record-rows';
import { getCurrentTimestamp, getServices, loadStateAtom, type AppStore } from './app-store';
import { runBackupTask, type BackupTaskResult } from './backup-task';
import type { CheckedBackup } from './check-backup';
import { enqueueDatabaseTask } from './database-queue';
import { reloadWardrobe } from './load-wardrobe';
import { isReminderDeniedAtom, synchronizeReminder } from './reminder';
import { settingsAtom } from './wardrobe-atoms';

/** The wardrobe that the last restore or revert replaced, for display. */
export interface PreviousWardrobe {
  wardrobe: Wardrobe;
  replacedAt: string;
}

/** Runs `replaceRows` in the queue, then makes the atoms and the reminder follow the database. */
async function replaceWardrobe(
  store: AppStore,
  replaceRows: (replacedAt: string) => Promise<void>,
): Promise<void> {
  await enqueueDatabaseTask(store, async () => {
    await replaceRows(getCurrentTimestamp(store));
    store.set(isReminderDeniedAtom, false);
    await reloadWardrobe(store);
  });
  if (store.get(loadStateAtom).status === 'loaded') await synchronizeReminder(store);
}

/** Replaces the wardrobe with `backup`, or changes no record. An abort after the last photo is ignored. */
export function restoreBackup(
  store: AppStore,
  backup: CheckedBackup,
  options: TaskOptions = {},
): Promise<BackupTaskResult<void>> {
  const services = getServices(store);
  const { database, reminderScheduler } = services;
  const backupStatus = { ...INITIAL_BACKUP_STATUS, lastBackupAt: backup.createdAt };

  return runBackupTask(options, async () => {
    // A new phone has no notification permission yet. Without it, the reminder is turned off.
    if (backup.wardrobe.settings.notificationsOn) {
      await reminderScheduler.requestPermission().catch(() => undefined);
    }
    await replaceWardrobe(store, async (replacedAt) => {
      const rows = await restorePhotos(services, backup, options);
      // If a later step fails, `openDatabase` reinstates the quarantined file.
      if (store.get(loadStateAtom).status === 'failed') await database.quarantineFile();
      const connection = await database.getConnection();
      await replaceStoredWardrobe(connection, { rows, backupStatus }, replacedAt);
    });
  });
}

/** Swaps the current and the previous wardrobe, so changes since the restore are kept. */
export function revertRestore(store: AppStore): Promise<BackupTaskResult<void>> {
  const { database } = getServices(store);
  return runBackupTask({}, () =>
    replaceWardrobe(store, async (replacedAt) =>
      swapStoredWardrobes(await database.getConnection(), replacedAt),
    ),
  );
}

/** Returns null when no wardrobe with records has been replaced. */
export function readPreviousWardrobe(store: AppStore): Promise<PreviousWardrobe | null> {
  const { database, photoStore } = getServices(store);
  return enqueueDatabaseTask(store, async () => {
    if (store.get(loadStateAtom).status !== 'loaded') return null;
    const connection = await database.getConnection();
    const state = await readDeviceStateRow(connection, PREVIOUS_WARDROBE_FIELD);
    if (state === null) return null;
    const rows = await readRecordRows(connection, 'previous_records');
    const { wardrobe, invalidRecordCount } = parseRecordRows(rows, store.get(settingsAtom));
    if (!hasRecords(wardrobe) && invalidRecordCount === 0) return null;
    return {
      wardrobe: removeMissingPhotos(wardrobe, await photoStore.listFileNames()),
      replacedAt: state.replacedAt,
    };
  });
}
