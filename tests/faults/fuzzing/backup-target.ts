import assert from 'node:assert/strict';

import fc from 'fast-check';

import { createBackupBytes } from '../../../dev/fixtures/backup-file';
import { addItems } from '../../../src/domain/items/item-transitions';
import { commitTransition } from '../../../src/state/commit-transition';
import { insightsAtom } from '../../../src/state/insights-atom';
import { upsertRecordRows } from '../../../src/storage/record-rows';
import {
  buildPhotos,
  buildPhotoWardrobe,
  createServicesWithPhotos,
  exportBackupBytes,
  readPhotos,
  readRows,
  replaceEntries,
  restoreBytes,
} from '../../support/backup';
import { buildCapsule, buildOutfit, buildWearEntry } from '../../support/builders';
import { loadStore } from '../../support/load-store';
import { applyMutations, createMutationsArbitrary } from './mutations';

const MAX_FILE_BYTE_COUNT = 10_000_000;
const NAMES = ['Coat', 'Scarf'];
const WARDROBE = {
  ...buildPhotoWardrobe(NAMES),
  outfits: [buildOutfit({ id: 'outfit', itemIds: NAMES })],
  wearEntries: [buildWearEntry({ itemIds: NAMES, outfitId: 'outfit' })],
  capsules: [buildCapsule({ itemIds: NAMES })],
};
const backupBytesPromise = createBackupBytes(WARDROBE, buildPhotos(NAMES));

const TOKENS = [
  [0, 0, 0, 0],
  [255, 255, 255, 255],
  [255, 255, 255, 127],
  ...['PK\x01\x02', 'PK\x03\x04', 'PK\x05\x06', 'PK\x06\x06', 'PK\x06\x07', '../'],
  ...'"\\[{\n9a',
];

/** Each function returns the bytes of a backup after `mutations`. */
const FILE_BUILDERS = {
  async storedArchive(mutations) {
    const bytes = await backupBytesPromise;
    return applyMutations(bytes, mutations, MAX_FILE_BYTE_COUNT);
  },
  async deflatedArchive(mutations) {
    const bytes = replaceEntries(await backupBytesPromise, {});
    return applyMutations(bytes, mutations, MAX_FILE_BYTE_COUNT);
  },
  /** The archive and its checksums are valid, so the mutated record reaches the database. */
  async record(mutations) {
    const services = await createServicesWithPhotos(WARDROBE, buildPhotos(NAMES));
    const rows = await readRows(services);
    const row = rows[mutations[0].offset % rows.length];
    const json = applyMutations(row.json, mutations, MAX_FILE_BYTE_COUNT / 10).toString();
    await upsertRecordRows(await services.database.getConnection(), [{ ...row, json }]);
    return exportBackupBytes(services).finally(services.database.closeFile);
  },
};

const fileArbitrary = fc
  .tuple(fc.constantFrom(...Object.values(FILE_BUILDERS)), createMutationsArbitrary(TOKENS))
  .map(([buildFile, mutations]) => buildFile(mutations));

/** A file is refused with a message and without a write, or restores to a usable wardrobe. */
async function checkRestore(services, bytes) {
  const readStoredData = () => Promise.all([readRows(services), readPhotos(services)]);
  const store = await loadStore(services);
  const dataBefore = await readStoredData();

  const { status, refusalCause, error } = await restoreBytes(store, bytes);
  if (status !== 'completed') {
    if (refusalCause === null) throw error;
    assert.deepEqual(await readStoredData(), dataBefore);
    return 'refused';
  }
  const { items } = store.get(insightsAtom);
  const commit = await commitTransition(store, (wardrobe, context) =>
    addItems(wardrobe, items, context),
  );
  assert.equal(commit.status, 'committed', commit.error);
  return 'accepted';
}

async function checkFile(bytes) {
  const services = await createServicesWithPhotos(
    buildPhotoWardrobe(['Hat']),
    buildPhotos(['Hat']),
  );
  return checkRestore(services, bytes).finally(services.database.closeFile);
}

export const backupTarget = { fileArbitrary, checkFile };
