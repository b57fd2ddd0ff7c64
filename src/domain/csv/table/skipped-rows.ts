import { hasGarmentWord, isCategoryName } from '../values/categories';
import { isPeriodName } from '../values/dates';
import { isPlaceholder } from './cell-text';
import { listFilledCells, type SourceRow } from './table';

const TOTAL_WORD = /\b(?:(?:sub-?)?totals?|sum|summary|average|avg|count|budget|remaining)\b/i;
const TOTAL_QUALIFIER =
  /\b(?:for|grand|of|all|per|number|items?|pieces?|costs?|price|spent|spend|value|worth|wears?|cpw|wardrobe|closet)\b|[\d\s:=().,$£€-]+/;
const TOTAL_LABEL_PARTS = new RegExp(`${TOTAL_WORD.source}|${TOTAL_QUALIFIER.source}`, 'gi');
/** An amount, a formula or a formula error. */
const CALCULATED_VALUE = /^(?:\D{0,4}\d|[=#])/;
const FOOTNOTE_PATTERN = /^(?:\*|(?:last )?updated\b|as of\b|(?:notes?|key|legend):)/i;
const DIVIDER_PATTERN = /^[-=_*~`#:+\s]*$/;

export function isDividerRow({ cells }: SourceRow): boolean {
  return cells.every((cell) => DIVIDER_PATTERN.test(cell));
}

/** True for "Total spent, 1944" and "Tops total, 12", but not for "Total eclipse tee, 25". */
export function isTotalRow({ cells }: SourceRow): boolean {
  const label = cells.find((cell) => TOTAL_WORD.test(cell));
  if (label === undefined) return false;
  const subject = label.replace(TOTAL_LABEL_PARTS, ' ').trim();
  return (
    (subject === '' || isCategoryName(subject) || isPeriodName(subject)) &&
    cells.every(
      (cell) => TOTAL_WORD.test(cell) || isPlaceholder(cell) || CALCULATED_VALUE.test(cell),
    )
  );
}

export function isFootnoteRow(row: SourceRow): boolean {
  const [text = '', ...otherCells] = listFilledCells(row);
  return otherCells.length === 0 && FOOTNOTE_PATTERN.test(text) && !hasGarmentWord(text);
}
