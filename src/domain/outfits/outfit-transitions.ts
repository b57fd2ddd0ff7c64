import { ACTION_POINTS, awardPoints } from '../rewards/points';
import { filterExistingItemIds } from '../wardrobe/existing-item-ids';
import { haveSameIds } from '../wardrobe/have-same-ids';
import { indexRecords, mapRecords, replaceRecord, selectRecords } from '../wardrobe/records';
import {
  acceptTransition,
  rejectTransition,
  type RejectedTransition,
  type TransitionContext,
  type TransitionResult,
} from '../wardrobe/transition';
import type { Wardrobe } from '../wardrobe/wardrobe';
import { MAX_OUTFIT_ITEM_COUNT, type Outfit, type OutfitFields } from './outfit';
import { BLANK_OUTFIT_FIELDS, NO_ITEMS_MESSAGE } from './outfit-form';
import { setOutfitLinks } from './outfit-links';
import { createUniqueOutfitName, proposeOutfitName } from './outfit-name';

export const OUTFIT_NOT_FOUND = rejectTransition('outfitNotFound', 'That outfit no longer exists');
export const TOO_MANY_ITEMS = rejectTransition(
  'tooManyItems',
  `An outfit holds up to ${MAX_OUTFIT_ITEM_COUNT} items`,
);
const NO_ITEMS = rejectTransition('noItems', NO_ITEMS_MESSAGE);

type NewOutfitFields = Partial<Omit<OutfitFields, 'itemIds'>> & { itemIds: readonly string[] };

function validateItemCount(itemIds: readonly string[]): RejectedTransition | null {
  if (itemIds.length === 0) return NO_ITEMS;
  return itemIds.length > MAX_OUTFIT_ITEM_COUNT ? TOO_MANY_ITEMS : null;
}

/** Adds an outfit and awards its points. Without `fields.name` it gets the proposed name. */
function addOutfit(
  wardrobe: Wardrobe,
  fields: NewOutfitFields,
  context: TransitionContext,
): TransitionResult<Outfit> {
  const itemIds = filterExistingItemIds(wardrobe, fields.itemIds);
  const rejection = validateItemCount(itemIds);
  if (rejection) return rejection;

  const outfit: Outfit = {
    ...BLANK_OUTFIT_FIELDS,
    ...fields,
    id: context.generateId(),
    name:
      fields.name ?? proposeOutfitName(selectRecords(wardrobe.items, itemIds), wardrobe.outfits),
    itemIds,
    createdAt: context.now,
  };
  const outfits = [...wardrobe.outfits, outfit];
  return acceptTransition(
    awardPoints({ ...wardrobe, outfits }, ACTION_POINTS.createOutfit),
    outfit,
  );
}

/** Adds an outfit, and links each wear entry and plan that has exactly its items and no outfit. */
export function createOutfit(
  wardrobe: Wardrobe,
  fields: NewOutfitFields,
  context: TransitionContext,
): TransitionResult<Outfit> {
  const result = addOutfit(wardrobe, fields, context);
  if (result.status === 'rejected') return result;
  const outfit = result.value;
  const recordIds = [...wardrobe.wearEntries, ...wardrobe.plannedOutfits]
    .filter(({ outfitId, itemIds }) => outfitId === null && haveSameIds(itemIds, outfit.itemIds))
    .map(({ id }) => id);
  return acceptTransition(setOutfitLinks(result.wardrobe, new Set(recordIds), outfit.id), outfit);
}

/** Creates an outfit, and links the wear entry or plan `recordId` to it if they share an item. */
export function createOutfitFromRecord(
  wardrobe: Wardrobe,
  recordId: string,
  fields: NewOutfitFields,
  context: TransitionContext,
): TransitionResult<Outfit> {
  const result = createOutfit(wardrobe, fields, context);
  if (result.status === 'rejected') return result;
  const outfit = result.value;
  const record = [...wardrobe.wearEntries, ...wardrobe.plannedOutfits].find(
    ({ id }) => id === recordId,
  );
  if (!record?.itemIds.some((itemId) => outfit.itemIds.includes(itemId))) return result;
  return acceptTransition(setOutfitLinks(result.wardrobe, new Set([recordId]), outfit.id), outfit);
}

export function duplicateOutfit(
  wardrobe: Wardrobe,
  outfitId: string,
  context: TransitionContext,
): TransitionResult<Outfit> {
  const outfit = indexRecords(wardrobe.outfits).get(outfitId);
  if (!outfit) return OUTFIT_NOT_FOUND;
  const name = createUniqueOutfitName(outfit.name, wardrobe.outfits);
  return addOutfit(wardrobe, { ...outfit, name }, context);
}

/**
 * Merges `changes` into an outfit. Wear entries keep their items. Upcoming plans of the outfit get
 * its new items, except plans whose items were edited separately.
 */
export function updateOutfit(
  wardrobe: Wardrobe,
  outfitId: string,
  changes: Partial<OutfitFields>,
  context: TransitionContext,
): TransitionResult<Outfit> {
  const previousOutfit = indexRecords(wardrobe.outfits).get(outfitId);
  if (!previousOutfit) return OUTFIT_NOT_FOUND;
  const itemIds = filterExistingItemIds(wardrobe, changes.itemIds ?? previousOutfit.itemIds);
  const rejection = changes.itemIds ? validateItemCount(itemIds) : null;
  if (rejection) return rejection;

  const outfit = { ...previousOutfit, ...changes, itemIds };
  const hasNewItems = !haveSameIds(itemIds, previousOutfit.itemIds);
  const plannedOutfits = mapRecords(wardrobe.plannedOutfits, (plan) => {
    const isUpcoming = plan.outfitId === outfitId && plan.date >= context.today;
    const isOutdated =
      hasNewItems && isUpcoming && haveSameIds(plan.itemIds, previousOutfit.itemIds);
    return isOutdated ? { ...plan, itemIds } : plan;
  });
  const outfits = replaceRecord(wardrobe.outfits, outfit);
  return acceptTransition({ ...wardrobe, outfits, plannedOutfits }, outfit);
}

export function addItemsToOutfit(
  wardrobe: Wardrobe,
  outfitId: string,
  itemIds: readonly string[],
  context: TransitionContext,
): TransitionResult<Outfit> {
  const outfit = indexRecords(wardrobe.outfits).get(outfitId);
  if (!outfit) return OUTFIT_NOT_FOUND;
  return updateOutfit(wardrobe, outfitId, { itemIds: [...outfit.itemIds, ...itemIds] }, context);
}
