import fc from 'fast-check';

import { APP_ACTIONS } from './actions/app-actions';
import { CAPSULE_ACTIONS } from './actions/capsule-actions';
import { DATA_ACTIONS } from './actions/data-actions';
import { ITEM_ACTIONS } from './actions/item-actions';
import { OUTFIT_ACTIONS } from './actions/outfit-actions';
import { PACKING_ACTIONS } from './actions/packing-actions';
import { PHOTO_ACTIONS } from './actions/photo-actions';
import { UNDO_ACTIONS } from './actions/undo-actions';
import { FAULT_KINDS } from './fault-injector';

/** Each action takes `(app, input)` and returns `{ status, error? }`. */
export const ACTIONS = {
  ...ITEM_ACTIONS,
  ...PHOTO_ACTIONS,
  ...OUTFIT_ACTIONS,
  ...CAPSULE_ACTIONS,
  ...PACKING_ACTIONS,
  ...DATA_ACTIONS,
  ...UNDO_ACTIONS,
  ...APP_ACTIONS,
};

const MAX_GROUP_COUNT = 200;
/** These delete records that other records reference. */
const DELETION_NAMES = ['deleteItems', 'deleteOutfit', 'deletePackingList'];
/** The undo of each of these restores references to other records. */
const REMOVAL_NAMES = [
  ...DELETION_NAMES,
  'deleteImport',
  'deleteCapsule',
  'removeCapsuleItem',
  'deletePackingRow',
  'regeneratePackingList',
  'acceptPackingProposal',
  'removeCalendarRecord',
  'updateCalendarRecord',
  'confirmPlannedOutfit',
  'clearExcludedPairs',
];

const faultArbitrary = fc.record({
  kind: fc.constantFrom(...FAULT_KINDS),
  // A commit has three or four writes. A restore has one more for each photo.
  writeIndex: fc.oneof(fc.nat(3), fc.nat(3), fc.nat(15)),
});

/** `actionNames` is one name, or a list from which the step takes one. */
function createStepArbitrary(actionNames) {
  // A restore has the most writes, so it gets a fault in one step of two instead of one of four.
  const faultlessWeight = actionNames === 'restoreBackup' ? 1 : 3;
  return fc.record({
    actionName: fc.constantFrom(...[actionNames].flat()),
    inputSeed: fc.nat(),
    fault: fc.oneof({ arbitrary: fc.constant(null), weight: faultlessWeight }, faultArbitrary),
  });
}

function createStepGroup(weight, steps) {
  return { weight, arbitrary: fc.tuple(...steps.map(createStepArbitrary)) };
}

// Independent steps would rarely form the longer groups, in which most defects appear.
const groupArbitrary = fc.oneof(
  createStepGroup(90, [Object.keys(ACTIONS)]),
  createStepGroup(8, [['restartApp', 'changeClock']]),
  createStepGroup(25, [Object.keys(ACTIONS), 'undoLatestAction']),
  createStepGroup(8, [DELETION_NAMES, 'undoLatestAction']),
  createStepGroup(14, [REMOVAL_NAMES, DELETION_NAMES, 'undoPreviousAction']),
  createStepGroup(8, ['quickAddItems', 'saveSuggestion', 'logWear', 'planWear']),
  createStepGroup(5, ['saveNewItem', 'createPackingList', 'acceptPackingProposal']),
  createStepGroup(3, ['importCsv', 'createCapsule', 'addItemsToCapsule', 'excludeItemPair']),
  createStepGroup(1, ['addDefaultRow', ['editDefaultRow', 'deleteDefaultRow']]),
  createStepGroup(1, ['editAvailability', 'finishLaundry']),
  createStepGroup(4, ['importBatchPhotos', 'assignBatchPhoto', 'runCutoutJobs']),
  createStepGroup(4, ['saveBackup', 'eraseAllData', 'restoreBackup', 'restoreBackup']),
);

/** Generates a list of step groups. Shrinking only removes groups. */
export const sequenceArbitrary = fc.array(fc.noShrink(groupArbitrary), {
  maxLength: MAX_GROUP_COUNT,
  size: 'max',
});
