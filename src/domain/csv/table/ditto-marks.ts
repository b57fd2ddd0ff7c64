import type { DataRow } from './table';

const DITTO_MARK = /^(?:["”〃]|''|ditto|same as above)$/i;

/** Replaces each ditto mark with the cell above it. */
export function expandDittoMarks(rows: readonly DataRow[]): DataRow[] {
  let previousCells: readonly string[] = [];
  return rows.map((row) => {
    const cells = row.cells.map((cell, index) =>
      DITTO_MARK.test(cell) ? previousCells[index] || cell : cell,
    );
    previousCells = cells;
    return { ...row, cells };
  });
}
