import type { PhotoStore } from '../../services/photo-store';
import type { Services } from '../../services/services';
import type { TaskOptions } from '../../services/task-options';
import { yieldToEventLoop } from '../../services/yield-to-event-loop';
import { renamePhotoReferences } from '../photo-references';
import { processWithProgress } from '../progress';
import type { RecordRow } from '../record-rows';
import { calculateChecksum } from './checksum';
import type { BackupPhoto, VerifiedBackup } from './read-backup';

async function isPhotoStored(photoStore: PhotoStore, photo: BackupPhoto): Promise<boolean> {
  const bytes = await photoStore.readBytes(photo.fileName).catch(() => null);
  return bytes?.length === photo.byteCount && (await calculateChecksum(bytes)) === photo.crc32;
}

/**
 * Copies the photos of `backup` to the photo store and returns the rows that reference them. It
 * overwrites no file: a photo whose name is taken by other bytes gets a new name. After a failure
 * or an abort, it deletes the files that it wrote.
 */
export async function restorePhotos(
  { photoStore, idGenerator }: Pick<Services, 'photoStore' | 'idGenerator'>,
  backup: VerifiedBackup,
  options: TaskOptions,
): Promise<readonly RecordRow[]> {
  const existingFileNames = new Set(await photoStore.listFileNames());
  const newFileNames = new Map<string, string>();
  const writtenFileNames: string[] = [];

  async function restorePhoto(photo: BackupPhoto): Promise<void> {
    let { fileName } = photo;
    if (existingFileNames.has(fileName)) {
      if (await isPhotoStored(photoStore, photo)) return;
      fileName = idGenerator.generateId() + fileName.slice(fileName.lastIndexOf('.'));
      newFileNames.set(photo.fileName, fileName);
    }
    await photoStore.writeBytes(fileName, await photo.readBytes());
    writtenFileNames.push(fileName);
    await yieldToEventLoop();
  }

  try {
    await processWithProgress(backup.photos, options, restorePhoto);
  } catch (error) {
    await Promise.allSettled(writtenFileNames.map((fileName) => photoStore.deletePhoto(fileName)));
    throw error;
  }
  return backup.rows.map((row) => ({
    ...row,
    json: renamePhotoReferences(row.json, newFileNames),
  }));
}
