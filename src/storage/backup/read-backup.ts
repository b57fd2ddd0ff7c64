import {
  MAX_BACKUP_BYTE_COUNT,
  MAX_MANIFEST_BYTE_COUNT,
  MAX_PHOTO_BYTE_COUNT,
  MAX_RECORDS_BYTE_COUNT,
} from '../../domain/backup/limits';
import { assertBackup } from '../../domain/backup/refusal';
import type { ReadableFile } from '../../services/file-transfer';
import type { TaskOptions } from '../../services/task-options';
import { upgradeRecordRows } from '../migrations';
import { processWithProgress } from '../progress';
import type { RecordRow } from '../record-rows';
import { findRootPaths, hasUnexpectedDirectory, indexEntries } from './entry-paths';
import {
  MANIFEST_ENTRY_NAME,
  parseManifest,
  PHOTO_ENTRY_PREFIX,
  RECORDS_ENTRY_NAME,
} from './manifest';
import { parseRecordLines } from './record-lines';
import { readZipDirectory, type ZipEntry } from './zip-directory';
import { readEntry, readVerifiedEntry } from './zip-entry';

export interface BackupPhoto {
  fileName: string;
  byteCount: number;
  crc32: number;
  readBytes: () => Promise<Uint8Array>;
}

export interface VerifiedBackup {
  createdAt: string;
  /** Upgraded to the current SCHEMA_VERSION. */
  rows: readonly RecordRow[];
  photos: readonly BackupPhoto[];
}

interface BackupIndex {
  createdAt: string;
  schemaVersion: number;
  recordsEntry: ZipEntry;
  photoEntries: (ZipEntry & { fileName: string })[];
}

/** Reads the manifest and finds every entry that it lists. Other entries are never read. */
async function readBackupIndex(file: ReadableFile): Promise<BackupIndex> {
  const entriesByPath = indexEntries(await readZipDirectory(file));
  const paths = [...entriesByPath.keys()];
  const [rootPath = '', ...otherRootPaths] = findRootPaths(paths);

  const manifestEntry = entriesByPath.get(rootPath + MANIFEST_ENTRY_NAME);
  assertBackup(manifestEntry, 'foreignArchive');
  assertBackup(manifestEntry.byteCount <= MAX_MANIFEST_BYTE_COUNT, 'tooManyPhotos');
  const manifest = parseManifest(await readVerifiedEntry(file, manifestEntry));
  assertBackup(otherRootPaths.length === 0, 'multipleBackups');
  assertBackup(!hasUnexpectedDirectory(paths, rootPath), 'unsafeEntryName');

  // A desktop tool recalculates the ZIP checksums, so only the manifest's reveal a changed file.
  function getEntry(name: string, expectedCrc32: number): ZipEntry {
    const entry = entriesByPath.get(rootPath + name);
    assertBackup(entry, 'missingEntry');
    assertBackup(entry.crc32 === expectedCrc32, 'checksumMismatch');
    return entry;
  }

  return {
    createdAt: manifest.createdAt,
    schemaVersion: manifest.schemaVersion,
    recordsEntry: getEntry(RECORDS_ENTRY_NAME, manifest.recordsCrc32),
    photoEntries: manifest.photos.map(({ fileName, crc32 }) => ({
      ...getEntry(PHOTO_ENTRY_PREFIX + fileName, crc32),
      fileName,
    })),
  };
}

function assertSizeLimits({ recordsEntry, photoEntries }: BackupIndex): void {
  assertBackup(recordsEntry.byteCount <= MAX_RECORDS_BYTE_COUNT, 'recordsTooLarge');
  let totalByteCount = recordsEntry.byteCount;
  for (const { byteCount } of photoEntries) {
    assertBackup(byteCount <= MAX_PHOTO_BYTE_COUNT, 'photoTooLarge');
    totalByteCount += byteCount;
  }
  assertBackup(totalByteCount <= MAX_BACKUP_BYTE_COUNT, 'fileTooLarge');
}

/**
 * Verifies the structure, limits and every checksum of `file`, holding one photo in memory at a
 * time. Throws BackupRefusalError for any file that cannot be restored whole.
 */
export async function readBackup(
  file: ReadableFile,
  options: TaskOptions = {},
): Promise<VerifiedBackup> {
  assertBackup(file.byteCount > 0, 'emptyFile');
  assertBackup(file.byteCount <= MAX_BACKUP_BYTE_COUNT, 'fileTooLarge');
  const index = await readBackupIndex(file);
  assertSizeLimits(index);

  const rows = parseRecordLines(await readVerifiedEntry(file, index.recordsEntry));
  await processWithProgress(index.photoEntries, options, (entry) => readVerifiedEntry(file, entry));

  return {
    createdAt: index.createdAt,
    rows: upgradeRecordRows(rows, index.schemaVersion),
    photos: index.photoEntries.map((entry) => ({
      ...entry,
      readBytes: () => readEntry(file, entry),
    })),
  };
}
