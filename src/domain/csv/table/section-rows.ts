import { isCategoryName, isCategoryOrGarmentName } from '../values/categories';
import { findGarment } from '../values/garments';
import { isSeasonName } from '../values/seasons';
import { listFilledCells, type SourceRow } from './table';

const DECORATED_TITLE = /:$|^[-=*#]{2}/;
const SINGULAR_CATEGORY_NAME = /\b(?:top|dress|bag)$|\S\s+shoes$/i;

/** True for text that cannot be the name of one item: "Tops (12)", "Sweaters", "Winter", "Work:". */
function isDefiniteTitle(cell: string): boolean {
  const text = cell.replace(/\s*\(\d+[^)]*\)$/, '');
  if (DECORATED_TITLE.test(text) || isSeasonName(text)) return true;
  if (isCategoryName(text)) return !SINGULAR_CATEGORY_NAME.test(text);
  return (
    isCategoryOrGarmentName(text) && /[^s]s$/i.test(text) && findGarment([text])?.isPlural === false
  );
}

/** True for text such as "Jeans" or "MISC", which is a title only in a sheet that has others. */
function isPossibleTitle(text: string): boolean {
  const isUppercase = text === text.toUpperCase() && text !== text.toLowerCase();
  if (isUppercase && findGarment([text]) === null) return true;
  return isCategoryOrGarmentName(text) && /(?:[^s]s|wear|ry)$/i.test(text);
}

/** Returns the rows that head a section, with their titles. Other one-cell rows are items. */
export function findSectionTitles(rows: readonly SourceRow[]): ReadonlyMap<SourceRow, string> {
  const titles = new Map<SourceRow, string>();
  let hasDefiniteTitle = false;
  rows.forEach((row, index) => {
    const cells = listFilledCells(row);
    const [text] = cells;
    if (text === undefined || cells.length > 1) return;

    const nextRow = rows[index + 1];
    if (isDefiniteTitle(text)) {
      hasDefiniteTitle = true;
      titles.set(row, text);
    } else if (nextRow && listFilledCells(nextRow).length > 1 && isPossibleTitle(text)) {
      titles.set(row, text);
    }
  });
  return hasDefiniteTitle ? titles : new Map();
}
