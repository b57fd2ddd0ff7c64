import assert from 'node:assert/strict';

import { formatItemsCsv } from '../../../src/domain/csv/export/item-export';
import {
  deleteImport,
  importItems,
  restoreImport,
} from '../../../src/domain/csv/import-transitions';
import { recordSavedBackup } from '../../../src/state/backup-status';
import { createBackup } from '../../../src/state/create-backup';
import { eraseAllData } from '../../../src/state/erase-all-data';
import { readPreviousWardrobe, revertRestore } from '../../../src/state/restore-backup';
import { readRows, restoreBytes } from '../../support/backup';
import { convertCsv } from '../../support/convert-csv';
import { assertEqualWardrobes } from '../invariants';

const CSV_TEXT =
  'Name,Color,Price,Times worn\nWool coat,camel,240,12\nJeans,blue,,\nLoafers,,89.50,3';

/** Returns options that abort one task in five at its first progress report. */
function pickTaskOptions(input) {
  if (input.pickInteger(1, 5) > 1) return {};
  const controller = new AbortController();
  return { signal: controller.signal, onProgress: () => controller.abort() };
}

/** Restore, revert and erase are the only actions after which points and unlocks can be lower. */
function resetModel({ model }, { wardrobe, replacedWardrobe }) {
  model.minPoints = wardrobe.settings.points;
  model.announcedAchievementIds = wardrobe.unlocks.map((unlock) => unlock.achievementId);
  model.replacedWardrobe = replacedWardrobe;
  model.pendingUndos = [];
}

async function replaceWardrobe(app, expectedWardrobe, runReplacement) {
  const replacedWardrobe = app.getWardrobe();
  const result = await runReplacement();
  if (result.status === 'completed') {
    assertEqualWardrobes(app.getWardrobe(), expectedWardrobe);
    resetModel(app, { wardrobe: expectedWardrobe, replacedWardrobe });
  }
  return result;
}

export const DATA_ACTIONS = {
  importCsv(app, input) {
    const wardrobe = app.getWardrobe();
    const exportText = formatItemsCsv({ ...wardrobe, items: wardrobe.items.slice(-4) });
    const isExport = wardrobe.items.length > 0 && input.pickBoolean();
    const { table, items } = convertCsv(isExport ? exportText : CSV_TEXT);
    const source = { fileName: 'closet.csv', contentHash: table.contentHash };
    const undo = (currentWardrobe, batch) => deleteImport(currentWardrobe, batch.id);
    return app.commit(importItems, [source, items], undo, pickTaskOptions(input));
  },
  deleteImport: (app, input) =>
    app.commit(deleteImport, [input.pickId('importBatches')], restoreImport),

  async saveBackup({ store, services, model, getWardrobe }, input) {
    const result = await createBackup(store, pickTaskOptions(input));
    if (result.status === 'completed') {
      await result.value.file.saveToDirectory();
      await recordSavedBackup(store, result.value);
      const { bytes } = services.fileTransfer.savedFiles.at(-1);
      model.backups.push({ bytes, wardrobe: getWardrobe() });
    }
    return result;
  },
  restoreBackup(app, input) {
    if (app.model.backups.length === 0) return { status: 'unavailable' };
    const { bytes, wardrobe } = input.pickRecent(app.model.backups);
    return replaceWardrobe(app, wardrobe, () =>
      restoreBytes(app.store, bytes, pickTaskOptions(input)),
    );
  },
  async revertRestore(app) {
    if ((await readPreviousWardrobe(app.store)) === null) return { status: 'unavailable' };
    return replaceWardrobe(app, app.model.replacedWardrobe, () => revertRestore(app.store));
  },
  async eraseAllData(app) {
    const status = await eraseAllData(app.store);
    if (status === 'failed') return { status };
    assert.deepEqual(await readRows(app.services), []);
    if (status === 'erased') assert.deepEqual(await app.services.photoStore.listFileNames(), []);
    resetModel(app, { wardrobe: app.getWardrobe(), replacedWardrobe: null });
    return { status: status === 'erased' ? 'completed' : status };
  },
};
