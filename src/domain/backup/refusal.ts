export type BackupRefusalCause =
  | 'emptyFile'
  | 'notZip'
  | 'truncated'
  | 'malformed'
  | 'checksumMismatch'
  | 'missingEntry'
  | 'foreignArchive'
  | 'multipleBackups'
  | 'newerVersion'
  | 'unsafeEntryName'
  | 'encrypted'
  | 'unsupportedCompression'
  | 'fileTooLarge'
  | 'tooManyPhotos'
  | 'photoTooLarge'
  | 'recordsTooLarge';

/** A backup that must not be read or written, as opposed to an I/O failure. */
export class BackupRefusalError extends Error {
  readonly refusalCause: BackupRefusalCause;

  constructor(refusalCause: BackupRefusalCause) {
    super(`Backup refused with refusalCause "${refusalCause}"`);
    this.refusalCause = refusalCause;
  }
}

export function assertBackup(
  condition: unknown,
  refusalCause: BackupRefusalCause,
): asserts condition {
  if (!condition) throw new BackupRefusalError(refusalCause);
}
