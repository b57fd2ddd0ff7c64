import type { DatabaseConnection } from '../services/database';
import { runTransaction } from './transaction';

const TABLE_NAMES = ['records', 'previous_records', 'device_state'];

export async function deleteAllRows(connection: DatabaseConnection): Promise<void> {
  // Zeroes the deleted rows at once, in case the app is terminated before `compactDatabase`.
  await connection.executeScript('PRAGMA secure_delete = ON');
  await runTransaction(connection, async () => {
    for (const tableName of TABLE_NAMES) {
      await connection.runStatement(`DELETE FROM ${tableName}`, []);
    }
  });
}

/** Drops the free pages, which retain the text of earlier writes. */
export async function compactDatabase(connection: DatabaseConnection): Promise<void> {
  await connection.executeScript('VACUUM');
}
