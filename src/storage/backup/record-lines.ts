import { strFromU8, strToU8 } from 'fflate';
import * as v from 'valibot';

import { MAX_RECORD_COUNT, MAX_RECORDS_BYTE_COUNT } from '../../domain/backup/limits';
import { assertBackup } from '../../domain/backup/refusal';
import { parseJson } from '../parse-json';
import type { RecordRow } from '../record-rows';

// `json` stays a string, so that a record which is not valid JSON is copied unchanged.
const recordRowSchema = v.object({ collection: v.string(), id: v.string(), json: v.string() });

export function serializeRecordLines(rows: readonly RecordRow[]): Uint8Array {
  assertBackup(rows.length <= MAX_RECORD_COUNT, 'recordsTooLarge');
  const bytes = strToU8(rows.map((row) => JSON.stringify(row)).join('\n'));
  assertBackup(bytes.length <= MAX_RECORDS_BYTE_COUNT, 'recordsTooLarge');
  return bytes;
}

export function parseRecordLines(bytes: Uint8Array): RecordRow[] {
  if (bytes.length === 0) return [];
  const lines = strFromU8(bytes).split('\n', MAX_RECORD_COUNT + 1);
  assertBackup(lines.length <= MAX_RECORD_COUNT, 'recordsTooLarge');

  const rows = lines.map((line) => {
    const row = parseJson(recordRowSchema, line);
    assertBackup(row, 'malformed');
    return row;
  });
  const keys = new Set(rows.map(({ collection, id }) => JSON.stringify([collection, id])));
  assertBackup(keys.size === rows.length, 'malformed');
  return rows;
}
