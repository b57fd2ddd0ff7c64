import { compareCodeUnits, createSortKey } from '../../text/compare-text';
import { isKnownHeader, scoreHeader } from '../mapping/headers';
import type { ColumnMapping, ImportField } from '../mapping/import-field';
import { isCheckboxColumn } from '../mapping/score-values';
import { isFormulaError, isPlaceholder } from '../table/cell-text';
import type { Column, SourceRow, Table } from '../table/table';
import { parseBoolean } from '../values/attributes';
import { splitCamelCase } from '../values/phrases';
import type { FieldTexts } from './row-reader';

/** In a checkbox column of one of these fields, a yes stands for the header: "Summer", "Sold". */
const CHECKBOX_FIELDS: readonly ImportField[] = ['seasons', 'tags', 'availabilityStatus'];
const SINGLE_LINE_FIELDS: readonly ImportField[] = ['name', 'brand', 'material', 'size'];
const UPPERCASE_LETTERS = /\b(?:i|cpw|id|sku|url|rrp|msrp|usd|eur|gbp|uk|eu)\b|^./g;

/** Returns "Store: " for a column named "STORE", and nothing for a column of notes. */
function formatNotePrefix({ header }: Column): string {
  if (header === '' || (isKnownHeader(header) && scoreHeader(header, 'notes') > 0)) return '';
  const label = splitCamelCase(header)
    .toLowerCase()
    .replace(/[\s_]+/g, ' ')
    .replace(UPPERCASE_LETTERS, (letters) => letters.toUpperCase());
  return /[:?]$/.test(label) ? `${label} ` : `${label}: `;
}

/** Returns a function that groups the cells of a row by the field of their column. */
export function createFieldTextReader(
  { columns, isItemExport }: Table,
  mapping: ColumnMapping,
): (row: SourceRow) => FieldTexts {
  const sources = columns
    .map((column, position) => {
      const field = mapping[position] ?? 'notes';
      return {
        ...column,
        field,
        prefix: field === 'notes' ? formatNotePrefix(column) : '',
        isCheckbox:
          CHECKBOX_FIELDS.includes(field) &&
          !isKnownHeader(column.header) &&
          isCheckboxColumn(column),
        isSingleLine: SINGLE_LINE_FIELDS.includes(field) && !isItemExport,
      };
    })
    // The user's own notes have no prefix, so they sort first and are the last to be cut.
    .sort(
      (first, second) =>
        compareCodeUnits(createSortKey(first.prefix), createSortKey(second.prefix)) ||
        first.index - second.index,
    );

  return ({ cells }) => {
    const texts: FieldTexts = {};
    for (const { index, header, field, prefix, isCheckbox, isSingleLine } of sources) {
      let text = cells[index] ?? '';
      if (isCheckbox) text = parseBoolean(text) ? header : '';
      if (isSingleLine) text = text.replace(/\s+/g, ' ');
      if (isItemExport ? text === '' : isPlaceholder(text)) continue;
      if (prefix !== '' && isFormulaError(text)) continue;

      const previousText = texts[field];
      const separator = field === 'notes' ? '\n' : ', ';
      texts[field] = (previousText === undefined ? '' : previousText + separator) + prefix + text;
    }
    return texts;
  };
}
