import { Directory, File, Paths } from 'expo-file-system';
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { Database, DatabaseConnection } from '../services/database';
import { deleteIfExists, ensureDirectory } from './directories';

const DATABASE_FILE_NAME = 'wardrobe.db';

/** Returns a new object each time, because `move` changes the `uri` of its source. */
function getDatabaseDirectory(): Directory {
  return new Directory(Paths.document, 'SQLite');
}

function createConnection(sqlite: SQLiteDatabase): DatabaseConnection {
  return {
    executeScript: (sql) => sqlite.execAsync(sql),
    async runStatement(sql, parameters) {
      await sqlite.runAsync(sql, [...parameters]);
    },
    queryRows: (sql, parameters = []) => sqlite.getAllAsync(sql, [...parameters]),
  };
}

/**
 * Quarantine renames the whole directory to `quarantine/<index>`. One rename is atomic, so a
 * database is never separated from its journal.
 */
export function createDeviceDatabase(): Database {
  const quarantineDirectory = new Directory(Paths.document, 'quarantine');
  let sqlitePromise: Promise<SQLiteDatabase> | null = null;

  function countQuarantinedFiles(): number {
    return quarantineDirectory.exists ? quarantineDirectory.list().length : 0;
  }

  async function closeConnection(): Promise<void> {
    const sqlite = await sqlitePromise;
    sqlitePromise = null;
    await sqlite?.closeAsync();
  }

  return {
    async getConnection() {
      sqlitePromise ??= openDatabaseAsync(DATABASE_FILE_NAME, {}, getDatabaseDirectory().uri);
      try {
        return createConnection(await sqlitePromise);
      } catch (error) {
        // A failed open is not cached, so that the user can try again.
        sqlitePromise = null;
        throw error;
      }
    },
    async quarantineFile() {
      await closeConnection();
      const name = String(countQuarantinedFiles());
      await ensureDirectory(getDatabaseDirectory()).move(
        new Directory(ensureDirectory(quarantineDirectory), name),
      );
    },
    async reinstateQuarantinedFile() {
      const lastDirectory = new Directory(quarantineDirectory, String(countQuarantinedFiles() - 1));
      if (!lastDirectory.exists) throw new Error(`${lastDirectory.uri} does not exist`);
      await closeConnection();
      deleteIfExists(getDatabaseDirectory());
      await lastDirectory.move(getDatabaseDirectory());
    },
    deleteQuarantinedFiles: async () => deleteIfExists(quarantineDirectory),
    hasQuarantinedFiles: async () => countQuarantinedFiles() > 0,
  };
}
