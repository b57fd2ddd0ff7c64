import type { Column, Table } from '../table/table';
import { parseAvailabilityStatus } from '../values/attributes';
import { parseCount } from '../values/numbers';
import { isSeasonName } from '../values/seasons';
import { isDecoyHeader, isKnownHeader, scoreHeader } from './headers';
import {
  acceptsMultipleColumns,
  IMPORT_FIELD_LABELS,
  IMPORT_FIELDS,
  type ColumnMapping,
  type ImportField,
} from './import-field';
import {
  calculateCompatibleShare,
  calculateDistinctiveShare,
  hasCurrency,
  isCheckboxColumn,
} from './score-values';

/** Below this share of usable values a header is misleading, like a "Cost" that holds "cheap". */
const MIN_COMPATIBLE_SHARE = 0.2;
/** From this share on, values identify their field without a header. */
const MIN_DISTINCTIVE_SHARE = 0.5;
const ROW_NUMBER_HEADER = /^(?:(?:item )?(?:#|id|no\.?|number)|nr\.?|row|index)$/i;

function isRowNumberColumn({ header, sampleValues }: Column): boolean {
  if (ROW_NUMBER_HEADER.test(header))
    return sampleValues.every((value) => parseCount(value) !== null);
  return header === '' && sampleValues.every((value, index) => value === String(index + 1));
}

/** Returns the field of a column that competes with no other column. */
function findFixedField(column: Column): ImportField | null {
  if (isRowNumberColumn(column) || scoreHeader(column.header, 'ignored') > 0) return 'ignored';
  if (isSeasonName(column.header) && isCheckboxColumn(column)) return 'seasons';
  return null;
}

/** Separates the fields that share headers such as "Item", "Type" and "Category". */
function calculateTieBreaker(column: Column, field: ImportField): number {
  // "Item" is the name even when it holds only garment words; "Color name" is not.
  if (field === 'name') return isKnownHeader(column.header) ? 1 : -0.5;
  return field === 'category' || field === 'garmentType'
    ? calculateDistinctiveShare(column, field)
    : 0;
}

function scoreValues(column: Column, field: ImportField): number {
  if (field === 'price' && hasCurrency(column)) return calculateCompatibleShare(column, field);
  // An English header that names neither a price nor a purchase is above other numbers or dates.
  if ((field === 'price' || field === 'purchasedOn') && /[a-z]/i.test(column.header)) return 0;
  return calculateDistinctiveShare(column, field);
}

/** Returns 0 when `column` cannot be `field`. Any match of the header outranks one of values only. */
function scoreField(column: Column, field: ImportField): number {
  const { header } = column;
  if (field === 'availabilityStatus' && parseAvailabilityStatus(header) !== null) {
    return parseAvailabilityStatus(header) !== 'available' && isCheckboxColumn(column) ? 1 : 0;
  }
  if (isDecoyHeader(header)) return 0;

  const headerScore = scoreHeader(header, field);
  if (headerScore > 0) {
    const compatibleShare = calculateCompatibleShare(column, field);
    if (compatibleShare < MIN_COMPATIBLE_SHARE) return 0;
    return headerScore + compatibleShare + calculateTieBreaker(column, field);
  }
  const valueScore = isKnownHeader(header) ? 0 : scoreValues(column, field);
  return valueScore >= MIN_DISTINCTIVE_SHARE ? valueScore : 0;
}

function canHoldNames(column: Column): boolean {
  return (
    !isDecoyHeader(column.header) &&
    !isKnownHeader(column.header) &&
    !isCheckboxColumn(column) &&
    calculateCompatibleShare(column, 'name') >= MIN_DISTINCTIVE_SHARE
  );
}

function mapItemExportColumn({ header }: Column): ImportField {
  return IMPORT_FIELDS.find((field) => IMPORT_FIELD_LABELS[field] === header) ?? 'notes';
}

/** Gives each field its highest-scoring column. The remaining columns are mapped to notes. */
export function proposeMapping({ columns, isItemExport }: Table): ColumnMapping {
  if (isItemExport) return columns.map(mapItemExportColumn);

  const mapping = columns.map(findFixedField);
  const candidates = columns
    .flatMap((column, position) =>
      IMPORT_FIELDS.map((field) => ({ position, field, score: scoreField(column, field) })),
    )
    .filter(({ field, score }) => field !== 'notes' && score > 0)
    .sort((first, second) => second.score - first.score || first.position - second.position);
  for (const { position, field } of candidates) {
    if (acceptsMultipleColumns(field) || !mapping.includes(field)) mapping[position] ??= field;
  }

  if (!mapping.includes('name')) {
    const position = columns.findIndex((column, index) => !mapping[index] && canHoldNames(column));
    // Beside a garment type, which can name the items, only a first column is likely to be names.
    if (position === 0 || (position > 0 && !mapping.includes('garmentType')))
      mapping[position] = 'name';
  }
  return mapping.map((field) => field ?? 'notes');
}
