export interface SourceRow {
  /** The 1-based number that a spreadsheet shows for the row. */
  rowNumber: number;
  /** Trimmed, without trailing empty cells. */
  cells: readonly string[];
  /** The cell count in the file, with trailing empty cells. Absent from a rearranged row. */
  untrimmedCellCount?: number;
  /** The cells that follow a delimiter and a space in the file. */
  spacedCells?: readonly string[];
  /** The title of the row's list, in a sheet with several lists side by side. */
  sectionTitle?: string;
}

export interface DataRow extends SourceRow {
  /** The nearest heading above the row, such as "Shoes"; empty without one. */
  sectionTitle: string;
}

export interface Column {
  /** Index into `SourceRow.cells`. */
  index: number;
  /** Empty when the column has no name. */
  header: string;
  /** Values from evenly spaced rows, without placeholders. */
  sampleValues: readonly string[];
}

export interface ImportWarning {
  /** Null when the warning is about the whole file. */
  rowNumber: number | null;
  /** User text. */
  message: string;
}

/** The item rows of a sheet, before its columns are sampled. */
export interface TableContent {
  /** Empty for a sheet without a header. */
  headers: readonly string[];
  rows: readonly DataRow[];
  warnings: readonly ImportWarning[];
}

export interface Table {
  /** Only the columns that hold a value. */
  columns: readonly Column[];
  rows: readonly DataRow[];
  /** One for each skipped or malformed row. */
  warnings: readonly ImportWarning[];
  /** True for this app's item export, whose cells are read literally. */
  isItemExport: boolean;
  contentHash: string;
}

export function listFilledCells(row: SourceRow): string[] {
  return row.cells.filter((cell) => cell !== '');
}

export function countColumns(rows: readonly SourceRow[]): number {
  return rows.reduce((columnCount, row) => Math.max(columnCount, row.cells.length), 0);
}

/** Returns the header, or the spreadsheet's own name for a column without one: "Column AB". */
export function formatColumnName({ header, index }: Column): string {
  return header === '' ? `Column ${formatColumnLetters(index)}` : header;
}

function formatColumnLetters(index: number): string {
  const letter = String.fromCharCode('A'.charCodeAt(0) + (index % 26));
  return index < 26 ? letter : formatColumnLetters(Math.floor(index / 26) - 1) + letter;
}
