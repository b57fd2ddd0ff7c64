import { COLOR_KEYS } from '../../../src/domain/colors/palette';
import {
  cancelCutouts,
  queueCutouts,
  retryFailedCutouts,
  setAutomaticRemoval,
  setCutoutApplied,
} from '../../../src/domain/cutouts/cutout-transitions';
import { attachPhoto, detachPhoto } from '../../../src/domain/intake/attach-photo';
import { applyBulkEdit, applyItemChanges } from '../../../src/domain/items/bulk-edit';
import { deleteItems } from '../../../src/domain/items/delete-items';
import { AVAILABILITY_STATUSES } from '../../../src/domain/items/item-attributes';
import { restoreItemPhoto, setItemPhoto } from '../../../src/domain/items/item-photo';
import {
  addItems,
  toggleItemFavorite,
  updateItems,
} from '../../../src/domain/items/item-transitions';
import { finishLaundry, revertFinishLaundry } from '../../../src/domain/items/laundry';
import { restoreItems } from '../../../src/domain/items/restore-items';
import { saveEditedItem, saveNewItem } from '../../../src/domain/items/save-item';
import { createItemFields } from '../../../src/domain/templates/item-fields';
import { TEMPLATES } from '../../../src/domain/templates/templates';
import { indexRecords } from '../../../src/domain/wardrobe/records';
import { buildItem } from '../../support/builders';

function pickItemFields(input) {
  return createItemFields(input.pickValue(TEMPLATES), input.pickValue([null, ...COLOR_KEYS]));
}

function pickItem(app, input) {
  const id = input.pickId('items');
  return indexRecords(app.getWardrobe().items).get(id) ?? buildItem({ id });
}

function pickTags(input) {
  return input.pickList(15, () => `tag ${input.pickInteger(1, 40)}`);
}

/** Stores a photo and then calls `commit` with its `fileName`, as the photo picker does. */
function commitWithPhoto(app, input, commit) {
  return app.services.photoStore
    .importPhoto(input.pickImageUri())
    .then(commit, (error) => ({ status: 'failed', error }));
}

function commitBulkEdit(app, input, edit) {
  return app.commit(applyBulkEdit, [input.pickItemIds(), edit], applyItemChanges);
}

function createPhotoUndo(previousItem) {
  return (wardrobe, _value, context) => restoreItemPhoto(wardrobe, previousItem, context);
}

function deleteAddedItems(wardrobe, items) {
  const itemIds = items.map(({ id }) => id);
  return deleteItems(wardrobe, itemIds);
}

export const ITEM_ACTIONS = {
  saveNewItem: (app, input) =>
    commitWithPhoto(app, input, (photoFileName) =>
      app.commit(saveNewItem, [
        { ...pickItemFields(input), name: input.pickName(), photoFileName },
      ]),
    ),
  quickAddItems: (app, input) =>
    app.commit(addItems, [input.pickList(8, () => pickItemFields(input))], deleteAddedItems),
  saveEditedItem(app, input) {
    const { templateId, category, colors } = pickItemFields(input);
    const fields = { templateId, category, colors, name: input.pickName(), price: 49.9 };
    return app.commit(saveEditedItem, [pickItem(app, input), fields]);
  },
  toggleItemFavorite: (app, input) => app.commit(toggleItemFavorite, [input.pickId('items')]),
  deleteItems: (app, input) => app.commit(deleteItems, [input.pickItemIds()], restoreItems),
  editAvailability: (app, input) =>
    commitBulkEdit(app, input, {
      fieldName: 'availabilityStatus',
      value: input.pickValue(['laundry', ...AVAILABILITY_STATUSES]),
    }),
  editSeasons: (app, input) =>
    commitBulkEdit(app, input, { fieldName: 'seasons', value: input.pickValue([[], ['winter']]) }),
  editFavorites: (app, input) =>
    commitBulkEdit(app, input, { fieldName: 'favorite', value: input.pickBoolean() }),
  editTags: (app, input) =>
    commitBulkEdit(app, input, {
      fieldName: 'tags',
      addedTags: pickTags(input),
      removedTags: pickTags(input),
    }),
  finishLaundry: (app) => app.commit(finishLaundry, [], revertFinishLaundry),

  attachPhoto: (app, input) =>
    commitWithPhoto(app, input, (fileName) =>
      app.commit(attachPhoto, [input.pickId('items'), { fileName, colorKey: 'navy' }], detachPhoto),
    ),
  removePhoto(app, input) {
    const item = pickItem(app, input);
    return app.commit(setItemPhoto, [item.id, null], createPhotoUndo(item));
  },
  rotatePhoto(app, input) {
    const item = pickItem(app, input);
    if (item.photoFileName === null) return { status: 'unavailable' };
    const rotations = [item.photoFileName, item.cutoutFileName].map(
      (fileName) => fileName && app.services.photoStore.rotatePhoto(fileName),
    );
    return Promise.all(rotations).then(
      ([photoFileName, cutoutFileName]) =>
        app.commit(
          updateItems,
          [[item.id], () => ({ photoFileName, cutoutFileName })],
          createPhotoUndo(item),
        ),
      (error) => ({ status: 'failed', error }),
    );
  },
  queueCutouts: (app, input) => app.commit(queueCutouts, [input.pickItemIds(20)]),
  retryFailedCutouts: (app) => app.commit(retryFailedCutouts, []),
  cancelCutouts: (app, input) =>
    app.commit(cancelCutouts, [input.pickBoolean() ? input.pickId('items') : undefined]),
  setCutoutApplied: (app, input) =>
    app.commit(setCutoutApplied, [input.pickId('items'), input.pickBoolean()]),
  setAutomaticRemoval: (app, input) => app.commit(setAutomaticRemoval, [input.pickBoolean()]),
};
