import type { DatabaseConnection } from '../services/database';

/** Commits every write of `runStatements`, or rolls all of them back and rethrows. */
export async function runTransaction(
  connection: DatabaseConnection,
  runStatements: () => Promise<void>,
): Promise<void> {
  try {
    await connection.executeScript('BEGIN IMMEDIATE');
    await runStatements();
    await connection.executeScript('COMMIT');
  } catch (error) {
    // After SQLITE_FULL or SQLITE_IOERR, SQLite has already rolled back and ROLLBACK fails.
    await connection.executeScript('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
