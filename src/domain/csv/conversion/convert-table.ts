import type { LocalDate } from '../../dates/local-date';
import type { ItemFields } from '../../items/item';
import type { ColumnMapping, ImportField } from '../mapping/import-field';
import { proposeMapping } from '../mapping/propose-mapping';
import {
  detectValueFormats,
  type DetectedFormats,
  type ValueFormats,
} from '../mapping/value-formats';
import { createSkipWarning } from '../table/row-warnings';
import type { ImportWarning, Table } from '../table/table';
import { isWishListName } from '../values/attributes';
import { parseWearCount } from '../values/numbers';
import { createFieldTextReader } from './field-texts';
import { listFileWarnings } from './file-warnings';
import { readItem, type TableContext } from './read-item';
import { RowReader, type FieldTexts } from './row-reader';

/** The choices that the user can change in the preview. */
export interface ImportOptions extends ValueFormats {
  mapping: ColumnMapping;
}

export interface PreviewItem {
  /** Stable across mappings. `rowNumber` is not unique in a sheet with one list per column. */
  id: string;
  rowNumber: number;
  fields: ItemFields;
}

export interface ImportPreview {
  items: PreviewItem[];
  /** In row order, after those about the whole file. */
  warnings: ImportWarning[];
  formats: DetectedFormats;
}

const ROWS_PER_STEP = 200;
/** A row with none of these fields is not an item. It contains only units or formula results. */
const IDENTIFYING_FIELDS: readonly ImportField[] = [
  'name',
  'category',
  'garmentType',
  'colors',
  'brand',
  'tags',
];

/** Returns the `reason` for `createSkipWarning`, or null for a row that is an owned item. */
function findSkipReason(texts: FieldTexts, sectionTitle: string): string | null {
  if (IDENTIFYING_FIELDS.every((field) => texts[field] === undefined)) {
    return 'has no name or garment';
  }
  if (!isWishListName(texts.availabilityStatus ?? sectionTitle)) return null;
  // A spending log labels what was bought as a "Need" or a "Want".
  const isOwned =
    texts.purchasedOn !== undefined || (parseWearCount(texts.wearCount ?? '') ?? 0) > 0;
  return isOwned ? null : 'is on your wish list';
}

export function proposeOptions(table: Table): ImportOptions {
  return { mapping: proposeMapping(table), dateOrder: null, decimalSeparator: null };
}

/** Converts the rows of `table` to items. Yields the converted fraction, so that the caller can render. */
export function* convertTableInSteps(
  table: Table,
  { mapping, dateOrder, decimalSeparator }: ImportOptions,
  today: LocalDate,
): Generator<number, ImportPreview> {
  const formats = detectValueFormats(table, mapping);
  formats.dateOrder ??= dateOrder;
  formats.decimalSeparator ??= decimalSeparator;
  const context: TableContext = {
    isItemExport: table.isItemExport,
    hasSeasonColumn: mapping.includes('seasons'),
    formats,
    today,
  };
  const readFieldTexts = createFieldTextReader(table, mapping);
  const items: PreviewItem[] = [];
  const warnings = [...table.warnings];

  for (const [rowIndex, row] of table.rows.entries()) {
    if (rowIndex > 0 && rowIndex % ROWS_PER_STEP === 0) yield rowIndex / table.rows.length;
    const texts = readFieldTexts(row);
    const { rowNumber, sectionTitle } = row;
    const skipReason = findSkipReason(texts, sectionTitle);
    if (skipReason !== null) {
      warnings.push(createSkipWarning(row, skipReason));
      continue;
    }
    const reader = new RowReader(texts);
    items.push({
      id: String(rowIndex),
      rowNumber,
      fields: readItem(reader, sectionTitle, context),
    });
    for (const message of reader.warningMessages) warnings.push({ rowNumber, message });
  }

  const fieldSets = items.map((item) => item.fields);
  warnings.push(...listFileWarnings(table, mapping, formats, fieldSets));
  warnings.sort((first, second) => (first.rowNumber ?? 0) - (second.rowNumber ?? 0));
  return { items, warnings, formats };
}

export function convertTable(
  table: Table,
  options: ImportOptions,
  today: LocalDate,
): ImportPreview {
  const steps = convertTableInSteps(table, options, today);
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}
