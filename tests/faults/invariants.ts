import assert from 'node:assert/strict';

import { sortRows } from '../../src/domain/packing/packing-rows';
import { indexRecords } from '../../src/domain/wardrobe/records';
import { COLLECTION_NAMES } from '../../src/domain/wardrobe/wardrobe';
import { loadStateAtom } from '../../src/state/app-store';
import { batchPhotosAtom } from '../../src/state/photo-batch';
import { unlockToastAtom } from '../../src/state/toasts';
import { readWardrobe } from '../support/read-wardrobe';

/** For each field that holds ids, the collection that it references. */
const REFERENCED_COLLECTIONS = {
  itemId: 'items',
  itemIds: 'items',
  outfitId: 'outfits',
  packingListId: 'packingLists',
  importBatchId: 'importBatches',
};

/** Ignores the id of the settings record, which differs at each load until it is first written. */
export function assertEqualWardrobes(actualWardrobe, expectedWardrobe) {
  const settings = { ...actualWardrobe.settings, id: expectedWardrobe.settings.id };
  assert.deepEqual({ ...actualWardrobe, settings }, expectedWardrobe);
}

/** Omits what an undo keeps by design: rewards, `updatedAt`, and positions that no screen shows. */
function selectUndoableState({ settings, unlocks, ...collections }) {
  const recordsById = {};
  for (const [collectionName, records] of Object.entries(collections)) {
    for (const { updatedAt, completedAt, ...record } of records) {
      if (record.rows) record.rows = sortRows(record.rows).map(({ order, ...row }) => row);
      if (collectionName === 'capsules') record.itemIds = record.itemIds.toSorted();
      recordsById[record.id] = record;
    }
  }
  return recordsById;
}

export function assertUndone(actualWardrobe, wardrobeBefore) {
  assert.deepEqual(selectUndoableState(actualWardrobe), selectUndoableState(wardrobeBefore));
}

function assertReferencesResolve(wardrobe) {
  const records = [
    ...COLLECTION_NAMES.flatMap((collectionName) => wardrobe[collectionName]),
    ...wardrobe.packingLists.flatMap(({ rows }) => rows),
  ];
  assert.equal(indexRecords(records).size, records.length, 'Two records have the same id');
  for (const [fieldName, collectionName] of Object.entries(REFERENCED_COLLECTIONS)) {
    const targetsById = indexRecords(wardrobe[collectionName]);
    for (const record of records.filter((candidate) => candidate[fieldName])) {
      const ids = [record[fieldName]].flat();
      const resolvedIds = new Set(ids.filter((id) => targetsById.has(id)));
      assert.equal(
        resolvedIds.size,
        ids.length,
        `${fieldName} of record ${record.id} has a dangling or repeated id`,
      );
    }
  }
}

async function assertPhotosExist({ services, store, model, getWardrobe }) {
  const storedFileNames = new Set(await services.photoStore.listFileNames());
  const items = [...getWardrobe().items, ...(model.replacedWardrobe?.items ?? [])];
  const missingFileNames = [
    ...items.flatMap((item) => [item.photoFileName, item.cutoutFileName]),
    ...store.get(batchPhotosAtom).map((photo) => photo.fileName),
  ].filter((fileName) => fileName !== null && !storedFileNames.has(fileName));
  assert.deepEqual({ missingFileNames }, { missingFileNames: [] });
}

/** Also advances the model: it consumes the unlock toast and raises `minPoints`. */
function assertRewardsAccumulate({ store, model, getWardrobe }) {
  const { settings, unlocks } = getWardrobe();
  assert.ok(
    settings.points >= model.minPoints,
    `settings.points decreased from ${model.minPoints} to ${settings.points}`,
  );
  model.minPoints = settings.points;

  for (const { id } of store.get(unlockToastAtom)) {
    assert.ok(!model.announcedAchievementIds.includes(id), `Achievement ${id} was unlocked twice`);
    model.announcedAchievementIds.push(id);
  }
  store.set(unlockToastAtom, []);
  const unlockedIds = unlocks.map((unlock) => unlock.achievementId);
  assert.deepEqual(unlockedIds, model.announcedAchievementIds);
}

export async function assertInvariants(app) {
  assert.deepEqual(app.store.get(loadStateAtom), { status: 'loaded', invalidRecordCount: 0 });
  assertEqualWardrobes(await readWardrobe(app.services.database), app.getWardrobe());
  assertReferencesResolve(app.getWardrobe());
  await assertPhotosExist(app);
  assertRewardsAccumulate(app);
}
