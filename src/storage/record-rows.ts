import type { DatabaseConnection } from '../services/database';

export interface RecordKey {
  collection: string;
  id: string;
}

/** A row of the `records` table. `json` is not validated. */
export interface RecordRow extends RecordKey {
  json: string;
}

/** Each statement is one asynchronous native call, so rows are written in batches. */
const ROWS_PER_STATEMENT = 200;

function splitIntoBatches<Row>(rows: readonly Row[]): Row[][] {
  const batches: Row[][] = [];
  for (let offset = 0; offset < rows.length; offset += ROWS_PER_STATEMENT) {
    batches.push(rows.slice(offset, offset + ROWS_PER_STATEMENT));
  }
  return batches;
}

/** Returns every row in insertion order. */
export function readRecordRows(connection: DatabaseConnection): Promise<RecordRow[]> {
  return connection.queryRows<RecordRow>('SELECT collection, id, json FROM records ORDER BY rowid');
}

export async function upsertRecordRows(
  connection: DatabaseConnection,
  rows: readonly RecordRow[],
): Promise<void> {
  for (const batch of splitIntoBatches(rows)) {
    await connection.runStatement(
      `INSERT INTO records (collection, id, json) VALUES ${batch.map(() => '(?, ?, ?)').join(', ')}
       ON CONFLICT (collection, id) DO UPDATE SET json = excluded.json`,
      batch.flatMap((row) => [row.collection, row.id, row.json]),
    );
  }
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
