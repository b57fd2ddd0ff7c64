import { BACKUP_FILE_NAME_PREFIX } from '../../domain/backup/file-name';
import {
  MAX_BACKUP_BYTE_COUNT,
  MAX_PHOTO_BYTE_COUNT,
  MAX_PHOTO_COUNT,
  MAX_RECORD_COUNT,
  MAX_RECORDS_BYTE_COUNT,
} from '../../domain/backup/limits';
import type { BackupRefusalCause } from '../../domain/backup/refusal';
import { formatByteCount } from '../../domain/text/format-byte-count';
import { formatCount } from '../../domain/text/format-count';

const FILE_NAME_HINT = `A backup's name starts with "${BACKUP_FILE_NAME_PREFIX}".`;
const OTHER_COPY_HINT = 'Try another copy of it, or an earlier backup.';

export const REFUSAL_TEXTS: Record<BackupRefusalCause, { title: string; message: string }> = {
  emptyFile: {
    title: 'This file is empty',
    message: "If it's in a cloud folder, download it to this phone first, then choose it again.",
  },
  notZip: {
    title: "This isn't a backup",
    message: `Backups are ZIP files, and this one is something else. ${FILE_NAME_HINT}`,
  },
  truncated: {
    title: 'This file is incomplete',
    message: 'A download or copy probably stopped early. Get the file again, then choose it.',
  },
  malformed: {
    title: 'This backup is damaged',
    message: `Its contents can't be read. ${OTHER_COPY_HINT}`,
  },
  checksumMismatch: {
    title: 'This backup is damaged',
    message: `Part of it has changed since it was made, so its checksum doesn't match. ${OTHER_COPY_HINT}`,
  },
  missingEntry: {
    title: 'Part of this backup is missing',
    message: 'A photo or the records were taken out of it. Choose the original backup file.',
  },
  foreignArchive: {
    title: "This ZIP isn't from this app",
    message: `There's no backup in it. ${FILE_NAME_HINT}`,
  },
  multipleBackups: {
    title: 'This ZIP holds several backups',
    message: 'Zip only the folder of the backup you want, then choose that file.',
  },
  newerVersion: {
    title: 'Update the app to restore this',
    message: 'This backup was made by a newer version of the app.',
  },
  unsafeEntryName: {
    title: "This file isn't safe to restore",
    message: `A file name inside it has a path that doesn't belong in a backup. ${OTHER_COPY_HINT}`,
  },
  encrypted: {
    title: 'This ZIP has a password',
    message: 'Unzip it, zip it again without a password, then choose that file.',
  },
  unsupportedCompression: {
    title: "This kind of ZIP can't be opened",
    message: 'It uses an unusual compression method. Zip it again with the standard one, Deflate.',
  },
  fileTooLarge: {
    title: 'This backup is too large',
    message: `A backup can hold up to ${formatByteCount(MAX_BACKUP_BYTE_COUNT)}.`,
  },
  tooManyPhotos: {
    title: 'This backup has too many photos',
    message: `A backup can hold up to ${formatCount(MAX_PHOTO_COUNT, 'photo')} and cut-outs.`,
  },
  photoTooLarge: {
    title: 'A photo in this backup is too large',
    message: `Each photo can be up to ${formatByteCount(MAX_PHOTO_BYTE_COUNT)}. ${OTHER_COPY_HINT}`,
  },
  recordsTooLarge: {
    title: 'This backup has too many records',
    message: `A backup can hold up to ${formatCount(MAX_RECORD_COUNT, 'record')}, with ${formatByteCount(MAX_RECORDS_BYTE_COUNT)} of text in all.`,
  },
};
