import { formatCount } from '../../text/format-count';

const MAX_FILE_MEGABYTES = 10;
export const MAX_FILE_BYTE_COUNT = MAX_FILE_MEGABYTES * 1024 * 1024;
export const MAX_ROW_COUNT = 10_000;
export const MAX_COLUMN_COUNT = 500;
export const MAX_FILLED_CELL_COUNT = 1_000_000;
export const MAX_CELL_LENGTH = 50_000;

const SAVE_INSTRUCTIONS =
  'In Excel, choose File, Save As, then "CSV UTF-8". In Google Sheets or Numbers, download or export it as CSV.';

/** User text for each cause for which a whole file is refused. */
export const REFUSALS = {
  fileTooLarge: {
    title: 'This file is too large',
    message: `The limit is ${MAX_FILE_MEGABYTES} MB. Split it into smaller files and import them one at a time.`,
  },
  tooManyRows: {
    title: 'This file has too many rows',
    message: `The limit is ${formatCount(MAX_ROW_COUNT, 'row')}. Split it into smaller files and import them one at a time.`,
  },
  tooManyColumns: {
    title: 'This file has too many columns',
    message: `The limit is ${formatCount(MAX_COLUMN_COUNT, 'column')}. Remove the ones you don't need and choose it again.`,
  },
  tooManyCells: {
    title: 'This file has too many cells',
    message: `The limit is ${formatCount(MAX_FILLED_CELL_COUNT, 'filled cell')}. Remove the columns you don't need and choose it again.`,
  },
  cellTooLong: {
    title: 'A cell in this file is too long',
    message: `The limit is ${formatCount(MAX_CELL_LENGTH, 'character')} in one cell. Shorten it and choose the file again.`,
  },
  workbook: { title: 'This is a workbook, not a CSV file', message: SAVE_INSTRUCTIONS },
  notUtf8: { title: "This file isn't saved as UTF-8 text", message: SAVE_INSTRUCTIONS },
  notTabular: { title: "This isn't a CSV file", message: SAVE_INSTRUCTIONS },
  noRows: {
    title: 'This file has no items',
    message: 'It is empty or has only headings. Add one row for each item and choose it again.',
  },
  wearLog: {
    title: 'This looks like a log of what you wore',
    message:
      'It would add the same item once for each day. Choose a sheet with one row for each item.',
  },
  labeledLines: {
    title: 'This file has a line for each detail',
    message:
      'Put each item on one row, under column names such as Name, Color and Price, then choose it again.',
  },
  unquotedCommas: {
    title: 'The rows have more cells than column names',
    message:
      'Put quotation marks around each value that has a comma, or name the extra column, then choose the file again.',
  },
  unreadable: {
    title: "Couldn't open this file",
    message: 'Check that it has finished downloading to this phone, then choose it again.',
  },
};

export type CsvRefusalCause = keyof typeof REFUSALS;
