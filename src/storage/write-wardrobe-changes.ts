import * as v from 'valibot';

import { settingsSchema } from '../domain/settings/settings';
import type { IdentifiedRecord } from '../domain/wardrobe/records';
import { COLLECTION_NAMES, COLLECTION_SCHEMAS, type Wardrobe } from '../domain/wardrobe/wardrobe';
import type { DatabaseConnection } from '../services/database';
import type { TaskOptions } from '../services/task-options';
import { yieldToEventLoop } from '../services/yield-to-event-loop';
import { diffRecords } from './diff-records';
import { SETTINGS_COLLECTION } from './parse-record-rows';
import { processWithProgress } from './progress';
import {
  deleteRecordRows,
  splitIntoBatches,
  upsertRecordRows,
  type RecordKey,
  type RecordRow,
} from './record-rows';
import { runTransaction } from './transaction';

interface ChangedRecord {
  collection: string;
  schema: v.GenericSchema;
  record: IdentifiedRecord;
}

function serializeRecord({ collection, schema, record }: ChangedRecord): RecordRow {
  const result = v.safeParse(schema, record);
  if (!result.success) {
    throw new TypeError(
      `Record ${record.id} in ${collection} is invalid: ${v.summarize(result.issues)}`,
    );
  }
  return { collection, id: record.id, json: JSON.stringify(record) };
}

/** Validates the records that differ between the two wardrobes and writes them in one transaction. */
export async function writeWardrobeChanges(
  connection: DatabaseConnection,
  previousWardrobe: Wardrobe,
  nextWardrobe: Wardrobe,
  options: TaskOptions = {},
): Promise<void> {
  const changes: ChangedRecord[] = [];
  const removedKeys: RecordKey[] = [];

  for (const collection of COLLECTION_NAMES) {
    const { changedRecords, removedIds } = diffRecords(
      previousWardrobe[collection],
      nextWardrobe[collection],
    );
    for (const record of changedRecords) {
      changes.push({ collection, schema: COLLECTION_SCHEMAS[collection], record });
    }
    for (const id of removedIds) removedKeys.push({ collection, id });
  }
  if (nextWardrobe.settings !== previousWardrobe.settings) {
    changes.push({
      collection: SETTINGS_COLLECTION,
      schema: settingsSchema,
      record: nextWardrobe.settings,
    });
  }
  if (changes.length === 0 && removedKeys.length === 0) return;

  await runTransaction(connection, async () => {
    await deleteRecordRows(connection, removedKeys);
    await processWithProgress(splitIntoBatches(changes), options, async (batch) => {
      await upsertRecordRows(connection, batch.map(serializeRecord));
      if (options.onProgress) await yieldToEventLoop();
    });
  });
}
