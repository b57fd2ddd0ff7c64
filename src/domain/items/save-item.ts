import {
  acceptTransition,
  type TransitionContext,
  type TransitionResult,
} from '../wardrobe/transition';
import type { Wardrobe } from '../wardrobe/wardrobe';
import { BLANK_ITEM_FIELDS, type Item } from './item';
import type { EditableItemFields } from './item-form';
import { setItemPhoto } from './item-photo';
import { addItems, ITEM_NOT_FOUND, updateItems } from './item-transitions';

/** Adds one item, with its photo if it has one, and returns its id. */
export function saveNewItem(
  wardrobe: Wardrobe,
  { photoFileName, ...fields }: EditableItemFields,
  context: TransitionContext,
): TransitionResult<string> {
  const addition = addItems(wardrobe, [{ ...BLANK_ITEM_FIELDS, ...fields }], context);
  const [item] = addition.value;
  if (!item) return ITEM_NOT_FOUND;
  const result = setItemPhoto(addition.wardrobe, item.id, photoFileName, context);
  return result.status === 'accepted' ? acceptTransition(result.wardrobe, item.id) : result;
}

function selectChangedFields(
  originalItem: Item,
  fields: EditableItemFields,
): Partial<EditableItemFields> {
  const fieldNames = Object.keys(fields) as (keyof EditableItemFields)[];
  return Object.fromEntries(
    fieldNames
      .filter((name) => JSON.stringify(fields[name]) !== JSON.stringify(originalItem[name]))
      .map((name) => [name, fields[name]]),
  );
}

/**
 * Saves only the `fields` that differ from `originalItem`, the item when the editor opened. A
 * change committed in the meantime, such as a finished cut-out, is therefore kept.
 */
export function saveEditedItem(
  wardrobe: Wardrobe,
  originalItem: Item,
  fields: EditableItemFields,
  context: TransitionContext,
): TransitionResult {
  const { photoFileName, ...changes } = selectChangedFields(originalItem, fields);
  const result = updateItems(wardrobe, [originalItem.id], () => changes, context);
  if (result.status === 'rejected' || photoFileName === undefined) return result;
  return setItemPhoto(result.wardrobe, originalItem.id, photoFileName, context);
}
