import type * as v from 'valibot';

import { settingsSchema, type Settings } from '../domain/settings/settings';
import type { IdentifiedRecord } from '../domain/wardrobe/records';
import {
  COLLECTION_NAMES,
  COLLECTION_SCHEMAS,
  createEmptyWardrobe,
  type Wardrobe,
} from '../domain/wardrobe/wardrobe';
import { parseJson } from './parse-json';
import type { RecordRow } from './record-rows';

/** The collection of the single settings record. */
export const SETTINGS_COLLECTION = 'settings';

export interface ParsedWardrobe {
  wardrobe: Wardrobe;
  invalidRecordCount: number;
}

function parseCollection<Entry extends IdentifiedRecord>(
  rows: readonly RecordRow[],
  collection: string,
  schema: v.GenericSchema<unknown, Entry>,
): Entry[] {
  const records: Entry[] = [];
  for (const row of rows.filter((candidate) => candidate.collection === collection)) {
    const record = parseJson(schema, row.json);
    if (record?.id === row.id) records.push(record);
  }
  return records;
}

/** Builds a wardrobe from the valid `rows` and counts the others. */
export function parseRecordRows(
  rows: readonly RecordRow[],
  defaultSettings: Settings,
): ParsedWardrobe {
  const settingsRecords = parseCollection(rows, SETTINGS_COLLECTION, settingsSchema);
  let wardrobe = createEmptyWardrobe(settingsRecords.at(-1) ?? defaultSettings);
  let validRecordCount = settingsRecords.length;

  for (const collection of COLLECTION_NAMES) {
    const records = parseCollection<IdentifiedRecord>(
      rows,
      collection,
      COLLECTION_SCHEMAS[collection],
    );
    wardrobe = { ...wardrobe, [collection]: records };
    validRecordCount += records.length;
  }
  return { wardrobe, invalidRecordCount: rows.length - validRecordCount };
}
