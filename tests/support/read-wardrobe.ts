import { parseRecordRows } from '../../src/storage/parse-record-rows';
import { readRecordRows } from '../../src/storage/record-rows';
import { buildWardrobe } from './builders';

/** Returns what `database` stores, which is what the next launch loads. */
export async function readWardrobe(database) {
  const rows = await readRecordRows(await database.getConnection());
  const { settings } = buildWardrobe({ settings: { tutorialDone: false } });
  return parseRecordRows(rows, settings).wardrobe;
}
