import { MAX_NAME_LENGTH } from '../../wardrobe/field-schemas';
import type { Column, Table } from '../table/table';
import { findColors } from '../values/colors';
import { parseCount } from '../values/numbers';
import { isSeasonName } from '../values/seasons';
import { isKnownHeader, isUnrelatedHeader, scoreHeader } from './headers';
import {
  acceptsMultipleColumns,
  assignField,
  IMPORT_FIELD_LABELS,
  IMPORT_FIELDS,
  type ColumnMapping,
  type ImportField,
} from './import-field';
import { MIN_DISTINCTIVE_SHARE, scoreField } from './score-field';
import {
  calculateCompatibleShare,
  calculateDistinctiveShare,
  calculateShare,
  isCheckboxColumn,
} from './score-values';
import { findSideTableColumns } from './side-table';
import { findWearPeriodColumns } from './wear-columns';

const ROW_NUMBER_HEADER = /^(?:(?:item )?(?:#|id|no\.?|number)|nr\.?|s[lr]?\.? ?no\.?|row|index)$/i;

/** `values` can be a sample of every nth row, so the step between them need not be 1. */
function isNumberSequence(values: readonly string[]): boolean {
  const [start = 0, next = start + 1] = values.map(Number);
  const step = next - start;
  return (
    start <= 1 && step > 0 && values.every((value, index) => Number(value) === start + index * step)
  );
}

function isRowNumberColumn({ header, sampleValues }: Column, isFirstColumn: boolean): boolean {
  if (header === '') return isFirstColumn && isNumberSequence(sampleValues);
  return (
    ROW_NUMBER_HEADER.test(header) && sampleValues.every((value) => parseCount(value) !== null)
  );
}

/** Returns the field of a column that is mapped without scoring, else null. */
function findFixedField(column: Column, isFirstColumn: boolean): ImportField | null {
  if (isRowNumberColumn(column, isFirstColumn)) return 'ignored';
  if (scoreHeader(column.header, 'ignored') > 0) return 'ignored';
  if (isSeasonName(column.header) && isCheckboxColumn(column)) return 'seasons';
  return null;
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
  const mapping = columns.map((column, mappingIndex) =>
    sideTableColumns.includes(column) ? 'ignored' : findFixedField(column, mappingIndex === 0),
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
    if (!mapping.includes(field) || canShareField(columns[mappingIndex]?.header ?? '', field)) {
      mapping[mappingIndex] ??= field;
    }
  }

  if (!mapping.includes('wearCount')) {
    for (const column of periodColumns) mapping[columns.indexOf(column)] ??= 'wearCount';
  }

  if (!mapping.includes('name')) {
    const mappingIndex = columns.findIndex(
      (column, index) => !mapping[index] && isPossibleNameColumn(column),
    );
    // Beside a garment type, which can name the items, only a first column is likely to be names.
    if (mappingIndex === 0 || (mappingIndex > 0 && !mapping.includes('garmentType'))) {
      mapping[mappingIndex] = 'name';
    }
  }
  return preferDescriptiveNames(
    columns,
    mapping.map((field) => field ?? 'notes'),
  );
}
