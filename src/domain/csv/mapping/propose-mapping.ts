import { MAX_NAME_LENGTH } from '../../wardrobe/field-schemas';
import type { Column, Table } from '../table/table';
import { hasGarmentWord } from '../values/categories';
import { findColors } from '../values/colors';
import { parseCount } from '../values/numbers';
import { isSeasonName } from '../values/seasons';
import { findFlagTexts } from './flag-columns';
import { isKnownHeader, isListPriceHeader, isUnrelatedHeader, scoreHeader } from './headers';
import {
  acceptsMultipleColumns,
  assignField,
  IMPORT_FIELD_LABELS,
  IMPORT_FIELDS,
  type ColumnMapping,
  type ImportField,
} from './import-field';
import {
  calculateCompatibleShare,
  calculateDistinctiveShare,
  calculateShare,
  hasCurrency,
  isCheckboxColumn,
} from './score-values';
import { findSideTableColumns } from './side-table';
import { findWearPeriodColumns } from './wear-columns';

/** Below this share of usable values a header is misleading, like a "Cost" that holds "cheap". */
const MIN_COMPATIBLE_SHARE = 0.2;
/** Higher, because the 1 of a rating from 1 to 5 also reads as a yes. */
const MIN_FAVORITE_SHARE = 0.75;
/** From this share on, values identify their field without a header. */
const MIN_DISTINCTIVE_SHARE = 0.5;
const MAX_LEVEL = 5;
const ROW_NUMBER_HEADER = /^(?:(?:item )?(?:#|id|no\.?|number)|nr\.?|row|index)$/i;

function isRowNumberColumn({ header, sampleValues }: Column): boolean {
  if (ROW_NUMBER_HEADER.test(header))
    return sampleValues.every((value) => parseCount(value) !== null);
  return header === '' && sampleValues.every((value, index) => value === String(index + 1));
}

/** Returns the field of a column that is mapped without scoring, else null. */
function findFixedField(column: Column): ImportField | null {
  if (isRowNumberColumn(column) || scoreHeader(column.header, 'ignored') > 0) return 'ignored';
  if (isSeasonName(column.header) && isCheckboxColumn(column)) return 'seasons';
  return null;
}

/** True for an "Amount" column that contains quantities instead of prices. */
function isQuantityColumn({ header, sampleValues }: Column): boolean {
  return /^(?:amount|amt)$/i.test(header) && sampleValues.every((value) => /^1?\d$/.test(value));
}

/** True for a warmth or a formality from 1 to 10, whose numbers are not the app's levels. */
function hasOtherScale({ sampleValues }: Column, field: ImportField): boolean {
  const isLevel = field === 'warmthLevel' || field === 'formalityLevel';
  return isLevel && sampleValues.some((value) => Number(value) > MAX_LEVEL);
}

/** True for the "Name" of a family's sheet, which repeats a few values that are not garments. */
function isOwnerColumn({ sampleValues }: Column): boolean {
  return (
    new Set(sampleValues).size <= sampleValues.length / 2 && !sampleValues.some(hasGarmentWord)
  );
}

/** Separates the fields that share headers such as "Item", "Type" and "Price". */
function calculateTieBreaker(column: Column, field: ImportField): number {
  if (field === 'price') return isListPriceHeader(column.header) ? -1 : 0;
  if (field === 'name' && isOwnerColumn(column)) return -0.5;
  // "Item" is the name even when it holds only garment words; "Color name" is not.
  if (field === 'name') return isKnownHeader(column.header) ? 1 : -0.5;
  return field === 'category' || field === 'garmentType'
    ? calculateDistinctiveShare(column, field)
    : 0;
}

function scoreValues(column: Column, field: ImportField): number {
  if (field === 'price' && hasCurrency(column)) return calculateCompatibleShare(column, field);
  // Under an English header that matches neither field, numbers and dates have another meaning.
  if ((field === 'price' || field === 'purchasedOn') && /[a-z]/i.test(column.header)) return 0;
  return calculateDistinctiveShare(column, field);
}

/** Returns 0 when `column` cannot be `field`. Any match of the header outranks one of values only. */
function scoreField(column: Column, field: ImportField): number {
  const { header } = column;
  if (field === 'availabilityStatus' && findFlagTexts(column, field)) return 1;
  if (isUnrelatedHeader(header) || isQuantityColumn(column) || hasOtherScale(column, field))
    return 0;

  const headerScore = scoreHeader(header, field);
  if (headerScore > 0) {
    const compatibleShare = calculateCompatibleShare(column, field);
    const minShare = field === 'favorite' ? MIN_FAVORITE_SHARE : MIN_COMPATIBLE_SHARE;
    if (compatibleShare < minShare) return 0;
    return headerScore + compatibleShare + calculateTieBreaker(column, field);
  }
  const valueScore = isKnownHeader(header) ? 0 : scoreValues(column, field);
  return valueScore >= MIN_DISTINCTIVE_SHARE ? valueScore : 0;
}

/** Whether a column adds to a `field` that has one already. Values alone, as under "Trim", do not. */
function canShareField(header: string, field: ImportField): boolean {
  // Adding "Wears this year" to "Total wears" would count those wears twice.
  if (!acceptsMultipleColumns(field) || field === 'wearCount') return false;
  return /^(?:secondary|accent)?$/i.test(header) || scoreHeader(header, field) > 0;
}

function isPossibleNameColumn(column: Column): boolean {
  return (
    !isUnrelatedHeader(column.header) &&
    !isKnownHeader(column.header) &&
    !isCheckboxColumn(column) &&
    calculateCompatibleShare(column, 'name') >= MIN_DISTINCTIVE_SHARE
  );
}

function mapItemExportColumn({ header }: Column): ImportField {
  return IMPORT_FIELDS.find((field) => IMPORT_FIELD_LABELS[field] === header) ?? 'notes';
}

/** Beside an "Item" that holds only "Shirt", a "Description" such as "Blue oxford" is the name. */
function preferDescriptiveNames(columns: readonly Column[], mapping: ColumnMapping): ColumnMapping {
  const nameColumn = columns[mapping.indexOf('name')];
  if (!nameColumn || mapping.includes('colors') || mapping.includes('garmentType')) return mapping;
  const descriptionIndex = columns.findIndex(
    (column, mappingIndex) =>
      mapping[mappingIndex] === 'notes' &&
      scoreHeader(column.header, 'name') > 0 &&
      column.sampleValues.every((value) => value.length <= MAX_NAME_LENGTH) &&
      calculateShare(column, (value) => findColors(value).length > 0) > MIN_DISTINCTIVE_SHARE,
  );
  const hasTypeNames = calculateDistinctiveShare(nameColumn, 'garmentType') > MIN_DISTINCTIVE_SHARE;
  if (descriptionIndex === -1 || !hasTypeNames) return mapping;
  return assignField(
    assignField(mapping, mapping.indexOf('name'), 'garmentType'),
    descriptionIndex,
    'name',
  );
}

/** Gives each field its highest-scoring column. The remaining columns are mapped to notes. */
export function proposeMapping({ columns, isItemExport }: Table): ColumnMapping {
  if (isItemExport) return columns.map(mapItemExportColumn);

  const sideTableColumns = findSideTableColumns(columns);
  const periodColumns = findWearPeriodColumns(columns);
  const mapping = columns.map((column) =>
    sideTableColumns.includes(column) ? 'ignored' : findFixedField(column),
  );
  const candidates = columns
    .flatMap((column, mappingIndex) =>
      periodColumns.includes(column)
        ? []
        : IMPORT_FIELDS.map((field) => ({ mappingIndex, field, score: scoreField(column, field) })),
    )
    .filter(({ field, score }) => field !== 'notes' && score > 0)
    .sort(
      (first, second) => second.score - first.score || first.mappingIndex - second.mappingIndex,
    );
  for (const { mappingIndex, field } of candidates) {
    if (!mapping.includes(field) || canShareField(columns[mappingIndex]?.header ?? '', field))
      mapping[mappingIndex] ??= field;
  }

  if (!mapping.includes('wearCount')) {
    for (const column of periodColumns) mapping[columns.indexOf(column)] ??= 'wearCount';
  }

  if (!mapping.includes('name')) {
    const mappingIndex = columns.findIndex(
      (column, index) => !mapping[index] && isPossibleNameColumn(column),
    );
    // Beside a garment type, which can name the items, only a first column is likely to be names.
    if (mappingIndex === 0 || (mappingIndex > 0 && !mapping.includes('garmentType')))
      mapping[mappingIndex] = 'name';
  }
  return preferDescriptiveNames(
    columns,
    mapping.map((field) => field ?? 'notes'),
  );
}
