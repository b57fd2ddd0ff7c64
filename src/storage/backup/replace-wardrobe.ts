import type { BackupStatus } from '../../domain/backup/backup-status';
import type { DatabaseConnection } from '../../services/database';
import { readDeviceStateRow, writeDeviceStateRow } from '../device-state';
import { applyMigrations } from '../migrations';
import { readRecordRows, replaceRecordRows, type RecordRow } from '../record-rows';
import { runTransaction } from '../transaction';
import { BACKUP_STATUS_FIELD, PREVIOUS_WARDROBE_FIELD } from './device-state-fields';

interface StoredWardrobe {
  rows: readonly RecordRow[];
  backupStatus: BackupStatus | null;
}

/**
 * Moves `records` to `previous_records` and writes `rows`, in one transaction. That transaction
 * also creates the tables of a new file, so a failure cannot leave a valid database without records.
 */
export function replaceStoredWardrobe(
  connection: DatabaseConnection,
  { rows, backupStatus }: StoredWardrobe,
  replacedAt: string,
): Promise<void> {
  return runTransaction(connection, async () => {
    await applyMigrations(connection);
    await connection.executeScript(
      `DELETE FROM previous_records;
       INSERT INTO previous_records SELECT collection, id, json FROM records ORDER BY rowid;`,
    );
    await replaceRecordRows(connection, rows);
    await writeDeviceStateRow(connection, PREVIOUS_WARDROBE_FIELD, {
      replacedAt,
      backupStatus: await readDeviceStateRow(connection, BACKUP_STATUS_FIELD),
    });
    await writeDeviceStateRow(connection, BACKUP_STATUS_FIELD, backupStatus);
  });
}

/** Swaps `records` and `previous_records`, so a second call undoes the first. */
export async function swapStoredWardrobes(
  connection: DatabaseConnection,
  replacedAt: string,
): Promise<void> {
  const rows = await readRecordRows(connection, 'previous_records');
  if (rows.length === 0) throw new Error('previous_records is empty');
  const previousState = await readDeviceStateRow(connection, PREVIOUS_WARDROBE_FIELD);
  const backupStatus = previousState?.backupStatus ?? null;
  await replaceStoredWardrobe(connection, { rows, backupStatus }, replacedAt);
}
