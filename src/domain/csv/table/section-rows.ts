import { isCategoryName, isCategoryOrGarmentName } from '../values/categories';
import { findGarment } from '../values/garments';
import { isSeasonName } from '../values/seasons';
import { listFilledCells, type SourceRow } from './table';

const ITEM_COUNT_SUFFIX = / ?\(\d+[^)]*\)$/;
const DECORATED_TITLE = /:$|^[-=*#]{2}/;
const SINGULAR_CATEGORY_NAME = /\b(?:top|dress|bag)$|\S\s+shoes$/i;

/** True for text that cannot be the name of one item: "Tops", "Sweaters", "Winter", "Work:". */
function isDefiniteTitle(text: string): boolean {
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
    const text = cells[0]?.replace(ITEM_COUNT_SUFFIX, '');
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

/** Returns "Shoes" for the header row "Shoes, Brand, Color", whose first column lists the names. */
export function findHeaderTitle(headers: readonly string[]): string | undefined {
  const firstHeader = headers.find((header) => header !== '');
  return firstHeader !== undefined && isCategoryName(firstHeader) ? firstHeader : undefined;
}
