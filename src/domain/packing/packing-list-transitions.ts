import { addDays, countDaysBetween } from '../dates/local-date';
import { filterRecords, mapRecords, removeRecord } from '../wardrobe/records';
import {
  acceptTransition,
  type TransitionContext,
  type TransitionResult,
} from '../wardrobe/transition';
import type { Wardrobe } from '../wardrobe/wardrobe';
import { removeDanglingIds } from '../wear/calendar-change';
import type { PlannedOutfit } from '../wear/planned-outfit';
import { createGeneratedRow, generatePackingRows } from './generate-rows';
import type { PackingListFields } from './packing-fields';
import type { PackingList, PackingRow } from './packing-list';
import { getLabelKey, renumberRows } from './packing-rows';
import { rescaleDailyRows } from './rescale-daily-rows';
import {
  findPackingList,
  PACKING_LIST_NOT_FOUND,
  savePackingList,
  unlinkMissingItem,
} from './save-packing-list';

interface PackingListDeletion {
  packingList: PackingList;
  plannedOutfits: PlannedOutfit[];
}

function insertPackingList(
  wardrobe: Wardrobe,
  fields: PackingListFields,
  rows: PackingRow[],
  context: TransitionContext,
): TransitionResult<PackingList> {
  const packingList: PackingList = {
    ...fields,
    id: context.generateId(),
    rows,
    completedAt: null,
    createdAt: context.now,
  };
  const packingLists = [...wardrobe.packingLists, packingList];
  return acceptTransition({ ...wardrobe, packingLists }, packingList);
}

export function createPackingList(
  wardrobe: Wardrobe,
  fields: PackingListFields,
  context: TransitionContext,
): TransitionResult<PackingList> {
  const rows = generatePackingRows(fields, wardrobe.defaultPackingRows, context);
  return insertPackingList(wardrobe, fields, rows, context);
}

/**
 * Copies the rows of a list unchecked, rescales its daily rows to the dates in `fields`, and adds
 * the default rows that it lacks.
 */
export function duplicatePackingList(
  wardrobe: Wardrobe,
  sourceId: string,
  fields: PackingListFields,
  context: TransitionContext,
): TransitionResult<PackingList> {
  const source = findPackingList(wardrobe, sourceId);
  if (!source) return PACKING_LIST_NOT_FOUND;
  const copiedRows = rescaleDailyRows(source, fields, wardrobe.items, context).map((row) => ({
    ...row,
    id: context.generateId(),
    checked: false,
  }));
  const labelKeys = new Set(copiedRows.map(getLabelKey));
  const defaultRows = wardrobe.defaultPackingRows
    .filter((row) => !labelKeys.has(getLabelKey(row)))
    .map((row) => createGeneratedRow(row, context));
  return insertPackingList(
    wardrobe,
    fields,
    renumberRows([...copiedRows, ...defaultRows]),
    context,
  );
}

/**
 * Rescales the daily rows. The list's planned outfits move by as many days as `startDate`; one that
 * then falls after `endDate` stays on the calendar with a `packingListId` of null.
 */
export function updatePackingList(
  wardrobe: Wardrobe,
  packingListId: string,
  fields: PackingListFields,
  context: TransitionContext,
): TransitionResult<PackingList> {
  const packingList = findPackingList(wardrobe, packingListId);
  if (!packingList) return PACKING_LIST_NOT_FOUND;
  const dayOffset = countDaysBetween(packingList.startDate, fields.startDate);
  const plannedOutfits = mapRecords(wardrobe.plannedOutfits, (plannedOutfit) => {
    if (plannedOutfit.packingListId !== packingListId) return plannedOutfit;
    const date = addDays(plannedOutfit.date, dayOffset);
    if (date > fields.endDate) return { ...plannedOutfit, date, packingListId: null };
    return dayOffset === 0 ? plannedOutfit : { ...plannedOutfit, date };
  });
  const rows = renumberRows(rescaleDailyRows(packingList, fields, wardrobe.items, context));
  const updatedList = { ...packingList, ...fields, rows };
  return acceptTransition(
    savePackingList({ ...wardrobe, plannedOutfits }, updatedList, context),
    updatedList,
  );
}

/** Deletes a list together with its planned outfits. */
export function deletePackingList(
  wardrobe: Wardrobe,
  packingListId: string,
): TransitionResult<PackingListDeletion> {
  const packingList = findPackingList(wardrobe, packingListId);
  if (!packingList) return PACKING_LIST_NOT_FOUND;
  const isLinked = (plannedOutfit: PlannedOutfit): boolean =>
    plannedOutfit.packingListId === packingListId;
  return acceptTransition(
    {
      ...wardrobe,
      packingLists: removeRecord(wardrobe.packingLists, packingListId),
      plannedOutfits: filterRecords(wardrobe.plannedOutfits, (record) => !isLinked(record)),
    },
    { packingList, plannedOutfits: wardrobe.plannedOutfits.filter(isLinked) },
  );
}

/** The inverse of `deletePackingList`. Items and outfits that were deleted in between are unlinked. */
export function restorePackingList(
  wardrobe: Wardrobe,
  { packingList, plannedOutfits }: PackingListDeletion,
): TransitionResult {
  if (findPackingList(wardrobe, packingList.id)) return acceptTransition(wardrobe);
  const restoredPlannedOutfits = plannedOutfits.flatMap(
    (plannedOutfit) => removeDanglingIds(wardrobe, plannedOutfit) ?? [],
  );
  const rows = packingList.rows.map((row) => unlinkMissingItem(wardrobe, row));
  return acceptTransition({
    ...wardrobe,
    packingLists: [...wardrobe.packingLists, { ...packingList, rows }],
    plannedOutfits: [...wardrobe.plannedOutfits, ...restoredPlannedOutfits],
  });
}
