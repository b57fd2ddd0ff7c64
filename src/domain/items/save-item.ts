import {
  acceptTransition,
  type TransitionContext,
  type TransitionResult,
} from '../wardrobe/transition';
import type { Wardrobe } from '../wardrobe/wardrobe';
import { BLANK_ITEM_FIELDS, type Item } from './item';
import type { EditableItemFields } from './item-form';
import { queueAutomaticCutout } from './item-photo';
import { addItems, ITEM_NOT_FOUND, updateItems } from './item-transitions';

/** Adds one item, with its photo if it has one, and returns its id. */
export function saveNewItem(
  wardrobe: Wardrobe,
  fields: EditableItemFields,
  context: TransitionContext,
): TransitionResult<string> {
  const photoFields = queueAutomaticCutout(fields, wardrobe.settings);
  const addition = addItems(
    wardrobe,
    [{ ...BLANK_ITEM_FIELDS, ...fields, ...photoFields }],
    context,
  );
  const [item] = addition.value;
  return item ? acceptTransition(addition.wardrobe, item.id) : ITEM_NOT_FOUND;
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
  const changes = selectChangedFields(originalItem, fields);
  // The photo fields are saved together, so a cut-out never belongs to a different photo.
  const hasPhotoChange = 'photoFileName' in changes || 'cutoutFileName' in changes;
  const photoFields = hasPhotoChange ? queueAutomaticCutout(fields, wardrobe.settings) : {};
  return updateItems(wardrobe, [originalItem.id], () => ({ ...changes, ...photoFields }), context);
}
