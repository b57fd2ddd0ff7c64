import { normalizeSearchText } from '../text/search-text';
import { selectRecords } from '../wardrobe/records';
import {
  acceptTransition,
  rejectTransition,
  type TransitionContext,
  type TransitionResult,
} from '../wardrobe/transition';
import type { Wardrobe } from '../wardrobe/wardrobe';
import { MAX_TAG_COUNT, type Item, type ItemFields } from './item';
import { appendTags } from './item-tags';
import { updateItems } from './item-transitions';
import { listTags } from './item-values';

export type BulkEdit =
  | { fieldName: 'seasons'; value: Item['seasons'] }
  | { fieldName: 'availabilityStatus'; value: Item['availabilityStatus'] }
  | { fieldName: 'favorite'; value: boolean }
  | { fieldName: 'tags'; addedTags: readonly string[]; removedTags: readonly string[] };

/** Field values by item id. */
type ItemChanges = ReadonlyMap<string, Partial<ItemFields>>;

/** Returns the tags that every one of `items` has, ignoring case and accents. */
export function listSharedTags(items: readonly Item[]): string[] {
  return listTags(items)
    .filter(({ itemCount }) => itemCount >= items.length)
    .map(({ text }) => text);
}

function getChanges(item: Item, edit: BulkEdit): Partial<ItemFields> {
  if (edit.fieldName !== 'tags') return { [edit.fieldName]: edit.value };
  const removedKeys = edit.removedTags.map(normalizeSearchText);
  const keptTags = item.tags.filter((tag) => !removedKeys.includes(normalizeSearchText(tag)));
  return { tags: appendTags(keptTags, edit.addedTags.join()) };
}

/** With the value that `applyBulkEdit` returned, this is its inverse. */
export function applyItemChanges(
  wardrobe: Wardrobe,
  changes: ItemChanges,
  context: TransitionContext,
): TransitionResult {
  return updateItems(wardrobe, [...changes.keys()], (item) => changes.get(item.id) ?? {}, context);
}

/** Edits one field of every item in `itemIds`, and returns the previous values of that field. */
export function applyBulkEdit(
  wardrobe: Wardrobe,
  itemIds: readonly string[],
  edit: BulkEdit,
  context: TransitionContext,
): TransitionResult<ItemChanges> {
  const changes = new Map<string, Partial<ItemFields>>();
  const previousValues = new Map<string, Partial<ItemFields>>();
  for (const item of selectRecords(wardrobe.items, itemIds)) {
    const itemChanges = getChanges(item, edit);
    if (itemChanges.tags && itemChanges.tags.length > MAX_TAG_COUNT) {
      return rejectTransition(
        'tooManyTags',
        `${item.name} would have more than ${MAX_TAG_COUNT} tags`,
      );
    }
    changes.set(item.id, itemChanges);
    previousValues.set(item.id, { [edit.fieldName]: item[edit.fieldName] });
  }
  const result = applyItemChanges(wardrobe, changes, context);
  return result.status === 'accepted' ? acceptTransition(result.wardrobe, previousValues) : result;
}
