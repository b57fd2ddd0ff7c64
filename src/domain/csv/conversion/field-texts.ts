import { compareCodeUnits, createSortKey } from '../../text/compare-text';
import { findFlagTexts, parseFlag } from '../mapping/flag-columns';
import { isKnownHeader, scoreHeader } from '../mapping/headers';
import type { ColumnMapping, ImportField } from '../mapping/import-field';
import { isFormulaError, isPlaceholder } from '../table/cell-text';
import type { Column, SourceRow, Table } from '../table/table';
import { parseBoolean } from '../values/attributes';
import { splitCamelCase } from '../values/phrases';
import type { FieldTexts } from './row-reader';

/** Joins the cells of a field with several columns. The default is a comma. */
const CELL_SEPARATORS: FieldTexts = { notes: '\n', wearCount: ' + ' };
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

function appendText(texts: FieldTexts, field: ImportField, text: string): void {
  if (text === '') return;
  const previousText = texts[field];
  texts[field] =
    previousText === undefined ? text : previousText + (CELL_SEPARATORS[field] ?? ', ') + text;
}

/** Returns a function that groups the cells of a row by the field of their column. */
export function createFieldTextReader(
  { columns, isItemExport }: Table,
  mapping: ColumnMapping,
): (row: SourceRow) => FieldTexts {
  const sources = columns
    .map((column, mappingIndex) => {
      const field = mapping[mappingIndex] ?? 'notes';
      return {
        column,
        field,
        prefix: field === 'notes' ? formatNotePrefix(column) : '',
        flagTexts: findFlagTexts(column, field),
        isSingleLine: SINGLE_LINE_FIELDS.includes(field) && !isItemExport,
      };
    })
    // The user's own notes have no prefix, so they sort first and are truncated last.
    .sort(
      (first, second) =>
        compareCodeUnits(createSortKey(first.prefix), createSortKey(second.prefix)) ||
        first.column.index - second.column.index,
    );

  return ({ cells }) => {
    const texts: FieldTexts = {};
    const flagNotes: string[] = [];
    for (const { column, field, prefix, flagTexts, isSingleLine } of sources) {
      const text = cells[column.index] ?? '';
      if (text === '' || (!isItemExport && isPlaceholder(text))) continue;
      if (prefix !== '' && isFormulaError(text)) continue;

      const isFlagSet = flagTexts === null ? null : parseFlag(text);
      if (flagTexts === null || isFlagSet === null) {
        appendText(texts, field, prefix + (isSingleLine ? text.replace(/\s+/g, ' ') : text));
        continue;
      }
      appendText(texts, field, isFlagSet ? flagTexts.setText : flagTexts.unsetText);
      // The date that set the flag has no field of its own.
      if (parseBoolean(text) === null) flagNotes.push(formatNotePrefix(column) + text);
    }
    appendText(texts, 'notes', flagNotes.join('\n'));
    return texts;
  };
}
