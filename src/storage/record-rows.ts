import { splitIntoChunks } from '../domain/collections/split-into-chunks';
import type { DatabaseConnection } from '../services/database';

export interface RecordKey {
  collection: string;
  id: string;
}

/** A row of the `records` table. `json` is not validated. */
export interface RecordRow extends RecordKey {
  json: string;
}

export const RECORD_TABLES = ['records', 'previous_records'] as const;
type RecordTable = (typeof RECORD_TABLES)[number];

/** Each statement is one asynchronous native call, so rows are written in batches. */
const ROWS_PER_STATEMENT = 200;

export function splitIntoBatches<Row>(rows: readonly Row[]): Row[][] {
  return splitIntoChunks(rows, ROWS_PER_STATEMENT);
}

/** Returns every row in insertion order. */
export function readRecordRows(
  connection: DatabaseConnection,
  table: RecordTable = 'records',
): Promise<RecordRow[]> {
  return connection.queryRows<RecordRow>(
    `SELECT collection, id, json FROM ${table} ORDER BY rowid`,
  );
}

export async function upsertRecordRows(
  connection: DatabaseConnection,
  rows: readonly RecordRow[],
  table: RecordTable = 'records',
): Promise<void> {
  for (const batch of splitIntoBatches(rows)) {
    await connection.runStatement(
      `INSERT INTO ${table} (collection, id, json) VALUES ${batch.map(() => '(?, ?, ?)').join(', ')}
       ON CONFLICT (collection, id) DO UPDATE SET json = excluded.json`,
      batch.flatMap((row) => [row.collection, row.id, row.json]),
    );
  }
}

/** Call it only inside a transaction. */
export async function replaceRecordRows(
  connection: DatabaseConnection,
  rows: readonly RecordRow[],
  table: RecordTable = 'records',
): Promise<void> {
  await connection.executeScript(`DELETE FROM ${table}`);
  await upsertRecordRows(connection, rows, table);
}

export async function deleteRecordRows(
  connection: DatabaseConnection,
  keys: readonly RecordKey[],
): Promise<void> {
  for (const batch of splitIntoBatches(keys)) {
    await connection.runStatement(
      `DELETE FROM records WHERE ${batch.map(() => '(collection = ? AND id = ?)').join(' OR ')}`,
      batch.flatMap((key) => [key.collection, key.id]),
    );
  }
}
