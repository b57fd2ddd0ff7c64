import { atom } from 'jotai';

import {
  getBackupPromptMessage,
  INITIAL_BACKUP_STATUS,
  isBackupCurrent,
  type BackupStatus,
} from '../domain/backup/backup-status';
import { hasRecords } from '../domain/backup/wardrobe-summary';
import type { Wardrobe } from '../domain/wardrobe/wardrobe';
import { BACKUP_STATUS_FIELD } from '../storage/backup/device-state-fields';
import { readDeviceStateRow, writeDeviceStateRow } from '../storage/device-state';
import { getCurrentTimestamp, getServices, todayAtom, type AppStore } from './app-store';
import { enqueueDatabaseTask } from './database-queue';
import { invalidRecordCountAtom, itemsAtom, wardrobeAtom } from './wardrobe-atoms';

const storedStatusAtom = atom(INITIAL_BACKUP_STATUS);

export const backupStatusAtom = atom((get) => get(storedStatusAtom));

/** A backup also preserves invalid records. */
export const hasBackupContentAtom = atom(
  (get) => hasRecords(get(wardrobeAtom)) || get(invalidRecordCountAtom) > 0,
);

export const backupPromptMessageAtom = atom((get) =>
  getBackupPromptMessage(get(itemsAtom), get(storedStatusAtom), get(todayAtom)),
);

/** An unreadable status counts as "no backup". Call it only inside a queued task. */
export async function reloadBackupStatus(store: AppStore): Promise<void> {
  const connection = await getServices(store).database.getConnection();
  const status = await readDeviceStateRow(connection, BACKUP_STATUS_FIELD).catch(() => null);
  store.set(storedStatusAtom, status ?? INITIAL_BACKUP_STATUS);
}

/** The status is advisory: after a failed write, `changes` last until the next launch. */
async function updateBackupStatus(store: AppStore, changes: Partial<BackupStatus>): Promise<void> {
  const status = { ...store.get(storedStatusAtom), ...changes };
  store.set(storedStatusAtom, status);
  const connection = await getServices(store).database.getConnection();
  await writeDeviceStateRow(connection, BACKUP_STATUS_FIELD, status).catch(() => undefined);
}

/** Records the first commit after a backup. Call it only inside a queued task. */
export async function markBackupOutdated(store: AppStore, changedAt: string): Promise<void> {
  if (isBackupCurrent(store.get(storedStatusAtom))) {
    await updateBackupStatus(store, { firstChangeAt: changedAt });
  }
}

/** Records that the backup of `wardrobe`, created at `createdAt`, has reached its destination. */
export function recordSavedBackup(
  store: AppStore,
  { createdAt, wardrobe }: { createdAt: string; wardrobe: Wardrobe },
): Promise<void> {
  return enqueueDatabaseTask(store, () =>
    updateBackupStatus(store, {
      lastBackupAt: createdAt,
      firstChangeAt: store.get(wardrobeAtom) === wardrobe ? null : createdAt,
      promptDismissedAt: null,
    }),
  );
}

export function dismissBackupPrompt(store: AppStore): Promise<void> {
  const promptDismissedAt = getCurrentTimestamp(store);
  return enqueueDatabaseTask(store, () => updateBackupStatus(store, { promptDismissedAt }));
}
