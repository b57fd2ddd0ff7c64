import { addDays, countDaysBetween } from '../dates/local-date';
import { filterRecords, mapRecords, removeRecord, selectRecords } from '../wardrobe/records';
import {
  acceptTransition,
  type TransitionContext,
  type TransitionResult,
} from '../wardrobe/transition';
import type { Wardrobe } from '../wardrobe/wardrobe';
import { removeDanglingIds } from '../wear/calendar-change';
import type { PlannedOutfit } from '../wear/planned-outfit';
import { addLinkedRows } from './add-items';
import { createGeneratedRow, generatePackingRows } from './generate-rows';
import type { PackingListFields } from './packing-fields';
import type { PackingList, PackingRow } from './packing-list';
import { getLabelKey, renumberRows } from './packing-rows';
import { applyQuantityChanges, listQuantityChanges, type QuantityChange } from './quantity-changes';
import {
  findPackingList,
  PACKING_LIST_NOT_FOUND,
  replacePackingList,
  unlinkMissingItem,
} from './save-packing-list';

/** The row changes that the user can confirm after `updatePackingList`. */
export interface PackingListUpdate {
  /** True when `tripType` or `climate` changed. */
  hasNewTemplate: boolean;
  quantityChanges: QuantityChange[];
}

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

/** Generates the rows, and adds a linked row for each of `itemIds` that exists. */
export function createPackingList(
  wardrobe: Wardrobe,
  { itemIds = [], ...fields }: PackingListFields & { itemIds?: readonly string[] },
  context: TransitionContext,
): TransitionResult<PackingList> {
  const generatedRows = generatePackingRows(fields, wardrobe.defaultPackingRows, context);
  const items = selectRecords(wardrobe.items, [...new Set(itemIds)]);
  return insertPackingList(wardrobe, fields, addLinkedRows(generatedRows, items, context), context);
}

/**
 * Copies the rows of a list unchecked, adjusts its daily rows to the dates in `fields`, and adds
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
  const changes = listQuantityChanges(wardrobe, source, fields, context);
  const copiedRows = applyQuantityChanges(source.rows, changes, context).map((row) => ({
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
 * Changes no row. The list's planned outfits move by as many days as `startDate`; one that then
 * falls after `endDate` stays on the calendar with a `packingListId` of null.
 */
export function updatePackingList(
  wardrobe: Wardrobe,
  packingListId: string,
  fields: PackingListFields,
  context: TransitionContext,
): TransitionResult<PackingListUpdate> {
  const packingList = findPackingList(wardrobe, packingListId);
  if (!packingList) return PACKING_LIST_NOT_FOUND;
  const dayOffset = countDaysBetween(packingList.startDate, fields.startDate);
  const plannedOutfits = mapRecords(wardrobe.plannedOutfits, (plannedOutfit) => {
    if (plannedOutfit.packingListId !== packingListId) return plannedOutfit;
    const date = addDays(plannedOutfit.date, dayOffset);
    if (date > fields.endDate) return { ...plannedOutfit, date, packingListId: null };
    return dayOffset === 0 ? plannedOutfit : { ...plannedOutfit, date };
  });
  return acceptTransition(
    replacePackingList({ ...wardrobe, plannedOutfits }, { ...packingList, ...fields }),
    {
      hasNewTemplate:
        fields.tripType !== packingList.tripType || fields.climate !== packingList.climate,
      quantityChanges: listQuantityChanges(wardrobe, packingList, fields, context),
    },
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
