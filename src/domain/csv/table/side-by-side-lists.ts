import { isKnownHeader, scoreHeader } from '../mapping/headers';
import { parseBoolean } from '../values/attributes';
import {
  findCategoryTerms,
  hasGarmentWord,
  isCategoryName,
  isCategoryOrGarmentName,
  isListTitle,
} from '../values/categories';
import { findColors } from '../values/colors';
import { hasLetter, isPlaceholder } from './cell-text';
import { alignCells, mergeHeaders } from './merge-headers';
import { isDefiniteTitle } from './section-rows';
import type { SplitRows } from './split-header';
import { countColumns, type SourceRow } from './table';

/** Adjacent columns that form a table of their own. */
interface List {
  startIndex: number;
  headers: readonly string[];
  /** A name such as "Shoes" or "Winter"; empty without one. */
  title: string;
}

const SAMPLE_ROW_COUNT = 30;

function hasMostlyMatchingCells(
  rows: readonly SourceRow[],
  index: number,
  isMatch: (cell: string) => boolean,
): boolean {
  const cells = rows
    .slice(0, SAMPLE_ROW_COUNT)
    .map((row) => row.cells[index] ?? '')
    .filter((cell) => !isPlaceholder(cell));
  return cells.filter(isMatch).length > cells.length / 2;
}

function isPossibleName(cell: string): boolean {
  return (
    hasLetter(cell) &&
    parseBoolean(cell) === null &&
    !isCategoryName(cell) &&
    !isDefiniteTitle(cell)
  );
}

function findIndexes(
  cells: readonly string[],
  isMatch: (cell: string, index: number) => boolean,
): number[] {
  return cells.flatMap((cell, index) => (isMatch(cell, index) ? [index] : []));
}

function hasCategoryTitles(headers: readonly string[], rows: readonly SourceRow[]): boolean {
  const titles = headers.filter(
    (header, index) => isListTitle(header) && hasMostlyMatchingCells(rows, index, isPossibleName),
  );
  const categories = new Set(titles.map((title) => findCategoryTerms(title)[0]?.category));
  return categories.size > 1;
}

/** True for "Summer, Winter" and "Work, Going out" above columns of garments. */
function hasGroupTitles(headers: readonly string[], rows: readonly SourceRow[]): boolean {
  const titles = headers.filter(
    (header, index) =>
      header !== '' &&
      !isKnownHeader(header) &&
      !hasGarmentWord(header) &&
      hasMostlyMatchingCells(rows, index, hasGarmentWord),
  );
  return titles.length > 1 && titles.some(isDefiniteTitle);
}

/** Finds the lists of "Tops, Bottoms, Shoes" and of "Tops, Wears, Bottoms, Wears". */
function findTitledLists(headers: readonly string[], rows: readonly SourceRow[]): List[] {
  const hasNameColumn = headers.some(
    (header) => isKnownHeader(header) && scoreHeader(header, 'name') > 0,
  );
  const isItemRow = headers.some(
    (header) => !isCategoryOrGarmentName(header) && findColors(header).length > 0,
  );
  if (hasNameColumn || isItemRow) return [];
  if (!hasCategoryTitles(headers, rows) && !hasGroupTitles(headers, rows)) return [];

  const startIndexes = findIndexes(
    headers,
    (header, index) =>
      isCategoryOrGarmentName(header) ||
      (!isKnownHeader(header) && hasMostlyMatchingCells(rows, index, hasGarmentWord)),
  );
  return startIndexes.map((startIndex, listIndex) => ({
    startIndex,
    headers: ['Name', ...headers.slice(startIndex + 1, startIndexes[listIndex + 1])],
    title: headers[startIndex] ?? '',
  }));
}

/** Finds the lists of "Item, Color, Item, Color", whose titles are in `titleRow`. */
function findRepeatedLists(headers: readonly string[], titleRow: SourceRow | undefined): List[] {
  const lowercaseHeaders = headers.map((header) => header.toLowerCase());
  const firstIndex = headers.findIndex((header) => header !== '');
  const [firstHeader = '', secondHeader] = lowercaseHeaders.slice(firstIndex);
  const isNameFirst = scoreHeader(firstHeader, 'name') > 0;
  const startIndexes = findIndexes(
    lowercaseHeaders,
    (header, index) =>
      header === firstHeader &&
      (lowercaseHeaders[index + 1] === secondHeader ||
        (isNameFirst && isCategoryOrGarmentName(titleRow?.cells[index] ?? ''))),
  );
  if (startIndexes.length < 2) return [];

  return startIndexes.map((startIndex, listIndex) => {
    const title = titleRow?.cells[startIndex] ?? '';
    return {
      startIndex,
      headers: headers.slice(startIndex, startIndexes[listIndex + 1]),
      title: isCategoryOrGarmentName(title) ? title : '',
    };
  });
}

/** The columns before the first list, such as a season, apply to every item of their row. */
function stackLists(
  lists: readonly List[],
  headerRow: SourceRow,
  rows: readonly SourceRow[],
): Pick<SplitRows, 'headerRow' | 'bodyRows'> {
  const sharedHeaders = headerRow.cells.slice(0, lists[0]?.startIndex);
  const headers = lists.reduce<readonly string[]>(
    (currentHeaders, list) => mergeHeaders(currentHeaders, list.headers).headers,
    [],
  );
  const mergedLists = lists.map((list) => ({
    list,
    mergedHeaders: mergeHeaders(headers, list.headers),
  }));

  const bodyRows = rows.flatMap(({ rowNumber, cells }) => {
    const sharedCells = sharedHeaders.map((_header, index) => cells[index] ?? '');
    const itemRows = mergedLists.flatMap(({ list, mergedHeaders }) => {
      const endIndex = list.startIndex + list.headers.length;
      const listCells = alignCells(cells.slice(list.startIndex, endIndex), mergedHeaders);
      if (listCells.every(isPlaceholder)) return [];
      return [{ rowNumber, cells: [...sharedCells, ...listCells], sectionTitle: list.title }];
    });
    return itemRows.length > 0 ? itemRows : [{ rowNumber, cells: sharedCells }];
  });
  return { headerRow: { ...headerRow, cells: [...sharedHeaders, ...headers] }, bodyRows };
}

/** Turns a sheet with several lists side by side into one row per item. Returns any other unchanged. */
export function unpivotLists(splitRows: SplitRows): SplitRows {
  const headerRow = splitRows.headerRow ?? splitRows.bodyRows[0];
  if (!headerRow) return splitRows;
  const rows = splitRows.bodyRows.filter((row) => row !== headerRow);

  // The padding assigns the cells beyond the last header to the last list.
  const headers = Array.from(
    { length: countColumns([headerRow, ...rows]) },
    (_value, index) => headerRow.cells[index] ?? '',
  );
  let lists = findTitledLists(headers, rows);
  if (lists.length === 0 && splitRows.headerRow) {
    lists = findRepeatedLists(headers, splitRows.titleRows.at(-1));
  }
  return lists.length === 0 ? splitRows : { ...splitRows, ...stackLists(lists, headerRow, rows) };
}
