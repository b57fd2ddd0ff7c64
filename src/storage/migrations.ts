import type { DatabaseConnection } from '../services/database';
import { runTransaction } from './transaction';

/** The script at index N upgrades `schemaVersion` N to N + 1. Never edit a released script. */
const MIGRATION_SCRIPTS = [
  `CREATE TABLE records (
     collection TEXT NOT NULL, id TEXT NOT NULL, json TEXT NOT NULL, PRIMARY KEY (collection, id)
   );
   CREATE TABLE previous_records (
     collection TEXT NOT NULL, id TEXT NOT NULL, json TEXT NOT NULL, PRIMARY KEY (collection, id)
   );
   CREATE TABLE device_state (key TEXT NOT NULL PRIMARY KEY, json TEXT NOT NULL);`,
];

export const SCHEMA_VERSION = MIGRATION_SCRIPTS.length;

export class NewerSchemaError extends Error {
  constructor(schemaVersion: number) {
    super(`schemaVersion must be at most ${SCHEMA_VERSION}, received ${schemaVersion}`);
  }
}

/** Upgrades the database to SCHEMA_VERSION. `schemaVersion` is SQLite's `user_version`. */
export async function migrateDatabase(connection: DatabaseConnection): Promise<void> {
  const [versionRow] = await connection.queryRows<{ user_version: number }>('PRAGMA user_version');
  const schemaVersion = versionRow?.user_version ?? 0;
  if (schemaVersion > SCHEMA_VERSION) throw new NewerSchemaError(schemaVersion);
  if (schemaVersion === SCHEMA_VERSION) return;

  await runTransaction(connection, async () => {
    for (const script of MIGRATION_SCRIPTS.slice(schemaVersion)) {
      await connection.executeScript(script);
    }
    await connection.executeScript(`PRAGMA user_version = ${SCHEMA_VERSION}`);
  });
}
