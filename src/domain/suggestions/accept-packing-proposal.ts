import type { Category } from '../items/category';
import { ITEM_NOT_FOUND } from '../items/item-transitions';
import { addItemsToPackingList } from '../packing/add-items';
import type { PackingRow } from '../packing/packing-list';
import { renumberRows, sortRows } from '../packing/packing-rows';
import {
  findPackingList,
  PACKING_LIST_NOT_FOUND,
  replacePackingList,
  savePackingList,
  unlinkMissingItem,
} from '../packing/save-packing-list';
import { filterRecords, indexRecords, selectRecords } from '../wardrobe/records';
import {
  acceptTransition,
  type TransitionContext,
  type TransitionResult,
} from '../wardrobe/transition';
import type { Wardrobe } from '../wardrobe/wardrobe';
import { applyCalendarChange } from '../wear/calendar-change';
import type { PlannedOutfit } from '../wear/planned-outfit';
import type { ScheduledOutfit } from './outfit-schedule';

/** Generic rows that only an item of a matching template replaces. */
const SPECIAL_PURPOSE_LABELS = [
  'Coat',
  'Rain jacket',
  'Blazer or suit',
  'Hiking boots',
  'Flip-flops',
];

export interface PackingProposal {
  packingListId: string;
  itemIds: readonly string[];
  /** Linked items that the user replaced. */
  removedItemIds: readonly string[];
  /** When false, the generic tops and bottoms are only reduced. */
  coversEveryDay: boolean;
  /** Replaces the list's planned outfits from today on. Null leaves the calendar as it is. */
  schedule: readonly ScheduledOutfit[] | null;
}

interface PackingChange {
  packingListId: string;
  addedRowIds: string[];
  /** The previous state of each row that was reduced or removed. */
  replacedRows: PackingRow[];
  addedPlans: PlannedOutfit[];
  removedPlans: PlannedOutfit[];
}

/** Skips the ids of deleted records in `addedPlans`. */
function replacePlans(
  wardrobe: Wardrobe,
  removedPlans: readonly PlannedOutfit[],
  addedPlans: readonly PlannedOutfit[],
): Wardrobe {
  const removedPlansById = indexRecords(removedPlans);
  const plannedOutfits = filterRecords(
    wardrobe.plannedOutfits,
    ({ id }) => !removedPlansById.has(id),
  );
  return addedPlans.reduce<Wardrobe>(
    (result, plannedOutfit) =>
      applyCalendarChange(result, { before: {}, after: { plannedOutfit } }).wardrobe,
    { ...wardrobe, plannedOutfits },
  );
}

function createRowFilter(
  wardrobe: Wardrobe,
  proposal: PackingProposal,
): (row: PackingRow) => boolean {
  const itemCategories = selectRecords(wardrobe.items, proposal.itemIds).map(
    (item) => item.category,
  );
  const coveredCategories = new Set<Category | null>([
    ...(proposal.coversEveryDay ? (['tops', 'bottoms'] as const) : []),
    ...itemCategories.filter((category) => category === 'shoes' || category === 'outerwear'),
  ]);
  return ({ origin, category, label, itemId }) => {
    if (itemId !== null) return !proposal.removedItemIds.includes(itemId);
    return (
      origin !== 'generated' ||
      !coveredCategories.has(category) ||
      SPECIAL_PURPOSE_LABELS.includes(label)
    );
  };
}

/** Replaces the generic clothes of a list with linked rows, and plans the days of `schedule`. */
export function acceptPackingProposal(
  wardrobe: Wardrobe,
  proposal: PackingProposal,
  context: TransitionContext,
): TransitionResult<PackingChange> {
  const { packingListId, itemIds, schedule } = proposal;
  const previousList = findPackingList(wardrobe, packingListId);
  if (!previousList) return PACKING_LIST_NOT_FOUND;
  if (selectRecords(wardrobe.items, itemIds).length === 0) return ITEM_NOT_FOUND;

  // `addItemsToPackingList` rejects when every item is already linked, which is valid here.
  const addition = addItemsToPackingList(wardrobe, packingListId, itemIds, context);
  const linkedWardrobe = addition.status === 'accepted' ? addition.wardrobe : wardrobe;
  const linkedList = findPackingList(linkedWardrobe, packingListId) ?? previousList;
  const rows = renumberRows(sortRows(linkedList.rows).filter(createRowFilter(wardrobe, proposal)));

  const isUpcoming = ({ date }: ScheduledOutfit): boolean => date >= context.today;
  const change: PackingChange = {
    packingListId,
    addedRowIds: rows.map(({ id }) => id).filter((id) => !indexRecords(previousList.rows).has(id)),
    replacedRows: previousList.rows.filter(
      ({ id, qty }) => indexRecords(rows).get(id)?.qty !== qty,
    ),
    addedPlans: (schedule ?? []).filter(isUpcoming).map((scheduledOutfit) => ({
      ...scheduledOutfit,
      id: context.generateId(),
      outfitId: null,
      packingListId,
      createdAt: context.now,
    })),
    removedPlans: wardrobe.plannedOutfits.filter(
      (plan) => schedule !== null && plan.packingListId === packingListId && isUpcoming(plan),
    ),
  };
  const savedWardrobe = savePackingList(wardrobe, { ...previousList, rows }, context);
  return acceptTransition(
    replacePlans(savedWardrobe, change.removedPlans, change.addedPlans),
    change,
  );
}

/** The inverse of `acceptPackingProposal`. */
export function revertPackingProposal(wardrobe: Wardrobe, change: PackingChange): TransitionResult {
  const packingList = findPackingList(wardrobe, change.packingListId);
  if (!packingList) return PACKING_LIST_NOT_FOUND;

  const rows = sortRows(packingList.rows).filter(
    ({ id }) => !change.addedRowIds.includes(id) && !indexRecords(change.replacedRows).has(id),
  );
  for (const row of sortRows(change.replacedRows))
    rows.splice(row.order, 0, unlinkMissingItem(wardrobe, row));
  const restoredWardrobe = replacePackingList(wardrobe, {
    ...packingList,
    rows: renumberRows(rows),
  });
  return acceptTransition(replacePlans(restoredWardrobe, change.addedPlans, change.removedPlans));
}
