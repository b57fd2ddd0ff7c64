import { addDays } from '../../../src/domain/dates/local-date';
import { addItemsToPackingList } from '../../../src/domain/packing/add-items';
import {
  addDefaultRow,
  deleteDefaultRow,
  editDefaultRow,
  insertDefaultRow,
} from '../../../src/domain/packing/default-row-transitions';
import { CLIMATES, PACKING_SECTIONS, TRIP_TYPES } from '../../../src/domain/packing/packing-list';
import {
  createPackingList,
  deletePackingList,
  duplicatePackingList,
  restorePackingList,
  updatePackingList,
} from '../../../src/domain/packing/packing-list-transitions';
import { moveRow, setRowChecked } from '../../../src/domain/packing/packing-rows';
import {
  regeneratePackingList,
  restorePreviousRows,
} from '../../../src/domain/packing/regenerate-packing-list';
import {
  addPackingRow,
  deletePackingRow,
  editPackingRow,
  resetChecks,
  restoreChecks,
  restorePackingRow,
  updatePackingRows,
} from '../../../src/domain/packing/row-transitions';
import { findPackingList } from '../../../src/domain/packing/save-packing-list';
import {
  acceptPackingProposal,
  revertPackingProposal,
} from '../../../src/domain/suggestions/accept-packing-proposal';
import { buildPackingList } from '../../support/builders';

function pickPackingList(app, input) {
  const id = input.pickId('packingLists');
  return findPackingList(app.getWardrobe(), id) ?? buildPackingList({ id });
}

function pickListFields(input) {
  const startDate = input.pickDate();
  return {
    name: input.pickName(),
    tripType: input.pickValue(TRIP_TYPES),
    climate: input.pickValue(CLIMATES),
    startDate,
    endDate: addDays(startDate, input.pickValue([0, 1, 4, 45])),
  };
}

function pickRowFields(input) {
  return {
    label: input.pickName(),
    qty: input.pickValue([1, 2, 30]),
    section: input.pickValue(PACKING_SECTIONS),
    itemId: input.pickValue([null, input.pickId('items')]),
  };
}

export const PACKING_ACTIONS = {
  createPackingList: (app, input) => app.commit(createPackingList, [pickListFields(input)]),
  duplicatePackingList: (app, input) =>
    app.commit(duplicatePackingList, [input.pickId('packingLists'), pickListFields(input)]),
  updatePackingList: (app, input) =>
    app.commit(updatePackingList, [input.pickId('packingLists'), pickListFields(input)]),
  regeneratePackingList(app, input) {
    const mode = input.pickValue(['keepCustomRows', 'replaceAllRows']);
    const id = input.pickId('packingLists');
    return app.commit(regeneratePackingList, [id, mode], (wardrobe, rows) =>
      restorePreviousRows(wardrobe, id, rows),
    );
  },
  deletePackingList: (app, input) =>
    app.commit(deletePackingList, [input.pickId('packingLists')], restorePackingList),
  addItemsToPackingList: (app, input) =>
    app.commit(addItemsToPackingList, [input.pickId('packingLists'), input.pickItemIds()]),
  acceptPackingProposal(app, input) {
    const { id, startDate, endDate } = pickPackingList(app, input);
    const itemIds = input.pickItemIds();
    const schedule = [...new Set([startDate, endDate])].map((date) => ({ date, itemIds }));
    const proposal = {
      packingListId: id,
      itemIds,
      removedItemIds: input.pickItemIds().filter((itemId) => !itemIds.includes(itemId)),
      coversEveryDay: input.pickBoolean(),
      schedule: input.pickValue([null, schedule, schedule]),
    };
    return app.commit(acceptPackingProposal, [proposal], revertPackingProposal);
  },

  addPackingRow: (app, input) =>
    app.commit(addPackingRow, [input.pickId('packingLists'), pickRowFields(input)]),
  editPackingRow(app, input) {
    const { id, rows } = pickPackingList(app, input);
    const rowId = input.pickRecordId(rows);
    const fields = pickRowFields(input);
    const { label, section, itemId } = rows.find((row) => row.id === rowId) ?? fields;
    const quantityEdit = { label, section, itemId, qty: fields.qty };
    return app.commit(editPackingRow, [id, rowId, input.pickValue([fields, quantityEdit])]);
  },
  deletePackingRow(app, input) {
    const { id, rows } = pickPackingList(app, input);
    return app.commit(deletePackingRow, [id, input.pickRecordId(rows)], (wardrobe, row) =>
      restorePackingRow(wardrobe, id, row),
    );
  },
  movePackingRow(app, input) {
    const position = { section: input.pickValue(PACKING_SECTIONS), index: input.pickInteger(0, 9) };
    const updateRows = (rows) => moveRow(rows, input.pickRecordId(rows), position);
    return app.commit(updatePackingRows, [input.pickId('packingLists'), updateRows]);
  },
  togglePackingRow(app, input) {
    const updateRows = (rows) => setRowChecked(rows, input.pickRecordId(rows), input.pickBoolean());
    return app.commit(updatePackingRows, [input.pickId('packingLists'), updateRows]);
  },
  checkAllPackingRows(app, input) {
    const updateRows = (rows) => rows.map((row) => ({ ...row, checked: true }));
    return app.commit(updatePackingRows, [input.pickId('packingLists'), updateRows]);
  },
  resetChecks(app, input) {
    const id = input.pickId('packingLists');
    return app.commit(resetChecks, [id], (wardrobe, rowIds) => restoreChecks(wardrobe, id, rowIds));
  },

  addDefaultRow: (app, input) => app.commit(addDefaultRow, [pickRowFields(input)]),
  editDefaultRow: (app, input) =>
    app.commit(editDefaultRow, [input.pickId('defaultPackingRows'), pickRowFields(input)]),
  deleteDefaultRow: (app, input) =>
    app.commit(deleteDefaultRow, [input.pickId('defaultPackingRows')], insertDefaultRow),
};
