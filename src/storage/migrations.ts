import type { DatabaseConnection } from '../services/database';
import { readRecordRows, RECORD_TABLES, replaceRecordRows, type RecordRow } from './record-rows';
import { runTransaction } from './transaction';

interface Migration {
  /** Changes tables. It must not change records, because it does not run on a restored backup. */
  script?: string;
  /** Changes records, in the database and in a restored backup. It keeps rows that it cannot parse. */
  upgradeRows?: (rows: readonly RecordRow[]) => readonly RecordRow[];
}

/** The migration at index N upgrades `schemaVersion` N to N + 1. Never edit a released one. */
export const MIGRATIONS: readonly Migration[] = [
  {
    script: `
      CREATE TABLE records (
        collection TEXT NOT NULL, id TEXT NOT NULL, json TEXT NOT NULL, PRIMARY KEY (collection, id)
      );
      CREATE TABLE previous_records (
        collection TEXT NOT NULL, id TEXT NOT NULL, json TEXT NOT NULL, PRIMARY KEY (collection, id)
      );
      CREATE TABLE device_state (key TEXT NOT NULL PRIMARY KEY, json TEXT NOT NULL);`,
  },
];

export const SCHEMA_VERSION = MIGRATIONS.length;

export class NewerSchemaError extends Error {
  constructor(schemaVersion: number) {
    super(`schemaVersion must be at most ${SCHEMA_VERSION}, received ${schemaVersion}`);
  }
}

/** `schemaVersion` is SQLite's `user_version`. */
async function readSchemaVersion(connection: DatabaseConnection): Promise<number> {
  const [versionRow] = await connection.queryRows<{ user_version: number }>('PRAGMA user_version');
  return versionRow?.user_version ?? 0;
}

/** Upgrades `rows` that were written at `schemaVersion`. */
export function upgradeRecordRows(
  rows: readonly RecordRow[],
  schemaVersion: number,
  migrations = MIGRATIONS,
): readonly RecordRow[] {
  return migrations
    .slice(schemaVersion)
    .reduce((currentRows, { upgradeRows }) => upgradeRows?.(currentRows) ?? currentRows, rows);
}

/** Applies the pending `migrations`. Call it only inside a transaction. */
export async function applyMigrations(
  connection: DatabaseConnection,
  migrations = MIGRATIONS,
): Promise<void> {
  const schemaVersion = await readSchemaVersion(connection);
  for (const { script, upgradeRows } of migrations.slice(schemaVersion)) {
    if (script) await connection.executeScript(script);
    if (!upgradeRows) continue;
    for (const table of RECORD_TABLES) {
      const rows = await readRecordRows(connection, table);
      await replaceRecordRows(connection, upgradeRows(rows), table);
    }
  }
  await connection.executeScript(`PRAGMA user_version = ${migrations.length}`);
}

/** Applies the pending `migrations` in one transaction. */
export async function migrateDatabase(
  connection: DatabaseConnection,
  migrations = MIGRATIONS,
): Promise<void> {
  const schemaVersion = await readSchemaVersion(connection);
  if (schemaVersion > migrations.length) throw new NewerSchemaError(schemaVersion);
  if (schemaVersion === migrations.length) return;
  await runTransaction(connection, () => applyMigrations(connection, migrations));
}
