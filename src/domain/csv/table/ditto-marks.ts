import { truncateText } from '../../text/truncate-text';
import { MAX_NOTES_LENGTH } from '../../wardrobe/field-schemas';
import type { DataRow } from './table';

const DITTO_MARK = /^(?:["”〃]|''|ditto|same as above)$/i;
/** Bounds the text that a column of ditto marks produces. It exceeds what an item can store. */
const MAX_COPIED_LENGTH = 2 * MAX_NOTES_LENGTH;

/** Replaces each ditto mark with the cell above it. */
export function expandDittoMarks(rows: readonly DataRow[]): DataRow[] {
  let previousCells: readonly string[] = [];
  return rows.map((row) => {
    const cells = row.cells.map((cell, index) =>
      DITTO_MARK.test(cell) ? truncateText(previousCells[index] || cell, MAX_COPIED_LENGTH) : cell,
    );
    previousCells = cells;
    return { ...row, cells };
  });
}
