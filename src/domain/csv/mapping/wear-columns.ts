import type { Column } from '../table/table';
import { isMonthName } from '../values/dates';
import { parseWearCount } from '../values/numbers';
import { createPhraseKeys, splitWords } from '../values/phrases';
import { parseFlag } from './flag-columns';
import { calculateShare } from './score-values';

const MIN_COUNT_SHARE = 0.8;
const PERIOD_QUALIFIERS = createPhraseKeys(
  'wears, worn, times, count, in, week, wk, day, month, q',
);

/** True for "Jan", "1/5/2024", "Week 3" and "Wears 2023". */
function isPeriodHeader(header: string): boolean {
  const words = splitWords(header).filter((word) => !PERIOD_QUALIFIERS.includes(word));
  return words.length > 0 && words.every((word) => /^\d+$/.test(word) || isMonthName(word));
}

function isWearValue(value: string): boolean {
  return parseWearCount(value) !== null || parseFlag(value) !== null;
}

/** Returns the columns of a sheet that counts, checks off or dates its wears in a column each. */
export function findWearPeriodColumns(columns: readonly Column[]): readonly Column[] {
  const periodColumns = columns.filter(
    (column) =>
      isPeriodHeader(column.header) && calculateShare(column, isWearValue) >= MIN_COUNT_SHARE,
  );
  return periodColumns.length > 1 ? periodColumns : [];
}
