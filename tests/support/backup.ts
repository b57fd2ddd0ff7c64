import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { createReadableFile } from '../../dev/fakes/fake-file-transfer';
import { checkBackup } from '../../src/state/check-backup';
import { createBackup } from '../../src/state/create-backup';
import { restoreBackup } from '../../src/state/restore-backup';
import { readRecordRows } from '../../src/storage/record-rows';
import { buildItem, buildWardrobe } from './builders';
import { createSeededServices, loadStore } from './load-store';

/** Builds a wardrobe with one item for each of `names`; the item "Coat" has the photo `Coat.jpg`. */
export function buildPhotoWardrobe(names, settings = {}) {
  const items = names.map((name) => buildItem({ id: name, name, photoFileName: `${name}.jpg` }));
  return buildWardrobe({ items, settings });
}

/** Returns the photo files of `buildPhotoWardrobe(names)`: bytes by `fileName`. */
export function buildPhotos(names) {
  return Object.fromEntries(names.map((name) => [`${name}.jpg`, strToU8(`${name} pixels`)]));
}

export async function createServicesWithPhotos(wardrobe, photos) {
  const services = await createSeededServices(wardrobe);
  await Promise.all(
    Object.entries(photos).map((photo) => services.photoStore.writeBytes(...photo)),
  );
  return services;
}

export async function readPhotos({ photoStore }) {
  const photos = {};
  for (const fileName of await photoStore.listFileNames()) {
    photos[fileName] = await photoStore.readBytes(fileName);
  }
  return photos;
}

export async function readRows({ database }) {
  return readRecordRows(await database.getConnection());
}

/** Launches the state layer on `services`, and returns the bytes of a saved backup. */
export async function exportBackupBytes(services) {
  const { value } = await createBackup(await loadStore(services));
  await value.file.saveToDirectory();
  return services.fileTransfer.savedFiles.at(-1).bytes;
}

/** Checks and restores `bytes`. Returns the result of the last step that ran. */
export async function restoreBytes(store, bytes, options = {}) {
  const result = await checkBackup(store, createReadableFile('backup.zip', bytes));
  return result.status === 'completed' ? restoreBackup(store, result.value, options) : result;
}

/** Zips the entries of `bytes` again, merged with `entries`. A null value removes its entry. */
export function replaceEntries(bytes, entries) {
  const mergedEntries = Object.entries({ ...unzipSync(bytes), ...entries });
  return zipSync(Object.fromEntries(mergedEntries.filter(([, content]) => content !== null)));
}

export function replaceManifestFields(bytes, fields) {
  const manifest = JSON.parse(strFromU8(unzipSync(bytes)['manifest.json']));
  return replaceEntries(bytes, {
    'manifest.json': strToU8(JSON.stringify({ ...manifest, ...fields })),
  });
}
