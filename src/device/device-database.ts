import { Directory, Paths } from 'expo-file-system';
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { Database, DatabaseConnection } from '../services/database';
import { deleteIfExists, ensureDirectory } from './directories';

const DATABASE_FILE_NAME = 'wardrobe.db';

/** Returns a new object each time, because `move` changes the `uri` of its source. */
function getDatabaseDirectory(parentDirectory = Paths.document): Directory {
  return new Directory(parentDirectory, 'SQLite');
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
 * Quarantine moves the whole directory into `quarantine/<index>`. That is one atomic rename,
 * so a database is never separated from its journal.
 */
export function createDeviceDatabase(): Database {
  const quarantineDirectory = new Directory(Paths.document, 'quarantine');
  let sqlitePromise: Promise<SQLiteDatabase> | null = null;

  function getQuarantineSubdirectory(index: number): Directory {
    return new Directory(quarantineDirectory, String(index));
  }

  function countQuarantinedFiles(): number {
    let fileCount = 0;
    while (getDatabaseDirectory(getQuarantineSubdirectory(fileCount)).exists) fileCount += 1;
    return fileCount;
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
      const subdirectory = ensureDirectory(getQuarantineSubdirectory(countQuarantinedFiles()));
      await ensureDirectory(getDatabaseDirectory()).move(subdirectory);
    },
    async reinstateQuarantinedFile() {
      const fileCount = countQuarantinedFiles();
      if (fileCount === 0) throw new Error(`${quarantineDirectory.uri} contains no database`);
      await closeConnection();
      deleteIfExists(getDatabaseDirectory());
      await getDatabaseDirectory(getQuarantineSubdirectory(fileCount - 1)).move(Paths.document);
    },
    deleteQuarantinedFiles: async () => deleteIfExists(quarantineDirectory),
    hasQuarantinedFiles: async () => countQuarantinedFiles() > 0,
  };
}
