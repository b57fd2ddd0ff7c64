import { strFromU8 } from 'fflate';

import { selectFeaturedItems } from '../domain/backup/featured-items';
import { findItemsWithMissingPhotos, removeMissingPhotos } from '../domain/backup/missing-photos';
import { getDisplayedFileName, isTransparentFile } from '../domain/items/displayed-photo';
import type { Item } from '../domain/items/item';
import type { ReadableFile } from '../services/file-transfer';
import type { TaskOptions } from '../services/task-options';
import { yieldToEventLoop } from '../services/yield-to-event-loop';
import { readBackup, type VerifiedBackup } from '../storage/backup/read-backup';
import { parseRecordRows, type ParsedWardrobe } from '../storage/parse-record-rows';
import type { AppStore } from './app-store';
import { runBackupTask, type BackupTaskResult } from './backup-task';
import { settingsAtom } from './wardrobe-atoms';

/** `wardrobe` is for display only. A restore writes `rows`. */
export interface CheckedBackup extends VerifiedBackup, ParsedWardrobe {
  itemsWithMissingPhotos: readonly Item[];
  /** A data URI for the photo of each featured item, by `fileName`. */
  previewPhotoUris: ReadonlyMap<string, string>;
}

async function readPreviewPhotoUris(
  { photos }: VerifiedBackup,
  items: readonly Item[],
): Promise<Map<string, string>> {
  const fileNames = selectFeaturedItems(items).map(getDisplayedFileName);
  const photoUris = new Map<string, string>();
  for (const { fileName, readBytes } of photos) {
    if (!fileNames.includes(fileName)) continue;
    const mimeType = isTransparentFile(fileName) ? 'image/png' : 'image/jpeg';
    photoUris.set(fileName, `data:${mimeType};base64,${btoa(strFromU8(await readBytes(), true))}`);
  }
  return photoUris;
}

/** Verifies all of `file` and parses its wardrobe. It writes nothing. */
export function checkBackup(
  store: AppStore,
  file: ReadableFile,
  options: TaskOptions = {},
): Promise<BackupTaskResult<CheckedBackup>> {
  return runBackupTask(options, async () => {
    const backup = await readBackup(file, options);
    await yieldToEventLoop();
    const parsed = parseRecordRows(backup.rows, store.get(settingsAtom));
    const { items } = parsed.wardrobe;
    const fileNames = backup.photos.map((photo) => photo.fileName);
    const previewPhotoUris = await readPreviewPhotoUris(backup, items);
    options.signal?.throwIfAborted();
    return {
      ...backup,
      wardrobe: removeMissingPhotos(parsed.wardrobe, fileNames),
      invalidRecordCount: parsed.invalidRecordCount,
      itemsWithMissingPhotos: findItemsWithMissingPhotos(items, fileNames),
      previewPhotoUris,
    };
  });
}
