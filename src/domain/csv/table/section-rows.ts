import { isWishListName, parseAvailabilityStatus } from '../values/attributes';
import { hasGarmentWord, isCategoryName, isCategoryOrGarmentName } from '../values/categories';
import { isPeriodName } from '../values/dates';
import { findGarment } from '../values/garments';
import { isSeasonName } from '../values/seasons';
import { hasLetter } from './cell-text';
import { scoreHeaderRow } from './split-header';
import { listFilledCells, type SourceRow } from './table';

const ITEM_COUNT_SUFFIX = / ?\(\d+[^)]*\)$/;
const DECORATED_TITLE = /:$|^[-=*#]{2}/;
const SINGULAR_CATEGORY_NAME = /\b(?:top|dress|bag)$|\S\s+shoes$/i;
const GROUP_NAME =
  /^(?:work|casual|formal|other|misc|miscellaneous|layers|layering|extras)$|\b(?:pieces|clothes|basics|essentials)$/i;
const SHEET_TITLE = /\b(?:wardrobe|closet|capsule|inventory|list)(?: \d{4})?$/i;

function isStatusName(text: string): boolean {
  return isWishListName(text) || parseAvailabilityStatus(text) !== null;
}

/** True for a title that groups items by something other than their category. */
function isGroupTitle(text: string): boolean {
  return (
    [DECORATED_TITLE, GROUP_NAME].some((pattern) => pattern.test(text)) ||
    (SHEET_TITLE.test(text) && !hasGarmentWord(text)) ||
    isSeasonName(text) ||
    isPeriodName(text) ||
    isStatusName(text)
  );
}

/** True for text that cannot be the name of one item: "Tops", "Sweaters", "Winter", "Work:". */
export function isDefiniteTitle(text: string): boolean {
  if (isGroupTitle(text)) return true;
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

/** True for "Tops, 12": a category with its item count or its cost. */
function isCategoryTotalRow(row: SourceRow): boolean {
  const [text = '', ...amounts] = listFilledCells(row);
  return (
    amounts.length > 0 && !amounts.some(hasLetter) && isCategoryName(text) && isDefiniteTitle(text)
  );
}

/** One such row alone can be an item named "Shoes", and so can each in a sheet of names and numbers. */
function findCategoryTotalRows(rows: readonly SourceRow[]): SourceRow[] {
  const totalRows = rows.filter(isCategoryTotalRow);
  const detailedRows = rows.filter((row) => row.cells.filter(hasLetter).length > 1);
  const isDetailedSheet = detailedRows.length > (rows.length - totalRows.length) / 2;
  return totalRows.length > 1 && isDetailedSheet ? totalRows : [];
}

function findFirstTextIndex({ cells }: SourceRow): number {
  return cells.findIndex(hasLetter);
}

/** Returns the rows that head a section, with their titles. Other one-cell rows are items. */
export function findSectionTitles(rows: readonly SourceRow[]): ReadonlyMap<SourceRow, string> {
  const titles = new Map(
    findCategoryTotalRows(rows).map((row) => [row, listFilledCells(row)[0] ?? '']),
  );
  let hasDefiniteTitle = titles.size > 0;
  rows.forEach((row, index) => {
    const cells = listFilledCells(row);
    const text = cells[0]?.replace(ITEM_COUNT_SUFFIX, '');
    if (text === undefined || cells.length > 1 || row.sectionTitle) return;

    const nextRow = rows[index + 1];
    // A "Sold" left in the status column of a cleared row must not archive the rows below it.
    if (nextRow && isStatusName(text) && findFirstTextIndex(row) > findFirstTextIndex(nextRow))
      return;

    const isTableTitle = nextRow && !hasGarmentWord(text) && scoreHeaderRow(nextRow) > 1;
    if (isDefiniteTitle(text) || isTableTitle) {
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
  return firstHeader !== undefined && isCategoryOrGarmentName(firstHeader)
    ? firstHeader
    : undefined;
}
