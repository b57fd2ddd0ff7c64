import { memoizeByReference } from './memoize-by-reference';

export interface IdentifiedRecord {
  readonly id: string;
}

const getCachedIndex = memoizeByReference((records: readonly IdentifiedRecord[]) => {
  const recordsById = new Map<string, IdentifiedRecord>();
  for (const record of records) recordsById.set(record.id, record);
  return recordsById;
});

/** Returns an id index of `records`, built once for each array. */
export function indexRecords<Entry extends IdentifiedRecord>(
  records: readonly Entry[],
): ReadonlyMap<string, Entry> {
  return getCachedIndex(records) as Map<string, Entry>;
}

/** Returns the records with the given `ids`, in that order. Unknown ids are skipped. */
export function selectRecords<Entry extends IdentifiedRecord>(
  records: readonly Entry[],
  ids: readonly string[],
): Entry[] {
  const recordsById = indexRecords(records);
  return ids.map((id) => recordsById.get(id)).filter((record) => record !== undefined);
}

/** Like `Array.prototype.map`, but returns `records` itself when `updateRecord` changes none. */
export function mapRecords<Entry>(
  records: readonly Entry[],
  updateRecord: (record: Entry) => Entry,
): readonly Entry[] {
  const updatedRecords = records.map(updateRecord);
  return updatedRecords.some((record, index) => record !== records[index])
    ? updatedRecords
    : records;
}

/** Like `Array.prototype.filter`, but returns `records` itself when all of them are kept. */
export function filterRecords<Entry>(
  records: readonly Entry[],
  isKept: (record: Entry) => boolean,
): readonly Entry[] {
  const keptRecords = records.filter(isKept);
  return keptRecords.length < records.length ? keptRecords : records;
}

export function replaceRecord<Entry extends IdentifiedRecord>(
  records: readonly Entry[],
  replacement: Entry,
): readonly Entry[] {
  return records.map((record) => (record.id === replacement.id ? replacement : record));
}

export function removeRecord<Entry extends IdentifiedRecord>(
  records: readonly Entry[],
  id: string,
): readonly Entry[] {
  return filterRecords(records, (record) => record.id !== id);
}

/** Returns `id`, or null when its record is no longer in `records`. */
export function resolveReference(
  records: readonly IdentifiedRecord[],
  id: string | null,
): string | null {
  return id !== null && indexRecords(records).has(id) ? id : null;
}

/** Appends `record`, and removes an existing record with the same id. */
export function appendRecord<Entry extends IdentifiedRecord>(
  records: readonly Entry[],
  record: Entry,
): readonly Entry[] {
  return [...removeRecord(records, record.id), record];
}
