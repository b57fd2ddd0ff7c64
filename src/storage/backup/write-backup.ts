import { MAX_PHOTO_BYTE_COUNT, MAX_PHOTO_COUNT } from '../../domain/backup/limits';
import { assertBackup } from '../../domain/backup/refusal';
import type { ExportFile } from '../../services/file-transfer';
import type { PhotoStore } from '../../services/photo-store';
import type { TaskOptions } from '../../services/task-options';
import { findPhotoFileNames } from '../photo-references';
import { processWithProgress } from '../progress';
import type { RecordRow } from '../record-rows';
import {
  MANIFEST_ENTRY_NAME,
  PHOTO_ENTRY_PREFIX,
  RECORDS_ENTRY_NAME,
  serializeManifest,
  type Manifest,
} from './manifest';
import { serializeRecordLines } from './record-lines';
import { createZipWriter } from './zip-writer';

interface BackupSource extends Pick<Manifest, 'appVersion' | 'createdAt'> {
  rows: readonly RecordRow[];
  photoStore: Pick<PhotoStore, 'readBytes'>;
}

/**
 * Writes `rows` and the photos that they reference to `file`, holding one photo in memory at a
 * time. A photo that is missing, unreadable or oversized is absent from `photoFileNames`.
 */
export async function writeBackup(
  file: Pick<ExportFile, 'appendBytes'>,
  { rows, photoStore, appVersion, createdAt }: BackupSource,
  options: TaskOptions = {},
): Promise<{ byteCount: number; photoFileNames: string[] }> {
  const referencedFileNames = new Set(rows.flatMap((row) => findPhotoFileNames(row.json)));
  assertBackup(referencedFileNames.size <= MAX_PHOTO_COUNT, 'tooManyPhotos');

  const writer = createZipWriter(file, createdAt);
  const recordsCrc32 = await writer.appendEntry(RECORDS_ENTRY_NAME, serializeRecordLines(rows));

  const photos: Manifest['photos'] = [];
  await processWithProgress([...referencedFileNames], options, async (fileName) => {
    const bytes = await photoStore.readBytes(fileName).catch(() => null);
    if (bytes === null || bytes.length > MAX_PHOTO_BYTE_COUNT) return;
    const crc32 = await writer.appendEntry(PHOTO_ENTRY_PREFIX + fileName, bytes);
    photos.push({ fileName, crc32 });
  });

  const manifestBytes = serializeManifest({ appVersion, createdAt, recordsCrc32, photos });
  await writer.appendEntry(MANIFEST_ENTRY_NAME, manifestBytes);
  return {
    byteCount: await writer.finishArchive(),
    photoFileNames: photos.map((photo) => photo.fileName),
  };
}
