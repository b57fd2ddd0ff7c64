import * as v from 'valibot';

import { buildContext, buildItem, buildWardrobe } from '../../../tests/support/builders';
import { createItemFormSchema, createItemFormValues } from './item-form';
import { replacePhoto, restoreItemPhoto, setItemPhoto } from './item-photo';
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

it('copies the photo and its cut-out into a duplicate', () => {
  const result = saveNewItem(wardrobe, buildFormOutput(), context);
  expect(result.wardrobe.items[1]).toMatchObject({ id: result.value, ...photoFields });
});

it('copies no wear history into a duplicate', () => {
  const result = saveNewItem(wardrobe, buildFormOutput(), context);
  expect(result.wardrobe.items[1].importedWearCount).toBe(0);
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

it.each([
  [['new.jpg'], 'new.jpg', null, 'pending'],
  [[null], null, null, 'none'],
  [['pasted.png'], 'old.jpg', 'pasted.png', 'applied'],
  [['new.jpg', 'pasted.png'], 'new.jpg', 'pasted.png', 'applied'],
  [[null, 'pasted.png'], 'pasted.png', null, 'none'],
])(
  'saves the replacements %j as photo %s and cut-out %s',
  (fileNames, photoFileName, cutoutFileName, cutoutStatus) => {
    const fields = buildFormOutput(fileNames.reduce(replacePhoto, photoFields));
    expect(saveEditedItem(wardrobe, item, fields, context).wardrobe.items).toMatchObject([
      { photoFileName, cutoutFileName, cutoutStatus },
    ]);
  },
);

it('discards a cut-out that finished after the editor replaced its photo', () => {
  const pendingItem = { ...item, cutoutFileName: null, cutoutStatus: 'pending' };
  const fields = buildFormOutput(replacePhoto(pendingItem, 'new.jpg'));
  expect(saveEditedItem(wardrobe, pendingItem, fields, context).wardrobe.items).toMatchObject([
    { photoFileName: 'new.jpg', cutoutFileName: null, cutoutStatus: 'pending' },
  ]);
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
