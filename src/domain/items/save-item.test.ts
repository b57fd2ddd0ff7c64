import * as v from 'valibot';

import { buildContext, buildItem, buildWardrobe } from '../../../tests/support/builders';
import { createItemFormSchema, createItemFormValues } from './item-form';
import { restoreItemPhoto, setItemPhoto } from './item-photo';
import { saveEditedItem, saveNewItem } from './save-item';

const context = buildContext();
const photoFields = {
  photoFileName: 'old.jpg',
  cutoutFileName: 'old.png',
  cutoutStatus: 'applied',
};
const item = buildItem({ id: 'shirt', importedWearCount: 9, ...photoFields });
const wardrobe = buildWardrobe({ items: [item] });

function buildFormOutput(changes = {}) {
  return v.parse(createItemFormSchema('.'), { ...createItemFormValues(item, '.'), ...changes });
}

it('copies the photo but no wear history into a duplicate', () => {
  const result = saveNewItem(wardrobe, buildFormOutput(), context);
  expect(result.wardrobe.items[1]).toMatchObject({
    id: result.value,
    photoFileName: 'old.jpg',
    importedWearCount: 0,
  });
});

it('keeps a change that was committed while the editor was open', () => {
  const changedWardrobe = buildWardrobe({ items: [{ ...item, availabilityStatus: 'laundry' }] });
  const result = saveEditedItem(
    changedWardrobe,
    item,
    buildFormOutput({ name: 'Renamed' }),
    context,
  );
  expect(result.wardrobe.items).toMatchObject([
    { name: 'Renamed', availabilityStatus: 'laundry', ...photoFields },
  ]);
});

it.each(['new.jpg', null])('discards the cut-out when the photo becomes %s', (photoFileName) => {
  const result = saveEditedItem(wardrobe, item, buildFormOutput({ photoFileName }), context);
  expect(result.wardrobe.items).toMatchObject([{ photoFileName, cutoutFileName: null }]);
});

it('rejects an edit of a deleted item', () => {
  expect(saveEditedItem(buildWardrobe(), item, buildFormOutput(), context).reason).toBe(
    'itemNotFound',
  );
});

it('restores the cut-out together with a removed photo', () => {
  const removal = setItemPhoto(wardrobe, 'shirt', null, context);
  expect(restoreItemPhoto(removal.wardrobe, item, context).wardrobe.items).toMatchObject([
    photoFields,
  ]);
});
