import fc from 'fast-check';

import { buildContext, buildItem, buildWardrobe, TEST_NOW } from '../../../tests/support/builders';
import { SEASONS } from '../dates/season';
import { applyBulkEdit, applyItemChanges, listSharedTags } from './bulk-edit';
import { deleteItems } from './delete-items';
import { AVAILABILITY_STATUSES } from './item-attributes';

const context = buildContext();
const items = [
  buildItem({ id: 'shirt', tags: ['Work', 'Gift'], seasons: ['summer'], updatedAt: TEST_NOW }),
  buildItem({ id: 'jeans', tags: ['work'], favorite: true, updatedAt: TEST_NOW }),
];
const wardrobe = buildWardrobe({ items });
const itemIds = ['shirt', 'jeans'];
const winterEdit = { fieldName: 'seasons', value: ['winter'] };

function editTags(addedTags, removedTags) {
  const result = applyBulkEdit(
    wardrobe,
    itemIds,
    { fieldName: 'tags', addedTags, removedTags },
    context,
  );
  return result.wardrobe.items.map(({ tags }) => tags);
}

it('edits only the selected items', () => {
  expect(applyBulkEdit(wardrobe, ['shirt'], winterEdit, context).wardrobe.items).toEqual([
    { ...items[0], seasons: ['winter'] },
    items[1],
  ]);
});

it('adds a tag only to the items that lack it', () => {
  expect(editTags(['gift'], [])).toEqual([
    ['Work', 'Gift'],
    ['work', 'gift'],
  ]);
});

it('removes a tag in any letter case and keeps the others', () => {
  expect(editTags([], ['Work'])).toEqual([['Gift'], []]);
});

it('rejects an edit that would exceed the tag limit, and names the item', () => {
  const tags = Array.from({ length: 20 }, (_, index) => `tag ${index}`);
  const fullWardrobe = buildWardrobe({ items: [buildItem({ id: 'coat', name: 'Coat', tags })] });
  const edit = { fieldName: 'tags', addedTags: ['new'], removedTags: [] };
  expect(applyBulkEdit(fullWardrobe, ['coat'], edit, context).message).toBe(
    'Coat would have more than 20 tags',
  );
});

it('lists the tags that every item has', () => {
  expect(listSharedTags(items)).toEqual(['Work']);
});

it('skips an item that was deleted before the undo', () => {
  const edited = applyBulkEdit(wardrobe, itemIds, winterEdit, context);
  const deleted = deleteItems(edited.wardrobe, ['jeans']);
  expect(applyItemChanges(deleted.wardrobe, edited.value, context).wardrobe.items).toEqual([
    items[0],
  ]);
});

it('restores every item when any edit is undone', () => {
  const tags = fc.subarray(['work', 'Gift', 'Travel']);
  const edits = fc.oneof(
    fc.subarray([...SEASONS]).map((value) => ({ fieldName: 'seasons', value })),
    fc.boolean().map((value) => ({ fieldName: 'favorite', value })),
    fc
      .constantFrom(...AVAILABILITY_STATUSES)
      .map((value) => ({ fieldName: 'availabilityStatus', value })),
    fc.record({ fieldName: fc.constant('tags'), addedTags: tags, removedTags: tags }),
  );
  fc.assert(
    fc.property(fc.subarray(itemIds, { minLength: 1 }), edits, (selectedIds, edit) => {
      const edited = applyBulkEdit(wardrobe, selectedIds, edit, context);
      expect(applyItemChanges(edited.wardrobe, edited.value, context).wardrobe.items).toEqual(
        items,
      );
    }),
    { seed: 1 },
  );
});
