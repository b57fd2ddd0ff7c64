import { Directory, File, Paths } from 'expo-file-system';
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { Database, DatabaseConnection } from '../services/database';
import { createUniqueDirectory, deleteIfExists } from './directories';

const DATABASE_FILE_NAME = 'wardrobe.db';
/** A journal can hold committed records, so it is quarantined with its database. */
const DATABASE_FILE_SUFFIXES = ['', '-journal', '-wal', '-shm'];

function createConnection(sqlite: SQLiteDatabase): DatabaseConnection {
  return {
    executeScript: (sql) => sqlite.execAsync(sql),
    async runStatement(sql, parameters) {
      await sqlite.runAsync(sql, [...parameters]);
    },
    queryRows: (sql, parameters = []) => sqlite.getAllAsync(sql, [...parameters]),
  };
}

export function createDeviceDatabase(): Database {
  const databaseDirectory = new Directory(Paths.document, 'SQLite');
  const quarantineDirectory = new Directory(Paths.document, 'quarantine');
  let sqlitePromise: Promise<SQLiteDatabase> | null = null;

  return {
    async getConnection() {
      sqlitePromise ??= openDatabaseAsync(DATABASE_FILE_NAME, {}, databaseDirectory.uri);
      try {
        return createConnection(await sqlitePromise);
      } catch (error) {
        // A failed open is not cached, so that the user can try again.
        sqlitePromise = null;
        throw error;
      }
    },
    async quarantineFile() {
      const sqlite = await sqlitePromise;
      sqlitePromise = null;
      await sqlite?.closeAsync();

      const destinationDirectory = createUniqueDirectory(quarantineDirectory);
      for (const suffix of DATABASE_FILE_SUFFIXES) {
        const file = new File(databaseDirectory, DATABASE_FILE_NAME + suffix);
        if (file.exists) await file.move(destinationDirectory);
      }
    },
    deleteQuarantinedFiles: async () => deleteIfExists(quarantineDirectory),
    hasQuarantinedFiles: async () => quarantineDirectory.exists,
  };
}
